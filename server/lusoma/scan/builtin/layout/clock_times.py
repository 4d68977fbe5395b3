"""Parses printed times. A resolved time is a count of minutes after midnight."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from typing import NamedTuple

MINUTES_PER_HOUR = 60
NOON = 12 * MINUTES_PER_HOUR
MIDNIGHT = 2 * NOON
# No class starts before this, so an earlier 12-hour time is in the afternoon.
EARLIEST_START = 6 * MINUTES_PER_HOUR
# Without am or pm, a lone time before this is more often an evening class than a morning one.
USUAL_START = 7 * MINUTES_PER_HOUR
MAX_DURATION = 10 * MINUTES_PER_HOUR

_MERIDIEM = r"[ap]\.? ?m\b\.?|[ap]m|noon|nn\b|(?<=\d\d)[ap]\b"
_MINUTE_SEPARATOR = r" ?[:.,;h] ?|[- ](?=[1-5][05] ?[ap]m)(?!10)| (?=00)|-(?=00)"
_TIME = (
    rf"(\d{{1,2}}?)(?:(?:{_MINUTE_SEPARATOR})?([0-5]\d)(?::00)?)?(?!\d)"
    rf" ?(?:({_MERIDIEM})|hrs?\b)?"
)
_TIME_PATTERN = re.compile(rf"(?<![\d/]){_TIME}", re.IGNORECASE)
_RANGE_PATTERN = re.compile(
    r"(?<![\w.])(?<!\d:)(?<!\d/(?!\d+:))"
    rf"(?P<start>{_TIME}) ?(?P<separator>[:.]?[-–—~]+|to|) ?(?P<end>{_TIME})(?![-/]\d+(?![\d:]))",
    re.IGNORECASE,
)
# Letters that Tesseract returns for digits, where the context shows that they are a time.
_MISREAD_DIGITS_PATTERN = re.compile(
    r"(?<![A-Za-z])(?:[\dOoIil|S]{1,2}[:.][\dOoIilS]{2}(?![b-gi-oq-su-z])|[\dOIilS]{1,2}(?=[ap]m\b))"
)
# The start of a list of teaching weeks, such as "Wk1-9,11-13".
_WEEK_LIST_PATTERN = re.compile(r"\bw(ee)?ks?:? ?[\d,-]*$", re.IGNORECASE)
_DIGIT_REPAIRS = str.maketrans("OoIil|S", "0011115")


class TimeRange(NamedTuple):
    start: int
    end: int

    @property
    def duration(self) -> int:
        return self.end - self.start


@dataclass(frozen=True)
class PrintedTime:
    hour: int
    minute: int
    is_pm: bool | None
    # False for a number such as "9" or "0900", which could be anything else too.
    is_explicit: bool

    def list_interpretations(self) -> list[int]:
        """Return the times of a teaching day that this can mean, most likely first."""
        morning = self.hour % 12 * MINUTES_PER_HOUR + self.minute
        if self.hour >= 12 or morning < EARLIEST_START:
            return [morning + NOON]
        is_pm = morning < USUAL_START if self.is_pm is None else self.is_pm
        return [morning + NOON, morning] if is_pm else [morning, morning + NOON]


def parse_times(text: str) -> list[PrintedTime]:
    """Return both ends of the first range in the label `text`, or else its single times."""
    text = repair_digits(text)
    for match in _RANGE_PATTERN.finditer(text):
        if match["separator"] and (ends := _parse_range(match)):
            return list(ends)
    return [
        time
        for match in _TIME_PATTERN.finditer(text)
        if (time := _parse_time(match[0]))
        and (time.is_explicit or re.fullmatch(r"[012]\d[0-5][05]", match[0].strip()))
    ]


def remove_times(text: str) -> str:
    return _TIME_PATTERN.sub(" ", repair_digits(text))


def find_time_ranges(text: str) -> Iterator[tuple[TimeRange, int, int]]:
    """Yield each range that the running `text` states explicitly, with its start and end index."""
    repaired = repair_digits(text)
    position = 0
    while match := _RANGE_PATTERN.search(repaired, position):
        position = match.start() + 1
        before, after = text[: match.start()], text[match.end() :]
        if _WEEK_LIST_PATTERN.search(before) or not (ends := _parse_range(match)):
            continue
        explicit_count = sum(time.is_explicit for time in ends)
        is_bracketed = before.endswith("(") and after.lstrip().startswith(")")
        is_military = re.fullmatch(r"\d\d[0-5][05]\W+\d\d[0-5][05] ?", match[0])
        is_marked = match["separator"] and (explicit_count or is_bracketed or is_military)
        if (explicit_count == 2 or is_marked) and (time_range := resolve_range(*ends)):
            position = match.end()
            yield time_range, match.start(), match.end()


def extract_time_range(text: str) -> tuple[TimeRange | None, str]:
    """Return the first range in the running `text`, and `text` without it."""
    for time_range, start, end in find_time_ranges(text):
        return time_range, f"{text[:start].rstrip('([ ')} {text[end:].lstrip(')] ')}".strip()
    return None, text


def resolve_range(start: PrintedTime, end: PrintedTime) -> TimeRange | None:
    """Return the most likely class that runs from `start` to `end`, if there is one."""
    ranges = (
        TimeRange(start_minutes, end_minutes)
        for end_minutes in end.list_interpretations()
        for start_minutes in start.list_interpretations()
    )
    return next((option for option in ranges if 0 < option.duration <= MAX_DURATION), None)


def format_time(minutes: int) -> str:
    hour, minute = divmod(minutes, MINUTES_PER_HOUR)
    return f"{hour:02}:{minute:02}"


def repair_digits(text: str) -> str:
    """Return `text`, at the same length, with its times written in digits and as "h:mm"."""
    # "8:55:AM" becomes "8:55 AM", and "8:0:AM" becomes "8:00AM".
    text = re.sub(r"(?i)(?<=\d\d):(?=[ap]m)", " ", text)
    text = re.sub(r"(?i)(?<=\d:0):(?=[ap]m)", "0", text)
    return _MISREAD_DIGITS_PATTERN.sub(lambda match: match[0].translate(_DIGIT_REPAIRS), text)


def _parse_range(match: re.Match[str]) -> tuple[PrintedTime, PrintedTime] | None:
    start, end = _parse_time(match["start"]), _parse_time(match["end"])
    return (start, end) if start and end else None


def _parse_time(text: str) -> PrintedTime | None:
    match = _TIME_PATTERN.match(text)
    if match is None or not 1 <= int(match[1]) <= 23:
        return None
    hour, minute, meridiem = match.groups()
    is_pm = None if meridiem is None else not meridiem.lower().startswith("a")
    return PrintedTime(int(hour), int(minute or 0), is_pm, not text.strip().isdigit())
