"""Intervals and rectangles in page pixels."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import TypeVar

import numpy as np
from numpy.typing import ArrayLike

Item = TypeVar("Item")


class Direction(StrEnum):
    HORIZONTAL = "horizontal"
    VERTICAL = "vertical"

    @property
    def perpendicular(self) -> "Direction":
        return Direction.VERTICAL if self is Direction.HORIZONTAL else Direction.HORIZONTAL


@dataclass(frozen=True, slots=True)
class Span:
    """The half-open pixel interval from `low` to `high`."""

    low: int
    high: int

    @property
    def length(self) -> int:
        return self.high - self.low

    @property
    def center(self) -> int:
        return (self.low + self.high) // 2

    def contains(self, position: float) -> bool:
        return self.low <= position < self.high

    def measure_overlap(self, other: "Span") -> int:
        """Return the shared length, or the negated gap when the spans are disjoint."""
        return min(self.high, other.high) - max(self.low, other.low)

    def is_aligned_with(self, other: "Span") -> bool:
        """Return whether the spans share more than half of the shorter one."""
        return 2 * self.measure_overlap(other) > min(self.length, other.length)

    def expand(self, margin: float) -> "Span":
        return Span(max(0, round(self.low - margin)), round(self.high + margin))


@dataclass(frozen=True, slots=True)
class Box:
    x: Span
    y: Span

    @property
    def slices(self) -> tuple[slice, slice]:
        """The NumPy index of this box in an image."""
        return slice(self.y.low, self.y.high), slice(self.x.low, self.x.high)

    def get_span(self, direction: Direction) -> Span:
        return self.x if direction is Direction.HORIZONTAL else self.y

    def replace_span(self, direction: Direction, span: Span) -> "Box":
        return Box(span, self.y) if direction is Direction.HORIZONTAL else Box(self.x, span)

    def contains_center(self, other: "Box") -> bool:
        return self.x.contains(other.x.center) and self.y.contains(other.y.center)


def enclose_spans(spans: Iterable[Span]) -> Span:
    lows, highs = zip(*((span.low, span.high) for span in spans), strict=True)
    return Span(min(lows), max(highs))


def enclose_boxes(boxes: Iterable[Box]) -> Box:
    x_spans, y_spans = zip(*((box.x, box.y) for box in boxes), strict=True)
    return Box(enclose_spans(x_spans), enclose_spans(y_spans))


def group_connected(
    items: Sequence[Item], are_connected: Callable[[Item, Item], bool]
) -> list[list[Item]]:
    """Return the connected components of `items`, each in the order of `items`."""
    remaining = list(range(len(items)))
    groups = []
    while remaining:
        members = [remaining.pop(0)]
        for member in members:
            neighbours = {i for i in remaining if are_connected(items[member], items[i])}
            remaining = [i for i in remaining if i not in neighbours]
            members.extend(neighbours)
        groups.append([items[index] for index in sorted(members)])
    return groups


def find_runs(mask: ArrayLike) -> list[Span]:
    """Return the maximal runs of true values in `mask`."""
    edges = np.flatnonzero(np.diff(mask, prepend=False, append=False))
    return [Span(low, high) for low, high in edges.reshape(-1, 2).tolist()]
