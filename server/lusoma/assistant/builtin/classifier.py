"""A linear intent classifier over word and concept n-grams."""

from collections.abc import Sequence
from itertools import combinations, pairwise

from sklearn.feature_extraction.text import TfidfVectorizer
from sklearn.svm import LinearSVC

from lusoma.assistant.builtin.examples import UNKNOWN, Example
from lusoma.assistant.builtin.intents import Intent
from lusoma.assistant.builtin.lexicon import CONCEPTS_BY_WORD, NEUTRAL_WORDS
from lusoma.assistant.builtin.vocabulary import Vocabulary

# A question whose best one-versus-rest score is lower resembles no intent and is declined.
_MIN_SCORE = -0.5


class IntentClassifier:
    def __init__(self, examples: Sequence[Example], vocabulary: Vocabulary) -> None:
        self._vocabulary = vocabulary
        self._vectorizer = TfidfVectorizer(analyzer=self._extract_features, binary=True)
        features = self._vectorizer.fit_transform(example.tokens for example in examples)
        labels = [example.intent.value for example in examples]
        self._model = LinearSVC(C=1, tol=0.1, random_state=0).fit(features, labels)

    def predict_intent(self, tokens: Sequence[str]) -> Intent:
        """Classify `tokens`, in which placeholders stand for the extracted entities."""
        scores = self._model.decision_function(self._vectorizer.transform([tokens]))[0]
        if not tokens or scores.max() < _MIN_SCORE:
            return Intent.OUT_OF_SCOPE
        return Intent(self._model.classes_[scores.argmax()])

    def _extract_features(self, tokens: Sequence[str]) -> list[str]:
        concepts = [self._get_concept(token) for token in tokens]
        content_concepts = sorted(set(concepts) - NEUTRAL_WORDS)
        return [
            *tokens,
            *concepts,
            *map(" ".join, pairwise(tokens)),
            *map(" ".join, pairwise(["^", *concepts, "$"])),
            *map("&".join, combinations(content_concepts, 2)),
        ]

    def _get_concept(self, token: str) -> str:
        if token in CONCEPTS_BY_WORD:
            return f"<{CONCEPTS_BY_WORD[token]}>"
        return token if self._vocabulary.is_domain_word(token) else UNKNOWN
