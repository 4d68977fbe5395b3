from benchmarks.scan.sheets import Labels, score_entries
from tests.scan.layouts import generate_entries

ENTRY = generate_entries(seed=1)[0]
LABELS = Labels(entries=[ENTRY.model_dump()], code_aliases={ENTRY.course_code: ["C.L."]})


def test_an_alias_counts_as_the_code():
    assert score_entries([ENTRY.model_copy(update={"course_code": "cl"})], LABELS).f1 == 1


def test_a_wrong_end_is_incorrect():
    assert score_entries([ENTRY.model_copy(update={"end": "23:00"})], LABELS).f1 == 0


def test_a_label_matches_only_one_entry():
    assert score_entries([ENTRY] * 3, LABELS).f1 == 0.5
