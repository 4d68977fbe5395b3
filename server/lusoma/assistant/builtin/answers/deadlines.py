"""Answers about uncompleted deadlines."""

from lusoma.assistant.builtin.answers.course_resolution import describe_courses, resolve_courses
from lusoma.assistant.builtin.answers.errors import UnanswerableError
from lusoma.assistant.builtin.answers.formatting import (
    describe_countdown,
    describe_dates,
    format_count,
    format_list,
)
from lusoma.assistant.builtin.answers.occurrences import (
    Occurrence,
    describe_occurrence,
    list_deadlines,
    qualify_noun,
    select_earliest,
)
from lusoma.assistant.builtin.answers.periods import resolve_period
from lusoma.assistant.builtin.query import Query
from lusoma.assistant.schemas import Snapshot


def answer_deadlines(query: Query, snapshot: Snapshot) -> str:
    deadlines = _select_deadlines(query, snapshot)
    if not query.dates:
        return _format_deadlines(_describe_count(deadlines, query), deadlines, snapshot)
    # Unlike classes, deadlines can lie before today, so the dates are not limited first.
    if matches := [item for item in deadlines if item.start.date() in query.dates]:
        heading = f"{_describe_count(matches, query)} {describe_dates(query.dates, snapshot)}"
        return _format_deadlines(heading, matches, snapshot, with_day=len(query.dates) > 1)
    reply = f"You have no deadlines {resolve_period(query, snapshot).description}."
    if query.mentions:
        reply += " " + _format_deadlines("Still open", deadlines, snapshot)
    return reply


def answer_next_deadline(query: Query, snapshot: Snapshot) -> str:
    upcoming = [item for item in _select_deadlines(query, snapshot) if item.start >= snapshot.now]
    if query.dates or not upcoming:
        return answer_deadlines(query, snapshot)
    deadlines = select_earliest(upcoming, query.skip_count)
    if not deadlines:
        return "You have no more deadlines after that."
    heading = "The deadline after that" if query.skip_count else "Your next deadline"
    return _format_deadlines(heading, deadlines, snapshot)


def answer_overdue_deadlines(query: Query, snapshot: Snapshot) -> str:
    overdue = [item for item in _select_deadlines(query, snapshot) if item.start < snapshot.now]
    if not overdue:
        return "You have no overdue deadlines."
    return _format_deadlines(f"{_describe_count(overdue, query)} to catch up on", overdue, snapshot)


def _select_deadlines(query: Query, snapshot: Snapshot) -> list[Occurrence]:
    """Return the deadlines with the title or course that `query` mentions; at least one."""
    deadlines = list_deadlines(snapshot)
    if titles := tuple(query.get_candidates("deadline")):
        deadlines = [item for item in deadlines if item.label.endswith(titles)]
    subject = "deadlines"
    if codes := resolve_courses(query, snapshot, {item.course_code for item in deadlines}):
        deadlines = [item for item in deadlines if item.course_code in codes]
        subject += f" for {describe_courses(codes, snapshot, 'or')}"
    if not deadlines:
        raise UnanswerableError(f"You have no {subject}. Add any that are missing in Exams.")
    return deadlines


def _describe_count(deadlines: list[Occurrence], query: Query) -> str:
    return f"You have {format_count(len(deadlines), qualify_noun('deadline', deadlines, query))}"


def _format_deadlines(
    heading: str, deadlines: list[Occurrence], snapshot: Snapshot, *, with_day: bool = True
) -> str:
    lines = []
    for item in deadlines:
        is_overdue = item.start < snapshot.now
        status = "now overdue" if is_overdue else describe_countdown(item.start, snapshot)
        lines.append(f"{describe_occurrence(item, snapshot, with_day=with_day)}, {status}")
    return format_list(heading, lines)
