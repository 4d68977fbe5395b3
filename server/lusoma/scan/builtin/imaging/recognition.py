"""Reads cropped text lines with Tesseract."""

import re
import threading
from collections.abc import Callable, Iterable, Mapping, Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, replace
from typing import cast

import cv2
import numpy as np
from tesserocr import PSM, RIL, PyTessBaseAPI, iterate_level

from lusoma.scan.builtin.geometry import Box, Span
from lusoma.scan.builtin.imaging.morphology import Pixels, as_pixels, scale_image
from lusoma.scan.builtin.imaging.repeats import find_originals
from lusoma.scan.builtin.imaging.segmentation import LineImage
from lusoma.scan.builtin.imaging.typeface import measure_stroke_width, restore_capitals
from lusoma.scan.builtin.text import RELIABLE_CONFIDENCE, TextLine, Word, compute_confidence

Reading = tuple[Word, ...]

# tesserocr's stubs give its enumeration members no type.
SINGLE_LINE = cast(PSM, PSM.SINGLE_LINE)
RAW_LINE = cast(PSM, PSM.RAW_LINE)
WORD_LEVEL = cast(RIL, RIL.WORD)

# In pixels. Tesseract reads a wide border at the ends of a line as punctuation.
HORIZONTAL_BORDER = 1
# The share of a line that its words span, allowing for punctuation that was dropped.
MIN_COVERAGE = 0.7
# Two readings below this confidence are of a picture, and a third would be no better.
MIN_LEGIBLE_CONFIDENCE = 45
# Aspects are line lengths in line heights. Long lines cost the most to read again, and are mostly
# titles and notes rather than codes or times.
MAX_THIRD_PASS_ASPECT = 12
# Above this aspect, a first reading is accepted from this confidence.
LONG_LINE_ASPECT = 20
LONG_LINE_CONFIDENCE = 70
TIME_CHARACTERS = "0123456789:.- AMPampto"

_CLOCK_TIME_PATTERN = re.compile(r"\d[:.]\d\d")


@dataclass(frozen=True)
class RecognitionPass:
    line_height: int
    segmentation_mode: PSM
    sharpening: float = 0.0
    whitelist: str = ""
    vertical_border: int = 7


# Raw mode skips layout analysis and scales the border with the line, so the first pass, whose
# border is widest in proportion, gives the network the fewest columns to read.
TEXT_PASSES = (
    RecognitionPass(30, RAW_LINE, sharpening=0.9, vertical_border=11),
    RecognitionPass(34, SINGLE_LINE, sharpening=0.4),
    RecognitionPass(23, SINGLE_LINE, sharpening=1.6),
)
TIME_PASSES = (
    RecognitionPass(40, SINGLE_LINE, sharpening=2.0, whitelist=TIME_CHARACTERS),
    RecognitionPass(22, RAW_LINE, sharpening=0.9, whitelist=TIME_CHARACTERS),
)


class TextRecognizer:
    """A pool of threads that each own a Tesseract engine, because an engine is not thread-safe."""

    def __init__(self, *, tessdata_directory: str, thread_count: int) -> None:
        self._tessdata_directory = tessdata_directory
        self._thread_state = threading.local()
        self._executor = ThreadPoolExecutor(thread_count, "tesseract", self._create_engine)

    def read_lines(
        self,
        images: Sequence[LineImage],
        *,
        probes: Mapping[Box, Reading],
        is_time: Callable[[str], bool],
    ) -> list[TextLine]:
        """Return one line for each of `images`; an unreadable one has no words.

        A line whose box is in `probes` skips the first pass. A doubtful line whose text satisfies
        `is_time` gets further alternatives, limited to the characters of times.
        """

        def read_line(image: LineImage) -> TextLine:
            line = self._read_text(image, probes)
            if line.is_reliable or not is_time(line.text) or _is_confirmed_time(line):
                return line
            times = (_join_words(self._recognize(image, step)) for step in TIME_PASSES)
            return replace(line, alternatives=(*line.alternatives, *times))

        originals = find_originals(images)
        # Longest first, so that no thread is left with a long line while the others are idle.
        queue = sorted(set(originals), key=lambda index: -_measure_aspect(images[index]))
        readings = {index: self._executor.submit(read_line, images[index]) for index in queue}
        return [
            readings[index].result().move_to(image.box)
            for index, image in zip(originals, images, strict=True)
        ]

    def probe_lines(self, images: Sequence[LineImage], *, quarter_turns: int) -> dict[Box, Reading]:
        """Return the first-pass reading of each of `images` after `quarter_turns` anticlockwise."""

        def probe_line(image: LineImage) -> tuple[Box, Reading]:
            return image.box, self._recognize(_rotate(image, quarter_turns), TEXT_PASSES[0])

        return dict(self._executor.map(probe_line, images))

    def _create_engine(self) -> None:
        self._thread_state.engine = PyTessBaseAPI(
            path=self._tessdata_directory, variables={"tessedit_do_invert": "0"}
        )

    def _read_text(self, image: LineImage, probes: Mapping[Box, Reading]) -> TextLine:
        if image.is_vertical:
            return self._read_rotated_line(image)
        readings = [probes.get(image.box) or self._recognize(image, TEXT_PASSES[0])]
        for step in TEXT_PASSES[1:]:
            if _is_settled(readings, image):
                break
            readings.append(self._recognize(image, step))
        best, *others = sorted(
            readings, key=lambda words: -_measure_support(words, readings, image)
        )
        if best:
            width = best[0].x.high - image.crop_box.x.low if len(best) > 1 else None
            text = restore_capitals(best[0].text, image.ink[:, :width])
            best = (replace(best[0], text=text), *best[1:])
        alternatives = tuple(map(_join_words, others))
        return TextLine(best, image.box, measure_stroke_width(image.ink), alternatives)

    def _read_rotated_line(self, image: LineImage) -> TextLine:
        best: Reading = ()
        for step in TEXT_PASSES[:2]:
            readings = (self._recognize(_rotate(image, turns), step) for turns in (1, 3))
            best = max(best, *readings, key=compute_confidence)
            if compute_confidence(best) >= RELIABLE_CONFIDENCE:
                break
        words = (replace(word, x=image.box.x) for word in best)
        return TextLine(tuple(words), image.box, measure_stroke_width(image.ink))

    def _recognize(self, image: LineImage, step: RecognitionPass) -> Reading:
        scale = step.line_height / image.ink.shape[0]
        pixels = _render_line(scale_image(image.ink, scale), step)
        height, width = pixels.shape
        engine = self._thread_state.engine
        engine.SetPageSegMode(step.segmentation_mode)
        engine.SetVariable("tessedit_char_whitelist", step.whitelist)
        engine.SetImageBytes(pixels.tobytes(), width, height, 1, width)
        engine.Recognize()
        words = []
        for result in iterate_level(engine.GetIterator(), WORD_LEVEL):
            if result.Empty(WORD_LEVEL) or not (text := result.GetUTF8Text(WORD_LEVEL).strip()):
                continue
            left, right = (
                image.crop_box.x.low + round((position - HORIZONTAL_BORDER) / scale)
                for position in result.BoundingBox(WORD_LEVEL)[::2]
            )
            words.append(Word(text, Span(left, right), result.Confidence(WORD_LEVEL)))
        return tuple(words)


