from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from kyytitori.models.vehicles import VehicleFeature
from kyytitori.schemas.common import SINGLE_LINE, ApiModel
from kyytitori.schemas.typed_input import Plate

VehicleFeatures = Annotated[
    list[VehicleFeature],
    Field(max_length=len(VehicleFeature)),
    AfterValidator(lambda features: list(dict.fromkeys(features))),
]


class VehicleDescription(ApiModel):
    """What a rider sees before acceptance."""

    model: str
    seats: int
    features: list[VehicleFeature]


class CompanyVehicle(VehicleDescription):
    id: UUID
    plate: str


class CreateVehicleBody(ApiModel):
    plate: Plate
    model: Annotated[str, Field(min_length=1, max_length=60), SINGLE_LINE]
    seats: Annotated[int, Field(ge=1, le=8)]
    features: VehicleFeatures = Field(default_factory=list)


class UpdateVehicleBody(ApiModel):
    features: VehicleFeatures
