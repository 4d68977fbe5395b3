"""Reconciles the classes read from separate cells."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace

from rapidfuzz import fuzz
from rapidfuzz.distance import Levenshtein

from lusoma.scan.builtin.content.codes import find_codes
from lusoma.scan.builtin.content.courses import Course
from lusoma.scan.builtin.layout.clock_times import TimeRange
from lusoma.scan.builtin.text import RELIABLE_CONFIDENCE
from lusoma.scan.entries import normalize_code

# Slots printed as "8:30-9:29" and "9:30-10:29" touch.
MAX_TOUCHING_GAP = 1
MIN_LECTURER_SIMILARITY = 60
# When this share of a sheet's classes has a code, unreliable text without one is no class.
CODED_SHEET_SHARE = 0.7

_LOOKALIKES = str.maketrans("OQILSBZG", "00115826")


@dataclass(frozen=True)
class Meeting:
    weekday: int
    time: TimeRange
    course: Course


def fold_lookalikes(text: str) -> str:
    """Return a key that is equal for texts that Tesseract confuses, such as "CS101" and "C5IO1"."""
    return normalize_code(text).translate(_LOOKALIKES)


def unify_labels(meetings: Sequence[Meeting]) -> list[Meeting]:
    """Replace each misread label by the spelling that the sheet's other cells support."""
    support: dict[str, float] = defaultdict(float)
    for meeting in meetings:
        support[meeting.course.label] += meeting.course.confidence

    def select_label(course: Course) -> str:
        key = fold_lookalikes(course.label)
        # Codes of different courses often differ in one digit, so only letters are corrected.
        is_doubtful = course.confidence < RELIABLE_CONFIDENCE and support[course.label] < 100
        options = [
            label
            for label in support
            if fold_lookalikes(label) == key
            or (
                is_doubtful
                and support[label] > 1.5 * support[course.label]
                and _get_digits(label) == _get_digits(course.label)
                and Levenshtein.distance(fold_lookalikes(label), key) == 1
            )
        ]
        options = [label for label in options if abs(len(label) - len(course.label)) <= 2]
        return max(options, key=support.__getitem__)

    return [
        replace(meeting, course=replace(meeting.course, label=select_label(meeting.course)))
        for meeting in meetings
    ]


def discard_noise(meetings: Sequence[Meeting]) -> list[Meeting]:
    """Drop the labels that come from stray marks rather than from a course."""
    coded_count = sum(bool(find_codes(meeting.course.label)) for meeting in meetings)
    is_coded_sheet = coded_count >= CODED_SHEET_SHARE * len(meetings)
    reliable_labels = {
        meeting.course.label
        for meeting in meetings
        if meeting.course.confidence >= RELIABLE_CONFIDENCE
    }

    def is_course(label: str) -> bool:
        is_word = len(label) > 3 or label.isupper()
        if is_coded_sheet:
            return bool(find_codes(label)) or (label in reliable_labels and is_word)
        return label in reliable_labels or is_word

    return [meeting for meeting in meetings if is_course(meeting.course.label)]


def merge_touching(meetings: Sequence[Meeting]) -> list[Meeting]:
    """Join the repeated and the consecutive slots of one class, in order of day and time."""
    merged: list[Meeting] = []
    for meeting in sorted(meetings, key=lambda item: (item.weekday, item.time)):
        for index, earlier in enumerate(merged):
            if _is_same_class(earlier, meeting):
                first, second = earlier.course, meeting.course
                course = replace(
                    first,
                    name=first.name or second.name,
                    lecturer=first.lecturer or second.lecturer,
                    room=first.room or second.room,
                )
                time = TimeRange(earlier.time.start, max(earlier.time.end, meeting.time.end))
                merged[index] = Meeting(meeting.weekday, time, course)
                break
        else:
            merged.append(meeting)
    return merged


def _get_digits(text: str) -> str:
    return "".join(filter(str.isdigit, text))


def _is_same_class(earlier: Meeting, later: Meeting) -> bool:
    first, second = earlier.course, later.course
    if (earlier.weekday, first.label) != (later.weekday, second.label):
        return False
    if first.room and second.room and fold_lookalikes(first.room) != fold_lookalikes(second.room):
        return False
    lecturers = first.lecturer or "", second.lecturer or ""
    if all(lecturers) and fuzz.partial_ratio(*lecturers) < MIN_LECTURER_SIMILARITY:
        return False
    return later.time.start <= earlier.time.end + MAX_TOUCHING_GAP
