"""The result of layout analysis."""

from dataclasses import dataclass, field
from typing import Literal

from lusoma.scan.builtin.layout.clock_times import TimeRange
from lusoma.scan.builtin.layout.sheet import Cell

ColumnKind = Literal["code", "name", "lecturer", "room", "day", "time", "other"]
COURSE_COLUMNS = frozenset[ColumnKind](("code", "name"))


@dataclass(frozen=True)
class Placement:
    """A cell with the weekday and the time that its position gives it."""

    weekday: int
    time: TimeRange
    cell: Cell
    # The text of the cell's row, by the kind of its column's heading.
    columns: dict[ColumnKind, str] = field(default_factory=dict)
    # True when the layout shows that the cell is not a field of the class next to it.
    is_complete: bool = False
