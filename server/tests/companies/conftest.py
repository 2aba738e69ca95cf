import pytest


@pytest.fixture
async def new_user(factory):
    """A user who has given a name and a phone number but chosen no role."""
    return await factory.create_user(name="Eero Salmi")


@pytest.fixture
def company_path(admin):
    return f"/companies/{admin.company_id}"
