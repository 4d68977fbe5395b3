import pytest

from lusoma.scan.builtin.content.codes import find_codes
from lusoma.scan.builtin.content.courses import Course
from lusoma.scan.builtin.content.spelling import unify_labels
from tests.scan.sheets import read_courses


def get_fields(course):
    return course.label, course.name, course.room, course.lecturer


def list_labels(courses):
    return [course.label for course in courses]


@pytest.mark.parametrize(
    "code", ["CSC1100", "BSE 4202", "BPCD1102", "CS 101", "CC323L", "19AI414", "CS F241"]
)
def test_finds_a_course_code(code):
    assert [match.text for match in find_codes(f"{code} Introduction")] == [code]


@pytest.mark.parametrize(
    ("text", "expected"), [("CSC11O0", "CSC1100"), ("1ST 3203", "IST 3203"), ("1T307", "IT307")]
)
def test_repairs_lookalike_characters_in_a_code(text, expected):
    assert find_codes(text)[0].text == expected


@pytest.mark.parametrize("text", ["Room 101", "LAB 203", "LLT 2A", "LEC 0101"])
def test_a_room_or_a_section_is_no_code(text):
    assert find_codes(text) == []


@pytest.mark.parametrize(
    "text",
    [
        "SE-4\nBSE 4202 Software Security\nLLT 6A\nDenis Mugarwe",
        "SE-4\nBSE 4202 Software Security\n(Denis Mugarwe)\nLLT 6A",
        "BSE 4202\nSoftware Security | Denis Mugarwe\nLLT 6A",
        "Denis Mugarwe\nBSE 4202: Software Security\nVenue: LLT 6A",
        "Code: BSE 4202 (4CU)\nUnit: Software Security\nTutor: Denis Mugarwe\nLLT 6A",
    ],
)
def test_splits_a_cell_into_fields(text):
    (course,) = read_courses(text)

    assert get_fields(course) == ("BSE 4202", "Software Security", "LLT 6A", "Denis Mugarwe")


def test_joins_a_wrapped_name():
    assert read_courses("IST 3203 IT Law\nand Ethics")[0].name == "IT Law and Ethics"


def test_a_lecturer_below_the_name_is_not_part_of_it():
    (course,) = read_courses("BPCD1102 Community Development\nMary Atuhaire\nGFL01")

    assert (course.name, course.lecturer) == ("Community Development", "Mary Atuhaire")


def test_a_code_like_room_is_no_second_course():
    courses = read_courses("BPCD1102\nIMS102", "CSC1100\nGFL01")

    assert [(course.label, course.room) for course in courses] == [
        ("BPCD1102", "IMS102"),
        ("CSC1100", "GFL01"),
    ]


def test_a_code_that_goes_with_different_names_is_a_room():
    assert list_labels(read_courses("Physics\nAB 301", "Biology\nAB 301")) == ["Physics", "Biology"]


def test_a_cross_listed_class_takes_its_first_code():
    assert list_labels(read_courses("PHC1112 / PHX2124\nAnatomy")) == ["PHC1112"]


def test_a_name_without_a_code_is_the_label():
    (course,) = read_courses("!!Online!!\nMachine Learning\nDr. Okello")

    assert get_fields(course) == ("Machine Learning", "Machine Learning", "Online", "Dr. Okello")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("BEC 1203\nBEC 2202", ["BEC 1203", "BEC 2202"]),
        ("EC19P52/EC1\n9P53", ["EC19P52", "EC19P53"]),
        ("MTH101, PHY101, CHM101", ["MTH101", "PHY101", "CHM101"]),
        ("A1-DS A2-RDBMS", ["DS", "RDBMS"]),
        ("Chemistry -B1 /Maths- B2", ["Chemistry", "Maths"]),
        ("AI Lab B1 / ADA Lab B2", ["AI Lab", "ADA Lab"]),
        ("NLP (JO)\nDBMS (KM)", ["NLP", "DBMS"]),
    ],
)
def test_splits_parallel_classes(text, expected):
    assert list_labels(read_courses(text)) == expected


