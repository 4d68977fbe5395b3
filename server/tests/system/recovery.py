"""Retries that wait for a running API process to recover from a fault."""

import asyncio
from contextlib import asynccontextmanager

import httpx2
from websockets import ConnectionClosed

from dev.stack.process import TIMEOUT_SECONDS, wait_until
from tests.api_client import open_socket, receive_message

_RETRY_DELAY_SECONDS = 0.05


def wait_for_database(api):
    """Wait until both connection pools of `api` have replaced their broken connections."""
    body = {"email": "unknown@example.com", "code": "000000"}
    with httpx2.Client(base_url=api.url, timeout=TIMEOUT_SECONDS) as client:
        wait_until(lambda: client.get("/health").status_code == 200)
        wait_until(lambda: client.post("/auth/otp/verify", json=body).status_code == 400)


async def push_until_acknowledged(device, write):
    """Repeat a push after each 503, as the app does, and return the write's result."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            response = await device.post("/sync", json={"writes": [write]})
            if response.status_code != 503:
                return response.raise_for_status().json()["results"][0]
            await asyncio.sleep(_RETRY_DELAY_SECONDS)


@asynccontextmanager
async def open_ready_socket(api, token):
    """Reconnect, as the app does, until the first cursor arrives, and yield that socket."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            async with open_socket(api.socket_url, token) as websocket:
                try:
                    await receive_message(websocket)
                except ConnectionClosed:
                    await asyncio.sleep(_RETRY_DELAY_SECONDS)
                else:
                    yield websocket
                    return
