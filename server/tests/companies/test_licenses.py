import pytest

from tests.support.accounts import PDF, post_license
from tests.support.responses import get_error, get_json

PNG = b"\x89PNG\r\n\x1a\nimage"
JPEG = b"\xff\xd8\xff\xe0image"
TEN_MEGABYTES = 10 * 1024 * 1024


@pytest.mark.parametrize(
    ("content", "expected_type"),
    [(PDF, "application/pdf"), (PNG, "image/png"), (JPEG, "image/jpeg")],
)
async def test_type_comes_from_content(admin, company_path, content, expected_type):
    await post_license(admin, content)

    response = await admin.get(f"{company_path}/license")

    assert (response.headers["Content-Type"], response.content) == (expected_type, content)


async def test_upload_is_shown_on_company(admin):
    assert get_json(await post_license(admin))["hasLicenseFile"] is True


@pytest.mark.parametrize("content", [b"", b"<html>licence</html>", b"GIF89a"])
async def test_other_content_named_as_pdf_is_refused(admin, content):
    assert get_error(await post_license(admin, content)) == (422, "license_file_invalid")


async def test_file_of_ten_megabytes_is_accepted(admin):
    assert (await post_license(admin, PDF.ljust(TEN_MEGABYTES))).status_code == 200


async def test_larger_file_is_refused(admin):
    response = await post_license(admin, PDF.ljust(TEN_MEGABYTES + 1))

    assert get_error(response) == (413, "payload_too_large")


async def test_refused_upload_keeps_earlier_file(admin, company_path):
    await post_license(admin)
    await post_license(admin, b"text")

    assert (await admin.get(f"{company_path}/license")).content == PDF


async def test_replaced_file_leaves_no_copy(admin, settings):
    await post_license(admin, PDF)
    await post_license(admin, PNG)

    assert [path.read_bytes() for path in settings.storage_directory.iterdir()] == [PNG]


async def test_missing_file_is_404(admin, company_path):
    assert (await admin.get(f"{company_path}/license")).status_code == 404


async def test_admin_of_another_company_cannot_upload(admin, factory):
    outsider = await factory.create_admin()

    assert (await post_license(outsider, company_id=admin.company_id)).status_code == 404
