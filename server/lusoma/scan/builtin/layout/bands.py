"""Finds the row or the column that each label of an axis stands for."""

from collections.abc import Sequence
from itertools import pairwise

import numpy as np

from lusoma.scan.builtin.geometry import Box, Direction, Span, find_runs
from lusoma.scan.builtin.layout.sheet import Sheet

# The share of the table that a separator crosses when it divides two unruled labels.
MIN_BODY_COVERAGE = 0.3


def find_bands(sheet: Sheet, labels: Sequence[Box], direction: Direction, body: Span) -> list[Span]:
    """Return the extent along `direction` of each of the ordered `labels`.

    `body` is the extent of the table across `direction`.
    """
    spans = [label.get_span(direction) for label in labels]
    cells = [sheet.find_enclosure(label).get_span(direction) for label in labels]
    lows, highs = [cell.low for cell in cells], [cell.high for cell in cells]
    ruled_count = 0
    for index, (first, second) in enumerate(pairwise(spans)):
        has_end, has_start = highs[index] < second.center, lows[index + 1] > first.center
        ruled_count += has_end or has_start
        if has_end and not has_start:
            lows[index + 1] = highs[index]
        elif has_start and not has_end:
            highs[index] = lows[index + 1]
        elif not has_end:
            between = Span(first.center, max(second.center, first.center + 1))
            highs[index] = lows[index + 1] = _find_boundary(sheet, between, direction, body)
    if len(spans) > 1:
        # An outer band has no neighbour to end it, so a missing border would let it run on.
        pitch = max(second.center - first.center for first, second in pairwise(spans))
        reach = round(pitch * (1.5 if 2 * ruled_count >= len(spans) - 1 else 0.9))
        if lows[0] < spans[0].center - reach:
            lows[0] = max(
                lows[0], spans[0].center - max(spans[1].center - lows[1], spans[0].length // 2)
            )
        if highs[-1] > spans[-1].center + reach:
            highs[-1] = min(highs[-1], max(lows[-1] + pitch, spans[-1].center + pitch // 2))
    return [Span(low, high) for low, high in zip(lows, highs, strict=True)]


def add_unlabelled_rows(sheet: Sheet, bands: list[Span], header: Box) -> list[Span]:
    """Extend `bands` downwards when each label stands only in the first of its ruled rows."""
    header_bottom = sheet.grow_span(header.y, Direction.VERTICAL, header.x).high
    if bands[0].low - header_bottom > sheet.line_height or any(
        lower.low - upper.high < sheet.line_height for upper, lower in pairwise(bands)
    ):
        return bands
    limits = [*(band.low for band in bands), max(bands[-1].high, sheet.find_table_bottom(header))]
    return [Span(*ends) for ends in pairwise(limits)]


def _find_boundary(sheet: Sheet, between: Span, direction: Direction, body: Span) -> int:
    """Return the position of a separator in the body, or else of the widest gap in its text."""
    coverage = sheet.measure_coverage(direction, body)[between.low : between.high]
    if coverage.max(initial=0) >= MIN_BODY_COVERAGE:
        return between.low + int(coverage.argmax())
    line_counts = np.zeros(between.high, int)
    for line in sheet.lines:
        if body.contains(line.box.get_span(direction.perpendicular).center):
            span = line.box.get_span(direction)
            line_counts[span.low : span.high] += 1
    line_counts = line_counts[between.low :]
    gap = max(find_runs(line_counts == line_counts.min()), key=lambda run: (run.length, run.low))
    return between.low + gap.center
