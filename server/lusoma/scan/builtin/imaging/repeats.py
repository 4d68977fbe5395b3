"""Finds lines that are printed more than once, so that Tesseract reads each only once."""

from collections.abc import Sequence

import cv2
import numpy as np
from numpy.typing import NDArray

from lusoma.scan.builtin.imaging.segmentation import LineImage

# The largest difference at any pixel, as a share of the ink's peak. One changed digit exceeds it.
MAX_DIFFERENCE = 0.2
MAX_SIZE_DIFFERENCE = 2


def find_originals(lines: Sequence[LineImage]) -> list[int]:
    """Return, for each of `lines`, the index of the first line that looks the same."""
    sizes = np.array([line.ink.shape for line in lines]).reshape(-1, 2)
    originals: list[int] = []
    for index, line in enumerate(lines):
        is_same_size = np.abs(sizes[:index] - sizes[index]).max(axis=1) <= MAX_SIZE_DIFFERENCE
        matches = (
            other
            for other in np.flatnonzero(is_same_size).tolist()
            if originals[other] == other and _look_alike(lines[other], line)
        )
        originals.append(next(matches, index))
    return originals


def _look_alike(first: LineImage, second: LineImage) -> bool:
    height, width = first.ink.shape
    difference = _center_ink(first, (width, height)) - _center_ink(second, (width, height))
    return first.is_vertical == second.is_vertical and np.abs(difference).max() < MAX_DIFFERENCE


def _center_ink(line: LineImage, size: tuple[int, int]) -> NDArray[np.float32]:
    """Return the smoothed ink around its centroid, which aligns two prints within a pixel."""
    moments = cv2.moments(line.ink)
    mass = max(moments["m00"], 1)
    centered = cv2.getRectSubPix(line.ink, size, (moments["m10"] / mass, moments["m01"] / mass))
    smoothed = cv2.GaussianBlur(centered, (3, 3), 0)
    return np.asarray(smoothed / np.float32(max(smoothed.max(), 1)), np.float32)
