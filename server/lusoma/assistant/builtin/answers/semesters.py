"""Answers about the current semester, and selection of the semesters that a query names."""

from datetime import date

from lusoma.assistant.builtin.answers.errors import UnanswerableError
from lusoma.assistant.builtin.answers.formatting import format_count, format_date, join_phrases
from lusoma.assistant.builtin.answers.periods import WEEK_LENGTH
from lusoma.assistant.builtin.extraction.semesters import find_current_index
from lusoma.assistant.builtin.query import Query
from lusoma.assistant.schemas import Snapshot, SnapshotSemester

NO_RESULTS_REPLY = "You have no results yet. Add your marks and credit units in Grades."


def answer_semester_dates(query: Query, snapshot: Snapshot) -> str:
    semester = snapshot.current_semester
    if semester is None:
        return "You have no current semester. Add one in Grades, under Semesters."
    today = snapshot.now.date()
    start, end = semester.start_date, semester.end_date
    reply = (
        f"{semester.name} runs from {format_date(start, snapshot)} to {format_date(end, snapshot)}."
    )
    if today < start:
        return f"{reply} It starts in {_describe_interval(today, start)}."
    if today > end:
        return f"{reply} It has ended, so add your next semester in Grades, under Semesters."
    week_number, week_count = ((day - start).days // WEEK_LENGTH + 1 for day in (today, end))
    remaining = _describe_interval(today, end)
    return f"{reply} This is week {week_number} of {week_count}, with {remaining} left."


def names_other_semester(query: Query, snapshot: Snapshot) -> bool:
    """Whether `query` names only semesters other than the current one."""
    current_index = find_current_index(snapshot)
    if query.semester_indexes is None or current_index is None:
        return False
    return current_index not in query.semester_indexes


def list_graded_semesters(snapshot: Snapshot) -> list[SnapshotSemester]:
    semesters = [semester for semester in snapshot.semesters if semester.gpa]
    if not semesters:
        raise UnanswerableError(NO_RESULTS_REPLY)
    return semesters


def select_graded_semesters(query: Query, snapshot: Snapshot) -> list[SnapshotSemester]:
    """Return the graded semesters that `query` names, or all of them if it names none."""
    if query.semester_indexes is None or not snapshot.semesters:
        return list_graded_semesters(snapshot)
    named_semesters = [snapshot.semesters[index] for index in query.semester_indexes]
    if not named_semesters:
        raise UnanswerableError("I can't find that semester. Add it and its results in Grades.")
    if graded_semesters := [semester for semester in named_semesters if semester.gpa]:
        return graded_semesters
    names = join_phrases((semester.name for semester in named_semesters), "or")
    raise UnanswerableError(f"You have no results for {names} yet. Add your marks in Grades.")


def _describe_interval(start: date, end: date) -> str:
    day_count = (end - start).days
    week_count, extra_day_count = divmod(day_count, WEEK_LENGTH)
    days = format_count(day_count, "day")
    if not week_count:
        return days
    return f"{days} ({'over ' if extra_day_count else ''}{format_count(week_count, 'week')})"
