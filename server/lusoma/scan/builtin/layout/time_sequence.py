"""Fits an increasing sequence of time ranges to the readings of an axis's labels.

Each label gets candidates from its own readings and from its neighbours'. Dynamic programming
then picks the sequence that needs the fewest digit corrections and is the most regular.
"""

import math
import re
from collections import Counter
from collections.abc import Sequence
from itertools import pairwise, product
from statistics import fmean
from typing import NamedTuple

from rapidfuzz.distance import Levenshtein

from lusoma.scan.builtin.layout.clock_times import (
    EARLIEST_START,
    MAX_DURATION,
    MIDNIGHT,
    MINUTES_PER_HOUR,
    USUAL_START,
    TimeRange,
    parse_times,
    repair_digits,
    resolve_range,
)

# One digit on which all readings agree outweighs an irregular duration with two irregular gaps.
# On an axis whose readings mostly disagree, regularity counts for more than any digit.
MAX_DIGIT_COST = 2.4
MIN_DIGIT_COST = 0.4
# For a slot at dawn or late at night.
UNUSUAL_HOUR_COST = 1.0
USUAL_END = 22 * MINUTES_PER_HOUR
IRREGULARITY_COST = 0.7
OVERLAP_COST = 12.0
# "4-6" followed by "5-7" is kept as printed only on an axis whose readings agree.
PRINTED_OVERLAP_COST = 1.6
# Per hour by which a gap or a duration is implausibly long; it decides between am and pm.
HOUR_COST = 1.0
PLAUSIBLE_EXCESS_HOURS = 2
# Breaks a tie in favour of what a label most likely says.
UNREAD_COST = 0.1
# Labels this many positions away still propose candidates.
NEIGHBOUR_RADIUS = 3

_SIMILAR_DIGITS = str.maketrans("356", "888")

Readings = Sequence[str]


class _Spacing(NamedTuple):
    """The usual length of a slot and of the gap after it, in minutes."""

    duration: int
    gap: int


def fit_ranges(labels: Sequence[Readings]) -> list[TimeRange]:
    """Return one range for each of `labels`, which print a start and an end; or none at all."""
    parsed = [[times for text in label if len(times := parse_times(text)) > 1] for label in labels]
    likely = [
        [option for times in label if (option := resolve_range(*times[:2]))] for label in parsed
    ]
    possible = [
        {
            TimeRange(*ends)
            for times in label
            for ends in product(times[0].list_interpretations(), times[1].list_interpretations())
        }
        for label in parsed
    ]
    return _fit_sequence(labels, likely, possible)


def fit_starts(labels: Sequence[Readings]) -> list[int]:
    """Return one time for each of `labels`, which print only a start; or none at all."""
    parsed = [
        [time.list_interpretations() for text in label for time in parse_times(text)[:1]]
        for label in labels
    ]
    likely = [[TimeRange(times[0], times[0]) for times in label] for label in parsed]
    possible = [{TimeRange(time, time) for times in label for time in times} for label in parsed]
    return [instant.start for instant in _fit_sequence(labels, likely, possible)]


def _fit_sequence(
    labels: Sequence[Readings], likely: list[list[TimeRange]], possible: list[set[TimeRange]]
) -> list[TimeRange]:
    if not any(likely):
        return []
    durations = [option.duration for options in likely for option in options]
    gaps = [
        second.start - first.end
        for neighbours in pairwise(likely)
        for first, second in product(*neighbours)
        if second.start >= first.end and second != first
    ]
    agreement = fmean(len({_get_digits(text) for text in readings}) == 1 for readings in labels)
    digit_cost = MIN_DIGIT_COST + agreement * (MAX_DIGIT_COST - MIN_DIGIT_COST)
    fits = [
        _find_cheapest_path(labels, likely, possible, _Spacing(duration, gap), digit_cost)
        for duration, gap in product(_list_common(durations), _list_common(gaps or [0]))
    ]
    return min(fits)[1]


def _list_common(values: list[int]) -> list[int]:
    """Return the most common of `values`, and its nearest rival if that is half as common."""
    counts = Counter(values).most_common(2)
    return [value for value, count in counts if 2 * count >= counts[0][1]]


