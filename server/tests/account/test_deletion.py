import asyncio
from uuid import UUID

import pytest

from lusoma.account.service import erase_account
from tests.api_client import EMAIL, request_code, sign_in, verify_code
from tests.factories import build_account_writes
from tests.rows import read_all_rows


@pytest.fixture(autouse=True)
async def account_records(device):
    await device.push_writes(*build_account_writes(device.user_id))


def run_erasure(engine, user_id):
    with engine.begin() as connection:
        erase_account(connection, user_id=UUID(user_id))


async def test_request_revokes_the_tokens_of_other_devices(client, mailer, device):
    other_device = await sign_in(client, mailer)

    await device.post("/account/deletion")

    response = await other_device.get("/sync")
    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


async def test_token_reports_the_deletion_long_after_the_erasure(device, engine, clock):
    await device.post("/account/deletion")
    run_erasure(engine, device.user_id)
    clock.advance(days=400)

    response = await device.get("/sync")

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


async def test_request_removes_the_email_address_before_the_erasure(device, engine):
    await device.post("/account/deletion")

    assert EMAIL not in repr(read_all_rows(engine))


async def test_request_invalidates_an_unused_code(client, mailer, device):
    await request_code(client)

    await device.post("/account/deletion")

    assert (await verify_code(client, code=mailer.last_code)).json()["code"] == "otp_expired"


async def test_parallel_requests_are_accepted_or_unauthorized(device):
    responses = await asyncio.gather(*(device.post("/account/deletion") for _ in range(10)))

    assert {response.status_code for response in responses} - {401} == {202}


async def test_signing_in_again_starts_an_empty_account(client, mailer, device):
    await device.post("/account/deletion")

    new_account = await sign_in(client, mailer)

    assert new_account.user_id != device.user_id
    assert (await new_account.pull_page())["changes"] == []


async def test_erasure_ignores_an_account_without_a_request(device, engine):
    expected_rows = read_all_rows(engine)

    run_erasure(engine, device.user_id)

    assert read_all_rows(engine) == expected_rows
