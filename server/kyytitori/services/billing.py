"""The platform's own details on a statement, from the BILLING_* settings."""

from datetime import date

from kyytitori.core.bank_transfers import build_reference, build_rf_reference, build_virtual_barcode
from kyytitori.core.settings import Settings
from kyytitori.schemas.statements import PaymentDetails, StatementParty

PLATFORM_NAME = "Kyytitori"
REQUIRED_SETTINGS = ("billing_name", "billing_address", "billing_business_id", "billing_iban")


def list_missing_billing_settings(settings: Settings) -> list[str]:
    return [name.upper() for name in REQUIRED_SETTINGS if getattr(settings, name) is None]


def build_issuer(settings: Settings) -> StatementParty:
    return StatementParty(
        name=settings.billing_name or PLATFORM_NAME,
        address=settings.billing_address,
        business_id=settings.billing_business_id,
    )


def build_payment_details(
    settings: Settings, *, number: int, total_cents: int, due_date: date
) -> PaymentDetails | None:
    if list_missing_billing_settings(settings):
        return None
    iban, reference = str(settings.billing_iban), build_reference(number)
    return PaymentDetails(
        payee_name=str(settings.billing_name),
        iban=iban,
        bic=settings.billing_bic,
        reference=reference,
        rf_reference=build_rf_reference(reference),
        virtual_barcode=build_virtual_barcode(
            iban=iban, amount_cents=total_cents, reference=reference, due_date=due_date
        ),
    )
