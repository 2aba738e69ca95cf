from sqlalchemy.dialects.postgresql import insert

from kyytitori.core.clock import SystemClock
from kyytitori.core.database import Database
from kyytitori.models.operators import Operator
from kyytitori.schemas.typed_input import normalize_email


async def add_operator(database: Database, email: str) -> bool:
    """Return False if `email` is an operator already. Raise ValueError if it is malformed."""
    async with database.engine.begin() as connection:
        operator_id = await connection.scalar(
            insert(Operator)
            .values(email=normalize_email(email.strip()), created_at=SystemClock().now())
            .on_conflict_do_nothing()
            .returning(Operator.id)
        )
    return operator_id is not None
