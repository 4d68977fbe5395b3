"""Maps positions along a run of time labels to times."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise
from statistics import median, median_low

import numpy as np
from numpy.typing import NDArray

from lusoma.scan.builtin.geometry import (
    Box,
    Direction,
    Span,
    enclose_boxes,
    enclose_spans,
    find_runs,
)
from lusoma.scan.builtin.layout.bands import find_bands
from lusoma.scan.builtin.layout.clock_times import MIDNIGHT, TimeRange
from lusoma.scan.builtin.layout.sheet import Sheet
from lusoma.scan.builtin.layout.time_labels import TimeLabel
from lusoma.scan.builtin.layout.time_sequence import fit_ranges, fit_starts

# A cell's edge within this share of a slot from the slot's edge is on it. Calendars, which label
# only starts, draw blocks to scale; a grid of ranges does not.
RANGE_SNAP_SHARE = 0.35
CALENDAR_SNAP_SHARE = 0.13
# Blocks hide a part of a grid line, but their own edges cover less than this share.
MIN_GRID_LINE_COVERAGE = 0.45
# Half the thickness of a separator, in line heights.
BORDER_SHARE = 0.25
# An edge inside a slot is rounded to the first of these steps, in minutes, that is near enough.
ROUNDING_STEPS = (30, 15, 10, 5)
MAX_ROUNDING_ERROR = 5


@dataclass(frozen=True)
class Slot:
    span: Span
    time: TimeRange


@dataclass(frozen=True)
class TimeAxis:
    box: Box
    slots: list[Slot]
    snap_share: float
    # The distance in pixels from the inside of a cell to the middle of its border.
    border_width: float

    @property
    def extent(self) -> Span:
        return enclose_spans(slot.span for slot in self.slots)

    def get_time_range(self, span: Span) -> TimeRange | None:
        """Return the time that a cell covers when it extends over `span`."""
        span = span.expand(self.border_width)
        covered = [
            slot
            for slot in self.slots
            if slot.span.measure_overlap(span)
            > self.snap_share * min(slot.span.length, span.length)
        ]
        if not covered:
            return None
        if len(covered) == 1 and self.snap_share == RANGE_SNAP_SHARE:
            return covered[0].time
        time = TimeRange(
            self._interpolate(covered[0], span.low), self._interpolate(covered[-1], span.high)
        )
        return time if time.duration > 0 else None

    def _interpolate(self, slot: Slot, position: int) -> int:
        share = (position - slot.span.low) / slot.span.length
        if share < self.snap_share:
            return slot.time.start
        if share > 1 - self.snap_share:
            return slot.time.end
        minutes = slot.time.start + share * slot.time.duration
        uncertainty = self.border_width * slot.time.duration / slot.span.length
        tolerance = min(max(uncertainty, min(ROUNDING_STEPS) / 2), MAX_ROUNDING_ERROR)
        options = (step * round(minutes / step) for step in ROUNDING_STEPS)
        return next(option for option in options if abs(option - minutes) <= tolerance)


def build_time_axis(
    sheet: Sheet, labels: Sequence[TimeLabel], direction: Direction, body: Span
) -> TimeAxis | None:
    """Return the axis of `labels`, or None when they form no sequence of times."""
    boxes = [label.box for label in labels]
    bands = find_bands(sheet, boxes, direction, body)
    readings = [label.readings for label in labels]
    if 2 * sum(label.is_range for label in labels) >= len(labels):
        slots = [Slot(*pair) for pair in zip(bands, fit_ranges(readings), strict=False)]
        slots, snap_share = _fill_gaps(slots), RANGE_SNAP_SHARE
    else:
        spans = [box.get_span(direction) for box in boxes]
        ticks = _find_ticks(sheet, spans, direction, body) or [band.low for band in bands]
        slots, snap_share = _connect_ticks(ticks, fit_starts(readings), bands), CALENDAR_SNAP_SHARE
    slots = [slot for slot in slots if slot.span.length > 0 and slot.time.duration > 0]
    return (
        TimeAxis(enclose_boxes(boxes), slots, snap_share, BORDER_SHARE * sheet.line_height)
        if slots
        else None
    )


def _fill_gaps(slots: list[Slot]) -> list[Slot]:
    """Add a slot wherever a full-width band between two `slots` has no readable label."""
    filled = slots[:1]
    pause = median_low(
        [second.time.start - first.time.end for first, second in pairwise(slots)] or [0]
    )
    for first, second in pairwise(slots):
        gap = Span(first.span.high, second.span.low)
        if gap.length > 0.6 * min(first.span.length, second.span.length):
            filled.append(Slot(gap, TimeRange(first.time.end + pause, second.time.start - pause)))
        filled.append(second)
    return filled


def _find_ticks(sheet: Sheet, labels: list[Span], direction: Direction, body: Span) -> list[int]:
    """Return the position of the grid line at which each label's time begins."""
    if len(labels) < 2:
        return []
    pitch = median(second.center - first.center for first, second in pairwise(labels))
    coverage = sheet.measure_coverage(direction, body)
    rules = find_runs(coverage >= MIN_GRID_LINE_COVERAGE)
    offsets = {}
    for label in labels:
        window = Span(round(label.center - 0.8 * pitch), label.center + label.length // 2)
        if positions := [rule.center for rule in rules if window.contains(rule.center)]:
            offsets[label] = positions[-1] - label.center
    if 2 * len(offsets) < len(labels):
        return _align_ticks(labels, coverage, pitch)
    usual_offset = median_low(offsets.values())
    is_regular = np.ptp(np.diff([label.center for label in labels])) < sheet.line_height / 2
    return [
        label.center + (usual_offset if is_regular else offsets.get(label, usual_offset))
        for label in labels
    ]


def _align_ticks(labels: list[Span], coverage: NDArray[np.float64], pitch: float) -> list[int]:
    """Return `labels` shifted to where most edges of blocks lie, for a calendar without lines."""
    centers = np.array([label.center for label in labels])
    offsets = np.arange(-round(0.6 * pitch), labels[0].length // 2)
    scores = coverage.take(centers + offsets[:, np.newaxis], mode="clip").sum(axis=1)
    if not scores.any():
        return []
    offset = round(np.median(offsets[scores == scores.max()]))
    return [label.center + offset for label in labels]


def _connect_ticks(ticks: list[int], starts: list[int], bands: list[Span]) -> list[Slot]:
    """Return slots that each end where the next one starts, or at an unlabelled break."""
    if len(starts) < 2:
        return []
    step = median_low(second - first for first, second in pairwise(starts))
    pitch = median_low(second - first for first, second in pairwise(ticks))
    highs, ends = [*ticks[1:], ticks[-1] + pitch], [*starts[1:], MIDNIGHT]
    slots = []
    for low, high, start, end, band in zip(ticks, highs, starts, ends, bands, strict=True):
        is_followed_by_break = (
            end - start > step and low + 0.6 * pitch < band.high < high - 0.15 * pitch
        )
        if is_followed_by_break or end == MIDNIGHT:
            end = min(start + step, MIDNIGHT - 1)
        slots.append(
            Slot(Span(low, band.high if is_followed_by_break else high), TimeRange(start, end))
        )
    return slots
