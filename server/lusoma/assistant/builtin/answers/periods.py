"""The dates and hours that a query asks about, limited to those that the snapshot covers."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date

from lusoma.assistant.builtin.answers.errors import UnanswerableError
from lusoma.assistant.builtin.answers.formatting import describe_dates, describe_window, format_date
from lusoma.assistant.builtin.answers.occurrences import Occurrence, select_earliest
from lusoma.assistant.builtin.extraction.dates import list_dates
from lusoma.assistant.builtin.extraction.times import get_rest_of_day
from lusoma.assistant.builtin.query import Query, TimeWindow
from lusoma.assistant.schemas import Snapshot

WEEK_LENGTH = 7


@dataclass(frozen=True)
class Period:
    dates: list[date]
    window: TimeWindow | None
    # An adverbial such as "on Thursday 18 March in the morning".
    description: str

    @property
    def has_several_days(self) -> bool:
        return len(self.dates) > 1

    def filter_occurrences(self, occurrences: Iterable[Occurrence]) -> list[Occurrence]:
        dates = set(self.dates)
        if self.window is None:
            return [item for item in occurrences if item.start.date() in dates]
        return [
            item
            for item in occurrences
            if any(
                overlaps_window(item, self.window, day)
                for day in dates & {item.start.date(), item.end.date()}
            )
        ]


def overlaps_window(item: Occurrence, window: TimeWindow, day: date) -> bool:
    start, end = window.get_bounds(day)
    return item.start == start or (item.start < end and start < item.end)


def resolve_period(query: Query, snapshot: Snapshot, *, default_day_count: int = 1) -> Period:
    """Return the period of `query`, or `default_day_count` days from today if it names none."""
    today = snapshot.now.date()
    rest_of_day = get_rest_of_day(snapshot.now)
    window = query.window
    requested_dates = query.dates or list_dates(today, 1 if window else default_day_count)
    dates = [day for day in requested_dates if today <= day <= snapshot.range_end_date]
    if not dates:
        raise UnanswerableError(_explain_missing_dates(list(requested_dates), snapshot))

    if dates != [today] and window == rest_of_day:
        # "Later this week" limits the dates and not the hours.
        window = None
    if dates == [today] and query.has_any_word("left", "remaining", "more", "still", "else"):
        window = window or rest_of_day

    description = describe_dates(dates, snapshot)
    if window:
        description += f" {describe_window(window, snapshot)}"
    if requested_dates[-1] > snapshot.range_end_date:
        description += " (I can't see beyond that date)"
    return Period(dates, window, description)


def select_next(
    occurrences: Iterable[Occurrence], query: Query, snapshot: Snapshot, *, plural_noun: str
) -> list[Occurrence]:
    """Return the one or more `occurrences` that start next on the dates of `query`."""
    upcoming = [item for item in occurrences if item.start >= snapshot.now]
    scope = f"{describe_range_end(snapshot)}. Add any that are missing in Timetable"
    if query.dates or (query.window and query.window.start < query.window.end):
        period = resolve_period(query, snapshot)
        upcoming, scope = period.filter_occurrences(upcoming), period.description
    if earliest := select_earliest(upcoming, query.skip_count):
        return earliest
    raise UnanswerableError(f"You have no more {plural_noun} {scope}.")


def describe_range_end(snapshot: Snapshot) -> str:
    return f"up to {format_date(snapshot.range_end_date, snapshot)}"


def _explain_missing_dates(dates: list[date], snapshot: Snapshot) -> str:
    if dates[-1] < snapshot.now.date():
        return (
            f"{format_date(dates[-1], snapshot)} is in the past. "
            "I can only see your schedule from today on."
        )
    return (
        f"{format_date(dates[0], snapshot)} is too far ahead. I can only see your schedule "
        f"{describe_range_end(snapshot)}, not beyond."
    )