def _find_cheapest_path(
    labels: Sequence[Readings],
    likely: list[list[TimeRange]],
    possible: list[set[TimeRange]],
    spacing: _Spacing,
    digit_cost: float,
) -> tuple[float, list[TimeRange]]:
    duration, gap = spacing
    end_remainders = _list_common([option.end % 5 for options in likely for option in options])[:1]
    undisputed = {options[0] for options in likely if len(set(options)) == 1}

    def compute_transition_cost(previous: TimeRange, option: TimeRange) -> float:
        is_parallel = previous <= option and option.start < previous.end
        if is_parallel and {previous, option} <= undisputed:
            return PRINTED_OVERLAP_COST
        if option.start < previous.end or option == previous:
            return OVERLAP_COST
        return _compute_deviation_cost(option.start - previous.end, gap)

    paths: list[tuple[float, list[TimeRange]]] = [(0.0, [])]
    for index, readings in enumerate(labels):
        extended = []
        for option in _propose_candidates(possible, index, duration, gap):
            cost, path = min(
                (cost + (compute_transition_cost(path[-1], option) if path else 0), path)
                for cost, path in paths
            )
            cost += UNUSUAL_HOUR_COST * (option.start < USUAL_START or option.end > USUAL_END)
            cost += digit_cost * _count_corrections(readings, option)
            cost += _compute_deviation_cost(option.duration, duration)
            if option not in likely[index]:
                cost += UNREAD_COST + MAX_DIGIT_COST * (option.end % 5 not in end_remainders)
            extended.append((cost, [*path, option]))
        if not extended:
            return math.inf, []
        paths = extended
    return min(paths)


def _compute_deviation_cost(minutes: int, usual_minutes: int) -> float:
    if minutes == usual_minutes:
        return 0
    is_odd = minutes % 5 != usual_minutes % 5
    excess_hours = max(0, (minutes - usual_minutes) / MINUTES_PER_HOUR - PLAUSIBLE_EXCESS_HOURS)
    return IRREGULARITY_COST + HOUR_COST * excess_hours + MAX_DIGIT_COST * is_odd


def _propose_candidates(
    possible: list[set[TimeRange]], index: int, duration: int, gap: int
) -> list[TimeRange]:
    starts = {option.start for option in possible[index]}
    ends = {option.end for option in possible[index]}
    if index > 0:
        starts |= {option.end + gap for option in possible[index - 1]}
    if index + 1 < len(possible):
        ends |= {option.start - gap for option in possible[index + 1]}
    regular_starts = starts | {end - duration for end in ends}
    for other, options in enumerate(possible):
        if abs(index - other) <= NEIGHBOUR_RADIUS or not possible[index]:
            offset = (index - other) * (duration + gap)
            regular_starts |= {option.start + offset for option in options}
    candidates = {TimeRange(start, start + duration) for start in regular_starts}
    if duration:
        candidates |= {
            TimeRange(start, end)
            for start, end in product(starts, ends)
            if 0 < end - start <= MAX_DURATION
        }
    return sorted(
        item for item in candidates if item.start >= EARLIEST_START and item.end < MIDNIGHT
    )


def _count_corrections(readings: Readings, option: TimeRange) -> float:
    """Return how many digits of `readings` are wrong if the label says `option`."""
    ends = [option.start, option.end] if option.duration else [option.start]
    spellings = ["".join(parts) for parts in product(*map(_list_spellings, ends))]
    digit_readings = list(filter(None, map(_get_digits, readings)))
    if not digit_readings:
        return 0
    # A label has several readings only when it is hard to read; similar digits then cost half.
    tables = ({}, _SIMILAR_DIGITS) if len(readings) > 1 else ({},)
    distances = [
        fmean(
            min(
                Levenshtein.distance(digits.translate(table), text.translate(table))
                for text in spellings
            )
            for table in tables
        )
        for digits in digit_readings
    ]
    return (min(distances) + fmean(distances)) / 2


def _get_digits(text: str) -> str:
    return re.sub(r"\D", "", repair_digits(text))


def _list_spellings(minutes: int) -> set[str]:
    hour, minute = divmod(minutes, MINUTES_PER_HOUR)
    hours = {f"{value:0{width}}" for value in (hour, hour % 12 or 12) for width in (1, 2)}
    return {f"{text}{minute:02}" for text in hours} | (set() if minute else hours)
