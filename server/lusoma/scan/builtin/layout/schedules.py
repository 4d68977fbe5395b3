"""Parses days and times that are written together, as in "M/W 8:30-10:00 F 2:00-4:00"."""

import re
from itertools import takewhile

from lusoma.scan.builtin.layout.clock_times import TimeRange, find_time_ranges
from lusoma.scan.builtin.layout.weekdays import parse_day_initials, parse_weekday


def parse_schedule(text: str) -> list[tuple[int, TimeRange]]:
    """Return the meetings of `text`. Days stand before their times, or after a single time."""
    groups: list[tuple[list[int], list[TimeRange]]] = []
    position = 0
    for time, start, end in find_time_ranges(text):
        weekdays = _take_weekdays(_split_words(text[position:start])[::-1])
        if weekdays or not groups:
            groups.append((weekdays or _take_weekdays(_split_words(text[end:])), []))
        groups[-1][1].append(time)
        position = end
    meetings: list[tuple[int, TimeRange]] = []
    for weekdays, times in groups:
        if len(weekdays) == len(times):
            meetings += zip(weekdays, times, strict=True)
        else:
            meetings += [(weekday, time) for weekday in weekdays for time in times]
    return meetings


def _split_words(text: str) -> list[str]:
    return [word for word in re.findall(r"\w+", text) if word not in ("and", "at", "from")]


def _take_weekdays(words: list[str]) -> list[int]:
    """Return the days of the leading `words` that name days, in the order of the week."""
    return sorted(day for days in takewhile(bool, map(_parse_days, words)) for day in days)


def _parse_days(word: str) -> list[int]:
    if len(word) < 3 and word.islower():
        return []
    weekday = parse_weekday(word)
    return [weekday] if weekday else parse_day_initials(word)
