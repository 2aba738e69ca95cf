from typing import Annotated

from pydantic import Field

from kyytitori.core.place_categories import PlaceCategory
from kyytitori.schemas.common import SINGLE_LINE, ApiModel, Location

SearchText = Annotated[str, Field(max_length=200), SINGLE_LINE]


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
