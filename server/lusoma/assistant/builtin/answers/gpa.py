"""Answers about GPA, CGPA and degree class. The app has computed every figure."""

from collections.abc import Callable, Iterable
from decimal import Decimal

from lusoma.assistant.builtin.answers.formatting import format_count, format_list, join_phrases
from lusoma.assistant.builtin.answers.semesters import (
    NO_RESULTS_REPLY,
    list_graded_semesters,
    select_graded_semesters,
)
from lusoma.assistant.builtin.lexicon import WORDS_BY_CONCEPT
from lusoma.assistant.builtin.query import Query
from lusoma.assistant.schemas import GpaTarget, Snapshot, SnapshotSemester

_MAX_GPA = Decimal("5.00")


def answer_semester_gpa(query: Query, snapshot: Snapshot) -> str:
    semesters = select_graded_semesters(query, snapshot)
    if query.semester_indexes is None:
        return f"Your latest GPA is {_describe_gpa(semesters[-1])}. {answer_cgpa(query, snapshot)}"
    return f"Your GPA is {join_phrases(map(_describe_gpa, semesters))}."


def answer_cgpa(query: Query, snapshot: Snapshot) -> str:
    if snapshot.cgpa is None:
        return NO_RESULTS_REPLY
    credit_units = format_count(snapshot.credit_units, "credit unit")
    degree_class = f" ({snapshot.degree_class})" if snapshot.degree_class else ""
    return f"Your CGPA is {snapshot.cgpa}{degree_class} over {credit_units}."


def answer_degree_class(query: Query, snapshot: Snapshot) -> str:
    if snapshot.cgpa is None or snapshot.degree_class is None:
        return NO_RESULTS_REPLY
    return f"Your degree class so far is {snapshot.degree_class}, with a CGPA of {snapshot.cgpa}."


def answer_gpa_target(query: Query, snapshot: Snapshot) -> str:
    if snapshot.cgpa is None or not snapshot.gpa_targets:
        return answer_cgpa(query, snapshot)
    degree_class = query.degree_class
    if degree_class is None and query.has_any_word(*WORDS_BY_CONCEPT["keep"]):
        degree_class = snapshot.degree_class
    if degree_class is None:
        open_targets = [target for target in snapshot.gpa_targets if Decimal(target.required_gpa)]
        targets = open_targets or snapshot.gpa_targets[:1]
    else:
        targets = [target for target in snapshot.gpa_targets if target.degree_class == degree_class]
    if not targets:
        return f"{answer_degree_class(query, snapshot)} I have no target for a {degree_class}."
    return "\n".join(_describe_target(target, snapshot) for target in targets)


def answer_trend(query: Query, snapshot: Snapshot) -> str:
    semesters = list_graded_semesters(snapshot)
    named_semesters = [snapshot.semesters[index] for index in query.semester_indexes or ()]
    compared_semesters = [semester for semester in named_semesters if semester.gpa]
    if len(compared_semesters) > 1:
        semesters = compared_semesters
    if len(semesters) == 1:
        return (
            f"Your only GPA so far is {_describe_gpa(semesters[0])}. "
            "Add another semester's results in Grades to see a trend."
        )
    change = _get_gpa(semesters[-1]) - _get_gpa(semesters[-2])
    heading = "Your GPA is steady"
    if change > 0:
        heading = f"Your GPA is improving, up {change} on the semester before"
    elif change < 0:
        heading = f"Your GPA has dropped, down {-change} on the semester before"
    return format_list(heading, map(_describe_gpa, semesters))


def answer_best_semester(query: Query, snapshot: Snapshot) -> str:
    return _describe_extreme_semester(snapshot, "highest", max)


def answer_weakest_semester(query: Query, snapshot: Snapshot) -> str:
    return _describe_extreme_semester(snapshot, "lowest", min)


def _get_gpa(semester: SnapshotSemester) -> Decimal:
    return Decimal(semester.gpa or 0)


def _describe_gpa(semester: SnapshotSemester) -> str:
    return f"{semester.gpa} for {semester.name}"


def _describe_extreme_semester(
    snapshot: Snapshot, adjective: str, select_gpa: Callable[[Iterable[Decimal]], Decimal]
) -> str:
    semesters = list_graded_semesters(snapshot)
    gpa = select_gpa(map(_get_gpa, semesters))
    names = join_phrases(semester.name for semester in semesters if _get_gpa(semester) == gpa)
    return f"Your {adjective} GPA is {gpa}, for {names}."


def _describe_target(target: GpaTarget, snapshot: Snapshot) -> str:
    workload = f"over your next {format_count(target.credit_units, 'credit unit')}"
    required_gpa = Decimal(target.required_gpa)
    if required_gpa > _MAX_GPA:
        return (
            f"A {target.degree_class} is out of reach in one semester: you would need a GPA of "
            f"{required_gpa} {workload}, and you cannot score above {_MAX_GPA}."
        )
    if not required_gpa:
        return f"A {target.degree_class} is already safe with any GPA, even 0.00, {workload}."
    verb = "keep" if target.degree_class == snapshot.degree_class else "reach"
    return f"To {verb} a {target.degree_class}, you need a GPA of {required_gpa} {workload}."
