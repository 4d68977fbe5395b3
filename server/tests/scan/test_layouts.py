import pytest

from lusoma.scan.builtin.geometry import Span
from lusoma.scan.builtin.interpretation import interpret_sheet
from lusoma.scan.builtin.layout.weekdays import parse_day_label
from tests.scan.sheets import MERGE_LEFT, MERGE_UP, build_sheet, format_range, read_slots

TIME_HEADER = ["", "8:00-9:00", "9:00-10:00", "10:00-11:00"]
DAY_HEADER = ["", "Monday", "Tuesday", "Wednesday"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("MON", [1]),
        ("Tu", [2]),
        ("Thrusday", [4]),
        ("Fri 19 March", [5]),
        ("Mon/Wed", [1, 3]),
        ("Wed 24 J ul", [3]),
        ("Tue to Thu", [2, 3, 4]),
        ("Monday (Evening)", [1]),
    ],
)
def test_parses_a_day_label(text, expected):
    assert parse_day_label(text) == expected


@pytest.mark.parametrize("text", ["Today", "Holiday", "Monday Okello", "TH 101"])
def test_other_text_is_no_day_label(text):
    assert parse_day_label(text) == []


def test_a_merged_cell_extends_to_its_rules():
    sheet = build_sheet([["CSC1100\nLab 2", MERGE_LEFT, "MTH2203"]])

    cells = sheet.group_cells(sheet.lines)

    assert (cells[0].text, cells[0].box.x) == ("CSC1100 Lab 2", Span(4, 800))


def test_reads_a_merged_cell_with_days_as_rows():
    rows = [TIME_HEADER, ["Mon", "CSC1100", MERGE_LEFT, ""], ["Tue", "", "", "MTH2203"]]

    assert read_slots(rows) == ["1 08:00-10:00 CSC1100", "2 10:00-11:00 MTH2203"]


def test_reads_a_merged_cell_with_days_as_columns():
    rows = [DAY_HEADER, ["8:00-9:00", "", "CSC1100", ""], ["9:00-10:00", "", MERGE_UP, ""]]

    assert read_slots(rows) == ["2 08:00-10:00 CSC1100"]


def test_reads_an_unruled_grid_by_alignment():
    rows = [TIME_HEADER, ["Mon", "", "CSC1100", ""], ["Tue", "MTH2203", "", ""]]

    assert read_slots(rows, is_ruled=False) == ["1 09:00-10:00 CSC1100", "2 08:00-09:00 MTH2203"]


def test_a_slot_that_prints_only_its_start_ends_at_the_next():
    rows = [DAY_HEADER, ["9:00", "CSC1100", "", ""], ["10:30", "", "", ""], ["12:00", "", "", ""]]

    assert read_slots(rows) == ["1 09:00-10:30 CSC1100"]


def test_reads_an_axis_of_bare_hours():
    rows = [DAY_HEADER, *([hour, "", "", ""] for hour in ("9", "10", "11", "12", "1"))]
    rows[-1][2] = "CSC1100"

    assert read_slots(rows) == ["2 13:00-14:00 CSC1100"]


def test_period_numbers_are_not_times():
    rows = [["", "1", "2", "3"], ["Mon", "CSC1100", "", ""], ["Tue", "", "MTH2203", ""]]

    assert read_slots(rows) == []


def test_a_time_inside_a_cell_overrides_the_axis():
    rows = [TIME_HEADER, ["Mon", "CSC1100\n8:15-8:45", "", ""], ["Tue", "", "", ""]]

    assert read_slots(rows) == ["1 08:15-08:45 CSC1100"]


def test_a_colored_block_continues_across_grid_lines():
    rows = [DAY_HEADER, *([f"{hour}:00", "", "", ""] for hour in range(8, 14))]
    rows[1][1] = "CSC1100"
    sheet = build_sheet(rows)
    sheet.color[200:600, 400:800] = (180, 220, 255)

    assert [format_range(meeting.time) for meeting in interpret_sheet(sheet)] == ["08:00-10:00"]


def test_reads_one_table_for_each_day():
    rows = [
        ["Monday", "8:00-10:00", "10:00-12:00"],
        ["Year 1", "CSC1100", ""],
        ["Tuesday", "2:00-4:00", "4:00-6:00"],
        ["Year 1", "", "MTH2203"],
    ]

    assert read_slots(rows) == ["1 08:00-10:00 CSC1100", "2 16:00-18:00 MTH2203"]


def test_reads_a_row_for_each_course_with_times_under_the_days():
    rows = [DAY_HEADER, ["CSC1100", "8:00-9:30", "", "2:00-4:00"]]

    assert read_slots(rows) == ["1 08:00-09:30 CSC1100", "3 14:00-16:00 CSC1100"]


def test_joins_touching_slots_of_one_class():
    rows = [TIME_HEADER, ["Mon", "CSC1100", "CSC1100", "CSC1100"], ["Tue", "", "", ""]]

    assert read_slots(rows) == ["1 08:00-11:00 CSC1100"]


def test_keeps_touching_slots_in_different_rooms_apart():
    rows = [TIME_HEADER, ["Mon", "CSC1100\nLab 1", "CSC1100\nLab 2", ""], ["Tue", "", "", ""]]

    assert read_slots(rows) == ["1 08:00-09:00 CSC1100", "1 09:00-10:00 CSC1100"]


