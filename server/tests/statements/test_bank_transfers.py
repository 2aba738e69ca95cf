from datetime import date

from hypothesis import given, settings
from hypothesis import strategies as st
from stdnum import iso11649

from kyytitori.core.bank_transfers import build_reference, build_rf_reference, build_virtual_barcode

TRANSFER = {
    "iban": "FI79 4405 2020 0360 82",
    "amount_cents": 488315,
    "reference": "868516259619897",
    "due_date": date(2010, 6, 12),
}


def test_reference_ends_with_its_check_digit():
    assert build_reference(123456) == "1234561"


def test_rf_reference_wraps_the_finnish_reference():
    assert build_rf_reference("1234561") == "RF341234561"


@settings(derandomize=True)
@given(st.integers(1001, 10**9))
def test_every_rf_reference_is_valid(base):
    assert iso11649.is_valid(build_rf_reference(build_reference(base)))


def test_virtual_barcode_encodes_the_transfer():
    assert (
        build_virtual_barcode(**TRANSFER)
        == "479440520200360820048831500000000868516259619897100612"
    )


def test_foreign_account_has_no_virtual_barcode():
    assert build_virtual_barcode(**TRANSFER | {"iban": "DE89 3704 0044 0532 0130 00"}) is None


def test_amount_of_a_million_euros_has_no_virtual_barcode():
    assert build_virtual_barcode(**TRANSFER | {"amount_cents": 100_000_000}) is None
