import pytest

BILLING_SETTINGS = {
    "billing_name": "Kyytitori Oy",
    "billing_address": "Siltasaarenkatu 8, 00530 Helsinki",
    "billing_business_id": "2077474-0",
    "billing_iban": "FI79 4405 2020 0360 82",
}


@pytest.fixture
def settings(settings):
    return settings.model_copy(update=BILLING_SETTINGS)


@pytest.fixture
def statements_path(admin):
    return f"/companies/{admin.company_id}/statements"