def test_keeps_touching_slots_of_different_groups_apart():
    rows = [TIME_HEADER, ["Mon", "CSC1100 (GR 1)", "CSC1100 (GR 2)", ""], ["Tue", "", "", ""]]

    assert read_slots(rows) == ["1 08:00-09:00 CSC1100", "1 09:00-10:00 CSC1100"]


def test_a_lecturer_in_a_cell_of_its_own_is_no_class():
    rows = [TIME_HEADER, ["Mon", "Physics", "Biology", ""], [MERGE_UP, "JOK", "MAT", ""]]

    assert read_slots(rows) == ["1 08:00-09:00 Physics", "1 09:00-10:00 Biology"]


def test_a_break_divides_a_class():
    rows = [TIME_HEADER, ["Mon", "CSC1100", "Tea Break", "CSC1100"], ["Tue", "", "", ""]]

    assert read_slots(rows) == ["1 08:00-09:00 CSC1100", "1 10:00-11:00 CSC1100"]


def test_a_ditto_continues_the_previous_class():
    rows = [TIME_HEADER, ["Mon", "CSC1100", "-do-", ""], ["Tue", "", "", ""]]

    assert read_slots(rows) == ["1 08:00-10:00 CSC1100"]


def test_reads_a_master_sheet_that_names_its_day_in_the_title():
    rows = [
        ["", "Teaching Timetable (Saturday)", MERGE_LEFT],
        ["Class", "8:00-10:00", "10:00-12:00"],
        ["Year 1", "CSC1100", ""],
        ["Year 2", "", "MTH2203"],
    ]

    assert read_slots(rows) == ["6 08:00-10:00 CSC1100", "6 10:00-12:00 MTH2203"]


def test_the_start_date_in_a_title_is_not_the_day_of_the_classes():
    rows = [
        ["Timetable from Monday 15 March", MERGE_LEFT, MERGE_LEFT],
        ["Class", "8:00-10:00", "10:00-12:00"],
        ["Year 1", "CSC1100", ""],
    ]

    assert read_slots(rows) == []


def test_the_legend_under_the_last_days_table_holds_no_classes():
    rows = [["Monday", "8:00-10:00", "10:00-12:00"], ["Year 1", "CSC1100", ""]]

    assert read_slots(rows, notes=[f"{'MTH2203 Numerical Analysis ' * 4}"]) == [
        "1 08:00-10:00 CSC1100"
    ]


def test_reads_times_that_are_repeated_under_each_day():
    rows = [
        ["", "Monday", MERGE_LEFT, "Tuesday", MERGE_LEFT],
        ["Class", "8:00-10:00", "10:00-12:00", "8:00-10:00", "10:00-12:00"],
        ["Year 1", "", "CSC1100", "MTH2203", MERGE_LEFT],
    ]

    assert read_slots(rows) == ["1 10:00-12:00 CSC1100", "2 08:00-12:00 MTH2203"]


def test_a_room_column_after_each_slot_gives_the_room():
    rows = [
        ["Day", "8-10", "Venue", "10-12", "Venue"],
        ["Mon", "CSC1100", "NLT", "CSC1200", "LLT 2"],
        ["Tue", "", "", "", ""],
    ]

    assert [item.course.room for item in interpret_sheet(build_sheet(rows))] == ["NLT", "LLT 2"]


def test_reads_a_row_for_each_course_with_bare_hours_under_the_days():
    rows = [DAY_HEADER, ["CSC1100", "8-10", "", "2-4"]]

    assert read_slots(rows) == ["1 08:00-10:00 CSC1100", "3 14:00-16:00 CSC1100"]


def test_a_venue_column_gives_the_room_of_each_row():
    rows = [
        ["Day", "Venue", "8-10", "10-12"],
        ["Mon", "Main Hall", "CSC1100", "CSC1200\nLab 4"],
        ["Tue", "NLT", "", "MTH2203"],
    ]

    rooms = [item.course.room for item in interpret_sheet(build_sheet(rows))]

    assert rooms == ["Main Hall", "Lab 4", "NLT"]


def test_course_and_venue_columns_under_a_day_are_one_class():
    rows = [
        ["Time", "Monday", MERGE_LEFT, "Tuesday", MERGE_LEFT],
        [MERGE_UP, "Course", "Venue", "Course", "Venue"],
        ["8-10", "CSC1100", "JQB119", "", ""],
        ["10-12", "", "", "MTH2203", "Library"],
    ]

    courses = [item.course for item in interpret_sheet(build_sheet(rows))]

    assert [(course.label, course.room) for course in courses] == [
        ("CSC1100", "JQB119"),
        ("MTH2203", "Library"),
    ]


def test_rows_with_an_empty_day_cell_belong_to_the_day_above():
    rows = [
        TIME_HEADER,
        ["Mon", "", "", ""],
        ["", "CSC1100", "", ""],
        ["Tue", "STA1101", "", ""],
        ["", "", "MTH2203", ""],
    ]

    assert [slot[0] for slot in read_slots(rows)] == ["1", "2", "2"]
