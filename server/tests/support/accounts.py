"""Steps of signing in and setting up a company through the public API."""

import re

from sqlalchemy import text

from kyytitori.models.base import Base
from tests.support.responses import get_json

EMAIL = "aino@example.com"
PDF = b"%PDF-1.7\nTaxi licence"
COMPANY_FIELDS = {
    "name": "Töölön Taksi Oy",
    "businessId": "2077474-0",
    "billingEmail": "laskut@example.com",
    "address": "Runeberginkatu 1, 00100 Helsinki",
    "licenseNumber": "TL-777",
}


def read_code(mail):
    return re.search(r"\b\d{6}\b", mail.sent[-1].text)[0]


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


async def post_code(client, email=EMAIL, *, prefix="", **fields):
    return await client.post(f"{prefix}/auth/code", json={"email": email} | fields)


async def post_verify(client, code, email=EMAIL, *, prefix="", **fields):
    return await client.post(f"{prefix}/auth/verify", json={"email": email, "code": code} | fields)


async def request_code(client, mail, email=EMAIL, **options):
    assert (await post_code(client, email, **options)).status_code == 204
    return read_code(mail)


async def sign_in(client, mail, email=EMAIL, **options):
    code = await request_code(client, mail, email, **options)
    return get_json(await post_verify(client, code, email, **options))


async def post_company(user, **fields):
    return await user.post("/companies", json=COMPANY_FIELDS | fields)


async def post_license(admin, content=PDF, *, company_id=None):
    files = {"file": ("licence.pdf", content, "application/pdf")}
    return await admin.post(f"/companies/{company_id or admin.company_id}/license", files=files)


async def post_vehicle(admin, **fields):
    body = {"plate": "ABC-123", "model": "Toyota Corolla", "seats": 4}
    return await admin.post(f"/companies/{admin.company_id}/vehicles", json=body | fields)


async def create_invite_code(admin):
    return get_json(await admin.post(f"/companies/{admin.company_id}/invite-codes"))["code"]


async def post_join(user, invite_code):
    return await user.post("/me/driver", json={"inviteCode": invite_code})


async def remove_driver(admin, driver):
    return await admin.delete(f"/companies/{admin.company_id}/drivers/{driver.id}")


async def post_place(user, **fields):
    body = {"kind": "other", "label": "Kaivokatu 1, Helsinki", "lat": 60.17, "lng": 24.94}
    return await user.post("/me/places", json=body | fields)


def decode_value(value):
    return value.decode(errors="replace") if isinstance(value, bytes) else str(value)


async def find_stored_values(runtime, values):
    """Return (table or file name, value) for each of `values` in the database or the storage."""
    contents = {
        path.name: decode_value(path.read_bytes())
        for path in runtime.settings.storage_directory.iterdir()
    }
    async with runtime.begin(read_only=True) as uow:
        for name in Base.metadata.tables:
            if not name.startswith("place"):
                rows = await uow.session.execute(text(f"SELECT * FROM {name}"))
                contents[name] = "\n".join(decode_value(cell) for row in rows for cell in row)
    return {(name, value) for name in contents for value in values if value in contents[name]}
