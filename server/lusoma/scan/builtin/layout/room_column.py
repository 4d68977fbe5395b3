"""Reads the column beside a grid that gives one room for all the classes of a row."""

import re
from dataclasses import replace

from lusoma.scan.builtin.layout.placement import Placement
from lusoma.scan.builtin.layout.sheet import Sheet
from lusoma.scan.builtin.text import join_lines

_HEADING_PATTERN = re.compile(
    r"(class ?|lecture )?(room|venue|hall)s?( nos?)?\W*(lab)?", re.IGNORECASE
)


def add_row_rooms(sheet: Sheet, placements: list[Placement]) -> list[Placement]:
    placed = [line.box for placement in placements for line in placement.cell.lines]
    headings = [
        line.box
        for line in sheet.lines
        if _HEADING_PATTERN.fullmatch(line.text)
        and all(
            line.box.y.low < box.y.low and not line.box.x.is_aligned_with(box.x) for box in placed
        )
    ]
    if len(headings) != 1:
        return placements
    column = [line for line in sheet.lines if line.box.x.measure_overlap(headings[0].x) > 0]

    def read_room(placement: Placement) -> str:
        center = placement.cell.box.y.center
        lines = [line for line in column if sheet.cell_boxes[line.box].y.contains(center)]
        # Without rules, the whole column is one cell with its heading.
        return "" if any(line.box == headings[0] for line in lines) else join_lines(lines)

    return [replace(item, columns={"room": read_room(item)}) for item in placements]
