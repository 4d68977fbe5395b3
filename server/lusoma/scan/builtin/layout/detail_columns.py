"""Reads the columns of a grid that are headed "Room" or "Lecturer".

A single such column serves its whole row. One of several serves the class to its left.
"""

import re
from dataclasses import replace

from lusoma.scan.builtin.geometry import Box
from lusoma.scan.builtin.layout.placement import ColumnKind, Placement
from lusoma.scan.builtin.layout.sheet import Cell, Sheet
from lusoma.scan.builtin.layout.weekdays import parse_day_label
from lusoma.scan.builtin.text import join_lines

# Of the page's width. "Room No" in a wider cell is a field of the title.
MAX_COLUMN_SHARE = 0.3

_HEADING_PATTERNS: dict[ColumnKind, re.Pattern[str]] = {
    "room": re.compile(r"(?i)(class ?|lecture )?(room|rm|venue|hall)s?( nos?)?\W*"),
    "lecturer": re.compile(r"(?i)lecturers?|staff"),
}


def apply_detail_columns(sheet: Sheet, placements: list[Placement]) -> list[Placement]:
    """Return the `placements` outside those columns, each with the text that belongs to it."""
    top = min((line.box.y.low for item in placements for line in item.cell.lines), default=0)
    max_width = MAX_COLUMN_SHARE * sheet.box.x.length
    header = [
        line
        for line in sheet.lines
        if line.box.y.high <= top and sheet.cell_boxes[line.box].x.length < max_width
    ]
    for kind, pattern in _HEADING_PATTERNS.items():
        if headings := [line.box for line in header if pattern.fullmatch(line.text)]:
            placements = [
                replace(
                    item, columns=item.columns | {kind: _read_detail(sheet, item.cell, headings)}
                )
                for item in placements
                if not any(_is_under_heading(sheet, item.cell, heading) for heading in headings)
            ]
    return placements


def _is_under_heading(sheet: Sheet, cell: Cell, heading: Box) -> bool:
    column = sheet.cell_boxes[heading].x
    return abs(cell.box.x.low - column.low) + abs(cell.box.x.high - column.high) < sheet.line_height


def _read_detail(sheet: Sheet, cell: Cell, headings: list[Box]) -> str:
    if len(headings) > 1:
        headings = [heading for heading in headings if heading.x.center > cell.box.x.high]
    if not headings:
        return ""
    heading = min(headings, key=lambda box: box.x.low)
    return join_lines(
        line
        for line in sheet.lines
        if line.box.x.measure_overlap(heading.x) > 0
        and not (line in cell.lines or parse_day_label(line.text))
        # Without rules, the whole column is one cell with its heading.
        and heading.y.high <= (row := sheet.cell_boxes[line.box].y).low
        and row.contains(cell.box.y.center)
    )
