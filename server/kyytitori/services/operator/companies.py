from uuid import UUID

from sqlalchemy.exc import IntegrityError

from kyytitori.core.errors.companies import BusinessIdTakenError
from kyytitori.core.errors.operations import CompanyAbandonedError, CompanyStatusConflictError
from kyytitori.models.companies import Company, CompanyStatus
from kyytitori.models.operators import AuditAction
from kyytitori.repositories.companies import is_business_id_taken, list_admins
from kyytitori.repositories.locks import lock_row
from kyytitori.repositories.operator.companies import (
    count_vehicles,
    get_company,
    list_driver_ids,
)
from kyytitori.repositories.principals import OperatorPrincipal
from kyytitori.schemas.companies import CompanyDetail
from kyytitori.schemas.operator.companies import Contact, OperatorCompanyDetail
from kyytitori.services.companies import build_company_detail
from kyytitori.services.company_events import publish_change_to_members
from kyytitori.services.mail import queue_mail
from kyytitori.services.operator.audit import record_audit_entry
from kyytitori.services.trip_closure import stop_drivers
from kyytitori.services.unit_of_work import UnitOfWork

MAIL_TEMPLATES = {
    AuditAction.COMPANY_APPROVED: "company_approved",
    AuditAction.COMPANY_CHANGES_REQUESTED: "company_changes_requested",
    AuditAction.COMPANY_SUSPENDED: "company_suspended",
    AuditAction.COMPANY_REINSTATED: "company_reinstated",
}


async def get_company_detail(uow: UnitOfWork, company_id: UUID) -> OperatorCompanyDetail:
    company = await get_company(uow.session, company_id)
    admins = await list_admins(uow.session, company_id)
    return OperatorCompanyDetail(
        **dict(build_company_detail(company)),
        license_content_type=company.license_content_type,
        admins=[Contact.model_validate(admin) for admin in admins],
        driver_count=len(await list_driver_ids(uow.session, company_id)),
        vehicle_count=await count_vehicles(uow.session, company_id),
        is_business_id_taken=company.status is CompanyStatus.PENDING
        and await is_business_id_taken(uow.session, company.business_id),
    )


async def announce_decision(
    uow: UnitOfWork,
    operator: OperatorPrincipal,
    company: Company,
    action: AuditAction,
    reason: str | None,
) -> CompanyDetail:
    """Audit the decision, tell the members' apps and email the admins."""
    record_audit_entry(uow, operator, action, company.id, reason=reason)
    await publish_change_to_members(uow, company.id)
    for admin in await list_admins(uow.session, company.id):
        if admin.email:
            await queue_mail(
                uow,
                recipient=admin.email,
                language=admin.language,
                template=MAIL_TEMPLATES[action],
                context={
                    "company_name": company.name,
                    "reason": reason,
                    "support_email": uow.settings.support_email,
                },
                user_id=admin.id,
            )
    return build_company_detail(company)


async def approve_company(
    uow: UnitOfWork, operator: OperatorPrincipal, company_id: UUID, *, reason: str | None
) -> CompanyDetail:
    """Approve a pending company, or reinstate a suspended one."""
    company = await lock_row(uow.session, Company, company_id)
    if company.status is CompanyStatus.APPROVED:
        raise CompanyStatusConflictError
    if company.billing_email is None:
        raise CompanyAbandonedError
    was_pending = company.status is CompanyStatus.PENDING
    company.status, company.status_reason = CompanyStatus.APPROVED, None
    try:
        await uow.session.flush()
    except IntegrityError as error:
        raise BusinessIdTakenError from error
    action = AuditAction.COMPANY_APPROVED if was_pending else AuditAction.COMPANY_REINSTATED
    return await announce_decision(uow, operator, company, action, reason)


async def request_company_changes(
    uow: UnitOfWork, operator: OperatorPrincipal, company_id: UUID, *, reason: str
) -> CompanyDetail:
    company = await lock_row(uow.session, Company, company_id)
    if company.status is not CompanyStatus.PENDING:
        raise CompanyStatusConflictError
    company.status_reason = reason
    action = AuditAction.COMPANY_CHANGES_REQUESTED
    return await announce_decision(uow, operator, company, action, reason)


async def suspend_company(
    uow: UnitOfWork, operator: OperatorPrincipal, company_id: UUID, *, reason: str | None
) -> CompanyDetail:
    company = await lock_row(uow.session, Company, company_id)
    # Suspending a pending claim would reserve its business ID and block the real owner.
    if company.status is not CompanyStatus.APPROVED:
        raise CompanyStatusConflictError
    company.status, company.status_reason = CompanyStatus.SUSPENDED, reason
    await stop_drivers(uow, driver_ids=await list_driver_ids(uow.session, company_id))
    return await announce_decision(uow, operator, company, AuditAction.COMPANY_SUSPENDED, reason)
