"""Places the rows of tables that are each headed by a day and a time, as "Monday 8:30-11:00"."""

from itertools import pairwise

from lusoma.scan.builtin.content.codes import find_codes
from lusoma.scan.builtin.geometry import Box, Span
from lusoma.scan.builtin.layout.clock_times import extract_time_range
from lusoma.scan.builtin.layout.columns import find_header
from lusoma.scan.builtin.layout.day_axis import DayLabel
from lusoma.scan.builtin.layout.placement import Placement
from lusoma.scan.builtin.layout.sheet import Cell, Sheet
from lusoma.scan.builtin.text import TextLine, join_lines


def place_section_rows(sheet: Sheet, days: list[DayLabel]) -> list[Placement]:
    weekdays = {label.box: label.weekday for label in days}
    headings = [
        (line.box, time)
        for line in sorted(sheet.lines, key=lambda line: line.box.y.low)
        if line.box in weekdays and (time := extract_time_range(line.text)[0])
    ]
    limits = [box.y.high for box, _ in headings] + [sheet.box.y.high]
    placements = []
    for (box, time), (top, bottom) in zip(headings, pairwise(limits), strict=True):
        lines = _select_lines(sheet.lines, Span(top, bottom))
        if not (header := find_header(sheet, lines, bottom)):
            continue
        for row in {sheet.cell_boxes[line.box].y for line in lines if find_codes(line.text)}:
            cell = Cell(Box(sheet.box.x, row), _select_lines(lines, row))
            columns = {
                kind: join_lines(part) for kind, part in header.split_row(cell.lines).items()
            }
            placements.append(Placement(weekdays[box], time, cell, columns))
    return placements


def _select_lines(lines: list[TextLine], band: Span) -> list[TextLine]:
    return [line for line in lines if band.contains(line.box.y.center)]
