"""Seeded timetables, and pictures of them in the layouts that the reader supports."""

import random
from dataclasses import dataclass

from PIL import Image, ImageDraw, ImageFont

from lusoma.scan.schemas import ScannedEntry

DAY_NAMES = ("Monday", "Tuesday", "Wednesday", "Thursday", "Friday")
HOURS = range(8, 17)
LUNCH_HOUR = 13
COURSES = (
    ("CSC1100", "Computer Literacy"),
    ("BSE 4202", "Software Security"),
    ("MTH 2203", "Numerical Analysis"),
    ("BPCD1102", "Public Policy"),
    ("STA 1204", "Probability Theory"),
    ("ECO 3107", "Labour Economics"),
    ("PHY 2106", "Electromagnetism"),
    ("LAW 1208", "Law of Contract"),
)
LECTURERS = ("Dr. Okello", "Ms. Nakato", "Prof. Mugisha", "Mr. Wasswa", "Dr. Atim")
ROOMS = ("LLT 2A", "LLT 3B", "Lab 4", "Room 12", "Main Hall")
FONT_SIZE = 22
MARGIN = 60
HEADER_HEIGHT = 64


@dataclass(frozen=True)
class Style:
    background: str = "white"
    text: str = "black"
    rule: str | None = "black"
    block: str | None = None


RULED = Style()
FAINT = Style(background="#f2f2f2", rule="#e2e2e6")
UNRULED = Style(rule=None)
DARK = Style(background="#15171c", text="#f0f0f0", rule="#33363d", block="#274a8f")


def generate_entries(seed, count=6):
    """Return `count` classes of two or three hours that do not overlap, in order of time."""
    generator = random.Random(seed)
    slots = [(day, *hours) for day in range(1, 6) for hours in ((8, 10), (10, 13), (14, 16))]
    return [
        ScannedEntry(
            course_code=code,
            course_name=name,
            lecturer=generator.choice(LECTURERS),
            room=generator.choice(ROOMS),
            weekday=weekday,
            start=f"{start:02}:00",
            end=f"{end:02}:00",
        )
        for (weekday, start, end), (code, name) in zip(
            sorted(generator.sample(slots, count)), generator.sample(COURSES, count), strict=True
        )
    ]


def draw_days_as_columns(entries, style=RULED):
    """Draw hourly rows in which a class is one merged cell."""
    table = _create_week_table(style, [f"{hour:02}:00 - {hour + 1:02}:00" for hour in HOURS])
    table.draw_cell(1, _get_index(LUNCH_HOUR), ["LUNCH BREAK"], column_count=len(DAY_NAMES))
    for entry in entries:
        rows = _get_indexes(entry)
        table.draw_cell(entry.weekday, rows.start, _describe_class(entry), row_count=len(rows))
    return table.image


def draw_repeated_hours(entries, style=RULED):
    """Draw hourly rows that repeat a class, under its student group, in each of its hours."""
    labels = [f"{hour:02}:00 -\n{hour + 1:02}:00" for hour in HOURS]
    table = _create_week_table(style, labels, row_height=190)
    for entry in entries:
        for row in _get_indexes(entry):
            table.draw_cell(entry.weekday, row, ["CS-2", *_describe_class(entry)])
    return table.image


def draw_calendar(entries, style=RULED):
    """Draw a calendar's week, which labels only the hours and prints times in its blocks."""
    table = _create_week_table(style, [_format_hour(hour, minutes="") for hour in HOURS])
    for entry in entries:
        rows = _get_indexes(entry)
        times = " to ".join(_format_hour(int(time[:2])) for time in (entry.start, entry.end))
        table.draw_cell(
            entry.weekday, rows.start, [*_describe_class(entry), times], row_count=len(rows)
        )
    return table.image


def draw_days_as_rows(entries, style=RULED):
    """Draw hourly columns whose labels use the 12-hour clock without am or pm."""
    table = _Table([150] * (len(HOURS) + 1), [HEADER_HEIGHT] + [140] * len(DAY_NAMES), style)
    for hour in HOURS:
        label = f"{hour % 12 or 12}.00-{(hour + 1) % 12 or 12}.00"
        table.draw_cell(_get_index(hour), 0, [label])
    for weekday, name in enumerate(DAY_NAMES, start=1):
        table.draw_cell(0, weekday, [name[:3].upper()])
    table.draw_cell(_get_index(LUNCH_HOUR), 1, list("LUNCH"), row_count=len(DAY_NAMES))
    for entry in entries:
        columns = _get_indexes(entry)
        table.draw_cell(
            columns.start, entry.weekday, _describe_class(entry), column_count=len(columns)
        )
    return table.image


def draw_list(entries, style=RULED):
    rows = [("Day", "Time", "Code", "Course unit", "Venue", "Lecturer")] + [
        (DAY_NAMES[entry.weekday - 1], f"{entry.start}-{entry.end}", *_describe_class(entry))
        for entry in entries
    ]
    table = _Table([170, 190, 170, 280, 160, 200], [HEADER_HEIGHT] * len(rows), style)
    for row, texts in enumerate(rows):
        for column, text in enumerate(texts):
            table.draw_cell(column, row, [text])
    return table.image


class _Table:
    def __init__(self, column_widths, row_heights, style):
        self._column_widths, self._row_heights, self._style = column_widths, row_heights, style
        size = (sum(column_widths) + 2 * MARGIN, sum(row_heights) + 3 * MARGIN)
        self.image = Image.new("RGB", size, style.background)
        self._draw = ImageDraw.Draw(self.image)
        self._font = ImageFont.load_default(FONT_SIZE)
        title = "Makerere University: Teaching Timetable, Semester II"
        self._draw.text((MARGIN, MARGIN), title, style.text, ImageFont.load_default(30))
        for column in range(len(column_widths)):
            for row in range(len(row_heights)):
                self.draw_cell(column, row, [])

    def draw_cell(self, column, row, lines, *, column_count=1, row_count=1):
        left = MARGIN + sum(self._column_widths[:column])
        right = MARGIN + sum(self._column_widths[: column + column_count])
        top = 2 * MARGIN + sum(self._row_heights[:row])
        bottom = 2 * MARGIN + sum(self._row_heights[: row + row_count])
        style = self._style
        fill = style.block if style.block and len(lines) > 2 else style.background
        self._draw.rectangle((left, top, right + 1, bottom + 1), fill, style.rule, width=2)
        center = ((left + right) / 2, (top + bottom) / 2)
        self._draw.multiline_text(
            center, "\n".join(lines), style.text, self._font, "mm", spacing=8, align="center"
        )


def _create_week_table(style, time_labels, row_height=84):
    row_heights = [HEADER_HEIGHT] + [row_height] * len(time_labels)
    table = _Table([190] + [260] * len(DAY_NAMES), row_heights, style)
    for weekday, name in enumerate(DAY_NAMES, start=1):
        table.draw_cell(weekday, 0, [name])
    for row, label in enumerate(time_labels, start=1):
        table.draw_cell(0, row, [label])
    return table


def _describe_class(entry):
    return [entry.course_code, entry.course_name, entry.room, entry.lecturer]


def _get_index(hour):
    return hour - HOURS.start + 1


def _get_indexes(entry):
    return range(_get_index(int(entry.start[:2])), _get_index(int(entry.end[:2])))


def _format_hour(hour, minutes=":00"):
    return f"{hour % 12 or 12}{minutes}{'am' if hour < 12 else 'pm'}"
