"""Finds course codes in text."""

import re
from dataclasses import dataclass

# Words that are followed by a number and are no course prefix.
_NON_COURSE_PATTERN = re.compile(
    r"ROOM|RM|LAB|HALL|L?LT|LH|LR|CR|NO|BLOCK|BLK|BLDG|FLOOR|WEEKS?|WKS?|YEAR|SEM|GROUP|GRP|BATCH"
    r"|CLASS|LEC|TUT|PRA|SLOT|LEVEL|CRN|TO|AT|OF|FALL|JAN|FEB|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC"
    r"|MARCH|APRIL|JUNE|JULY|SEPT"
)
_CODE_PATTERN = re.compile(
    r"""(?<![A-Za-z\d_])
    (?P<prefix>(?:[A-Z]?\d{1,2}|\d{3,4}(?=[A-Z]{2}))?[A-Za-z]{2,5}?|\d\d[A-Z]1(?=\d{3}))
    (?P<separator>\ ?[-–_=]\ ?|(?<=[A-Z]{3})\.|\ |)
    (?P<number>\d\d[A-HJ-NP-RT-Y]\d\d|(?<=[A-Z]\ )[A-H]\d{3}(?=\ [A-Za-z]{3})  # With a letter
        |\d[\dOoIlS]{1,3}\d|\d\d[Ol]{1,2}(?![A-Za-z])|(?<=[ -])[OIlS]\d{2,3}  # Misread digits
        |\d\d)
    (?P<suffix>(?:[A-Z]{1,2}\d?|[a-e])(?![A-Za-z\d])|[-.]\d{3}(?![\d:.])|)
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
    if not any(map(str.isdigit, text)):
        return []
    codes = []
    for match in _CODE_PATTERN.finditer(_repair_characters(text)):
        prefix, separator, number, suffix = match.groups()
        if not separator:
            prefix, number = _repair_boundary(prefix, number)
        is_too_short = len(number) < 3 and (separator or len(prefix) < 3 or not prefix.isupper())
        # Some capitals differ from their lower case only in size.
        is_word = prefix.islower() and separator and prefix.strip("cosuvwxzpim")
        # "Math 101" begins its line, and "Grace Atim 204" does not.
        is_surname = prefix.istitle() and separator and re.search(r"[a-z] $", text[: match.start()])
        prefix = _repair_prefix(prefix)
        if not (is_too_short or is_word or is_surname or _NON_COURSE_PATTERN.fullmatch(prefix)):
            separator = "-" if separator.strip() else separator
            number = number.translate(_DIGIT_REPAIRS)
            codes.append(Code(prefix, separator, number, suffix, *match.span()))
    return codes


def _repair_boundary(prefix: str, number: str) -> tuple[str, str]:
    """Move a first digit that was read as a letter, or as both, out of `prefix`."""
    if len(number) == 2 and re.search(r"[A-Z]{2}[OISil]$", prefix):
        return prefix[:-1], prefix[-1].replace("i", "I") + number
    if re.search(r"[A-Z]{3}O$", prefix) and number.startswith("0"):
        return prefix[:-1], number
    return prefix, number


def _repair_prefix(prefix: str) -> str:
    if sum(map(str.isupper, prefix)) > 1 or prefix[0].isdigit():
        prefix = re.sub(r"l|1$|^1(?=[A-Z]{2}$)", "I", prefix)
    # Tesseract reads "CC" as "CCC" when it gives both cases of one C.
    return prefix.upper().replace("CCC", "CC")


def _repair_characters(text: str) -> str:
    """Replace misread characters one for one, so that positions in `text` stay valid."""
    # In "CSL 2100bject" the last digit is the first letter of the name.
    text = re.sub(r"(?<=\d{3})0(?=[a-z]{2})", "O", text)
    text = re.sub(r"(?<=\d\d)[|lI](?![A-Za-z])", "1", text)
    text = re.sub(r"\b1(?=[CEST] ?\d{3})", "I", text)
    text = re.sub(r"^([^\[(]*\d\d)\]", r"\g<1>1", text)
    return re.sub(r"[$§]", "S", text).replace("£", "E")
