"""Decides where a page prints dark on light, and where light on dark."""

from dataclasses import dataclass

import cv2
import numpy as np

from lusoma.scan.builtin.imaging.components import find_components
from lusoma.scan.builtin.imaging.concurrency import run_concurrent_steps
from lusoma.scan.builtin.imaging.ink import MIN_STROKE_CONTRAST
from lusoma.scan.builtin.imaging.morphology import (
    Pixels,
    apply_closing,
    apply_dilation,
    apply_opening,
    as_pixels,
)

# In glyph heights: large enough that text covers less than half of the window.
MEDIAN_WINDOW = 2.5
# In glyph heights: the width and the height of the area in which glyphs decide the polarity.
VOTE_WINDOW = (3.2, 1.8)
# Out of 255. The hole of one letter, which looks like a glyph of the other polarity, has fewer.
MIN_VOTES = 16
# Both decisions are made on every n-th pixel.
SAMPLING_STEP = 3
# The median takes the page's minority polarity only when it is this close, as a share of the
# local range, to that polarity's background. Bold, blurred text comes close to one half.
MINORITY_LIMIT = 0.3


@dataclass(frozen=True)
class Backgrounds:
    """A page without its dark strokes, and the same page without its light strokes."""

    gray: Pixels
    light: Pixels
    dark: Pixels
    glyph_height: float

    def extract_ink(self, is_light: Pixels) -> Pixels:
        """Return each pixel's contrast with its background, which removes fills and shadows.

        `is_light` holds the polarity of the background at every sampled pixel.
        """
        mask = cv2.resize(is_light, self.gray.shape[::-1], interpolation=cv2.INTER_NEAREST)
        return as_pixels(cv2.absdiff(self.gray, cv2.copyTo(self.light, mask, self.dark.copy())))


def estimate_backgrounds(gray: Pixels, glyph_height: float) -> Backgrounds:
    size = glyph_height, glyph_height
    return Backgrounds(gray, apply_closing(gray, *size), apply_opening(gray, *size), glyph_height)


def estimate_polarity(backgrounds: Backgrounds) -> Pixels:
    """Return 1 where most of the surroundings have the light background."""
    gray, light, dark = map(_sample, (backgrounds.gray, backgrounds.light, backgrounds.dark))
    local_range = cv2.subtract(light, dark)
    median = cv2.medianBlur(gray, int(MEDIAN_WINDOW * backgrounds.glyph_height / SAMPLING_STEP) | 1)
    lightness = cv2.divide(cv2.subtract(median, dark), local_range, scale=255)
    is_light_page = cv2.mean(lightness, as_pixels(local_range > 2 * MIN_STROKE_CONTRAST))[0] > 127
    limit = MINORITY_LIMIT if is_light_page else 1 - MINORITY_LIMIT
    return as_pixels(
        np.where(local_range > MIN_STROKE_CONTRAST, lightness > 255 * limit, is_light_page)
    )


def refine_polarity(backgrounds: Backgrounds, is_light: Pixels) -> Pixels:
    """Correct `is_light` in tight cells and at the edges of blocks, by the glyphs themselves."""
    size = 0.9 * backgrounds.glyph_height / SAMPLING_STEP
    if not all(apply_opening(mask, size, size).any() for mask in (is_light, 1 - is_light)):
        return is_light
    dark_ink = as_pixels(cv2.subtract(backgrounds.light, backgrounds.gray))
    light_ink = as_pixels(cv2.subtract(backgrounds.gray, backgrounds.dark))
    dark_votes, light_votes = run_concurrent_steps(
        lambda: _count_votes(dark_ink, light_ink, backgrounds.light, backgrounds.glyph_height),
        lambda: _count_votes(light_ink, dark_ink, backgrounds.dark, backgrounds.glyph_height),
    )
    has_dark_glyphs = as_pixels(dark_votes > 2.0 * light_votes + MIN_VOTES)
    has_light_glyphs = as_pixels(light_votes > 2.0 * dark_votes + MIN_VOTES)
    # The decision also holds in the margin between the glyphs and the edge of their block.
    for reach in (2 * size, 1):
        near_dark = apply_dilation(has_dark_glyphs, reach, reach)
        near_light = apply_dilation(has_light_glyphs, reach, reach)
        is_light = np.where(near_dark == near_light, is_light, near_dark)
    return is_light


def _count_votes(ink: Pixels, rival_ink: Pixels, background: Pixels, height: float) -> Pixels:
    """Return the local density of the outlines of the glyphs that `ink` shows.

    In the wrong polarity the gaps between glyphs look like strokes. Unlike a glyph, a gap opens
    into the surrounding background, and `background` has a step at that opening.
    """
    components = find_components(as_pixels((ink > rival_ink) & (ink > MIN_STROKE_CONTRAST)))
    kernel = np.ones((3, 3), np.uint8)
    step = cv2.morphologyEx(background, cv2.MORPH_GRADIENT, kernel)
    is_enclosed = components.compute_means(as_pixels(step > ink // 2)) < 0.02
    widths, heights = components.widths, components.heights
    is_word_sized = (heights < 1.5 * height) & (widths < 12 * height)
    is_letter_sized = (heights < 5 * height) & (widths < 1.5 * heights) & (heights < 8 * widths)
    is_glyph = is_enclosed & (heights > 0.3 * height) & (is_word_sized | is_letter_sized)
    window = [int(size * height) | 1 for size in VOTE_WINDOW]
    outlines = cv2.morphologyEx(255 * components.draw_mask(is_glyph), cv2.MORPH_GRADIENT, kernel)
    return _sample(as_pixels(cv2.blur(outlines, window)))


def _sample(image: Pixels) -> Pixels:
    offset = SAMPLING_STEP // 2
    return np.ascontiguousarray(image[offset::SAMPLING_STEP, offset::SAMPLING_STEP])
