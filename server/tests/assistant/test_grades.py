import pytest

from tests.assistant.snapshots import build_result, build_semester


@pytest.mark.parametrize(
    ("semester", "expected"),
    [
        ("the previous sem", "2.67 for Year 1 Sem 2"),
        ("y1s1", "3.00 for Year 1 Sem 1"),
        ("year one semester two", "2.67 for Year 1 Sem 2"),
        ("the 2nd semester of first year", "2.67 for Year 1 Sem 2"),
        ("my first semester", "3.00 for Year 1 Sem 1"),
        ("last year", "3.00 for Year 1 Sem 1 and 2.67 for Year 1 Sem 2"),
    ],
)
async def test_gpa_of_a_named_semester(get_reply, semester, expected):
    assert await get_reply(f"what was my GPA in {semester}") == f"Your GPA is {expected}."


async def test_finds_a_semester_by_its_own_name(get_reply):
    semesters = [build_semester("Recess Term", "4.00"), build_semester("Year 2 Sem 1", "3.00")]

    assert "4.00 for Recess Term." in await get_reply("gpa for recess term", semesters=semesters)


async def test_ungraded_semester_says_what_to_add(get_reply):
    reply = await get_reply("My GPA this semester")

    assert reply == "You have no results for Year 2 Sem 1 yet. Add your marks in Grades."


async def test_unknown_semester_gets_no_other_gpa(get_reply):
    assert "I can't find that semester" in await get_reply("gpa for year 4")


async def test_cgpa_comes_from_the_snapshot(get_reply):
    reply = await get_reply("my overall GPA")

    assert reply == "Your CGPA is 3.20 (Second Lower) over 20 credit units."


async def test_degree_class_comes_from_the_snapshot(get_reply):
    assert "so far is Second Lower" in await get_reply("my degree classification")


async def test_trend_compares_the_last_two_semesters(get_reply):
    assert "has dropped, down 0.33" in await get_reply("is my gpa going up")


async def test_best_semester_has_the_highest_gpa(get_reply):
    assert "3.00, for Year 1 Sem 1" in await get_reply("which was my best semester")


async def test_credit_units_of_a_semester(get_reply):
    assert await get_reply("how many CUs last sem") == "Year 1 Sem 2 has 12 credit units."


async def test_retaken_course_shows_both_attempts(get_reply):
    assert (await get_reply("my stats mark")).splitlines() == [
        "You failed STA1105 Business Statistics with 42 (E-) in Year 1 Sem 1. "
        "That attempt no longer counts.",
        "You passed STA1105 Business Statistics with 58 (D+) in Year 1 Sem 2.",
    ]


async def test_best_result_has_the_highest_mark(get_reply):
    assert "Your best result: ACC1101" in await get_reply("my strongest subject")


async def test_weakest_result_ignores_a_replaced_attempt(get_reply):
    assert "Your weakest result: HIS1204" in await get_reply("my lowest mark")


async def test_counts_a_letter_grade(get_reply):
    assert "You have 1 A grade: ACC1101" in await get_reply("how many As do I have")


async def test_retakes_list_the_failed_course_without_a_pass(get_reply):
    assert "1 failed course to retake: HIS1204" in await get_reply("any retakes?")


async def test_later_pass_clears_a_failure_that_still_counts(get_reply):
    semesters = [
        build_semester("Year 1 Sem 1", "0.00", build_result("AAA1000 Drawing", 30, "F")),
        build_semester("Year 1 Sem 2", "3.00", build_result("AAA1000 Drawing", 60, "C")),
    ]

    assert "no retakes to do" in await get_reply("any retakes?", semesters=semesters)


async def test_target_gives_the_required_gpa(get_reply):
    assert await get_reply("what do I need for a 2:1") == (
        "To reach a Second Upper, you need a GPA of 4.27 over your next 12 credit units."
    )


async def test_target_above_the_maximum_is_out_of_reach(get_reply):
    assert "A First is out of reach" in await get_reply("is a first class still possible")


async def test_target_of_zero_is_already_safe(get_reply):
    assert "A Pass is already safe" in await get_reply("what gpa do I need for a pass")


async def test_keeping_the_class_selects_the_current_target(get_reply):
    assert (await get_reply("what gpa do I need to keep my class")).startswith(
        "To keep a Second Lower"
    )
