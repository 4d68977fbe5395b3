"""Places the cells of a grid that has days on one axis, and times on the other or in its cells."""

from collections.abc import Iterator
from itertools import pairwise

from lusoma.scan.builtin.content.codes import find_codes
from lusoma.scan.builtin.geometry import Box, Direction, Span, enclose_boxes, enclose_spans
from lusoma.scan.builtin.layout.axis_labels import AxisLabels
from lusoma.scan.builtin.layout.bands import add_unlabelled_rows, find_bands
from lusoma.scan.builtin.layout.blocks import extend_blocks
from lusoma.scan.builtin.layout.cell_splitting import (
    list_inner_boundaries,
    select_ruled,
    split_at_printed_times,
    split_at_slots,
    split_cell,
)
from lusoma.scan.builtin.layout.clock_times import (
    MINUTES_PER_HOUR,
    NOON,
    TimeRange,
    extract_time_range,
    parse_times,
    resolve_range,
)
from lusoma.scan.builtin.layout.day_axis import DayAxis
from lusoma.scan.builtin.layout.placement import Placement
from lusoma.scan.builtin.layout.sheet import Cell, Sheet
from lusoma.scan.builtin.layout.time_axis import TimeAxis, build_time_axis
from lusoma.scan.builtin.layout.time_labels import TimeLabel, resembles_time
from lusoma.scan.builtin.text import enclose_lines, sort_lines

# A cell of single letters over this many days spells a word such as LUNCH.
MIN_BANNER_DAY_COUNT = 3


def place_grid_cells(sheet: Sheet, labels: AxisLabels, day_direction: Direction) -> list[Placement]:
    """Return the placements of each grid whose day labels run along `day_direction`."""
    across = day_direction.perpendicular
    axes = labels.day_axes[day_direction]
    limits = [axis.box.get_span(across).low for axis in axes] + [sheet.box.get_span(across).high]
    return [
        placement
        for axis, ends in zip(axes, pairwise(limits), strict=True)
        for placement in _Grid(sheet, labels, axis, Span(*ends)).place_cells()
    ]


