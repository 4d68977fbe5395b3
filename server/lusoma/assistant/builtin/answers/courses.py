"""Answers about when, where and by whom a course is taught."""

import calendar
from datetime import datetime, timedelta
from itertools import pairwise

from lusoma.assistant.builtin.answers.classes import answer_classes, select_entries
from lusoma.assistant.builtin.answers.course_resolution import (
    WHICH_COURSE_REPLY,
    describe_courses,
    resolve_courses,
)
from lusoma.assistant.builtin.answers.formatting import (
    format_count,
    format_course,
    format_date,
    format_duration,
    format_list,
    format_time_range,
    join_phrases,
)
from lusoma.assistant.builtin.answers.occurrences import list_classes
from lusoma.assistant.builtin.answers.periods import resolve_period
from lusoma.assistant.builtin.answers.results import answer_results
from lusoma.assistant.builtin.answers.semesters import names_other_semester
from lusoma.assistant.builtin.lexicon import WORDS_BY_CONCEPT
from lusoma.assistant.builtin.query import Query
from lusoma.assistant.schemas import Snapshot, SnapshotClass


def answer_course_schedule(query: Query, snapshot: Snapshot) -> str:
    entries = select_entries(query, snapshot)
    if not query.mentions:
        return answer_classes(query, snapshot) if query.dates else WHICH_COURSE_REPLY
    entries_by_course = _group_by_course(entries)
    lines = []
    if query.dates:
        period = resolve_period(query, snapshot)
        if period.filter_occurrences(list_classes(entries)):
            return answer_classes(query, snapshot)
        courses = join_phrases(entries_by_course, "or")
        lines.append(f"You have no {courses} class {period.description}.")

    for course, course_entries in entries_by_course.items():
        slots = join_phrases(_describe_slot(entry, query, snapshot) for entry in course_entries)
        lines.append(f"{course} is on {slots}.")
        if query.has_any_word("many", "often"):
            lines.append(f"That is {format_count(len(course_entries), 'class')} in the week.")
        if query.has_any_word("who", *WORDS_BY_CONCEPT["lecturer"]):
            lines.append(_describe_lecturers(course, course_entries))
    return "\n".join(lines)


def answer_course_lecturer(query: Query, snapshot: Snapshot) -> str:
    entries = select_entries(query, snapshot)
    if query.dates or query.window:
        period = resolve_period(query, snapshot)
        dated = [entry for entry in entries if period.filter_occurrences(list_classes([entry]))]
        if not dated and not query.mentions:
            return f"You have no classes {period.description}."
        entries = dated or entries
    elif not query.mentions and not query.has_any_word("my", "i", "me", "all"):
        return WHICH_COURSE_REPLY
    return "\n".join(
        _describe_lecturers(course, course_entries)
        for course, course_entries in _group_by_course(entries).items()
    )


def answer_course_list(query: Query, snapshot: Snapshot) -> str:
    if codes := resolve_courses(query, snapshot, preferred_codes=()):
        return f"That is {describe_courses(codes, snapshot)}."
    if names_other_semester(query, snapshot):
        return answer_results(query, snapshot)
    courses = _group_by_course(select_entries(query, snapshot))
    return format_list(f"You have {format_count(len(courses), 'course')} this semester", courses)


def _group_by_course(entries: list[SnapshotClass]) -> dict[str, list[SnapshotClass]]:
    groups: dict[str, list[SnapshotClass]] = {}
    for entry in sorted(entries, key=lambda entry: (entry.weekday, entry.start)):
        groups.setdefault(format_course(entry.course_code, entry.course_name), []).append(entry)
    return groups


def _describe_slot(entry: SnapshotClass, query: Query, snapshot: Snapshot) -> str:
    times = format_time_range(entry.start, entry.end, snapshot)
    room = f"in {entry.room}" if entry.room else "(no room saved: add one in Timetable)"
    slot = f"{calendar.day_name[entry.weekday - 1]} {times} {room}"
    if query.has_any_word("long", "hours"):
        start, end = (datetime.combine(snapshot.now, time) for time in (entry.start, entry.end))
        slot += f" for {format_duration(end - start)}"
    if not entry.dates:
        return f"{slot} (no dates coming up)"
    is_weekly = timedelta(weeks=1) in (later - earlier for earlier, later in pairwise(entry.dates))
    if is_weekly and entry.dates[0] - snapshot.now.date() <= timedelta(weeks=1):
        return slot
    return f"{slot} (next on {format_date(entry.dates[0], snapshot)})"


def _describe_lecturers(course: str, entries: list[SnapshotClass]) -> str:
    lecturers = dict.fromkeys(entry.lecturer for entry in entries if entry.lecturer)
    if not lecturers:
        return f"No lecturer is saved for {course}. Open the class in Timetable to add one."
    return f"{course} is taught by {join_phrases(lecturers)}."
