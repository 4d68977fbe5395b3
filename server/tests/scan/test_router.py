from tempfile import SpooledTemporaryFile
from unittest.mock import Mock

import pytest
from PIL import ExifTags, Image

from lusoma.scan.factory import create_timetable_reader
from lusoma.scan.upload import MAX_IMAGE_BYTES
from tests.scan.distortions import photograph_sheet
from tests.scan.layouts import draw_days_as_columns, draw_list, generate_entries
from tests.scan.uploads import BLANK_IMAGE, encode_image, upload_image

ENTRIES = generate_entries(seed=1)
EXPECTED_BODY = {"entries": [entry.model_dump() for entry in ENTRIES]}
MIRRORED_ORIENTATION = 2


@pytest.fixture
def timetable_reader(builtin_reader):
    return builtin_reader


def get_error(response):
    return response.status_code, response.json()["code"]


async def test_returns_the_classes_of_a_photo(device):
    photo = photograph_sheet(draw_days_as_columns(ENTRIES), seed=1)

    response = await upload_image(device, encode_image(photo, quality=85))

    assert response.json() == EXPECTED_BODY


async def test_applies_the_exif_orientation(device):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = MIRRORED_ORIENTATION
    mirrored = draw_list(ENTRIES).transpose(Image.Transpose.FLIP_LEFT_RIGHT)

    response = await upload_image(device, encode_image(mirrored, exif=exif))

    assert response.json() == EXPECTED_BODY


async def test_requires_a_session(client):
    response = await upload_image(client, encode_image(BLANK_IMAGE))

    assert response.status_code == 401


async def test_an_image_without_a_timetable_is_unreadable(device):
    response = await upload_image(device, encode_image(BLANK_IMAGE))

    assert get_error(response) == (422, "unreadable_image")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
async def test_a_truncated_image_is_unreadable(device, image_format):
    content = encode_image(draw_list(ENTRIES), image_format)

    response = await upload_image(device, content[: len(content) // 2])

    assert get_error(response) == (422, "unreadable_image")


@pytest.mark.parametrize(
    "content", [b"", b"%PDF-1.7", encode_image(BLANK_IMAGE, "GIF")], ids=["empty", "pdf", "gif"]
)
async def test_refuses_other_formats(device, content):
    assert get_error(await upload_image(device, content)) == (415, "unsupported_image")


async def test_refuses_an_image_over_4_mb(device):
    content = encode_image(BLANK_IMAGE).ljust(MAX_IMAGE_BYTES + 1)

    assert get_error(await upload_image(device, content)) == (413, "image_too_large")


async def test_refuses_over_25_megapixels_from_the_header_alone(device):
    header = encode_image(Image.new("1", (5001, 5000)), "PNG")[:100]

    assert get_error(await upload_image(device, header)) == (413, "image_too_large")


async def test_the_largest_upload_stays_in_memory(device, monkeypatch):
    write_to_disk = Mock()
    monkeypatch.setattr(SpooledTemporaryFile, "rollover", write_to_disk)

    response = await upload_image(device, encode_image(draw_list(ENTRIES)).ljust(MAX_IMAGE_BYTES))

    assert (response.status_code, write_to_disk.call_count) == (200, 0)


def test_the_server_refuses_to_start_without_language_data(settings, tmp_path):
    with pytest.raises(ValueError, match="TESSDATA_PREFIX"):
        create_timetable_reader(settings.model_copy(update={"tessdata_prefix": str(tmp_path)}))
