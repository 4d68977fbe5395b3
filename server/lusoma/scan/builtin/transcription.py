"""Turns an image into a sheet of recognised text lines."""

import re
from itertools import groupby
from statistics import fmean

from lusoma.scan.builtin.geometry import Box, enclose_spans
from lusoma.scan.builtin.imaging.morphology import Pixels
from lusoma.scan.builtin.imaging.page import prepare_page
from lusoma.scan.builtin.imaging.recognition import TextRecognizer
from lusoma.scan.builtin.imaging.segmentation import LineImage
from lusoma.scan.builtin.imaging.separators import Separators
from lusoma.scan.builtin.layout.sheet import Sheet
from lusoma.scan.builtin.layout.time_labels import resembles_time
from lusoma.scan.builtin.text import TextLine, Word

# A stack of upright lines, read as one rotated word, stays below this confidence.
MIN_ROTATED_CONFIDENCE = 55
# In line heights: into the rows above and below.
RULE_SEARCH_DISTANCE = 3

# Punctuation, or the piece of a rule that was read as a letter.
_MARK_PATTERN = re.compile(r"[\W_]*(?:[Iil]\b[\W_]*)*")


def transcribe_image(color: Pixels, recognizer: TextRecognizer) -> Sheet | None:
    """Return the text and the separators of the RGB image `color`, or None if it has no text."""
    page = prepare_page(color, recognizer)
    if page is None:
        return None
    lines = recognizer.read_lines(page.lines, probes=page.probes, is_time=resembles_time)
    lines = _resolve_rotated_words(lines, page.lines)
    lines = [part for line in lines for part in _split_at_bars(line, page.separators)]
    lines = [line for line in lines if not _MARK_PATTERN.fullmatch(line.text)]
    return Sheet(lines, page.separators, page.color) if lines else None


def _resolve_rotated_words(lines: list[TextLine], images: list[LineImage]) -> list[TextLine]:
    """Keep either a rotated word or the upright readings of its parts, whichever is legible."""
    pairs = list(zip(lines, images, strict=True))
    resolved = [line for line, image in pairs if not image.is_vertical]
    for word in (line for line, image in pairs if image.is_vertical):
        parts = [line for line in resolved if word.box.contains_center(line.box)]
        upright_confidence = fmean([line.confidence for line in parts] or [0])
        if len(word.text) > 2 and word.confidence > max(upright_confidence, MIN_ROTATED_CONFIDENCE):
            resolved = [line for line in resolved if line not in parts] + [word]
    return resolved


def _split_at_bars(line: TextLine, separators: Separators) -> list[TextLine]:
    """Split `line` where a piece of a vertical rule was read as a word."""
    surroundings = line.box.y.expand(RULE_SEARCH_DISTANCE * line.box.y.length)

    def is_rule(word: Word) -> bool:
        return word.text == "|" and bool(
            separators.vertical[Box(word.x.expand(3), surroundings).slices].any()
        )

    parts = [tuple(words) for is_bar, words in groupby(line.words, is_rule) if not is_bar]
    if parts == [line.words]:
        return [line]
    return [
        TextLine(
            words,
            Box(enclose_spans(word.x for word in words).expand(1), line.box.y),
            line.stroke_width,
        )
        for words in parts
    ]
