"""Classes, events, exams and deadlines as one kind of dated item."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from itertools import groupby
from typing import Literal

from lusoma.assistant.builtin.answers.formatting import (
    MAX_LIST_LENGTH,
    describe_day,
    format_course,
    format_date,
    format_list,
    format_time,
    format_time_range,
)
from lusoma.assistant.builtin.query import Query
from lusoma.assistant.schemas import Snapshot, SnapshotClass


@dataclass(frozen=True)
class Occurrence:
    kind: Literal["class", "work", "personal", "exam", "deadline"]
    label: str
    start: datetime
    end: datetime
    course_code: str | None = None
    location: str | None = None
    lecturer: str | None = None


def list_classes(entries: Iterable[SnapshotClass]) -> list[Occurrence]:
    return sort_occurrences(
        Occurrence(
            "class",
            format_course(entry.course_code, entry.course_name),
            *_get_interval(day, entry.start, entry.end),
            course_code=entry.course_code,
            location=entry.room,
            lecturer=entry.lecturer,
        )
        for entry in entries
        for day in entry.dates
    )


def list_events(snapshot: Snapshot) -> list[Occurrence]:
    return sort_occurrences(
        Occurrence(
            event.kind,
            event.title,
            *_get_interval(day, event.start, event.end),
            location=event.location,
        )
        for event in snapshot.personal_events
        for day in event.dates
    )


def list_exams(snapshot: Snapshot) -> list[Occurrence]:
    return sort_occurrences(
        Occurrence(
            "exam",
            format_course(exam.course_code, exam.title),
            *_get_interval(exam.date, exam.start, exam.end),
            course_code=exam.course_code,
            location=exam.venue,
        )
        for exam in snapshot.exams
    )


def list_deadlines(snapshot: Snapshot) -> list[Occurrence]:
    return sort_occurrences(
        Occurrence(
            "deadline",
            format_course(deadline.course_code, deadline.title),
            start=datetime.combine(deadline.date, deadline.time),
            end=datetime.combine(deadline.date, deadline.time),
            course_code=deadline.course_code,
        )
        for deadline in snapshot.deadlines
    )


def list_commitments(snapshot: Snapshot) -> list[Occurrence]:
    """List everything that takes up time, which excludes deadlines."""
    return sort_occurrences(
        list_classes(snapshot.classes) + list_events(snapshot) + list_exams(snapshot)
    )


def sort_occurrences(occurrences: Iterable[Occurrence]) -> list[Occurrence]:
    return sorted(occurrences, key=lambda item: (item.start, item.end))


def select_earliest(occurrences: Sequence[Occurrence], skip_count: int = 0) -> list[Occurrence]:
    """Return all that tie for the earliest start, after skipping `skip_count` start times."""
    starts = sorted({item.start for item in occurrences})[skip_count : skip_count + 1]
    return [item for item in occurrences if item.start in starts]


def sum_durations(occurrences: Iterable[Occurrence]) -> timedelta:
    return sum((item.end - item.start for item in occurrences), timedelta())


def qualify_noun(noun: str, occurrences: Iterable[Occurrence], query: Query) -> str:
    """Return "CSC2201 class" for "class" when `query` selected `occurrences` by a name."""
    if not query.mentions:
        return noun
    codes = {item.course_code for item in occurrences if item.course_code}
    return f"{codes.pop() if len(codes) == 1 else 'matching'} {noun}"


def describe_occurrence(item: Occurrence, snapshot: Snapshot, *, with_day: bool = False) -> str:
    day = f" {describe_day(item.start.date(), snapshot)}" if with_day else ""
    if item.kind == "deadline":
        return f"{item.label}, due{day} at {format_time(item.start, snapshot)}"
    location = f" {'in' if item.course_code else 'at'} {item.location}" if item.location else ""
    return f"{item.label}{day}, {format_time_range(item.start, item.end, snapshot)}{location}"


def describe_agenda_item(item: Occurrence, snapshot: Snapshot) -> str:
    """Describe `item` for a list of mixed kinds, where an exam would read like a class."""
    return describe_occurrence(item, snapshot) + (" (exam)" if item.kind == "exam" else "")


def format_agenda(
    heading: str, occurrences: Sequence[Occurrence], snapshot: Snapshot, *, by_day: bool
) -> str:
    if not by_day:
        return format_list(heading, (describe_agenda_item(item, snapshot) for item in occurrences))
    lines = [f"{heading}:"]
    for day, items in groupby(occurrences[:MAX_LIST_LENGTH], key=lambda item: item.start.date()):
        lines.append(format_date(day, snapshot))
        lines += [f"• {describe_agenda_item(item, snapshot)}" for item in items]
    if len(occurrences) > MAX_LIST_LENGTH:
        lines.append(
            f"Ask about a day or a week for the other {len(occurrences) - MAX_LIST_LENGTH}."
        )
    return "\n".join(lines)


def _get_interval(day: date, start: time, end: time) -> tuple[datetime, datetime]:
    end_day = day if end > start else day + timedelta(days=1)
    return datetime.combine(day, start), datetime.combine(end_day, end)
