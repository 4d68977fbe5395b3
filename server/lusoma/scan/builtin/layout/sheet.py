"""A recognised page, and the cells that its separators form."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from statistics import median

import numpy as np
from numpy.typing import NDArray

from lusoma.scan.builtin.geometry import Box, Direction, Span, group_connected
from lusoma.scan.builtin.imaging.morphology import Pixels
from lusoma.scan.builtin.imaging.separators import Separators
from lusoma.scan.builtin.text import TextLine, enclose_lines, sort_lines

# The share of a cell's side that a separator covers, which tolerates breaks in a faint rule.
MIN_SIDE_COVERAGE = 0.55
# Colour is sampled on a grid of about this many points a side.
FILL_SAMPLE_COUNT = 24


@dataclass(frozen=True)
class Cell:
    box: Box
    lines: list[TextLine]

    @property
    def text(self) -> str:
        return " ".join(line.text for line in self.lines)


@dataclass(frozen=True)
class Sheet:
    lines: list[TextLine]
    separators: Separators
    color: Pixels

    @property
    def box(self) -> Box:
        height, width = self.color.shape[:2]
        return Box(Span(0, width), Span(0, height))

    @cached_property
    def line_height(self) -> float:
        return median(line.box.y.length for line in self.lines)

    @cached_property
    def cell_boxes(self) -> dict[Box, Box]:
        """The enclosing cell of each line, by the line's box."""
        return {line.box: self.find_enclosure(line.box) for line in self.lines}

    def measure_coverage(self, direction: Direction, across: Span) -> NDArray[np.float64]:
        """Return the share of `across` that a separator covers, by position along `direction`."""
        is_horizontal = direction is Direction.HORIZONTAL
        mask = self.separators.vertical if is_horizontal else self.separators.horizontal.T
        samples = mask[across.low : across.high : max(1, across.length // 40)]
        return np.asarray(samples.sum(axis=0) / max(len(samples), 1), np.float64)

    def measure_fill(self, box: Box) -> NDArray[np.float64]:
        """Return the median RGB colour of `box`."""
        y_step, x_step = (1 + span.length // FILL_SAMPLE_COUNT for span in (box.y, box.x))
        samples = self.color[box.slices][::y_step, ::x_step]
        return np.asarray(np.median(samples, axis=(0, 1)), np.float64)

    def find_enclosure(self, box: Box) -> Box:
        """Grow `box` on each side to the nearest separator, or to the edge of the page."""
        # The second round ignores marks, such as an underline, that are short next to the cell.
        x = self._grow(box.x, Direction.HORIZONTAL, box.y)
        y = self._grow(box.y, Direction.VERTICAL, x)
        x = self._grow(box.x, Direction.HORIZONTAL, y)
        return Box(x, self._grow(box.y, Direction.VERTICAL, x))

    def group_cells(self, lines: Sequence[TextLine]) -> list[Cell]:
        """Group `lines` that no separator divides. A merged cell is one group."""

        def share_cell(first: TextLine, second: TextLine) -> bool:
            return all(
                self.cell_boxes[outer.box].contains_center(inner.box)
                for outer, inner in ((first, second), (second, first))
            )

        return [
            Cell(self.find_enclosure(enclose_lines(group)), sort_lines(group))
            for group in group_connected(lines, share_cell)
        ]

    def _grow(self, span: Span, direction: Direction, across: Span) -> Span:
        coverage = self.measure_coverage(direction, across)
        positions = np.flatnonzero(coverage >= MIN_SIDE_COVERAGE)
        inner = span.expand(-min(span.length, self.line_height) / 3)
        return Span(
            int(positions[positions < inner.low].max(initial=-1)) + 1,
            int(positions[positions >= inner.high].min(initial=len(coverage))),
        )
