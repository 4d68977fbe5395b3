"""Splits the phrases of a cell into courses with a code, a name, a room and a lecturer."""

import re
from collections.abc import Collection, Sequence
from dataclasses import dataclass, replace
from itertools import pairwise

from lusoma.scan.builtin.content.codes import find_codes
from lusoma.scan.builtin.content.phrases import Phrase
from lusoma.scan.builtin.content.titles import (
    Paragraph,
    group_paragraphs,
    is_emphasized,
    join_phrases,
    resembles_person,
    resembles_subject,
    select_title,
)
from lusoma.scan.builtin.content.wording import Role, clean_text, find_group_number, is_break
from lusoma.scan.builtin.geometry import Box
from lusoma.scan.builtin.layout.placement import ColumnKind


@dataclass(frozen=True)
class Course:
    # The printed code, or the name of a course that has none.
    label: str
    name: str | None = None
    lecturer: str | None = None
    room: str | None = None
    # Tesseract's confidence in the label.
    confidence: float = 100
    is_room_reliable: bool = True
    # The number of the student group that attends.
    group: str | None = None
    # A practical of one batch is never the continuation of a lecture.
    is_for_batch: bool = False


def parse_courses(phrases: list[Phrase], cell: Box, titles: Collection[str]) -> list[Course]:
    """Return each of the parallel courses of a cell. Other cells begin with one of `titles`."""
    courses = (_parse_course(part, cell) for part in _split_classes(phrases, titles))
    return [course for course in courses if course]


def parse_columns(columns: dict[ColumnKind, str]) -> list[Course]:
    """Return the course of a list's row, from the text under its headings."""
    fields = {kind: clean_text(text) or None for kind, text in columns.items()}
    label, name = fields.get("code") or fields.get("name"), fields.get("name")
    if label is None or is_break(label):
        return []
    if codes := find_codes(label):
        remainder = label[: codes[0].start].rstrip("([") + label[codes[0].end :].lstrip(")]")
        name = name if name and name != label else clean_text(remainder) or None
        label = codes[0].text
    return [Course(label, name, fields.get("lecturer"), fields.get("room"))]


def add_details(course: Course, columns: dict[ColumnKind, str]) -> Course:
    """Fill the room and the lecturer that `course` lacks from the `columns` beside its cell."""
    fields = {kind: clean_text(text) or None for kind, text in columns.items()}
    room, lecturer = course.room or fields.get("room"), course.lecturer or fields.get("lecturer")
    return replace(course, room=room, lecturer=lecturer)


def _split_classes(phrases: list[Phrase], titles: Collection[str]) -> list[list[Phrase]]:
    starts = [
        index
        for index, phrase in enumerate(phrases)
        if phrase.role is Role.CODE and not _is_cross_listing(phrases, index)
    ] or _find_uncoded_starts(phrases, titles)
    # Each class has as many phrases before its code as the first one has.
    cuts = [max(first + 1, second - starts[0]) for first, second in pairwise(starts)]
    return [phrases[start:stop] for start, stop in pairwise([0, *cuts, len(phrases)])]


def _find_uncoded_starts(phrases: list[Phrase], titles: Collection[str]) -> list[int]:
    """Return where each class begins in "A1-Physics A2-Biology" or "Physics (JO) Biology (KM)"."""
    batches = [index for index, phrase in enumerate(phrases) if phrase.role is Role.BATCH]
    annotated = [
        index
        for index, phrase in enumerate(phrases)
        if phrase.role is Role.TEXT
        and re.search(
            rf"(^|[/|,;)]) ?{re.escape(phrase.text)}(( [A-H]\d)? ?\(| ?- ?[A-D]\d\b)",
            clean_text(phrase.line.text),
        )
    ]
    familiar = [
        index
        for index, phrase in enumerate(phrases)
        if phrase.role is Role.TEXT and phrase.text in titles
        if index == 0 or phrases[index - 1].role in (Role.ROOM, Role.LECTURER)
    ]
    return batches or next((starts for starts in (annotated, familiar) if starts[:1] == [0]), [])


