"""Connected components of a binary image."""

from collections.abc import Iterable
from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from lusoma.scan.builtin.geometry import Box, Span
from lusoma.scan.builtin.imaging.morphology import Pixels

Integers = NDArray[np.intp]


@dataclass(frozen=True)
class Components:
    """Holds only foreground pixels, which are few, so that no step scans the page again."""

    shape: tuple[int, ...]
    # The flat index and the component of each foreground pixel.
    pixel_indexes: Integers
    pixel_labels: Integers
    # One element for each component.
    lefts: Integers
    tops: Integers
    widths: Integers
    heights: Integers
    areas: Integers

    @property
    def bounds(self) -> Integers:
        """One row of left, right, top and bottom for each component. The ends are exclusive."""
        return np.column_stack(
            (self.lefts, self.lefts + self.widths, self.tops, self.tops + self.heights)
        )

    def compute_means(self, image: Pixels) -> NDArray[np.float64]:
        """Return the mean of `image` over each component."""
        values = image.ravel()[self.pixel_indexes]
        return np.bincount(self.pixel_labels, values, len(self.areas)) / self.areas

    def draw_mask(self, is_selected: NDArray[np.bool_]) -> Pixels:
        mask = np.zeros(self.shape, np.uint8)
        mask.ravel()[self.pixel_indexes[is_selected[self.pixel_labels]]] = 1
        return mask


def find_components(mask: Pixels) -> Components:
    indexes = np.flatnonzero(mask.view(bool))
    # NumPy vectorises floor division, but not divmod.
    pixel_rows = indexes // mask.shape[1]
    # The pixels of a horizontal run share a component, so the measurements are taken per run.
    run_starts = np.flatnonzero(np.diff(indexes + pixel_rows, prepend=-2) > 1)
    run_lengths = np.diff(run_starts, append=len(indexes))
    rows = pixel_rows[run_starts]
    columns = indexes[run_starts] - rows * mask.shape[1]
    count, labels = label_points(mask, rows, columns)
    tops, bottoms = _enclose_intervals(rows, rows + 1, labels, count)
    lefts, rights = _enclose_intervals(columns, columns + run_lengths, labels, count)
    return Components(
        mask.shape,
        indexes,
        np.repeat(labels, run_lengths),
        lefts,
        tops,
        widths=rights - lefts,
        heights=bottoms - tops,
        areas=np.bincount(labels, run_lengths, count).astype(np.intp),
    )


def label_points(mask: Pixels, rows: Integers, columns: Integers) -> tuple[int, Integers]:
    """Return the component count of `mask`, and the component of each given foreground pixel."""
    # Labelling time grows with the area, and a row that equals the previous one adds no link.
    is_kept = np.append(True, (mask[1:] != mask[:-1]).any(axis=1))
    label_count, label_image = cv2.connectedComponents(mask[is_kept])
    labels = label_image[(is_kept.cumsum() - 1)[rows], columns]
    return label_count - 1, labels.astype(np.intp) - 1


def enclose_groups(bounds: Integers, labels: Integers, count: int) -> Integers:
    """Return the bounds that enclose the rows of `bounds` of each label below `count`."""
    lefts, rights, tops, bottoms = bounds.T
    return np.column_stack(
        (
            *_enclose_intervals(lefts, rights, labels, count),
            *_enclose_intervals(tops, bottoms, labels, count),
        )
    )


def list_boxes(bounds: Integers) -> list[Box]:
    return [
        Box(Span(left, right), Span(top, bottom)) for left, right, top, bottom in bounds.tolist()
    ]


def stack_bounds(boxes: Iterable[Box]) -> Integers:
    rows = [(box.x.low, box.x.high, box.y.low, box.y.high) for box in boxes]
    return np.array(rows, np.intp).reshape(-1, 4)


def _enclose_intervals(
    lows: Integers, highs: Integers, labels: Integers, count: int
) -> tuple[Integers, Integers]:
    group_lows, group_highs = np.full(count, np.iinfo(np.intp).max), np.zeros(count, np.intp)
    np.minimum.at(group_lows, labels, lows)
    np.maximum.at(group_highs, labels, highs)
    return group_lows, group_highs
