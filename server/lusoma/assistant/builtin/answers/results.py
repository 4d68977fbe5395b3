"""Answers about course results, retakes and credit units."""

from collections import Counter
from collections.abc import Iterable
from typing import NamedTuple

from lusoma.assistant.builtin.answers.course_resolution import describe_courses, resolve_courses
from lusoma.assistant.builtin.answers.errors import UnanswerableError
from lusoma.assistant.builtin.answers.formatting import (
    format_count,
    format_course,
    format_list,
)
from lusoma.assistant.builtin.answers.semesters import NO_RESULTS_REPLY, select_graded_semesters
from lusoma.assistant.builtin.query import Query
from lusoma.assistant.schemas import Snapshot, SnapshotResult, SnapshotSemester

_RANKING_LENGTHS = {"2": 2, "two": 2, "3": 3, "three": 3, "4": 4, "four": 4, "5": 5, "five": 5}
_LETTERS_BY_TOKEN = {
    f"{letter}{suffix}": f"{letter.upper()}{suffix.strip('s')}"
    for letter in "abcdef"
    for suffix in ("", "s", "+")
}


class _Attempt(NamedTuple):
    result: SnapshotResult
    semester_name: str

    @property
    def course(self) -> str:
        return format_course(self.result.course_code, self.result.course_name)

    @property
    def grade(self) -> str:
        return f"{self.result.mark:g} ({self.result.letter})"


def answer_results(query: Query, snapshot: Snapshot) -> str:
    if attempts := _select_course_attempts(query, snapshot):
        return "\n".join(map(_describe_outcome, attempts))
    semesters = select_graded_semesters(query, snapshot)
    if query.semester_indexes is None and not query.has_any_word("all", "transcript"):
        semesters = semesters[-1:]
    return "\n".join(
        format_list(
            f"{semester.name}, GPA {semester.gpa}",
            (f"{attempt.course}, {attempt.grade}" for attempt in _list_attempts([semester])),
        )
        for semester in semesters
    )


def answer_credit_units(query: Query, snapshot: Snapshot) -> str:
    if attempts := _select_course_attempts(query, snapshot):
        amounts = {attempt.course: attempt.result.credit_units for attempt in attempts}
    else:
        semesters = select_graded_semesters(query, snapshot)
        if query.semester_indexes is None:
            total = format_count(snapshot.credit_units, "credit unit")
            return f"You have {total} counted in your CGPA."
        amounts = {semester.name: semester.credit_units for semester in semesters}
    return "\n".join(
        f"{name} has {format_count(amount, 'credit unit')}." for name, amount in amounts.items()
    )


def answer_grade_counts(query: Query, snapshot: Snapshot) -> str:
    attempts = _list_attempts(select_graded_semesters(query, snapshot))
    attempts.sort(key=lambda attempt: attempt.result.mark, reverse=True)
    letters = [_LETTERS_BY_TOKEN[token] for token in query.tokens if token in _LETTERS_BY_TOKEN]
    if not letters:
        counts = Counter(attempt.result.letter for attempt in attempts)
        return format_list("Your grades", (f"{count} × {key}" for key, count in counts.items()))
    # The last one, because the article in "a B" also reads as a letter.
    letter = letters[-1] + ("+" if query.has_any_word("plus") else "")
    matches = [attempt for attempt in attempts if attempt.result.letter == letter]
    if not matches:
        return f"You have no {letter} grades."
    heading = f"You have {format_count(len(matches), f'{letter} grade')}"
    return format_list(heading, map(_describe_attempt, matches))


def answer_best_course(query: Query, snapshot: Snapshot) -> str:
    return _describe_ranking(query, snapshot, "best", is_descending=True)


def answer_weakest_course(query: Query, snapshot: Snapshot) -> str:
    return _describe_ranking(query, snapshot, "weakest", is_descending=False)


def answer_best_and_weakest(query: Query, snapshot: Snapshot) -> str:
    return f"{answer_best_course(query, snapshot)}\n{answer_weakest_course(query, snapshot)}"


def answer_retakes(query: Query, snapshot: Snapshot) -> str:
    course_attempts = _select_course_attempts(query, snapshot)
    attempts = course_attempts or _list_attempts(select_graded_semesters(query, snapshot))
    passes = {
        attempt.result.course_code: attempt
        for attempt in _list_attempts(snapshot.semesters)
        if attempt.result.is_pass and attempt.result.is_counted
    }
    failures = {
        attempt.result.course_code: attempt for attempt in attempts if not attempt.result.is_pass
    }
    if course_attempts and not failures:
        return f"No retake is needed. {answer_results(query, snapshot)}"

    lines = ["No retake is needed." if course_attempts else "You have no retakes to do."]
    if outstanding := [attempt for code, attempt in failures.items() if code not in passes]:
        heading = f"You have {format_count(len(outstanding), 'failed course')} to retake"
        lines = [format_list(heading, map(_describe_attempt, outstanding))]
    lines += [
        f"You failed {failure.course} with {failure.grade} in {failure.semester_name}, "
        f"and passed it with {passes[code].grade} in {passes[code].semester_name}."
        for code, failure in failures.items()
        if code in passes
    ]
    return "\n".join(lines)


def _list_attempts(semesters: Iterable[SnapshotSemester]) -> list[_Attempt]:
    return [
        _Attempt(result, semester.name) for semester in semesters for result in semester.results
    ]


def _select_course_attempts(query: Query, snapshot: Snapshot) -> list[_Attempt]:
    """Return every attempt at the courses that `query` mentions; empty if it mentions none."""
    attempts = _list_attempts(snapshot.semesters)
    codes = resolve_courses(query, snapshot, {attempt.result.course_code for attempt in attempts})
    matches = [attempt for attempt in attempts if attempt.result.course_code in codes]
    if codes and not matches:
        courses = describe_courses(codes, snapshot, "or")
        raise UnanswerableError(
            f"You have no result for {courses} yet. Add its mark and credit units in Grades."
        )
    return matches


def _describe_attempt(attempt: _Attempt) -> str:
    return f"{attempt.course}, {attempt.grade} in {attempt.semester_name}"


def _describe_outcome(attempt: _Attempt) -> str:
    verb = "passed" if attempt.result.is_pass else "failed"
    note = "" if attempt.result.is_counted else " That attempt no longer counts."
    return f"You {verb} {attempt.course} with {attempt.grade} in {attempt.semester_name}.{note}"


def _describe_ranking(
    query: Query, snapshot: Snapshot, adjective: str, *, is_descending: bool
) -> str:
    attempts = _list_attempts(select_graded_semesters(query, snapshot))
    if query.semester_indexes is None:
        attempts = [attempt for attempt in attempts if attempt.result.is_counted]
    if not attempts:
        return NO_RESULTS_REPLY
    attempts.sort(key=lambda attempt: attempt.result.mark, reverse=is_descending)
    length = max(_RANKING_LENGTHS.get(token, 1) for token in query.tokens)
    marks = {attempt.result.mark for attempt in attempts[:length]}
    ranking = [attempt for attempt in attempts if attempt.result.mark in marks]
    heading = f"Your {adjective} {'result' if len(ranking) == 1 else 'results'}"
    return format_list(heading, map(_describe_attempt, ranking))
