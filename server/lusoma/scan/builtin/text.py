"""Recognised text and its position on the page."""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from functools import cached_property

from lusoma.scan.builtin.geometry import Box, Span, enclose_boxes

# Tesseract's readings below this confidence are often wrong.
RELIABLE_CONFIDENCE = 85


@dataclass(frozen=True, slots=True)
class Word:
    text: str
    x: Span
    confidence: float


@dataclass(frozen=True, eq=False)
class TextLine:
    words: tuple[Word, ...]
    box: Box
    # In pixels. It grows with both the size and the weight of the type.
    stroke_width: float
    # Results of further recognition passes over the same pixels.
    alternatives: tuple[str, ...] = ()

    @cached_property
    def text(self) -> str:
        return " ".join(word.text for word in self.words)

    @cached_property
    def confidence(self) -> float:
        return compute_confidence(self.words)

    @property
    def is_reliable(self) -> bool:
        return self.confidence >= RELIABLE_CONFIDENCE

    def move_to(self, box: Box) -> "TextLine":
        offset = box.x.low - self.box.x.low
        words = (
            replace(word, x=Span(word.x.low + offset, word.x.high + offset)) for word in self.words
        )
        return replace(self, words=tuple(words), box=box)


def compute_confidence(words: tuple[Word, ...]) -> float:
    """Return the mean confidence per character, from 0 to 100."""
    character_count = sum(len(word.text) for word in words)
    return sum(word.confidence * len(word.text) for word in words) / max(character_count, 1)


def group_rows(lines: Iterable[TextLine]) -> list[list[TextLine]]:
    """Group `lines` that share a baseline, top to bottom and left to right."""
    rows: list[list[TextLine]] = []
    for line in sorted(lines, key=lambda line: line.box.y.center):
        if rows and rows[-1][0].box.y.is_aligned_with(line.box.y):
            rows[-1].append(line)
        else:
            rows.append([line])
    return [sorted(row, key=lambda line: line.box.x.low) for row in rows]


def sort_lines(lines: Iterable[TextLine]) -> list[TextLine]:
    """Return `lines` in reading order."""
    return [line for row in group_rows(lines) for line in row]


def select_row(lines: Iterable[TextLine], band: Span) -> list[TextLine]:
    """Return those of `lines` whose vertical centre is in `band`, in reading order."""
    return sort_lines(line for line in lines if band.contains(line.box.y.center))


def join_lines(lines: Iterable[TextLine]) -> str:
    return " ".join(line.text for line in sort_lines(lines))


def enclose_lines(lines: Iterable[TextLine]) -> Box:
    return enclose_boxes(line.box for line in lines)
