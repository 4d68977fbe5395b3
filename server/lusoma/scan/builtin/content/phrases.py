"""Splits the lines of a cell into phrases, and classifies each by its wording."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace

from rapidfuzz import fuzz

from lusoma.scan.builtin.content.codes import Code, find_codes
from lusoma.scan.builtin.content.wording import (
    Role,
    classify_text,
    clean_text,
    introduces_room,
    split_fields,
)
from lusoma.scan.builtin.layout.clock_times import extract_time_range
from lusoma.scan.builtin.text import TextLine, compute_confidence


@dataclass(frozen=True)
class Phrase:
    text: str
    role: Role
    line: TextLine
    code: Code | None = None

    @property
    def confidence(self) -> float:
        """Tesseract's confidence in those words of the line that make up this phrase."""
        words = (word for word in self.line.words if fuzz.partial_ratio(word.text, self.text) > 70)
        return compute_confidence(tuple(words) or self.line.words)


_BATCH_PATTERN = re.compile(
    r"(?:^|(?<=[ /,]))((?:(?i:div|batch)[- ])?[A-HS](?:\d|[Il](?=[-:] ?\w{2})) ?[-:] ?)"
    r"(?=[A-Za-z]{2})"
)
_TRAILING_BATCH_PATTERN = re.compile(r"(\w[^|/,]*?)(?: ?- ?| \d?)([A-D][1-4Il])(?: ?[|/,]|$)")
_STRAY_MARK_PATTERN = re.compile(r"\W*(?:[a-z]{1,2}|[A-Z])\W*")
_BRACKET_PATTERN = re.compile(r"[(\[{]([^()\[\]{}]*)(?:[)\]}]|$)")


def split_phrases(lines: Sequence[TextLine]) -> list[Phrase]:
    phrases = []
    for text, line in _join_continued_lines(lines):
        text = _move_batches_forward(extract_time_range(text)[1])
        position = 0
        for code in find_codes(text):
            before = text[position : code.start]
            if not introduces_room(before):
                phrases += _split_brackets(before.rstrip("(["), line)
                phrases.append(Phrase(code.text, Role.CODE, line, code))
                position = code.end
        phrases += _split_brackets(text[position:], line)
    return [phrase for phrase in phrases if any(map(str.isalnum, phrase.text))]


def _move_batches_forward(text: str) -> str:
    """Rewrite "AI Lab B1 / Maths-B2" as "B1-AI Lab B2-Maths". A lone "Lab B1" is a room."""
    if len(_TRAILING_BATCH_PATTERN.findall(text)) > 1 or re.search(r"(?i)lab ?- ?[A-D]", text):
        return _TRAILING_BATCH_PATTERN.sub(r"\2-\1 ", text)
    return text


def _join_continued_lines(lines: Sequence[TextLine]) -> list[tuple[str, TextLine]]:
    """Join a line to the previous one where a code, a bracket or a batch was wrapped."""
    joined: list[tuple[str, TextLine]] = []
    for line in lines:
        if _STRAY_MARK_PATTERN.fullmatch(line.text) and not line.is_reliable:
            continue
        previous, first_line = joined[-1] if joined else ("", line)
        is_below = first_line.box.x.is_aligned_with(line.box.x)
        # Justified text has gaps that split a row into several lines.
        is_beside = first_line.box.y.is_aligned_with(line.box.y)
        is_wrapped_code = re.fullmatch(r"[A-Z]{2,5}-?", previous) and re.match(
            r"\d{3,4}[A-Z]?\b(?![:.]\d)", line.text
        )
        if previous.count("(") > previous.count(")") and ")" in line.text:
            space = "" if line.text.isupper() and len(line.text) <= 3 else " "
            joined[-1] = (previous + space + line.text, first_line)
        elif re.search(r"\b[A-H]\d-$", previous) or _is_broken_code(previous, line.text):
            joined[-1] = (previous + line.text, first_line)
        elif is_wrapped_code and (is_below or is_beside) and _is_leading_line(first_line, lines):
            joined[-1] = (f"{previous} {line.text}", first_line)
        else:
            readings = (line.text, *line.alternatives)
            joined.append((next(filter(_starts_with_code, readings), line.text), line))
    return joined


def _is_broken_code(upper: str, lower: str) -> bool:
    """Return whether a list such as "CSC1100/CSC1201" wraps in the middle of its last code."""
    codes = find_codes(upper + lower)
    return (
        " " not in upper
        and len(codes) > 1
        and codes[-1].start < len(upper) < codes[-1].end
        and len(codes[0].text) == len(codes[-1].text)
    )


def _starts_with_code(text: str) -> bool:
    return any(code.start <= 1 and len(code.text) > 4 for code in find_codes(text))


def _is_leading_line(line: TextLine, lines: Sequence[TextLine]) -> bool:
    """Return whether only smaller print precedes `line`."""
    earlier = lines[: lines.index(line)]
    return all(other.box.y.length < 0.8 * line.box.y.length for other in earlier)


def _split_brackets(text: str, line: TextLine) -> list[Phrase]:
    phrases: list[Phrase] = []
    for index, part in enumerate(_BRACKET_PATTERN.split(text)):
        if index % 2 == 0:
            # After a bracket, a slash starts another class.
            for piece in part.split("/") if index else [part]:
                phrases += _split_batches(piece, line)
        elif part.strip().lower() == "lab" and phrases:
            phrases[-1] = replace(phrases[-1], text=f"{phrases[-1].text} ({part})")
        else:
            role = classify_text(part)
            phrases.append(
                Phrase(clean_text(part), Role.BRACKETED if role is Role.TEXT else role, line)
            )
    return phrases


def _split_batches(text: str, line: TextLine) -> list[Phrase]:
    phrases = []
    for index, part in enumerate(_BATCH_PATTERN.split(text)):
        if index % 2:
            phrases.append(Phrase(part, Role.BATCH, line))
        else:
            phrases += [
                Phrase(clean_text(field), classify_text(field), line)
                for field in split_fields(part)
            ]
    return phrases
