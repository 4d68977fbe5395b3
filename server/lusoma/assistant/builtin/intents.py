from enum import StrEnum, auto


class Intent(StrEnum):
    """What a question asks for. The values are the keys of the files in `data/examples`."""

    NEXT_CLASS = auto()
    FIRST_CLASS = auto()
    LAST_CLASS = auto()
    CLASSES = auto()
    COURSE_SCHEDULE = auto()
    COURSE_LECTURER = auto()
    COURSE_LIST = auto()

    AGENDA = auto()
    NEXT_ITEM = auto()
    FOLLOWING = auto()
    FREE_TIME = auto()
    FREE_DAYS = auto()
    BUSIEST_DAY = auto()
    LIGHTEST_DAY = auto()
    SHIFTS = auto()
    PERSONAL_EVENTS = auto()
    CLASHES = auto()
    SEMESTER_DATES = auto()

    EXAMS = auto()
    NEXT_EXAM = auto()
    LAST_EXAM = auto()
    DEADLINES = auto()
    NEXT_DEADLINE = auto()
    OVERDUE_DEADLINES = auto()

    SEMESTER_GPA = auto()
    CGPA = auto()
    DEGREE_CLASS = auto()
    GPA_TARGET = auto()
    TREND = auto()
    BEST_SEMESTER = auto()
    WEAKEST_SEMESTER = auto()
    CREDIT_UNITS = auto()
    RESULTS = auto()
    GRADE_COUNTS = auto()
    BEST_COURSE = auto()
    WEAKEST_COURSE = auto()
    BEST_AND_WEAKEST = auto()
    RETAKES = auto()

    GREETING = auto()
    THANKS = auto()
    HELP = auto()
    OUT_OF_SCOPE = auto()

    # `follow_ups.py` replaces these with one of the intents above.
    FOLLOW_UP = auto()
    LATER_PERIOD = auto()
    PREVIOUS_SEMESTER = auto()
    DETAIL = auto()


# Intents that "and after that?" can continue.
SEQUENCE_INTENTS = frozenset(
    {
        Intent.NEXT_CLASS,
        Intent.FIRST_CLASS,
        Intent.NEXT_ITEM,
        Intent.FOLLOWING,
        Intent.NEXT_EXAM,
        Intent.NEXT_DEADLINE,
        Intent.SHIFTS,
        Intent.PERSONAL_EVENTS,
    }
)
# Intents that a date can narrow.
DATED_INTENTS = SEQUENCE_INTENTS | {
    Intent.LAST_CLASS,
    Intent.CLASSES,
    Intent.COURSE_SCHEDULE,
    Intent.AGENDA,
    Intent.FREE_TIME,
    Intent.FREE_DAYS,
    Intent.BUSIEST_DAY,
    Intent.LIGHTEST_DAY,
    Intent.CLASHES,
    Intent.EXAMS,
    Intent.LAST_EXAM,
    Intent.DEADLINES,
    Intent.OVERDUE_DEADLINES,
}
# Intents that usually concern one course.
SINGLE_COURSE_INTENTS = frozenset({Intent.COURSE_SCHEDULE, Intent.COURSE_LECTURER, Intent.RESULTS})
# Intents that a course can narrow.
COURSE_INTENTS = SINGLE_COURSE_INTENTS | (
    {
        Intent.NEXT_CLASS,
        Intent.FOLLOWING,
        Intent.CLASHES,
        Intent.EXAMS,
        Intent.NEXT_EXAM,
        Intent.DEADLINES,
        Intent.CREDIT_UNITS,
        Intent.RETAKES,
    }
)
# Intents that a semester can narrow.
SEMESTER_INTENTS = frozenset(
    {
        Intent.COURSE_LIST,
        Intent.SEMESTER_GPA,
        Intent.CREDIT_UNITS,
        Intent.RESULTS,
        Intent.GRADE_COUNTS,
        Intent.BEST_COURSE,
        Intent.WEAKEST_COURSE,
        Intent.BEST_AND_WEAKEST,
        Intent.RETAKES,
    }
)
