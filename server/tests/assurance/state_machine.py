"""Hypothesis plays riders, drivers, admins, the operator, the clock and the jobs."""

from datetime import timedelta

from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, initialize, precondition, rule

from tests.assurance.simulation import START_TIME, Simulation
from tests.support.factory import PASILA, TAMPERE

INDEXES = st.integers(0, 2)
# The rider's index, the destination and the minutes until a scheduled pickup.
REQUESTS = st.tuples(
    INDEXES, st.sampled_from([PASILA, TAMPERE]), st.sampled_from([None, None, 45, 180])
)
# The driver's index, the price and the ETA.
OFFERS = st.tuples(INDEXES, st.integers(500, 20_000), st.sampled_from([5, 20, 60]))
STARS = st.integers(1, 5)
# A request, its offers, the stage to which it is played, and the stars.
RIDES = st.tuples(
    REQUESTS,
    st.lists(OFFERS, min_size=1, max_size=3),
    st.sampled_from(["rated", "accepted", "offered", "cancelledByRider", "cancelledByDriver"]),
    STARS,
)
# Below the lifetime of the tokens.
MAX_DURATION = timedelta(days=20)


class MarketplaceMachine(RuleBasedStateMachine):
    def __init__(self, factory, wait_for, final_snapshots):
        super().__init__()
        self.simulation = Simulation(factory)
        self.wait_for = wait_for
        self.final_snapshots = final_snapshots
        self.run(self.simulation.start())

    def teardown(self):
        """Let the jobs expire the open requests and issue January's statements."""
        self.advance_clock(minutes=30 * 60, should_run_jobs=True)
        self.final_snapshots.append(self.simulation.snapshot)

    def run(self, operation):
        """Check the invariants after every operation, also within one rule."""
        self.wait_for(self.simulation.run_and_check(operation))

    def run_on_row(self, operation, table_name, statuses, index, *arguments):
        """Pick a row that has one of `statuses`, newest first, or else any row, to be refused."""
        rows = list(reversed(getattr(self.simulation.snapshot, table_name).values()))
        if candidates := [row for row in rows if row.status in statuses] or rows:
            self.run(operation(candidates[index % len(candidates)], *arguments))

    @initialize(rides=st.lists(RIDES, min_size=3, max_size=3))
    def start_with_rides(self, rides):
        """Hypothesis disables random rules in each example, which would leave some with no trip."""
        for ride in rides:
            self.play_ride(ride)

    @rule(ride=RIDES)
    def play_ride(self, ride):
        request, offers, stage, stars = ride
        self.run(self.simulation.request_ride(*request))
        for offer in offers:
            self.send_offer(0, offer)
        if stage != "offered":
            self.accept_offer(0)
        if stage == "rated":
            self.complete_and_rate_trip(0, stars)
        if stage.startswith("cancelled"):
            self.cancel_trip(0, stage)

    @rule(index=INDEXES)
    def cancel_request(self, index):
        self.run_on_row(self.simulation.cancel_request, "requests", ["open"], index)

    @rule(index=INDEXES, offer=OFFERS)
    def send_offer(self, index, offer):
        self.run_on_row(self.simulation.send_offer, "requests", ["open"], index, *offer)

    @rule(index=INDEXES)
    def withdraw_offer(self, index):
        self.run_on_row(self.simulation.withdraw_offer, "offers", ["sent"], index)

    @rule(index=INDEXES)
    def accept_offer(self, index):
        self.run_on_row(self.simulation.accept_offer, "offers", ["sent"], index)

    @rule(index=INDEXES, discount_cents=st.integers(-1, 499))
    def advance_trip(self, index, discount_cents=0):
        statuses = ["assigned", "arrived", "onboard"]
        self.run_on_row(self.simulation.advance_trip, "trips", statuses, index, discount_cents)

    @rule(index=INDEXES, stars=STARS)
    def complete_and_rate_trip(self, index, stars):
        for _ in range(3):
            self.advance_trip(index)
        self.rate_trip(0, stars)

    @rule(
        index=INDEXES, status=st.sampled_from(["cancelledByRider", "cancelledByDriver", "noShow"])
    )
    def cancel_trip(self, index, status):
        statuses = ["assigned", "arrived"]
        self.run_on_row(self.simulation.cancel_trip, "trips", statuses, index, status)

    @rule(index=INDEXES, stars=STARS)
    def rate_trip(self, index, stars):
        self.run_on_row(self.simulation.rate_trip, "trips", ["completed"], index, stars)

    @rule(index=INDEXES)
    def repeat_trip(self, index):
        self.run_on_row(self.simulation.repeat_trip, "trips", ["cancelledByDriver"], index)

    @rule(driver_index=INDEXES)
    def go_unavailable(self, driver_index):
        self.run(self.simulation.set_availability(driver_index, False))

    @rule(driver_index=INDEXES)
    def toggle_membership(self, driver_index):
        self.run(self.simulation.toggle_membership(driver_index))

    @rule(driver_index=INDEXES)
    def toggle_suspension(self, driver_index):
        self.run(self.simulation.toggle_suspension(driver_index))

    @rule(final_price_cents=st.sampled_from([None, 500]))
    def close_stuck_trips(self, final_price_cents):
        self.run(self.simulation.close_stuck_trips(final_price_cents))

    @precondition(lambda self: self.simulation.clock.now() < START_TIME + MAX_DURATION)
    @rule(minutes=st.sampled_from([6, 11, 45, 30 * 60]), should_run_jobs=st.booleans())
    def advance_clock(self, minutes, should_run_jobs):
        self.run(self.simulation.advance_clock(minutes, should_run_jobs))
