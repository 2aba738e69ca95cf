from datetime import date
from decimal import Decimal

import pytest

from kyytitori.core.vat import (
    FARE_VAT_RATES,
    FEE_VAT_RATES,
    calculate_added_vat_cents,
    calculate_included_vat_cents,
    get_vat_percent,
)


@pytest.mark.parametrize(
    ("rates", "day", "expected_percent"),
    [
        (FARE_VAT_RATES, date(2025, 12, 31), 14),
        (FARE_VAT_RATES, date(2026, 1, 1), 13.5),
        (FEE_VAT_RATES, date(2024, 8, 31), 24),
        (FEE_VAT_RATES, date(2024, 9, 1), 25.5),
    ],
)
def test_rate_applies_from_its_date(rates, day, expected_percent):
    assert get_vat_percent(rates, day) == expected_percent


def test_added_vat_rounds_half_a_cent_up():
    assert calculate_added_vat_cents(300, Decimal("25.5")) == 77


def test_included_vat_is_a_share_of_the_net_price():
    assert calculate_included_vat_cents(11350, Decimal("13.5")) == 1350
