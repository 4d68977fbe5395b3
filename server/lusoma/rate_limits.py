"""Fixed-window rate limits."""

import math
import time
from collections import Counter
from dataclasses import dataclass, field
from functools import cache

import limits
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis import RedisError

from lusoma.errors import ApiError

_REDIS_TIMEOUT_SECONDS = 0.5

_parse_limit = cache(limits.parse)


class RateLimitError(ApiError):
    def __init__(self, limit: str, *, reset_time: float) -> None:
        retry_seconds = max(1, math.ceil(reset_time - time.time()))
        super().__init__(
            429,
            "rate_limited",
            f"The limit of {limit} is exceeded. Retry in {retry_seconds} seconds.",
            {"Retry-After": str(retry_seconds)},
        )


@dataclass(frozen=True)
class _Window:
    reset_time: float
    request_counts: Counter[str] = field(default_factory=Counter)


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
        # The `MemoryStorage` of `limits` is not used because it scans every key on each request.
        self._windows_by_limit: dict[str, _Window] = {}

    async def enforce_limit(self, limit: str, *, key: str) -> None:
        """Count a request across all processes, or in this process while Redis is down."""
        item = _parse_limit(limit)
        try:
            if not await self._shared_limiter.hit(item, key):
                window = await self._shared_limiter.get_window_stats(item, key)
                raise RateLimitError(limit, reset_time=window.reset_time)
        except RedisError:
            self.enforce_process_limit(limit, key=key)

    def enforce_process_limit(self, limit: str, *, key: str) -> None:
        """Count a request in this process only, which needs no round trip to Redis."""
        item = _parse_limit(limit)
        now = time.time()
        window = self._windows_by_limit.get(limit)
        if window is None or window.reset_time <= now:
            window = self._windows_by_limit[limit] = _Window(reset_time=now + item.get_expiry())
        window.request_counts[key] += 1
        if window.request_counts[key] > item.amount:
            raise RateLimitError(limit, reset_time=window.reset_time)
