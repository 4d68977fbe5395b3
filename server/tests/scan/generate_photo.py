"""Writes a photo-like picture of a printed timetable, and prints its entries as JSON."""

import argparse
import json
from pathlib import Path

from tests.scan.distortions import photograph_sheet
from tests.scan.layouts import draw_days_as_columns, generate_entries


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output", type=Path, help="path of the JPEG file to write")
    parser.add_argument("--seed", type=int, default=1)
    arguments = parser.parse_args()
    entries = generate_entries(arguments.seed)
    photo = photograph_sheet(draw_days_as_columns(entries), arguments.seed)
    photo.save(arguments.output, quality=85)
    print(json.dumps([entry.model_dump() for entry in entries], indent=2))


if __name__ == "__main__":
    main()