def _score_reading(words: Reading, image: LineImage) -> float:
    """Return the confidence of `words`, halved when Tesseract skipped a part of the line."""
    is_complete = words and words[-1].x.high - words[0].x.low > MIN_COVERAGE * image.box.x.length
    return compute_confidence(words) / (1 if is_complete else 2)


def _measure_support(words: Reading, readings: list[Reading], image: LineImage) -> float:
    agreeing = (other for other in readings if _join_words(other) == _join_words(words))
    return _score_reading(words, image) + sum(_score_reading(other, image) for other in agreeing)


def _is_settled(readings: list[Reading], image: LineImage) -> bool:
    """Return whether `readings` are reliable or confirmed, or a further pass is futile."""
    scores = [_score_reading(words, image) for words in readings]
    aspect = _measure_aspect(image)
    if aspect > LONG_LINE_ASPECT and scores[0] >= LONG_LINE_CONFIDENCE:
        return True
    if len(readings) == 1:
        return scores[0] >= RELIABLE_CONFIDENCE
    are_equal = _are_equivalent(map(_join_words, readings))
    is_doubtful = MIN_LEGIBLE_CONFIDENCE <= max(scores) < RELIABLE_CONFIDENCE
    return are_equal or not is_doubtful or aspect > MAX_THIRD_PASS_ASPECT


def _is_confirmed_time(line: TextLine) -> bool:
    """Return whether several passes agree on `line`, and its text separates hours from minutes."""
    is_confirmed = bool(line.alternatives) and _are_equivalent((line.text, *line.alternatives))
    return is_confirmed and bool(_CLOCK_TIME_PATTERN.search(line.text))


def _are_equivalent(texts: Iterable[str]) -> bool:
    """Return whether `texts` differ only in punctuation and spaces."""
    return len({re.sub(r"\W", "", text) for text in texts}) == 1


def _measure_aspect(image: LineImage) -> float:
    """Return the length of the line in line heights, to which recognition time is proportional."""
    width, height = image.box.x.length, image.box.y.length
    return height / width if image.is_vertical else width / height


def _rotate(image: LineImage, quarter_turns: int) -> LineImage:
    return replace(image, ink=np.ascontiguousarray(np.rot90(image.ink, quarter_turns)))


def _join_words(words: Reading) -> str:
    return " ".join(word.text for word in words)


def _render_line(ink: Pixels, step: RecognitionPass) -> Pixels:
    """Return `ink` as sharpened black text on white, with a border and without an underline."""
    values = ink.astype(np.float32)
    values += step.sharpening * (values - cv2.GaussianBlur(values, (0, 0), step.line_height / 9))
    levels = np.sort(values, axis=None)
    background, foreground = max(levels[len(levels) // 3], 0), levels[-len(levels) // 50]
    darkness = np.clip((values - background) / max(foreground - background, 1), 0, 1)
    lower_rows = darkness[-len(darkness) // 4 :]
    lower_rows[(lower_rows > 0.4).mean(axis=1) > 0.88] = 0
    border = (step.vertical_border, step.vertical_border, HORIZONTAL_BORDER, HORIZONTAL_BORDER)
    pixels = as_pixels(255 - 255 * darkness)
    return as_pixels(cv2.copyMakeBorder(pixels, *border, cv2.BORDER_CONSTANT, value=255))
