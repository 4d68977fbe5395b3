"""Finds what separates cells: printed rules, and the edges of fills. Sizes are in glyph heights."""

from dataclasses import dataclass

import cv2
import numpy as np

from lusoma.scan.builtin.geometry import Box, Span
from lusoma.scan.builtin.imaging.components import find_components, list_boxes
from lusoma.scan.builtin.imaging.concurrency import run_concurrent_steps
from lusoma.scan.builtin.imaging.ink import estimate_noise
from lusoma.scan.builtin.imaging.morphology import (
    Pixels,
    apply_closing,
    apply_dilation,
    apply_opening,
    apply_row_opening,
    as_pixels,
    transpose_image,
)

# Longer than the strokes of a heading's glyphs.
MIN_RULE_LENGTH = 5.0
# A vertical rule may be as short as one row when it meets a horizontal rule.
MIN_JOINED_RULE_LENGTH = 1.9
# A longer run that is thicker than this is a blurred word.
MAX_RULE_THICKNESS = 0.55
MAX_WORD_LENGTH = 20
# In gray levels. Fainter rules are found as edges.
MIN_RULE_CONTRAST = 24
MIN_EDGE_LENGTH = 2.0
# Gray levels across an edge. Alternating row fills differ by as little as this.
MIN_EDGE_CONTRAST = 3
# JPEG ringing reaches this far from a glyph.
GLYPH_MARGIN = 0.35
# Edges that are nowhere farther apart than half a glyph, over this many such steps, are a texture.
TEXTURE_SAMPLE_COUNT = 7
# Separators are thickened so that a slightly bent one still covers one pixel row or column.
SEPARATOR_THICKNESS = 0.3


@dataclass(frozen=True)
class Separators:
    """Masks that hold 1 on horizontal and on vertical separators."""

    horizontal: Pixels
    vertical: Pixels


def find_rules(ink: Pixels, strokes: Pixels, glyph_height: float) -> Separators:
    """Return the printed rules of `ink`, whose binary form is `strokes`."""
    # Vertical rules are found in the transposed page, because operations on rows are faster.
    horizontal, vertical_runs = run_concurrent_steps(
        lambda: _find_horizontal_rules(ink, strokes, glyph_height),
        lambda: _find_runs(
            transpose_image(ink), transpose_image(strokes), MIN_JOINED_RULE_LENGTH * glyph_height
        ),
    )
    vertical = _select_vertical_rules(*vertical_runs, transpose_image(horizontal), glyph_height)
    return Separators(horizontal, transpose_image(vertical))


def find_edge_pixels(gray: Pixels, glyph_height: float) -> Separators:
    """Return where `gray` has a sharp horizontal or vertical edge, including those of text."""
    return Separators(
        _find_horizontal_edge_pixels(gray, glyph_height),
        transpose_image(_find_horizontal_edge_pixels(transpose_image(gray), glyph_height)),
    )


def add_edges(
    rules: Separators, edge_pixels: Separators, glyphs: Pixels, glyph_height: float
) -> Separators:
    """Extend `rules` by the runs of `edge_pixels` outside `glyphs`: faint rules and fill edges."""
    margin = 2 * GLYPH_MARGIN * glyph_height
    text = apply_dilation(apply_closing(glyphs, glyph_height, 1), margin, margin)
    length = MIN_EDGE_LENGTH * glyph_height
    thickness = SEPARATOR_THICKNESS * glyph_height

    def add_horizontal_edges() -> Pixels:
        edges = apply_row_opening(as_pixels(edge_pixels.horizontal > text), length)
        edges = _remove_texture(edges, glyph_height)
        return apply_dilation(rules.horizontal | edges, 1, thickness)

    def add_vertical_edges() -> Pixels:
        edges = apply_opening(as_pixels(edge_pixels.vertical > text), 1, length)
        edges = _remove_texture(edges, glyph_height)
        return apply_dilation(rules.vertical | edges, thickness, 1)

    return Separators(*run_concurrent_steps(add_horizontal_edges, add_vertical_edges))


