import asyncio
import signal

import pytest

from dev.stack.process import wait_until
from tests.api_client import open_socket
from tests.factories import build_upsert
from tests.system.recovery import push_until_acknowledged, wait_for_database


async def test_acknowledged_writes_survive_a_postgresql_crash(
    deployment, api, device, second_device
):
    acknowledged_ids = []
    stop_writing = asyncio.Event()

    async def push_continuously(writer):
        while not stop_writing.is_set():
            result = await push_until_acknowledged(writer, build_upsert("semester"))
            acknowledged_ids.append(result["serverChange"]["payload"]["id"])

    def crash_postgresql():
        wait_until(lambda: len(acknowledged_ids) >= 20)
        # SIGQUIT skips the shutdown checkpoint, so the start replays the write-ahead log.
        deployment.postgresql.stop(signal.SIGQUIT)

    pushes = asyncio.gather(push_continuously(device), push_continuously(second_device))
    await asyncio.to_thread(crash_postgresql)
    stop_writing.set()
    await asyncio.to_thread(deployment.postgresql.start)
    await pushes

    wait_for_database(api)
    stored_ids = [record["id"] for record in await device.pull_records("semester")]
    assert sorted(stored_ids) == sorted(acknowledged_ids)


@pytest.mark.parametrize("path", ["/health", "/sync"])
async def test_request_without_postgresql_is_a_503_and_not_a_401(deployment, device, path):
    deployment.postgresql.stop()

    response = await device.get(path)

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


async def test_socket_without_postgresql_closes_with_try_again_later(deployment, api, device):
    deployment.postgresql.stop()

    async with open_socket(api.socket_url, device.token) as websocket:
        await websocket.wait_closed()

    assert websocket.close_code == 1013
