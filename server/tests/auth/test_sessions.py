import pytest

from lusoma.auth.signer import Signer
from tests.api_client import sign_in


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
async def test_request_without_valid_token_is_unauthorized(client, headers):
    response = await client.get("/sync", headers=headers)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


async def test_token_signed_with_another_secret_is_invalid(app, device):
    claims = app.state.context.signer.decode_token(device.token)
    device.token = Signer("x" * 32).encode_token(claims)

    response = await device.get("/sync")

    assert response.json()["code"] == "invalid_token"


@pytest.mark.parametrize(("age_days", "expected_status"), [(364, 200), (365, 401)])
async def test_token_lasts_one_year(device, clock, age_days, expected_status):
    clock.advance(days=age_days)

    assert (await device.get("/sync")).status_code == expected_status


async def test_logout_revokes_the_token(device):
    await device.post("/auth/logout")

    assert (await device.get("/sync")).json()["code"] == "invalid_token"


async def test_logout_keeps_other_devices_signed_in(client, mailer, device):
    other_device = await sign_in(client, mailer)

    await device.post("/auth/logout")

    assert (await other_device.get("/sync")).status_code == 200
