"""Keeps exception messages, which can quote a request or a row, out of the logs."""

from collections.abc import Iterator
from contextlib import contextmanager

from starlette.types import ASGIApp, Receive, Scope, Send


class RedactedError(Exception):
    """The class name and the stack of an unexpected exception, without its message."""


@contextmanager
def redact_errors() -> Iterator[None]:
    try:
        yield
    except Exception as error:
        raise RedactedError(type(error).__name__).with_traceback(error.__traceback__) from None


class RedactionMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        with redact_errors():
            await self._app(scope, receive, send)
