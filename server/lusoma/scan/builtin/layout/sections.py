"""Places the rows of tables that are each headed by a day and a time, as "Monday 8:30-11:00"."""

from itertools import pairwise

from lusoma.scan.builtin.content.codes import find_codes
from lusoma.scan.builtin.geometry import Box, Span
from lusoma.scan.builtin.layout.clock_times import extract_time_range
from lusoma.scan.builtin.layout.columns import find_header, read_columns
from lusoma.scan.builtin.layout.day_axis import DayLabel
from lusoma.scan.builtin.layout.placement import Placement
from lusoma.scan.builtin.layout.sheet import Cell, Sheet
from lusoma.scan.builtin.text import select_row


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
        lines = select_row(sheet.lines, Span(top, bottom))
        if not (header := find_header(sheet, lines, bottom)):
            continue
        for row in {sheet.cell_boxes[line.box].y for line in lines if find_codes(line.text)}:
            cell = Cell(Box(sheet.box.x, row), select_row(lines, row))
            columns = read_columns(header, cell.lines)
            placements.append(Placement(weekdays[box], time, cell, columns))
    return placements
