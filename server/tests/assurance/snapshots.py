from dataclasses import dataclass

from sqlalchemy import select

from kyytitori.models.companies import Company
from kyytitori.models.drivers import Driver
from kyytitori.models.fees import FeeEntry
from kyytitori.models.offers import Offer
from kyytitori.models.ratings import Rating
from kyytitori.models.requests import TripRequest
from kyytitori.models.statements import Statement
from kyytitori.models.trips import Trip


@dataclass
class Snapshot:
    """The rows of each table by primary key. Requests, offers and trips are oldest first."""

    requests: dict
    offers: dict
    trips: dict
    drivers: dict
    companies: dict
    fees: dict
    ratings: dict
    statements: dict


# The random IDs must not decide the order, or Hypothesis could not replay a failure.
STATEMENTS = {
    "requests": select(TripRequest).order_by(TripRequest.created_at),
    "offers": select(Offer).order_by(Offer.sequence_number),
    "trips": select(Trip).order_by(Trip.created_at),
    "drivers": select(Driver),
    "companies": select(Company),
    "fees": select(FeeEntry),
    "ratings": select(Rating),
    "statements": select(Statement),
}


async def take_snapshot(database):
    async with database.read_engine.connect() as connection:
        results = {name: await connection.execute(query) for name, query in STATEMENTS.items()}
    return Snapshot(**{name: {row[0]: row for row in rows} for name, rows in results.items()})
