import pytest


@pytest.mark.parametrize(
    "name", ["HRM2107", "hrm 2107", "2107", "hrm", "human resource", "human resorce mangement"]
)
async def test_finds_a_course_by_code_acronym_or_misspelt_name(get_reply, name):
    assert "is taught by Ms. Akol" in await get_reply(f"who lectures {name}")


async def test_finds_a_course_by_abbreviation(get_reply):
    assert "ECO1103 Microeconomics with 61" in await get_reply("my mark in micro")


async def test_capitals_distinguish_an_acronym_from_a_pronoun(get_reply):
    assert "You passed ICT1202" in await get_reply("my mark in IT")


@pytest.mark.parametrize(
    "name",
    [
        "ACC2102",
        "macroeconomics",
        "financial accounting III",
        "forensic accounting",
        "business technology",
        "French",
    ],
)
async def test_unknown_course_gets_a_question_back(get_reply, name):
    assert "I can't find a course called" in await get_reply(f"when is my {name} exam")


async def test_ambiguous_course_gets_the_candidates_back(get_reply):
    assert await get_reply("who lectures management") == (
        "Which course do you mean: MKT2105 Marketing Management "
        "or HRM2107 Human Resource Management?"
    )


async def test_question_about_a_mark_prefers_the_course_with_a_result(get_reply):
    assert "ACC1101 Financial Accounting I with 81" in await get_reply("my mark in accounting")
