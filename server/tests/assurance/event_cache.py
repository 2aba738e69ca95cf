from uuid import UUID

from tests.support.responses import get_json, list_items

VERSIONED_EVENTS = {"offer:new", "offer:update", "request:closed", "request:expired", "trip:status"}


class EventCache:
    """Keeps each user's latest event about each record, as the app's cache does."""

    def __init__(self, events, clients):
        self._events = events.events
        self._clients = {client.id: client for client in clients}
        self._payloads = {}
        self._events.clear()

    async def check_against(self, snapshot):
        for (user_id, record_id), payload in self._apply_new_events().items():
            await self._check_against_fresh_read(snapshot, user_id, record_id, payload)
        for user_id, row in list_announced_rows(snapshot):
            cached_status = self._payloads.get((user_id, row.id), {}).get("status")
            assert cached_status == row.status, "missing event"

    def _apply_new_events(self):
        new_payloads = {}
        for event in self._events:
            for user_id in event.user_ids if event.name in VERSIONED_EVENTS else ():
                key = user_id, UUID(event.payload.get("id") or event.payload["requestId"])
                assert event.payload["version"] >= self._payloads.get(key, {}).get("version", 1)
                self._payloads[key] = new_payloads[key] = event.payload
        self._events.clear()
        return new_payloads

    async def _check_against_fresh_read(self, snapshot, user_id, record_id, payload):
        client = self._clients[user_id]
        if record_id in snapshot.trips:
            assert payload == get_json(await client.get(f"/trips/{record_id}"))
        elif record_id in snapshot.requests:
            request = snapshot.requests[record_id]
            rider = self._clients[request.rider_id]
            fresh = get_json(await rider.get(f"/requests/{record_id}"))
            assert (payload["status"], payload["version"]) == (fresh["status"], fresh["version"])
        elif payload["audience"] == "rider":
            offers = await list_items(client, f"/requests/{payload['requestId']}/offers")
            listed_offers = [offer for offer in offers if offer["id"] == payload["id"]]
            assert listed_offers == ([payload] if payload["status"] in ("sent", "accepted") else [])
        elif snapshot.drivers[user_id].removed_at is None:
            assert payload in await list_items(client, "/me/driver/offers", limit=100)


def list_announced_rows(snapshot):
    """Yield (user ID, row) for each status that the user must have received as an event."""
    for request in snapshot.requests.values():
        if request.status != "open":
            yield request.rider_id, request
    for offer in snapshot.offers.values():
        yield snapshot.requests[offer.request_id].rider_id, offer
        yield offer.driver_id, offer
    for trip in snapshot.trips.values():
        yield trip.rider_id, trip
        yield trip.driver_id, trip
