"""Turns an image into an upright page of cropped text lines and separators."""

from dataclasses import dataclass, field, replace

import cv2
import numpy as np

from lusoma.scan.builtin.geometry import Box, Span
from lusoma.scan.builtin.imaging.concurrency import run_concurrent_steps
from lusoma.scan.builtin.imaging.ink import binarize_ink
from lusoma.scan.builtin.imaging.morphology import (
    Pixels,
    apply_dilation,
    as_pixels,
    convert_to_gray,
)
from lusoma.scan.builtin.imaging.polarity import (
    estimate_backgrounds,
    estimate_polarity,
    refine_polarity,
)
from lusoma.scan.builtin.imaging.recognition import Reading, TextRecognizer
from lusoma.scan.builtin.imaging.segmentation import (
    LineImage,
    crop_lines,
    find_line_boxes,
    select_glyphs,
)
from lusoma.scan.builtin.imaging.separators import (
    Separators,
    add_edges,
    find_edge_pixels,
    find_rules,
    remove_underlines,
)
from lusoma.scan.builtin.imaging.straighten import estimate_homography, warp_image
from lusoma.scan.builtin.imaging.survey import survey_text
from lusoma.scan.builtin.text import RELIABLE_CONFIDENCE, compute_confidence

# The page is scaled until its typical glyph height, in pixels, is in this range.
MIN_GLYPH_HEIGHT = 16
MAX_GLYPH_HEIGHT = 22
# These two limits bound the memory and the time of one scan.
MAX_PAGE_PIXELS = 8_000_000
MAX_LINE_COUNT = 1500
QUARTER_TURN = np.array([[0.0, 1, 0], [-1, 0, 0], [0, 0, 1]])
ORIENTATION_SAMPLE_SIZE = 6
# Mean confidences: upside-down text never reaches the first, and a page that stays below the
# second in both half turns has no text.
UPRIGHT_CONFIDENCE = 80
MIN_TEXT_CONFIDENCE = 35
# Sideways text is segmented into single letters, and stays below this share of words.
HORIZONTAL_WORD_SHARE = 0.75


@dataclass(frozen=True)
class Page:
    color: Pixels
    lines: list[LineImage]
    separators: Separators
    # The readings of the lines that were sampled to orient the page, by each line's box.
    probes: dict[Box, Reading] = field(default_factory=dict)


def prepare_page(color: Pixels, recognizer: TextRecognizer) -> Page | None:
    """Straighten, scale, orient and segment the RGB image `color`. None means it has no text."""
    gray = convert_to_gray(color)
    survey, homography = run_concurrent_steps(
        lambda: survey_text(gray), lambda: estimate_homography(gray)
    )
    if survey is None:
        return None

    def segment_rotation(is_sideways: bool) -> Page:
        source_height = survey.glyph_width if is_sideways else survey.glyph_height
        straightened, scale = warp_image(
            color,
            QUARTER_TURN @ homography if is_sideways else homography,
            scale=min(max(source_height, MIN_GLYPH_HEIGHT), MAX_GLYPH_HEIGHT) / source_height,
            max_pixel_count=MAX_PAGE_PIXELS,
        )
        return segment_page(straightened, source_height * scale)

    page = segment_rotation(survey.is_sideways)
    if _measure_word_share(page) < HORIZONTAL_WORD_SHARE:
        page = max(page, segment_rotation(not survey.is_sideways), key=_measure_word_share)
    confidence, page = _turn_upright(page, recognizer)
    return page if confidence > MIN_TEXT_CONFIDENCE else None


def segment_page(color: Pixels, glyph_height: float) -> Page:
    gray = convert_to_gray(color)
    ink, edge_pixels = run_concurrent_steps(
        lambda: _extract_ink(gray, glyph_height), lambda: find_edge_pixels(gray, glyph_height)
    )
    strokes = binarize_ink(ink, glyph_height)
    rules = find_rules(ink, strokes, glyph_height)
    rule_mask = rules.horizontal | rules.vertical
    glyphs = select_glyphs(ink, strokes, rule_mask, glyph_height)
    separators = add_edges(rules, edge_pixels, glyphs.mask, glyph_height)
    boxes = find_line_boxes(glyphs, separators, glyph_height)
    if len(boxes) > MAX_LINE_COUNT:
        return Page(color, [], separators)
    separators = remove_underlines(separators, boxes, glyph_height)
    ink[apply_dilation(rule_mask, 3, 3) > glyphs.mask] = 0
    return Page(color, crop_lines(boxes, ink, glyphs.mask, separators, glyph_height), separators)


def _extract_ink(gray: Pixels, glyph_height: float) -> Pixels:
    backgrounds = estimate_backgrounds(gray, glyph_height)
    return backgrounds.extract_ink(refine_polarity(backgrounds, estimate_polarity(backgrounds)))


def _measure_word_share(page: Page) -> float:
    """Return the share of the text, by width, in lines that are as wide as a word."""
    boxes = [line.box for line in page.lines if not line.is_vertical]
    word_width = sum(box.x.length for box in boxes if box.x.length > 2 * box.y.length)
    return word_width / max(sum(box.x.length for box in boxes), 1)


def _turn_upright(page: Page, recognizer: TextRecognizer) -> tuple[float, Page]:
    """Return `page` or its half turn, whichever is more legible, with that legibility."""
    sample = _sample_lines(page.lines)
    probes = recognizer.probe_lines(sample[1::3], quarter_turns=0)
    if _measure_legibility(probes) < RELIABLE_CONFIDENCE:
        remaining = [line for line in sample if line.box not in probes]
        probes |= recognizer.probe_lines(remaining, quarter_turns=0)
    upright = _measure_legibility(probes)
    if upright < UPRIGHT_CONFIDENCE:
        inverted = _measure_legibility(recognizer.probe_lines(sample, quarter_turns=2))
        if inverted > upright:
            return inverted, _invert_page(page)
    return upright, replace(page, probes=probes)


def _measure_legibility(probes: dict[Box, Reading]) -> float:
    return sum(map(compute_confidence, probes.values())) / max(len(probes), 1)


def _invert_page(page: Page) -> Page:
    height, width = page.color.shape[:2]

    def invert_pixels(pixels: Pixels) -> Pixels:
        return as_pixels(cv2.rotate(pixels, cv2.ROTATE_180))

    def invert_box(box: Box) -> Box:
        return Box(
            Span(width - box.x.high, width - box.x.low),
            Span(height - box.y.high, height - box.y.low),
        )

    lines = [
        LineImage(
            invert_box(line.box),
            invert_pixels(line.ink),
            invert_box(line.crop_box),
            line.is_vertical,
        )
        for line in page.lines
    ]
    masks = page.separators.horizontal, page.separators.vertical
    return Page(invert_pixels(page.color), lines, Separators(*map(invert_pixels, masks)))


def _sample_lines(lines: list[LineImage]) -> list[LineImage]:
    """Return lines of a word or two that are clear, but not as large as a logo."""
    words = [line for line in lines if 2.5 < line.box.x.length / line.box.y.length < 12]
    words.sort(key=lambda line: line.box.y.length * int(line.ink.max()))
    typical = words[len(words) // 2 : len(words) - len(words) // 10]
    step = max(1, len(typical) // ORIENTATION_SAMPLE_SIZE)
    return typical[::step][-ORIENTATION_SAMPLE_SIZE:]
