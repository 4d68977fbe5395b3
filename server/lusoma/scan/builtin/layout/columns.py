"""Finds the headed columns of a list or a legend."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from lusoma.scan.builtin.geometry import Direction, Span, group_connected
from lusoma.scan.builtin.layout.bands import find_bands
from lusoma.scan.builtin.layout.placement import ColumnKind
from lusoma.scan.builtin.layout.sheet import Sheet
from lusoma.scan.builtin.text import TextLine, enclose_lines, join_lines

# The first match wins, so "Faculty name" is a lecturer and "Course code" is a code.
HEADING_PATTERNS: dict[ColumnKind, str] = {
    "other": r"type|credit|categor|section|group|\bcu\b|\bunits\b|class (code|n)",
    "lecturer": r"lecturer|faculty|instructor|teacher|staff|tutor\b|professor|facilitator",
    "room": r"room|venue|hall\b|location|place\b",
    "code": r"code|(course|subject) (no|id|num)",
    "name": r"course|subject|title|module|\bunit\b|name|description|paper",
    "day": r"\b(week)?days?\b",
    "time": r"\btim(e|ing)s?\b|\bstart|\bend\b|schedule",
}
MAX_HEADING_WORD_COUNT = 8
MIN_HEADING_COUNT = 2


@dataclass(frozen=True)
class Header:
    y: Span
    columns: list[tuple[ColumnKind, Span]]

    def split_row(self, lines: Sequence[TextLine]) -> dict[ColumnKind, list[TextLine]]:
        """Return `lines` by kind of column, from the first column of each kind that has any."""
        row: dict[ColumnKind, list[TextLine]] = {}
        for kind, span in self.columns:
            if members := [line for line in lines if span.contains(line.box.x.center)]:
                # "Course" followed by "Title" is a code and a name.
                if kind == "name" and "name" in row and "code" not in row:
                    row["code"] = row.pop("name")
                row.setdefault(kind, members)
        return row


def find_header(sheet: Sheet, lines: Sequence[TextLine], bottom: int) -> Header | None:
    """Return the row of `lines` with the most kinds of heading, for a table ending at `bottom`."""
    headings = [line for line in lines if _classify_heading(line.text)]
    rows = [
        [other for other in headings if line.box.y.measure_overlap(other.box.y) > -2]
        for line in headings
    ]
    row = max(rows, key=_count_kinds, default=[])
    if _count_kinds(row) < MIN_HEADING_COUNT:
        return None
    y = enclose_lines(row).y
    groups = group_connected(
        [line for line in lines if y.measure_overlap(line.box.y) > 0],
        lambda first, second: first.box.x.is_aligned_with(second.box.x),
    )
    groups.sort(key=lambda group: enclose_lines(group).x.center)
    boxes = [enclose_lines(group) for group in groups]
    bands = find_bands(sheet, boxes, Direction.HORIZONTAL, Span(y.low, bottom))
    kinds = [_classify_heading(join_lines(group)) or "other" for group in groups]
    return Header(y, list(zip(kinds, bands, strict=True)))


def read_columns(header: Header | None, lines: Sequence[TextLine]) -> dict[ColumnKind, str]:
    row = header.split_row(lines) if header else {}
    return {kind: join_lines(members) for kind, members in row.items()}


def _count_kinds(row: list[TextLine]) -> int:
    return len({_classify_heading(line.text) for line in row} - {"other"})


def _classify_heading(text: str) -> ColumnKind | None:
    if len(text.split()) > MAX_HEADING_WORD_COUNT or re.search(r"\d|: *\w", text):
        return None
    kinds = (kind for kind, pattern in HEADING_PATTERNS.items() if re.search(pattern, text.lower()))
    return next(kinds, None)
