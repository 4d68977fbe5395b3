"""Finds the degree class that a normalised question names."""

import re

from lusoma.assistant.schemas import DegreeClass

_SECOND = r"(?:second|2 nd)(?: class)?"
_PATTERNS: dict[DegreeClass, re.Pattern[str]] = {
    "Second Upper": re.compile(rf"\b(?:{_SECOND} upper|upper {_SECOND}|2[:.]1)(?: division)?\b"),
    "Second Lower": re.compile(rf"\b(?:{_SECOND} lower|lower {_SECOND}|2[:.]2)(?: division)?\b"),
    "Pass": re.compile(r"\bpass (?:degree|class)\b|(?<=\ba )pass$"),
}
_FIRST = re.compile(r"\b(?:first|1 st(?= class| lecture| lesson| exam| paper)|(?<=\ba )1 st)\b")


def extract_degree_class(text: str) -> tuple[str, DegreeClass | None]:
    """Return `text` with `{degree}` placeholders, and the highest class that it names.

    "First class" stays in the text, because only the classifier can tell the degree class from
    the day's first lecture.
    """
    text, first_count = _FIRST.subn("first", text)
    named_classes: list[DegreeClass] = ["First"] if first_count else []
    for degree_class, pattern in _PATTERNS.items():
        text, match_count = pattern.subn("{degree}", text)
        if match_count:
            named_classes.append(degree_class)
    return text, next(iter(named_classes), None)