@pytest.mark.parametrize(
    "text", ["LUNCH BREAK", "Short Recess", "Free", "XX", "Juma Prayers", "No classes", "L\nU\nN"]
)
def test_a_break_is_no_class(text):
    assert read_courses(text) == []


def test_a_name_that_resembles_a_break_is_a_class():
    assert list_labels(read_courses("Integral Calculus")) == ["Integral Calculus"]


def test_legend_splits_electives():
    notes = ["ML - Machine Learning", "CV - Computer Vision"]

    assert list_labels(read_courses("ML/CV", notes=notes)) == ["ML", "CV"]


def test_initials_after_most_names_are_lecturers():
    course = read_courses("Maths KP", "Physics DN", "English GA", "Maths DM")[0]

    assert (course.label, course.lecturer) == ("Maths", "KP")


def test_legend_names_an_abbreviation():
    assert read_courses("OS", notes=["OS - Operating Systems"])[0].name == "Operating Systems"


def test_legend_gives_a_code_its_name_and_lecturer():
    (course,) = read_courses("CSC1100", notes=["CSC1100 Computer Literacy Dr. Okello"])

    assert (course.name, course.lecturer) == ("Computer Literacy", "Dr. Okello")


def test_legend_replaces_an_abbreviation_by_its_code():
    assert read_courses("CL", notes=["CSC1100 Computer Literacy (CL)"])[0].label == "CSC1100"


def test_the_room_of_the_sheet_applies_where_a_cell_names_none():
    courses = read_courses("CSC1100", "MTH2203\nLab 3", notes=["Hall No.: SA101"])

    assert [course.room for course in courses] == ["SA101", "Lab 3"]


def test_corrects_a_doubtful_code_from_a_cell_with_the_same_name():
    courses = [
        Course("BSE 4201", "Software Design"),
        Course("BSE 4701", "Software Design", confidence=60),
    ]

    assert list_labels(unify_labels(courses)) == ["BSE 4201", "BSE 4201"]


def test_keeps_codes_that_differ_in_one_digit():
    courses = [Course("BSE 4201"), Course("BSE 4201"), Course("BSE 4202", confidence=60)]

    assert list_labels(unify_labels(courses)) == ["BSE 4201", "BSE 4201", "BSE 4202"]


def test_a_subject_in_brackets_after_the_code_is_the_name():
    assert read_courses("CSC1100 (Computer Literacy)")[0].name == "Computer Literacy"


def test_unrelated_codes_under_one_name_are_rooms():
    assert list_labels(read_courses("Physics\nVLK 111", "Physics\nCH 3100")) == ["Physics"] * 2


def test_a_name_from_another_cell_starts_a_parallel_class():
    courses = read_courses("Physics\nRoom 1\nBiology\nRoom 2", "Biology\nRoom 2")

    assert list_labels(courses) == ["Physics", "Biology", "Biology"]


def test_text_after_a_slash_in_most_cells_is_the_lecturer():
    course = read_courses("PF/MHN", "DIC/KLD", "GE/Atim", "IEE/MTS")[0]

    assert (course.label, course.lecturer) == ("PF", "MHN")


def test_legend_removes_a_session_letter_from_a_code():
    assert list_labels(read_courses("IS 3101L", notes=["IS 3101 Databases"])) == ["IS 3101"]


def test_legend_keeps_a_clearly_read_code_that_it_lacks():
    assert list_labels(read_courses("IS 3102", notes=["IS 3101 Databases"])) == ["IS 3102"]


def test_legend_tells_the_abbreviation_from_the_initials_above_it():
    (course,) = read_courses("JOK\nCL", notes=["CSC1100 Computer Literacy (CL)"])

    assert (course.label, course.lecturer) == ("CSC1100", "JOK")


def test_corrects_digits_read_as_letters_after_the_usual_prefix():
    courses = [Course("CSY1019"), Course("CSY1026"), Course("CSYIOI7")]

    assert list_labels(unify_labels(courses)) == ["CSY1019", "CSY1026", "CSY1017"]


def test_a_student_group_after_the_name_is_not_part_of_it():
    assert read_courses("LAW 1101 Introducing Law Gp A")[0].name == "Introducing Law"
