"""Completes a question such as "and on Friday?" or "where is it?" from the previous exchange."""

import re
from dataclasses import dataclass, replace
from datetime import timedelta

from lusoma.assistant.builtin.extraction.names import get_course_names
from lusoma.assistant.builtin.extraction.semesters import find_latest_graded_index
from lusoma.assistant.builtin.intents import (
    COURSE_INTENTS,
    DATED_INTENTS,
    SEMESTER_INTENTS,
    SEQUENCE_INTENTS,
    SINGLE_COURSE_INTENTS,
    Intent,
)
from lusoma.assistant.builtin.query import Mention, Query
from lusoma.assistant.schemas import Snapshot

_CONTINUATION = re.compile(r"(?:ok )?(?:and|what about|how about|what of)\b")
_DATE_REFERENCE = re.compile(r"\bthat (?:day|week)\b| then$")
_COURSE_REFERENCE = re.compile(
    r"\b(?:it|its|that (?:one|course|class|lecture|unit)|that$)\b"
    r"|\b(?:the|and|about) (?:exam|paper|test|deadline|coursework|assignment)(?: date| due)?$"
)
_EXAM_COUNTERPARTS = {Intent.FIRST_CLASS: Intent.NEXT_EXAM, Intent.LAST_CLASS: Intent.LAST_EXAM}


@dataclass(frozen=True)
class Exchange:
    query: Query
    reply: str = ""


NO_EXCHANGE = Exchange(Query(Intent.OUT_OF_SCOPE))


def resolve_follow_up(query: Query, previous: Exchange, snapshot: Snapshot) -> Query:
    """Return `query` with whatever it leaves unsaid taken from `previous`."""
    if query.intent is Intent.FOLLOW_UP:
        return _repeat_with_new_entities(query, previous.query, snapshot)
    if query.intent is Intent.LATER_PERIOD:
        return _repeat_for_later_period(query, previous.query, snapshot)
    if query.intent is Intent.PREVIOUS_SEMESTER:
        return _repeat_for_previous_semester(previous.query, snapshot)
    if query.intent is Intent.DETAIL:
        return _repeat_for_detail(query, previous, snapshot)
    is_next_in_sequence = query.intent is Intent.FOLLOWING and not query.mentions
    if is_next_in_sequence and previous.query.intent in SEQUENCE_INTENTS:
        return replace(previous.query, skip_count=previous.query.skip_count + 1)
    if query.has_any_word("one") and previous.query.intent in (Intent.EXAMS, Intent.NEXT_EXAM):
        query = replace(query, intent=_EXAM_COUNTERPARTS.get(query.intent, query.intent))
    return _inherit_entities(query, previous, snapshot)


def _repeat_with_new_entities(query: Query, previous: Query, snapshot: Snapshot) -> Query:
    compatible_intents, default_intent = _get_intents_for_entities(query, snapshot)
    if previous.intent not in compatible_intents:
        return replace(query, intent=default_intent)
    if query.mentions:
        return replace(query, intent=previous.intent, tokens=previous.tokens)
    return replace(
        query,
        intent=previous.intent,
        tokens=previous.tokens,
        mentions=previous.mentions,
        dates=query.dates or previous.dates,
        window=query.window or (previous.window if previous.dates else None),
    )


def _get_intents_for_entities(query: Query, snapshot: Snapshot) -> tuple[frozenset[Intent], Intent]:
    """Return the intents that can use the entities of `query`, and the one that they imply."""
    if query.get_mentions("course"):
        codes = query.get_candidates("course")
        if any(entry.course_code in codes for entry in snapshot.classes):
            return COURSE_INTENTS, Intent.COURSE_SCHEDULE
        has_exam = any(exam.course_code in codes for exam in snapshot.exams)
        return COURSE_INTENTS, Intent.EXAMS if has_exam else Intent.RESULTS
    if query.get_mentions("event"):
        return frozenset(), Intent.PERSONAL_EVENTS
    if query.get_mentions("deadline"):
        return frozenset(), Intent.DEADLINES
    if query.mentions:
        return frozenset({Intent.COURSE_LECTURER}), Intent.COURSE_SCHEDULE
    if query.semester_indexes is not None:
        return SEMESTER_INTENTS, Intent.SEMESTER_GPA
    if query.degree_class:
        return frozenset(), Intent.GPA_TARGET
    if query.dates or query.window or query.has_invalid_date:
        return DATED_INTENTS, Intent.AGENDA
    return frozenset(), Intent.OUT_OF_SCOPE


