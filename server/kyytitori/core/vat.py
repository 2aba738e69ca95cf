"""Finnish VAT rates by the date from which each applies."""

from datetime import date
from decimal import ROUND_HALF_UP, Decimal

VatRates = dict[date, Decimal]

FARE_VAT_RATES: VatRates = {
    date.min: Decimal("10"),
    date(2025, 1, 1): Decimal("14"),
    date(2026, 1, 1): Decimal("13.5"),
}
FEE_VAT_RATES: VatRates = {
    date.min: Decimal("24"),
    date(2024, 9, 1): Decimal("25.5"),
}


def get_vat_percent(rates: VatRates, day: date) -> Decimal:
    return rates[max(start for start in rates if start <= day)]


def round_half_up(cents: Decimal) -> int:
    return int(cents.to_integral_value(ROUND_HALF_UP))


def calculate_added_vat_cents(net_cents: int, percent: Decimal) -> int:
    return round_half_up(net_cents * percent / 100)


def calculate_included_vat_cents(gross_cents: int, percent: Decimal) -> int:
    return round_half_up(gross_cents * percent / (100 + percent))
