from uuid import UUID

from kyytitori.models.saved_places import SavedPlaceKind
from kyytitori.schemas.common import ApiModel, Label, Latitude, Location, Longitude


class SavedLocation(Location):
    id: UUID
    kind: SavedPlaceKind


class CreateSavedPlaceBody(ApiModel):
    """A new home or work place replaces the earlier one."""

    kind: SavedPlaceKind
    label: Label
    lat: Latitude
    lng: Longitude
