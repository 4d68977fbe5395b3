"""Splits a region whose rules are missing, or too faint to find, into its cells."""

from bisect import bisect
from collections.abc import Sequence
from itertools import pairwise

import numpy as np

from lusoma.scan.builtin.content.codes import find_codes
from lusoma.scan.builtin.geometry import Box, Direction, Span
from lusoma.scan.builtin.layout.blocks import differ_in_fill
from lusoma.scan.builtin.layout.clock_times import extract_time_range
from lusoma.scan.builtin.layout.sheet import MIN_SIDE_COVERAGE, Cell, Sheet
from lusoma.scan.builtin.layout.time_axis import TimeAxis
from lusoma.scan.builtin.text import enclose_lines


def split_cell(cell: Cell, cuts: Sequence[int], direction: Direction) -> list[Cell]:
    """Cut `cell` at the ascending positions `cuts`, and return the parts that hold text."""
    span = cell.box.get_span(direction)
    cuts = [cut for cut in cuts if span.low < cut < span.high]
    parts = [
        Cell(cell.box.replace_span(direction, Span(*ends)), [])
        for ends in pairwise([span.low, *cuts, span.high])
    ]
    for line in cell.lines:
        parts[bisect(cuts, line.box.get_span(direction).center)].lines.append(line)
    return [part for part in parts if part.lines]


def list_inner_boundaries(bands: Sequence[Span], span: Span) -> list[int]:
    """Return the positions between those neighbouring `bands` that `span` covers."""
    return [
        position
        for first, second in pairwise(bands)
        if span.is_aligned_with(first) and span.is_aligned_with(second)
        if span.low < (position := (first.high + second.low) // 2) < span.high
    ]


def split_at_printed_times(cell: Cell, direction: Direction) -> list[Cell]:
    """Split `cell` so that each part prints at most one time range."""
    lines = sorted(cell.lines, key=lambda line: line.box.get_span(direction).center)
    spans = [line.box.get_span(direction) for line in lines]
    anchors = [index for index, line in enumerate(lines) if extract_time_range(line.text)[0]]
    cuts = []
    for first, second in pairwise(anchors):
        gaps = {
            index: Span(max(s.high for s in spans[:index]), min(s.low for s in spans[index:]))
            for index in range(first + 1, second + 1)
        }
        widest = max(gaps.values(), key=lambda gap: gap.length)
        # Evenly spaced blocks print their time on the same line as the first block does.
        parallel = gaps.get(second - anchors[0], widest)
        is_distinct = widest.length - parallel.length > lines[first].box.y.length / 2
        if not spans[first].is_aligned_with(spans[second]):
            cuts.append((widest if is_distinct else parallel).center)
    return split_cell(cell, sorted(cuts), direction)


def split_at_slots(
    sheet: Sheet, cell: Cell, axis: TimeAxis, direction: Direction, table: Box
) -> list[Cell]:
    """Split `cell` at each slot boundary where a missing rule does not mean a merged cell."""
    span = cell.box.get_span(direction)
    boundaries = [
        position
        for position in list_inner_boundaries([slot.span for slot in axis.slots], span)
        if not any(
            line.box.get_span(direction).expand(-sheet.line_height / 4).contains(position)
            for line in cell.lines
        )
    ]
    if not boundaries:
        return [cell]
    parts = split_cell(cell, boundaries, direction)
    if len(parts) > 1 and _are_separate_classes(parts, direction, sheet.line_height):
        return parts
    if fill_changes := _find_fill_changes(sheet, cell.box, boundaries, direction):
        return [
            result
            for part in split_cell(cell, fill_changes, direction)
            for result in split_at_slots(sheet, part, axis, direction, table)
        ]
    if differ_in_fill(sheet, cell.box, table):
        return [cell]
    if len(parts) == 1 and _is_centered_in_part(parts[0], span, direction, sheet.line_height):
        return parts
    ruled = select_ruled(sheet, boundaries, direction, header=axis.box, table=table)
    return split_cell(cell, [item for item in boundaries if item not in ruled], direction)


def select_ruled(
    sheet: Sheet, boundaries: list[int], direction: Direction, *, header: Box, table: Box
) -> list[int]:
    """Return the `boundaries` with a rule elsewhere, whose absence therefore merges two cells."""
    across = direction.perpendicular
    coverage = np.maximum(
        sheet.measure_coverage(direction, header.get_span(across)),
        2 * sheet.measure_coverage(direction, table.get_span(across)),
    )
    margin = round(sheet.line_height / 2)
    return [
        position
        for position in boundaries
        if coverage[max(0, position - margin) : position + margin].max() >= MIN_SIDE_COVERAGE
    ]


def _is_centered_in_part(part: Cell, whole: Span, direction: Direction, line_height: float) -> bool:
    """Return whether the text is centred in `part`, and neither centred nor aligned in `whole`."""
    text, span = enclose_lines(part.lines).get_span(direction), part.box.get_span(direction)
    margin = min(text.low - whole.low, whole.high - text.high)
    is_centered = abs(text.center - span.center) < line_height / 2
    return (
        is_centered
        and margin > 1.5 * line_height
        and not span.expand(-line_height).contains(whole.center)
    )


def _are_separate_classes(parts: list[Cell], direction: Direction, line_height: float) -> bool:
    spans = [enclose_lines(part.lines).get_span(direction) for part in parts]
    min_gap = line_height if direction is Direction.VERTICAL else 0
    if any(second.low - first.high < min_gap for first, second in pairwise(spans)):
        return False
    are_repeated = len({part.text for part in parts}) == 1
    are_centered = direction is Direction.HORIZONTAL and all(
        abs(span.center - part.box.get_span(direction).center) < line_height / 2
        for span, part in zip(spans, parts, strict=True)
    )
    return are_repeated or are_centered or all(find_codes(part.text) for part in parts)


def _find_fill_changes(
    sheet: Sheet, box: Box, boundaries: list[int], direction: Direction
) -> list[int]:
    span = box.get_span(direction)
    parts = [
        box.replace_span(direction, Span(*ends))
        for ends in pairwise([span.low, *boundaries, span.high])
    ]
    return [
        position
        for position, neighbours in zip(boundaries, pairwise(parts), strict=True)
        if differ_in_fill(sheet, *neighbours)
    ]
