import asyncio

from lusoma.sync import pull
from tests.api_client import sign_in
from tests.factories import build_edit, build_upsert


async def test_new_account_has_no_changes(device):
    assert await device.pull_page() == {
        "changes": [],
        "cursor": 0,
        "hasMore": False,
        "serverTime": "2027-03-15T12:00:00.000Z",
    }


async def test_edit_uploaded_after_a_pull_reaches_that_device(device, class_write, clock):
    offline_edit = build_edit(class_write, room="LLT9", updatedAt="2027-03-15T11:00:00.000Z")
    cursor = (await device.pull_page())["cursor"]
    clock.advance(hours=1)
    await device.push_writes(offline_edit)

    page = await device.pull_page(since=cursor)

    assert [change["payload"] for change in page["changes"]] == [offline_edit["payload"]]


async def test_page_ends_at_its_last_revision(device, monkeypatch):
    monkeypatch.setattr(pull, "PAGE_SIZE", 2)
    await device.push_writes(*(build_upsert("semester") for _ in range(3)))

    page = await device.pull_page()

    assert (len(page["changes"]), page["cursor"], page["hasMore"]) == (2, 2, True)


async def test_full_last_page_has_no_more(device, class_write, monkeypatch):
    monkeypatch.setattr(pull, "PAGE_SIZE", 2)

    page = await device.pull_page()

    assert (len(page["changes"]), page["hasMore"]) == (2, False)


async def test_cursor_ahead_of_the_database_restarts_the_pull(device, class_write):
    page = await device.pull_page(since=500)

    assert (len(page["changes"]), page["cursor"]) == (2, 2)


async def test_paging_misses_nothing_while_three_devices_push(
    client, mailer, device, semester_id, monkeypatch
):
    monkeypatch.setattr(pull, "PAGE_SIZE", 7)
    pushed_ids = {semester_id}

    async def push_batches(writer):
        for _ in range(25):
            entities = ["classEntry", "courseResult", "exam", "deadline"]
            writes = [build_upsert(entity, semesterId=semester_id) for entity in entities]
            await writer.push_writes(*writes)
            pushed_ids.update(write["payload"]["id"] for write in writes)

    writers = [await sign_in(client, mailer) for _ in range(3)]
    pushes = asyncio.gather(*(push_batches(writer) for writer in writers))
    pulled_ids, cursor, is_complete = set(), 0, False
    while not is_complete:
        were_pushes_done = pushes.done()
        page = await device.pull_page(since=cursor)
        pulled_ids.update(change["payload"]["id"] for change in page["changes"])
        cursor, is_complete = page["cursor"], were_pushes_done and not page["hasMore"]
    await pushes

    assert pulled_ids == pushed_ids
