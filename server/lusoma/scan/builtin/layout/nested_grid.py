"""Places the cells of a master sheet that repeats the times under each day along its top."""

from collections.abc import Iterator

from lusoma.scan.builtin.geometry import Box, Direction, Span
from lusoma.scan.builtin.layout.axis_labels import AxisLabels
from lusoma.scan.builtin.layout.bands import find_bands
from lusoma.scan.builtin.layout.placement import Placement
from lusoma.scan.builtin.layout.sheet import Sheet
from lusoma.scan.builtin.layout.time_axis import build_time_axis
from lusoma.scan.builtin.layout.time_labels import TimeLabel


def place_nested_cells(sheet: Sheet, axis_labels: AxisLabels) -> list[Placement]:
    """Return no placements unless several time ranges stand under each of several days."""
    placements: list[Placement] = []
    for axis in axis_labels.day_axes[Direction.HORIZONTAL]:
        if len(axis.labels) == 1:
            continue
        runs = sorted(axis_labels.time_runs[axis.direction], key=lambda run: run[0].box.y.low)
        body = Span(axis.box.y.high, sheet.box.y.high)
        header = next((run for run in runs if body.contains(run[0].box.y.low)), [])
        bands = find_bands(sheet, [label.box for label in axis.labels], axis.direction, body)
        labels_by_day = [
            [label for label in header if band.contains(label.box.x.center)] for band in bands
        ]
        if all(sum(label.is_range for label in labels) > 1 for labels in labels_by_day):
            for day, labels in zip(axis.labels, labels_by_day, strict=True):
                placements += _place_day(sheet, day.weekday, labels, body)
    return placements


def _place_day(
    sheet: Sheet, weekday: int, labels: list[TimeLabel], body: Span
) -> Iterator[Placement]:
    axis = build_time_axis(sheet, labels, Direction.HORIZONTAL, body)
    if axis is None:
        return
    header = sheet.grow_span(axis.box.y, Direction.VERTICAL, axis.extent)
    area = Box(axis.extent, Span(header.high, sheet.find_table_bottom(axis.box)))
    for cell in sheet.group_cells([line for line in sheet.lines if area.contains_center(line.box)]):
        if time := axis.get_time_range(cell.box.x):
            yield Placement(weekday, time, cell)
