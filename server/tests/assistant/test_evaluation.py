from benchmarks.assistant import Outcome, format_latency, format_scores
from benchmarks.assistant_cases import Case

CASE = Case(question="Next class?", includes=["LT1|LT2", "08:00"], excludes=["LAW"])


def test_reply_with_every_included_pattern_is_correct_in_any_case():
    assert CASE.is_correct("08:00 in lt2")


def test_reply_without_an_included_pattern_is_incorrect():
    assert not CASE.is_correct("09:00 in LT2")


def test_reply_with_an_excluded_pattern_is_incorrect():
    assert not CASE.is_correct("Law at 08:00 in LT2")


def test_scores_count_correct_and_declined_replies():
    replies = ["08:00 in LT1"] * 3 + ["I can help with your timetable, exams and grades."]

    scores = format_scores([Outcome(CASE, reply, 1, 1) for reply in replies])

    assert scores == "3/4 correct (75.0%), 1/4 declined (25.0%)"


def test_latency_compares_the_95th_percentiles():
    outcomes = [Outcome(CASE, "", milliseconds, 19) for milliseconds in range(101)]

    assert format_latency(outcomes).endswith("95.0 ms, empty GET /sync 19.0 ms, ratio 5.0")
