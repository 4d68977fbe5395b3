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
from lusoma.assistant.builtin.lexicon import (
    ANCHOR_WORDS,
    CONCEPTS_BY_WORD,
    DATA_DIRECTORY,
    WORDS_BY_CONCEPT,
)

UNKNOWN = "{unknown}"

_MIN_SAMPLE_COUNT = 12
_SMALL_TALK_RATE = 0.3
_UNKNOWN_COURSE_RATE = 0.25
_UNKNOWN_WORD_RATE = 0.15
_INCIDENTAL_NAME_RATE = 0.25
_COUNTEREXAMPLE_RATE = 0.1

_INNERMOST_GROUP = re.compile(r"\(([^()]*)\)")
_CONCEPT = re.compile(r"<(\w+)>")
# A question with one of these words stays in scope when unknown words surround it.
_ANCHOR = re.compile(rf"(?<!\S)(?:{'|'.join(map(re.escape, sorted(ANCHOR_WORDS)))})(?!\S)")
_NAME_PLACEHOLDER = re.compile(r"\{(?:course|name|event|deadline)\}")


class Example(NamedTuple):
    tokens: tuple[str, ...]
    intent: Intent


def generate_examples() -> list[Example]:
    small_talk = _read_templates(DATA_DIRECTORY / "small_talk.toml")
    return [
        example
        for path in sorted((DATA_DIRECTORY / "examples").glob("*.toml"))
        for key, templates in _read_templates(path).items()
        for template in templates
        for example in _sample_template(template, Intent(key), small_talk)
    ]


def _expand_template(template: str, random: Random) -> str:
    replacement_count = 1
    while replacement_count:
        template, replacement_count = _INNERMOST_GROUP.subn(
            lambda match: random.choice(match[1].split("|")), template
        )
    return _CONCEPT.sub(lambda match: random.choice(WORDS_BY_CONCEPT[match[1]]), template)


def _read_templates(path: Path) -> dict[str, list[str]]:
    sections = tomllib.loads(path.read_text(encoding="utf-8"))
    return {key: lines.splitlines() for key, lines in sections.items()}


def _sample_template(
    template: str, intent: Intent, small_talk: dict[str, list[str]]
) -> Iterator[Example]:
    # With this seed every process trains the same classifier, and an edit affects one template.
    random = Random(template)
    sample_count = _MIN_SAMPLE_COUNT + template.count("|") if re.search("[(<]", template) else 1
    for _ in range(sample_count):
        text = _expand_template(template, random)
        if intent is Intent.OUT_OF_SCOPE:
            text = _add_incidental_name(text, random)
        elif _ANCHOR.search(text) and sample_count > 1:
            if counterexample := _create_counterexample(text, random):
                yield counterexample
            text = _add_noise(text, small_talk, random)
        yield Example(tuple(text.split()), intent)


def _create_counterexample(text: str, random: Random) -> Example | None:
    """Turn "when is my next exam" into "when is my next {unknown}", which is out of scope."""
    tokens = tuple(_ANCHOR.sub(UNKNOWN, text).split())
    has_other_evidence = _NAME_PLACEHOLDER.search(text) or CONCEPTS_BY_WORD.keys() & set(tokens)
    if has_other_evidence or random.random() >= _COUNTEREXAMPLE_RATE:
        return None
    return Example(tokens, Intent.OUT_OF_SCOPE)


def _add_noise(text: str, small_talk: dict[str, list[str]], random: Random) -> str:
    if random.random() < _UNKNOWN_WORD_RATE:
        tokens = text.split()
        tokens.insert(random.randint(0, len(tokens)), UNKNOWN)
        text = " ".join(tokens)
    if random.random() < _UNKNOWN_COURSE_RATE:
        text = text.replace("{course}", random.choice([UNKNOWN, f"{UNKNOWN} {UNKNOWN}"]))
    if random.random() < _SMALL_TALK_RATE:
        text = f"{_expand_template(random.choice(small_talk['prefixes']), random)} {text}"
    if random.random() < _SMALL_TALK_RATE / 2:
        text = f"{text} {_expand_template(random.choice(small_talk['suffixes']), random)}"
    return text


def _add_incidental_name(text: str, random: Random) -> str:
    """Imitate a word that matches a course by accident, as in "the probability of rain"."""
    if text.count(UNKNOWN) > 1 and random.random() < _INCIDENTAL_NAME_RATE:
        return text.replace(UNKNOWN, random.choice(["{course}", "{course}", "{event}"]), 1)
    return text
