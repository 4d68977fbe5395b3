"""Recognises printed weekdays. Weekday 1 is Monday."""

import re

from rapidfuzz import fuzz

DAY_NAMES = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
# Accepts "Thrusday" and "Fnday", and rejects "Today" and "Holiday".
MIN_NAME_SIMILARITY = 72
MIN_FUZZY_LENGTH = 5

_DATE_WORD_PATTERN = re.compile(
    r"st|nd|rd|th|and|every|(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*|."
    r"|day|morning|afternoon|evening|online|physical|[ap]m",
    re.IGNORECASE,
)
_INITIALS = {"th": 4, "tu": 2, "sa": 6, "su": 7, "mo": 1, "we": 3, "fr": 5}
_INITIALS |= {"m": 1, "t": 2, "w": 3, "r": 4, "f": 5, "s": 6}
_INITIAL_PATTERN = re.compile("|".join(_INITIALS))
_TITLE_PATTERN = re.compile(r"time ?table|schedule|lectures|classes|^day ?:", re.IGNORECASE)


def parse_weekday(word: str) -> int | None:
    """Return the weekday that `word` names, abbreviates or nearly spells."""
    letters = re.sub(r"[^a-z]", "", word.lower())
    # "we" and "th" are no days without a capital.
    min_length = 3 if word.islower() else 2
    for weekday, name in enumerate(DAY_NAMES, start=1):
        if len(letters) >= min_length and name.startswith(letters):
            return weekday
    if len(letters) < MIN_FUZZY_LENGTH or letters in ("today", "study", "month"):
        return None
    similarity, name = max((fuzz.ratio(letters, name), name) for name in DAY_NAMES)
    return DAY_NAMES.index(name) + 1 if similarity >= MIN_NAME_SIMILARITY else None


def parse_day_label(text: str) -> list[int]:
    """Return the weekdays of a label that holds only day names and a date, as "Mon 15 March"."""
    if match := re.fullmatch(r"(\w+) to (\w+)|(mon\w*) ?[-–] ?(fri\w*)", text, re.IGNORECASE):
        first, last = map(parse_weekday, filter(None, match.groups()))
        return list(range(first, last + 1)) if first and last else []
    weekdays = []
    # A short ending after a day of the month is the month, however it was read.
    text = re.sub(r"(?<=\w{3} \d\d)\D{3,5}$", "", text)
    for word in re.findall(r"(?<![\dA-Za-z])[A-Za-z]+", text):
        if weekday := parse_weekday(word):
            weekdays.append(weekday)
        elif not _DATE_WORD_PATTERN.fullmatch(word):
            return []
    is_code = re.fullmatch(r"\W*[A-Za-z]{2,3}[ -]?\d{3,}\w*\W*", text)
    return [] if is_code else weekdays


def parse_day_title(text: str) -> int | None:
    """Return the only day of a title that starts or ends with it, as "Timetable (Saturday)"."""
    words = re.findall(r"\w+", text.lower())
    names = [word for word in words if word in DAY_NAMES]
    if len(names) == 1 and names[0] in (words[0], words[-1]) and _TITLE_PATTERN.search(text):
        return parse_weekday(names[0])
    return None


def parse_day_initials(text: str) -> list[int]:
    """Return the weekdays of a run of initials such as "MWF" or "TTh"."""
    if text.strip(".,") in ("Mr", "Mrs", "Ms"):
        return []
    # Tesseract reads the final F of "MWF" as an E.
    letters = re.sub(r"[\s,/&.-]", "", text.replace("MWE", "MWF").lower())
    initials = _INITIAL_PATTERN.findall(letters)
    weekdays = [_INITIALS[initial] for initial in initials]
    return weekdays if "".join(initials) == letters and weekdays == sorted(set(weekdays)) else []


def measure_day_similarity(text: str, weekday: int) -> float:
    """Return how closely `text` resembles the name of `weekday`, from 0 to 100."""
    name = DAY_NAMES[weekday - 1]
    return max(fuzz.ratio(text.lower(), spelling) for spelling in (name, name[:3], name[:2]))


def shift_weekday(weekday: int, day_count: int) -> int:
    return (weekday - 1 + day_count) % len(DAY_NAMES) + 1
