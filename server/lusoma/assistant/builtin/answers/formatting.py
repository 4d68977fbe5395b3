"""Dates, times, amounts and lists as the student reads them."""

from collections.abc import Iterable, Sequence
from datetime import date, datetime, time, timedelta

from lusoma.assistant.builtin.extraction.times import WHOLE_DAY
from lusoma.assistant.builtin.query import TimeWindow
from lusoma.assistant.schemas import Snapshot

MAX_LIST_LENGTH = 30


def format_time(value: time | datetime, snapshot: Snapshot) -> str:
    if snapshot.use24h:
        return f"{value:%H:%M}"
    return f"{value.hour % 12 or 12}:{value:%M} {'am' if value.hour < 12 else 'pm'}"


def format_time_range(start: time | datetime, end: time | datetime, snapshot: Snapshot) -> str:
    return f"{format_time(start, snapshot)}–{format_time(end, snapshot)}"


def format_date(day: date, snapshot: Snapshot) -> str:
    year = "" if day.year == snapshot.now.year else f" {day.year}"
    return f"{day:%A} {day.day} {day:%B}{year}"


def describe_day(day: date, snapshot: Snapshot) -> str:
    """Return an adverbial such as "today (Monday 15 March)" or "on Thursday 18 March"."""
    relative_name = {0: "today", 1: "tomorrow"}.get((day - snapshot.now.date()).days)
    text = format_date(day, snapshot)
    return f"{relative_name} ({text})" if relative_name else f"on {text}"


def describe_dates(dates: Sequence[date], snapshot: Snapshot) -> str:
    is_contiguous = (dates[-1] - dates[0]).days + 1 == len(dates)
    if len(dates) > (2 if is_contiguous else 4):
        return f"from {format_date(dates[0], snapshot)} to {format_date(dates[-1], snapshot)}"
    return join_phrases(describe_day(day, snapshot) for day in dates)


def describe_window(window: TimeWindow, snapshot: Snapshot) -> str:
    if window.label:
        return window.label
    start, end = (format_time(bound, snapshot) for bound in window.get_bounds(snapshot.now.date()))
    if window.start == window.end:
        return f"at {start}"
    if window.start == WHOLE_DAY.start:
        return f"before {end}"
    return f"after {start}" if window.end == WHOLE_DAY.end else f"between {start} and {end}"


def describe_countdown(moment: datetime, snapshot: Snapshot) -> str:
    """Return "in 30 minutes" for a `moment` today, and otherwise count calendar days."""
    day_count = (moment.date() - snapshot.now.date()).days
    if day_count > 0:
        return f"in {format_count(day_count, 'day')}"
    return f"in {format_duration(moment - snapshot.now)}" if moment > snapshot.now else "now"


def format_duration(duration: timedelta) -> str:
    hours, minutes = divmod(duration // timedelta(minutes=1), 60)
    if not hours:
        return format_count(minutes, "minute")
    return format_count(hours, "hour") + (f" {format_count(minutes, 'minute')}" if minutes else "")


def format_count(count: float, noun: str) -> str:
    suffix = "es" if noun.endswith(("s", "sh")) else "s"
    return f"{count:g} {noun}{'' if count == 1 else suffix}"


def format_course(code: str | None, name: str) -> str:
    return name if code is None or code in name else f"{code} {name}"


def join_phrases(phrases: Iterable[str], conjunction: str = "and") -> str:
    *leading, last = _truncate_items(phrases)
    return f"{', '.join(leading)} {conjunction} {last}" if leading else last


def format_list(heading: str, items: Iterable[str]) -> str:
    """Put a single item on the line of `heading`, and several on a bulleted line each."""
    lines = _truncate_items(items)
    if len(lines) == 1:
        return f"{heading}: {lines[0]}."
    return "\n• ".join([f"{heading}:", *lines])


def _truncate_items(items: Iterable[str]) -> list[str]:
    texts = list(items)
    hidden_count = len(texts) - MAX_LIST_LENGTH
    return [*texts[:MAX_LIST_LENGTH], f"{hidden_count} more"] if hidden_count > 0 else texts
