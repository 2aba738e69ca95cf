"""Everything outside the database that a use case can reach."""

from collections.abc import Callable, Collection, Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Literal, Protocol, TypeVar
from uuid import UUID

from pydantic import BaseModel

from kyytitori.core.clock import Clock
from kyytitori.core.database import Transaction
from kyytitori.models.notifications import DeviceToken, NotificationType
from kyytitori.schemas.trips import RelayCall

KeyT = TypeVar("KeyT")

EventName = Literal[
    "offer:new",
    "offer:update",
    "request:new",
    "request:closed",
    "request:expired",
    "trip:status",
    "driver:position",
    "notification:new",
    "company:changed",
]


class EventPublisher(Protocol):
    async def publish(
        self, name: EventName, payload: BaseModel, *, user_ids: Collection[UUID]
    ) -> None: ...

    async def publish_to_groups(
        self,
        name: EventName,
        build_payload: Callable[[KeyT], BaseModel],
        *,
        user_ids_by_key: Mapping[KeyT, Collection[UUID]],
    ) -> None:
        """Send each group its own payload, which is built only if someone can receive it."""

    async def join_request_room(self, *, rider_id: UUID, request_id: UUID) -> None: ...

    async def disconnect_sessions(self, auth_session_ids: Collection[UUID]) -> None: ...

    async def is_connected(self, user_id: UUID) -> bool:
        """Return whether `user_id` has a socket on any worker."""


@dataclass(frozen=True)
class Attachment:
    file_name: str
    content_type: str
    content: bytes


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str
    attachments: tuple[Attachment, ...] = ()


class MailGateway(Protocol):
    async def send(self, mail: Mail) -> None:
        """Raise MailboxRejectedError or ServiceUnavailableError when `mail` is not accepted."""


@dataclass(frozen=True)
class PushPayload:
    created_at: datetime
    request_id: UUID | None = None
    trip_id: UUID | None = None


class PushGateway(Protocol):
    async def register(self, transaction: Transaction, token: DeviceToken) -> None: ...

    async def send(
        self,
        transaction: Transaction,
        user_id: UUID,
        notification_type: NotificationType,
        payload: PushPayload,
    ) -> None:
        """Deliver the notification only if `transaction` commits."""


class CallRelay(Protocol):
    async def open_call(
        self, transaction: Transaction, *, trip_id: UUID, callee_id: UUID
    ) -> RelayCall:
        """Return what to dial to reach `callee_id`, or raise CallingUnavailableError."""


class FileStorage(Protocol):
    async def write(self, key: str, content: bytes) -> None: ...

    async def read(self, key: str) -> bytes: ...

    async def delete(self, key: str) -> None: ...


@dataclass(frozen=True)
class Gateways:
    clock: Clock
    events: EventPublisher
    mail: MailGateway
    push: PushGateway
    files: FileStorage
    calls: CallRelay
