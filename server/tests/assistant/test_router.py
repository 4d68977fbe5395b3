import logging

import pytest

from lusoma.assistant.builtin.model import BuiltinAssistantModel
from lusoma.assistant.factory import create_assistant_model
from tests.assistant.snapshots import build_snapshot


@pytest.fixture
def assistant_model(builtin_model):
    return builtin_model


def build_request(question="Next class?", **fields):
    return {"question": question, "snapshot": build_snapshot(), **fields}


def test_default_model_is_built_in(settings):
    assert isinstance(create_assistant_model(settings), BuiltinAssistantModel)


async def test_answers_from_the_snapshot(device):
    response = await device.post("/assistant", json=build_request())

    assert "ACC2101 Financial Accounting II, 14:00–16:00 in LT3" in response.json()["reply"]


async def test_passes_the_history_to_the_model(device):
    history = [{"role": "user", "text": "next exam"}, {"role": "assistant", "text": "LAW2103"}]

    response = await device.post("/assistant", json=build_request("where is it?", history=history))

    assert "Main Hall" in response.json()["reply"]


async def test_requires_a_token(client):
    assert (await client.post("/assistant", json=build_request())).status_code == 401


async def test_refuses_a_question_over_500_characters(device):
    response = await device.post("/assistant", json=build_request("a" * 501))

    assert response.json() == {
        "code": "invalid_request",
        "message": "body.question: String should have at most 500 characters",
    }


async def test_refuses_an_oversized_snapshot(device):
    snapshot = build_snapshot(classes=build_snapshot()["classes"] * 200)

    response = await device.post("/assistant", json=build_request(snapshot=snapshot))

    assert response.json()["code"] == "body_too_large"


@pytest.mark.parametrize("setting_overrides", [{"assistant_rate_limit": "1/minute"}])
async def test_refuses_requests_over_the_rate_limit(device):
    await device.post("/assistant", json=build_request())

    assert (await device.post("/assistant", json=build_request())).status_code == 429


async def test_long_reply_still_fits_in_the_history(device):
    snapshot = build_snapshot(semesters=build_snapshot()["semesters"] * 30)

    response = await device.post(
        "/assistant", json=build_request("all my results", snapshot=snapshot)
    )

    assert len(response.json()["reply"]) == 4000


async def test_logs_neither_question_nor_snapshot(device, caplog):
    caplog.set_level(logging.DEBUG)

    response = await device.post("/assistant", json=build_request("who lectures ACC2101"))

    assert "ACC2101" in response.json()["reply"]
    assert "ACC2101" not in caplog.text
