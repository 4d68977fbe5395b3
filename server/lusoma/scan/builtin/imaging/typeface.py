"""Measures the properties of type that Tesseract does not report."""

import re

import numpy as np

from lusoma.scan.builtin.geometry import find_runs
from lusoma.scan.builtin.imaging.morphology import Pixels

MAX_ABBREVIATION_LENGTH = 5

_CAPITALS = str.maketrans("il|eb", "IIICD")


def measure_stroke_width(ink: Pixels) -> float:
    """Return twice the area of the strokes divided by their perimeter."""
    values = np.clip(ink.astype(np.float32) - 0.2 * ink.max(), 0, None)
    perimeter = np.hypot(*np.gradient(values)).sum()
    return float(2 * values.sum() / max(perimeter, 1))


def restore_capitals(text: str, ink: Pixels) -> str:
    """Correct the reading `text` of a short word whose glyphs in `ink` are equally tall.

    Such a word gives Tesseract no x-height, so it reads "CC" as "ce" and "OS" as "OSs".
    """
    if len(text) > MAX_ABBREVIATION_LENGTH or not re.fullmatch(r"[A-Z&|bceijklopsuvwxyz]+", text):
        return text
    strokes = ink > ink.max() * 0.6
    tops = [
        int(strokes[:, run.low : run.high].any(axis=1).argmax())
        for run in find_runs(strokes.any(axis=0))
    ]
    deduplicated = re.sub(r"(?<=C)c|(?<=O)o|(?<=S)s", "", text) if len(text) > len(tops) else text
    if len(deduplicated) != len(tops) or max(tops) - min(tops) > 0.1 * len(ink):
        return text
    return deduplicated.translate(_CAPITALS).upper()
