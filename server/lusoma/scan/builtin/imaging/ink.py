"""Thresholds ink, which is the contrast of each pixel with its background."""

import cv2
import numpy as np
from numpy.typing import NDArray

from lusoma.scan.builtin.imaging.morphology import (
    Pixels,
    apply_dilation,
    as_pixels,
)

# Gray levels by which a stroke differs from its background. Sensor and JPEG noise stay below.
MIN_STROKE_CONTRAST = 24
# A pixel belongs to a stroke when it has this share of the strongest contrast near it.
STROKE_THRESHOLD = 0.45


def binarize_ink(ink: Pixels, glyph_height: float) -> Pixels:
    """Return 1 for the pixels of strokes, and 0 elsewhere."""
    local_maximum = apply_dilation(ink, glyph_height, glyph_height)
    threshold = cv2.convertScaleAbs(local_maximum, alpha=STROKE_THRESHOLD)
    return as_pixels(
        (ink > threshold) & (local_maximum > MIN_STROKE_CONTRAST + estimate_noise(ink))
    )


def estimate_text_contrast(contrasts: NDArray[np.float64]) -> float:
    """Return the usual contrast of print among marks that include a desk's fainter texture."""
    if len(contrasts) == 0:
        return 0
    return float(np.quantile(contrasts, 0.5, weights=contrasts**2, method="inverted_cdf"))


def estimate_noise(contrast: Pixels) -> int:
    """Return the level below which `contrast` is noise, given that most of a page is blank."""
    return round(2 * float(np.median(contrast[::7, ::7])))
