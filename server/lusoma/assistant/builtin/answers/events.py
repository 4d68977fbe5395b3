"""Answers about work shifts and personal events."""

from lusoma.assistant.builtin.answers.formatting import format_count, format_duration, format_list
from lusoma.assistant.builtin.answers.occurrences import (
    describe_occurrence,
    list_events,
    sum_durations,
)
from lusoma.assistant.builtin.answers.periods import WEEK_LENGTH, resolve_period, select_next
from lusoma.assistant.builtin.query import Query
from lusoma.assistant.schemas import Snapshot

_NOUNS = {"work": "shift", "personal": "personal event"}


def answer_shifts(query: Query, snapshot: Snapshot) -> str:
    return _answer_events(query, snapshot, default_kind="work")


def answer_personal_events(query: Query, snapshot: Snapshot) -> str:
    return _answer_events(query, snapshot, default_kind="personal")


def _answer_events(query: Query, snapshot: Snapshot, *, default_kind: str) -> str:
    titles = query.get_candidates("event")
    events = [
        item
        for item in list_events(snapshot)
        if (item.label in titles if titles else item.kind == default_kind)
    ]
    noun = _NOUNS[events[0].kind if events else default_kind]
    if not events:
        return f"You have no {noun}s coming up. Add them in Timetable."

    period = resolve_period(query, snapshot, default_day_count=WEEK_LENGTH)
    matches = period.filter_occurrences(events)
    has_period = bool(query.dates or query.window)
    if not has_period and (query.has_any_word("next") or not matches):
        matches = select_next(events, query, snapshot, plural_noun=f"{noun}s")
        return format_list(
            f"Your next {noun}",
            (describe_occurrence(item, snapshot, with_day=True) for item in matches),
        )
    if not matches:
        return f"You have no {'such ' if titles else ''}{noun}s {period.description}."

    heading = f"You have {format_count(len(matches), noun)} "
    heading += period.description if has_period else "in the coming week"
    if query.has_any_word("hours", "long"):
        heading += f", {format_duration(sum_durations(matches))} in all"
    return format_list(
        heading,
        (describe_occurrence(item, snapshot, with_day=period.has_several_days) for item in matches),
    )
