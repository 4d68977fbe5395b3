"""Turns text into lower-case tokens in standard spelling."""

import re
import unicodedata

from lusoma.assistant.builtin.lexicon import FILLERS, STANDARD_FORMS

_REWRITES = (
    (re.compile(r"\b(what|when|where|who|how|that|there|it)'s\b"), r"\1 is"),
    (re.compile(r"\bcan't\b"), "can not"),
    (re.compile(r"n't\b"), " not"),
    (re.compile(r"'m\b"), " am"),
    (re.compile(r"'re\b"), " are"),
    (re.compile(r"'ve\b"), " have"),
    (re.compile(r"'ll\b"), " will"),
    (re.compile(r"'d\b"), " would"),
    (re.compile(r"'s\b|\bo'?\s?clock\b"), ""),
    (re.compile(r"\btime table\b"), "timetable"),
    (re.compile(r"\bcourse works?\b"), "coursework"),
    (re.compile(r"\bkick(?:s|ing|ed)? off\b"), "start"),
    (re.compile(r"(?<=\d) ?[-–] ?(?=\d)"), "-"),
    (re.compile(r"\b(?:wrap|wind)s? up\b"), "finish"),
    (re.compile(r"&"), " and "),
    # Dotted abbreviations such as "p.m." and "g.p.a".
    (re.compile(r"(?<![a-z]{2})(?<=[a-z])\.(?=[a-z]\b)"), ""),
)
_DAY_RANGE_DASH = re.compile(r"(?<=day) ?[-–] ?(?=[a-z]+day)")
_WORD = re.compile(r"[a-z0-9]+")
# A letter grade with its plus sign, a word, or a number with its separators ("18/3", "14:00").
_TOKEN = re.compile(r"\b[a-d]\+|[a-z]+|[0-9]+(?:[:./-][0-9]+)*")


def tokenize_text(text: str) -> list[str]:
    """Split `text` into tokens. Letters and digits separate, so "CSC2201" equals "csc 2201"."""
    text = unicodedata.normalize("NFKD", text).casefold().replace("’", "'")
    text = "".join(character for character in text if not unicodedata.combining(character))
    for pattern, replacement in _REWRITES:
        text = pattern.sub(replacement, text)
    text = _WORD.sub(lambda match: STANDARD_FORMS.get(match[0], match[0]), text)
    text = _DAY_RANGE_DASH.sub(" to ", text)
    return [token for token in _TOKEN.findall(text) if token not in FILLERS]
