import asyncio
import socket

import pytest
import uvicorn

from lusoma.sync import events
from tests.api_client import open_socket, receive_message, sign_in
from tests.factories import build_upsert


@pytest.fixture
async def socket_url(app):
    """Serves `app` on a loopback port."""
    listener = socket.create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    task = asyncio.create_task(server.serve([listener]))
    yield f"ws://127.0.0.1:{listener.getsockname()[1]}/sync/events"
    server.should_exit = True
    await task


async def test_sends_current_cursor_after_authentication(socket_url, device, class_write):
    async with open_socket(socket_url, device.token) as websocket:
        assert await receive_message(websocket) == {"cursor": 2}


async def test_announces_only_the_users_own_changes(socket_url, client, mailer, device):
    other_user = await sign_in(client, mailer, email="other@example.com")
    async with open_socket(socket_url, device.token) as websocket:
        await receive_message(websocket)

        await other_user.push_writes(build_upsert("semester"), build_upsert("semester"))
        await device.push_writes(build_upsert("semester"))

        assert await receive_message(websocket) == {"cursor": 1}


async def test_repeats_the_cursor_as_a_heartbeat(socket_url, device, monkeypatch):
    monkeypatch.setattr(events, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    async with open_socket(socket_url, device.token) as websocket:
        messages = [await receive_message(websocket) for _ in range(3)]

    assert messages == [{"cursor": 0}] * 3


async def test_closes_on_invalid_token(socket_url):
    async with open_socket(socket_url, "not-a-token") as websocket:
        await websocket.wait_closed()

    assert websocket.close_code == 4401


@pytest.mark.parametrize(
    ("path", "expected_reason"),
    [("/auth/logout", "invalid_token"), ("/account/deletion", "account_deleted")],
)
async def test_closes_when_the_session_ends(socket_url, device, path, expected_reason):
    async with open_socket(socket_url, device.token) as websocket:
        await receive_message(websocket)

        await device.post(path)
        await websocket.wait_closed()

    assert (websocket.close_code, websocket.close_reason) == (4401, expected_reason)
