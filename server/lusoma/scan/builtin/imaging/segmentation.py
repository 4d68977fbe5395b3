"""Groups glyphs into text lines and crops them. Sizes are in glyph heights."""

from dataclasses import dataclass

import numpy as np

from lusoma.scan.builtin.geometry import (
    Box,
    Span,
    enclose_boxes,
    enclose_spans,
    find_runs,
)
from lusoma.scan.builtin.imaging.components import (
    Integers,
    enclose_groups,
    find_components,
    label_points,
    list_boxes,
    stack_bounds,
)
from lusoma.scan.builtin.imaging.ink import estimate_text_contrast
from lusoma.scan.builtin.imaging.morphology import (
    Pixels,
    apply_closing,
    apply_dilation,
    as_pixels,
)
from lusoma.scan.builtin.imaging.separators import Separators

MIN_LINE_HEIGHT = 0.42
# Several glyphs in a row are small print down to this height, whatever the size of other text.
MIN_WORD_PIXELS = 6
MAX_GLYPH_HEIGHT = 6.0
# As shares of the usual glyph's contrast. Fainter marks are noise, or pieces of a faint rule.
MIN_CONTRAST = 0.2
MIN_THIN_CONTRAST = 0.33
# Each glyph reaches this share of its own height to both sides: across a space, not a column gap.
GLYPH_REACH = 0.6
# A pixel row with less than this share of a line's typical ink separates two touching lines.
LINE_GAP_DENSITY = 0.25
# The height of a rotated word of three letters, divided by its width.
MIN_ROTATED_ASPECT = 2.0


@dataclass(frozen=True)
class LineImage:
    box: Box
    # Ink contrast inside `crop_box`, which adds a margin to `box`.
    ink: Pixels
    crop_box: Box
    is_vertical: bool


@dataclass(frozen=True)
class Glyphs:
    mask: Pixels
    # In the format of `Components.bounds`.
    bounds: Integers


def select_glyphs(ink: Pixels, strokes: Pixels, rule_mask: Pixels, glyph_height: float) -> Glyphs:
    """Return `strokes` without rules, fragments of rules, specks and pictures."""
    components = find_components(as_pixels(strokes > rule_mask))
    widths, heights, areas = components.widths, components.heights, components.areas
    contrasts = components.compute_means(ink)
    is_letter_sized = np.minimum(widths, heights) > 0.5 * glyph_height
    usual_contrast = estimate_text_contrast(contrasts[is_letter_sized])
    is_thin = np.minimum(widths, heights) < 0.3 * glyph_height
    is_faint = contrasts < usual_contrast * np.where(is_thin, MIN_THIN_CONTRAST, MIN_CONTRAST)
    touches_rule = components.compute_means(apply_dilation(rule_mask, 3, 3)) > 0
    is_fragment = is_faint | (
        touches_rule & (np.minimum(widths, heights) <= 2) & (areas < glyph_height)
    )
    is_horizontal_bar = (widths > 2 * glyph_height) & (heights < MIN_WORD_PIXELS)
    is_vertical_bar = (heights > 1.7 * glyph_height) & (heights > 10 * widths)
    is_gutter = (
        (heights > 2.5 * glyph_height) & (heights > 3 * widths) & (areas > 0.75 * widths * heights)
    )
    is_frame = (heights > 2 * glyph_height) & (areas < 0.12 * widths * heights)
    is_glyph = (
        (heights < MAX_GLYPH_HEIGHT * glyph_height)
        & (areas > 2)
        & ~(is_fragment | is_horizontal_bar | is_vertical_bar | is_gutter | is_frame)
    )
    return Glyphs(components.draw_mask(is_glyph), components.bounds[is_glyph])


