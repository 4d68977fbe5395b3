"""Finds lines that are printed more than once, so that Tesseract reads each only once."""

from collections.abc import Sequence
from functools import cache

import cv2
import numpy as np
from numpy.typing import NDArray

from lusoma.scan.builtin.imaging.morphology import Pixels
from lusoma.scan.builtin.imaging.segmentation import LineImage

# The largest difference at any pixel, as a share of the ink's peak. One changed digit exceeds it.
MAX_DIFFERENCE = 0.2
MAX_SIZE_DIFFERENCE = 2


def find_originals(lines: Sequence[LineImage]) -> list[int]:
    """Return, for each of `lines`, the index of the first line that looks the same."""

    @cache
    def center_line(index: int, shape: tuple[int, int]) -> NDArray[np.float32]:
        return _center_ink(lines[index].ink, shape)

    def is_repeat(index: int, original: int) -> bool:
        shape = lines[original].ink.shape
        difference = cv2.norm(center_line(original, shape), center_line(index, shape), cv2.NORM_INF)
        is_same_direction = lines[index].is_vertical == lines[original].is_vertical
        return is_same_direction and difference < MAX_DIFFERENCE

    sizes = np.array([line.ink.shape for line in lines]).reshape(-1, 2)
    originals: list[int] = []
    for index in range(len(lines)):
        is_same_size = np.abs(sizes[:index] - sizes[index]).max(axis=1) <= MAX_SIZE_DIFFERENCE
        matches = (
            other
            for other in np.flatnonzero(is_same_size).tolist()
            if originals[other] == other and is_repeat(index, other)
        )
        originals.append(next(matches, index))
    return originals


def _center_ink(ink: Pixels, shape: tuple[int, int]) -> NDArray[np.float32]:
    """Return the smoothed `ink` around its centroid, which aligns two prints within a pixel."""
    moments = cv2.moments(ink)
    mass = max(moments["m00"], 1)
    centered = cv2.getRectSubPix(ink, shape[::-1], (moments["m10"] / mass, moments["m01"] / mass))
    smoothed = cv2.GaussianBlur(centered, (3, 3), 0)
    return np.asarray(smoothed / np.float32(max(smoothed.max(), 1)), np.float32)
