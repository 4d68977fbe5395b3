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
    PREVIOUS_SEMESTER = auto()
    DETAIL = auto()