def remove_underlines(separators: Separators, lines: list[Box], glyph_height: float) -> Separators:
    """Erase the underlines and highlights of `lines`, which end where their line ends."""
    horizontal = separators.horizontal.copy()
    margin = round(glyph_height)
    for line in lines:
        x, y = line.x.expand(margin), line.y.expand(0.7 * glyph_height)
        if separators.vertical[line.y.center, x.low : x.high].any():
            # The top and the bottom of a narrow block also end where its text ends.
            y = Span(line.y.center, line.y.high + margin // 2)
        region = horizontal[Box(x, y).slices]
        region[~(region[:, :margin].all(axis=1) | region[:, -margin:].all(axis=1))] = 0
    return Separators(horizontal, separators.vertical)


def _remove_texture(edges: Pixels, glyph_height: float) -> Pixels:
    """Drop the edges that fill an area, as the moiré pattern in a photo of a screen does."""
    step = max(1, int(glyph_height / 2))
    samples = np.ascontiguousarray(apply_dilation(edges, step, step)[::step, ::step])
    texture = apply_opening(samples, TEXTURE_SAMPLE_COUNT, TEXTURE_SAMPLE_COUNT)
    if not texture.any():
        return edges
    texture = apply_dilation(texture, 3 * TEXTURE_SAMPLE_COUNT, 3 * TEXTURE_SAMPLE_COUNT)
    mask = cv2.resize(texture, edges.shape[::-1], interpolation=cv2.INTER_NEAREST)
    return as_pixels(edges > mask)


def _find_horizontal_rules(ink: Pixels, strokes: Pixels, glyph_height: float) -> Pixels:
    length = MIN_RULE_LENGTH * glyph_height
    stroke_runs, faint_runs = _find_runs(ink, strokes, length)
    faint_rules = apply_row_opening(faint_runs, length)
    return _discard_word_runs(stroke_runs, strokes, glyph_height) | faint_rules


def _select_vertical_rules(
    stroke_runs: Pixels, faint_runs: Pixels, horizontal: Pixels, glyph_height: float
) -> Pixels:
    """Return the runs that are long or meet a `horizontal` rule. All masks are transposed."""
    faint_runs = apply_row_opening(faint_runs | horizontal, MIN_JOINED_RULE_LENGTH * glyph_height)
    components = find_components(stroke_runs | faint_runs)
    lengths = components.widths
    is_long = lengths >= MIN_RULE_LENGTH * glyph_height
    is_joined = components.compute_means(horizontal) > 0
    # A blurred, rotated word is a long run too, but a thick one.
    is_thin = components.areas < MAX_RULE_THICKNESS * glyph_height * lengths
    is_word = ~is_thin & (lengths < MAX_WORD_LENGTH * glyph_height)
    return components.draw_mask(is_joined | (is_long & ~is_word))


def _find_runs(ink: Pixels, strokes: Pixels, length: float) -> tuple[Pixels, Pixels]:
    """Return the horizontal runs of `length` pixels in `strokes`, and the faint ones in `ink`."""
    # Thickening first keeps a thin rule whole where it steps to the next pixel row.
    return (
        apply_row_opening(apply_dilation(strokes, 1, 3), length),
        _find_uniform_runs(apply_dilation(ink, 1, 3), length),
    )


def _find_uniform_runs(ink: Pixels, length: float) -> Pixels:
    """Return where `ink` is even along a run, as on a rule that is fainter than the text by it."""
    _, visible = cv2.threshold(ink, MIN_RULE_CONTRAST + estimate_noise(ink), 0, cv2.THRESH_TOZERO)
    return as_pixels(apply_row_opening(as_pixels(visible), length) > ink // 2)


def _discard_word_runs(runs: Pixels, strokes: Pixels, glyph_height: float) -> Pixels:
    """Drop the horizontal runs that are touching glyphs, which have strokes along most of them."""
    components = find_components(runs)
    is_rule = components.widths > MAX_WORD_LENGTH * glyph_height
    for index, box in enumerate(list_boxes(components.bounds)):
        if is_rule[index]:
            continue
        region = Box(box.x, box.y.expand(1)).slices
        run = runs[region]
        attached_strokes = (apply_dilation(run, 1, 3) - run) & strokes[region]
        is_thin = components.areas[index] < MAX_RULE_THICKNESS * glyph_height * box.x.length
        is_solid = (run & strokes[region]).sum(axis=1).max() >= box.x.length - 2
        is_rule[index] = is_thin and (is_solid or attached_strokes.any(axis=0).mean() < 0.25)
    return components.draw_mask(is_rule)


def _find_horizontal_edge_pixels(gray: Pixels, glyph_height: float) -> Pixels:
    # Averaging along the edge suppresses noise and keeps the edge's contrast.
    averaged = cv2.blur(gray, (int(glyph_height) | 1, 1))
    contrast = as_pixels(cv2.morphologyEx(averaged, cv2.MORPH_GRADIENT, np.ones((3, 1), np.uint8)))
    # The edge of a shadow is gradual, so removing wide gradients leaves the printed edges.
    contrast -= apply_opening(contrast, 1, glyph_height)
    return as_pixels(contrast >= MIN_EDGE_CONTRAST + estimate_noise(contrast) // 2)
