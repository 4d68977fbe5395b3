"""Small numbers written as digits or words."""

_CARDINALS = "one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve"
_ORDINALS = "first|second|third|fourth|fifth"
_VALUES = {
    word: index + 1
    for words in (_CARDINALS, _ORDINALS, "i|ii|iii|iv", "a|couple|few")
    for index, word in enumerate(words.split("|"))
}

CARDINAL = rf"(?:\d{{1,3}}|{_CARDINALS})"
ORDINAL = rf"(?:\d (?:st|nd|rd|th)|{_ORDINALS})"


def parse_number(text: str) -> int:
    """Read a match of `CARDINAL` or `ORDINAL`, a Roman numeral, "a", "couple" or "few"."""
    return _VALUES.get(text) or int(text.split()[0])
