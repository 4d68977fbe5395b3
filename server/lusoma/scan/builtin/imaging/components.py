"""Connected components of a binary image."""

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

    def list_boxes(self) -> list[Box]:
        rows = np.column_stack((self.lefts, self.tops, self.widths, self.heights)).tolist()
        return [Box(Span(x, x + width), Span(y, y + height)) for x, y, width, height in rows]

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
    rows = indexes // mask.shape[1]
    columns = indexes - rows * mask.shape[1]
    # Labelling time grows with the area, so each run of empty rows is reduced to its first row.
    has_pixels = mask.max(axis=1) > 0
    is_kept = has_pixels | np.append(True, has_pixels[:-1])
    label_count, label_image = cv2.connectedComponents(mask[is_kept])
    labels = label_image[(is_kept.cumsum() - 1)[rows], columns].astype(np.intp) - 1

    def measure_extents(positions: Integers) -> tuple[Integers, Integers]:
        lows = np.full(label_count - 1, mask.size)
        highs = np.zeros_like(lows)
        np.minimum.at(lows, labels, positions)
        np.maximum.at(highs, labels, positions)
        return lows, highs - lows + 1

    tops, heights = measure_extents(rows)
    lefts, widths = measure_extents(columns)
    areas = np.bincount(labels, minlength=label_count - 1)
    return Components(mask.shape, indexes, labels, lefts, tops, widths, heights, areas)
