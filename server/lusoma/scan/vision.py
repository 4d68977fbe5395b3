"""The `TimetableReader` that asks the operator's vision model."""

import asyncio
import base64
import re
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

from PIL.Image import Image
from pydantic import JsonValue, TypeAdapter, ValidationError

from lusoma.model_client import ModelClient
from lusoma.scan.decoding import decode_image
from lusoma.scan.entries import validate_entries
from lusoma.scan.schemas import ScannedEntry

# Vision models scale a larger image down themselves.
MAX_IMAGE_SIDE = 2048
JPEG_QUALITY = 90
# Bounds the memory that decoded images take.
MAX_CONCURRENT_ENCODINGS = 2

INSTRUCTIONS = """\
List every class in this picture of a weekly timetable. Reply with only a JSON array of objects:
{"courseCode": "CSC1100", "courseName": "Computer Literacy", "lecturer": "Dr. Okello",
"room": "LLT 2", "weekday": 1, "start": "08:00", "end": "10:00"}
weekday runs from 1 (Monday) to 7 (Sunday), and times use the 24-hour clock.
Use null for a field that is not printed, and apply the legend if there is one.
Join consecutive slots of one class, and leave out breaks and lunch.
If the picture shows no timetable, reply with []."""

_ROWS_ADAPTER = TypeAdapter(list[JsonValue])


class VisionTimetableReader:
    def __init__(self, client: ModelClient) -> None:
        self._client = client
        self._executor = ThreadPoolExecutor(MAX_CONCURRENT_ENCODINGS, "scan")

    async def read_entries(self, image: Image) -> list[ScannedEntry]:
        data_url = await asyncio.wrap_future(self._executor.submit(_encode_data_url, image))
        content = [
            {"type": "text", "text": INSTRUCTIONS},
            {"type": "image_url", "image_url": {"url": data_url}},
        ]
        reply = await self._client.complete_chat([{"role": "user", "content": content}])
        return validate_entries(_parse_rows(reply))


def _encode_data_url(image: Image) -> str:
    buffer = BytesIO()
    decode_image(image, max_side=MAX_IMAGE_SIDE).save(buffer, "JPEG", quality=JPEG_QUALITY)
    return f"data:image/jpeg;base64,{base64.b64encode(buffer.getvalue()).decode()}"


def _parse_rows(reply: str) -> list[JsonValue]:
    # Models often wrap the array in a Markdown fence, a sentence or an object.
    array = re.search(r"\[\s*\{.*\]", reply, re.DOTALL)
    try:
        return _ROWS_ADAPTER.validate_json(array[0]) if array else []
    except ValidationError:
        return []
