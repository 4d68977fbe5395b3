"""Finds the time range that each row of a list prints."""

import re
from dataclasses import dataclass

from lusoma.scan.builtin.content.codes import find_codes
from lusoma.scan.builtin.geometry import Box, Direction, Span
from lusoma.scan.builtin.layout.axis_labels import AxisLabels
from lusoma.scan.builtin.layout.clock_times import (
    TimeRange,
    extract_time_range,
    parse_times,
    resolve_range,
)
from lusoma.scan.builtin.layout.sheet import Sheet
from lusoma.scan.builtin.text import TextLine, enclose_lines

# A line with this many words in lower case is a sentence of a notice.
MIN_PROSE_WORD_COUNT = 4


@dataclass(frozen=True)
class PrintedRange:
    time: TimeRange
    box: Box
    text: str


def find_printed_ranges(sheet: Sheet, labels: AxisLabels) -> list[PrintedRange]:
    """Return the first time range of each row, top to bottom."""
    candidates = []
    for label in max(labels.time_runs[Direction.VERTICAL], key=len, default=[]):
        parsed = (times for text in label.readings if len(times := parse_times(text)) > 1)
        if time := next(filter(None, (resolve_range(*times[:2]) for times in parsed)), None):
            candidates.append(PrintedRange(time, label.box, label.readings[0]))
    for line in sheet.lines:
        lines = [line, *_find_wrapped_end(sheet, line)]
        text = " ".join(part.text for part in lines)
        is_prose = len(re.findall(r"\b[a-z]{2,}\b(?<![ap]m)", text)) >= MIN_PROSE_WORD_COUNT
        if (time := extract_time_range(text)[0]) and (find_codes(text) or not is_prose):
            candidate = PrintedRange(time, enclose_lines(lines), text)
            if len(lines) > 1:
                # It precedes the labels, which pair its end with the end of another range.
                candidates.insert(0, candidate)
            else:
                candidates.append(candidate)
    ranges: list[PrintedRange] = []
    for candidate in candidates:
        if not any(candidate.box.y.is_aligned_with(other.box.y) for other in ranges):
            ranges.append(candidate)
    return sorted(ranges, key=lambda item: item.box.y.center)


def _find_wrapped_end(sheet: Sheet, line: TextLine) -> list[TextLine]:
    """Return the line under "Tuesday 1:00PM -", which holds the end of the range."""
    if not re.search(r"(?i)(:\d\d|[ap]m) ?[-–—]$", line.text):
        return []
    below = Box(line.box.x, Span(line.box.y.high, line.box.y.high + 2 * line.box.y.length))
    return [other for other in sheet.lines if below.contains_center(other.box)]
