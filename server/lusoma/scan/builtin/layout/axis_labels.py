"""The day and time labels of a sheet, which every layout starts from."""

from dataclasses import dataclass

from lusoma.scan.builtin.geometry import Direction
from lusoma.scan.builtin.layout.day_axis import DayAxis, DayLabel, find_day_axes, find_day_labels
from lusoma.scan.builtin.layout.sheet import Sheet
from lusoma.scan.builtin.layout.time_labels import TimeLabel, find_label_runs, is_time_line


@dataclass(frozen=True)
class AxisLabels:
    days: list[DayLabel]
    day_axes: dict[Direction, list[DayAxis]]
    time_runs: dict[Direction, list[list[TimeLabel]]]


def find_axis_labels(sheet: Sheet) -> AxisLabels:
    days = find_day_labels(sheet)
    times = list(filter(is_time_line, sheet.lines))
    return AxisLabels(
        days,
        day_axes={direction: find_day_axes(sheet, days, direction) for direction in Direction},
        time_runs={direction: find_label_runs(sheet, times, direction) for direction in Direction},
    )
