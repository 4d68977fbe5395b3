"""Requests that many tests make."""

import asyncio
import json
from contextlib import asynccontextmanager
from dataclasses import dataclass

import httpx2
from websockets.asyncio.client import connect

from lusoma.sync.schemas import PullResponse, PushResponse

EMAIL = "student@example.com"
# Shorter than any heartbeat delay, so that a heartbeat cannot pass for an announcement.
_SOCKET_TIMEOUT_SECONDS = 40


@dataclass
class Device:
    client: httpx2.AsyncClient
    token: str
    user_id: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}

    async def get(self, path, **options):
        return await self.client.get(path, headers=self.headers, **options)

    async def post(self, path, *, headers=None, **options):
        return await self.client.post(path, headers=self.headers | (headers or {}), **options)

    async def post_unchecked_json(self, path, body):
        """Send `body` even if it holds NaN or a lone surrogate, which the HTTP client refuses."""
        headers = {"Content-Type": "application/json"}
        return await self.post(path, content=json.dumps(body), headers=headers)

    async def push_writes(self, *writes):
        """Return the results, after checking the response against its declared schema."""
        response = await self.post("/sync", json={"writes": writes})
        PushResponse.model_validate_json(response.raise_for_status().content)
        return response.json()["results"]

    async def pull_page(self, since=0):
        """Return one page, after checking the response against its declared schema."""
        response = await self.get("/sync", params={"since": since})
        PullResponse.model_validate_json(response.raise_for_status().content)
        return response.json()

    async def pull_records(self, entity):
        """Return the payloads of the live records of `entity`."""
        changes = (await self.pull_page())["changes"]
        return [
            change["payload"]
            for change in changes
            if change["entity"] == entity and change["op"] == "upsert"
        ]


async def request_code(client, *, email=EMAIL):
    return await client.post("/auth/otp/request", json={"email": email})


async def verify_code(client, *, code, email=EMAIL):
    return await client.post("/auth/otp/verify", json={"email": email, "code": code})


async def sign_in(client, mailer, *, email=EMAIL):
    await request_code(client, email=email)
    response = await verify_code(client, email=email, code=mailer.last_code)
    body = response.raise_for_status().json()
    return Device(client, body["token"], body["userId"])


@asynccontextmanager
async def open_socket(url, token):
    async with asyncio.timeout(_SOCKET_TIMEOUT_SECONDS), connect(url) as websocket:
        await websocket.send(json.dumps({"token": token}))
        yield websocket


async def receive_message(websocket):
    return json.loads(await websocket.recv())
