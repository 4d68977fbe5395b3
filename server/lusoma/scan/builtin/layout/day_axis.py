"""Finds the row or the column of day labels."""

from dataclasses import dataclass
from itertools import pairwise
from statistics import median

from lusoma.scan.builtin.geometry import Box, Direction, enclose_boxes
from lusoma.scan.builtin.layout.sheet import Sheet
from lusoma.scan.builtin.layout.weekdays import (
    DAY_NAMES,
    measure_day_similarity,
    parse_day_label,
    parse_day_title,
    parse_weekday,
    shift_weekday,
)
from lusoma.scan.builtin.text import enclose_lines

# A misread label in the position of a missing day needs only this resemblance to its name.
MIN_EXPECTED_DAY_SIMILARITY = 50
WORKING_WEEK_INITIALS = ("mtwtf", "mtwrf")
FRIDAY = 5
# No day takes this many times the usual distance between two labels.
MAX_PITCH_RATIO = 4


@dataclass(frozen=True)
class DayLabel:
    weekday: int
    box: Box
    # False for a short or unreliable reading, which stray marks produce too.
    is_certain: bool = True


@dataclass(frozen=True)
class DayAxis:
    direction: Direction
    labels: list[DayLabel]

    @property
    def box(self) -> Box:
        return enclose_boxes(label.box for label in self.labels)


def find_day_labels(sheet: Sheet) -> list[DayLabel]:
    """Return the lines that name one day, and the cells that spell one downwards."""
    labels = []
    for line in sheet.lines:
        weekdays = next(filter(None, map(parse_day_label, (line.text, *line.alternatives))), [])
        letter_count = sum(map(str.isalpha, line.text))
        if len(weekdays) == 1:
            is_certain = letter_count > 4 or (letter_count > 2 and line.is_reliable)
            labels.append(DayLabel(weekdays[0], line.box, is_certain))
        elif weekday := parse_day_title(line.text):
            labels.append(DayLabel(weekday, line.box))
    for cell in sheet.group_cells([line for line in sheet.lines if len(line.text) == 1]):
        if len(cell.lines) > 2 and (weekday := parse_weekday(cell.text)):
            labels.append(DayLabel(weekday, enclose_lines(cell.lines)))
    return labels


def find_day_axes(sheet: Sheet, labels: list[DayLabel], direction: Direction) -> list[DayAxis]:
    """Return each run of `labels` along `direction`; a page may hold several tables."""
    remaining = labels
    if len(remaining) < 3:
        remaining = _find_initials(sheet, direction) or remaining
    runs: list[list[DayLabel]] = []
    while remaining:
        run = max(
            (_select_aligned(remaining, label.box, direction) for label in remaining), key=len
        )
        remaining = [label for label in remaining if label not in run]
        run = _discard_strays(run, direction)
        if (run and not runs) or len({label.weekday for label in run}) > 2:
            runs.append(run)
    runs.sort(key=lambda run: run[0].box.get_span(direction.perpendicular).low)
    return [DayAxis(direction, _restore_missing_labels(sheet, run, direction)) for run in runs]


def _select_aligned(labels: list[DayLabel], anchor: Box, direction: Direction) -> list[DayLabel]:
    across = direction.perpendicular
    aligned = [
        label
        for label in labels
        if label.box.get_span(across).is_aligned_with(anchor.get_span(across))
    ]
    return sorted(aligned, key=lambda label: label.box.get_span(direction).center)


def _discard_strays(labels: list[DayLabel], direction: Direction) -> list[DayLabel]:
    """Drop the labels that only happen to be in line with the axis, such as a date above it."""
    centers = [label.box.get_span(direction).center for label in labels]
    distances = [second - first for first, second in pairwise(centers)]
    members = set()
    for (first, second), distance in zip(pairwise(labels), distances, strict=True):
        day_count = (second.weekday - first.weekday) % len(DAY_NAMES)
        is_near = distance < MAX_PITCH_RATIO * median(distances) * max(day_count, 1)
        is_ascending = first.weekday % len(DAY_NAMES) <= second.weekday and day_count < FRIDAY
        is_regular = abs(distance / median(distances) - day_count) < 0.3 and len(labels) > 2
        are_certain = first.is_certain and second.is_certain
        if is_near and (day_count == 1 or (is_ascending and (are_certain or is_regular))):
            members |= {first, second}
    return [label for label in labels if label in members or (not members and label.is_certain)]


