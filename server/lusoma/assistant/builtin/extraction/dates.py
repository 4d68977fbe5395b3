"""Resolves the date expressions of a normalised question. Numeric dates are day-first."""

import calendar
import re
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, timedelta

from lusoma.assistant.builtin.extraction.numbers import CARDINAL, parse_number
from lusoma.assistant.schemas import Snapshot

_WEEKDAYS = "monday|tuesday|wednesday|thursday|friday|saturday|sunday"
_MONTHS = "january|february|march|april|may|june|july|august|september|october|november|december"
_WEEKDAY = rf"(?P<weekday>{_WEEKDAYS})"
_MONTH = rf"(?P<month>{_MONTHS})"
_SUFFIX = "(?: (?:st|nd|rd|th))"
_DAY = r"(?:the )?(?P<day>\d{1,2})"
_YEAR = r"(?: (?P<year>20\d\d))?"
_WEEKDAY_PREFIX = rf"(?:(?:{_WEEKDAYS}) )?"
_WEEK = r"(?:the )?(?P<modifier>this coming|this|current|next|coming|upcoming|following|last)"
_AMOUNT = rf"(?:a )?(?P<count>{CARDINAL}|a|couple|few)(?: of)? (?P<unit>day|week|month)s?"

_DAY_OFFSETS = {"yesterday": -1, "today": 0, "tomorrow": 1}
_OFFSETS = {"last": -1, "next": 1, "following": 1}
_UNIT_DAYS = {"day": 1, "week": 7, "month": 30}
# A date without a year that is further back than this refers to next year.
_MAX_PAST = timedelta(days=60)
_MAX_DAY_COUNT = 366


@dataclass(frozen=True)
class DateExtraction:
    masked_text: str
    dates: tuple[date, ...]
    has_invalid_date: bool


def list_dates(start: date, day_count: int) -> list[date]:
    return [start + timedelta(days=offset) for offset in range(min(day_count, _MAX_DAY_COUNT))]


class _Resolver:
    """Each `resolve_` method returns the dates of one kind of expression, in order."""

    def __init__(self, snapshot: Snapshot) -> None:
        self._today = snapshot.now.date()
        first_weekday = calendar.MONDAY if snapshot.week_start == "mon" else calendar.SUNDAY
        self._week_start = self._today - timedelta((self._today.weekday() - first_weekday) % 7)

    def resolve_calendar_date(self, match: re.Match[str]) -> list[date]:
        month, day = _parse_month(match["month"]), int(match["day"])
        if match["year"]:
            return [date(2000 + int(match["year"]) % 100, month, day)]
        return [date(self._infer_year(month), month, day)]

    def resolve_day_range(self, match: re.Match[str]) -> list[date]:
        [end] = self.resolve_calendar_date(match)
        start = end.replace(day=int(match["first_day"]))
        return list_dates(min(start, end), abs((end - start).days) + 1)

    def resolve_day_of_month(self, match: re.Match[str]) -> list[date]:
        return [day for day in list_dates(self._today, 62) if day.day == int(match["day"])][:1]

    def resolve_named_month(self, match: re.Match[str]) -> list[date]:
        month = _parse_month(match["month"])
        return _list_month(date(int(match["year"] or self._infer_year(month)), month, 1))

    def resolve_relative_month(self, match: re.Match[str]) -> list[date]:
        offset = timedelta(days=30 * _OFFSETS.get(match["modifier"], 0))
        return _list_month(self._today.replace(day=15) + offset)

    def resolve_named_day(self, match: re.Match[str]) -> list[date]:
        offset = _DAY_OFFSETS[match["name"]] + bool(match["after"])
        return [self._today + timedelta(days=offset)]

    def resolve_weekday(self, match: re.Match[str]) -> list[date]:
        is_other_week = match["modifier"] in _OFFSETS
        days = self.resolve_week(match) if is_other_week else list_dates(self._today, 7)
        weekday = _WEEKDAYS.split("|").index(match["weekday"])
        return [day for day in days if day.weekday() == weekday]

    def resolve_week(self, match: re.Match[str]) -> list[date]:
        if "coming" in (match["modifier"] or ""):
            return list_dates(self._today, 8)
        return list_dates(self._week_start + timedelta(weeks=_OFFSETS.get(match["modifier"], 0)), 7)

    def resolve_week_after_next(self, _: re.Match[str]) -> list[date]:
        return list_dates(self._week_start + timedelta(weeks=2), 7)

    def resolve_weekend(self, match: re.Match[str]) -> list[date]:
        saturday = self._today + timedelta(days=calendar.SATURDAY - self._today.weekday())
        return list_dates(saturday + timedelta(weeks=_OFFSETS.get(match["modifier"], 0)), 2)

    def resolve_fortnight(self, _: re.Match[str]) -> list[date]:
        return list_dates(self._today, 15)

    def resolve_duration(self, match: re.Match[str]) -> list[date]:
        return list_dates(self._today, _count_days(match) + 1)

    def resolve_offset(self, match: re.Match[str]) -> list[date]:
        return [self._today + timedelta(days=_count_days(match))]

    def _infer_year(self, month: int) -> int:
        earliest = self._today - _MAX_PAST
        return earliest.year if month >= earliest.month else earliest.year + 1


def _parse_month(text: str) -> int:
    return int(text) if text.isdigit() else _MONTHS.split("|").index(text) + 1


def _list_month(day: date) -> list[date]:
    return list_dates(day.replace(day=1), calendar.monthrange(day.year, day.month)[1])


