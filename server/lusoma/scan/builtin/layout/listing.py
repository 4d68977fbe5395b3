"""Places the rows of a list, in which each class prints its own time."""

import re
from dataclasses import replace

from lusoma.scan.builtin.content.codes import find_codes
from lusoma.scan.builtin.geometry import Box, Direction, Span
from lusoma.scan.builtin.layout.axis_labels import AxisLabels
from lusoma.scan.builtin.layout.bands import find_bands
from lusoma.scan.builtin.layout.clock_times import TimeRange
from lusoma.scan.builtin.layout.columns import find_header, read_columns
from lusoma.scan.builtin.layout.day_axis import DayLabel
from lusoma.scan.builtin.layout.placement import COURSE_COLUMNS, ColumnKind, Placement
from lusoma.scan.builtin.layout.printed_ranges import PrintedRange, find_printed_ranges
from lusoma.scan.builtin.layout.schedules import parse_schedule
from lusoma.scan.builtin.layout.sheet import Cell, Sheet
from lusoma.scan.builtin.layout.time_labels import is_time_line
from lusoma.scan.builtin.layout.weekdays import parse_day_initials, parse_day_label
from lusoma.scan.builtin.text import TextLine, group_rows, join_lines, select_row

# Fewer cells with a code in one row may be a course and its room.
MIN_CLASS_COLUMN_COUNT = 3

_COURSE_HEADING_PATTERN = re.compile(r"[A-Z]{2,8} ?\d{3}\w*\W\D*[A-Za-z]{4}\D*")


def place_list_rows(sheet: Sheet, labels: AxisLabels) -> list[Placement]:
    ranges = find_printed_ranges(sheet, labels)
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
        lines = select_row(body, _clip_band(band, printed, headings))
        if find_codes(printed.text):
            # Another line with a code is a class whose own time is misread.
            lines = [line for line in lines if line.box == printed.box or not find_codes(line.text)]
        ruled_lines = select_row(body, sheet.find_enclosure(printed.box).y)
        own_columns = read_columns(header, lines)
        columns = _complete_columns(own_columns, read_columns(header, ruled_lines), columns)
        meetings = _read_schedule(lines, own_columns, printed) or [
            (weekday, printed.time)
            for weekday in _read_weekdays(lines, own_columns)
            or _inherit_weekday(sheet, labels.days, printed)
        ]
        content = [line for line in lines if not (is_time_line(line) or parse_day_label(line.text))]
        cells = sorted(sheet.group_cells(content), key=lambda cell: cell.box.x.low)
        row = Cell(Box(sheet.box.x, band), [line for cell in cells for line in cell.lines])
        row_columns = columns
        if header and not COURSE_COLUMNS & columns.keys():
            row_columns = columns | _read_course_heading(sheet, printed)
        placements += [Placement(weekday, time, row, row_columns) for weekday, time in meetings]
    return _split_class_columns(sheet, placements)


def _read_course_heading(sheet: Sheet, printed: PrintedRange) -> dict[ColumnKind, str]:
    """Return the nearest heading such as "ALA 315 - Popular Science" above a row, if any."""
    above = (line for line in sheet.lines if line.box.y.high < printed.box.y.low)
    for line, *others in reversed(group_rows(above)):
        if not others and _COURSE_HEADING_PATTERN.fullmatch(line.text):
            return {"code": line.text}
    return {}


def _split_class_columns(sheet: Sheet, rows: list[Placement]) -> list[Placement]:
    """Make each cell a class of its own when the list has a column for each student group."""
    if any(COURSE_COLUMNS & row.columns.keys() for row in rows):
        return rows
    cells = [sheet.group_cells(row.cell.lines) for row in rows]
    coded_counts = (sum(bool(find_codes(cell.text)) for cell in parts) for parts in cells)
    if max(coded_counts, default=0) < MIN_CLASS_COLUMN_COUNT:
        return rows
    return [
        replace(row, cell=cell, is_complete=True)
        for row, parts in zip(rows, cells, strict=True)
        for cell in parts
    ]


def _find_day_headings(
    lines: list[TextLine], labels: list[DayLabel], first: PrintedRange
) -> list[Span]:
    """Return the rows of the day labels if they head sections, rather than stand in a column."""
    rows = [label.box.y for label in labels if len(select_row(lines, label.box.y)) == 1]
    starts_with_heading = any(row.high <= first.box.y.low for row in rows)
    is_each_day_once = len(rows) <= len({label.weekday for label in labels})
    return rows if starts_with_heading and is_each_day_once else []


def _clip_band(band: Span, printed: PrintedRange, headings: list[Span]) -> Span:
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


def _read_schedule(
    lines: list[TextLine], columns: dict[ColumnKind, str], printed: PrintedRange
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


def _inherit_weekday(sheet: Sheet, labels: list[DayLabel], printed: PrintedRange) -> list[int]:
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
