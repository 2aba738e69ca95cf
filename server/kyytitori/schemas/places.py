from typing import Literal

from pydantic import Field

from kyytitori.schemas.common import ApiModel, Location

PlaceCategory = Literal[
    "address",
    "street",
    "locality",
    "airport",
    "station",
    "port",
    "stop",
    "hospital",
    "hotel",
    "shop",
    "restaurant",
    "other",
]


class PlaceResult(Location):
    """`label` is the complete text, such as "Mannerheimintie 1, Helsinki"."""

    name: str
    municipality: str
    category: PlaceCategory
    approximate: bool = Field(
        description="A search gave the nearest house number, or a lookup only a nearby locality."
    )
    distance_km: float | None


class DataCredit(ApiModel):
    source: str
    license: str
