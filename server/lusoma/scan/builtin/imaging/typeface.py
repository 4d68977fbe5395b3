"""Measures the properties of type that Tesseract does not report."""

import re

import cv2
import numpy as np

from lusoma.scan.builtin.geometry import find_runs
from lusoma.scan.builtin.imaging.morphology import Pixels

MAX_ABBREVIATION_LENGTH = 5

# A wide first letter reaches over the next one.
_OVERHANG_PATTERN = re.compile(r"[MTW][a-z]+")
_CAPITALS = str.maketrans("il|eb", "IIICD")


def measure_stroke_width(ink: Pixels) -> float:
    """Return twice the area of the strokes divided by their perimeter."""
    values = np.maximum(ink.astype(np.float32) - 0.2 * int(ink.max()), 0)
    x_gradient, y_gradient = (cv2.Sobel(values, -1, dx, 1 - dx, ksize=1) for dx in (1, 0))
    perimeter = cv2.magnitude(x_gradient, y_gradient).sum() / 2
    return float(2 * values.sum() / max(perimeter, 1))


def restore_capitals(text: str, ink: Pixels) -> str:
    """Correct the reading `text` of a short word whose glyphs in `ink` are equally tall.

    Such a word gives Tesseract no x-height, so it reads "CC" as "ce" and "OS" as "OSs".
    """
    if len(text) > MAX_ABBREVIATION_LENGTH or not re.fullmatch(r"[A-Z&|bceijklopsuvwxyz]+", text):
        return text
    strokes = ink > ink.max(initial=0) * 0.6
    glyph_count = len(find_runs(strokes.any(axis=0)))
    deduplicated = (
        re.sub(r"(?<=C)c|(?<=O)o|(?<=S)s", "", text)
        if len(text) > max(glyph_count, 1.3 * ink.shape[1] / len(ink))
        else text
    )
    tops = [
        part.any(axis=1).argmax() for part in np.array_split(strokes, len(deduplicated), axis=1)
    ]
    if max(tops) - min(tops) > 0.1 * len(ink) or _OVERHANG_PATTERN.fullmatch(text):
        return text
    return deduplicated.translate(_CAPITALS).upper()
