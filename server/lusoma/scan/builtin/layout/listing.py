"""Places the rows of a list, in which each class prints its own time."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from lusoma.scan.builtin.content.codes import find_codes
from lusoma.scan.builtin.geometry import Box, Direction, Span
from lusoma.scan.builtin.layout.bands import find_bands
from lusoma.scan.builtin.layout.clock_times import (
    TimeRange,
    extract_time_range,
    parse_times,
    resolve_range,
)
from lusoma.scan.builtin.layout.columns import Header, find_header
from lusoma.scan.builtin.layout.day_axis import DayLabel, find_day_labels
from lusoma.scan.builtin.layout.placement import ColumnKind, Placement
from lusoma.scan.builtin.layout.sheet import Cell, Sheet
from lusoma.scan.builtin.layout.time_labels import find_label_runs, is_time_line
from lusoma.scan.builtin.layout.weekdays import parse_day_initials, parse_day_label, parse_weekday
from lusoma.scan.builtin.text import TextLine, join_lines, sort_lines


@dataclass(frozen=True)
class _PrintedRange:
    time: TimeRange
    box: Box


def place_list_rows(sheet: Sheet) -> list[Placement]:
    ranges = _find_ranges(sheet)
    if not ranges:
        return []
    above = [line for line in sheet.lines if line.box.y.center < ranges[0].box.y.low]
    header = find_header(sheet, above, ranges[-1].box.y.high)
    body = [line for line in sheet.lines if not header or line.box.y.center > header.y.high]
    bands = find_bands(sheet, [item.box for item in ranges], Direction.VERTICAL, sheet.box.x)
    day_labels = find_day_labels(sheet)
    placements = []
    previous_columns: dict[ColumnKind, str] = {}
    for printed, band in zip(ranges, bands, strict=True):
        headings = [item.box.y.high for item in day_labels if item.box.y.high < printed.box.y.low]
        is_first = printed is ranges[0] and header is None
        lines = _select_row(body, Span(max([band.low, *headings]), band.high) if is_first else band)
        columns = _read_columns(header, lines)
        weekdays = _read_weekdays(lines, columns) or _inherit_weekday(sheet, day_labels, printed)
        # A course that meets several times prints its code once beside all of its times.
        ruled_row = _select_row(body, sheet.find_enclosure(printed.box).y)
        if not {"code", "name"} & columns.keys() or len(lines) < len(ruled_row):
            shared = _read_columns(header, ruled_row)
            if len(find_codes(shared.get("code") or shared.get("name", ""))) == 1:
                columns = shared | {kind: columns[kind] for kind in columns if kind == "room"}
            elif not {"code", "name"} & columns.keys() and "room" in columns:
                columns = previous_columns | columns
        previous_columns = columns
        content = [line for line in lines if not (is_time_line(line) or parse_day_label(line.text))]
        cells = sorted(sheet.group_cells(content), key=lambda cell: cell.box.x.low)
        row = Cell(Box(sheet.box.x, band), [line for cell in cells for line in cell.lines])
        placements += [Placement(weekday, printed.time, row, columns) for weekday in weekdays]
    return placements


def _find_ranges(sheet: Sheet) -> list[_PrintedRange]:
    """Return the first time range of each row, top to bottom."""
    candidates = []
    for label in max(find_label_runs(sheet, Direction.VERTICAL), key=len, default=[]):
        parsed = (times for text in label.readings if len(times := parse_times(text)) > 1)
        if time := next(filter(None, (resolve_range(*times[:2]) for times in parsed)), None):
            candidates.append(_PrintedRange(time, label.box))
    for line in sheet.lines:
        if time := extract_time_range(line.text)[0]:
            candidates.append(_PrintedRange(time, line.box))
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


def _read_weekdays(lines: list[TextLine], columns: dict[ColumnKind, str]) -> list[int]:
    """Return the days that a row states: in its day column, alone, or next to its time."""
    day_text = columns.get("day", "")
    if weekdays := parse_day_label(day_text) or parse_day_initials(day_text):
        return weekdays
    for line in lines:
        time, remainder = extract_time_range(line.text)
        weekdays = parse_day_label(remainder)
        if time and not weekdays:
            words = re.findall(r"[A-Za-z]{3,}", remainder)
            weekdays = parse_day_initials(remainder) or list(
                filter(None, map(parse_weekday, words))
            )
        if weekdays:
            return weekdays
    return []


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
