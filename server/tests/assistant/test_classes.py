from tests.assistant.snapshots import MONDAY, WEDNESDAY, build_class, list_weekly_dates


async def test_next_class_gives_code_time_and_room(get_reply):
    classes = [build_class("CSC1100 CSC1100", MONDAY, "08:00-10:00", "LLT2")]

    reply = await get_reply("Next class?", now="2027-10-11T07:30", classes=classes)

    assert reply == (
        "Your next class is today (Monday 11 October), in 30 minutes: CSC1100, 08:00–10:00 in LLT2."
    )


async def test_next_class_skips_the_class_in_progress(get_reply):
    assert "ACC2101 Financial Accounting II, 14:00–16:00" in await get_reply("Next class?")


async def test_next_class_moves_to_tomorrow_in_the_evening(get_reply):
    reply = await get_reply("Next class?", now="2027-10-06T19:00")

    assert "tomorrow (Thursday 7 October): HRM2107" in reply


async def test_next_class_names_all_that_tie(get_reply):
    classes = [
        build_class("AAA1000 Drawing", WEDNESDAY, "12:00-13:00"),
        build_class("BBB1000 Pottery", WEDNESDAY, "12:00-14:00"),
    ]

    reply = await get_reply("Next class?", classes=classes)

    assert reply.splitlines()[1:] == [
        "• AAA1000 Drawing, 12:00–13:00",
        "• BBB1000 Pottery, 12:00–14:00",
    ]


async def test_class_without_dates_is_never_next(get_reply):
    classes = [build_class("AAA1000 Drawing", MONDAY, "12:00-13:00") | {"dates": []}]

    assert "no more classes" in await get_reply("Next class?", classes=classes)


async def test_times_follow_the_12_hour_setting(get_reply):
    assert "2:00 pm–4:00 pm" in await get_reply("Next class?", use24h=False)


async def test_lists_the_classes_of_a_day_in_time_order(get_reply):
    assert (await get_reply("lectures 2moro")).splitlines() == [
        "You have 2 classes tomorrow (Thursday 7 October):",
        "• HRM2107 Human Resource Management, 09:00–11:00 in LT4",
        "• LAW2103 Business Law, 10:00–12:00 in Room 12",
    ]


async def test_corrects_typos(get_reply):
    assert "Monday 11 October: ACC2101" in await get_reply("whcih lectrues are on mondya")


async def test_part_of_a_day_narrows_the_classes(get_reply):
    assert await get_reply("any lectures this afternoon") == (
        "You have 1 class today (Wednesday 6 October) in the afternoon: "
        "ACC2101 Financial Accounting II, 14:00–16:00 in LT3."
    )


async def test_greeting_is_not_a_part_of_the_day(get_reply):
    assert "2 classes today" in await get_reply("Good morning, which lectures do I have today?")


async def test_first_class_gives_the_start_of_the_day(get_reply):
    assert "You start at 09:00 tomorrow" in await get_reply("how early do I start tomorrow")


async def test_last_class_gives_the_end_of_the_day(get_reply):
    assert "ends at 12:00: LAW2103" in await get_reply("what time do classes end tomorrow")


async def test_end_of_the_day_includes_a_later_event(get_reply):
    assert "You still have: Choir, 18:00–19:30" in await get_reply("when am I done on Tuesday")


async def test_date_after_the_range_is_said_to_be_so(get_reply):
    assert await get_reply("classes on 20 December") == (
        "Monday 20 December is too far ahead. "
        "I can only see your schedule up to Sunday 5 December, not beyond."
    )


async def test_range_that_crosses_the_range_end_is_cut_there(get_reply):
    assert "Sunday 5 December (I can't see beyond" in await get_reply("classes in December")


async def test_past_date_is_said_to_be_so(get_reply):
    assert "Tuesday 5 October is in the past" in await get_reply("classes yesterday")


async def test_impossible_date_gets_a_question_back(get_reply):
    assert "Which day do you mean?" in await get_reply("classes on 31/11")


async def test_long_list_is_truncated(get_reply):
    reply = await get_reply("classes in the next 2 months")

    assert reply.endswith("Ask about a day or a week for the other 22.")


async def test_course_schedule_lists_every_weekly_class(get_reply):
    assert await get_reply("when do we have accounting") == (
        "ACC2101 Financial Accounting II is on Monday 08:00–10:00 in LT1 "
        "and Wednesday 14:00–16:00 in LT3."
    )


async def test_biweekly_class_gives_its_next_date(get_reply):
    entry = build_class("AAA1000 Drawing", MONDAY, "12:00-13:00", "Studio")
    entry["dates"] = list_weekly_dates(MONDAY)[1::2]

    assert "(next on Monday 18 October)" in await get_reply("when is drawing", classes=[entry])


async def test_names_the_lecturer(get_reply):
    reply = await get_reply("marketing lecturer?")

    assert reply == "MKT2105 Marketing Management is taught by Mr. Lule."


async def test_missing_lecturer_says_what_to_add(get_reply):
    assert "Open the class in Timetable to add one" in await get_reply("who takes us for law")


async def test_finds_classes_by_lecturer(get_reply):
    assert "HRM2107" in await get_reply("when do I have Ms Akol")
