async def test_new_date_repeats_the_question(get_reply):
    reply = await get_reply("am I working tomorrow", "and on Friday?")

    assert reply == "You have 1 shift on Friday 8 October: Work, 20:00–02:00 at Hotel Bwindi."


async def test_new_part_of_day_keeps_the_date(get_reply):
    reply = await get_reply("classes on Monday", "what about the afternoon")

    assert reply == "You have no classes on Monday 11 October in the afternoon."


async def test_day_after_counts_from_the_previous_date(get_reply):
    assert "Tuesday 12 October" in await get_reply("classes on Monday", "and the day after?")


async def test_new_topic_keeps_the_date(get_reply):
    assert "no exams on Monday 11 October" in await get_reply("classes on Monday", "and exams?")


async def test_new_course_repeats_the_question(get_reply):
    assert "taught by Mr. Lule" in await get_reply("who lectures law", "and marketing?")


async def test_course_name_answers_a_question_back(get_reply):
    assert "taught by Ms. Akol" in await get_reply("who lectures management", "HRM2107")


async def test_pronoun_refers_to_the_course_of_the_question(get_reply):
    assert "10:00–12:00 in LT2" in await get_reply("who lectures marketing", "where is it?")


async def test_pronoun_refers_to_the_course_of_the_reply(get_reply):
    assert "taught by Dr. Achen" in await get_reply("Next class?", "who teaches it?")


async def test_location_of_an_exam_is_its_venue(get_reply):
    assert "Main Hall" in await get_reply("next exam", "where is it?")


async def test_time_of_a_class_is_not_declined(get_reply):
    assert "14:00–16:00" in await get_reply("Next class?", "what time is it?")


async def test_after_that_advances_through_the_classes(get_reply):
    assert "LAW2103" in await get_reply("Next class?", "and after that?", "and then?")


async def test_one_before_selects_the_earlier_semester(get_reply):
    assert "3.00 for Year 1 Sem 1" in await get_reply("gpa for y1s2", "and the one before?")


async def test_thanks_keeps_the_context(get_reply):
    assert "Main Hall" in await get_reply("next exam", "thanks", "where is it?")


async def test_complete_question_inherits_nothing(get_reply):
    assert "You have 2 exams" in await get_reply("who lectures marketing", "list my exams")


async def test_pronoun_without_history_gets_a_question_back(get_reply):
    assert "Which course do you mean?" in await get_reply("where is it?")
