"""Describes a point by its surroundings."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.core.errors.common import ServiceUnavailableError
from kyytitori.core.geometry import Point, calculate_haversine_km
from kyytitori.core.municipalities import MUNICIPALITIES
from kyytitori.core.place_categories import HUB_RADII_KM, LOCALITY_CATEGORIES
from kyytitori.models.users import Language
from kyytitori.repositories.places import FoundPlace, list_neighbours
from kyytitori.services.place_labels import format_label

# Within this distance, an address tells the municipality better than a locality's centre does.
MUNICIPALITY_ADDRESS_RADIUS_KM = 1.5
# Within this distance, a district is preferred to a nearer village or town centre.
DISTRICT_RADIUS_KM = 1.0


class Area(NamedTuple):
    label: str
    # The name of the region (maakunta), within which prices are compared.
    region: str


@dataclass(frozen=True)
class Surroundings:
    point: Point
    neighbours: list[FoundPlace]

    def measure_km(self, place: FoundPlace) -> float:
        return calculate_haversine_km(self.point, place.point)

    def find_address(self, radius_km: float) -> FoundPlace | None:
        addresses = (place for place in self.neighbours if place.number is not None)
        return next((place for place in addresses if self.measure_km(place) <= radius_km), None)

    def find_hub(self) -> FoundPlace | None:
        hubs = [
            place
            for place in self.neighbours
            if place.category in HUB_RADII_KM
            and self.measure_km(place) <= HUB_RADII_KM[place.category]
        ]
        # An airport is preferred to the railway station under it.
        return min(
            hubs,
            key=lambda hub: (-HUB_RADII_KM[hub.category], self.measure_km(hub)),
            default=None,
        )

    def get_locality(self) -> FoundPlace:
        localities = [place for place in self.neighbours if place.category in LOCALITY_CATEGORIES]
        if not localities:
            # `kyytitori migrate` has not loaded the bundled places yet.
            raise ServiceUnavailableError
        address = self.find_address(MUNICIPALITY_ADDRESS_RADIUS_KM)

        def get_sort_key(place: FoundPlace) -> tuple[bool, bool, float]:
            distance_km = self.measure_km(place)
            is_foreign = (
                address is not None and place.municipality_code != address.municipality_code
            )
            is_near_district = place.category == "district" and distance_km <= DISTRICT_RADIUS_KM
            return is_foreign, not is_near_district, distance_km

        return min(localities, key=get_sort_key)


async def list_surroundings(session: AsyncSession, points: Sequence[Point]) -> list[Surroundings]:
    neighbours = await list_neighbours(session, points)
    return [Surroundings(*pair) for pair in zip(points, neighbours, strict=True)]


def describe_area(surroundings: Surroundings) -> Area:
    place = surroundings.find_hub() or surroundings.get_locality()
    municipality = MUNICIPALITIES[place.municipality_code]
    # Every driver sees the same stored label, so it is in the local majority language.
    return Area(format_label(place, Language(municipality.majority_language)), municipality.region)


async def describe_areas(session: AsyncSession, points: Sequence[Point]) -> list[Area]:
    """Name each point for drivers: a transport hub or a locality, never an address or a venue."""
    return [describe_area(item) for item in await list_surroundings(session, points)]
