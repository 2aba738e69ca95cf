from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from kyytitori.core.clock import SystemClock
from kyytitori.core.database import Database
from kyytitori.models.auth import AuthSession
from kyytitori.models.operators import Operator
from kyytitori.schemas.typed_input import normalize_email


async def add_operator(database: Database, email: str) -> bool:
    """Return False if `email` is an operator already. Raise ValueError if it is malformed."""
    async with database.engine.begin() as connection:
        operator_id = await connection.scalar(
            insert(Operator)
            .values(email=normalize_email(email.strip()), created_at=SystemClock().now())
            .on_conflict_do_update(
                index_elements=[Operator.email],
                set_={"removed_at": None},
                where=Operator.removed_at.is_not(None),
            )
            .returning(Operator.id)
        )
    return operator_id is not None


async def remove_operator(database: Database, email: str) -> bool:
    """Return False if `email` is not an operator. Raise ValueError if it is malformed."""
    async with database.engine.begin() as connection:
        operator_id = await connection.scalar(
            update(Operator)
            .where(Operator.email == normalize_email(email.strip()), Operator.removed_at.is_(None))
            .values(removed_at=SystemClock().now())
            .returning(Operator.id)
        )
        if operator_id is None:
            return False
        await connection.execute(delete(AuthSession).where(AuthSession.operator_id == operator_id))
    return True
