import pytest

from kyytitori.models.companies import CompanyStatus
from tests.support.responses import get_json, list_items


async def search_names(operator, **params):
    return [row["name"] for row in await list_items(operator, "/operator/companies", **params)]


@pytest.mark.parametrize(
    "text", ["äänekosk", "ÄÄNEKOSKEN  taksi", "(100%", "2077474-0", "FI20774740"]
)
async def test_search_finds_a_name_or_business_id_as_typed(factory, operator, text):
    await factory.create_company()
    await factory.create_company(name="Äänekosken Taksi (100%)", business_id="2077474-0")

    assert await search_names(operator, q=text) == ["Äänekosken Taksi (100%)"]


@pytest.mark.parametrize("text", [".*", "%", "\\", "[a"])
async def test_search_treats_pattern_characters_as_text(factory, operator, text):
    await factory.create_company()

    assert await search_names(operator, q=text) == []


async def test_companies_are_filtered_by_status(factory, operator):
    await factory.create_company()
    await factory.create_company(name="Uusi Taksi", status=CompanyStatus.PENDING)

    assert await search_names(operator, status="pending") == ["Uusi Taksi"]


async def test_cursor_continues_to_older_companies(factory, clock, operator):
    for name in ("First", "Second", "Third"):
        await factory.create_company(name=name)
        clock.advance(minutes=1)

    first_page = get_json(await operator.get("/operator/companies", params={"limit": 2}))

    assert await search_names(operator, cursor=first_page["nextCursor"]) == ["First"]


async def test_detail_shows_the_admin_and_the_fleet(operator, admin):
    company = get_json(await operator.get(f"/operator/companies/{admin.company_id}"))

    assert [contact["email"] for contact in company["admins"]] == [admin.email]
    assert (company["driverCount"], company["vehicleCount"]) == (1, 1)


async def test_detail_warns_of_a_business_id_that_has_an_owner(factory, operator):
    owner = await factory.create_company()
    claim = await factory.create_company(
        status=CompanyStatus.PENDING, business_id=owner.business_id
    )

    company = get_json(await operator.get(f"/operator/companies/{claim.id}"))

    assert company["isBusinessIdTaken"] is True


async def test_operator_downloads_the_license(operator, admin):
    content = b"%PDF-1.4\n%%EOF\n"
    await admin.post(f"/companies/{admin.company_id}/license", files={"file": content})

    response = await operator.get(f"/operator/companies/{admin.company_id}/license")

    assert response.content == content
