"""Reference numbers and the virtual barcode of a Finnish bank transfer."""

from datetime import date
from itertools import cycle

from stdnum import iban as iban_number
from stdnum.iso7064 import mod_97_10

REFERENCE_WEIGHTS = (7, 3, 1)
MAX_BARCODE_CENTS = 99_999_999


def build_reference(base: int) -> str:
    """Append the Finnish check digit to `base`."""
    digits = reversed(str(base))
    total = sum(int(digit) * weight for digit, weight in zip(digits, cycle(REFERENCE_WEIGHTS)))
    return f"{base}{-total % 10}"


def build_rf_reference(reference: str) -> str:
    return f"RF{mod_97_10.calc_check_digits(f'{reference}RF')}{reference}"


def build_virtual_barcode(
    *, iban: str, amount_cents: int, reference: str, due_date: date
) -> str | None:
    """Return the 54 digits of version 4, or None when `iban` or `amount_cents` does not fit."""
    account = iban_number.compact(iban)
    if not account.startswith("FI") or amount_cents > MAX_BARCODE_CENTS:
        return None
    return f"4{account[2:]}{amount_cents:08d}000{reference:0>20}{due_date:%y%m%d}"
