"""The words that the assistant knows, and typo correction towards them."""

import math
from collections import Counter
from collections.abc import Sequence

from rapidfuzz import process
from rapidfuzz.distance import OSA, Levenshtein

from lusoma.assistant.builtin.examples import UNKNOWN, Example
from lusoma.assistant.builtin.intents import Intent
from lusoma.assistant.builtin.lexicon import (
    CONCEPTS_BY_WORD,
    DICTIONARY_WORDS,
    KEYWORDS,
    NEUTRAL_WORDS,
    SUBJECTS,
)

# Placeholders hide the keywords from the examples, so their frequency is assumed.
_KEYWORD_COUNT = 100
_MIN_CORRECTED_LENGTH = 3
_MIN_LENGTH_FOR_TWO_EDITS = 7
_SIMILAR_SOUNDS = ("aeiouy", "ckq", "csz", "lr")
_KEY_POSITIONS = {
    letter: (row_index, column_index + row_index / 2)
    for row_index, row in enumerate(("qwertyuiop", "asdfghjkl", "zxcvbnm"))
    for column_index, letter in enumerate(row)
}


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
        word_counts.update(dict.fromkeys(sorted(KEYWORDS), _KEYWORD_COUNT))
        # Of two equally close corrections, the more frequent one wins.
        self._corrections = [word for word, _ in word_counts.most_common()]
        self._domain_words = frozenset(self._corrections)
        self._listed_words = self._domain_words.union(
            DICTIONARY_WORDS, SUBJECTS, *(example.tokens for example in examples)
        )

    def is_domain_word(self, token: str) -> bool:
        """Whether `token` is a number or a word that in-scope questions use."""
        return token in self._domain_words or token[0].isdigit()

    def is_listed_word(self, token: str) -> bool:
        """Whether `token` occurs in any example or word list, in scope or not."""
        return token in self._listed_words

    def correct_spelling(self, token: str) -> str:
        if self.is_listed_word(token) or len(token) < _MIN_CORRECTED_LENGTH or not token.isalpha():
            return token
        max_distance = 2 if len(token) >= _MIN_LENGTH_FOR_TWO_EDITS else 1
        matches = process.extract(
            token, self._corrections, scorer=OSA.distance, score_cutoff=max_distance, limit=None
        )
        return next((word for word, _, _ in matches if _is_likely_typo(token, word)), token)


def _is_likely_typo(token: str, word: str) -> bool:
    """Whether typing `word` is likely to give `token`, which may instead be an unlisted word."""
    if sorted(token) == sorted(word):
        return True
    if len(word) <= _MIN_CORRECTED_LENGTH:
        return set(token) == set(word)
    # Few other words lie this close to a long one.
    if len(word) >= _MIN_LENGTH_FOR_TWO_EDITS and OSA.distance(token, word) == 1:
        return True
    if token[0] != word[0]:
        return False
    for edit in Levenshtein.editops(word, token):
        if edit.tag == "delete":
            continue
        first_index = edit.src_pos if edit.tag == "replace" else max(edit.src_pos - 1, 0)
        nearby_letters = word[first_index : edit.src_pos + 1]
        if not any(_are_confusable(token[edit.dest_pos], letter) for letter in nearby_letters):
            return False
    return True


def _are_confusable(first_letter: str, second_letter: str) -> bool:
    """Whether the letters sound alike or are neighbours on a QWERTY keyboard."""
    if any(first_letter in group and second_letter in group for group in _SIMILAR_SOUNDS):
        return True
    first, second = _KEY_POSITIONS.get(first_letter), _KEY_POSITIONS.get(second_letter)
    return first is not None and second is not None and math.dist(first, second) < 1.5
