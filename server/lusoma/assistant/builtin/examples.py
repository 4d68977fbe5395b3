"""Expands the templates in `data/examples` into training examples.

A template is a normalised question in which
- `(a|b|)` is one of its alternatives, which may be empty or nested;
- `<exam>` is any word of that concept in the lexicon;
- `{course}`, `{when}`, `{semester}`, `{degree}`, `{name}`, `{event}` and `{deadline}` are the
  placeholders that extraction leaves in a question;
- `{unknown}` is any word outside the assistant's vocabulary.
"""

import re
import tomllib
from collections.abc import Iterator
from pathlib import Path
from random import Random
from typing import NamedTuple

from lusoma.assistant.builtin.intents import Intent
from lusoma.assistant.builtin.lexicon import DATA_DIRECTORY, WORDS_BY_CONCEPT

UNKNOWN = "{unknown}"

_SAMPLES_PER_TEMPLATE = 10
_SAMPLES_PER_ALTERNATIVE = 0.8
_SMALL_TALK_RATE = 0.3
_UNKNOWN_COURSE_RATE = 0.25
_INCIDENTAL_COURSE_RATE = 0.1

_INNERMOST_GROUP = re.compile(r"\(([^()]*)\)")
_CONCEPT = re.compile(r"<(\w+)>")
# A question with one of these words stays in scope when unknown words surround it.
_ANCHOR_WORDS = frozenset({"gpa", "cgpa", "timetable", "semester", "{degree}", "free"}).union(
    *(
        WORDS_BY_CONCEPT[concept]
        for concept in ("class", "exam", "deadline", "course", "lecturer", "teaches", "retake")
    )
)


class Example(NamedTuple):
    tokens: tuple[str, ...]
    intent: Intent


def generate_examples() -> list[Example]:
    """Sample every template. The seed is fixed, so each process trains the same classifier."""
    random = Random(0)
    small_talk = _read_templates(DATA_DIRECTORY / "small_talk.toml")
    examples = []
    for text, intent in _sample_templates(random):
        if intent is Intent.OUT_OF_SCOPE:
            text = _add_incidental_course(text, random)
        elif _ANCHOR_WORDS.intersection(text.split()):
            text = _add_noise(text, small_talk, random)
        examples.append(Example(tuple(text.split()), intent))
    return list(dict.fromkeys(examples))


def expand_template(template: str, random: Random) -> str:
    replacement_count = 1
    while replacement_count:
        template, replacement_count = _INNERMOST_GROUP.subn(
            lambda match: random.choice(match[1].split("|")), template
        )
    return _CONCEPT.sub(lambda match: random.choice(WORDS_BY_CONCEPT[match[1]]), template)


def _read_templates(path: Path) -> dict[str, list[str]]:
    sections = tomllib.loads(path.read_text(encoding="utf-8"))
    return {key: lines.splitlines() for key, lines in sections.items()}


def _sample_templates(random: Random) -> Iterator[tuple[str, Intent]]:
    for path in sorted((DATA_DIRECTORY / "examples").glob("*.toml")):
        for key, templates in _read_templates(path).items():
            for template in templates:
                extra_count = int(template.count("|") * _SAMPLES_PER_ALTERNATIVE)
                for _ in range(_SAMPLES_PER_TEMPLATE + extra_count):
                    yield expand_template(template, random), Intent(key)


def _add_noise(text: str, small_talk: dict[str, list[str]], random: Random) -> str:
    if random.random() < _UNKNOWN_COURSE_RATE:
        text = text.replace("{course}", random.choice([UNKNOWN, f"{UNKNOWN} {UNKNOWN}"]))
    if random.random() < _SMALL_TALK_RATE:
        text = f"{expand_template(random.choice(small_talk['prefixes']), random)} {text}"
    if random.random() < _SMALL_TALK_RATE / 2:
        text = f"{text} {expand_template(random.choice(small_talk['suffixes']), random)}"
    return text


def _add_incidental_course(text: str, random: Random) -> str:
    """Imitate a word that matches a course by accident, as in "the probability of rain"."""
    if text.count(UNKNOWN) > 1 and random.random() < _INCIDENTAL_COURSE_RATE:
        return text.replace(UNKNOWN, "{course}", 1)
    return text
