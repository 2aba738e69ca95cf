import unicodedata
from datetime import UTC, datetime
from typing import Annotated, Generic, TypeVar

from pydantic import AfterValidator, AwareDatetime, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def normalize_text(value: object) -> object:
    """Trim and NFC-normalize a string; reject characters that PostgreSQL cannot store."""
    if not isinstance(value, str):
        return value
    if any(char == "\x00" or unicodedata.category(char) == "Cs" for char in value):
        raise ValueError("text contains NUL or a lone surrogate")
    return unicodedata.normalize("NFC", value).strip()


def collapse_whitespace(value: object) -> object:
    return " ".join(value.split()) if isinstance(value, str) else value


def convert_to_utc(value: datetime) -> datetime:
    if not 2000 <= value.year <= 2200:
        raise ValueError("year must be between 2000 and 2200")
    return value.astimezone(UTC)


# Place these after the length constraints, which then count code points of the normalized text.
MULTILINE = BeforeValidator(normalize_text)
SINGLE_LINE = BeforeValidator(lambda value: collapse_whitespace(normalize_text(value)))

Label = Annotated[str, Field(min_length=1, max_length=200), SINGLE_LINE]
Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
Instant = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
Month = Annotated[str, Field(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$")]


class Location(ApiModel):
    label: str
    lat: float
    lng: float


class Stop(ApiModel):
    """One end of a trip. After the rider's data deletion it has no label and no coordinates."""

    label: str
    lat: float | None
    lng: float | None


class PageQuery(ApiModel):
    cursor: Annotated[str, Field(max_length=200)] | None = None
    limit: Annotated[int, Field(ge=1, le=100)] = 30
