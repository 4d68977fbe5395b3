"""Tells every API process, through Redis, that a user's records or sessions changed."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.client import PubSub

logger = logging.getLogger(__name__)

_CHANNEL = "lusoma:changes"
_REDIS_TIMEOUT_SECONDS = 2
_PING_INTERVAL_SECONDS = 5
_RECONNECT_DELAY_SECONDS = 1


class Announcer:
    def __init__(self, redis_url: str) -> None:
        # `from_url` raises on a lost subscription; `Redis(host=...)` would hide the gap.
        self._redis = Redis.from_url(
            redis_url,
            decode_responses=True,
            socket_timeout=_REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=_REDIS_TIMEOUT_SECONDS,
        )
        self._events_by_user: dict[str, set[asyncio.Event]] = {}
        self._first_attempt_done = asyncio.Event()
        self.is_connected = False

    async def announce_change(self, user_id: UUID) -> None:
        # While Redis is down all sockets are closed and the devices poll instead.
        with suppress(RedisError):
            await self._redis.publish(_CHANNEL, str(user_id))

    @contextmanager
    def watch_user(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set on each announcement for `user_id` and when Redis is lost."""
        event = asyncio.Event()
        events = self._events_by_user.setdefault(str(user_id), set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_user[str(user_id)]

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        """Hold this process's one Redis subscription for the duration of the block."""
        task = asyncio.create_task(self._maintain_subscription())
        await self._first_attempt_done.wait()
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])
            await self._redis.aclose()

    async def _maintain_subscription(self) -> None:
        while True:
            try:
                async with self._redis.pubsub() as pubsub:
                    await pubsub.subscribe(_CHANNEL)
                    await self._dispatch_messages(pubsub)
            except (RedisError, OSError) as error:
                if self.is_connected or not self._first_attempt_done.is_set():
                    logger.warning("Redis subscription failed: %s", type(error).__name__)
            self._set_connected(False)
            await asyncio.sleep(_RECONNECT_DELAY_SECONDS)

    async def _dispatch_messages(self, pubsub: PubSub) -> None:
        while True:
            message = await pubsub.get_message(timeout=_PING_INTERVAL_SECONDS)
            if message is None:
                await pubsub.ping()
                message = await pubsub.get_message(timeout=_PING_INTERVAL_SECONDS)
            if message is None:
                raise TimeoutError("Redis did not answer PING")
            if message["type"] == "subscribe":
                self._set_connected(True)
            elif message["type"] == "message":
                self._notify_watchers(message["data"])

    def _set_connected(self, is_connected: bool) -> None:
        self.is_connected = is_connected
        self._first_attempt_done.set()
        for user_id in self._events_by_user:
            self._notify_watchers(user_id)

    def _notify_watchers(self, user_id: str) -> None:
        for event in self._events_by_user.get(user_id, ()):
            event.set()
