"""Finds the snapshot's names in a question, allowing for typos and abbreviations."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, replace
from enum import IntEnum, auto
from itertools import islice

from rapidfuzz import process
from rapidfuzz.distance import OSA, Prefix

from lusoma.assistant.builtin.extraction.names import (
    CONNECTORS,
    HONORIFICS,
    ROMAN_NUMERALS,
    Name,
)
from lusoma.assistant.builtin.lexicon import SUBJECTS, TITLE_WORDS
from lusoma.assistant.builtin.query import Mention, MentionKind
from lusoma.assistant.builtin.vocabulary import Vocabulary

_EXACT_SIMILARITY = 1.0
_MIN_SIMILARITY = 0.77
_MIN_FUZZY_LENGTH = 4
_MIN_ABBREVIATION_LENGTH = 3
_MIN_STEM_LENGTH = 7
_MAX_CODE_PREFIX_LENGTH = 4
# Bounds the work for a question that repeats a word which hundreds of names share.
_MAX_SPAN_COUNT = 2000

_PLACEHOLDERS: dict[MentionKind, str] = {
    "course": "{course}",
    "lecturer": "{name}",
    "room": "{name}",
    "event": "{event}",
    "deadline": "{deadline}",
}


class _Coverage(IntEnum):
    PARTIAL = auto()
    # A partial match beside a word that the name lacks.
    CONTRADICTED = auto()
    COMPLETE = auto()


@dataclass(frozen=True)
class _Span:
    """The tokens from `start` up to `end`. `keys` is empty for a name that the snapshot lacks."""

    start: int
    end: int
    kind: MentionKind
    keys: tuple[str, ...] = ()
    # The sum over the matched words.
    similarity: float = 0
    coverage: _Coverage = _Coverage.CONTRADICTED


def extract_mentions(
    tokens: Sequence[str], names: Sequence[Name], vocabulary: Vocabulary
) -> tuple[list[str], list[Mention]]:
    """Return `tokens`, spell-corrected and with a placeholder for each name, and the mentions."""
    matcher = _Matcher(tokens, names, vocabulary)
    spans = _merge_adjacent_courses(_select_spans(islice(matcher.find_spans(), _MAX_SPAN_COUNT)))
    masked_tokens = list(matcher.corrected_tokens)
    for span in reversed(spans):
        masked_tokens[span.start : span.end] = [_PLACEHOLDERS[span.kind]]
    mentions = [
        Mention(span.kind, " ".join(tokens[span.start : span.end]), span.keys) for span in spans
    ]
    return masked_tokens, mentions


def _select_spans(spans: Iterable[_Span]) -> list[_Span]:
    """Keep the best of the overlapping `spans`, with the keys of all that tie with it."""
    keys_by_span: defaultdict[_Span, list[str]] = defaultdict(list)
    for span in spans:
        keys_by_span[replace(span, keys=())] += span.keys
    selected: list[_Span] = []
    for span in sorted(keys_by_span, key=lambda span: (-span.similarity, -span.coverage)):
        if all(span.end <= other.start or other.end <= span.start for other in selected):
            selected.append(replace(span, keys=tuple(dict.fromkeys(keys_by_span[span]))))
    return sorted(selected, key=lambda span: span.start)


def _merge_adjacent_courses(spans: list[_Span]) -> list[_Span]:
    """Read "numerical methods" as one course, not as Numerical Analysis and Research Methods."""
    merged = spans[:1]
    for span in spans[1:]:
        previous = merged[-1]
        is_one_name = previous.end == span.start and all(
            part.kind == "course" and part.coverage is not _Coverage.COMPLETE
            for part in (previous, span)
        )
        if is_one_name:
            shared_keys = tuple(key for key in previous.keys if key in span.keys)
            merged[-1] = replace(previous, end=span.end, keys=shared_keys)
        else:
            merged.append(span)
    return merged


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
                    token,
                    name_words,
                    scorer=OSA.normalized_similarity,
                    score_cutoff=_MIN_SIMILARITY,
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
        if name.kind == "lecturer" and start and self._tokens[start - 1] in HONORIFICS:
            start -= 1
        if name.kind == "course" and not is_complete:
            # "Quantum computing" and "Calculus II" are not "Cloud Computing" and "Calculus I".
            is_single_word = len(scores) == 1
            if is_single_word and self._is_unknown(start - 1) and name.words[0] in remaining_words:
                return _Span(start - 1, end, "course", similarity=sum(scores))
            is_other_name = (
                is_single_word and self._is_unknown(end) and name.words[-1] in remaining_words
            )
            if is_other_name or self._is_other_number(end, remaining_words):
                return _Span(start, end + 1, "course", similarity=sum(scores))
        coverage = _Coverage.COMPLETE if is_complete else _Coverage.PARTIAL
        return _Span(start, end, name.kind, (name.key,), sum(scores), coverage)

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
            not self._vocabulary.is_domain_word(token)
            or token in TITLE_WORDS
            or _is_course_number(token)
            for token in self._tokens[start:end]
        )

    def _match_unknown_name(self, start: int) -> _Span | None:
        """Match a course code, subject or lecturer by its form. Any name match outranks it."""
        token = self._tokens[start]
        next_token = self._tokens[start + 1] if start + 1 < len(self._tokens) else ""
        is_word = self._vocabulary.is_listed_word(token) and token not in SUBJECTS
        is_code_prefix = token.isalpha() and len(token) <= _MAX_CODE_PREFIX_LENGTH and not is_word
        if is_code_prefix and _is_course_number(next_token):
            return _Span(start, start + 2, "course")
        if token in SUBJECTS:
            return _Span(start - self._is_unknown(start - 1), start + 1, "course")
        if token in HONORIFICS and self._is_unknown(start + 1):
            return _Span(start, start + 2, "lecturer")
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
