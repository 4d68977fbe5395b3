import pytest

from tests.factories import build_delete, build_upsert


@pytest.mark.parametrize("entity", ["classEntry", "courseResult", "exam", "deadline"])
async def test_pull_returns_semester_record_as_pushed(device, semester_id, entity):
    write = build_upsert(entity, semesterId=semester_id)

    await device.push_writes(write)

    assert await device.pull_records(entity) == [write["payload"]]


@pytest.mark.parametrize("entity", ["semester", "personalEvent"])
async def test_pull_returns_top_level_record_as_pushed(device, entity):
    write = build_upsert(entity)

    await device.push_writes(write)

    assert await device.pull_records(entity) == [write["payload"]]


async def test_pull_returns_profile_as_pushed(device):
    write = build_upsert("profile", id=device.user_id)

    await device.push_writes(write)

    assert await device.pull_records("profile") == [write["payload"]]


async def test_push_result_holds_the_stored_change(device):
    write = build_upsert("semester")

    results = await device.push_writes(write)

    assert results == [
        {
            "id": write["id"],
            "status": "applied",
            "errorCode": None,
            "serverChange": {"entity": "semester", "op": "upsert", "payload": write["payload"]},
        }
    ]


async def test_delete_leaves_a_tombstone_without_content(device, class_write):
    write = build_delete(class_write, updated_at="2027-03-15T07:00:00.000Z")

    await device.push_writes(write)

    assert (await device.pull_page(since=1))["changes"] == [
        {"entity": "classEntry", "op": "delete", "payload": write["payload"]}
    ]
