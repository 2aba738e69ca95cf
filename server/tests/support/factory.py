"""Creates accounts directly in the database, with API clients signed in to them."""

from itertools import count
from uuid import uuid4

from httpx import ASGITransport, AsyncClient
from stdnum.fi import ytunnus

from kyytitori.core.geometry import Point
from kyytitori.models.companies import Company, CompanyStatus
from kyytitori.models.drivers import Driver
from kyytitori.models.operators import Operator
from kyytitori.models.users import Language, Role, User
from kyytitori.models.vehicles import Vehicle
from kyytitori.services.sessions import start_session

HELSINKI = Point(60.16862, 24.94213)
PASILA = Point(60.19562, 24.94213)  # 3 km north of HELSINKI
HYVINKAA = Point(60.70822, 24.94213)  # 60 km north of HELSINKI
TAMPERE = Point(61.49827, 23.77149)
DRIVER_PHONE = "+358507654321"


class Actor(AsyncClient):
    """An API client that knows the IDs of its account."""

    id = email = token = company_id = vehicle_id = None


class Factory:
    def __init__(self, app):
        self.app = app
        self.runtime = app.state.runtime
        self._sequence = count(1)
        self._business_ids = (
            ytunnus.format(str(number))
            for number in count(30000000)
            if ytunnus.is_valid(str(number))
        )

    def create_client(self, token=None):
        client = Actor(
            transport=ASGITransport(self.app),
            base_url="http://127.0.0.1",
            headers={"Authorization": f"Bearer {token}"} if token else {},
        )
        client.token = token
        return client

    async def insert(self, model, /, **values):
        """Insert a row, with the current time as its default created_at."""
        async with self.runtime.begin() as uow:
            if hasattr(model, "created_at"):
                values.setdefault("created_at", uow.now)
            row = model(**values)
            uow.session.add(row)
        return row

    async def sign_in(self, account):
        """Return a client with a new session for a User or an Operator."""
        owner_field = "operator_id" if isinstance(account, Operator) else "user_id"
        async with self.runtime.begin() as uow:
            token = start_session(uow, **{owner_field: account.id})
        client = self.create_client(token)
        client.id, client.email = account.id, account.email
        client.company_id = getattr(account, "company_id", None)
        return client

    async def create_user(self, **values):
        defaults = {
            "auth_subject": str(uuid4()),
            "email": f"user{next(self._sequence)}@example.com",
            "name": "Aino Virtanen",
            "phone": "+358401234567",
            "language": Language.EN,
        }
        return await self.sign_in(await self.insert(User, **defaults | values))

    async def create_rider(self, **values):
        return await self.create_user(role=Role.RIDER, **values)

    async def create_operator(self):
        email = f"operator{next(self._sequence)}@example.com"
        return await self.sign_in(await self.insert(Operator, email=email))

    async def create_company(self, **values):
        defaults = {
            "name": "Kallion Taksi Oy",
            "business_id": next(self._business_ids),
            "status": CompanyStatus.APPROVED,
            "billing_email": "billing@example.com",
            "address": "Fleminginkatu 5, 00530 Helsinki",
            "license_number": "TL-12345",
        }
        return await self.insert(Company, **defaults | values)

    async def create_vehicle(self, company_id, **values):
        defaults = {"plate": f"KTX-{next(self._sequence)}", "model": "Škoda Superb", "seats": 4}
        return await self.insert(Vehicle, company_id=company_id, **defaults | values)

    async def create_admin(self, company_id=None, **values):
        company_id = company_id or (await self.create_company()).id
        defaults = {"name": "Leena Koskinen", "phone": "+358451112233"}
        return await self.create_user(
            role=Role.COMPANY_ADMIN, company_id=company_id, **defaults | values
        )

    async def create_driver(
        self, *, position=PASILA, company_id=None, vehicle_id=None, name="Mikko Laine", **values
    ):
        """Create an available driver; by default with a company and a vehicle of their own."""
        company_id = company_id or (await self.create_company()).id
        vehicle_id = vehicle_id or (await self.create_vehicle(company_id)).id
        client = await self.create_user(
            role=Role.DRIVER, company_id=company_id, name=name, phone=DRIVER_PHONE
        )
        defaults = {
            "available": True,
            "last_lat": position.lat,
            "last_lng": position.lng,
            "last_seen_at": self.runtime.gateways.clock.now(),
        }
        await self.insert(
            Driver,
            user_id=client.id,
            company_id=company_id,
            vehicle_id=vehicle_id,
            **defaults | values,
        )
        client.vehicle_id = vehicle_id
        return client
