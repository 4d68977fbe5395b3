"""Decides, from the whole sheet, which code-like phrases are courses and which are rooms."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import replace
from itertools import combinations, pairwise
from statistics import median_low

from rapidfuzz import fuzz

from lusoma.scan.builtin.content.codes import Code, find_codes
from lusoma.scan.builtin.content.phrases import Phrase
from lusoma.scan.builtin.content.titles import LARGER_TYPE_RATIO, is_emphasized, resembles_person
from lusoma.scan.builtin.content.wording import Role

# Two readings of one title are at least this similar, and two of a short group name nearly so.
MIN_TITLE_SIMILARITY = 70
MIN_GROUP_SIMILARITY = 55
# When fewer cells than this have a code, the sheet names its courses, and a code is a room.
MIN_CODED_SHARE = 0.3


def assign_code_roles(cells: Sequence[list[Phrase]]) -> list[list[Phrase]]:
    """Return `cells` with the role ROOM on each code that is no course."""
    room_prefixes = _find_room_prefixes(cells) | _find_varying_prefixes(cells)
    primaries = [_select_primary_code(phrases, room_prefixes) for phrases in cells]
    primaries += [code for phrases in cells for code in _find_listed_codes(phrases)[1:]]
    primary_counts = Counter(_get_form(code) for code in primaries if code)
    codes = [phrase.code for phrases in cells for phrase in phrases if phrase.code]
    counts = Counter(map(_get_form, codes))
    # A room comes first only where the course's code is misread. Several courses in one cell
    # come first equally seldom, but they have more numbers than a building has rooms in use.
    number_counts = Counter({code.text: _get_form(code) for code in codes}.values())
    course_forms = {
        form
        for form, count in primary_counts.items()
        if 3 * count > counts[form] or number_counts[form] > 3
    }

    # Among codes such as "DCIT205", a code such as "JQB19" is a room.
    min_digit_count = min(3, median_low([len(code.number) for code in codes] or [0]))

    def assign_role(phrase: Phrase) -> Phrase:
        code = phrase.code
        is_room = code and (
            _get_form(code) not in course_forms or len(code.number) < min_digit_count
        )
        return replace(phrase, role=Role.ROOM) if is_room else phrase

    return [[assign_role(phrase) for phrase in phrases] for phrases in cells]


def remove_group_names(cells: Sequence[list[Phrase]]) -> list[list[Phrase]]:
    """Drop the student group: a first line that most cells print above their codes."""
    headed = [
        phrases
        for phrases in cells
        if any(phrase.code and phrase.line is not phrases[0].line for phrase in phrases)
    ]
    headings = Counter(phrases[0].text for phrases in headed)
    group = max(headings, key=headings.__getitem__, default="")
    members = [phrases for phrases in headed if _is_reading_of(group, phrases[0])]
    codes = {next(item.text for item in phrases[1:] if item.code) for phrases in members}
    if 2 * len(members) <= len(cells) or 2 * headings[group] < len(members) or len(codes) < 3:
        return list(cells)
    return [phrases[1:] if phrases in members else phrases for phrases in cells]


def _is_reading_of(group: str, phrase: Phrase) -> bool:
    if phrase.code:
        return phrase.text == group
    return fuzz.ratio(phrase.text, group) > MIN_GROUP_SIMILARITY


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


def _find_listed_codes(phrases: list[Phrase]) -> list[Code]:
    """Return the codes of a first line such as "BIT 1102, BIS 1104" or "MTH101/PHY101/CHM101"."""
    text = phrases[0].line.text if phrases else ""
    codes = find_codes(text)
    are_listed = all(
        text[first.end : second.start].strip() in (",", "/", "&")
        and len(first.number) == len(second.number)
        for first, second in pairwise(codes)
    )
    # A second code of three digits is as likely to be the room.
    return codes if are_listed and sum(len(code.number) for code in codes) > 6 else []


def _find_room_prefixes(cells: Sequence[list[Phrase]]) -> set[str]:
    """Return the prefixes of codes that go with different titles: a course keeps its title."""
    votes: dict[str, int] = defaultdict(int)
    titles_by_code: dict[tuple[str, str], list[str]] = defaultdict(list)
    for phrases in cells:
        for index, phrase in enumerate(phrases):
            if phrase.code and (title := _find_rival_title(phrases, index)):
                titles_by_code[phrase.code.prefix, phrase.code.number].append(title)
            elif phrase.code:
                votes[phrase.code.prefix] -= 1
    coded_count = sum(any(phrase.code for phrase in phrases) for phrases in cells)
    for (prefix, _), titles in titles_by_code.items():
        if coded_count < MIN_CODED_SHARE * len(cells):
            votes[prefix] += 2
        conflicts = [fuzz.ratio(*pair) < MIN_TITLE_SIMILARITY for pair in combinations(titles, 2)]
        if conflicts:
            votes[prefix] += len(titles) if 2 * sum(conflicts) > len(conflicts) else -1
    return {prefix for prefix, vote in votes.items() if vote > 0}


def _find_varying_prefixes(cells: Sequence[list[Phrase]]) -> set[str]:
    """Return the prefixes that take turns as the only field after one title, as rooms do."""
    prefixes_by_title: dict[str, set[str]] = defaultdict(set)
    for phrases in cells:
        match phrases:
            case [Phrase(title, Role.TEXT), Phrase(code=Code(prefix))]:
                prefixes_by_title[title].add(prefix)
    return {
        prefix
        for title, prefixes in prefixes_by_title.items()
        for pair in combinations(prefixes, 2)
        if fuzz.ratio(*pair) < MIN_GROUP_SIMILARITY and not resembles_person(title)
        for prefix in pair
    }


def _find_rival_title(phrases: list[Phrase], index: int) -> str | None:
    """Return the text that would name the class if the code at `index` were its room."""
    code, following = phrases[index], phrases[index + 1 :]
    if any(
        item.line is code.line and item.role is Role.TEXT and len(item.text) > 4
        for item in following
    ):
        return None
    rivals = [item for item in phrases[:index] if not is_emphasized(code, item)]
    rivals += [
        item
        for item in following
        if item.line.box.y.length > LARGER_TYPE_RATIO * code.line.box.y.length
    ]
    titles = (item.text for item in rivals if item.role is Role.TEXT and item.line.is_reliable)
    return next((title for title in titles if len(title) > 1), None)
