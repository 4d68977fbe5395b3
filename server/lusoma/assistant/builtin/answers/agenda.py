"""Answers that combine classes, exams, deadlines, shifts and personal events."""

from collections.abc import Iterator

from lusoma.assistant.builtin.answers.classes import NO_CLASSES_REPLY, select_entries
from lusoma.assistant.builtin.answers.course_resolution import resolve_courses
from lusoma.assistant.builtin.answers.errors import UnanswerableError
from lusoma.assistant.builtin.answers.formatting import describe_day, format_date, format_list
from lusoma.assistant.builtin.answers.occurrences import (
    Occurrence,
    describe_agenda_item,
    format_agenda,
    list_classes,
    list_commitments,
    list_deadlines,
    select_earliest,
    sort_occurrences,
)
from lusoma.assistant.builtin.answers.periods import describe_range_end, resolve_period, select_next
from lusoma.assistant.builtin.lexicon import WORDS_BY_CONCEPT
from lusoma.assistant.builtin.query import Query
from lusoma.assistant.schemas import Snapshot

_MAX_CLASH_COUNT = 8


def require_schedule(snapshot: Snapshot) -> None:
    if not (snapshot.classes or snapshot.personal_events or snapshot.exams or snapshot.deadlines):
        raise UnanswerableError(NO_CLASSES_REPLY)


def answer_agenda(query: Query, snapshot: Snapshot) -> str:
    require_schedule(snapshot)
    period = resolve_period(query, snapshot)
    items = period.filter_occurrences(
        sort_occurrences(list_commitments(snapshot) + list_deadlines(snapshot))
    )
    if not items:
        return f"You have nothing scheduled {period.description}, so you are free."
    heading = f"Your schedule {period.description}"
    return format_agenda(heading, items, snapshot, by_day=period.has_several_days)


def answer_next_item(query: Query, snapshot: Snapshot) -> str:
    require_schedule(snapshot)
    items = select_next(
        list_commitments(snapshot), query, snapshot, plural_noun="classes or events"
    )
    heading = f"Next up, {describe_day(items[0].start.date(), snapshot)}"
    return format_agenda(heading, items, snapshot, by_day=False)


def answer_following(query: Query, snapshot: Snapshot) -> str:
    """Answer what comes after the next class of the course that `query` mentions."""
    if not query.mentions:
        return answer_next_item(query, snapshot)
    classes = list_classes(select_entries(query, snapshot))
    if query.dates:
        classes = resolve_period(query, snapshot).filter_occurrences(classes)
    if not classes:
        return "After which class? Give me its course and day."
    reference = next((item for item in classes if item.end > snapshot.now), classes[0])
    later_items = [item for item in list_commitments(snapshot) if item.start > reference.start]
    items = select_earliest(later_items, query.skip_count)
    if not items:
        return f"You have nothing after {reference.label} {describe_range_end(snapshot)}."
    heading = f"After that, {describe_day(items[0].start.date(), snapshot)}"
    return format_agenda(heading, items, snapshot, by_day=False)


def answer_clashes(query: Query, snapshot: Snapshot) -> str:
    require_schedule(snapshot)
    items = list(dict.fromkeys(list_commitments(snapshot)))
    codes = resolve_courses(query, snapshot, {item.course_code for item in items})
    scope = describe_range_end(snapshot)
    if query.dates or query.window:
        period = resolve_period(query, snapshot)
        items, scope = period.filter_occurrences(items), period.description

    subjects = {item for item in items if _is_clash_subject(item, query, codes)}
    # A weekly clash is listed once, on its first date.
    first_dates: dict[str, str] = {}
    for pair in _find_overlaps(items, subjects):
        if _is_exam_in_own_class(*pair) and not query.has_any_word(*WORDS_BY_CONCEPT["exam"]):
            continue
        description = " overlaps ".join(describe_agenda_item(item, snapshot) for item in pair)
        first_dates.setdefault(description, format_date(pair[1].start.date(), snapshot))
        if len(first_dates) == _MAX_CLASH_COUNT:
            break
    if items and query.window and not first_dates:
        # The student asks whether a plan of their own at that time would clash.
        return format_agenda(f"Your schedule {scope}", items, snapshot, by_day=len(query.dates) > 1)
    if not first_dates:
        return f"You have no {'' if len(subjects) == len(items) else 'such '}clashes {scope}."
    heading = "You have a clash" if len(first_dates) == 1 else "Your next clashes"
    return format_list(heading, (f"{text}, on {day}" for text, day in first_dates.items()))


def _is_clash_subject(item: Occurrence, query: Query, codes: list[str]) -> bool:
    if titles := query.get_candidates("event"):
        return item.label in titles
    if query.has_any_word(*WORDS_BY_CONCEPT["shift"]):
        return item.kind == "work"
    if item.kind != "exam" and query.has_any_word(*WORDS_BY_CONCEPT["exam"]):
        return False
    return not codes or item.course_code in codes


def _is_exam_in_own_class(first: Occurrence, second: Occurrence) -> bool:
    return first.course_code == second.course_code and {first.kind, second.kind} == {
        "class",
        "exam",
    }


def _find_overlaps(
    items: list[Occurrence], subjects: set[Occurrence]
) -> Iterator[tuple[Occurrence, Occurrence]]:
    """Yield the overlapping pairs of the sorted `items` that include one of `subjects`."""
    is_subject = [item in subjects for item in items]
    for first_index, first in enumerate(items):
        for second_index in range(first_index + 1, len(items)):
            if items[second_index].start >= first.end:
                break
            if is_subject[first_index] or is_subject[second_index]:
                yield first, items[second_index]
