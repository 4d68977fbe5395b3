import asyncio
import threading

import numpy as np
import pytest
from PIL import Image, ImageDraw, ImageFont

from lusoma.scan.builtin import reader
from tests.scan.distortions import cast_shadow, photograph_sheet, recompress_image, tilt_sheet
from tests.scan.layouts import (
    DARK,
    FAINT,
    RULED,
    UNRULED,
    draw_calendar,
    draw_days_as_columns,
    draw_days_as_rows,
    draw_list,
    draw_repeated_hours,
    generate_entries,
)
from tests.scan.uploads import BLANK_IMAGE


@pytest.mark.parametrize(
    ("draw_sheet", "style", "seed"),
    [
        (draw_days_as_rows, RULED, 1),
        (draw_days_as_columns, RULED, 2),
        (draw_repeated_hours, FAINT, 3),
        (draw_repeated_hours, UNRULED, 4),
        (draw_calendar, UNRULED, 5),
        (draw_calendar, DARK, 6),
        (draw_list, RULED, 7),
        (draw_list, UNRULED, 8),
    ],
)
async def test_reads_every_field_of_a_layout(builtin_reader, draw_sheet, style, seed):
    entries = generate_entries(seed)

    assert await builtin_reader.read_entries(draw_sheet(entries, style)) == entries


@pytest.mark.parametrize("distort_image", [tilt_sheet, cast_shadow, photograph_sheet])
async def test_reads_a_distorted_sheet(builtin_reader, distort_image):
    entries = generate_entries(seed=9)
    photo = distort_image(draw_days_as_rows(entries), seed=9)

    assert await builtin_reader.read_entries(photo) == entries


async def test_reads_a_photo_that_a_messenger_recompressed(builtin_reader):
    entries = generate_entries(seed=10)
    photo = recompress_image(photograph_sheet(draw_days_as_columns(entries), seed=10))

    assert await builtin_reader.read_entries(photo) == entries


@pytest.mark.parametrize("degrees", [90, 180, 270])
async def test_reads_a_rotated_sheet(builtin_reader, degrees):
    entries = generate_entries(seed=11)
    image = draw_days_as_columns(entries).rotate(degrees, expand=True)

    assert await builtin_reader.read_entries(image) == entries


async def test_reads_black_text_on_a_transparent_background(builtin_reader):
    entries = generate_entries(seed=12)
    sheet = draw_list(entries).convert("L")
    image = Image.new("RGB", sheet.size, "black")
    image.putalpha(sheet.point(lambda level: 255 - level))

    assert await builtin_reader.read_entries(image) == entries


@pytest.mark.parametrize("size", [(1, 1), (3000, 1), (2, 3000), (800, 600)])
async def test_a_blank_image_has_no_entries(builtin_reader, size):
    assert await builtin_reader.read_entries(Image.new("RGB", size, "white")) == []


async def test_noise_has_no_entries(builtin_reader):
    pixels = np.random.default_rng(1).integers(0, 256, (900, 1200, 3), np.uint8)

    assert await builtin_reader.read_entries(Image.fromarray(pixels)) == []


async def test_an_empty_timetable_has_no_entries(builtin_reader):
    assert await builtin_reader.read_entries(draw_days_as_rows([])) == []


async def test_a_notice_that_mentions_a_day_and_a_time_has_no_entries(builtin_reader):
    image = Image.new("RGB", (900, 300), "white")
    text = "Dear students,\nThe library is closed on Monday 8:00-10:00 for repairs.\nThe Librarian"
    ImageDraw.Draw(image).text((40, 60), text, "black", ImageFont.load_default(26), spacing=16)

    assert await builtin_reader.read_entries(image) == []


async def test_scans_run_on_a_bounded_number_of_other_threads(builtin_reader, monkeypatch):
    threads = set()
    barrier = threading.Barrier(reader.MAX_CONCURRENT_SCANS, timeout=30)

    def record_thread(*_):
        threads.add(threading.current_thread())
        barrier.wait()

    monkeypatch.setattr(reader, "transcribe_image", record_thread)

    await asyncio.gather(*(builtin_reader.read_entries(BLANK_IMAGE.copy()) for _ in range(8)))

    assert len(threads - {threading.current_thread()}) == reader.MAX_CONCURRENT_SCANS
