import secrets
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from kyytitori.core.database import Transaction
from kyytitori.core.errors.trips import CallingUnavailableError
from kyytitori.models.calls import CallAccessCode
from kyytitori.schemas.trips import RelayCall

ACCESS_CODE_LENGTH = 8


def generate_access_code() -> str:
    return str(secrets.randbelow(10**ACCESS_CODE_LENGTH)).zfill(ACCESS_CODE_LENGTH)


class ExchangeCallRelay:
    """Issues the access codes that the telephone exchange behind `phone_number` resolves."""

    def __init__(self, phone_number: str | None) -> None:
        self._phone_number = phone_number

    async def open_call(
        self, transaction: Transaction, *, trip_id: UUID, callee_id: UUID
    ) -> RelayCall:
        if self._phone_number is None:
            raise CallingUnavailableError
        session = transaction.session
        select_code = select(CallAccessCode.code).filter_by(trip_id=trip_id, callee_id=callee_id)
        # The insert does nothing when another trip has the same code, so the loop tries again.
        while (code := await session.scalar(select_code)) is None:
            await session.execute(
                insert(CallAccessCode)
                .values(code=generate_access_code(), trip_id=trip_id, callee_id=callee_id)
                .on_conflict_do_nothing()
            )
        return RelayCall(phone_number=self._phone_number, access_code=code)
