"""Place data. An import replaces these tables whole, so no foreign key may refer to them."""

from datetime import datetime

from sqlalchemy import BigInteger, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kyytitori.core.place_categories import HUB_RADII_KM, LOCALITY_CATEGORIES
from kyytitori.models.base import Base

# Mercator preserves angles, so the nearest point on the plane is the nearest on the ground.
POSITION_SQL = "point(lng, degrees(asinh(tand(lat))))"
IS_LOCALITY_SQL = f"category IN {LOCALITY_CATEGORIES} AND NOT is_duplicate"
IS_HUB_SQL = f"category IN {tuple(HUB_RADII_KM)} AND NOT is_duplicate"
IS_PROMINENT_SQL = "weight >= 26"


class PlaceDataset(Base):
    """The unit that an import replaces: the addresses, or one place list."""

    __tablename__ = "place_datasets"

    name: Mapped[str] = mapped_column(primary_key=True)
    row_count: Mapped[int]
    # Objects with the keys "source" and "license".
    credits: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    imported_at: Mapped[datetime]


class Place(Base):
    """A street, locality or venue. A name that the data lacks is ''."""

    __tablename__ = "places"
    __table_args__ = (
        Index(
            "ix_places_locality_position",
            text(POSITION_SQL),
            postgresql_using="gist",
            postgresql_where=text(IS_LOCALITY_SQL),
        ),
        Index(
            "ix_places_hub_position",
            text(POSITION_SQL),
            postgresql_using="gist",
            postgresql_where=text(IS_HUB_SQL),
        ),
    )

    # A hash of the content, so it stays the same from one import to the next.
    id: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    dataset: Mapped[str]
    category: Mapped[str]
    name_fi: Mapped[str]
    name_sv: Mapped[str]
    name_en: Mapped[str]
    municipality_code: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    # A locality's population, or a street's address count.
    size: Mapped[int]
    postal_codes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # Hidden but kept, because removing the dataset of the other copy makes it visible again.
    is_duplicate: Mapped[bool]


class PlaceAddress(Base):
    __tablename__ = "place_addresses"
    __table_args__ = (
        Index("ix_place_addresses_position", text(POSITION_SQL), postgresql_using="gist"),
    )

    street_id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    number: Mapped[int] = mapped_column(primary_key=True)
    letter: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    postal_code: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]


class PlaceTerm(Base):
    """The search index. It repeats the columns that ranking needs, to rank before any join."""

    __tablename__ = "place_terms"
    __table_args__ = (
        Index(None, "municipality_code", "term"),
        Index("ix_place_terms_prominent", "term", postgresql_where=text(IS_PROMINENT_SQL)),
    )

    # A whole name's search key, one later word of it, or "#" and the category.
    term: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    place_id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    municipality_code: Mapped[str] = mapped_column(Text(collation="C"))
    # The place's words, category and postal codes, each preceded by a space.
    keywords: Mapped[str]
    weight: Mapped[float]
    lat: Mapped[float]
    lng: Mapped[float]
