"""Turns one question into a `Query`."""

import re
from collections.abc import Sequence

from lusoma.assistant.builtin.classifier import IntentClassifier
from lusoma.assistant.builtin.examples import generate_examples
from lusoma.assistant.builtin.extraction.dates import extract_dates
from lusoma.assistant.builtin.extraction.degree_classes import extract_degree_class
from lusoma.assistant.builtin.extraction.mentions import extract_mentions
from lusoma.assistant.builtin.extraction.names import Name, expand_capitalized_acronyms
from lusoma.assistant.builtin.extraction.semesters import extract_semesters
from lusoma.assistant.builtin.extraction.times import expand_implied_today, extract_window
from lusoma.assistant.builtin.extraction.unknown_courses import extract_unknown_courses
from lusoma.assistant.builtin.normalization import tokenize_text
from lusoma.assistant.builtin.query import Query
from lusoma.assistant.builtin.vocabulary import Vocabulary
from lusoma.assistant.schemas import Snapshot

# These name no part of the day.
_GREETING = re.compile(r"\bgood (?:morning|afternoon|evening)\b|^morning$")
# The examples write "on Friday in the morning" as one `{when}`, without its prepositions.
_PREPOSITIONS = r"(?:\b(?:(?<!what is )on|for|4|in|at|of|during|over|within|from|between|the) )*"
_WHEN_PHRASE = re.compile(rf"{_PREPOSITIONS}\{{when\}}(?: (?:and |or )?{_PREPOSITIONS}\{{when\}})*")
_SEMESTER_PHRASE = re.compile(rf"(?:\b(?:in|for|of) my )?{_PREPOSITIONS}\{{semester\}}")


class QuestionParser:
    def __init__(self) -> None:
        examples = generate_examples()
        self._vocabulary = Vocabulary(examples)
        self._classifier = IntentClassifier(examples, self._vocabulary)

    def parse_question(
        self, question: str, snapshot: Snapshot, names: Sequence[Name], *, has_context: bool
    ) -> Query:
        """Extract the entities first, so that the classifier sees no student-specific word."""
        tokens = tokenize_text(expand_capitalized_acronyms(question, names))
        tokens, mentions = extract_mentions(tokens, names, self._vocabulary)
        text = _GREETING.sub("hello", " ".join(tokens))
        text, semester_indexes = extract_semesters(text, snapshot)
        text, degree_class = extract_degree_class(text)
        date_extraction = extract_dates(expand_implied_today(text), snapshot)
        text, window = extract_window(date_extraction.masked_text, snapshot.now)
        tokens = _SEMESTER_PHRASE.sub("{semester}", _WHEN_PHRASE.sub("{when}", text)).split()
        if not mentions:
            tokens, mentions = extract_unknown_courses(tokens, self._vocabulary)
        return Query(
            intent=self._classifier.predict_intent(tokens, has_context=has_context),
            tokens=tuple(tokens),
            mentions=tuple(mentions),
            dates=date_extraction.dates,
            has_invalid_date=date_extraction.has_invalid_date,
            window=window,
            semester_indexes=semester_indexes,
            degree_class=degree_class,
        )
