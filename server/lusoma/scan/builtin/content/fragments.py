"""Joins cells that hold the parts of one class, as when its room has a cell of its own."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace

from lusoma.scan.builtin.content.codes import find_codes
from lusoma.scan.builtin.content.wording import is_break
from lusoma.scan.builtin.geometry import enclose_boxes
from lusoma.scan.builtin.layout.clock_times import TimeRange
from lusoma.scan.builtin.layout.placement import Placement
from lusoma.scan.builtin.layout.sheet import Cell

# When this share of the slots is divided into one-line cells, those cells are fields of a class.
FIELD_GRID_SHARE = 0.55

_DITTO_PATTERN = re.compile(r"\W*(do|(?i:ditto|cont|cont.?d|continued))\W*")


def join_fragments(placements: Sequence[Placement]) -> list[Placement]:
    """Drop the breaks, and join each cell without a code to the class next to it in its slot."""
    slots: dict[tuple[int, TimeRange], list[Placement]] = defaultdict(list)
    for placement in sorted(placements, key=lambda item: item.cell.box.x.low + item.cell.box.y.low):
        if find_codes(placement.cell.text) or not is_break(placement.cell.text):
            slots[placement.weekday, placement.time].append(placement)
    divided_count = sum(
        len(slot) > 1 and all(len(item.cell.lines) == 1 for item in slot[1:])
        for slot in slots.values()
    )
    is_field_grid = divided_count >= FIELD_GRID_SHARE * len(slots)
    course_prefixes = {prefix for slot in slots.values() for prefix in _list_prefixes(slot[0].cell)}
    joined: list[Placement] = []
    for first, *others in slots.values():
        joined.append(first)
        for placement in others:
            cells = joined[-1].cell, placement.cell
            coded_count = sum(bool(find_codes(cell.text)) for cell in cells)
            is_field = is_field_grid and course_prefixes.isdisjoint(_list_prefixes(placement.cell))
            if (
                not placement.is_complete
                and _are_adjacent(*cells)
                and (coded_count == 1 or is_field)
            ):
                cell = Cell(
                    enclose_boxes(cell.box for cell in cells), cells[0].lines + cells[1].lines
                )
                joined[-1] = replace(joined[-1], cell=cell)
            else:
                joined.append(placement)
    return joined


def resolve_dittos(placements: Sequence[Placement]) -> list[Placement]:
    """Give a cell that reads "-do-" or "cont." the text of the cell that ends where it starts."""
    resolved: list[Placement] = []
    cells_by_end: dict[tuple[int, int], Cell] = {}
    for placement in sorted(placements, key=lambda item: item.time):
        cell = placement.cell
        if cell.lines and _DITTO_PATTERN.fullmatch(cell.lines[0].text):
            cell = cells_by_end.get((placement.weekday, placement.time.start), Cell(cell.box, []))
        cells_by_end[placement.weekday, placement.time.end] = cell
        resolved.append(replace(placement, cell=cell))
    return resolved


def _list_prefixes(cell: Cell) -> list[str]:
    return [code.prefix for code in find_codes(cell.text)]


def _are_adjacent(first: Cell, second: Cell) -> bool:
    """Return whether the cells touch and one of them is a single field."""
    if min(len(first.lines), len(second.lines)) != 1:
        return False
    gap = -min(first.box.x.measure_overlap(second.box.x), first.box.y.measure_overlap(second.box.y))
    return gap < 2 * second.lines[0].box.y.length
