"""Uses fill colours to find how far a class's block extends."""

from collections.abc import Sequence

import numpy as np

from lusoma.scan.builtin.content.codes import find_codes
from lusoma.scan.builtin.geometry import Box, Direction, Span, enclose_boxes
from lusoma.scan.builtin.layout.sheet import Cell, Sheet

# Two fills differ by this much in hue or in brightness, in RGB levels. A shadow does neither.
MIN_TINT = 14
MIN_CONTRAST = 110
MIN_SHADOW_BRIGHTNESS = 0.5
# A fill on more than this share of a row or a column is the table's, not a block's.
MAX_BLOCK_SHARE = 0.7
SAMPLE_COUNT = 10


def differ_in_fill(sheet: Sheet, first: Box, second: Box) -> bool:
    darker, lighter = sorted((sheet.measure_fill(box) for box in (first, second)), key=sum)
    # A shadow scales all channels alike.
    tint = darker - lighter * max(MIN_SHADOW_BRIGHTNESS, (darker.sum() + 1) / (lighter.sum() + 1))
    return bool(np.ptp(tint) > MIN_TINT or (lighter - darker).mean() > MIN_CONTRAST)


def extend_blocks(
    sheet: Sheet, cells: Sequence[Cell], direction: Direction, table: Box
) -> list[Cell]:
    """Extend each coloured block along `direction`, over the grid lines that show through it."""
    remaining = sorted(cells, key=lambda cell: cell.box.get_span(direction).low)
    blocks: list[Cell] = []
    while remaining:
        block = remaining.pop(0)
        for step in (-1, 1):
            while neighbour := _find_continuation(sheet, block.box, direction, step, table):
                others = remaining + blocks
                parts = [cell for cell in others if neighbour.contains_center(cell.lines[0].box)]
                if parts and (step < 0 or not _are_details(parts, block)):
                    break
                remaining = [cell for cell in remaining if cell not in parts]
                lines = block.lines + [line for part in parts for line in part.lines]
                block = Cell(enclose_boxes((block.box, neighbour)), lines)
        blocks.append(block)
    return blocks


def _are_details(cells: list[Cell], block: Cell) -> bool:
    return bool(find_codes(block.text)) and not any(find_codes(cell.text) for cell in cells)


def _find_continuation(
    sheet: Sheet, box: Box, direction: Direction, step: int, table: Box
) -> Box | None:
    """Return the cell before `box` (`step` -1) or after it (1), if both have a block's fill."""
    span = box.get_span(direction)
    position = (span.high if step > 0 else span.low) + step * round(sheet.line_height)
    if not table.get_span(direction).contains(position) or not differ_in_fill(sheet, box, table):
        return None
    probe = box.replace_span(direction, Span(position, position + 1))
    neighbour = box.replace_span(direction, sheet.find_enclosure(probe).get_span(direction))
    if np.abs(sheet.measure_fill(box) - sheet.measure_fill(neighbour)).max() > MIN_TINT / 2:
        return None
    shares = (_measure_fill_share(sheet, neighbour, item, table) for item in Direction)
    return enclose_boxes((neighbour, probe)) if max(shares) <= MAX_BLOCK_SHARE else None


def _measure_fill_share(sheet: Sheet, box: Box, direction: Direction, table: Box) -> float:
    """Return the share of the table, in line with `box` along `direction`, that has its fill."""
    extent = table.get_span(direction)
    positions = np.linspace(extent.low, extent.high, SAMPLE_COUNT + 2, dtype=int)[1:-1].tolist()
    samples = [box.replace_span(direction, Span(item, item + 1).expand(3)) for item in positions]
    return sum(not differ_in_fill(sheet, box, sample) for sample in samples) / SAMPLE_COUNT
