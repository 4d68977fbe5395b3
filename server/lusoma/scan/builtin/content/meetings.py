"""Reconciles the classes read from separate cells."""

import re
from collections import Counter, defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass, replace

from rapidfuzz import fuzz

from lusoma.scan.builtin.content.codes import find_codes
from lusoma.scan.builtin.content.courses import Course
from lusoma.scan.builtin.content.spelling import fold_lookalikes
from lusoma.scan.builtin.geometry import Box, Direction
from lusoma.scan.builtin.layout.clock_times import TimeRange
from lusoma.scan.builtin.layout.weekdays import DAY_NAMES
from lusoma.scan.builtin.text import RELIABLE_CONFIDENCE

# Slots printed as "8:30-9:29" and "9:30-10:29" touch.
MAX_TOUCHING_GAP = 1
# Two readings of one field are at least this similar.
MIN_LECTURER_SIMILARITY = 55
MIN_ROOM_SIMILARITY = 40
# When this share of a sheet's classes has a code, unreliable text without one is no class.
CODED_SHEET_SHARE = 0.7
# Marks such as "***" are read as letters, but with less confidence than this.
MIN_LABEL_CONFIDENCE = 50
MIN_SENTENCE_WORD_COUNT = 6

_LABEL_WITH_LECTURER_PATTERN = re.compile(
    r"([^/]+?)(?:(?<=[a-z]) (?!LAB)(?=[A-Z]{2,3}$)| ?/ ?)([^/]+)(?:/\d+)?"
)


@dataclass(frozen=True)
class Meeting:
    weekday: int
    time: TimeRange
    course: Course
    cell_box: Box


def discard_noise(meetings: Sequence[Meeting]) -> list[Meeting]:
    """Drop the labels that come from stray marks rather than from a course."""
    coded_count = sum(bool(find_codes(meeting.course.label)) for meeting in meetings)
    is_coded_sheet = coded_count >= CODED_SHEET_SHARE * len(meetings)
    counts = Counter(meeting.course.label for meeting in meetings)
    confidences: dict[str, float] = defaultdict(float)
    for course in (meeting.course for meeting in meetings):
        confidences[course.label] = max(confidences[course.label], course.confidence)

    def is_course(label: str) -> bool:
        if find_codes(label):
            return True
        if label.lower() in DAY_NAMES:
            return False
        is_word = len(label.replace(" ", "")) > 3
        lower_case_count = sum(map(str.islower, label.split()))
        if is_coded_sheet:
            is_name = (is_word or label.isupper()) and lower_case_count < 3
            is_repeated = (
                counts[label] > 2 and is_word and confidences[label] >= MIN_LABEL_CONFIDENCE
            )
            return is_name and (is_repeated or confidences[label] >= RELIABLE_CONFIDENCE)
        if lower_case_count >= MIN_SENTENCE_WORD_COUNT:
            return False
        if is_word:
            return confidences[label] >= MIN_LABEL_CONFIDENCE or (
                " " in label and label[0].isupper()
            )
        return confidences[label] >= (
            MIN_LABEL_CONFIDENCE if label[0].isupper() else RELIABLE_CONFIDENCE
        )

    return [meeting for meeting in meetings if is_course(meeting.course.label)]


def split_initials(meetings: Sequence[Meeting]) -> list[Meeting]:
    """Take the lecturer out of "Maths KP" or "Maths/KP", when most of the sheet has that form."""
    matches = [_LABEL_WITH_LECTURER_PATTERN.fullmatch(item.course.label) for item in meetings]
    if (
        2 * sum(map(bool, matches)) <= len(matches)
        or len({match[0] for match in matches if match}) < 4
    ):
        return list(meetings)
    return [
        replace(meeting, course=replace(meeting.course, label=match[1], lecturer=match[2]))
        if match
        else meeting
        for meeting, match in zip(meetings, matches, strict=True)
    ]


def split_electives(meetings: Sequence[Meeting], legend_keys: Collection[str]) -> list[Meeting]:
    """Split a label such as "AI/ML" when each part is a course in another cell or in the legend."""
    keys = {*legend_keys, *(fold_lookalikes(meeting.course.label) for meeting in meetings)}
    result = []
    for meeting in meetings:
        parts = [part.strip() for part in meeting.course.label.split("/")]
        if len(parts) > 1 and keys.issuperset(map(fold_lookalikes, parts)):
            result += [replace(meeting, course=Course(part)) for part in parts]
        else:
            result.append(meeting)
    return result


def merge_touching(meetings: Sequence[Meeting]) -> list[Meeting]:
    """Join the repeated and the consecutive slots of one class, in order of day and time."""
    # The second pass joins classes that become equal only when their own slots are joined.
    return _merge_once(_merge_once(meetings))


def _merge_once(meetings: Sequence[Meeting]) -> list[Meeting]:
    merged: list[Meeting] = []
    for meeting in sorted(meetings, key=lambda item: (item.weekday, item.time)):
        for index, earlier in enumerate(merged):
            if _is_same_class(earlier, meeting):
                first, second = sorted(
                    (earlier.course, meeting.course), key=lambda item: not item.is_room_reliable
                )
                course = replace(
                    first,
                    name=first.name or second.name,
                    lecturer=first.lecturer or second.lecturer,
                    room=first.room or second.room,
                )
                time = TimeRange(earlier.time.start, max(earlier.time.end, meeting.time.end))
                merged[index] = replace(meeting, time=time, course=course)
                break
        else:
            merged.append(meeting)
    return merged


def _is_same_class(earlier: Meeting, later: Meeting) -> bool:
    first, second = earlier.course, later.course
    if (earlier.weekday, first.label) != (later.weekday, second.label):
        return False
    if first.is_for_batch != second.is_for_batch:
        return False
    if first.group and second.group and first.group != second.group:
        return False
    if first.room and second.room:
        similarity = fuzz.ratio(fold_lookalikes(first.room), fold_lookalikes(second.room))
        are_reliable = first.is_room_reliable and second.is_room_reliable
        if similarity < (100 if are_reliable else MIN_ROOM_SIMILARITY):
            return False
    lecturers = first.lecturer or "", second.lecturer or ""
    is_comparable = all(lecturers) and first.name == second.name
    if is_comparable and fuzz.partial_ratio(*lecturers) < MIN_LECTURER_SIMILARITY:
        return False
    if later.time == earlier.time:
        return True
    # On a faculty's sheet, cells in different rows belong to different student groups.
    are_in_line = any(
        earlier.cell_box.get_span(direction).is_aligned_with(later.cell_box.get_span(direction))
        for direction in Direction
    )
    return are_in_line and later.time.start <= earlier.time.end + MAX_TOUCHING_GAP
