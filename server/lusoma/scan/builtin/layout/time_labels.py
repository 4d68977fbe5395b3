"""Finds the lines that print times, and groups them into the labels of an axis."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import pairwise
from statistics import median

from lusoma.scan.builtin.geometry import Box, Direction, Span, enclose_spans, group_connected
from lusoma.scan.builtin.layout.clock_times import parse_times, remove_times
from lusoma.scan.builtin.layout.sheet import Sheet
from lusoma.scan.builtin.text import TextLine, enclose_lines, sort_lines

# Letters that may remain in a label besides its times, as misread marks do.
MAX_STRAY_LETTER_COUNT = 3
# In line heights: the two times of a label may have a line that reads "to" between them.
MAX_LABEL_LINE_GAP = 3.4

_LABEL_WORD_PATTERN = re.compile(
    r"to|from|[ap]\.?m|noon|hrs|hour|period|slot|lecture|session|time|break|lunch|recess|tea"
    r"|morning|afternoon|evening|till|lesson",
    re.IGNORECASE,
)
_DATE_PATTERN = re.compile(
    r"\b\d\d?([-/])\d\d?\1(20)?\d\d\b(?![-:.])|\b\d\d?\.\d\d?\.20\d\d\b|\b20\d\d[-/](20)?2\d"
)


@dataclass(frozen=True)
class TimeLabel:
    lines: list[TextLine]

    @property
    def box(self) -> Box:
        return enclose_lines(self.lines)

    @property
    def readings(self) -> list[str]:
        """The label's text according to each recognition pass."""
        options = [(line.text, *line.alternatives) for line in sort_lines(self.lines)]
        return [
            " ".join(texts[index % len(texts)] for texts in options)
            for index in range(max(map(len, options)))
        ]

    @property
    def is_range(self) -> bool:
        return any(len(parse_times(text)) > 1 for text in self.readings)


def resembles_time(text: str) -> bool:
    """Return whether `text` is mostly digits or a time, so that it could be a misread label."""
    remainder = _LABEL_WORD_PATTERN.sub("", remove_times(text))
    has_digits = sum(map(str.isdigit, text)) > 2 or bool(parse_times(text))
    is_code = re.search(r"[A-Z]{2}[ -]?\d{3}", _LABEL_WORD_PATTERN.sub("", text))
    is_date = _DATE_PATTERN.search(text)
    return (
        has_digits
        and not (is_code or is_date)
        and sum(map(str.isalpha, remainder)) <= MAX_STRAY_LETTER_COUNT
    )


def is_time_line(line: TextLine) -> bool:
    return resembles_time(line.text) and any(map(parse_times, (line.text, *line.alternatives)))


def find_label_runs(
    sheet: Sheet, time_lines: list[TextLine], direction: Direction
) -> list[list[TimeLabel]]:
    """Return each row, or each column, of time labels, ordered along `direction`."""
    across = direction.perpendicular

    def share_run(first: TextLine, second: TextLine) -> bool:
        is_aligned = first.box.get_span(across).is_aligned_with(second.box.get_span(across))
        if direction is Direction.HORIZONTAL:
            return is_aligned or _share_header_row(sheet, first, second)
        return is_aligned or _are_adjacent_ends(sheet, first, second)

    def share_label(first: TextLine, second: TextLine) -> bool:
        is_aligned = first.box.get_span(direction).is_aligned_with(second.box.get_span(direction))
        return is_aligned or _is_divided_range(sheet, first, second)

    runs = []
    for lines in group_connected(time_lines, share_run):
        extent = enclose_spans(line.box.get_span(across) for line in lines)
        if len(lines) > 1:
            lines += _find_misread_lines(sheet, lines, extent, across)
        groups = group_connected(lines, share_label)
        labels = sorted(map(TimeLabel, groups), key=lambda item: item.box.get_span(direction).low)
        runs.append(labels if direction is Direction.HORIZONTAL else _pair_ends(sheet, labels))
    return runs + _find_bare_hours(sheet, direction)


