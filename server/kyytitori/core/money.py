FEE_PERCENT = 5
MIN_FEE_CENTS = 50


def calculate_fee_cents(final_price_cents: int) -> int:
    """Return the brokerage fee without VAT, rounded half up."""
    return max(MIN_FEE_CENTS, (final_price_cents * FEE_PERCENT + 50) // 100)
