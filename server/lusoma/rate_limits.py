"""Fixed-window rate limits."""

import math
import time
from functools import cache

import limits
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis import RedisError

from lusoma.errors import ApiError

_REDIS_TIMEOUT_SECONDS = 0.5

_parse_limit = cache(limits.parse)


class RateLimiter:
    def __init__(self, redis_url: str) -> None:
        self._shared_limiter = FixedWindowRateLimiter(
            RedisStorage(
                f"async+{redis_url}",
                implementation="redispy",
                socket_timeout=_REDIS_TIMEOUT_SECONDS,
                socket_connect_timeout=_REDIS_TIMEOUT_SECONDS,
            )
        )
        self._process_limiter = FixedWindowRateLimiter(MemoryStorage())

    async def enforce_limit(self, limit: str, *, key: str) -> None:
        """Count a request across all processes, or in this process while Redis is down."""
        try:
            await _count_request(self._shared_limiter, limit, key)
        except RedisError:
            await self.enforce_process_limit(limit, key=key)

    async def enforce_process_limit(self, limit: str, *, key: str) -> None:
        """Count a request in this process only, which needs no round trip to Redis."""
        await _count_request(self._process_limiter, limit, key)


async def _count_request(limiter: FixedWindowRateLimiter, limit: str, key: str) -> None:
    item = _parse_limit(limit)
    if await limiter.hit(item, key):
        return
    window = await limiter.get_window_stats(item, key)
    retry_seconds = max(1, math.ceil(window.reset_time - time.time()))
    raise ApiError(
        429,
        "rate_limited",
        f"The limit of {limit} is exceeded. Retry in {retry_seconds} seconds.",
        {"Retry-After": str(retry_seconds)},
    )
