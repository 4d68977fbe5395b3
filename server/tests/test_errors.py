import traceback

import httpx2
import pytest

from lusoma.redaction import RedactedError
from tests.api_client import EMAIL, request_code


class BrokenMailer:
    async def send_code(self, *, email, code):
        raise KeyError(email)


@pytest.fixture
def mailer():
    return BrokenMailer()


async def test_unexpected_error_has_the_error_body(app):
    transport = httpx2.ASGITransport(app, raise_app_exceptions=False)

    async with httpx2.AsyncClient(transport=transport, base_url="http://api.test") as client:
        response = await request_code(client)

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")


async def test_unexpected_error_reaches_uvicorn_with_its_stack_and_no_message(client):
    with pytest.raises(RedactedError, match="KeyError") as error:
        await request_code(client)

    report = "".join(traceback.format_exception(error.value))
    assert "in send_code" in report
    assert EMAIL not in report
