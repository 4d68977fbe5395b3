"""The names in a snapshot by which a question can refer to a course, a person or an event."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass

from lusoma.assistant.builtin.lexicon import NEUTRAL_WORDS, WORDS_BY_CONCEPT
from lusoma.assistant.builtin.normalization import tokenize_text
from lusoma.assistant.builtin.query import MentionKind
from lusoma.assistant.schemas import Snapshot

CONNECTORS = frozenset({"and", "of", "to", "for", "in", "the", "with"})
HONORIFICS = frozenset({"dr", "doctor", "mr", "mrs", "ms", "prof", "professor"})
ROMAN_NUMERALS = {"i": "1", "ii": "2", "iii": "3", "iv": "4"}

# Beside a number, the letters are part of a time or of a course code.
_ACRONYM = re.compile(r"(?<!\d )\b[A-Z]{2,}\b(?! \d)")
_EXAM_WORDS = frozenset({*WORDS_BY_CONCEPT["exam"], "final", "mid", "semester"})
_INTRODUCTORY_WORDS = frozenset({"introduction", "intro", "principles", "fundamentals"})


@dataclass(frozen=True)
class Name:
    kind: MentionKind
    # The course code, or for other kinds the text as the snapshot has it.
    key: str
    words: tuple[str, ...]


def get_course_names(snapshot: Snapshot) -> dict[str, str]:
    """Map each course code in `snapshot` to its best known name."""
    names = {item.course_code: item.course_code for item in snapshot.deadlines if item.course_code}
    names |= {exam.course_code: exam.title for exam in snapshot.exams}
    for semester in snapshot.semesters:
        names |= {result.course_code: result.course_name for result in semester.results}
    return names | {entry.course_code: entry.course_name for entry in snapshot.classes}


def list_names(snapshot: Snapshot) -> list[Name]:
    """List every name in `snapshot`, courses first."""
    texts: dict[MentionKind, list[str | None]] = {
        "lecturer": [entry.lecturer for entry in snapshot.classes],
        "room": [entry.room for entry in snapshot.classes]
        + [exam.venue for exam in snapshot.exams],
        "event": [event.title for event in snapshot.personal_events],
        "deadline": [deadline.title for deadline in snapshot.deadlines],
    }
    names = list(_list_course_names(snapshot))
    for kind, values in texts.items():
        names += [Name(kind, text, _split_name(text)) for text in dict.fromkeys(values) if text]
    names += [
        Name("event", event.title, _split_name(event.location))
        for event in snapshot.personal_events
        if event.location
    ]
    return [name for name in dict.fromkeys(names) if name.words]


def expand_capitalized_acronyms(question: str, names: Iterable[Name]) -> str:
    """Replace "IT" or "IS" with its course's code, since lower case makes it a common word."""
    if question.isupper():
        return question
    codes = {
        name.words[0].upper(): name.key
        for name in names
        if name.kind == "course" and len(name.words) == 1 and name.words[0] in NEUTRAL_WORDS
    }
    return _ACRONYM.sub(lambda match: codes.get(match[0], match[0]), question)


def _list_course_names(snapshot: Snapshot) -> Iterator[Name]:
    results = [result for semester in snapshot.semesters for result in semester.results]
    titles = [(entry.course_code, entry.course_name) for entry in snapshot.classes]
    titles += [(result.course_code, result.course_name) for result in results]
    titles += [(exam.course_code, exam.title) for exam in snapshot.exams]

    for code in get_course_names(snapshot):
        yield Name("course", code, tuple(tokenize_text(code)))
    for code, title in dict.fromkeys(titles):
        words = tuple(word for word in _split_name(title) if word not in _EXAM_WORDS)
        if any(word.isalpha() for word in words):
            yield Name("course", code, words)
            yield from (Name("course", code, acronym) for acronym in _list_acronyms(words))


def _split_name(text: str) -> tuple[str, ...]:
    return tuple(
        ROMAN_NUMERALS.get(token, token)
        for token in tokenize_text(text)
        if token not in CONNECTORS and token not in HONORIFICS
    )


def _list_acronyms(words: tuple[str, ...]) -> Iterator[tuple[str, ...]]:
    numerals = [word for word in words if word.isdigit()]
    for skipped_words in (frozenset[str](), _INTRODUCTORY_WORDS):
        initials = [word[0] for word in words if word.isalpha() and word not in skipped_words]
        if len(initials) > 1:
            yield ("".join(initials), *numerals)
