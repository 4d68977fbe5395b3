"""Answers about free time and the load of each day."""

from collections.abc import Callable, Iterable
from datetime import date, datetime, timedelta

from lusoma.assistant.builtin.answers.agenda import require_schedule
from lusoma.assistant.builtin.answers.formatting import (
    format_date,
    format_duration,
    format_list,
    format_time,
    format_time_range,
    join_phrases,
)
from lusoma.assistant.builtin.answers.occurrences import (
    Occurrence,
    format_agenda,
    list_classes,
    list_commitments,
    sum_durations,
)
from lusoma.assistant.builtin.answers.periods import WEEK_LENGTH, overlaps_window, resolve_period
from lusoma.assistant.builtin.extraction.times import WHOLE_DAY
from lusoma.assistant.builtin.lexicon import WORDS_BY_CONCEPT
from lusoma.assistant.builtin.query import Query, TimeWindow
from lusoma.assistant.schemas import Snapshot


def answer_free_time(query: Query, snapshot: Snapshot) -> str:
    require_schedule(snapshot)
    period = resolve_period(query, snapshot)
    window = period.window or WHOLE_DAY
    commitments = list_commitments(snapshot)
    items_by_day = {
        day: [item for item in commitments if overlaps_window(item, window, day)]
        for day in period.dates
    }
    if not any(items_by_day.values()):
        return f"You are free {period.description}, with nothing scheduled."
    gaps_by_day = {
        day: _describe_gaps(items, window, day, snapshot) for day, items in items_by_day.items()
    }
    if period.has_several_days:
        lines = (
            f"{format_date(day, snapshot)}: {join_phrases(gaps or ['no free time'])}"
            for day, gaps in gaps_by_day.items()
        )
        return format_list(f"Your free time {period.description}", lines)

    [day] = period.dates
    summary = f"You are not free {period.description}."
    if gaps := gaps_by_day[day]:
        summary = f"Your free time {period.description} is {join_phrases(gaps)}."
    return f"{summary} {format_agenda('You have', items_by_day[day], snapshot, by_day=False)}"


def answer_free_days(query: Query, snapshot: Snapshot) -> str:
    loads = _sum_daily_loads(query, snapshot)
    free_days = [format_date(day, snapshot) for day, load in loads.items() if not load]
    if not free_days:
        return f"You have no completely free day. {answer_lightest_day(query, snapshot)}"
    return f"You are free, with no classes, on {join_phrases(free_days)}."


def answer_busiest_day(query: Query, snapshot: Snapshot) -> str:
    return _describe_extreme_day(query, snapshot, "busiest", max)


def answer_lightest_day(query: Query, snapshot: Snapshot) -> str:
    return _describe_extreme_day(query, snapshot, "lightest", min)


def _describe_gaps(
    items: list[Occurrence], window: TimeWindow, day: date, snapshot: Snapshot
) -> list[str]:
    """Describe the parts of `window` on `day` that are still to come and outside `items`."""
    if not items:
        return ["free throughout"]
    window_start, window_end = window.get_bounds(day)
    gaps: list[tuple[datetime, datetime]] = []
    cursor = window_start
    for item in items:
        gaps.append((cursor, item.start))
        cursor = max(cursor, item.end)
    gaps.append((cursor, window_end))

    day_start, day_end = WHOLE_DAY.get_bounds(day)
    descriptions = []
    for start, end in gaps:
        if end <= max(start, snapshot.now):
            continue
        if start == day_start:
            descriptions.append(f"until {format_time(end, snapshot)}")
        elif end == day_end:
            descriptions.append(f"after {format_time(start, snapshot)}")
        else:
            descriptions.append(format_time_range(start, end, snapshot))
    return descriptions


def _sum_daily_loads(query: Query, snapshot: Snapshot) -> dict[date, timedelta]:
    require_schedule(snapshot)
    period = resolve_period(query, snapshot, default_day_count=WEEK_LENGTH)
    is_about_classes = query.has_any_word(*WORDS_BY_CONCEPT["class"])
    items = period.filter_occurrences(
        list_classes(snapshot.classes) if is_about_classes else list_commitments(snapshot)
    )
    return {
        day: sum_durations(item for item in items if item.start.date() == day)
        for day in period.dates
    }


def _describe_extreme_day(
    query: Query,
    snapshot: Snapshot,
    adjective: str,
    select_load: Callable[[Iterable[timedelta]], timedelta],
) -> str:
    loads = _sum_daily_loads(query, snapshot)
    if not any(loads.values()):
        return "You have nothing scheduled on those days."
    extreme_load = select_load(loads.values())
    days = join_phrases(
        format_date(day, snapshot) for day, load in loads.items() if load == extreme_load
    )
    amount = format_duration(extreme_load) if extreme_load else "nothing"
    return f"Your {adjective} day is {days}, with {amount} scheduled."