class _Grid:
    def __init__(self, sheet: Sheet, labels: AxisLabels, day_axis: DayAxis, extent: Span) -> None:
        """`extent` runs in the time direction, from the day labels to the next table."""
        self._sheet = sheet
        self._day_axis = day_axis
        self._day_direction = day_axis.direction
        self._time_direction = day_axis.direction.perpendicular
        self._are_days_headings = _are_days_headings(sheet, labels, day_axis)
        if self._are_days_headings:
            # A heading may be centred above its table.
            extent = Span(0, extent.high)
        self._time_axes = self._find_time_axes(labels.time_runs[self._time_direction], extent)
        if self._time_axes:
            extent = Span(
                extent.low, min(extent.high, max(axis.extent.high for axis in self._time_axes))
            )
        self._day_bands = self._find_day_bands(extent)
        self._box = Box(extent, extent).replace_span(
            self._day_direction, enclose_spans(self._day_bands)
        )

    @property
    def _has_course_rows(self) -> bool:
        has_day_columns = self._day_direction is Direction.HORIZONTAL and len(self._day_bands) > 2
        return has_day_columns and not self._time_axes

    def place_cells(self) -> Iterator[Placement]:
        if len(self._day_bands) == 1 and not self._time_axes:
            return
        headers = [self._day_axis.box, *(axis.box for axis in self._time_axes)]
        if self._are_days_headings:
            headers[:1] = [label.box for label in self._day_axis.labels]
        lines = [
            line
            for line in self._sheet.lines
            if self._box.contains_center(line.box)
            and not any(header.contains_center(line.box) for header in headers)
        ]
        cells = self._sheet.group_cells(lines)
        for region in extend_blocks(self._sheet, cells, self._time_direction, self._box):
            for weekday, cell in self._split_by_day(region):
                for time, part in self._split_by_time(cell):
                    yield Placement(weekday, time, part)

    def _find_time_axes(self, runs: list[list[TimeLabel]], extent: Span) -> list[TimeAxis]:
        """Return the header of times, followed by any that is repeated between the days."""
        days = self._day_axis.box.get_span(self._day_direction)
        day_spans = [label.box.get_span(self._day_direction) for label in self._day_axis.labels]
        axes = []
        for run in runs:
            labels = [
                label
                for label in run
                if extent.contains(label.box.get_span(self._time_direction).center)
            ]
            if len(labels) < 2:
                continue
            header = enclose_boxes(label.box for label in labels).get_span(self._day_direction)
            is_beside_day = any(header.is_aligned_with(span) for span in day_spans)
            if not self._are_days_headings and (header.center > days.high or is_beside_day):
                continue
            body = enclose_spans((header, days))
            if axis := build_time_axis(self._sheet, labels, self._time_direction, body):
                axes.append(axis)
        axes.sort(key=lambda axis: self._get_position(axis.box))
        if self._are_days_headings:
            return axes
        leading = [axis for axis in axes if self._get_position(axis.box) < days.low]
        if not leading:
            return []
        first = max(leading, key=lambda axis: (len(axis.slots), self._get_position(axis.box)))
        repeated = [
            axis
            for axis in axes
            if axis not in leading and len(axis.slots) >= max(3, 0.7 * len(first.slots))
        ]
        return [first, *repeated]

    def _get_position(self, box: Box) -> int:
        return box.get_span(self._day_direction).center

    def _find_day_bands(self, extent: Span) -> list[Span]:
        boxes = [label.box for label in self._day_axis.labels]
        if self._are_days_headings:
            headers = [axis.box for axis in self._time_axes if axis.box.y.high > boxes[-1].y.low]
            bottom = max(
                map(self._sheet.find_table_bottom, headers), default=self._sheet.box.y.high
            )
            limits = [box.y.low for box in boxes] + [bottom]
            return [Span(*ends) for ends in pairwise(limits)]
        bands = find_bands(self._sheet, boxes, self._day_direction, extent)
        if self._day_direction is Direction.VERTICAL and self._time_axes:
            return add_unlabelled_rows(self._sheet, bands, self._time_axes[0].box)
        return bands

    def _split_by_day(self, region: Cell) -> Iterator[tuple[int, Cell]]:
        span = region.box.get_span(self._day_direction)
        cuts = list_inner_boundaries(self._day_bands, span)
        is_rotated = all(line.box.x.length < 1.5 * line.box.y.length for line in region.lines)
        if len(cuts) + 1 >= MIN_BANNER_DAY_COUNT and is_rotated:
            return
        if cuts and self._is_merged_across_days(region, cuts):
            for label, band in zip(self._day_axis.labels, self._day_bands, strict=True):
                if span.is_aligned_with(band):
                    yield label.weekday, region
            return
        for cell in split_cell(region, cuts, self._day_direction):
            position = self._get_position(enclose_lines(cell.lines))
            for label, band in zip(self._day_axis.labels, self._day_bands, strict=True):
                if band.contains(position):
                    yield label.weekday, cell

    def _is_merged_across_days(self, region: Cell, cuts: list[int]) -> bool:
        """Return whether `region` is one class, printed once in the middle of several days."""
        direction = self._day_direction
        span, text = region.box.get_span(direction), enclose_lines(region.lines).get_span(direction)
        is_centered = abs(text.center - span.center) < self._sheet.line_height / 2
        is_one_block = text.length < span.length / (len(cuts) + 1) or len(region.lines) == 1
        ruled = select_ruled(self._sheet, cuts, direction, header=self._box, table=self._box)
        return is_centered and is_one_block and ruled == cuts and region.lines[0].is_reliable

    def _split_by_time(self, cell: Cell) -> Iterator[tuple[TimeRange, Cell]]:
        direction = self._time_direction
        position = self._get_position(enclose_lines(cell.lines))
        preceding = [axis for axis in self._time_axes if self._get_position(axis.box) < position]
        axis = preceding[-1] if preceding else None
        if extract_time_range(cell.text)[0]:
            for block in split_at_printed_times(cell, direction):
                for part in split_at_printed_times(block, direction.perpendicular):
                    drawn = axis.get_time_range(part.box.get_span(direction)) if axis else None
                    if printed := extract_time_range(part.text)[0]:
                        yield _reconcile_times(printed, drawn), self._add_row_heading(part)
        elif axis:
            for part in split_at_slots(self._sheet, cell, axis, direction, self._box):
                if time := axis.get_time_range(part.box.get_span(direction)):
                    yield time, part
        elif self._has_course_rows and (time := _parse_bare_range(cell.lines[0].text)):
            yield time, self._add_row_heading(Cell(cell.box, cell.lines[1:]))

    def _add_row_heading(self, cell: Cell) -> Cell:
        """Add the course to `cell` when the table has a row for each course and no time axis."""
        if self._time_axes or find_codes(cell.text):
            return cell
        row = Box(Span(0, self._box.x.low), cell.box.y)
        heading = [line for line in self._sheet.lines if row.contains_center(line.box)]
        return Cell(cell.box, sort_lines(heading) + cell.lines)


def _are_days_headings(sheet: Sheet, labels: AxisLabels, axis: DayAxis) -> bool:
    """Return whether each day label heads the rows of its classes, alone or next to the times."""
    if axis.direction is Direction.HORIZONTAL:
        return False
    boxes = [label.box for label in axis.labels]
    if len(labels.days) == 1:
        times = [label for run in labels.time_runs[Direction.HORIZONTAL] for label in run]
        if all(label.box.y.center > boxes[0].y.high for label in times):
            return True
    rows = [Span(box.y.low, sheet.grow_span(box.y, axis.direction, box.x).high) for box in boxes]
    return all(
        line.box in boxes or len(line.text) == 1 or resembles_time(line.text)
        for row in rows
        for line in sheet.lines
        if row.contains(line.box.y.center)
    )


def _parse_bare_range(text: str) -> TimeRange | None:
    """Return the range of a `text` such as "8-10"."""
    times = parse_times(text)
    return resolve_range(*times) if len(times) == 2 and resembles_time(text) else None


def _reconcile_times(printed: TimeRange, drawn: TimeRange | None) -> TimeRange:
    """Correct a missing pm, or a misread last digit, in `printed` by where its cell is `drawn`."""
    if drawn is None:
        return printed
    if (
        printed.end < NOON < drawn.start
        and abs(printed.start + NOON - drawn.start) < MINUTES_PER_HOUR
    ):
        return TimeRange(printed.start + NOON, printed.end + NOON)
    return TimeRange(
        *(
            position if time % 5 and time // 10 == position // 10 else time
            for time, position in zip(printed, drawn, strict=True)
        )
    )