def _repeat_for_later_period(query: Query, previous: Query, snapshot: Snapshot) -> Query:
    offset = timedelta(weeks=1) if query.has_any_word("week") else timedelta(days=1)
    dates = tuple(day + offset for day in previous.dates or [snapshot.now.date()])
    return _repeat_with_new_entities(replace(query, dates=dates), previous, snapshot)


def _repeat_for_previous_semester(previous: Query, snapshot: Snapshot) -> Query:
    if previous.intent not in SEMESTER_INTENTS:
        return Query(Intent.OUT_OF_SCOPE)
    index = min(previous.semester_indexes or (), default=find_latest_graded_index(snapshot))
    return replace(previous, semester_indexes=(index - 1,) if index else ())


def _repeat_for_detail(query: Query, previous: Exchange, snapshot: Snapshot) -> Query:
    # These replies already give the time and the room.
    if previous.query.intent in DATED_INTENTS | {Intent.SEMESTER_DATES}:
        return replace(
            previous.query,
            tokens=previous.query.tokens + query.tokens,
            dates=query.dates or previous.query.dates,
        )
    mentions = query.mentions or _find_subject(previous, snapshot)
    # With nothing to refer to, "what day is it?" asks for the date.
    if not mentions and query.has_any_word("time", "day", "date"):
        return Query(Intent.OUT_OF_SCOPE)
    return replace(query, intent=Intent.COURSE_SCHEDULE, mentions=mentions)


def _inherit_entities(query: Query, previous: Exchange, snapshot: Snapshot) -> Query:
    if query.mentions or query.semester_indexes is not None:
        return query
    text = " ".join(query.tokens)
    refers_to_course = query.intent in COURSE_INTENTS and _COURSE_REFERENCE.search(text)
    if refers_to_course and (mentions := _find_subject(previous, snapshot)):
        return replace(query, mentions=mentions)

    is_continuation = bool(_CONTINUATION.match(text))
    is_about_day = query.intent in (Intent.FIRST_CLASS, Intent.LAST_CLASS, Intent.FREE_TIME)
    refers_to_date = (
        is_continuation or (is_about_day and not query.window) or _DATE_REFERENCE.search(text)
    )
    needs_date = query.intent in DATED_INTENTS and not query.dates
    if refers_to_date and needs_date and previous.query.dates:
        return replace(query, dates=previous.query.dates)

    refers_to_semester = is_continuation or "that semester" in text
    if refers_to_semester and query.intent in SEMESTER_INTENTS and previous.query.semester_indexes:
        return replace(query, semester_indexes=previous.query.semester_indexes)

    is_general = query.dates or query.has_any_word("my", "any", "all")
    if query.intent in SINGLE_COURSE_INTENTS and not is_general:
        return replace(query, mentions=_find_subject(previous, snapshot))
    return query


def _find_subject(previous: Exchange, snapshot: Snapshot) -> tuple[Mention, ...]:
    """Return what the previous question named, or else the courses that its reply named."""
    if previous.query.mentions:
        return previous.query.mentions
    codes = tuple(
        code
        for code in get_course_names(snapshot)
        if re.search(rf"(?<!\w){re.escape(code)}(?!\w)", previous.reply)
    )
    return (Mention("course", "it", codes),) if codes else ()
