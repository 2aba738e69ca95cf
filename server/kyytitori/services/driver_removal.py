from collections.abc import Sequence
from uuid import UUID

from kyytitori.models.users import Role, User
from kyytitori.repositories.trips import lock_drivers
from kyytitori.services.company_events import publish_company_change
from kyytitori.services.drivers import clear_return_point
from kyytitori.services.trip_closure import stop_drivers
from kyytitori.services.unit_of_work import UnitOfWork


async def remove_drivers(uow: UnitOfWork, company_id: UUID, users: Sequence[User]) -> None:
    """Return each driver to the role choice. An admin only stops driving.

    The caller holds the locks of `users` and of the company.
    """
    driver_ids = [user.id for user in users]
    await stop_drivers(uow, driver_ids=driver_ids)
    for driver in (await lock_drivers(uow.session, driver_ids)).values():
        driver.removed_at = uow.now
        driver.vehicle_id = None
        clear_return_point(driver)
    for user in users:
        if user.role is Role.DRIVER:
            user.role = user.company_id = None
    publish_company_change(uow, company_id, user_ids=driver_ids)
