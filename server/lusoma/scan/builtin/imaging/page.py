"""Turns an image into an upright page of cropped text lines and separators."""

from dataclasses import dataclass

import numpy as np

from lusoma.scan.builtin.imaging.ink import binarize_ink, estimate_glyph_height, extract_ink
from lusoma.scan.builtin.imaging.morphology import (
    Pixels,
    apply_closing,
    apply_dilation,
    apply_opening,
    convert_to_gray,
)
from lusoma.scan.builtin.imaging.recognition import TextRecognizer
from lusoma.scan.builtin.imaging.segmentation import (
    LineImage,
    crop_lines,
    find_line_boxes,
    select_glyphs,
)
from lusoma.scan.builtin.imaging.separators import Separators, add_edges, find_rules
from lusoma.scan.builtin.imaging.straighten import estimate_homography, warp_image

# The page is scaled until its typical glyph height, in pixels, is in this range.
MIN_GLYPH_HEIGHT = 16
MAX_GLYPH_HEIGHT = 22
# These two limits bound the memory and the time of one scan.
MAX_PAGE_PIXELS = 8_000_000
MAX_LINE_COUNT = 1500
ORIENTATION_SAMPLE_SIZE = 6
# Upside-down text never reaches the first confidence, and text in any rotation reaches the second.
UPRIGHT_CONFIDENCE = 80
MIN_TEXT_CONFIDENCE = 30


@dataclass(frozen=True)
class Page:
    color: Pixels
    lines: list[LineImage]
    separators: Separators
    is_sideways: bool


def prepare_page(color: Pixels, recognizer: TextRecognizer) -> Page | None:
    """Straighten, scale, orient and segment the RGB image `color`. None means it has no text."""
    gray = convert_to_gray(color)
    source_height = estimate_glyph_height(gray)
    if source_height is None:
        return None
    color, scale = warp_image(
        color,
        estimate_homography(gray),
        scale=min(max(source_height, MIN_GLYPH_HEIGHT), MAX_GLYPH_HEIGHT) / source_height,
        max_pixel_count=MAX_PAGE_PIXELS,
    )
    glyph_height = source_height * scale
    page = segment_page(color, glyph_height)
    if page.is_sideways:
        color = np.ascontiguousarray(np.rot90(color))
        page = segment_page(color, glyph_height)
    sample = _sample_lines(page.lines)
    upright = recognizer.measure_legibility(sample, quarter_turns=0)
    if upright >= UPRIGHT_CONFIDENCE:
        return page
    inverted = recognizer.measure_legibility(sample, quarter_turns=2)
    if max(upright, inverted) < MIN_TEXT_CONFIDENCE:
        return None
    if inverted > upright:
        return segment_page(np.ascontiguousarray(np.rot90(color, 2)), glyph_height)
    return page


def segment_page(color: Pixels, glyph_height: float) -> Page:
    ink = extract_ink(convert_to_gray(color), glyph_height)
    strokes = binarize_ink(ink, glyph_height)
    rules = find_rules(strokes, glyph_height)
    rule_mask = rules.horizontal | rules.vertical
    glyphs = select_glyphs(strokes, rule_mask, glyph_height)
    separators = add_edges(rules, color, glyphs, glyph_height)
    boxes = find_line_boxes(glyphs, separators, glyph_height)
    if len(boxes) > MAX_LINE_COUNT:
        return Page(color, [], separators, is_sideways=False)
    ink[apply_dilation(rule_mask, 3, 3) > glyphs] = 0
    return Page(
        color, crop_lines(boxes, ink, separators), separators, _is_sideways(glyphs, glyph_height)
    )


def _is_sideways(glyphs: Pixels, glyph_height: float) -> bool:
    """Return whether closing the letter spacing forms more vertical words than horizontal ones."""
    spacing, word_length = 0.4 * glyph_height, 2.5 * glyph_height
    horizontal = apply_opening(apply_closing(glyphs, spacing, 1), word_length, 1)
    vertical = apply_opening(apply_closing(glyphs, 1, spacing), 1, word_length)
    return bool(np.count_nonzero(vertical) > np.count_nonzero(horizontal))


def _sample_lines(lines: list[LineImage]) -> list[LineImage]:
    """Return tall lines of a word or two, which are legible and quick to read."""
    words = [line for line in lines if 3 < line.box.x.length / line.box.y.length < 12]
    words.sort(key=lambda line: line.box.y.length, reverse=True)
    step = max(1, len(words) // (2 * ORIENTATION_SAMPLE_SIZE))
    return words[::step][:ORIENTATION_SAMPLE_SIZE]
