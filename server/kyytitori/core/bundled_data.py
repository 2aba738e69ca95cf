"""The files that scripts/build_bundled_data.py writes."""

import csv
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parents[1] / "data"


def read_bundled_csv(file_name: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))
