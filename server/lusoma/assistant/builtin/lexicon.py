"""The word lists of `data/lexicon.toml`."""

import tomllib
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"

_LEXICON = tomllib.loads((DATA_DIRECTORY / "lexicon.toml").read_text(encoding="utf-8"))

ANCHOR_WORDS: frozenset[str] = frozenset(_LEXICON["anchors"].split())
FILLERS: frozenset[str] = frozenset(_LEXICON["fillers"].split())
KEYWORDS: frozenset[str] = frozenset(_LEXICON["keywords"].split())
NEUTRAL_WORDS: frozenset[str] = frozenset(_LEXICON["neutral"].split())
SUBJECTS: frozenset[str] = frozenset(_LEXICON["subjects"].split())
TITLE_WORDS: frozenset[str] = frozenset(_LEXICON["title_words"].split())
DICTIONARY_WORDS: frozenset[str] = frozenset(_LEXICON["dictionary"].split())

STANDARD_FORMS: dict[str, str] = {
    short_form: standard_form
    for standard_form, short_forms in _LEXICON["short_forms"].items()
    for short_form in short_forms.split()
}
WORDS_BY_CONCEPT: dict[str, list[str]] = {
    concept: words.split() for concept, words in _LEXICON["concepts"].items()
}
CONCEPTS_BY_WORD = {word: concept for concept, words in WORDS_BY_CONCEPT.items() for word in words}
