"""Completes courses from the text around the grid: a legend, and a room for the whole sheet."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace

from rapidfuzz.distance import Levenshtein

from lusoma.scan.builtin.content.codes import find_codes
from lusoma.scan.builtin.content.courses import Course
from lusoma.scan.builtin.content.phrases import Phrase, split_phrases
from lusoma.scan.builtin.content.spelling import fold_lookalikes
from lusoma.scan.builtin.content.titles import group_paragraphs, join_phrases, resembles_subject
from lusoma.scan.builtin.content.wording import Role, clean_text
from lusoma.scan.builtin.geometry import group_connected
from lusoma.scan.builtin.layout.columns import Header, find_header
from lusoma.scan.builtin.layout.sheet import Sheet
from lusoma.scan.builtin.text import RELIABLE_CONFIDENCE, TextLine, group_rows, join_lines

# In line heights. A taller cell is a region of free text, not a row of a table.
MAX_ROW_HEIGHT = 5
MAX_CELL_LINE_COUNT = 3
MAX_ABBREVIATION_LENGTH = 8

_DEFINITION_PATTERN = re.compile(r"\W*(?:\w )?([A-Z][\w&/ ]{1,9}?) ?[-–—:=>]+ ?([A-Za-z]{2}.{3,})")
_SHEET_ROOM_PATTERN = re.compile(
    r"(?i:\b(?:room|hall|venue)\b[ .]*(?:no|number)?)[ .]*[:-] ?([A-Z]{0,4}[- ]?\d[\w/-]*)"
)
_MINOR_WORDS = frozenset(("and", "of", "to", "for", "in", "the", "with"))


@dataclass(frozen=True)
class Legend:
    courses: dict[str, Course]
    room: str | None

    def complete_course(self, course: Course) -> Course:
        """Fill the fields that `course` lacks, and replace its abbreviation by the code."""
        course = self._correct_label(self._correct_field_order(course))
        entry = self.courses.get(fold_lookalikes(course.label))
        has_code = bool(find_codes(course.label))
        if entry is None:
            name = course.name or (None if has_code else course.label)
            return replace(course, name=name, room=course.room or self.room)
        is_code_reliable = entry.confidence >= RELIABLE_CONFIDENCE and any(
            len(code.number) > 2 for code in find_codes(entry.label)
        )
        return replace(
            course,
            label=entry.label if is_code_reliable and not has_code else course.label,
            name=entry.name or course.name,
            lecturer=course.lecturer or entry.lecturer,
            room=course.room or entry.room or self.room,
        )

    def _correct_field_order(self, course: Course) -> Course:
        """Swap the label and the lecturer when the legend has a code only for the second."""
        entry = self.courses.get(fold_lookalikes(course.lecturer or ""))
        is_known = find_codes(course.label) or fold_lookalikes(course.label) in self.courses
        if course.lecturer and entry and entry.label and not is_known:
            return replace(course, label=course.lecturer, lecturer=course.label)
        return course

    def _correct_label(self, course: Course) -> Course:
        """Replace a code that the legend lacks by the only listed one that it nearly matches."""
        key = fold_lookalikes(course.label)
        if key in self.courses or not find_codes(course.label):
            return course
        is_doubtful = course.confidence < RELIABLE_CONFIDENCE
        labels = {
            entry.label
            for other, entry in self.courses.items()
            if entry.label
            and entry.confidence >= RELIABLE_CONFIDENCE
            and Levenshtein.distance(key, other) == 1
            # The last letter of "IS 3101L" marks a lecture.
            and (is_doubtful or key.startswith(other))
        }
        return replace(course, label=labels.pop()) if len(labels) == 1 else course


def read_legend(sheet: Sheet, lines: Sequence[TextLine]) -> Legend:
    """Return what `lines`, which lie outside the placed cells, say about the courses."""
    header = find_header(sheet, lines, sheet.box.y.high)
    courses: dict[str, Course] = {}
    by_initials: dict[str, Course] = {}
    for row in _group_legend_rows(sheet, lines):
        for line in row:
            if (match := _DEFINITION_PATTERN.fullmatch(line.text)) and not find_codes(line.text):
                courses[fold_lookalikes(match[1])] = Course(match[1], clean_text(match[2]))
        for phrases in _split_entries(split_phrases(row)):
            keys, course = _parse_entry(phrases, header)
            if course and course.name:
                courses |= {key: course for key in map(fold_lookalikes, keys) if key not in courses}
                # Initials are a guess, so they name a course and never change its code.
                by_initials[fold_lookalikes(_get_initials(course.name))] = replace(course, label="")
    rooms = (_SHEET_ROOM_PATTERN.search(join_lines(row)) for row in group_rows(lines))
    return Legend(by_initials | courses, next((match[1].strip() for match in rooms if match), None))


def _group_legend_rows(sheet: Sheet, lines: Sequence[TextLine]) -> list[list[TextLine]]:
    table_cells, free_lines = [], []
    for cell in sorted(sheet.group_cells(lines), key=lambda cell: cell.box.x.low):
        is_row_high = cell.box.y.length < MAX_ROW_HEIGHT * sheet.line_height
        if is_row_high and len(cell.lines) <= MAX_CELL_LINE_COUNT:
            table_cells.append(cell)
        else:
            free_lines += cell.lines
    rows = group_connected(table_cells, lambda a, b: a.box.y.is_aligned_with(b.box.y))
    return [[line for cell in row for line in cell.lines] for row in rows] + group_rows(free_lines)


def _split_entries(phrases: list[Phrase]) -> list[list[Phrase]]:
    """Split a row of a legend that prints several courses side by side."""
    entries: list[list[Phrase]] = [[]]
    for phrase in phrases:
        if phrase.code and any(other.code for other in entries[-1]):
            entries.append([])
        entries[-1].append(phrase)
    return entries


def _parse_entry(phrases: list[Phrase], header: Header | None) -> tuple[list[str], Course | None]:
    """Return the labels by which a cell may refer to a legend's entry, and the entry."""
    texts: dict[Role, list[str]] = {role: [] for role in Role}
    for paragraph in group_paragraphs(phrases, cell_width=0):
        texts[paragraph[0].role].append(join_phrases(paragraph))
    abbreviations = [
        text
        for text in texts[Role.TEXT] + texts[Role.BRACKETED]
        if 1 < len(text) <= MAX_ABBREVIATION_LENGTH and (text[:2].isupper() or len(text) < 4)
    ]
    names = [text for text in texts[Role.TEXT] if text not in abbreviations and len(text) > 3]
    names.sort(key=lambda text: not resembles_subject(text))
    if not names:
        return [], None
    columns = header.split_row(list({phrase.line for phrase in phrases})) if header else {}
    lecturer = clean_text(join_lines(columns.get("lecturer", [])))
    code = next((phrase for phrase in phrases if phrase.code), None)
    course = Course(
        label=code.text if code else "",
        name=names[0],
        lecturer=lecturer or next(iter(texts[Role.LECTURER]), None),
        room=clean_text(join_lines(columns.get("room", []))) or None,
        confidence=code.line.confidence if code else 0,
    )
    return [*texts[Role.CODE], *abbreviations[:1], names[0]], course


def _get_initials(name: str) -> str:
    words = re.findall(r"[A-Za-z]+", name)
    return "".join(word[0] for word in words if word.lower() not in _MINOR_WORDS)
