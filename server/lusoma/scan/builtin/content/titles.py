"""Picks the course's name from the phrases of a cell."""

import re
from collections.abc import Sequence

from lusoma.scan.builtin.content.phrases import Phrase, Role

# Strokes that are wider by this factor are bold or larger type.
EMPHASIS_RATIO = 1.16
# Thick strokes that are read with less confidence are an icon or a watermark.
MIN_EMPHASIS_CONFIDENCE = 60
# In line heights. A wider gap separates two fields.
MAX_LINE_GAP = 1.1

_OPEN_ENDING_PATTERN = re.compile(r"(?i)(\b(and|of|to|for|in|the|with)|[&/,-])$")
_CONTINUATION_PATTERN = re.compile(r"[a-z&]|(?i:lab|laboratory)\W*$|(\d|I{1,3}|IV)$")
_INITIALS_PATTERN = re.compile(r"[A-Z]{1,4}(?: ?[/,+] ?[A-Z]{1,4})*|(?:[A-Z][.,-] ?)+\w*.*")


def is_emphasized(phrase: Phrase, other: Phrase) -> bool:
    is_legible = phrase.line.confidence >= MIN_EMPHASIS_CONFIDENCE
    # The stroke width of two or three letters depends on which letters they are.
    is_short = min(len(phrase.line.text), len(other.line.text)) <= 3
    is_taller = phrase.line.box.y.length > 1.1 * other.line.box.y.length
    ratio = EMPHASIS_RATIO**2 if is_short and not is_taller else EMPHASIS_RATIO
    return is_legible and phrase.line.stroke_width > ratio * other.line.stroke_width


def group_paragraphs(phrases: Sequence[Phrase], cell_width: int) -> list[list[Phrase]]:
    """Group `phrases` so that each group is one field, which may wrap over several lines."""
    paragraphs: list[list[Phrase]] = []
    for phrase in phrases:
        if paragraphs and _is_continuation(paragraphs[-1], phrase, cell_width):
            paragraphs[-1].append(phrase)
        else:
            paragraphs.append([phrase])
    return paragraphs


def select_title(paragraphs: Sequence[list[Phrase]]) -> list[Phrase] | None:
    """Return the first paragraph of plain text, unless a later one is emphasised."""
    candidates = [
        paragraph
        for paragraph in paragraphs
        if paragraph[0].role is Role.TEXT and sum(map(str.isalpha, join_phrases(paragraph))) > 1
    ]
    for paragraph in candidates:
        if not any(is_emphasized(other[0], paragraph[0]) for other in candidates):
            return paragraph
    return None


def join_phrases(phrases: Sequence[Phrase]) -> str:
    return " ".join(phrase.text for phrase in phrases)


def _is_continuation(paragraph: list[Phrase], phrase: Phrase, cell_width: int) -> bool:
    role, previous = paragraph[0].role, paragraph[-1]
    upper, lower = previous.line.box, phrase.line.box
    is_next_line = (
        upper.y.center
        < lower.y.low
        < upper.y.high + MAX_LINE_GAP * max(upper.y.length, lower.y.length)
        and upper.x.measure_overlap(lower.x) > 0
    )
    if not is_next_line or role not in (Role.TEXT, Role.LECTURER):
        return False
    if role is Role.TEXT and _CONTINUATION_PATTERN.match(phrase.line.text):
        return True
    if phrase.role is not Role.TEXT:
        return False
    if _OPEN_ENDING_PATTERN.search(previous.line.text):
        return True
    if is_emphasized(phrase, previous) or is_emphasized(previous, phrase):
        return False
    if _INITIALS_PATTERN.fullmatch(phrase.text) or previous.text.isupper() != phrase.text.isupper():
        return False
    # The line was wrapped if its first word, a space and the cell's padding did not fit above.
    required_width = upper.x.length + phrase.line.words[0].x.length + 3 * upper.y.length
    return required_width > cell_width or " " not in previous.line.text
