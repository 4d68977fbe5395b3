"""Routes a query to the function that answers its intent."""

from collections.abc import Callable

from lusoma.assistant.builtin.answers import (
    agenda,
    classes,
    courses,
    deadlines,
    events,
    exams,
    free_time,
    gpa,
    results,
    semesters,
)
from lusoma.assistant.builtin.answers.errors import UnanswerableError
from lusoma.assistant.builtin.answers.periods import describe_range_end
from lusoma.assistant.builtin.intents import Intent
from lusoma.assistant.builtin.query import Query
from lusoma.assistant.model import SCOPE_STATEMENT
from lusoma.assistant.schemas import Snapshot

_Handler = Callable[[Query, Snapshot], str]

_SUGGESTION = "Try “Next class?”, “Exams this week” or “What is my CGPA?”"
_FIXED_REPLIES = {
    Intent.GREETING: f"Hello! {SCOPE_STATEMENT}. {_SUGGESTION}",
    Intent.THANKS: "You're welcome! I'm here whenever you need help.",
    Intent.HELP: (
        f"{SCOPE_STATEMENT}. Ask about classes, rooms, lecturers, free time, shifts, clashes, "
        f"deadlines, results, retakes or the GPA you need. {_SUGGESTION}"
    ),
    Intent.OUT_OF_SCOPE: f"Sorry, I can't answer that. {SCOPE_STATEMENT}.",
}
# These read the schedule, which the snapshot holds only for the current semester.
_SCHEDULE_HANDLERS: dict[Intent, _Handler] = {
    Intent.NEXT_CLASS: classes.answer_next_class,
    Intent.FIRST_CLASS: classes.answer_first_class,
    Intent.LAST_CLASS: classes.answer_last_class,
    Intent.CLASSES: classes.answer_classes,
    Intent.COURSE_SCHEDULE: courses.answer_course_schedule,
    Intent.COURSE_LECTURER: courses.answer_course_lecturer,
    Intent.AGENDA: agenda.answer_agenda,
    Intent.NEXT_ITEM: agenda.answer_next_item,
    Intent.FOLLOWING: agenda.answer_following,
    Intent.CLASHES: agenda.answer_clashes,
    Intent.FREE_TIME: free_time.answer_free_time,
    Intent.FREE_DAYS: free_time.answer_free_days,
    Intent.BUSIEST_DAY: free_time.answer_busiest_day,
    Intent.LIGHTEST_DAY: free_time.answer_lightest_day,
    Intent.SHIFTS: events.answer_shifts,
    Intent.PERSONAL_EVENTS: events.answer_personal_events,
    Intent.SEMESTER_DATES: semesters.answer_semester_dates,
    Intent.EXAMS: exams.answer_exams,
    Intent.NEXT_EXAM: exams.answer_next_exam,
    Intent.LAST_EXAM: exams.answer_last_exam,
    Intent.DEADLINES: deadlines.answer_deadlines,
    Intent.NEXT_DEADLINE: deadlines.answer_next_deadline,
    Intent.OVERDUE_DEADLINES: deadlines.answer_overdue_deadlines,
}
_HANDLERS: dict[Intent, _Handler] = {
    **_SCHEDULE_HANDLERS,
    Intent.COURSE_LIST: courses.answer_course_list,
    Intent.SEMESTER_GPA: gpa.answer_semester_gpa,
    Intent.CGPA: gpa.answer_cgpa,
    Intent.DEGREE_CLASS: gpa.answer_degree_class,
    Intent.GPA_TARGET: gpa.answer_gpa_target,
    Intent.TREND: gpa.answer_trend,
    Intent.BEST_SEMESTER: gpa.answer_best_semester,
    Intent.WEAKEST_SEMESTER: gpa.answer_weakest_semester,
    Intent.CREDIT_UNITS: results.answer_credit_units,
    Intent.RESULTS: results.answer_results,
    Intent.GRADE_COUNTS: results.answer_grade_counts,
    Intent.BEST_COURSE: results.answer_best_course,
    Intent.WEAKEST_COURSE: results.answer_weakest_course,
    Intent.BEST_AND_WEAKEST: results.answer_best_and_weakest,
    Intent.RETAKES: results.answer_retakes,
}


def answer_query(query: Query, snapshot: Snapshot) -> str:
    if query.intent in _FIXED_REPLIES:
        return _FIXED_REPLIES[query.intent]
    if query.intent in _SCHEDULE_HANDLERS:
        if query.has_invalid_date:
            return "That date is not on the calendar. Which day do you mean? Put the day first."
        if semesters.names_other_semester(query, snapshot):
            return f"I can only see this semester's schedule, {describe_range_end(snapshot)}."
    try:
        return _HANDLERS[query.intent](query, snapshot)
    except UnanswerableError as error:
        return error.reply
