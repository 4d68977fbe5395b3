"""Turns an image into a sheet of recognised text lines."""

from dataclasses import replace

from lusoma.scan.builtin.imaging.morphology import Pixels
from lusoma.scan.builtin.imaging.page import prepare_page
from lusoma.scan.builtin.imaging.recognition import TextRecognizer
from lusoma.scan.builtin.layout.sheet import Sheet
from lusoma.scan.builtin.layout.time_labels import resembles_time


def transcribe_image(color: Pixels, recognizer: TextRecognizer) -> Sheet | None:
    """Return the text and the separators of the RGB image `color`, or None if it has no text."""
    page = prepare_page(color, recognizer)
    if page is None:
        return None
    lines = recognizer.read_lines(page.lines)
    doubtful_times = [
        index
        for index, line in enumerate(lines)
        if resembles_time(line.text) and not line.is_reliable
    ]
    rereadings = recognizer.read_times([page.lines[index] for index in doubtful_times])
    for index, readings in zip(doubtful_times, rereadings, strict=True):
        lines[index] = replace(lines[index], alternatives=lines[index].alternatives + readings)
    lines = [line for line in lines if any(map(str.isalnum, line.text))]
    return Sheet(lines, page.separators, page.color) if lines else None
