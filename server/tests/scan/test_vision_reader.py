import json

import pytest

from lusoma.scan.factory import create_timetable_reader
from tests.scan.uploads import BLANK_IMAGE, encode_image, upload_image

ROW = {
    "courseCode": "CSC1100",
    "courseName": "Computer Literacy",
    "lecturer": None,
    "room": "LLT 2",
    "weekday": 1,
    "start": "08:00",
    "end": "10:00",
}


@pytest.fixture
def setting_overrides(model_server):
    url = f"http://127.0.0.1:{model_server.server_port}/v1"
    return {"scan_model_url": url, "scan_model_name": "campus-vision"}


@pytest.fixture
def timetable_reader(settings):
    return create_timetable_reader(settings)


@pytest.fixture
def scan_with_reply(device, model_server):
    async def scan_image(reply):
        model_server.reply = reply
        return await upload_image(device, encode_image(BLANK_IMAGE))

    return scan_image


@pytest.mark.parametrize("template", ["{}", "```json\n{}\n```", '{{"entries": {}}}'])
async def test_returns_the_rows_of_the_reply(scan_with_reply, template):
    response = await scan_with_reply(template.format(json.dumps([ROW])))

    assert response.json() == {"entries": [ROW]}


async def test_sends_the_image_to_the_configured_model(scan_with_reply, model_server):
    await scan_with_reply("[]")

    image_part = model_server.last_body["messages"][0]["content"][1]
    assert model_server.last_body["model"] == "campus-vision"
    assert image_part["image_url"]["url"].startswith("data:image/jpeg;base64,/9j/")


@pytest.mark.parametrize(
    "invalid_row",
    [
        ROW | {"weekday": 8},
        ROW | {"end": "07:00"},
        ROW | {"start": "morning"},
        ROW | {"courseCode": None, "courseName": ""},
        "CSC1100",
    ],
)
async def test_drops_an_invalid_row(scan_with_reply, invalid_row):
    response = await scan_with_reply(json.dumps([ROW, invalid_row]))

    assert response.json() == {"entries": [ROW]}


async def test_derives_a_missing_code_from_the_name(scan_with_reply):
    response = await scan_with_reply(json.dumps([ROW | {"courseCode": None}]))

    assert response.json()["entries"][0]["courseCode"] == "COMPUTERLITE"


@pytest.mark.parametrize("reply", ["[]", "I see a cat.", '[{"courseCode": ]'])
async def test_a_reply_without_rows_is_an_unreadable_image(scan_with_reply, reply):
    assert (await scan_with_reply(reply)).status_code == 422


async def test_a_failing_model_server_is_unavailable(scan_with_reply, model_server):
    model_server.status_code = 500

    assert (await scan_with_reply("[]")).json()["code"] == "model_unavailable"
