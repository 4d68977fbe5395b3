import pytest

from tests.factories import UPDATED_AT, build_delete, build_edit, build_upsert

EARLIER = "2027-03-15T05:00:00.000Z"
LATER = "2027-03-15T07:00:00.000Z"
LATEST = "2027-03-15T08:00:00.000Z"


@pytest.mark.parametrize(
    ("updated_at", "expected_status", "expected_room"),
    [(LATER, "applied", "LLT9"), (UPDATED_AT, "applied", "LLT9"), (EARLIER, "superseded", "LLT2")],
)
async def test_last_write_wins(device, class_write, updated_at, expected_status, expected_room):
    [result] = await device.push_writes(build_edit(class_write, room="LLT9", updatedAt=updated_at))

    assert result["status"] == expected_status
    assert result["serverChange"]["payload"]["room"] == expected_room


async def test_edit_older_than_a_delete_is_superseded(device, class_write):
    await device.push_writes(build_delete(class_write, updated_at=LATEST))

    [result] = await device.push_writes(build_edit(class_write, updatedAt=LATER))

    assert (result["status"], result["serverChange"]["op"]) == ("superseded", "delete")


async def test_edit_newer_than_a_delete_replaces_the_tombstone(device, class_write):
    await device.push_writes(build_delete(class_write, updated_at=LATER))

    await device.push_writes(build_edit(class_write, updatedAt=LATEST))

    assert [change["op"] for change in (await device.pull_page(since=1))["changes"]] == ["upsert"]


async def test_future_timestamp_is_clamped_to_server_time(device, class_write):
    await device.push_writes(build_edit(class_write, updatedAt="2027-03-16T12:00:00.000Z"))

    [record] = await device.pull_records("classEntry")
    assert record["updatedAt"] == "2027-03-15T12:00:00.000Z"


async def test_repeated_write_returns_its_status_and_applies_nothing(device, class_write):
    await device.push_writes(build_edit(class_write, room="LLT9"))

    [result] = await device.push_writes(class_write)

    assert (result["status"], result["serverChange"]["payload"]["room"]) == ("applied", "LLT9")


async def test_write_repeated_within_a_batch_applies_once(device):
    write = build_upsert("semester")

    await device.push_writes(write, build_edit(write, name="Renamed"), write)

    assert [record["name"] for record in await device.pull_records("semester")] == ["Renamed"]


async def test_semester_delete_cascades_to_its_records(device, semester_write, semester_id):
    entities = ["classEntry", "courseResult", "exam", "deadline"]
    await device.push_writes(*(build_upsert(entity, semesterId=semester_id) for entity in entities))

    await device.push_writes(build_delete(semester_write, updated_at=LATER))

    assert [change["op"] for change in (await device.pull_page())["changes"]] == ["delete"] * 5


async def test_semester_delete_cascades_within_one_batch(device, semester_write, semester_id):
    await device.push_writes(
        build_upsert("exam", semesterId=semester_id), build_delete(semester_write, updated_at=LATER)
    )

    assert await device.pull_records("exam") == []


async def test_semester_delete_spares_a_record_moved_out(device, semester_write, class_write):
    other_semester = build_upsert("semester")
    move = build_edit(class_write, semesterId=other_semester["payload"]["id"])

    await device.push_writes(other_semester, move, build_delete(semester_write, updated_at=LATER))

    assert await device.pull_records("classEntry") == [move["payload"]]


async def test_newer_record_supersedes_semester_delete(device, semester_write, class_write):
    await device.push_writes(build_edit(class_write, updatedAt=LATEST))

    [result] = await device.push_writes(build_delete(semester_write, updated_at=LATER))

    assert (result["status"], result["serverChange"]["op"]) == ("superseded", "upsert")


async def test_write_under_deleted_semester_is_rejected(device, semester_write, semester_id):
    await device.push_writes(build_delete(semester_write, updated_at=LATER))

    [result] = await device.push_writes(build_upsert("exam", semesterId=semester_id))

    assert (result["status"], result["errorCode"]) == ("rejected", "semester_not_found")
