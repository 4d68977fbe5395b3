import socket
from uuid import uuid4

import pytest

from lusoma.rate_limits import RateLimiter, RateLimitError
from tests.api_client import request_code


async def test_processes_share_a_limit_through_redis(settings):
    key = str(uuid4())
    await RateLimiter(settings.redis_url).enforce_limit("1/minute", key=key)

    with pytest.raises(RateLimitError):
        await RateLimiter(settings.redis_url).enforce_limit("1/minute", key=key)


class TestApiStartedWithoutRedis:
    @pytest.fixture
    def setting_overrides(self):
        # A bound socket that does not listen reserves a port on which connections fail.
        with socket.socket() as reservation:
            reservation.bind(("127.0.0.1", 0))
            yield {"redis_url": f"redis://127.0.0.1:{reservation.getsockname()[1]}/0"}

    async def test_code_requests_are_still_limited(self, client):
        responses = [await request_code(client) for _ in range(6)]

        assert [response.status_code for response in responses] == [204] * 5 + [429]
