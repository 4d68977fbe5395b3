"""Separates strokes from their background, whichever of the two is darker."""

import cv2
import numpy as np

from lusoma.scan.builtin.imaging.morphology import (
    Pixels,
    apply_closing,
    apply_dilation,
    apply_opening,
    as_pixels,
)

# Gray levels by which a stroke differs from its background. Sensor and JPEG noise stay below.
MIN_STROKE_CONTRAST = 24
# A pixel belongs to a stroke when it has this share of the strongest contrast near it.
STROKE_THRESHOLD = 0.45
# A region takes the page's minority polarity only when its median is this close, as a share of
# the local range, to that polarity's background. Bold, blurred text comes close to one half.
MINORITY_POLARITY_LIMIT = 0.3
# In glyph heights: large enough that text covers less than half of the window.
MEDIAN_WINDOW = 2.5
MEDIAN_SAMPLING_STEP = 3


def extract_ink(gray: Pixels, glyph_height: float) -> Pixels:
    """Return each pixel's contrast with its background, which removes fills and shadows."""
    light_background = apply_closing(gray, glyph_height, glyph_height)
    dark_background = apply_opening(gray, glyph_height, glyph_height)
    local_range = cv2.subtract(light_background, dark_background)
    median = _compute_local_median(gray, MEDIAN_WINDOW * glyph_height)
    # 255 where the median equals the light background, 0 where it equals the dark one.
    lightness = cv2.divide(cv2.subtract(median, dark_background), local_range, scale=255)
    is_light_page = cv2.mean(lightness, as_pixels(local_range > 2 * MIN_STROKE_CONTRAST))[0] > 127
    limit = MINORITY_POLARITY_LIMIT if is_light_page else 1 - MINORITY_POLARITY_LIMIT
    background = cv2.copyTo(
        light_background, as_pixels(lightness > round(255 * limit)), dark_background
    )
    return as_pixels(cv2.absdiff(gray, background))


def binarize_ink(ink: Pixels, glyph_height: float) -> Pixels:
    """Return 1 for the pixels of strokes, and 0 elsewhere."""
    local_maximum = apply_dilation(ink, glyph_height, glyph_height)
    threshold = cv2.convertScaleAbs(local_maximum, alpha=STROKE_THRESHOLD)
    return as_pixels(
        (ink > threshold) & (local_maximum > MIN_STROKE_CONTRAST + estimate_noise(ink))
    )


def estimate_noise(contrast: Pixels) -> int:
    """Return the level below which `contrast` is noise, given that most of a page is blank."""
    return round(2 * float(np.median(contrast[::7, ::7])))


def _compute_local_median(gray: Pixels, window: float) -> Pixels:
    samples = np.ascontiguousarray(gray[::MEDIAN_SAMPLING_STEP, ::MEDIAN_SAMPLING_STEP])
    median = cv2.medianBlur(samples, int(window / MEDIAN_SAMPLING_STEP) | 1)
    return as_pixels(cv2.resize(median, gray.shape[::-1]))
