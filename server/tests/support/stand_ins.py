from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from kyytitori.core.errors.common import ServiceUnavailableError

START_TIME = datetime(2027, 1, 15, 10, 0, tzinfo=UTC)


class ManualClock:
    def __init__(self):
        self.time = START_TIME

    def now(self):
        return self.time

    def advance(self, **duration):
        self.time += timedelta(**duration)


@dataclass
class RecordedEvent:
    name: str
    payload: dict
    user_ids: set


class RecordingEventPublisher:
    def __init__(self):
        self.events = []
        self.request_rooms = []
        self.disconnected_session_ids = []
        self.connected_user_ids = set()

    async def publish(self, name, payload, *, user_ids):
        self.events.append(RecordedEvent(name, payload.model_dump(mode="json"), set(user_ids)))

    async def publish_to_groups(self, name, build_payload, *, user_ids_by_key):
        for key, user_ids in user_ids_by_key.items():
            await self.publish(name, build_payload(key), user_ids=user_ids)

    async def join_request_room(self, *, rider_id, request_id):
        self.request_rooms.append((rider_id, request_id))

    async def disconnect_sessions(self, auth_session_ids):
        self.disconnected_session_ids.extend(auth_session_ids)

    async def is_connected(self, user_id):
        return user_id in self.connected_user_ids

    def get_payloads(self, name, user_id):
        return [
            event.payload
            for event in self.events
            if event.name == name and user_id in event.user_ids
        ]


class RecordingMailGateway:
    def __init__(self):
        self.sent = []
        self.is_available = True

    async def send(self, mail):
        if not self.is_available:
            raise ServiceUnavailableError
        self.sent.append(mail)
