"""Turns a recognised sheet into the classes of a week."""

from dataclasses import replace

from lusoma.scan.builtin.content.code_roles import assign_code_roles, remove_group_names
from lusoma.scan.builtin.content.courses import add_details, parse_columns, parse_courses
from lusoma.scan.builtin.content.fragments import join_fragments, resolve_dittos
from lusoma.scan.builtin.content.legend import read_legend
from lusoma.scan.builtin.content.meetings import (
    Meeting,
    discard_noise,
    merge_touching,
    split_electives,
    split_initials,
)
from lusoma.scan.builtin.content.phrases import split_phrases
from lusoma.scan.builtin.content.spelling import unify_labels
from lusoma.scan.builtin.geometry import Direction
from lusoma.scan.builtin.layout.axis_labels import find_axis_labels
from lusoma.scan.builtin.layout.detail_columns import apply_detail_columns
from lusoma.scan.builtin.layout.grid import place_grid_cells
from lusoma.scan.builtin.layout.listing import place_list_rows
from lusoma.scan.builtin.layout.nested_grid import place_nested_cells
from lusoma.scan.builtin.layout.placement import COURSE_COLUMNS, Placement
from lusoma.scan.builtin.layout.sections import place_section_rows
from lusoma.scan.builtin.layout.sheet import Sheet


def interpret_sheet(sheet: Sheet) -> list[Meeting]:
    """Read `sheet` in each layout, and keep the reading that fills the most time slots."""
    placements, meetings = max(
        ((placements, _read_meetings(placements)) for placements in _list_layouts(sheet)),
        key=lambda reading: len({(meeting.weekday, meeting.time) for meeting in reading[1]}),
    )
    placed_lines = {line for placement in placements for line in placement.cell.lines}
    legend = read_legend(sheet, [line for line in sheet.lines if line not in placed_lines])
    meetings = split_electives(meetings, legend.courses)
    return merge_touching(
        [replace(meeting, course=legend.complete_course(meeting.course)) for meeting in meetings]
    )


def _list_layouts(sheet: Sheet) -> list[list[Placement]]:
    """Return the placements in each possible layout. Of equally full ones, the first wins."""
    labels = find_axis_labels(sheet)
    if sections := place_section_rows(sheet, labels.days):
        return [sections]
    if nested := place_nested_cells(sheet, labels):
        return [apply_detail_columns(sheet, nested)]
    grids = [
        apply_detail_columns(sheet, place_grid_cells(sheet, labels, direction))
        for direction in Direction
    ]
    rows = place_list_rows(sheet, labels)
    # A list without a day column may be a key that repeats the classes of a grid.
    has_day_column = any("day" in row.columns for row in rows)
    return [rows, *grids] if has_day_column else [*grids, rows]


def _read_meetings(placements: list[Placement]) -> list[Meeting]:
    placements = resolve_dittos(join_fragments(placements))
    cells = [split_phrases(placement.cell.lines) for placement in placements]
    cells = assign_code_roles(remove_group_names(cells))
    titles = {phrases[0].text for phrases in cells if phrases}
    meetings = []
    for placement, phrases in zip(placements, cells, strict=True):
        if COURSE_COLUMNS & placement.columns.keys():
            courses = parse_columns(placement.columns)
        else:
            courses = parse_courses(phrases, placement.cell.box, titles)
            courses = [add_details(course, placement.columns) for course in courses]
        meetings += [
            Meeting(placement.weekday, placement.time, course, placement.cell.box)
            for course in courses
        ]
    courses = unify_labels([meeting.course for meeting in meetings])
    meetings = [
        replace(item, course=course) for item, course in zip(meetings, courses, strict=True)
    ]
    return split_initials(discard_noise(meetings))
