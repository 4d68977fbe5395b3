from tests.scan.sheets import MERGE_LEFT, MERGE_UP, read_slots


def test_list_rows_share_a_merged_day_cell():
    rows = [
        ["Day", "Time", "Course"],
        ["Friday", "0800-1100", "CSC1100"],
        [MERGE_UP, "1400-1700", "MTH2203"],
    ]

    assert read_slots(rows) == ["5 08:00-11:00 CSC1100", "5 14:00-17:00 MTH2203"]


def test_list_row_repeats_on_each_of_its_days():
    rows = [["Code", "Days", "Time"], ["CSC1100", "MW", "6:00pm-8:00pm"]]

    assert read_slots(rows) == ["1 18:00-20:00 CSC1100", "3 18:00-20:00 CSC1100"]


def test_a_lecturers_title_is_no_list_of_day_initials():
    rows = [["Code", "Time", "Lecturer"], ["CSC1100", "6:00pm-8:00pm", "Ms\nNakato"]]

    assert read_slots(rows) == []


def test_list_row_keeps_each_day_with_its_own_time():
    rows = [
        ["Code", "Day", "Time", "Day", "Time"],
        ["CSC1100", "Mon", "8:00-10:00", "Wed", "2:00-4:00"],
        ["MTH2203", "Tue", "8:00-10:00", "", ""],
    ]

    assert read_slots(rows) == [
        "1 08:00-10:00 CSC1100",
        "2 08:00-10:00 MTH2203",
        "3 14:00-16:00 CSC1100",
    ]


def test_list_has_a_column_for_each_student_group():
    rows = [
        ["Day", "Time", "Year 1", "Year 2", "Year 3", "Year 4"],
        ["Friday", "8:00-10:00", "CSC1100", "MTH2203", "STA3101", "Project"],
    ]

    labels = [slot.split()[-1] for slot in read_slots(rows)]

    assert labels == ["CSC1100", "MTH2203", "STA3101", "Project"]


def test_list_takes_its_day_and_time_from_its_heading():
    rows = [["MONDAYS 8:30-11:00am", MERGE_LEFT], ["Code", "Venue"], ["ICT 202", "Theatre"]]

    assert read_slots(rows) == ["1 08:30-11:00 ICT 202"]


def test_list_takes_its_course_from_its_heading():
    rows = [["ALA 315 - Popular Science", MERGE_LEFT], ["Time", "Room"], ["Tu 2:30-4:00", "MH1359"]]

    assert read_slots(rows) == ["2 14:30-16:00 ALA 315"]


def test_list_joins_a_range_that_wraps_at_its_dash():
    rows = [["Code", "Time"], ["CSC1100", "Tuesday 1:00PM -\n2:00PM"]]

    assert read_slots(rows) == ["2 13:00-14:00 CSC1100"]
