"""Finds unknown words that stand where a question would name a course."""

import re
from collections.abc import Sequence

from lusoma.assistant.builtin.lexicon import ANCHOR_WORDS, WORDS_BY_CONCEPT
from lusoma.assistant.builtin.query import Mention
from lusoma.assistant.builtin.vocabulary import Vocabulary

_NOUN = "|".join(
    word
    for concept in ("class", "exam", "deadline", "lecturer", "mark")
    for word in WORDS_BY_CONCEPT[concept]
)
# While the text is searched, "?" marks each unknown word.
_NAME = r"(\?\w+(?: \?\w+)*)"
_PATTERNS = (
    rf"(?:^|\b(?:my|the|a|an|any|next|is|have) ){_NAME} (?:{_NOUN})\b",
    rf"\b(?:{_NOUN}|get|got|do|perform|room|venue) (?:for|in|of) {_NAME}",
    rf"\b(?:teaches|teaching|who lectures|who takes|pass|fail) {_NAME}",
    rf"\b(?:where is|when is|do i have) {_NAME}(?=$| held| taught| \{{when\}})",
)
_UNKNOWN_COURSE = re.compile("|".join(_PATTERNS))


def extract_unknown_courses(
    tokens: Sequence[str], vocabulary: Vocabulary
) -> tuple[list[str], list[Mention]]:
    """Return `tokens` and a mention without candidates for each such name.

    A name becomes `{course}` only beside a study term: in "my French exam" but not in "where is
    Paris", which the classifier must be able to decline.
    """
    text = " ".join(token if vocabulary.is_domain_word(token) else f"?{token}" for token in tokens)
    mentions = []
    for match in _UNKNOWN_COURSE.finditer(text):
        name = "".join(match.groups(default=""))
        mentions.append(Mention("course", name.replace("?", ""), candidates=()))
        if not ANCHOR_WORDS.isdisjoint(match[0].split()):
            text = text.replace(match[0], match[0].replace(name, "{course}"), 1)
    return text.replace("?", "").split(), mentions
