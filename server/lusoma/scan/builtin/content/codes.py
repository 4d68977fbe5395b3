"""Finds course codes in text."""

import re
from dataclasses import dataclass

# Words that are followed by a number and are no course prefix.
NON_COURSE_PREFIXES = frozenset(
    [
        "ROOM",
        "RM",
        "LAB",
        "HALL",
        "LT",
        "LLT",
        "LH",
        "LR",
        "CR",
        "NO",
        "BLOCK",
        "BLK",
        "BLDG",
        "FLOOR",
        "WEEK",
        "WEEKS",
        "WK",
        "WKS",
        "YEAR",
        "SEM",
        "GROUP",
        "GRP",
        "BATCH",
        "CLASS",
        "TO",
        "AM",
        "PM",
        "IN",
        "AT",
        "OF",
        "FALL",
        "JAN",
        "FEB",
        "APR",
        "MAY",
        "JUN",
        "JUL",
        "AUG",
        "SEP",
        "OCT",
        "NOV",
        "DEC",
    ]
)

_CODE_PATTERN = re.compile(
    r"""(?<![A-Za-z\d])
    (?P<prefix>(?:[A-Z]?\d{1,2})?[A-Za-z]{2,5}?)
    (?P<separator>\ ?[-–_]\ ?|\ |)
    (?P<number>\d[\dOoIlS]{1,3}\d|\d\d[Ol]{1,2}(?![A-Za-z])|(?<=[ -])[OIlS]\d{2,3}|\d\d)
    (?P<suffix>[A-Z]{1,2}\d?(?![A-Za-z\d])|-\d{3}(?![\d:.])|)
    (?![\d]|[:.]\d\d)""",
    re.VERBOSE,
)
_DIGIT_REPAIRS = str.maketrans("OoIlS", "00115")


@dataclass(frozen=True)
class Code:
    prefix: str
    separator: str
    number: str
    suffix: str
    start: int
    end: int

    @property
    def text(self) -> str:
        return self.prefix + self.separator + self.number + self.suffix


def find_codes(text: str) -> list[Code]:
    """Return everything in `text` that has the form of a course code. Some rooms have it too."""
    codes = []
    for match in _CODE_PATTERN.finditer(text):
        prefix, separator, number, suffix = match.groups()
        if sum(map(str.isupper, prefix)) > 1:
            prefix = prefix.replace("l", "I")
        is_short = len(number) < 3 and (separator or len(prefix) < 3 or not prefix.isupper())
        is_word = prefix.islower() and separator
        if not (is_short or is_word or prefix.upper() in NON_COURSE_PREFIXES):
            separator = "-" if separator.strip() else separator
            number = number.translate(_DIGIT_REPAIRS)
            codes.append(Code(prefix.upper(), separator, number, suffix, *match.span()))
    return codes
