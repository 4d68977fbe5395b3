"""Answers about exams."""

import re

from lusoma.assistant.builtin.answers.course_resolution import describe_courses, resolve_courses
from lusoma.assistant.builtin.answers.errors import UnanswerableError
from lusoma.assistant.builtin.answers.formatting import (
    describe_countdown,
    format_count,
    format_duration,
    format_list,
)
from lusoma.assistant.builtin.answers.occurrences import (
    Occurrence,
    describe_occurrence,
    list_exams,
    qualify_noun,
    select_earliest,
)
from lusoma.assistant.builtin.answers.periods import describe_range_end, resolve_period
from lusoma.assistant.builtin.query import Query
from lusoma.assistant.schemas import Snapshot

_TEST_TITLE = re.compile(r"\b(?:test|quiz|cat|mid-?term)\b", re.IGNORECASE)


def answer_exams(query: Query, snapshot: Snapshot) -> str:
    exams = _select_exams(query, snapshot)
    scope = resolve_period(query, snapshot).description if query.dates else "coming up"
    heading = f"You have {format_count(len(exams), _describe_kind(exams, query))} {scope}"
    return _format_exams(heading, exams, query, snapshot, with_day=len(query.dates) != 1)


def answer_next_exam(query: Query, snapshot: Snapshot) -> str:
    exams = select_earliest(_select_exams(query, snapshot), query.skip_count)
    if not exams:
        return f"You have no more exams {describe_range_end(snapshot)}."
    noun = _describe_kind(exams, query)
    heading = f"The {noun} after that" if query.skip_count else f"Your next {noun}"
    return _format_exams(heading, exams, query, snapshot)


def answer_last_exam(query: Query, snapshot: Snapshot) -> str:
    exams = _select_exams(query, snapshot)
    last_exams = [exam for exam in exams if exam.start == exams[-1].start]
    heading = f"Your last {_describe_kind(exams, query)} {describe_range_end(snapshot)}"
    return _format_exams(heading, last_exams, query, snapshot)


def _select_exams(query: Query, snapshot: Snapshot) -> list[Occurrence]:
    """Return the unfinished exams that match `query`; there is at least one."""
    exams = [exam for exam in list_exams(snapshot) if exam.end > snapshot.now]
    current_codes = {exam.course_code for exam in exams}
    current_codes.update(entry.course_code for entry in snapshot.classes)
    subject = "exams"
    if codes := resolve_courses(query, snapshot, current_codes):
        exams = [exam for exam in exams if exam.course_code in codes]
        subject = f"exam for {describe_courses(codes, snapshot, 'or')}"
    if query.has_any_word("final", "finals"):
        exams = [exam for exam in exams if not _TEST_TITLE.search(exam.label)] or exams
    period = resolve_period(query, snapshot) if query.dates else None
    if not exams:
        raise UnanswerableError(
            f"You have no {subject} saved {describe_range_end(snapshot)}. "
            "Add any that are missing in Exams."
        )
    if period is None:
        return exams
    if exams_in_period := period.filter_occurrences(exams):
        return exams_in_period
    reply = f"You have no {subject} {period.description}."
    if codes:
        reply += " " + _format_exams("Coming up", exams, query, snapshot)
    raise UnanswerableError(reply)


def _describe_kind(exams: list[Occurrence], query: Query) -> str:
    is_final = query.has_any_word("final", "finals") and not _TEST_TITLE.search(exams[0].label)
    return qualify_noun("final exam" if is_final else "exam", exams, query)


def _format_exams(
    heading: str,
    exams: list[Occurrence],
    query: Query,
    snapshot: Snapshot,
    *,
    with_day: bool = True,
) -> str:
    lines = []
    for exam in exams:
        line = describe_occurrence(exam, snapshot, with_day=with_day)
        if not exam.location:
            line += " (no venue saved: add one in Exams)"
        if query.has_any_word("long", "hours", "duration"):
            line += f", lasting {format_duration(exam.end - exam.start)}"
        lines.append(f"{line}, {describe_countdown(exam.start, snapshot)}")
    return format_list(heading, lines)
