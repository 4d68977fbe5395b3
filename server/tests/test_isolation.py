"""One user's ids give another user nothing."""

from dataclasses import replace
from uuid import UUID

import pytest

from lusoma.api import create_api
from tests.api_client import sign_in
from tests.factories import build_account_writes, build_delete, build_edit, build_upsert

LATER = "2027-03-15T07:00:00.000Z"
PUBLIC_PATHS = {"/health", "/auth/otp/request", "/auth/otp/verify"}
PROTECTED_ROUTES = [
    (method, path)
    for path, operations in create_api().openapi()["paths"].items()
    for method in operations
    if path not in PUBLIC_PATHS
]


@pytest.fixture
async def owner_writes(device):
    writes = build_account_writes(device.user_id)
    await device.push_writes(*writes)
    return writes


@pytest.fixture
async def other_user(client, mailer, owner_writes):
    return await sign_in(client, mailer, email="other@example.com")


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
async def test_route_requires_a_token(client, method, path):
    response = await client.request(method, path)

    assert response.status_code == 401


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
async def test_session_is_not_valid_with_another_users_id(app, device, other_user, method, path):
    signer = app.state.context.signer
    claims = signer.decode_token(other_user.token)
    other_user.token = signer.encode_token(replace(claims, user_id=UUID(device.user_id)))

    response = await other_user.client.request(method, path, headers=other_user.headers)

    assert response.status_code == 401


async def test_pull_returns_only_the_callers_records(device, other_user):
    write = build_upsert("semester")
    await other_user.push_writes(write)

    response = await other_user.get("/sync", params={"userId": device.user_id})

    assert [change["payload"] for change in response.json()["changes"]] == [write["payload"]]


@pytest.mark.parametrize(
    "build_write",
    [
        lambda write, owner_id: build_edit(write, updatedAt=LATER, userId=owner_id),
        lambda write, owner_id: build_delete(write, updated_at=LATER),
    ],
    ids=["edit", "delete"],
)
async def test_push_leaves_the_owners_records(device, other_user, owner_writes, build_write):
    expected_page = await device.pull_page()

    await other_user.push_writes(*(build_write(write, device.user_id) for write in owner_writes))

    assert await device.pull_page() == expected_page


async def test_rejected_write_does_not_return_the_owners_record(other_user, owner_writes):
    invalid_writes = [build_edit(write, updatedAt="invalid") for write in owner_writes]

    results = await other_user.push_writes(*invalid_writes)

    assert [result["serverChange"] for result in results] == [None] * len(owner_writes)


async def test_write_under_another_users_semester_is_rejected(device, other_user):
    [semester] = await device.pull_records("semester")

    [result] = await other_user.push_writes(build_upsert("exam", semesterId=semester["id"]))

    assert result["errorCode"] == "semester_not_found"


async def test_another_users_write_id_is_not_a_repeat(other_user, owner_writes):
    write = build_upsert("semester") | {"id": owner_writes[0]["id"]}

    await other_user.push_writes(write)

    assert await other_user.pull_records("semester") == [write["payload"]]


@pytest.mark.parametrize("path", ["/auth/logout", "/account/deletion"])
async def test_ending_a_session_affects_only_the_caller(device, other_user, path):
    target = {"userId": device.user_id, "token": device.token}

    await other_user.post(path, params=target, json=target)

    assert (await device.get("/sync")).status_code == 200
