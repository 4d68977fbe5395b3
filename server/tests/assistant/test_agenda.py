async def test_agenda_combines_exams_and_shifts(get_reply):
    assert (await get_reply("what's my plan for Friday")).splitlines() == [
        "Your schedule on Friday 8 October:",
        "• LAW2103 Business Law test, 09:00–10:00 in Main Hall (exam)",
        "• Work, 20:00–02:00 at Hotel Bwindi",
    ]


async def test_agenda_includes_deadlines(get_reply):
    assert "MKT2105 Brand audit, due at 23:59" in await get_reply("what do I have on 15/10")


async def test_empty_day_is_free(get_reply):
    assert "nothing scheduled on Sunday 10 October" in await get_reply("what's on Sunday")


async def test_now_gives_the_class_in_progress(get_reply):
    assert "at 10:30: MKT2105" in await get_reply("what do I have right now")


async def test_free_time_omits_gaps_that_have_passed(get_reply):
    assert "is 12:00–14:00 and after 16:00." in await get_reply("when am I free today")


async def test_free_time_treats_overlapping_classes_as_one_interval(get_reply):
    assert "is until 09:00 and after 12:00." in await get_reply("my free time tomorrow")


async def test_overnight_shift_occupies_the_next_day(get_reply):
    assert "You are not free" in await get_reply("will I be free on Saturday at 1am")


async def test_free_days_have_no_commitment(get_reply):
    reply = await get_reply("which days am I off")

    assert reply.endswith("on Saturday 9 October and Sunday 10 October.")


async def test_busiest_day_has_the_most_hours(get_reply):
    assert "Friday 8 October, with 7 hours" in await get_reply("my busiest day")


async def test_next_shift_gives_date_time_and_location(get_reply):
    reply = await get_reply("when is my next shift")

    assert reply == "Your next shift: Work on Friday 8 October, 20:00–02:00 at Hotel Bwindi."


async def test_shift_hours_run_past_midnight(get_reply):
    assert "6 hours in all" in await get_reply("how many hours am I working this week")


async def test_finds_a_personal_event_by_title(get_reply):
    assert "Choir on Tuesday 12 October, 18:00–19:30" in await get_reply("when is choir")


async def test_weekly_clash_is_listed_once(get_reply):
    assert await get_reply("any overlaps?") == (
        "You have a clash: HRM2107 Human Resource Management, 09:00–11:00 in LT4 overlaps "
        "LAW2103 Business Law, 10:00–12:00 in Room 12, on Thursday 7 October."
    )


async def test_clashes_of_one_course_omit_the_others(get_reply):
    assert "no such clashes" in await get_reply("does marketing clash with anything")


async def test_semester_dates_give_the_time_left(get_reply):
    assert await get_reply("how many weeks are left this sem") == (
        "Year 2 Sem 1 runs from Monday 16 August to Saturday 11 December. "
        "This is week 8 of 17, with 66 days (over 9 weeks) left."
    )


async def test_clash_with_a_given_time_names_what_is_scheduled_then(get_reply):
    assert "at 09:00: ACC2101" in await get_reply("would Monday at 9 clash with anything")
