"""Answers about the classes on given dates."""

from lusoma.assistant.builtin.answers.course_resolution import describe_courses, resolve_courses
from lusoma.assistant.builtin.answers.errors import UnanswerableError
from lusoma.assistant.builtin.answers.formatting import (
    describe_countdown,
    describe_day,
    format_count,
    format_duration,
    format_list,
    format_time,
    join_phrases,
)
from lusoma.assistant.builtin.answers.occurrences import (
    Occurrence,
    describe_agenda_item,
    describe_occurrence,
    format_agenda,
    list_classes,
    list_commitments,
    qualify_noun,
    select_earliest,
    sum_durations,
)
from lusoma.assistant.builtin.answers.periods import WEEK_LENGTH, resolve_period, select_next
from lusoma.assistant.builtin.lexicon import WORDS_BY_CONCEPT
from lusoma.assistant.builtin.query import Query
from lusoma.assistant.schemas import Snapshot, SnapshotClass

NO_CLASSES_REPLY = "You have no classes yet. Add them in Timetable, or scan a printed timetable."


def select_entries(query: Query, snapshot: Snapshot) -> list[SnapshotClass]:
    """Return the timetable entries of the courses, lecturers and rooms that `query` mentions."""
    if not snapshot.classes:
        raise UnanswerableError(NO_CLASSES_REPLY)
    entries = snapshot.classes
    if codes := resolve_courses(query, snapshot, {entry.course_code for entry in entries}):
        entries = [entry for entry in entries if entry.course_code in codes]
        subject = f"for {describe_courses(codes, snapshot)}"
    elif mentions := query.get_mentions("lecturer"):
        entries = [entry for entry in entries if entry.lecturer in mentions[0].candidates]
        subject = f"with {mentions[0].text.title()}"
    elif rooms := query.get_candidates("room"):
        entries = [entry for entry in entries if entry.room in rooms]
        subject = f"in {join_phrases(sorted(rooms))}"
    else:
        return entries
    if not entries:
        raise UnanswerableError(
            f"You have no classes {subject} this semester. Add any that are missing in Timetable."
        )
    return entries


def answer_next_class(query: Query, snapshot: Snapshot) -> str:
    classes = select_next(_select_classes(query, snapshot), query, snapshot, plural_noun="classes")
    start = classes[0].start
    when = describe_day(start.date(), snapshot)
    if start.date() == snapshot.now.date() or query.has_any_word("how"):
        when += f", {describe_countdown(start, snapshot)}"
    subject = f"{qualify_noun('class', classes, query)} is"
    if len(classes) > 1:
        subject = f"{len(classes)} classes start together"
    heading = f"{'The following' if query.skip_count else 'Your next'} {subject} {when}"
    return format_list(heading, _describe_classes(classes, query, snapshot))


def answer_first_class(query: Query, snapshot: Snapshot) -> str:
    all_classes = _select_classes(query, snapshot)
    period = resolve_period(query, snapshot)
    classes = select_earliest(period.filter_occurrences(all_classes), query.skip_count)
    if not classes:
        return f"You have no {'more ' if query.skip_count else ''}classes {period.description}."
    start = classes[0].start
    verb = "continue" if query.skip_count else "start"
    heading = f"You {verb} at {format_time(start, snapshot)} {describe_day(start.date(), snapshot)}"
    return format_list(heading, _describe_classes(classes, query, snapshot))


def answer_last_class(query: Query, snapshot: Snapshot) -> str:
    all_classes = _select_classes(query, snapshot)
    period = resolve_period(query, snapshot)
    later_items = period.filter_occurrences(list_commitments(snapshot))
    reply = f"You have no classes {period.description}."
    if classes := period.filter_occurrences(all_classes):
        end = max(item.end for item in classes)
        day = describe_day(end.date(), snapshot)
        reply = format_list(
            f"Your last class {day} ends at {format_time(end, snapshot)}",
            _describe_classes([item for item in classes if item.end == end], query, snapshot),
        )
        later_items = [item for item in later_items if item.end > end]
    # "When do I finish?" is about the whole day, unlike "When is my last class?".
    if later_items and not query.mentions and not query.has_any_word(*WORDS_BY_CONCEPT["class"]):
        descriptions = (describe_agenda_item(item, snapshot) for item in later_items)
        reply += "\n" + format_list("You still have", descriptions)
    return reply


def answer_classes(query: Query, snapshot: Snapshot) -> str:
    all_classes = _select_classes(query, snapshot)
    period = resolve_period(query, snapshot, default_day_count=WEEK_LENGTH)
    classes = period.filter_occurrences(all_classes)
    if not classes:
        return f"You have no {'such ' if query.mentions else ''}classes {period.description}."
    noun = qualify_noun("class", classes, query)
    heading = f"You have {format_count(len(classes), noun)} {period.description}"
    if query.has_any_word("hours", "long"):
        heading += f", {format_duration(sum_durations(classes))} in all"
    return format_agenda(heading, classes, snapshot, by_day=period.has_several_days)


def _select_classes(query: Query, snapshot: Snapshot) -> list[Occurrence]:
    return list_classes(select_entries(query, snapshot))


def _describe_classes(classes: list[Occurrence], query: Query, snapshot: Snapshot) -> list[str]:
    descriptions = []
    for item in classes:
        description = describe_occurrence(item, snapshot)
        if query.has_any_word("who", *WORDS_BY_CONCEPT["lecturer"]):
            description += f" with {item.lecturer or 'no lecturer saved (add one in Timetable)'}"
        if not item.location and query.has_any_word("where", *WORDS_BY_CONCEPT["room"]):
            description += ", with no room saved (add one in Timetable)"
        descriptions.append(description)
    return descriptions