def _find_bare_hours(sheet: Sheet, direction: Direction) -> list[list[TimeLabel]]:
    """Return the runs such as "8 9 10 11 12 1". Period numbers start at 1 instead."""
    across = direction.perpendicular
    numbers = [line for line in sheet.lines if re.fullmatch(r"\d\d?", line.text)]
    numbers.sort(key=lambda line: line.box.get_span(direction).low)
    runs = group_connected(
        numbers, lambda a, b: a.box.get_span(across).is_aligned_with(b.box.get_span(across))
    )
    return [
        [TimeLabel([replace(line, alternatives=(f"{line.text}:00",))]) for line in run]
        for run in runs
        if re.match(r"(\d+ ){1,4}10 11 12 \d", " ".join(line.text for line in run))
    ]


def _find_misread_lines(
    sheet: Sheet, lines: list[TextLine], extent: Span, across: Direction
) -> list[TextLine]:
    along = across.perpendicular
    min_digit_count = max(2, min(map(_count_digits, lines)) // 2 - 1)
    usual_width = median(line.box.x.length for line in lines)
    reach = enclose_lines(lines).get_span(along)
    reach = reach.expand(2.5 * reach.length / len(lines))
    return [
        line
        for line in sheet.lines
        if extent.contains(line.box.get_span(across).center)
        and reach.contains(line.box.get_span(across.perpendicular).center)
        and not line.is_reliable
        and (
            _count_digits(line) >= min_digit_count or 0.85 < line.box.x.length / usual_width < 1.15
        )
        and not any(
            line.box.get_span(along).is_aligned_with(other.box.get_span(along))
            and not _are_single_times(other)
            for other in lines
        )
        and not is_time_line(line)
    ]


def _count_digits(line: TextLine) -> int:
    return sum(map(str.isdigit, line.text))


def _are_single_times(*lines: TextLine) -> bool:
    return all(len(parse_times(line.text)) < 2 for line in lines)


def _share_header_row(sheet: Sheet, first: TextLine, second: TextLine) -> bool:
    """Return whether the lines are in one row whose labels wrap onto several lines."""
    gap = -first.box.y.measure_overlap(second.box.y) / max(first.box.y.length, second.box.y.length)
    if first.box.x.is_aligned_with(second.box.x):
        return gap < MAX_LABEL_LINE_GAP and _are_single_times(first, second)
    return gap < 2 and sheet.cell_boxes[first.box].y.contains(second.box.y.center)


def _is_divided_range(sheet: Sheet, first: TextLine, second: TextLine) -> bool:
    """Return whether the lines are a range that is split at its dash, and alone in its cell."""
    row = Box(sheet.cell_boxes[first.box].x, first.box.y)
    if not (row.contains_center(second.box) and _are_single_times(first, second)):
        return False
    has_dash = bool(re.search(r"[-–—]", first.text + second.text))
    return has_dash and {line for line in sheet.lines if row.contains_center(line.box)} == {
        first,
        second,
    }


def _are_adjacent_ends(sheet: Sheet, first: TextLine, second: TextLine) -> bool:
    """Return whether the lines are a start and an end in neighbouring columns."""
    if not (first.box.y.is_aligned_with(second.box.y) and _are_single_times(first, second)):
        return False
    outline = enclose_lines((first, second))
    between = (line for line in sheet.lines if outline.contains_center(line.box))
    is_near = outline.x.length < 3 * (first.box.x.length + second.box.x.length)
    return is_near and sum(len(line.text) > len("to") for line in between) == 2


def _pair_ends(sheet: Sheet, labels: Sequence[TimeLabel]) -> list[TimeLabel]:
    """Join each start in a column with the end that is printed below it."""
    gaps = [second.box.y.low - first.box.y.high for first, second in pairwise(labels)]
    paired: list[TimeLabel] = []
    index = 0
    while index < len(labels):
        label = labels[index]
        if index < len(gaps) and _are_single_times(*label.lines, *labels[index + 1].lines):
            following = labels[index + 1]
            cell = sheet.find_enclosure(label.box)
            cellmates = [other for other in labels if cell.contains_center(other.box)]
            is_nearest = 1.3 * gaps[index] < max(gaps[max(0, index - 1) : index + 2])
            is_open = re.search(r"(?i)([-–—]|to)$", label.readings[0])
            is_close = gaps[index] < MAX_LABEL_LINE_GAP * sheet.line_height
            is_pair = is_open or sum((is_close, is_nearest, len(cellmates) == 2)) > 1
            if following in cellmates and is_pair and len(label.lines) == 1:
                label = TimeLabel(label.lines + following.lines)
                index += 1
        paired.append(label)
        index += 1
    return paired
