"""Joins wrapped lines into fields, and picks the field that names the course."""

import re
from collections.abc import Sequence
from itertools import pairwise
from statistics import mean

from lusoma.scan.builtin.content.phrases import Phrase
from lusoma.scan.builtin.content.wording import Role
from lusoma.scan.builtin.geometry import Box
from lusoma.scan.builtin.text import enclose_lines

Paragraph = list[Phrase]

# Strokes that are wider by this factor are bold or larger type.
EMPHASIS_RATIO = 1.16
# Descenders alone make a line about 1.3 times as tall as a line of capitals.
LARGER_TYPE_RATIO = 1.5
# Thick strokes that are read with less confidence are an icon or a watermark.
MIN_EMPHASIS_CONFIDENCE = 60
# Lines of one field are at most this far apart: in line heights, and in the cell's closest spacing.
MAX_LINE_PITCH = 2.7
MAX_PITCH_RATIO = 1.45

_OPEN_ENDING_PATTERN = re.compile(r"(?i)(\b(and|of|to|for|in|the|with)|[&/,-])$")
_CONTINUATION_PATTERN = re.compile(r"[a-z]{2}|&|\(?(?i:lab|laboratory)\W*$|(\d|I{1,3}|IV)$")
_INITIALS_PATTERN = re.compile(r"[A-Z]{1,4}(?: ?[/,+] ?[A-Z]{1,4})*|(?:[A-Z][.,-] ?)+\w*.*")
_PERSON_PATTERN = re.compile(r"(?:[A-Z][a-z]{2,}|[A-Z]{1,3})(?: [A-Z][a-z]{3,}){1,2}")
# Words and endings that are common in the names of subjects and rare in those of people.
_SUBJECT_PATTERN = re.compile(
    r"(ics?|ions?|\w{3}ing|logy|ments?|ences?|ures?|[st]is|[tio]ry|ity|phy|ical|onal|ware|systems?)\b"
    r"|\b(and|of|to|for|in|data|design|law|maths?|english|skills|studies|project|web|computer"
    r"|networks?|methods|algebra|calculus|algorithms|business|language|seminar)\b",
    re.IGNORECASE,
)


def is_emphasized(phrase: Phrase, other: Phrase) -> bool:
    is_legible = phrase.line.confidence >= MIN_EMPHASIS_CONFIDENCE
    # The stroke width of two or three letters depends on which letters they are.
    is_short = min(len(phrase.line.text), len(other.line.text)) <= 3
    is_taller = phrase.line.box.y.length > 1.1 * other.line.box.y.length
    ratio = EMPHASIS_RATIO**2 if is_short and not is_taller else EMPHASIS_RATIO
    return is_legible and phrase.line.stroke_width > ratio * other.line.stroke_width


def resembles_subject(text: str) -> bool:
    return bool(_SUBJECT_PATTERN.search(text))


def resembles_person(text: str) -> bool:
    return bool(_PERSON_PATTERN.fullmatch(text)) and not resembles_subject(text)


def group_paragraphs(phrases: Sequence[Phrase], cell_width: int) -> list[Paragraph]:
    """Group `phrases` so that each group is one field, which may wrap over several lines."""
    spans = [phrase.line.box.y for phrase in phrases]
    pitches = [
        lower.low - upper.low for upper, lower in pairwise(spans) if lower.low >= upper.high - 2
    ]
    max_pitch = MAX_PITCH_RATIO * min(pitches, default=cell_width)
    paragraphs: list[Paragraph] = []
    for phrase in phrases:
        if (
            paragraphs
            and _is_next_line(paragraphs[-1][-1].line.box, phrase.line.box, max_pitch)
            and _is_continuation(paragraphs[-1], phrase, cell_width)
        ):
            paragraphs[-1].append(phrase)
        else:
            paragraphs.append([phrase])
    return paragraphs


def select_title(paragraphs: Sequence[Paragraph], cell: Box) -> Paragraph | None:
    """Return the first paragraph of plain text, unless another has more marks of a title."""
    candidates = [
        paragraph
        for paragraph in paragraphs
        if paragraph[0].role is Role.TEXT and re.search(r"[A-Za-z]\W?\w", join_phrases(paragraph))
    ]

    def score_title(paragraph: Paragraph) -> float:
        first, lines = paragraph[0], [phrase.line for phrase in paragraph]
        others = [other for other in candidates if other is not paragraph]
        # In "CS-Dr. Okello" the text before the lecturer is a department.
        is_prefix = any(
            item[0].role is Role.LECTURER and item[0].line is first.line for item in paragraphs
        )
        span = enclose_lines(lines).y
        # Timetable generators centre the subject and print the other fields at the cell's edges.
        is_centered = abs(span.center - cell.y.center) < 0.1 * cell.y.length and all(
            span.measure_overlap(enclose_lines(item.line for item in other).y)
            < -first.line.box.y.length
            for other in others
        )
        return (
            resembles_subject(join_phrases(paragraph))
            + is_centered
            - 1.5 * any(is_emphasized(other[0], first) for other in others)
            - 3
            * (
                mean(line.confidence for line in lines) < MIN_EMPHASIS_CONFIDENCE
                and first.text.islower()
            )
            - first.text.islower()
            - 0.5 * is_prefix
        )

    return max(candidates, key=score_title, default=None)


def join_phrases(phrases: Sequence[Phrase]) -> str:
    return " ".join(phrase.text for phrase in phrases)


def _is_next_line(upper: Box, lower: Box, max_pitch: float) -> bool:
    max_pitch = min(max_pitch, MAX_LINE_PITCH * max(upper.y.length, lower.y.length))
    return (
        upper.y.center < lower.y.low < upper.y.low + max_pitch
        and upper.x.measure_overlap(lower.x) > 0
    )


def _is_continuation(paragraph: Paragraph, phrase: Phrase, cell_width: int) -> bool:
    role, previous = paragraph[0].role, paragraph[-1]
    if role is Role.TEXT and _CONTINUATION_PATTERN.match(phrase.line.text):
        return not (previous.text.isupper() and phrase.text.islower())
    if role not in (Role.TEXT, Role.LECTURER) or phrase.role is not Role.TEXT:
        return False
    if _OPEN_ENDING_PATTERN.search(previous.line.text):
        return True
    is_larger = phrase.line.box.y.length > LARGER_TYPE_RATIO * previous.line.box.y.length
    if is_larger or is_emphasized(phrase, previous) or is_emphasized(previous, phrase):
        return False
    if _INITIALS_PATTERN.fullmatch(phrase.text) or previous.text.isupper() != phrase.text.isupper():
        return False
    if role is Role.LECTURER and (len(paragraph) > 1 or resembles_subject(phrase.text)):
        return False

    if resembles_person(phrase.text) and resembles_subject(join_phrases(paragraph)):
        return False
    # The line was wrapped if its first word, a space and the cell's padding did not fit above.
    upper = previous.line.box
    required_width = upper.x.length + phrase.line.words[0].x.length + 3 * upper.y.length
    return required_width > cell_width or resembles_subject(phrase.text)
