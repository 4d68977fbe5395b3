import pytest

from lusoma.scan.builtin.layout.clock_times import (
    extract_time_range,
    format_time,
    parse_times,
    resolve_range,
)
from lusoma.scan.builtin.layout.schedules import parse_schedule
from lusoma.scan.builtin.layout.time_sequence import fit_ranges, fit_starts
from tests.scan.sheets import format_range


def fit_labels(*labels):
    return [format_range(time) for time in fit_ranges([[label] for label in labels])]


@pytest.mark.parametrize(
    ("label", "expected"),
    [
        ("8:00am to 9:00am", "08:00-09:00"),
        ("11:00am to 12 noon", "11:00-12:00"),
        ("08:00-9:00", "08:00-09:00"),
        ("0800-1100", "08:00-11:00"),
        ("2.00-3.00", "14:00-15:00"),
        ("8-10am", "08:00-10:00"),
        ("8:-9", "08:00-09:00"),
        ("2:0:PM-2:55:PM", "14:00-14:55"),
        ("11-1pm", "11:00-13:00"),
        ("7-9pm", "19:00-21:00"),
        ("11.00 AM - 12.00 AM", "11:00-12:00"),
        ("1O:3O-ll:3O", "10:30-11:30"),
    ],
)
def test_parses_a_time_label(label, expected):
    assert format_range(resolve_range(*parse_times(label))) == expected


def test_extracts_a_range_from_running_text():
    time, remainder = extract_time_range("Physics Lab (2-4) Room 7")

    assert (format_range(time), remainder) == ("14:00-16:00", "Physics Lab Room 7")


@pytest.mark.parametrize(
    "text", ["COMP 100-012", "Weeks 1-12", "Wk1-9,11-13", "22-07-2025", "MATH 2015 3.00"]
)
def test_finds_no_range_in_other_numbers(text):
    assert extract_time_range(text) == (None, text)


def test_axis_without_am_or_pm_runs_into_the_evening():
    assert fit_labels("3:00-5:00", "5:00-7:00", "7:00-9:00")[-1] == "19:00-21:00"


def test_axis_corrects_a_misread_digit():
    assert (
        fit_labels("13:00-14:00", "14:00-15:00", "19:00-16:00", "16:00-17:00")[2] == "15:00-16:00"
    )


def test_axis_infers_an_unreadable_label():
    assert fit_labels("8:00-8:55", "9:00-9:55", "#%", "11:00-11:55")[2] == "10:00-10:55"


def test_axis_keeps_a_slot_of_irregular_length():
    assert fit_labels("11.00-12.00", "12.00-1.00", "1.00-2.00", "2.15-5.15")[-1] == "14:15-17:15"


def test_axis_without_any_time_is_empty():
    assert fit_labels("Period", "Room") == []


def test_axis_of_starts_passes_noon():
    starts = fit_starts([["11:00"], ["12:00"], ["1:00"]])

    assert list(map(format_time, starts)) == ["11:00", "12:00", "13:00"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("TTh 9:00-10:30", [(2, "09:00-10:30"), (4, "09:00-10:30")]),
        ("M/F 8:00AM-9:00AM/2:00PM-4:00PM", [(1, "08:00-09:00"), (5, "14:00-16:00")]),
        ("Mon 8-10am, Wed 2-4pm", [(1, "08:00-10:00"), (3, "14:00-16:00")]),
        ("8:00-9:00 Friday", [(5, "08:00-09:00")]),
    ],
)
def test_parses_days_and_times_written_together(text, expected):
    assert [(day, format_range(time)) for day, time in parse_schedule(text)] == expected


def test_axis_keeps_clearly_printed_slots_that_overlap():
    assert fit_labels("2:00-4:00", "4:00-6:00", "5:00-7:00")[1:] == ["16:00-18:00", "17:00-19:00"]


def test_a_misread_minute_does_not_shift_the_other_labels():
    labels = [["8:30-10:09", "8:30-10:00"], ["10:15-11:45", "10:15-1:45"], ["12:00-1:30"]]

    assert list(map(format_range, fit_ranges(labels)))[1:] == ["10:15-11:45", "12:00-13:30"]


def test_axis_keeps_a_slot_that_is_repeated_for_parallel_classes():
    assert fit_labels(*["6:00pm-7:30pm"] * 3) == ["18:00-19:30"] * 3
