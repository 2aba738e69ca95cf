"""What happens to a company when the data of one of its admins is deleted."""

from sqlalchemy import delete, update

from kyytitori.models.companies import Company, CompanyStatus, InviteCode
from kyytitori.models.mail import QueuedMail
from kyytitori.models.operators import AuditEntry
from kyytitori.models.users import User
from kyytitori.models.vehicles import Vehicle
from kyytitori.repositories.companies import list_admins
from kyytitori.repositories.memberships import lock_driver_users
from kyytitori.services.driver_removal import remove_drivers
from kyytitori.services.unit_of_work import UnitOfWork

ERASED_COMPANY_NAME = "Deleted company"


async def remove_admin(uow: UnitOfWork, company: Company, admin: User) -> None:
    """Close the company if `admin` is its last one. The caller holds the company lock."""
    other_admins = [
        user for user in await list_admins(uow.session, company.id) if user.id != admin.id
    ]
    if not other_admins:
        await close_company(uow, company)
    elif company.billing_email == admin.email:
        company.billing_email = other_admins[0].email


async def close_company(uow: UnitOfWork, company: Company) -> None:
    """Suspend the company. Its fees and issued statements stay, as bookkeeping law requires."""
    # Only an admin can remove a driver, so a driver who stayed could never change company or role.
    await remove_drivers(uow, company.id, await lock_driver_users(uow.session, company.id))
    if company.status is CompanyStatus.PENDING:
        await erase_unapproved_company(uow, company)
    company.status = CompanyStatus.SUSPENDED
    company.status_reason = None

    await uow.session.execute(delete(InviteCode).where(InviteCode.company_id == company.id))
    await uow.session.execute(
        delete(QueuedMail).where(QueuedMail.recipient == company.billing_email)
    )
    company.billing_email = None
    # An operator's reason for a decision can name the admin.
    await uow.session.execute(
        update(AuditEntry).where(AuditEntry.target_id == company.id).values(reason=None)
    )
    # Deleted before the commit: a failure then leaves the request pending, not the file behind.
    if company.license_file_key is not None:
        await uow.gateways.files.delete(company.license_file_key)
    company.license_file_key = company.license_content_type = None


async def erase_unapproved_company(uow: UnitOfWork, company: Company) -> None:
    """It has no trips to account for, and a sole trader's details identify the person."""
    company.name = ERASED_COMPANY_NAME
    company.address = company.license_number = ""
    # A suspended company reserves its business ID, which an unverified claim must not do.
    company.business_id = ""
    await uow.session.execute(delete(Vehicle).where(Vehicle.company_id == company.id))
