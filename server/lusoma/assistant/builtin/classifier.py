"""A linear intent classifier over word and concept n-grams."""

import math
from collections import Counter
from collections.abc import Sequence
from itertools import combinations, pairwise

from sklearn.feature_extraction.text import TfidfVectorizer
from sklearn.svm import LinearSVC

from lusoma.assistant.builtin.examples import UNKNOWN, Example
from lusoma.assistant.builtin.intents import Intent
from lusoma.assistant.builtin.lexicon import ANCHOR_WORDS, CONCEPTS_BY_WORD, NEUTRAL_WORDS
from lusoma.assistant.builtin.vocabulary import Vocabulary

# A question whose best one-versus-rest score is lower is declined. The threshold is lower for one
# that has a study term or a name from the snapshot.
_MIN_SCORE = -0.1
_MIN_SCORE_WITH_EVIDENCE = -0.7
_MAX_FOLLOW_UP_LENGTH = 7
_EVIDENCE_TOKENS = ANCHOR_WORDS | {"{course}", "{name}", "{event}", "{deadline}", "{semester}"}


class IntentClassifier:
    def __init__(self, examples: Sequence[Example], vocabulary: Vocabulary) -> None:
        self._vocabulary = vocabulary
        self._vectorizer = TfidfVectorizer(analyzer=self._extract_features, binary=True)
        example_counts = Counter(examples)
        self._model = LinearSVC(tol=0.5, random_state=0).fit(
            self._vectorizer.fit_transform(example.tokens for example in example_counts),
            [example.intent.value for example in example_counts],
            sample_weight=list(example_counts.values()),
        )

    def predict_intent(self, tokens: Sequence[str], *, has_context: bool) -> Intent:
        """Classify `tokens`, in which placeholders stand for the extracted entities.

        `has_context` says that an in-scope question came before. A short question in familiar
        words, such as "what time is it?", is then taken to continue it.
        """
        scores = self._model.decision_function(self._vectorizer.transform([tokens]))[0]
        min_score = _MIN_SCORE if _EVIDENCE_TOKENS.isdisjoint(tokens) else _MIN_SCORE_WITH_EVIDENCE
        is_short = len(tokens) <= _MAX_FOLLOW_UP_LENGTH
        if has_context and is_short and all(map(self._vocabulary.is_domain_word, tokens)):
            scores[self._model.classes_ == Intent.OUT_OF_SCOPE] = -math.inf
            min_score = _MIN_SCORE_WITH_EVIDENCE
        if not tokens or scores.max() < min_score:
            return Intent.OUT_OF_SCOPE
        return Intent(self._model.classes_[scores.argmax()])

    def _extract_features(self, tokens: Sequence[str]) -> list[str]:
        concepts = [self._get_concept(token) for token in tokens]
        padded = ["^", *concepts, "$"]
        content_concepts = sorted(set(concepts) - NEUTRAL_WORDS)
        return [
            *tokens,
            *concepts,
            *map(" ".join, pairwise(tokens)),
            *map(" ".join, pairwise(padded)),
            *map(" ".join, zip(padded, padded[1:], padded[2:], strict=False)),
            *map("&".join, combinations(content_concepts, 2)),
        ]

    def _get_concept(self, token: str) -> str:
        if token[0].isdigit():
            return "<number>"
        if token in CONCEPTS_BY_WORD:
            return f"<{CONCEPTS_BY_WORD[token]}>"
        return token if self._vocabulary.is_domain_word(token) else UNKNOWN
