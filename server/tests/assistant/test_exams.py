async def test_lists_the_exams_of_a_range(get_reply):
    assert await get_reply("papers in November") == (
        "You have 1 exam from Monday 1 November to Tuesday 30 November: "
        "ACC2101 Final exam on Tuesday 30 November, 09:00–12:00 in LT1, in 55 days."
    )


async def test_range_without_exams_names_its_dates(get_reply):
    reply = await get_reply("any tests next week")

    assert reply == "You have no exams from Monday 11 October to Sunday 17 October."


async def test_counts_the_days_to_the_exam_of_a_course(get_reply):
    assert (await get_reply("days left until the law test")).endswith("in 2 days.")


async def test_next_exam_skips_one_that_has_ended(get_reply):
    assert "Your next exam: ACC2101" in await get_reply("next exam", now="2027-10-08T10:00")


async def test_last_exam_is_the_latest_in_the_range(get_reply):
    assert "5 December: ACC2101" in await get_reply("when do my exams end")


async def test_course_without_an_exam_says_what_to_add(get_reply):
    assert await get_reply("marketing exam date") == (
        "You have no exam for MKT2105 Marketing Management saved up to Sunday 5 December. "
        "Add any that are missing in Exams."
    )


async def test_deadlines_mark_the_overdue_one(get_reply):
    assert (await get_reply("show my deadlines")).splitlines() == [
        "You have 2 deadlines:",
        "• Bursary form, due on Monday 4 October at 17:00, now overdue",
        "• MKT2105 Brand audit, due on Friday 15 October at 23:59, in 9 days",
    ]


async def test_next_deadline_skips_the_overdue_one(get_reply):
    assert "Your next deadline: MKT2105 Brand audit" in await get_reply("what is due next")


async def test_overdue_deadlines_omit_the_upcoming_one(get_reply):
    assert "1 deadline to catch up on: Bursary form" in await get_reply("is anything overdue")


async def test_finds_a_deadline_by_title(get_reply):
    assert "deadline: MKT2105 Brand audit" in await get_reply("when is the brand audit due")


async def test_finals_exclude_tests(get_reply):
    assert "Your next final exam: ACC2101" in await get_reply("when do finals start")
