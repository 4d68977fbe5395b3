"""Request body size limits whose 413 has the API's error body, where Starlette's is plain text."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from starlette.types import Message

from lusoma.errors import ApiError


def _limit_request(request: Request, max_body_bytes: int) -> Request:
    declared_bytes = int(request.headers.get("content-length", 0))
    received_bytes = 0

    def check_size(byte_count: int) -> None:
        if byte_count > max_body_bytes:
            message = f"The request body exceeds {max_body_bytes} bytes."
            raise ApiError(413, "body_too_large", message)

    async def receive() -> Message:
        nonlocal received_bytes
        check_size(declared_bytes)
        message = await request.receive()
        received_bytes += len(message.get("body", b""))
        check_size(received_bytes)
        return message

    return Request(request.scope, receive)


def create_route_class(*, max_body_bytes: int) -> type[APIRoute]:
    class BodyLimitRoute(APIRoute):
        def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
            handle_request = super().get_route_handler()

            async def handle_limited_request(request: Request) -> Response:
                return await handle_request(_limit_request(request, max_body_bytes))

            return handle_limited_request

    return BodyLimitRoute
