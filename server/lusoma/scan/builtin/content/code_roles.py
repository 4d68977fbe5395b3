"""Decides, from the whole sheet, which code-like phrases are courses and which are rooms."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace
from itertools import combinations

from rapidfuzz import fuzz

from lusoma.scan.builtin.content.codes import Code
from lusoma.scan.builtin.content.phrases import Phrase, Role
from lusoma.scan.builtin.content.titles import is_emphasized

MIN_TITLE_SIMILARITY = 70


def assign_code_roles(cells: Sequence[list[Phrase]]) -> list[list[Phrase]]:
    """Return `cells` with the role ROOM on each code that is no course."""
    room_prefixes = _find_room_prefixes(cells)
    primaries = [_select_primary_code(phrases, room_prefixes) for phrases in cells]
    course_forms = {_get_form(code) for code in primaries if code}
    return [
        [
            replace(phrase, role=Role.ROOM)
            if phrase.code and _get_form(phrase.code) not in course_forms
            else phrase
            for phrase in phrases
        ]
        for phrases in cells
    ]


def _get_form(code: Code) -> tuple[str, int]:
    return code.prefix, len(code.number)


def _select_primary_code(phrases: list[Phrase], room_prefixes: set[str]) -> Code | None:
    """Return the first code of a cell, unless a later one is emphasised or has more digits."""
    candidates = [item for item in phrases if item.code and item.code.prefix not in room_prefixes]
    codes = [
        phrase.code
        for phrase in candidates
        if phrase.code and not any(is_emphasized(other, phrase) for other in candidates)
    ]
    return max(codes, key=lambda code: len(code.number) > 2, default=None)


def _find_room_prefixes(cells: Sequence[list[Phrase]]) -> set[str]:
    """Return the prefixes of codes that follow different titles: a course keeps its title."""
    titles_by_code: dict[tuple[str, str], list[str]] = defaultdict(list)
    for phrases in cells:
        for index, phrase in enumerate(phrases):
            titles = [
                other.text
                for position, other in enumerate(phrases)
                if other.role in (Role.TEXT, Role.CODE)
                and (position < index or is_emphasized(other, phrase))
                and not is_emphasized(phrase, other)
            ]
            is_followed_by_name = any(
                other.line is phrase.line and other.role is Role.TEXT and len(other.text) > 4
                for other in phrases[index + 1 :]
            )
            if phrase.code and titles and not is_followed_by_name:
                titles_by_code[phrase.code.prefix, phrase.code.number].append(titles[0])
    votes: dict[str, int] = defaultdict(int)
    for (prefix, _), titles in titles_by_code.items():
        if len(titles) > 1:
            similarities = [fuzz.ratio(*pair) for pair in combinations(titles, 2)]
            conflict_count = sum(value < MIN_TITLE_SIMILARITY for value in similarities)
            votes[prefix] += 2 if 2 * conflict_count > len(similarities) else -1
    return {prefix for prefix, vote in votes.items() if vote > 0}
