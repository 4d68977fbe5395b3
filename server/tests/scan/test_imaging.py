import numpy as np
import pytest
from PIL import Image, ImageDraw, ImageFont

from dev.services import find_tessdata_directory
from lusoma.scan.builtin.geometry import Box, Span
from lusoma.scan.builtin.imaging.components import find_components, list_boxes
from lusoma.scan.builtin.imaging.morphology import apply_opening, apply_row_opening
from lusoma.scan.builtin.imaging.page import segment_page
from lusoma.scan.builtin.imaging.recognition import TextRecognizer
from lusoma.scan.builtin.imaging.repeats import find_originals
from lusoma.scan.builtin.imaging.straighten import estimate_homography
from lusoma.scan.builtin.imaging.survey import survey_text
from lusoma.scan.builtin.layout.time_labels import resembles_time
from lusoma.scan.builtin.text import Word
from tests.scan.layouts import RULED, UNRULED, draw_list, generate_entries

GLYPH_HEIGHT = 17


@pytest.fixture(scope="module")
def recognizer():
    return TextRecognizer(tessdata_directory=find_tessdata_directory(), thread_count=1)


def segment_cells(*cells):
    """Segment a ruled row of `cells`, each a text with its colour and the colour of its fill."""
    image = Image.new("RGB", (700, 200), "white")
    draw = ImageDraw.Draw(image)
    for index, (text, color, fill) in enumerate(cells):
        left = 40 + 124 * index
        draw.rectangle((left, 60, left + 125, 130), fill, "black", width=2)
        draw.text((left + 62, 95), text, color, ImageFont.load_default(24), "mm")
    return segment_page(np.asarray(image), GLYPH_HEIGHT)


def segment_texts(*texts):
    return segment_cells(*((text, "black", "white") for text in texts))


def read_lines(recognizer, page):
    return recognizer.read_lines(page.lines, probes=page.probes, is_time=resembles_time)


def read_probed_line(recognizer, printed_text, *, probe_text, probe_confidence):
    page = segment_texts(printed_text)
    box = page.lines[0].box
    page.probes[box] = (Word(probe_text, box.x, probe_confidence),)
    return read_lines(recognizer, page)[0]


def draw_gray_list(style=RULED):
    return draw_list(generate_entries(seed=1), style).convert("L")


@pytest.mark.parametrize("style", [RULED, UNRULED])
def test_estimates_the_tilt_of_a_sheet(style):
    tilted = draw_gray_list(style).rotate(6, Image.Resampling.BICUBIC, expand=True, fillcolor=255)

    homography = estimate_homography(np.asarray(tilted))

    assert np.degrees(np.arctan2(homography[1, 0], homography[0, 0])) == pytest.approx(6, abs=1)


def test_leaves_a_straight_sheet_unwarped():
    assert np.array_equal(estimate_homography(np.asarray(draw_gray_list())), np.eye(3))


@pytest.mark.parametrize("shape", [(600, 800), (1, 1), (1, 4000)])
def test_leaves_a_blank_image_unwarped(shape):
    assert np.array_equal(estimate_homography(np.full(shape, 255, np.uint8)), np.eye(3))


@pytest.mark.parametrize(("quarter_turns", "expected"), [(0, False), (1, True)])
def test_detects_sideways_text(quarter_turns, expected):
    gray = np.rot90(np.asarray(draw_gray_list()), quarter_turns)

    assert survey_text(gray).is_sideways is expected


def test_empty_rows_separate_components():
    mask = np.zeros((20, 10), np.uint8)
    mask[3:5, 2:6] = mask[12:15, 2:6] = 1

    boxes = list_boxes(find_components(mask).bounds)

    assert boxes == [Box(Span(2, 6), Span(3, 5)), Box(Span(2, 6), Span(12, 15))]


def test_a_component_does_not_wrap_around_the_edge_of_the_image():
    mask = np.zeros((2, 10), np.uint8)
    mask[0, 7:] = mask[1, :2] = 1

    assert sorted(find_components(mask).areas) == [2, 3]


@pytest.mark.parametrize("width", [3, 30.4, 81])
def test_row_opening_equals_the_general_opening(width):
    mask = np.uint8(np.random.default_rng(1).random((300, 203)) > 4 / (width + 4))

    assert np.array_equal(apply_row_opening(mask, width), apply_opening(mask, width, 1))


def test_a_rule_divides_neighbouring_text(recognizer):
    lines = read_lines(recognizer, segment_texts("BSE 4202", "MTH 2203"))

    assert [line.text for line in lines] == ["BSE 4202", "MTH 2203"]


def test_reads_light_and_dark_text_side_by_side(recognizer):
    page = segment_cells(("Monday", "white", "navy"), ("Physics", "black", "gold"))

    assert [line.text for line in read_lines(recognizer, page)] == ["Monday", "Physics"]


def test_a_reliable_probe_is_not_read_again(recognizer):
    line = read_probed_line(recognizer, "Physics", probe_text="Probed", probe_confidence=95)

    assert line.text == "Probed"


def test_a_doubtful_probe_is_read_again(recognizer):
    line = read_probed_line(recognizer, "Physics", probe_text="Probed", probe_confidence=60)

    assert line.text == "Physics"


def test_only_an_identical_line_reuses_a_reading():
    page = segment_texts("BSE 4206", "BSE 4208", "BSE 4206")

    assert find_originals(page.lines) == [0, 1, 0]


def test_the_moire_pattern_of_a_screen_is_no_separator():
    pixels = np.full((300, 700, 3), 240, np.uint8)
    pixels[80:200:6, 100:400] = 225

    assert not segment_page(pixels, GLYPH_HEIGHT).separators.horizontal.any()


def test_finds_a_rotated_word_that_is_smaller_than_the_other_text():
    image = Image.new("RGB", (300, 200), "white")
    ImageDraw.Draw(image).text((150, 100), "FRIDAY", "black", ImageFont.load_default(15), "mm")

    page = segment_page(np.asarray(image.rotate(90, expand=True)), GLYPH_HEIGHT)

    assert sum(line.is_vertical for line in page.lines) == 1
