"""Typed wrappers of the OpenCV operations that the imaging steps share."""

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

Pixels = NDArray[np.uint8]

# Rows are screened for long runs on every n-th column.
SCREENING_STEP = 4


def as_pixels(array: MatLike | NDArray[np.bool_]) -> Pixels:
    return np.asarray(array.view(np.uint8) if array.dtype == bool else array, dtype=np.uint8)


def _apply(operation: int, image: Pixels, width: float, height: float) -> Pixels:
    # An even kernel size would shift the result by one pixel.
    kernel = np.ones((int(height) | 1, int(width) | 1), np.uint8)
    return as_pixels(cv2.morphologyEx(image, operation, kernel))


def apply_opening(image: Pixels, width: float, height: float) -> Pixels:
    return _apply(cv2.MORPH_OPEN, image, width, height)


def apply_closing(image: Pixels, width: float, height: float) -> Pixels:
    return _apply(cv2.MORPH_CLOSE, image, width, height)


def apply_dilation(image: Pixels, width: float, height: float) -> Pixels:
    return _apply(cv2.MORPH_DILATE, image, width, height)


def apply_row_opening(image: Pixels, width: float) -> Pixels:
    """Return `apply_opening(image, width, 1)`, faster when few rows have a long non-zero run."""
    samples = np.ascontiguousarray(image[:, ::SCREENING_STEP])
    # The kernel is one sample shorter at each end, so that it fits into every run of `width`.
    radius = max(0, int(width) // 2 // SCREENING_STEP - 1)
    has_run = _apply(cv2.MORPH_ERODE, samples, 2 * radius + 1, 1).max(axis=1) > 0
    opened = np.zeros_like(image)
    if has_run.any():
        opened[has_run] = apply_opening(image[has_run], width, 1)
    return opened


def scale_image(image: Pixels, factor: float) -> Pixels:
    height, width = image.shape[:2]
    size = (max(1, round(width * factor)), max(1, round(height * factor)))
    interpolation = cv2.INTER_AREA if factor < 1 else cv2.INTER_CUBIC
    return as_pixels(cv2.resize(image, size, interpolation=interpolation))


def convert_to_gray(color: Pixels) -> Pixels:
    return as_pixels(cv2.cvtColor(color, cv2.COLOR_RGB2GRAY))


def transpose_image(image: Pixels) -> Pixels:
    return as_pixels(cv2.transpose(image))
