import pytest
from hypothesis import Phase
from hypothesis.stateful import run_state_machine_as_test

from kyytitori.services import acceptance, trip_endings
from tests.assurance.examples import build_search_settings, run_in_thread
from tests.assurance.state_machine import MarketplaceMachine


async def run_machine(factory, **options):
    """Return the final snapshot of each example."""
    snapshots = []
    await run_in_thread(
        lambda wait_for: run_state_machine_as_test(
            lambda: MarketplaceMachine(factory, wait_for, snapshots),
            settings=build_search_settings(example_count=12, stateful_step_count=20, **options),
        )
    )
    return snapshots


def list_outcomes(snapshot):
    for trip in snapshot.trips.values():
        yield trip.status
        if snapshot.requests[trip.request_id].pickup_time is not None:
            yield "booked"
    if snapshot.ratings:
        yield "rated"
    if snapshot.statements:
        yield "invoiced"
    yield from (request.status for request in snapshot.requests.values())


async def test_invariants_hold_through_every_outcome(factory):
    snapshots = await run_machine(factory)

    outcomes = {outcome for snapshot in snapshots for outcome in list_outcomes(snapshot)}
    assert outcomes >= {"expired", "booked", "completed", "rated", "invoiced"}
    assert outcomes & {"cancelledByRider", "cancelledByDriver"}


async def test_machine_detects_a_wrong_fee(factory, monkeypatch):
    monkeypatch.setattr(trip_endings, "calculate_fee_cents", lambda cents: cents + 50)

    with pytest.raises(AssertionError, match="wrong fees"):
        await run_machine(factory, phases=[Phase.generate])


async def test_machine_detects_a_missing_event(factory, monkeypatch):
    async def publish_nothing(uow, offers):
        return []

    monkeypatch.setattr(acceptance, "publish_offers", publish_nothing)

    with pytest.raises(AssertionError, match="missing event"):
        await run_machine(factory, phases=[Phase.generate])