def _is_cross_listing(phrases: Sequence[Phrase], index: int) -> bool:
    """Return whether a code is a second one for the same class, as in "PHC1112 / PHX2124"."""
    if index == 0 or (previous := phrases[index - 1].code) is None:
        return False
    has_slash = "/" in phrases[index - 1].line.text
    return has_slash and not phrases[index].text.startswith(previous.prefix)


def _parse_course(phrases: list[Phrase], cell: Box) -> Course | None:
    code = next((phrase for phrase in phrases if phrase.role is Role.CODE), None)
    if code is None:
        if is_break(join_phrases(phrases)):
            return None
        phrases = _promote_abbreviation(phrases)
    paragraphs = group_paragraphs(phrases, cell.x.length)
    if code:
        # Fields after the code come first: what precedes it is often the student group.
        index = next(index for index, paragraph in enumerate(paragraphs) if code in paragraph)
        title = _select_name(code, paragraphs[:index], paragraphs[index + 1 :], cell)
        paragraphs = paragraphs[index + 1 :] + paragraphs[:index]
    else:
        title = select_title(paragraphs, cell)
    label = [code] if code else title
    if label is None or is_break(join_phrases(label)):
        return None
    others = [paragraph for paragraph in paragraphs if paragraph is not title]
    rooms = [paragraph[0] for paragraph in others if paragraph[0].role is Role.ROOM]
    # A bare number next to a named room is a section or a batch.
    room = min(rooms, key=lambda phrase: phrase.text[0].isdigit(), default=None)
    return Course(
        label=join_phrases(label),
        name=join_phrases(title) if title and code else None,
        lecturer=_find_lecturer(others),
        room=room.text if room else None,
        group=find_group_number(join_phrases(phrases)),
        is_for_batch=any(phrase.role is Role.BATCH for phrase in phrases),
        confidence=label[0].confidence,
        is_room_reliable=room is not None and room.line.is_reliable,
    )


def _promote_abbreviation(phrases: list[Phrase]) -> list[Phrase]:
    """Read a leading "MATH 2" or "Physics Lab 2" as the course, though it has a room's form."""
    if not phrases or phrases[0].role not in (Role.ROOM, Role.NOTE):
        return phrases
    has_title = any(
        item.role is Role.TEXT and len(item.text) > 4 and not is_emphasized(phrases[0], item)
        for item in phrases
    )
    is_abbreviation = re.fullmatch(
        r"(?i)(?!room|hall|lab|l?lt|online|group|section|venue)"
        r"[a-z][a-z &/]+[- ]*(\d(st|nd|rd|th)?)?",
        phrases[0].text,
    )
    if has_title or not is_abbreviation:
        return phrases
    return [replace(phrases[0], role=Role.TEXT), *phrases[1:]]


def _select_name(
    code: Phrase, before: list[Paragraph], after: list[Paragraph], cell: Box
) -> Paragraph | None:
    """Return the name next to a code. Initials, or text beyond the room, are the lecturer."""
    if after and after[0][0].role is Role.BRACKETED and resembles_subject(after[0][0].text):
        return after[0]
    if after and after[0][0].role is Role.TEXT and after[0][0].line is code.line:
        after = after[:1]
    following = after if after and after[0][0].role is not Role.ROOM else []
    for paragraphs in (following, before[-1:]):
        title = select_title(paragraphs, cell)
        if title and not _is_lecturer(title, code, before + after):
            return title
    return None


def _is_lecturer(title: Paragraph, code: Phrase, paragraphs: list[Paragraph]) -> bool:
    text = join_phrases(title)
    if re.fullmatch(r"[A-Z]{2,3}|[A-Z][.,].*|.*(?i:lecturers?)", text):
        return True
    is_only_text = sum(item[0].role in (Role.TEXT, Role.LECTURER) for item in paragraphs) == 1
    return is_only_text and title[0].line is not code.line and resembles_person(text)


def _find_lecturer(paragraphs: list[Paragraph]) -> str | None:
    roles = (Role.LECTURER, Role.TEXT, Role.BRACKETED)
    texts = (join_phrases(item) for role in roles for item in paragraphs if item[0].role is role)
    return next((text for text in texts if len(text) > 1), None)
