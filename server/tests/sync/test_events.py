import asyncio
import json
import socket
from contextlib import asynccontextmanager

import pytest
import uvicorn
from websockets.asyncio.client import connect

from lusoma.sync import events
from tests.api_client import sign_in
from tests.factories import build_upsert

TIMEOUT_SECONDS = 10


@pytest.fixture
async def open_socket(app):
    """Serves `app` on a loopback port and returns a function that connects with a token."""
    listener = socket.create_server(("127.0.0.1", 0))
    url = f"ws://127.0.0.1:{listener.getsockname()[1]}/sync/events"
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    task = asyncio.create_task(server.serve([listener]))

    @asynccontextmanager
    async def open_socket(token):
        async with asyncio.timeout(TIMEOUT_SECONDS), connect(url) as websocket:
            await websocket.send(json.dumps({"token": token}))
            yield websocket

    yield open_socket
    server.should_exit = True
    await task


async def receive_message(websocket):
    return json.loads(await websocket.recv())


async def test_sends_current_cursor_after_authentication(open_socket, device, class_write):
    async with open_socket(device.token) as websocket:
        assert await receive_message(websocket) == {"cursor": 2}


async def test_announces_only_the_users_own_changes(open_socket, client, mailer, device):
    other_user = await sign_in(client, mailer, email="other@example.com")
    async with open_socket(device.token) as websocket:
        await receive_message(websocket)

        await other_user.push_writes(build_upsert("semester"), build_upsert("semester"))
        await device.push_writes(build_upsert("semester"))

        assert await receive_message(websocket) == {"cursor": 1}


async def test_repeats_the_cursor_as_a_heartbeat(open_socket, device, monkeypatch):
    monkeypatch.setattr(events, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    async with open_socket(device.token) as websocket:
        messages = [await receive_message(websocket) for _ in range(3)]

    assert messages == [{"cursor": 0}] * 3


async def test_closes_on_invalid_token(open_socket):
    async with open_socket("not-a-token") as websocket:
        await websocket.wait_closed()

    assert websocket.close_code == 4401


@pytest.mark.parametrize(
    ("path", "expected_reason"),
    [("/auth/logout", "invalid_token"), ("/account/deletion", "account_deleted")],
)
async def test_closes_when_the_session_ends(open_socket, device, path, expected_reason):
    async with open_socket(device.token) as websocket:
        await receive_message(websocket)

        await device.post(path)
        await websocket.wait_closed()

    assert (websocket.close_code, websocket.close_reason) == (4401, expected_reason)
