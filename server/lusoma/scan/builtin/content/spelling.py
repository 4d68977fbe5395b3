"""Corrects misread course labels from their other occurrences on the sheet."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from statistics import mode

from rapidfuzz import fuzz
from rapidfuzz.distance import Levenshtein

from lusoma.scan.builtin.content.codes import find_codes
from lusoma.scan.builtin.content.courses import Course
from lusoma.scan.builtin.content.titles import resembles_subject
from lusoma.scan.builtin.text import RELIABLE_CONFIDENCE

# Names this similar are one course when a code is doubtful; the second, even when it is not.
MIN_NAME_SIMILARITY = 75
SAME_NAME_SIMILARITY = 99
# Longer labels of different courses differ in more than one letter.
MAX_AMBIGUOUS_LENGTH = 7

# After folding. An abbreviation is corrected only within one of these groups.
SIMILAR_GLYPHS = ("0BDP", "0CG", "BEFRT", "1JT", "HMN", "UVY")
# When this share of the codes has one length, a longer code is suspect.
UNIFORM_CODE_SHARE = 0.8

_DOUBLED_PATTERN = re.compile(r"(?<=[A-Z]{2})(?:[S5](?=5)|O(?=0)|I(?=1))")
_LOOKALIKES = str.maketrans("OQIl|$SZ", "00111552")


@dataclass
class _Spelling:
    confidences: list[float] = field(default_factory=list)
    names: set[str] = field(default_factory=set)

    @property
    def support(self) -> float:
        return sum(self.confidences)

    @property
    def is_doubtful(self) -> bool:
        return max(self.confidences) < RELIABLE_CONFIDENCE


def fold_lookalikes(text: str) -> str:
    """Return a key that is equal for texts that Tesseract confuses, such as "CS101" and "C5IO1"."""
    return re.sub(r"[\W_]", "", text.translate(_LOOKALIKES).upper().translate(_LOOKALIKES))


def unify_labels(courses: Sequence[Course]) -> list[Course]:
    """Return `courses`, each with the best supported spelling of its label."""
    courses = _apply_usual_prefix(_remove_doubled_characters(courses))
    spellings: dict[str, _Spelling] = defaultdict(_Spelling)
    for course in courses:
        spellings[course.label].confidences.append(course.confidence)
        if course.name and course.name != course.label and resembles_subject(course.name):
            spellings[course.label].names.add(course.name)
    corrections: dict[str, str] = {}
    for label in sorted(
        spellings, key=lambda item: (not find_codes(item), -spellings[item].support)
    ):
        accepted = dict.fromkeys(corrections.values())
        options = [other for other in accepted if _is_misreading(label, other, spellings)]
        corrections[label] = min(
            options, key=lambda other: _count_edits(label, other), default=label
        )
    courses = [replace(course, label=corrections[course.label]) for course in courses]
    return [_correct_by_name(course, courses) for course in courses]


def _correct_by_name(course: Course, courses: Sequence[Course]) -> Course:
    """Correct a code that was misread as the code of another course, whose name differs."""
    if course.confidence >= RELIABLE_CONFIDENCE or not resembles_subject(course.name or ""):
        return course
    namesakes = [
        other
        for other in courses
        if other.name == course.name and _count_edits(other.label, course.label) <= 1
    ]
    return replace(course, label=max(namesakes, key=lambda other: other.confidence).label)


def _remove_doubled_characters(courses: Sequence[Course]) -> list[Course]:
    """Correct "ELCS550" and "ELC5550", where Tesseract gave both of its readings of one glyph."""
    keys = [fold_lookalikes(course.label) for course in courses if find_codes(course.label)]
    usual_length = mode(map(len, keys)) if keys else 0
    if sum(len(key) == usual_length for key in keys) < UNIFORM_CODE_SHARE * len(keys):
        return list(courses)
    return [
        replace(course, label=_DOUBLED_PATTERN.sub("", course.label, count=1))
        if len(fold_lookalikes(course.label)) == usual_length + 1
        and course.confidence < RELIABLE_CONFIDENCE
        else course
        for course in courses
    ]


def _apply_usual_prefix(courses: Sequence[Course]) -> list[Course]:
    """Correct "CSYIOI7", whose digits were read as letters, among codes such as "CSY1019"."""
    codes = [code for course in courses for code in find_codes(course.label)]
    if not codes:
        return list(courses)
    prefix, digit_count = mode((code.prefix + code.separator, len(code.number)) for code in codes)
    pattern = re.compile(rf"{fold_lookalikes(prefix)}(\d{{{digit_count}}}[A-Z]?)")
    return [
        replace(course, label=prefix + match[1])
        if re.search(r"\d", course.label)
        and (match := pattern.fullmatch(fold_lookalikes(course.label)))
        else course
        for course in courses
    ]


def _count_edits(first: str, second: str) -> int:
    return Levenshtein.distance(fold_lookalikes(first), fold_lookalikes(second))


def _is_misreading(label: str, accepted: str, spellings: dict[str, _Spelling]) -> bool:
    spelling, other = spellings[label], spellings[accepted]
    key, accepted_key = fold_lookalikes(label), fold_lookalikes(accepted)
    edit_count = Levenshtein.distance(key, accepted_key)
    if edit_count == 0:
        return True
    if len(key) > len(accepted_key) > 5 and any(map(str.isdigit, label)):
        # A code that is too damaged to be found stays in front of the name.
        is_prefix = Levenshtein.distance(key[: len(accepted_key)], accepted_key) <= 1
        if is_prefix and find_codes(accepted) and not find_codes(label):
            return True
    if edit_count > 2:
        return False
    if spelling.names and other.names and find_codes(label):
        similarity = max(
            fuzz.ratio(name, rival) for name in spelling.names for rival in other.names
        )
        if spelling.is_doubtful and not other.is_doubtful:
            return similarity >= MIN_NAME_SIMILARITY
        is_rare = 2 * len(spelling.confidences) <= len(other.confidences)
        if is_rare or key in accepted_key:
            return edit_count == 1 and similarity >= SAME_NAME_SIMILARITY
    # Different courses often differ in one digit or numeral, so only letters are corrected.
    max_edit_count = 2 if len(key) > 2 * MAX_AMBIGUOUS_LENGTH else 1
    if edit_count > max_edit_count or _get_numbers(label) != _get_numbers(accepted):
        return False
    if len(key) > MAX_AMBIGUOUS_LENGTH and not label.isupper():
        return len(spelling.confidences) == 1 and min(map(len, label.split())) > 2
    changed = {
        letter
        for pair in zip(key, accepted_key, strict=False)
        if len(set(pair)) > 1
        for letter in pair
    }
    is_plausible = len(key) > 3 or any(changed <= set(group) for group in SIMILAR_GLYPHS)
    return is_plausible and spelling.is_doubtful and other.support > 1.5 * spelling.support


def _get_numbers(text: str) -> list[str]:
    return re.findall(r"\d+[A-Z]?\b|\b[IV]+$", text)