def _count_days(match: re.Match[str]) -> int:
    return parse_number(match["count"]) * _UNIT_DAYS[match["unit"]]


# Longer expressions come before the shorter ones that they contain.
_RESOLVERS: dict[str, Callable[[_Resolver, re.Match[str]], list[date]]] = {
    r"(?P<year>20\d\d)-(?P<month>\d\d)-(?P<day>\d\d)": _Resolver.resolve_calendar_date,
    rf"{_DAY}[.-](?P<month>\d\d?)[.-](?P<year>(?:20)?\d\d)": _Resolver.resolve_calendar_date,
    rf"(?<=on ){_DAY}[.-](?P<month>\d\d?){_YEAR}": _Resolver.resolve_calendar_date,
    rf"{_WEEKDAY_PREFIX}{_DAY}/(?P<month>\d\d?)(?:/(?P<year>(?:20)?\d\d))?": (
        _Resolver.resolve_calendar_date
    ),
    rf"(?P<first_day>\d\d?){_SUFFIX}?(?:-| to | and ){_DAY}{_SUFFIX}? (?:of )?{_MONTH}{_YEAR}": (
        _Resolver.resolve_day_range
    ),
    rf"{_WEEKDAY_PREFIX}{_DAY}{_SUFFIX}? (?:of )?{_MONTH}{_YEAR}": _Resolver.resolve_calendar_date,
    rf"{_WEEKDAY_PREFIX}{_MONTH} {_DAY}{_SUFFIX}?{_YEAR}": _Resolver.resolve_calendar_date,
    rf"{_WEEKDAY_PREFIX}{_DAY}{_SUFFIX}(?! (?:class|lecture|lesson|exam|paper|test))": (
        _Resolver.resolve_day_of_month
    ),
    rf"(?:month of )?{_MONTH}(?! (?:i|you|be|have)\b){_YEAR}": _Resolver.resolve_named_month,
    rf"(?:rest of |end of )?(?:{_WEEK}|the) month": _Resolver.resolve_relative_month,
    r"(?P<after>day after )?(?P<name>yesterday|today|tomorrow)": _Resolver.resolve_named_day,
    r"week after next(?: week)?": _Resolver.resolve_week_after_next,
    rf"{_WEEKDAY} (?:of )?{_WEEK} week": _Resolver.resolve_weekday,
    rf"(?:{_WEEK} (?:week (?:on )?)?)?{_WEEKDAY}": _Resolver.resolve_weekday,
    rf"(?:{_WEEK} )?weekend": _Resolver.resolve_weekend,
    r"(?:next |coming )?fortnight": _Resolver.resolve_fortnight,
    rf"(?:next|coming|within) {_AMOUNT}": _Resolver.resolve_duration,
    rf"(?:in )?{_AMOUNT} from now": _Resolver.resolve_offset,
    rf"in {_AMOUNT}(?: time)?": _Resolver.resolve_offset,
    rf"(?:rest of |end of )?(?:{_WEEK}|the|my) week(?! after)(?: ahead)?": _Resolver.resolve_week,
}
_PATTERNS = {
    re.compile(rf"(?<!\S){pattern}(?!\S)"): resolve for pattern, resolve in _RESOLVERS.items()
}
# While the text is parsed, "#0" stands for the expression whose dates are at index 0.
_REFERENCE = re.compile(r"#(\d+)")
_CLOSED_RANGE = re.compile(r"between #(\d+) and #(\d+)|#(\d+) (?:to|until|through|up to) #(\d+)")
_OPEN_RANGE = re.compile(r"\b(before|by|until|up to|now and|after) (?:the )?#(\d+)")


def extract_dates(text: str, snapshot: Snapshot) -> DateExtraction:
    """Find the dates that `text` names and replace each expression with `{when}`."""
    resolver = _Resolver(snapshot)
    expressions: list[list[date]] = []
    for pattern, resolve in _PATTERNS.items():
        while match := pattern.search(text):
            text = f"{text[: match.start()]}#{len(expressions)}{text[match.end() :]}"
            try:
                expressions.append(resolve(resolver, match))
            except ValueError:
                expressions.append([])

    has_invalid_date = not all(expressions)
    dates = [] if has_invalid_date else _combine_expressions(text, expressions, snapshot)
    for pattern in (_CLOSED_RANGE, _OPEN_RANGE, _REFERENCE):
        text = pattern.sub("{when}", text)
    return DateExtraction(text, tuple(dates), has_invalid_date)


def _combine_expressions(
    text: str, expressions: list[list[date]], snapshot: Snapshot
) -> list[date]:
    if match := _CLOSED_RANGE.search(text):
        first, last = (expressions[int(index)] for index in match.groups() if index)
        # On a Wednesday, "Monday to Friday" resolves its Monday after its Friday.
        end = last[-1] if last[-1] >= first[0] else last[-1] + timedelta(weeks=1)
        return _list_range(first[0], end)
    if match := _OPEN_RANGE.search(text):
        bound = expressions[int(match[2])]
        if match[1] == "after":
            return _list_range(bound[-1] + timedelta(days=1), snapshot.range_end_date)
        today = snapshot.now.date()
        is_exclusive = match[1] == "before" and bound[0] > today
        return _list_range(today, bound[0] - timedelta(days=1) if is_exclusive else bound[-1])
    return sorted({day for dates in expressions for day in dates})


def _list_range(start: date, end: date) -> list[date]:
    return list_dates(start, max((end - start).days, 0) + 1)
