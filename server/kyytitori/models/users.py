from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kyytitori.models.base import Base, UuidPrimaryKey


class Role(StrEnum):
    RIDER = "rider"
    DRIVER = "driver"
    COMPANY_ADMIN = "companyAdmin"


class Language(StrEnum):
    FI = "fi"
    SV = "sv"
    EN = "en"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    auth_subject: Mapped[str | None] = mapped_column(unique=True)
    email: Mapped[str | None] = mapped_column(unique=True)
    role: Mapped[Role | None]
    # The company that the user administers or drives for.
    company_id: Mapped[UUID | None] = mapped_column(ForeignKey("companies.id"), index=True)
    name: Mapped[str] = mapped_column(default="")
    phone: Mapped[str] = mapped_column(default="")
    language: Mapped[Language] = mapped_column(default=Language.FI)
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]


def get_first_name(name: str) -> str:
    """Return the only part of `name` that other users may see."""
    return name.partition(" ")[0]
