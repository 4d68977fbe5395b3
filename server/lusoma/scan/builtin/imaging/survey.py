"""Measures the text of an image roughly, to choose the scale and the rotation of the page."""

from dataclasses import dataclass

import cv2
import numpy as np

from lusoma.scan.builtin.imaging.components import find_components
from lusoma.scan.builtin.imaging.ink import (
    binarize_ink,
    estimate_noise,
    estimate_text_contrast,
)
from lusoma.scan.builtin.imaging.morphology import (
    Pixels,
    apply_dilation,
    scale_image,
)
from lusoma.scan.builtin.imaging.polarity import (
    estimate_backgrounds,
    estimate_polarity,
)

# Longer side, in pixels, of the copy in which glyphs are measured, and their assumed height in it.
SURVEY_SIZE = 2000
ASSUMED_GLYPH_HEIGHT = 13
MIN_GLYPH_PIXELS = 4
# Below the median, because small print suffers more from a wrong scale than headings do.
SIZE_QUANTILE = 0.4
# A day, a time and a course take more glyphs than the first count. Only noise and textures
# have more than the second.
MIN_GLYPH_COUNT = 15
MAX_GLYPH_COUNT = 15_000
# In gray levels. No print is legible through more noise than this.
MAX_NOISE = 90


@dataclass(frozen=True)
class TextSurvey:
    """The typical size of a glyph in pixels, as it lies in the image."""

    glyph_width: float
    glyph_height: float
    is_sideways: bool


def survey_text(gray: Pixels) -> TextSurvey | None:
    """Return None when `gray` shows nothing that resembles text."""
    scale = min(1.0, SURVEY_SIZE / max(gray.shape))
    reduced = scale_image(gray, scale)
    if min(reduced.shape) < ASSUMED_GLYPH_HEIGHT:
        return None
    backgrounds = estimate_backgrounds(reduced, ASSUMED_GLYPH_HEIGHT)
    ink = backgrounds.extract_ink(estimate_polarity(backgrounds))
    if estimate_noise(ink) > MAX_NOISE:
        return None
    components = find_components(binarize_ink(ink, ASSUMED_GLYPH_HEIGHT))
    widths, heights = components.widths, components.heights
    longer, shorter = np.maximum(widths, heights), np.minimum(widths, heights)
    is_glyph = (
        (shorter >= MIN_GLYPH_PIXELS)
        & (shorter < max(reduced.shape) / 15)
        & (longer < 8 * shorter)
        & (components.areas > widths * heights / 5)
    )
    contrasts = components.compute_means(ink)
    is_glyph &= contrasts > estimate_text_contrast(contrasts[is_glyph]) * 0.4
    if not MIN_GLYPH_COUNT <= is_glyph.sum() <= MAX_GLYPH_COUNT:
        return None
    widths, heights = widths[is_glyph], heights[is_glyph]
    # Smearing along the lines joins letters into few words; smearing across them does not.
    glyphs = components.draw_mask(is_glyph)
    spacing = 0.6 * float(np.median(shorter[is_glyph])) + 1
    horizontal_count = cv2.connectedComponents(apply_dilation(glyphs, spacing, 1))[0]
    vertical_count = cv2.connectedComponents(apply_dilation(glyphs, 1, spacing))[0]
    # Weighting by the other side keeps specks from outnumbering the glyphs.
    return TextSurvey(
        glyph_width=float(np.quantile(np.repeat(widths, heights), SIZE_QUANTILE)) / scale,
        glyph_height=float(np.quantile(np.repeat(heights, widths), SIZE_QUANTILE)) / scale,
        is_sideways=vertical_count < horizontal_count,
    )
