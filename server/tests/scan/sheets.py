"""Builds recognised sheets from text, so that layout and content are tested without Tesseract."""

import numpy as np

from lusoma.scan.builtin.geometry import Box, Span
from lusoma.scan.builtin.imaging.separators import Separators
from lusoma.scan.builtin.interpretation import interpret_sheet
from lusoma.scan.builtin.layout.clock_times import format_time
from lusoma.scan.builtin.layout.sheet import Sheet
from lusoma.scan.builtin.text import TextLine, Word

CELL_WIDTH = 400
CELL_HEIGHT = 200
CHARACTER_WIDTH = 10
LINE_HEIGHT = 20
LINE_PITCH = 28
PADDING = 12
# The text of a cell that is merged with its neighbour.
MERGE_LEFT = "<"
MERGE_UP = "^"


def build_line(text, left=0, top=0):
    words, position = [], left
    for word in text.split():
        words.append(Word(word, Span(position, position + len(word) * CHARACTER_WIDTH), 95))
        position += (len(word) + 1) * CHARACTER_WIDTH
    box = Box(Span(left, words[-1].x.high), Span(top, top + LINE_HEIGHT))
    return TextLine(tuple(words), box, stroke_width=2)


def build_sheet(rows, *, is_ruled=True, notes=()):
    """Lay out `rows` of cell texts from the top left, with the lines of `notes` below them."""
    height, width = (len(rows) + 1) * CELL_HEIGHT, len(rows[0]) * CELL_WIDTH + PADDING
    horizontal, vertical = np.zeros((2, height, width), np.uint8)
    lines = []
    for row, texts in enumerate([*rows, ["\n".join(notes)] + [""] * (len(rows[0]) - 1)]):
        for column, text in enumerate(texts):
            left, top = column * CELL_WIDTH, row * CELL_HEIGHT
            horizontal[top : top + 4, left : left + CELL_WIDTH] = is_ruled and text != MERGE_UP
            has_left_rule = is_ruled and text != MERGE_LEFT and row < len(rows)
            vertical[top : top + CELL_HEIGHT, left : left + 4] = has_left_rule
            if text not in (MERGE_LEFT, MERGE_UP):
                lines += [
                    build_line(line, left + PADDING, top + PADDING + index * LINE_PITCH)
                    for index, line in enumerate(text.splitlines())
                ]
    return Sheet(
        lines, Separators(horizontal, vertical), np.full((height, width, 3), 255, np.uint8)
    )


def read_slots(rows, **options):
    """Return each class of the table `rows` in the form "1 08:00-10:00 CSC1100"."""
    return [
        f"{item.weekday} {format_range(item.time)} {item.course.label}"
        for item in interpret_sheet(build_sheet(rows, **options))
    ]


def read_courses(*cell_texts, notes=()):
    """Return the courses of a timetable that has each of `cell_texts` on another day."""
    days = ("Monday", "Tuesday", "Wednesday", "Thursday", "Friday")
    texts = [*cell_texts, *[""] * len(days)]
    rows = [["", "8:00-10:00", "10:00-12:00"]]
    rows += [[day, text, "Lunch"] for day, text in zip(days, texts, strict=False)]
    return [meeting.course for meeting in interpret_sheet(build_sheet(rows, notes=notes))]


def format_range(time_range):
    return "-".join(map(format_time, time_range))
