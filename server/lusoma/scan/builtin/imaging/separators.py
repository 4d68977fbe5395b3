"""Finds what separates cells: printed rules, and the edges of fills. Sizes are in glyph heights."""

from dataclasses import dataclass

import cv2
import numpy as np

from lusoma.scan.builtin.imaging.ink import estimate_noise
from lusoma.scan.builtin.imaging.morphology import (
    Pixels,
    apply_closing,
    apply_dilation,
    apply_opening,
    as_pixels,
    label_components,
)

# Longer than the strokes of a heading's glyphs.
MIN_RULE_LENGTH = 5.0
# A vertical rule may be as short as one row when it meets a horizontal rule.
MIN_JOINED_RULE_LENGTH = 1.9
# A longer run that is thicker than this is a blurred word.
MAX_RULE_THICKNESS = 0.55
MIN_EDGE_LENGTH = 2.0
# Gray levels across an edge. Alternating row fills differ by as little as this.
MIN_EDGE_CONTRAST = 3
# JPEG ringing reaches this far from a glyph.
GLYPH_MARGIN = 0.35
# Separators are thickened so that a slightly bent one still covers one pixel row or column.
SEPARATOR_THICKNESS = 0.3


@dataclass(frozen=True)
class Separators:
    """Masks that hold 1 on horizontal and on vertical separators."""

    horizontal: Pixels
    vertical: Pixels


def find_rules(strokes: Pixels, glyph_height: float) -> Separators:
    """Return the parts of the binary image `strokes` that are printed rules."""
    # Thickening first keeps a thin rule whole where it steps to the next pixel row or column.
    runs = apply_opening(apply_dilation(strokes, 1, 3), MIN_RULE_LENGTH * glyph_height, 1)
    horizontal = _discard_word_runs(runs, strokes, glyph_height)
    labels, statistics = label_components(
        apply_opening(apply_dilation(strokes, 3, 1), 1, MIN_JOINED_RULE_LENGTH * glyph_height)
    )
    is_rule = statistics[:, cv2.CC_STAT_HEIGHT] >= MIN_RULE_LENGTH * glyph_height
    is_rule[labels[horizontal > 0]] = True
    is_rule[0] = False
    return Separators(horizontal, as_pixels(is_rule.take(labels)))


def add_edges(rules: Separators, color: Pixels, glyphs: Pixels, glyph_height: float) -> Separators:
    """Extend `rules` by the faint rules and fill edges of `color` that lie outside `glyphs`."""
    margin = 2 * GLYPH_MARGIN * glyph_height
    text = apply_dilation(apply_closing(glyphs, glyph_height, 1), margin, margin)
    thickness = SEPARATOR_THICKNESS * glyph_height
    horizontal = _find_horizontal_edges(color, text, glyph_height)
    vertical = _transpose(_find_horizontal_edges(_transpose(color), _transpose(text), glyph_height))
    return Separators(
        apply_dilation(rules.horizontal | horizontal, 1, thickness),
        apply_dilation(rules.vertical | vertical, thickness, 1),
    )


def _discard_word_runs(runs: Pixels, strokes: Pixels, glyph_height: float) -> Pixels:
    """Drop the horizontal runs that are touching glyphs, which have strokes along most of them."""
    labels, statistics = label_components(runs)
    rules = runs.copy()
    for label, (left, top, width, height, area) in enumerate(statistics[1:].tolist(), start=1):
        if width > 4 * MIN_RULE_LENGTH * glyph_height:
            continue
        region = np.s_[max(0, top - 1) : top + height + 1, left : left + width]
        run = as_pixels(labels[region] == label)
        attached_strokes = (apply_dilation(run, 1, 3) - run) & strokes[region]
        is_thick = area / width > MAX_RULE_THICKNESS * glyph_height
        is_solid = (run & strokes[region]).sum(axis=1).max() >= width - 2
        if (attached_strokes.any(axis=0).mean() > 0.25 or is_thick) and not is_solid:
            rules[region] -= run
    return rules


def _transpose(image: Pixels) -> Pixels:
    return as_pixels(cv2.transpose(image))


def _find_horizontal_edges(color: Pixels, text: Pixels, glyph_height: float) -> Pixels:
    # Averaging along the edge suppresses noise and keeps the edge's contrast.
    averaged = cv2.blur(color, (int(glyph_height) | 1, 1))
    gradient = cv2.morphologyEx(averaged, cv2.MORPH_GRADIENT, np.ones((3, 1), np.uint8))
    contrast = as_pixels(cv2.cvtColor(gradient, cv2.COLOR_RGB2GRAY))
    is_edge = (contrast >= MIN_EDGE_CONTRAST + estimate_noise(contrast) // 2) & (text == 0)
    return apply_opening(as_pixels(is_edge), MIN_EDGE_LENGTH * glyph_height, 1)
