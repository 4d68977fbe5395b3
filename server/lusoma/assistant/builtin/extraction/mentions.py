"""Finds the snapshot's names in a question, allowing for typos and abbreviations."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from rapidfuzz import fuzz, process
from rapidfuzz.distance import Prefix

from lusoma.assistant.builtin.extraction.names import (
    CONNECTORS,
    HONORIFICS,
    ROMAN_NUMERALS,
    Name,
)
from lusoma.assistant.builtin.lexicon import SUBJECTS
from lusoma.assistant.builtin.query import Mention, MentionKind
from lusoma.assistant.builtin.vocabulary import Vocabulary

_EXACT_SIMILARITY = 100.0
_MIN_SIMILARITY = 80.0
_MIN_FUZZY_LENGTH = 4
_MIN_ABBREVIATION_LENGTH = 3
_MIN_STEM_LENGTH = 7

_PLACEHOLDERS: dict[MentionKind, str] = {
    "course": "{course}",
    "lecturer": "{name}",
    "room": "{name}",
    "event": "{event}",
    "deadline": "{deadline}",
}


@dataclass(frozen=True)
class _Span:
    """The tokens from `start` up to `end`. `key` is None for a name that the snapshot lacks."""

    start: int
    end: int
    kind: MentionKind
    key: str | None
    # Matched word count, total similarity, and whether the whole name matched.
    rank: tuple[int, float, bool]


def extract_mentions(
    tokens: Sequence[str], names: Sequence[Name], vocabulary: Vocabulary
) -> tuple[list[str], list[Mention]]:
    """Return `tokens`, spell-corrected and with a placeholder for each name, and the mentions."""
    matcher = _Matcher(tokens, names, vocabulary)
    spans = sorted(matcher.find_spans(), key=lambda span: span.rank, reverse=True)
    selected: list[_Span] = []
    for span in spans:
        if all(span.end <= other.start or other.end <= span.start for other in selected):
            selected.append(span)

    masked_tokens = list(matcher.corrected_tokens)
    mentions: list[Mention] = []
    for best in sorted(selected, key=lambda span: span.start, reverse=True):
        keys = [
            span.key
            for span in spans
            if span.key and (span.start, span.kind, span.rank) == (best.start, best.kind, best.rank)
        ]
        text = " ".join(tokens[best.start : best.end])
        mentions.insert(0, Mention(best.kind, text, tuple(dict.fromkeys(keys))))
        masked_tokens[best.start : best.end] = [_PLACEHOLDERS[best.kind]]
    return masked_tokens, mentions


class _Matcher:
    def __init__(
        self, tokens: Sequence[str], names: Sequence[Name], vocabulary: Vocabulary
    ) -> None:
        self._tokens = tokens
        self._names = names
        self._vocabulary = vocabulary
        self.corrected_tokens = [vocabulary.correct_spelling(token) for token in tokens]
        name_words = list({word for name in names for word in name.words})
        self._similarities = [self._score_words(token, name_words) for token in tokens]

    def find_spans(self) -> Iterator[_Span]:
        for start, similarities in enumerate(self._similarities):
            for name in self._names if similarities else ():
                if span := self._match_name(name, start):
                    yield span
            if span := self._match_unknown_name(start):
                yield span

    def _score_words(self, token: str, name_words: list[str]) -> dict[str, float]:
        """Return the similarity of `token` to each of `name_words` that it can stand for."""
        exact_forms = {ROMAN_NUMERALS.get(token, token)}
        scores: dict[str, float] = {}
        if not self._vocabulary.is_domain_word(token) and len(token) >= _MIN_ABBREVIATION_LENGTH:
            prefix_length = min(len(token), _MIN_STEM_LENGTH)
            for word, _, _ in process.extract_iter(
                token, name_words, scorer=Prefix.similarity, score_cutoff=prefix_length
            ):
                scores[word] = _MIN_SIMILARITY
            # A correctly spelt subject is no typo: "microeconomics" is not "macroeconomics".
            if len(token) >= _MIN_FUZZY_LENGTH and token not in SUBJECTS:
                exact_forms |= {f"{token}s", token.removesuffix("s")}
                for word, score, _ in process.extract_iter(
                    token, name_words, scorer=fuzz.ratio, score_cutoff=_MIN_SIMILARITY
                ):
                    if word[0] == token[0] or len(token) >= _MIN_STEM_LENGTH:
                        scores[word] = score
        return scores | dict.fromkeys(exact_forms.intersection(name_words), _EXACT_SIMILARITY)

    def _match_name(self, name: Name, start: int) -> _Span | None:
        remaining_words = list(name.words)
        scores: list[float] = []
        end = start
        for index in range(start, len(self._tokens)):
            similarities = self._similarities[index]
            word = next((word for word in remaining_words if word in similarities), None)
            if word:
                remaining_words.remove(word)
                scores.append(similarities[word])
                end = index + 1
            elif not scores or self._tokens[index] not in CONNECTORS:
                break

        is_complete = not remaining_words
        if not scores or not self._is_distinctive(name, start, end, is_complete):
            return None
        rank = (len(scores), sum(scores), is_complete)
        if name.kind == "lecturer" and start and self._tokens[start - 1] in HONORIFICS:
            start -= 1
        if name.kind == "course" and not is_complete and len(scores) == 1:
            # "Quantum computing" and "Calculus II" are not "Cloud Computing" and "Calculus I".
            if self._is_unknown(start - 1) and name.words[0] in remaining_words:
                return _Span(start - 1, end, "course", None, rank)
            if self._is_unknown(end) or self._is_other_number(end, remaining_words):
                return _Span(start, end + 1, "course", None, rank)
        return _Span(start, end, name.kind, name.key, rank)

    def _is_distinctive(self, name: Name, start: int, end: int, is_complete: bool) -> bool:
        """Whether the span is more than common words that `name` happens to contain."""
        if is_complete and (name.kind == "course" or end - start > 1):
            # An acronym such as "IS" or "CAT" is more often the word that it spells.
            is_short_word = end - start == 1 and len(self._tokens[start]) <= _MIN_FUZZY_LENGTH
            if not is_short_word:
                return True
        if name.kind == "room" and not is_complete:
            return False
        return any(
            not self._vocabulary.is_domain_word(token) or _is_course_number(token)
            for token in self._tokens[start:end]
        )

    def _match_unknown_name(self, start: int) -> _Span | None:
        """Match a course code, subject or lecturer by its form. Any name match outranks it."""
        token = self._tokens[start]
        next_token = self._tokens[start + 1] if start + 1 < len(self._tokens) else ""
        rank = (0, 0.0, False)
        is_code_prefix = len(token) <= 4 and not self._vocabulary.is_domain_word(token)
        if is_code_prefix and _is_course_number(next_token):
            return _Span(start, start + 2, "course", None, rank)
        if token in SUBJECTS:
            return _Span(start - self._is_unknown(start - 1), start + 1, "course", None, rank)
        if token in HONORIFICS and self._is_unknown(start + 1):
            return _Span(start, start + 2, "lecturer", None, rank)
        return None

    def _is_unknown(self, index: int) -> bool:
        return 0 <= index < len(self._tokens) and not self._vocabulary.is_domain_word(
            self.corrected_tokens[index]
        )

    def _is_other_number(self, index: int, remaining_words: list[str]) -> bool:
        if index >= len(self._tokens) or self._tokens[index] == "i":
            return False
        token = ROMAN_NUMERALS.get(self._tokens[index], self._tokens[index])
        return token.isdigit() and any(word.isdigit() for word in remaining_words)


def _is_course_number(token: str) -> bool:
    return token.isdigit() and len(token) in (3, 4)