def _find_initials(sheet: Sheet, direction: Direction) -> list[DayLabel]:
    """Return the labels of an axis that reads "M T W T F"."""
    across = direction.perpendicular
    short_lines = [line for line in sheet.lines if len(line.text) <= 2]
    short_lines.sort(key=lambda line: line.box.get_span(direction).low)
    for monday in (line for line in short_lines if line.text == "M"):
        run = [
            line
            for line in short_lines[short_lines.index(monday) :]
            if line.box.get_span(across).is_aligned_with(monday.box.get_span(across))
        ]
        initials = "".join(line.text[0].lower() for line in run)
        if initials.startswith(WORKING_WEEK_INITIALS):
            day_count = FRIDAY + initials[FRIDAY:].startswith("s")
            return [DayLabel(day, line.box) for day, line in enumerate(run[:day_count], start=1)]
    return []


def _restore_missing_labels(
    sheet: Sheet, labels: list[DayLabel], direction: Direction
) -> list[DayLabel]:
    """Add the days that the order and the spacing of `labels` show to have been misread."""

    def get_center(label: DayLabel) -> int:
        return label.box.get_span(direction).center

    steps = [
        (first, day_count, (get_center(second) - get_center(first)) / day_count)
        for first, second in pairwise(labels)
        if 0 < (day_count := (second.weekday - first.weekday) % len(DAY_NAMES)) < FRIDAY
    ]
    if not steps:
        return labels
    restored = list(labels)
    for first, day_count, pitch in steps:
        for offset in range(1, day_count):
            if label := _find_misread_label(sheet, first, offset, pitch, direction):
                restored.append(label)
    pitch = median(pitch for _, _, pitch in steps)
    for outer, offset in ((labels[0], -1), (labels[-1], 1)):
        while label := _find_misread_label(sheet, outer, offset, pitch, direction):
            if label.weekday in {known.weekday for known in restored}:
                break
            restored.append(outer := label)
    return sorted(restored, key=get_center)


def _find_misread_label(
    sheet: Sheet, known: DayLabel, day_offset: int, pitch: float, direction: Direction
) -> DayLabel | None:
    """Return the line that stands where the label `day_offset` days after `known` belongs."""
    weekday = shift_weekday(known.weekday, day_offset)
    position = known.box.get_span(direction).center + day_offset * pitch
    across = direction.perpendicular
    known_span = known.box.get_span(across)
    header_edge = sheet.find_enclosure(known.box).get_span(across).high
    candidates = [
        line
        for line in sheet.lines
        if abs(line.box.get_span(direction).center - position) < 0.45 * pitch
        and line.box.get_span(across).is_aligned_with(known_span)
        and line.box.get_span(across).length < 2 * known_span.length
        and abs(sheet.cell_boxes[line.box].get_span(across).high - header_edge) < sheet.line_height
    ]
    for line in sorted(candidates, key=lambda line: -measure_day_similarity(line.text, weekday)):
        is_corner = any(word in line.text.lower() for word in ("time", "period", "date", "hour"))
        if is_corner or line.text.lower().startswith("day"):
            return None
        is_similar = measure_day_similarity(line.text, weekday) >= MIN_EXPECTED_DAY_SIMILARITY
        is_word = sum(map(str.isalpha, line.text)) > 1
        if (
            is_word
            and weekday <= FRIDAY + (day_offset > 0)
            and (is_similar or (weekday <= FRIDAY and not line.is_reliable))
        ):
            return DayLabel(weekday, line.box)
    return None
