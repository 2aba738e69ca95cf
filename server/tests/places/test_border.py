import csv
from pathlib import Path

import pytest

from kyytitori.core.border import is_inside_finland
from kyytitori.core.geometry import Point

# The expected values are model-labelled.
CASES_PATH = Path(__file__).with_name("border_points.csv")
CASES = list(csv.DictReader(CASES_PATH.read_text("utf-8").splitlines()))


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_point_is_on_the_expected_side_of_the_border(case):
    point = Point(float(case["latitude"]), float(case["longitude"]))

    assert is_inside_finland(point) is (case["expected_inside"] == "true")
