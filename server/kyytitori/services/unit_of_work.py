from collections.abc import AsyncIterator, Collection
from contextlib import asynccontextmanager
from dataclasses import dataclass
from functools import partial
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.core.database import Database, Transaction
from kyytitori.core.settings import Settings
from kyytitori.gateways.interfaces import EventName, Gateways, PushPayload
from kyytitori.models.notifications import NotificationType


class UnitOfWork(Transaction):
    """One use case: a transaction, one reading of the clock, and the events to publish."""

    def __init__(self, session: AsyncSession, settings: Settings, gateways: Gateways) -> None:
        super().__init__(session)
        self.settings = settings
        self.gateways = gateways
        self.now = gateways.clock.now()

    def publish(self, name: EventName, payload: BaseModel, *, user_ids: Collection[UUID]) -> None:
        """Send a socket event after the commit."""
        self.call_after_commit(
            partial(self.gateways.events.publish, name, payload, user_ids=user_ids)
        )

    async def send_push(
        self,
        user_id: UUID,
        notification_type: NotificationType,
        *,
        request_id: UUID | None = None,
        trip_id: UUID | None = None,
    ) -> None:
        payload = PushPayload(created_at=self.now, request_id=request_id, trip_id=trip_id)
        await self.gateways.push.send(self, user_id, notification_type, payload)


@dataclass(frozen=True)
class Runtime:
    """The dependencies that routes, socket handlers and jobs share."""

    settings: Settings
    gateways: Gateways
    database: Database

    @asynccontextmanager
    async def begin(self, *, read_only: bool = False) -> AsyncIterator[UnitOfWork]:
        """Commit when the block ends, or roll back when it raises."""
        database = self.database
        session = database.create_read_session() if read_only else database.create_session()
        try:
            uow = UnitOfWork(session, self.settings, self.gateways)
            yield uow
            if not read_only:
                await uow.commit()
        finally:
            await session.close()
