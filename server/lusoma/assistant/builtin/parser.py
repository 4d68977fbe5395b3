"""Turns one question into a `Query`."""

import re
from collections.abc import Sequence

from lusoma.assistant.builtin.classifier import IntentClassifier
from lusoma.assistant.builtin.examples import generate_examples
from lusoma.assistant.builtin.extraction.dates import extract_dates
from lusoma.assistant.builtin.extraction.degree_classes import extract_degree_class
from lusoma.assistant.builtin.extraction.mentions import extract_mentions
from lusoma.assistant.builtin.extraction.names import list_names
from lusoma.assistant.builtin.extraction.semesters import extract_semesters
from lusoma.assistant.builtin.extraction.times import expand_implied_today, extract_window
from lusoma.assistant.builtin.lexicon import WORDS_BY_CONCEPT
from lusoma.assistant.builtin.normalization import tokenize_text
from lusoma.assistant.builtin.query import Mention, Query
from lusoma.assistant.builtin.vocabulary import Vocabulary
from lusoma.assistant.schemas import Snapshot

# These name no part of the day.
_GREETING = re.compile(r"\bgood (?:morning|afternoon|evening)\b|^morning$")
# The examples write "on Friday in the morning" as one `{when}`, without its prepositions.
_PREPOSITIONS = r"(?:\b(?:(?<!what is )on|for|4|in|at|of|during|over|within|from|between|the) )*"
_WHEN_PHRASE = re.compile(rf"{_PREPOSITIONS}\{{when\}}(?: (?:and |or )?{_PREPOSITIONS}\{{when\}})*")
_SEMESTER_PHRASE = re.compile(rf"(?:\b(?:in|for|of) my )?{_PREPOSITIONS}\{{semester\}}")

_COURSE_NOUNS = "|".join(
    word
    for concept in ("class", "exam", "deadline", "lecturer", "mark")
    for word in WORDS_BY_CONCEPT[concept]
)
# Unknown words, marked with "?", in a position where a course would stand.
_UNKNOWN_WORDS = r"\?\w+(?: \?\w+)*"
_UNKNOWN_COURSE = re.compile(
    rf"(?:^|\b(?:my|the|a|an|any|next|is|have) )({_UNKNOWN_WORDS}) (?:{_COURSE_NOUNS})\b"
    rf"|\b(?:{_COURSE_NOUNS}|get|got|do|perform|room|venue) (?:for|in|of) ({_UNKNOWN_WORDS})"
    rf"|\b(?:teaches|teaching|who lectures|who takes|pass|fail|(?:where|when) is|do i have)"
    rf" ({_UNKNOWN_WORDS})"
)


class QuestionParser:
    def __init__(self) -> None:
        examples = generate_examples()
        self._vocabulary = Vocabulary(examples)
        self._classifier = IntentClassifier(examples, self._vocabulary)

    def parse_question(self, question: str, snapshot: Snapshot) -> Query:
        """Extract the entities first, so that the classifier sees no student-specific word."""
        tokens, mentions = extract_mentions(
            tokenize_text(question), list_names(snapshot), self._vocabulary
        )
        text = _GREETING.sub("hello", " ".join(tokens))
        text, semester_indexes = extract_semesters(text, snapshot)
        text, degree_class = extract_degree_class(text)
        date_extraction = extract_dates(expand_implied_today(text), snapshot)
        text, window = extract_window(date_extraction.masked_text, snapshot.now)
        tokens = _SEMESTER_PHRASE.sub("{semester}", _WHEN_PHRASE.sub("{when}", text)).split()
        return Query(
            intent=self._classifier.predict_intent(tokens),
            tokens=tuple(tokens),
            mentions=tuple(mentions or self._find_unknown_courses(tokens)),
            dates=date_extraction.dates,
            has_invalid_date=date_extraction.has_invalid_date,
            window=window,
            semester_indexes=semester_indexes,
            degree_class=degree_class,
        )

    def _find_unknown_courses(self, tokens: Sequence[str]) -> list[Mention]:
        text = " ".join(
            token if self._vocabulary.is_domain_word(token) else f"?{token}" for token in tokens
        )
        return [
            Mention("course", "".join(groups).replace("?", ""), candidates=())
            for groups in _UNKNOWN_COURSE.findall(text)
        ]