def find_line_boxes(glyphs: Glyphs, separators: Separators, glyph_height: float) -> list[Box]:
    """Return a box for each horizontal run of `glyphs` that no separator crosses."""
    bounds = _split_touching_lines(glyphs.bounds, glyphs.mask, glyph_height)
    lefts, _, tops, bottoms = bounds.T
    heights = bottoms - tops
    bands = _draw_bands(bounds, separators, glyph_height)
    count, labels = label_points(bands, (tops + bottoms) // 2, lefts)
    tall_counts = np.bincount(labels, heights >= MIN_LINE_HEIGHT * glyph_height, count)
    legible_counts = np.bincount(labels, heights >= MIN_WORD_PIXELS, count)
    lines = enclose_groups(bounds, labels, count)[(tall_counts > 0) | (legible_counts > 1)]
    return _merge_overlapping(list_boxes(_split_touching_lines(lines, glyphs.mask, glyph_height)))


def crop_lines(
    boxes: list[Box], ink: Pixels, glyphs: Pixels, separators: Separators, glyph_height: float
) -> list[LineImage]:
    """Crop each of `boxes`, and also each stack of them that could be a rotated word."""

    rotated: list[Box] = []
    for box in sorted(filter(_is_narrow, boxes), key=lambda box: -box.x.length):
        if box.x.length < 0.55 * glyph_height or any(word.contains_center(box) for word in rotated):
            continue
        outline = _extend_vertically(box, glyphs, separators)
        parts = [
            other
            for other in boxes
            if outline.y.contains(other.y.center) and outline.x.measure_overlap(other.x) > 0
        ]
        outline = enclose_boxes([outline, *parts])
        if outline.y.length > MIN_ROTATED_ASPECT * outline.x.length:
            rotated.append(outline)
    return [_crop_line(box, ink, is_vertical=False) for box in boxes] + [
        _crop_line(box, ink, is_vertical=True) for box in rotated
    ]


def _draw_bands(bounds: Integers, separators: Separators, glyph_height: float) -> Pixels:
    """Return a mask of each glyph's middle third, widened by its reach and cut at separators."""
    lefts, rights, tops, bottoms = bounds.T
    reaches = GLYPH_REACH * np.maximum(bottoms - tops, 0.8 * glyph_height)
    insets = (bottoms - tops) // 3
    widened = np.column_stack((lefts - reaches, rights + reaches, tops + insets, bottoms - insets))
    bands = np.zeros_like(separators.vertical)
    for left, right, top, bottom in widened.round().clip(0).astype(int).tolist():
        bands[top:bottom, left:right] = 1
    bands = as_pixels(bands > separators.vertical)
    for left, right, top, bottom in bounds.tolist():
        bands[(top + bottom) // 2, left:right] = 1
    return bands


def _extend_vertically(box: Box, glyphs: Pixels, separators: Separators) -> Box:
    """Extend the rotated word `box` over the glyphs that were too flat to count as lines."""
    column = apply_closing(
        glyphs[:, box.x.low : box.x.high].max(axis=1, keepdims=True), 1, 0.6 * box.x.length
    ).any(axis=1)
    runs = find_runs(column & (separators.horizontal[:, box.x.center] == 0))
    return Box(box.x, enclose_spans([box.y, *(run for run in runs if run.is_aligned_with(box.y))]))


def _merge_overlapping(boxes: list[Box]) -> list[Box]:
    """Join the parts of a line that overlap, and drop detached descenders."""
    finished: list[Box] = []
    active: list[Box] = []
    for box in sorted(boxes, key=lambda box: box.x.low):
        finished += [other for other in active if other.x.high <= box.x.low]
        active = [other for other in active if other.x.high > box.x.low]
        for index, other in enumerate(active):
            shorter, taller = sorted((box.y.length, other.y.length))
            if other.y.is_aligned_with(box.y) and taller < 1.5 * shorter:
                active[index] = enclose_boxes((other, box))
                break
            if other.y.measure_overlap(box.y) > box.y.length / 4 and other.x.high > box.x.high:
                break
        else:
            active.append(box)
    return finished + active


def _is_narrow(box: Box) -> bool:
    return box.x.length < 2.5 * box.y.length


def _split_touching_lines(bounds: Integers, glyphs: Pixels, glyph_height: float) -> Integers:
    """Return `bounds`, with each row that spans several text lines replaced by one for each."""
    lefts, rights, tops, bottoms = bounds.T
    is_tall = (bottoms - tops >= 1.9 * glyph_height) & (rights - lefts >= bottoms - tops)
    parts = (_split_at_line_gap(box, glyphs, glyph_height) for box in list_boxes(bounds[is_tall]))
    return np.vstack((bounds[~is_tall], *parts))


def _split_at_line_gap(box: Box, glyphs: Pixels, glyph_height: float) -> Integers:
    margin = round(0.7 * glyph_height)
    profile = glyphs[box.slices].sum(axis=1)
    row = margin + int(profile[margin:-margin].argmin())
    if profile[row] > LINE_GAP_DENSITY * min(profile[:row].mean(), profile[row:].mean()):
        return stack_bounds([box])
    parts = []
    for span in (Span(box.y.low, box.y.low + row), Span(box.y.low + row, box.y.high)):
        rows, columns = np.nonzero(glyphs[Box(box.x, span).slices])
        rows, columns = rows + span.low, columns + box.x.low
        parts.append((columns.min(), columns.max() + 1, rows.min(), rows.max() + 1))
    return _split_touching_lines(np.array(parts), glyphs, glyph_height)


def _crop_line(box: Box, ink: Pixels, *, is_vertical: bool) -> LineImage:
    crop_box = Box(box.x.expand(3), box.y.expand(2))
    return LineImage(box, ink[crop_box.slices].copy(), crop_box, is_vertical)
