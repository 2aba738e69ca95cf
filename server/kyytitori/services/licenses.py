"""The scanned taxi licence of a company."""

from mimetypes import guess_extension
from uuid import UUID

from kyytitori.core.errors.common import NotFoundError, PayloadTooLargeError
from kyytitori.core.errors.companies import LicenseFileInvalidError
from kyytitori.gateways.interfaces import Attachment
from kyytitori.models.companies import Company
from kyytitori.repositories.companies import get_company_for_admin, lock_company_for_admin
from kyytitori.repositories.principals import Principal
from kyytitori.schemas.companies import CompanyDetail
from kyytitori.services.companies import build_company_detail, resubmit_for_review
from kyytitori.services.unit_of_work import UnitOfWork

MAX_LICENSE_BYTES = 10 * 1024 * 1024
CONTENT_TYPES_BY_SIGNATURE = {
    b"%PDF-": "application/pdf",
    b"\xff\xd8\xff": "image/jpeg",
    b"\x89PNG\r\n\x1a\n": "image/png",
}
LICENSE_CONTENT_TYPES = tuple(CONTENT_TYPES_BY_SIGNATURE.values())


def detect_content_type(content: bytes) -> str:
    for signature, content_type in CONTENT_TYPES_BY_SIGNATURE.items():
        if content.startswith(signature):
            return content_type
    raise LicenseFileInvalidError


async def upload_license(
    uow: UnitOfWork, user: Principal, company_id: UUID, content: bytes
) -> CompanyDetail:
    company = await lock_company_for_admin(uow.session, user, company_id)
    if len(content) > MAX_LICENSE_BYTES:
        raise PayloadTooLargeError
    company.license_content_type = detect_content_type(content)
    # One key per company, so that a replaced file leaves no copy behind.
    company.license_file_key = company.license_file_key or f"license-{company.id}"
    resubmit_for_review(company)
    await uow.gateways.files.write(company.license_file_key, content)
    return build_company_detail(company)


async def read_license(uow: UnitOfWork, company: Company) -> Attachment:
    key, content_type = company.license_file_key, company.license_content_type
    if key is None or content_type is None:
        raise NotFoundError
    return Attachment(
        file_name=f"license{guess_extension(content_type)}",
        content_type=content_type,
        content=await uow.gateways.files.read(key),
    )


async def download_license(uow: UnitOfWork, user: Principal, company_id: UUID) -> Attachment:
    return await read_license(uow, await get_company_for_admin(uow.session, user, company_id))
