"""Uses fill colours to find how far a class's block extends."""

from collections.abc import Sequence

import numpy as np

from lusoma.scan.builtin.content.codes import find_codes
from lusoma.scan.builtin.geometry import Box, Direction, Span
from lusoma.scan.builtin.layout.sheet import Cell, Sheet

# Two fills differ by this much in hue or in brightness, in RGB levels. A shadow does neither.
MIN_TINT = 14
MIN_CONTRAST = 110
# A fill on more than this share of a row or a column is the table's, not a block's.
MAX_BLOCK_SHARE = 0.7
SAMPLE_COUNT = 10


def differ_in_fill(sheet: Sheet, first: Box, second: Box) -> bool:
    darker, lighter = sorted((sheet.measure_fill(box) for box in (first, second)), key=sum)
    # A shadow scales all channels alike.
    tint = darker - lighter * (darker.sum() + 1) / (lighter.sum() + 1)
    return bool(np.ptp(tint) > MIN_TINT or (lighter - darker).mean() > MIN_CONTRAST)


def extend_blocks(
    sheet: Sheet, cells: Sequence[Cell], direction: Direction, table: Box
) -> list[Cell]:
    """Extend each coloured block along `direction`, over the grid lines that show through it."""
    remaining = sorted(cells, key=lambda cell: cell.box.get_span(direction).low)
    blocks = []
    while remaining:
        block = remaining.pop(0)
        while following := _find_continuation(sheet, block.box, direction, table):
            parts = [cell for cell in remaining if following.contains_center(cell.lines[0].box)]
            if parts and (
                any(find_codes(part.text) for part in parts) or not find_codes(block.text)
            ):
                break
            remaining = [cell for cell in remaining if cell not in parts]
            span = Span(block.box.get_span(direction).low, following.get_span(direction).high)
            lines = block.lines + [line for part in parts for line in part.lines]
            block = Cell(block.box.replace_span(direction, span), lines)
        blocks.append(block)
    return blocks


def _find_continuation(sheet: Sheet, box: Box, direction: Direction, table: Box) -> Box | None:
    """Return the cell after `box` if both have the fill of a block."""
    start = box.get_span(direction).high + round(sheet.line_height)
    if start >= table.get_span(direction).high or not differ_in_fill(sheet, box, table):
        return None
    probe = box.replace_span(direction, Span(start, start + 1))
    following = box.replace_span(direction, sheet.find_enclosure(probe).get_span(direction))
    if np.abs(sheet.measure_fill(box) - sheet.measure_fill(following)).max() > MIN_TINT / 2:
        return None
    shares = (_measure_fill_share(sheet, following, item, table) for item in Direction)
    return following if max(shares) <= MAX_BLOCK_SHARE else None


def _measure_fill_share(sheet: Sheet, box: Box, direction: Direction, table: Box) -> float:
    """Return the share of the table, in line with `box` along `direction`, that has its fill."""
    extent = table.get_span(direction)
    positions = np.linspace(extent.low, extent.high, SAMPLE_COUNT + 2, dtype=int)[1:-1].tolist()
    samples = [box.replace_span(direction, Span(item, item + 1).expand(3)) for item in positions]
    return sum(not differ_in_fill(sheet, box, sample) for sample in samples) / SAMPLE_COUNT
