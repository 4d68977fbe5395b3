"""A recognised page, and the cells that its separators form."""

from bisect import bisect_left
from collections.abc import Sequence
from dataclasses import dataclass, field
from functools import cached_property
from statistics import median

import numpy as np
from numpy.typing import NDArray

from lusoma.scan.builtin.geometry import Box, Direction, Span, find_runs, group_connected
from lusoma.scan.builtin.imaging.morphology import Pixels, transpose_image
from lusoma.scan.builtin.imaging.separators import Separators
from lusoma.scan.builtin.text import TextLine, enclose_lines, sort_lines

# The share of a cell's side that a separator covers, which tolerates breaks in a faint rule.
MIN_SIDE_COVERAGE = 0.55
# Colours and separators are sampled at about this many points along a side.
SAMPLE_COUNT = 24
# Colours whose channels sum to within this step count as one fill.
FILL_LEVEL_STEP = 48
# In line heights, from the outermost label of a header to the border of its table.
MAX_BORDER_DISTANCE = 3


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
    # The positions of separators across a span. The cells of one row or column share them.
    _sides: dict[tuple[Direction, Span], list[int]] = field(default_factory=dict, init=False)
    _fills: dict[Box, NDArray[np.float64]] = field(default_factory=dict, init=False)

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

    @cached_property
    def _transposed_horizontal(self) -> Pixels:
        return transpose_image(self.separators.horizontal)

    def measure_coverage(self, direction: Direction, across: Span) -> NDArray[np.float64]:
        """Return the share of `across` that a separator covers, by position along `direction`."""
        is_horizontal = direction is Direction.HORIZONTAL
        mask = self.separators.vertical if is_horizontal else self._transposed_horizontal
        samples = mask[across.low : across.high : max(1, across.length // SAMPLE_COUNT)]
        return np.asarray(samples.sum(axis=0, dtype=np.uint8) / max(len(samples), 1), np.float64)

    def measure_fill(self, box: Box) -> NDArray[np.float64]:
        """Return the most common RGB colour of `box`."""
        if box not in self._fills:
            self._fills[box] = self._sample_fill(box)
        return self._fills[box]

    def find_enclosure(self, box: Box) -> Box:
        """Grow `box` on each side to the nearest separator, or to the edge of the page."""
        # The second round ignores marks, such as an underline, that are short next to the cell.
        x = self.grow_span(box.x, Direction.HORIZONTAL, box.y)
        y = self.grow_span(box.y, Direction.VERTICAL, x)
        x = self.grow_span(box.x, Direction.HORIZONTAL, y)
        return Box(x, self.grow_span(box.y, Direction.VERTICAL, x))

    def grow_span(self, span: Span, direction: Direction, across: Span) -> Span:
        """Grow `span` along `direction` to the nearest separators that cover `across`."""
        if (direction, across) not in self._sides:
            is_side = self.measure_coverage(direction, across) >= MIN_SIDE_COVERAGE
            self._sides[direction, across] = [-1, *np.flatnonzero(is_side).tolist(), len(is_side)]
        sides = self._sides[direction, across]
        inner = span.expand(-min(span.length, self.line_height) / 3)
        high_index = min(bisect_left(sides, inner.high), len(sides) - 1)
        return Span(sides[bisect_left(sides, inner.low) - 1] + 1, sides[high_index])

    def find_table_bottom(self, header: Box) -> int:
        """Return where the vertical rules that cross `header` end, or else where the page ends."""
        x = header.x.expand(MAX_BORDER_DISTANCE * self.line_height)
        ruled_spans = find_runs(self.separators.vertical[:, x.low : x.high].any(axis=1))
        return next((s for s in ruled_spans if s.contains(header.y.center)), self.box.y).high

    def group_cells(self, lines: Sequence[TextLine]) -> list[Cell]:
        """Group `lines` that no separator divides. A merged cell is one group."""

        members: dict[Box, list[TextLine]] = {}
        for line in lines:
            members.setdefault(self.cell_boxes[line.box], []).append(line)

        def share_cell(first: Cell, second: Cell) -> bool:
            return first.box.contains_center(second.lines[0].box) and second.box.contains_center(
                first.lines[0].box
            )

        cells = []
        for parts in group_connected([Cell(*item) for item in members.items()], share_cell):
            group = sort_lines(line for part in parts for line in part.lines)
            box = parts[0].box if len(parts) == 1 else self.find_enclosure(enclose_lines(group))
            cells.append(Cell(box, group))
        return cells

    def _sample_fill(self, box: Box) -> NDArray[np.float64]:
        y_step, x_step = (1 + span.length // SAMPLE_COUNT for span in (box.y, box.x))
        samples = self.color[box.slices][::y_step, ::x_step].reshape(-1, 3)
        levels = samples.sum(axis=1) // FILL_LEVEL_STEP
        usual = samples[levels == np.bincount(levels.astype(int), minlength=1).argmax()]
        return np.asarray(usual.sum(axis=0) / max(len(usual), 1), np.float64)
