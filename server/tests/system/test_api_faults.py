import asyncio
from contextlib import AsyncExitStack, asynccontextmanager

import httpx2
import pytest
from sqlalchemy import text

from dev.stack.process import wait_until
from tests.api_client import receive_message
from tests.factories import build_account_writes, build_upsert
from tests.rows import count_all_rows
from tests.system.recovery import open_ready_socket

COUNT_BLOCKED_STATEMENTS = text("SELECT count(*) FROM pg_locks WHERE NOT granted")


@asynccontextmanager
async def block_push(engine, device, writes):
    """Yield the task of a push that has locked its user and waits to store an exam."""
    with engine.begin() as connection:
        connection.execute(text("LOCK TABLE exams IN SHARE MODE"))
        push = asyncio.create_task(device.post("/sync", json={"writes": writes}))
        await asyncio.to_thread(wait_until, lambda: connection.scalar(COUNT_BLOCKED_STATEMENTS))
        yield push


def get_record_ids(changes):
    return [change["payload"]["id"] for change in changes]


async def test_change_reaches_a_socket_on_the_other_process(device, second_api):
    async with open_ready_socket(second_api, device.token) as websocket:
        await device.push_writes(build_upsert("semester"))

        assert await receive_message(websocket) == {"cursor": 1}


async def test_open_sockets_hold_no_database_connections(device, api, engine):
    count_connections = text("SELECT numbackends FROM pg_stat_database WHERE datname = 'lusoma'")
    async with AsyncExitStack() as stack:
        for _ in range(50):
            await stack.enter_async_context(open_ready_socket(api, device.token))

        assert (await device.get("/sync")).status_code == 200
        with engine.connect() as connection:
            assert connection.scalar(count_connections) < 50


async def test_batch_of_a_killed_process_is_rolled_back_and_applied_once_on_retry(
    api, device, second_device, engine
):
    writes = build_account_writes(device.user_id)

    async with block_push(engine, device, writes) as push:
        api.process.kill()

    with pytest.raises(httpx2.TransportError):
        await push
    assert count_all_rows(engine)["semesters"] == 0
    await second_device.push_writes(*writes)
    page = await second_device.pull_page()
    assert (get_record_ids(page["changes"]), page["cursor"]) == (
        get_record_ids(writes),
        len(writes),
    )


async def test_process_frozen_during_a_batch_does_not_block_the_account(
    api, device, second_device, engine
):
    writes = build_account_writes(device.user_id)
    async with block_push(engine, device, writes) as push:
        api.process.suspend()

    await second_device.push_writes(*writes)

    api.process.resume()
    assert (await push).status_code == 503
    assert get_record_ids((await second_device.pull_page())["changes"]) == get_record_ids(writes)
