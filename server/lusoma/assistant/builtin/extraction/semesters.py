"""Resolves the semesters that a normalised question names, as indexes into the snapshot's list."""

import re
from typing import NamedTuple

from lusoma.assistant.builtin.extraction.numbers import ORDINAL, parse_number
from lusoma.assistant.builtin.normalization import tokenize_text
from lusoma.assistant.schemas import Snapshot

_SEMESTERS_PER_YEAR = 2

_NUMBER = r"(?:[1-9]|one|two|three|four|five|six|iii|ii|i(?= year| \d|$))"
_YEAR = rf"(?:(?:year|y) {_NUMBER}|{ORDINAL} year)"
_TERM = rf"(?:(?:semester|s) {_NUMBER}|{ORDINAL} semester)"
_NUMBERED = re.compile(
    rf"\b(?:{_YEAR}(?: (?:in )?{_TERM})?|{_TERM}(?: (?:of |in )?(?:my )?{_YEAR})?)(?!\S)"
)
_YEAR_NUMBER = re.compile(rf"\b({ORDINAL}) year|\b(?:year|y) ({_NUMBER})(?!\S)")
_TERM_NUMBER = re.compile(rf"\b({ORDINAL}) semester|\b(?:semester|s) ({_NUMBER})(?!\S)")
_RELATIVE = re.compile(
    r"\b(this|current|last|previous|past|latest|most recent|recent|next|coming) "
    r"(?:academic |graded )?(semester|year)\b"
)
_OFFSETS = {"last": -1, "previous": -1, "past": -1, "next": 1, "coming": 1}


class _Position(NamedTuple):
    year: int | None
    term: int | None


def extract_semesters(text: str, snapshot: Snapshot) -> tuple[str, tuple[int, ...] | None]:
    """Return `text` with `{semester}` placeholders, and the indexes (None if it names none)."""
    names = [" ".join(tokenize_text(semester.name)) for semester in snapshot.semesters]
    positions = [_get_position(name, index) for index, name in enumerate(names)]
    indexes: set[int] = set()

    for index, name in enumerate(names):
        # Numbered names are left to the patterns, which also read their variants.
        if " " in name and not _NUMBERED.fullmatch(name) and f" {name} " in f" {text} ":
            indexes.add(index)
            text = text.replace(name, "{semester}")
    for match in _NUMBERED.finditer(text):
        is_ordinal = text[: match.start()].endswith("my ") and match[0].endswith("semester")
        indexes.update(_find_numbered(_parse_position(match[0]), positions, is_ordinal))
    for match in _RELATIVE.finditer(text):
        indexes.update(_find_relative(match[1], match[2], positions, snapshot))

    text = _RELATIVE.sub("{semester}", _NUMBERED.sub("{semester}", text))
    return text, tuple(sorted(indexes)) if "{semester}" in text else None


def find_current_index(snapshot: Snapshot) -> int | None:
    current = snapshot.current_semester
    names = [semester.name for semester in snapshot.semesters]
    indexes = [index for index, name in enumerate(names) if current and name == current.name]
    return max(indexes, default=None)


def find_latest_graded_index(snapshot: Snapshot) -> int | None:
    indexes = [index for index, semester in enumerate(snapshot.semesters) if semester.gpa]
    return max(indexes, default=None)


def _parse_position(text: str) -> _Position:
    year, term = (
        parse_number(match[1] or match[2]) if match else None
        for match in (_YEAR_NUMBER.search(text), _TERM_NUMBER.search(text))
    )
    return _Position(year, term)


def _get_position(name: str, index: int) -> _Position:
    """Read the year and term from a semester's `name`; its `index` supplies a missing year."""
    year, term = _parse_position(name)
    return _Position(year or index // _SEMESTERS_PER_YEAR + 1, term)


def _find_numbered(requested: _Position, positions: list[_Position], is_ordinal: bool) -> list[int]:
    indexes = [
        index
        for index, position in enumerate(positions)
        if requested.year in (None, position.year) and requested.term in (None, position.term)
    ]
    if requested.year or (indexes and not is_ordinal):
        return indexes
    # "My third semester" counts from the start of the programme.
    return [index for index in range(len(positions)) if index + 1 == requested.term]


def _find_relative(
    modifier: str, unit: str, positions: list[_Position], snapshot: Snapshot
) -> list[int]:
    origin = find_current_index(snapshot)
    offset = _OFFSETS.get(modifier, 0)
    if modifier in ("latest", "most recent", "recent") or (origin is None and offset < 0):
        origin, offset = find_latest_graded_index(snapshot), 0
    if origin is None:
        return []
    if unit == "semester":
        return [origin + offset] if 0 <= origin + offset < len(positions) else []
    year = (positions[origin].year or 0) + offset
    return [index for index, position in enumerate(positions) if position.year == year]
