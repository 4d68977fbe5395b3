"""The WebSocket that tells a device the user's current cursor."""

import asyncio
import random
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from lusoma.auth.dependencies import authenticate_token
from lusoma.auth.signer import InvalidTokenError
from lusoma.context import AppContext, Context
from lusoma.sync.schemas import SocketCredentials

AUTHENTICATION_TIMEOUT_SECONDS = 10
# React Native cannot see protocol pings, so the cursor is repeated as a heartbeat.
HEARTBEAT_INTERVAL_SECONDS = 60
UNAUTHORIZED_CLOSE_CODE = 4401


async def stream_events(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _send_cursors(websocket, context, await _receive_token(websocket))
        except InvalidTokenError as error:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE, error.code)
        except (SQLAlchemyError, ConnectionError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            message = await websocket.receive_text()
        return SocketCredentials.model_validate_json(message).token
    # `receive_text` raises `KeyError` on a binary frame.
    except (TimeoutError, KeyError, ValidationError):
        raise InvalidTokenError from None


async def _send_cursors(websocket: WebSocket, context: AppContext, token: str) -> None:
    """Send the cursor now, on each announcement and as a heartbeat, until the client leaves."""
    user_id = context.signer.decode_token(token).user_id
    # Watching starts before the first read, so no change falls between the two.
    with context.announcer.watch_user(user_id) as wakeup:
        disconnect = asyncio.create_task(_wait_for_disconnect(websocket))
        disconnect.add_done_callback(lambda _: wakeup.set())
        try:
            while not disconnect.done():
                wakeup.clear()
                if not context.announcer.is_connected:
                    raise ConnectionError("The Redis subscription is down")
                # Authenticating each time also closes the socket of a revoked session.
                caller = await authenticate_token(context, token)
                if disconnect.done():
                    return
                await websocket.send_json({"cursor": caller.revision})
                with suppress(TimeoutError):
                    async with asyncio.timeout(_choose_heartbeat_delay()):
                        await wakeup.wait()
        finally:
            disconnect.cancel()


def _choose_heartbeat_delay() -> float:
    # Sockets that reconnected together, after a deployment, would otherwise query together forever.
    return HEARTBEAT_INTERVAL_SECONDS * random.uniform(0.75, 1)


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
