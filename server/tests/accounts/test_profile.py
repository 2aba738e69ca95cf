import pytest

from tests.support.responses import get_error, get_field_errors, get_json


async def patch_me(user, **fields):
    return await user.patch("/me", json=fields)


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        ("040 123 4567", "+358401234567"),
        ("+358 (0)40 1234567", "+358401234567"),
        ("00358401234567", "+358401234567"),
        ("+46 70 123 45 67", "+46701234567"),
    ],
)
async def test_typed_phone_is_normalized(factory, typed, expected):
    user = await factory.create_user(phone="")

    assert get_json(await patch_me(user, phone=typed))["phone"] == expected


@pytest.mark.parametrize("typed", ["", "040", "puhelin"])
async def test_invalid_phone_is_refused(rider, typed):
    assert get_field_errors(await patch_me(rider, phone=typed)) == {"phone": "phone_invalid"}


@pytest.mark.parametrize("name", ["Åsa Öhman", "🚕", "<b>x</b>", "=1+1", "O'Brien", "🚕" * 100])
async def test_name_is_stored_as_typed(rider, name):
    await patch_me(rider, name=name)

    assert get_json(await rider.get("/me"))["name"] == name


@pytest.mark.parametrize("name", ["   ", "x" * 101, "a\x00b"])
async def test_invalid_name_is_refused(rider, name):
    assert list(get_field_errors(await patch_me(rider, name=name))) == ["name"]


async def test_omitted_fields_keep_their_values(rider):
    before = get_json(await rider.get("/me"))

    assert get_json(await patch_me(rider, language="sv")) == before | {"language": "sv"}


async def test_new_user_gives_profile_and_becomes_rider(factory):
    user = await factory.create_user(name="", phone="")

    response = await patch_me(user, name="Aino", phone="0401234567", role="rider")

    assert get_json(response)["role"] == "rider"


@pytest.mark.parametrize("missing_field", ["name", "phone"])
async def test_role_needs_name_and_phone(factory, missing_field):
    user = await factory.create_user(**{missing_field: ""})

    assert get_error(await patch_me(user, role="rider")) == (409, "profile_incomplete")


@pytest.mark.parametrize("role", ["driver", "companyAdmin"])
async def test_only_rider_role_can_be_set(rider, role):
    assert (await patch_me(rider, role=role)).status_code == 422


async def test_company_member_cannot_become_rider(driver):
    assert get_error(await patch_me(driver, role="rider")) == (409, "role_change_refused")


async def test_refused_role_change_writes_no_other_field(driver):
    await patch_me(driver, name="Other Name", role="rider")

    assert get_json(await driver.get("/me"))["name"] == "Mikko Laine"
