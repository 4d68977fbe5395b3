"""Typed wrappers of the OpenCV operations that the imaging steps share."""

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

Pixels = NDArray[np.uint8]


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


def scale_image(image: Pixels, factor: float) -> Pixels:
    height, width = image.shape[:2]
    size = (max(1, round(width * factor)), max(1, round(height * factor)))
    interpolation = cv2.INTER_AREA if factor < 1 else cv2.INTER_CUBIC
    return as_pixels(cv2.resize(image, size, interpolation=interpolation))


def convert_to_gray(color: Pixels) -> Pixels:
    return as_pixels(cv2.cvtColor(color, cv2.COLOR_RGB2GRAY))


def transpose_image(image: Pixels) -> Pixels:
    return as_pixels(cv2.transpose(image))
