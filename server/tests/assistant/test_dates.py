from datetime import timedelta

import pytest

from lusoma.assistant.builtin.extraction.dates import extract_dates
from lusoma.assistant.builtin.extraction.times import extract_window
from lusoma.assistant.builtin.normalization import tokenize_text
from lusoma.assistant.schemas import Snapshot
from tests.assistant.snapshots import build_snapshot


def parse_dates(text, **snapshot_overrides):
    snapshot = Snapshot.model_validate(build_snapshot(**snapshot_overrides))
    return [day.isoformat() for day in extract_dates(" ".join(tokenize_text(text)), snapshot).dates]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("wednesday", "2027-10-06"),
        ("the day after tomorrow", "2027-10-08"),
        ("this Monday", "2027-10-11"),
        ("next Friday", "2027-10-15"),
        ("fri next week", "2027-10-15"),
        ("in three days", "2027-10-09"),
        ("3/11", "2027-11-03"),
        ("03.11.2027", "2027-11-03"),
        ("2027-11-03", "2027-11-03"),
        ("Wed 3rd of Nov", "2027-11-03"),
        ("November 3", "2027-11-03"),
        ("the 3rd", "2027-11-03"),
        ("5 January", "2028-01-05"),
    ],
)
def test_resolves_a_single_date(text, expected):
    assert parse_dates(text) == [expected]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("this week", ("2027-10-04", "2027-10-10")),
        ("the week after next", ("2027-10-18", "2027-10-24")),
        ("the weekend", ("2027-10-09", "2027-10-10")),
        ("next month", ("2027-11-01", "2027-11-30")),
        ("the next two weeks", ("2027-10-06", "2027-10-20")),
        ("mon-fri", ("2027-10-11", "2027-10-15")),
        ("between 12 and 14 October", ("2027-10-12", "2027-10-14")),
        ("before Saturday", ("2027-10-06", "2027-10-08")),
        ("by Saturday", ("2027-10-06", "2027-10-09")),
        ("after November", ("2027-12-01", "2027-12-05")),
    ],
)
def test_resolves_the_bounds_of_a_range(text, expected):
    dates = parse_dates(text)

    assert (dates[0], dates[-1]) == expected


def test_week_follows_the_week_start_setting():
    assert parse_dates("next week", weekStart="sun")[0] == "2027-10-10"


def test_verb_may_is_not_a_month():
    assert parse_dates("may I see my exams") == []


@pytest.mark.parametrize(
    ("text", "expected_hours"),
    [
        ("in the afternoon", (12, 17)),
        ("at 9", (9, 9)),
        ("at 3", (15, 15)),
        ("at 8 in the evening", (20, 20)),
        ("2.30 p.m.", (14.5, 14.5)),
        ("at 06:00", (6, 6)),
        ("before noon", (0, 12)),
        ("after 5pm", (17, 24)),
        ("between 11 and 2", (11, 14)),
        ("2-4pm", (14, 16)),
        ("7-9pm", (19, 21)),
    ],
)
def test_resolves_a_time_window(text, expected_hours):
    now = Snapshot.model_validate(build_snapshot()).now

    _, window = extract_window(" ".join(tokenize_text(text)), now)

    assert (window.start / timedelta(hours=1), window.end / timedelta(hours=1)) == expected_hours
