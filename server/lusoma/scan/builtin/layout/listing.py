"""Places the rows of a list, in which each class prints its own time."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from lusoma.scan.builtin.content.codes import find_codes
from lusoma.scan.builtin.geometry import Box, Direction, Span
from lusoma.scan.builtin.layout.axis_labels import AxisLabels
from lusoma.scan.builtin.layout.bands import find_bands
from lusoma.scan.builtin.layout.clock_times import (
    TimeRange,
    extract_time_range,
    parse_times,
    resolve_range,
)
from lusoma.scan.builtin.layout.columns import Header, find_header
from lusoma.scan.builtin.layout.day_axis import DayLabel
from lusoma.scan.builtin.layout.placement import COURSE_COLUMNS, ColumnKind, Placement
from lusoma.scan.builtin.layout.schedules import parse_schedule
from lusoma.scan.builtin.layout.sheet import Cell, Sheet
from lusoma.scan.builtin.layout.time_labels import is_time_line
from lusoma.scan.builtin.layout.weekdays import parse_day_initials, parse_day_label
from lusoma.scan.builtin.text import TextLine, join_lines, sort_lines

# A line with this many words in lower case is a sentence of a notice.
MIN_PROSE_WORD_COUNT = 4


@dataclass(frozen=True)
class _PrintedRange:
    time: TimeRange
    box: Box
    text: str


def place_list_rows(sheet: Sheet, labels: AxisLabels) -> list[Placement]:
    ranges = _find_ranges(sheet, labels)
    if not ranges:
        return []
    above = [line for line in sheet.lines if line.box.y.center < ranges[0].box.y.low]
    header = find_header(sheet, above, ranges[-1].box.y.high)
    body = [line for line in sheet.lines if not header or line.box.y.center > header.y.high]
    bands = find_bands(sheet, [item.box for item in ranges], Direction.VERTICAL, sheet.box.x)
    headings = _find_day_headings(body, labels.days, ranges[0])
    placements = []
    columns: dict[ColumnKind, str] = {}
    for printed, band in zip(ranges, bands, strict=True):
        lines = _select_row(body, _clip_band(band, printed, headings))
        if find_codes(printed.text):
            # Another line with a code is a class whose own time is misread.
            lines = [line for line in lines if line.box == printed.box or not find_codes(line.text)]
        ruled_lines = _select_row(body, sheet.find_enclosure(printed.box).y)
        own_columns = _read_columns(header, lines)
        columns = _complete_columns(own_columns, _read_columns(header, ruled_lines), columns)
        meetings = _read_schedule(lines, own_columns, printed) or [
            (weekday, printed.time)
            for weekday in _read_weekdays(lines, own_columns)
            or _inherit_weekday(sheet, labels.days, printed)
        ]
        content = [line for line in lines if not (is_time_line(line) or parse_day_label(line.text))]
        cells = sorted(sheet.group_cells(content), key=lambda cell: cell.box.x.low)
        row = Cell(Box(sheet.box.x, band), [line for cell in cells for line in cell.lines])
        placements += [Placement(weekday, time, row, columns) for weekday, time in meetings]
    return placements


def _find_day_headings(
    lines: list[TextLine], labels: list[DayLabel], first: _PrintedRange
) -> list[Span]:
    """Return the rows of the day labels if they head sections, rather than stand in a column."""
    rows = [label.box.y for label in labels if len(_select_row(lines, label.box.y)) == 1]
    starts_with_heading = any(row.high <= first.box.y.low for row in rows)
    is_each_day_once = len(rows) <= len({label.weekday for label in labels})
    return rows if starts_with_heading and is_each_day_once else []


def _clip_band(band: Span, printed: _PrintedRange, headings: list[Span]) -> Span:
    center = printed.box.y.center
    return Span(
        max([band.low, *(row.high for row in headings if row.center < center)]),
        min([band.high, *(row.low for row in headings if row.center > center)]),
    )


def _complete_columns(
    own: dict[ColumnKind, str], ruled_row: dict[ColumnKind, str], previous: dict[ColumnKind, str]
) -> dict[ColumnKind, str]:
    """Add the course that is printed once for several meetings: beside them, or on the first."""
    if len(find_codes(ruled_row.get("code") or ruled_row.get("name", ""))) == 1:
        return ruled_row | {kind: text for kind, text in own.items() if kind == "room"}
    return own if COURSE_COLUMNS & own.keys() else previous | own


def _find_ranges(sheet: Sheet, labels: AxisLabels) -> list[_PrintedRange]:
    """Return the first time range of each row, top to bottom."""
    candidates = []
    for label in max(labels.time_runs[Direction.VERTICAL], key=len, default=[]):
        parsed = (times for text in label.readings if len(times := parse_times(text)) > 1)
        if time := next(filter(None, (resolve_range(*times[:2]) for times in parsed)), None):
            candidates.append(_PrintedRange(time, label.box, label.readings[0]))
    for line in sheet.lines:
        is_prose = len(re.findall(r"\b[a-z]{2,}\b(?<![ap]m)", line.text)) >= MIN_PROSE_WORD_COUNT
        if (time := extract_time_range(line.text)[0]) and (find_codes(line.text) or not is_prose):
            candidates.append(_PrintedRange(time, line.box, line.text))
    ranges: list[_PrintedRange] = []
    for candidate in candidates:
        if not any(candidate.box.y.is_aligned_with(other.box.y) for other in ranges):
            ranges.append(candidate)
    return sorted(ranges, key=lambda item: item.box.y.center)


def _select_row(lines: Sequence[TextLine], band: Span) -> list[TextLine]:
    return sort_lines(line for line in lines if band.contains(line.box.y.center))


def _read_columns(header: Header | None, lines: list[TextLine]) -> dict[ColumnKind, str]:
    row = header.split_row(lines) if header else {}
    return {kind: join_lines(members) for kind, members in row.items()}


def _read_schedule(
    lines: list[TextLine], columns: dict[ColumnKind, str], printed: _PrintedRange
) -> list[tuple[int, TimeRange]]:
    """Return the meetings of a row that prints each day next to its time."""
    schedule = parse_schedule(columns.get("time", "")) or parse_schedule(printed.text)
    row_schedule = parse_schedule(join_lines(lines))
    has_several_days = len({weekday for weekday, _ in row_schedule}) > 1
    return max(schedule, row_schedule, key=len) if has_several_days else schedule


def _read_weekdays(lines: list[TextLine], columns: dict[ColumnKind, str]) -> list[int]:
    """Return the days that a row states in its day column, or on a line of their own."""
    day_text = columns.get("day", "")
    day_lines = [line for line in lines if line.text == day_text]
    readings = [day_text, *(text for line in day_lines for text in line.alternatives)]
    options = [parse_day_label(text) or parse_day_initials(text) for text in readings]
    options += [parse_day_label(line.text) for line in lines]
    options += [days for line in lines if len(days := parse_day_initials(line.text)) > 1]
    return next(filter(None, options), [])


def _inherit_weekday(sheet: Sheet, labels: list[DayLabel], printed: _PrintedRange) -> list[int]:
    """Return the day of the merged cell beside a row, or else of the heading above it."""
    headings = [
        label
        for label in labels
        if label.is_certain
        and sum(label.box.y.is_aligned_with(other.box.y) for other in labels) == 1
    ]
    for label in headings:
        cell = sheet.find_enclosure(label.box)
        is_alone = sum(cell.contains_center(other.box) for other in labels) == 1
        if is_alone and cell.y.contains(printed.box.y.center):
            return [label.weekday]
    above = [label for label in headings if label.box.y.low < printed.box.y.high]
    return [max(above, key=lambda label: label.box.y.low).weekday] if above else []
