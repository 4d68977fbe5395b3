from uuid import uuid4

import pytest
from sqlalchemy import text

from tests.factories import build_delete, build_edit, build_upsert


async def test_invalid_writes_are_rejected_alone(device, semester_id):
    results = await device.push_writes(
        build_upsert("semester", order=2147483648),
        build_upsert("deadline", semesterId=semester_id, dueAt="9999-12-31T23:59:59-12:00"),
        build_upsert("classEntry", semesterId=semester_id, room="LLT\x002"),
        build_upsert("exam", semesterId=semester_id),
    )

    assert [result["status"] for result in results] == ["rejected"] * 3 + ["applied"]
    assert [change["entity"] for change in (await device.pull_page(since=1))["changes"]] == ["exam"]


@pytest.mark.parametrize(
    ("entity", "fields"),
    [
        ("classEntry", {"start": "10:00", "end": "09:00"}),
        ("classEntry", {"start": "8:00"}),
        ("classEntry", {"weekday": 8}),
        ("classEntry", {"courseCode": "   "}),
        ("classEntry", {"courseCode": "A" * 13}),
        ("classEntry", {"room": "\ud800"}),
        ("classEntry", {"recurrence": "once"}),
        ("courseResult", {"mark": float("nan")}),
        ("courseResult", {"mark": 100.5}),
        ("courseResult", {"creditUnits": 3.25}),
        ("exam", {"reminderOffsetsMin": [5]}),
        ("exam", {"endsAt": "2027-05-10T05:00:00.000900Z"}),
        ("exam", {"startsAt": "0001-01-01T00:00:00+12:00"}),
        ("deadline", {"dueAt": "2200-01-01T00:00:00Z"}),
        ("semester", {"endDate": "2027-01-18"}),
        ("personalEvent", {"end": "18:00"}),
        ("profile", {}),
    ],
    ids=ascii,
)
async def test_out_of_range_field_is_rejected(device, semester_id, entity, fields):
    write = build_upsert(entity, semesterId=semester_id, **fields)

    response = await device.post_unchecked_json("/sync", {"writes": [write]})

    assert response.json()["results"][0]["errorCode"] == "invalid_write"


async def test_rejected_edit_returns_the_stored_record(device, class_write):
    [result] = await device.push_writes(build_edit(class_write, weekday=0))

    assert result["serverChange"]["payload"] == class_write["payload"]


async def test_unknown_entity_is_rejected(device):
    [result] = await device.push_writes(build_upsert("semester") | {"entity": "user"})

    assert (result["status"], result["serverChange"]) == ("rejected", None)


async def test_write_under_unknown_semester_is_rejected(device):
    [result] = await device.push_writes(build_upsert("exam", semesterId=str(uuid4())))

    assert result["errorCode"] == "semester_not_found"


async def test_profile_cannot_be_deleted(device):
    write = build_upsert("profile", id=device.user_id)

    results = await device.push_writes(write, build_delete(write, updated_at="2027-03-15T07:00Z"))

    assert [result["status"] for result in results] == ["applied", "rejected"]


@pytest.fixture
def failing_commit(engine):
    """Makes PostgreSQL fail at COMMIT when a batch stores two semesters of one name."""
    with engine.begin() as connection:
        connection.execute(
            text("ALTER TABLE semesters ADD CONSTRAINT fault UNIQUE (name) INITIALLY DEFERRED")
        )
    yield
    with engine.begin() as connection:
        connection.execute(text("ALTER TABLE semesters DROP CONSTRAINT fault"))


@pytest.mark.usefixtures("failing_commit")
async def test_failed_commit_is_not_acknowledged(device):
    writes = [build_upsert("semester"), build_upsert("semester")]

    response = await device.post("/sync", json={"writes": writes})

    assert response.status_code == 503
