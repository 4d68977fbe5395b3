"""Resolves the time of day that a normalised question names."""

import re
from datetime import datetime, timedelta

from lusoma.assistant.builtin.extraction.numbers import parse_number
from lusoma.assistant.builtin.query import TimeWindow

_START_OF_DAY = timedelta()
_NOON = timedelta(hours=12)
_END_OF_DAY = timedelta(hours=24)
WHOLE_DAY = TimeWindow(_START_OF_DAY, _END_OF_DAY)

_EVENING = TimeWindow(timedelta(hours=17), _END_OF_DAY, "in the evening")
_LUNCHTIME = TimeWindow(timedelta(hours=13), timedelta(hours=14), "at lunchtime")
_DAY_PARTS = {
    "morning": TimeWindow(_START_OF_DAY, _NOON, "in the morning"),
    "afternoon": TimeWindow(_NOON, _EVENING.start, "in the afternoon"),
    "evening": _EVENING,
    "night": _EVENING,
    "before lunch": TimeWindow(_START_OF_DAY, _LUNCHTIME.start, "before lunch"),
    "after lunch": TimeWindow(_LUNCHTIME.start, _END_OF_DAY, "after lunch"),
    "lunchtime": _LUNCHTIME,
    "lunch time": _LUNCHTIME,
    "at lunch": _LUNCHTIME,
    "over lunch": _LUNCHTIME,
    "for lunch": _LUNCHTIME,
}
# An hour up to this one means the afternoon unless "am" or a leading zero says otherwise.
_LAST_IMPLIED_PM_HOUR = 6

_HOUR = r"(?:2[0-3]|[01]?\d|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve)"
_CLOCK = rf"(?:{_HOUR}(?:[:.]?[0-5]\d)?(?: (?:am(?! i\b)|pm|hours|hrs))?|noon|midday|midnight)"
_CLOCK_PARTS = re.compile(rf"({_HOUR})(?:[:.]?([0-5]\d))?(?: (\w+))?")
_DAY_PART = re.compile(rf"\b(?:early |late )?({'|'.join(_DAY_PARTS)})(?: hours)?\b")
_RANGE = re.compile(
    rf"(?<!\S)(?:(?:between|from) ({_CLOCK})(?: and | until | )|(?:between |from )?({_CLOCK})"
    rf"(?:-| to |(?<=m) ))({_CLOCK})(?!\S)"
)
_BOUND = re.compile(rf"\b(at|around|after|from|past|before|by|until) ({_CLOCK})(?!\S)")
_BARE_TIME = re.compile(rf"(?<!\S)(?=\d+:\d\d|\S+ pm|\S+ am(?! i\b)|noon|midday)({_CLOCK})(?!\S)")
_NOW = re.compile(r"\b(?:right now|now|at the moment|at this time)\b")
_REST_OF_DAY = re.compile(r"\b(?:later(?: on)?|rest of (?:the|my) day|rest of(?= \{when\}))")
_IMPLIED_TODAY = re.compile(r"\bthis (?=morning|afternoon|evening)|\bto(?=night\b)")


def expand_implied_today(text: str) -> str:
    """Rewrite "this morning" and "tonight" as a date followed by a part of the day."""
    return _IMPLIED_TODAY.sub("today ", text)


def get_rest_of_day(now: datetime) -> TimeWindow:
    return TimeWindow(timedelta(hours=now.hour, minutes=now.minute), _END_OF_DAY, "from now on")


def extract_window(text: str, now: datetime) -> tuple[str, TimeWindow | None]:
    """Return `text` with `{when}` in place of each time expression, and the window it names."""
    day_part_match = _DAY_PART.search(text)
    day_part = _DAY_PARTS[day_part_match[1]] if day_part_match else None
    is_after_noon = day_part is not None and day_part.start >= _NOON
    window = _find_clock_window(text, is_after_noon) or day_part or _find_relative_window(text, now)
    for pattern in (_DAY_PART, _RANGE, _BOUND, _BARE_TIME, _NOW, _REST_OF_DAY):
        text = pattern.sub("{when}", text)
    return text, window


def _find_clock_window(text: str, is_after_noon: bool) -> TimeWindow | None:
    if match := _RANGE.search(text):
        return _parse_range(match[1] or match[2], match[3], is_after_noon)
    if match := _BOUND.search(text):
        moment = _parse_clock(match[2], is_after_noon)
        if match[1] in ("after", "from", "past"):
            return TimeWindow(moment, _END_OF_DAY)
        if match[1] in ("before", "by", "until"):
            return TimeWindow(_START_OF_DAY, moment)
        return TimeWindow(moment, moment)
    if match := _BARE_TIME.search(text):
        moment = _parse_clock(match[1], is_after_noon)
        return TimeWindow(moment, moment)
    return None


def _find_relative_window(text: str, now: datetime) -> TimeWindow | None:
    rest_of_day = get_rest_of_day(now)
    if _REST_OF_DAY.search(text):
        return rest_of_day
    # Beside a date, "now" is a filler: "now what about Friday?".
    if _NOW.search(text) and "{when}" not in text:
        return TimeWindow(rest_of_day.start, rest_of_day.start)
    return None


def _parse_range(start_text: str, end_text: str, is_after_noon: bool) -> TimeWindow:
    start, end = _parse_clock(start_text, is_after_noon), _parse_clock(end_text, is_after_noon)
    # In "7-9 pm" and in "7 pm to 9", one suffix covers both times.
    if end_text.endswith("pm") and not start_text.endswith("am") and start + _NOON < end:
        start += _NOON
    elif end <= start:
        end = min(end + _NOON, _END_OF_DAY)
    return TimeWindow(start, end if end > start else _END_OF_DAY)


def _parse_clock(text: str, is_after_noon: bool) -> timedelta:
    match = _CLOCK_PARTS.fullmatch(text)
    if match is None:
        return _END_OF_DAY if text == "midnight" else _NOON
    hour_text, minute_text, suffix = match.groups()
    hour = parse_number(hour_text)
    is_implied_pm = not hour_text.startswith("0") and hour <= _LAST_IMPLIED_PM_HOUR
    if suffix == "am":
        hour %= 12
    elif suffix == "pm" or is_after_noon or is_implied_pm:
        hour = hour % 12 + 12
    return timedelta(hours=hour, minutes=int(minute_text or 0))
