"""Settles which courses a query means, or asks the student."""

import re
from collections.abc import Collection, Iterable

from lusoma.assistant.builtin.answers.errors import UnanswerableError
from lusoma.assistant.builtin.answers.formatting import format_course, join_phrases
from lusoma.assistant.builtin.extraction.names import get_course_names
from lusoma.assistant.builtin.query import Query
from lusoma.assistant.schemas import Snapshot

WHICH_COURSE_REPLY = "Which course do you mean? Give me its code or name."


def resolve_courses(
    query: Query, snapshot: Snapshot, preferred_codes: Collection[str | None]
) -> list[str]:
    """Return one code for each course that `query` mentions.

    `preferred_codes` settles an ambiguous mention: a question about a room can only mean a
    course that has classes.
    """
    codes = []
    for mention in query.get_mentions("course"):
        if not mention.candidates:
            is_code = re.fullmatch(r"[a-z]+ \d{3,}|[a-z]{2}", mention.text)
            name = mention.text.replace(" ", "").upper() if is_code else mention.text
            raise UnanswerableError(
                f"I can't find a course called “{name}”. Which course do you mean? "
                "Give me its code, or add it first."
            )
        preferred = [code for code in mention.candidates if code in preferred_codes]
        candidates = preferred or list(mention.candidates)
        if len(candidates) > 1:
            options = describe_courses(candidates, snapshot, conjunction="or")
            raise UnanswerableError(f"Which course do you mean: {options}?")
        codes += candidates
    return list(dict.fromkeys(codes))


def describe_courses(codes: Iterable[str], snapshot: Snapshot, conjunction: str = "and") -> str:
    names = get_course_names(snapshot)
    return join_phrases((format_course(code, names[code]) for code in codes), conjunction)
