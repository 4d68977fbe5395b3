"""The words that the assistant knows, and typo correction towards them."""

from collections import Counter
from collections.abc import Sequence

from rapidfuzz import process
from rapidfuzz.distance import OSA

from lusoma.assistant.builtin.examples import UNKNOWN, Example
from lusoma.assistant.builtin.intents import Intent
from lusoma.assistant.builtin.lexicon import (
    CONCEPTS_BY_WORD,
    DICTIONARY_WORDS,
    KEYWORDS,
    NEUTRAL_WORDS,
    SUBJECTS,
)

_MIN_CORRECTED_LENGTH = 3
_MIN_LENGTH_FOR_TWO_EDITS = 7


class Vocabulary:
    def __init__(self, examples: Sequence[Example]) -> None:
        word_counts = Counter(
            token
            for example in examples
            if example.intent is not Intent.OUT_OF_SCOPE
            for token in example.tokens
            if token != UNKNOWN
        )
        word_counts.update([*CONCEPTS_BY_WORD, *sorted(NEUTRAL_WORDS)])
        # Of two equally close corrections, the earlier one wins.
        self._corrections = [*sorted(KEYWORDS), *(word for word, _ in word_counts.most_common())]
        self._domain_words = frozenset(self._corrections)
        self._valid_words = self._domain_words.union(
            DICTIONARY_WORDS, SUBJECTS, *(example.tokens for example in examples)
        )

    def is_domain_word(self, token: str) -> bool:
        """Whether `token` is a number or a word that in-scope questions use."""
        return token in self._domain_words or token[0].isdigit()

    def correct_spelling(self, token: str) -> str:
        if token in self._valid_words or len(token) < _MIN_CORRECTED_LENGTH or not token.isalpha():
            return token
        max_distance = 2 if len(token) >= _MIN_LENGTH_FOR_TWO_EDITS else 1
        matches = process.extract(
            token, self._corrections, scorer=OSA.distance, score_cutoff=max_distance, limit=None
        )
        return next(
            (word for word, distance, _ in matches if _is_likely_typo(token, word, distance)), token
        )


def _is_likely_typo(token: str, word: str, distance: int) -> bool:
    if sorted(token) == sorted(word):
        return True
    if token[0] != word[0]:
        return False
    if distance > 1:
        # "tommorow" and "shedual" reuse the word's letters; "contract" for "conflict" does not.
        return len(set(token) - set(word)) <= 1
    return len(token) > _MIN_CORRECTED_LENGTH or len(word) > len(token)
