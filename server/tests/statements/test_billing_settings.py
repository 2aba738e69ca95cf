import pytest
from pydantic import ValidationError

from kyytitori.core.settings import Settings
from tests.support.responses import get_json


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("billing_iban", "FI79 4405 2020 0360 83"),
        ("billing_business_id", "2077474-1"),
        ("billing_bic", "NDEA"),
    ],
)
def test_invalid_setting_is_refused_by_name(settings, name, value):
    with pytest.raises(ValidationError, match=name):
        Settings(**dict(settings) | {name: value})


def test_iban_is_accepted_in_any_notation(settings):
    parsed = Settings(**dict(settings) | {"billing_iban": "fi7944052020036082"})

    assert parsed.billing_iban == "FI79 4405 2020 0360 82"


async def test_back_office_names_the_unset_settings(settings, operator):
    settings.billing_iban = settings.billing_address = None

    workload = get_json(await operator.get("/operator/workload"))

    assert workload["missingBillingSettings"] == ["BILLING_ADDRESS", "BILLING_IBAN"]
