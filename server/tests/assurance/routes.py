"""A valid call of every route against the sample data, and the callers for whom it succeeds."""

from dataclasses import dataclass, field

from tests.support.accounts import COMPANY_FIELDS, EMAIL, PDF
from tests.support.rides import build_request_body

RIDERS = "rider other_rider"
DRIVERS = "driver colleague other_driver"
USERS = f"new_user {RIDERS} {DRIVERS} admin other_admin"
EVERYONE = f"anonymous {USERS} operator exchange monitor"


@dataclass
class Call:
    caller_names: str
    # A string such as "{trip_id}" stands for that value of the sample data.
    json: dict | None = None
    params: dict | None = None
    data: dict | None = None
    files: dict | None = None
    # Path parameters that take another value of the sample data than the one of their own name.
    path_values: dict = field(default_factory=dict)

    def get_path_parameters(self, values):
        return values | {name: values[source] for name, source in self.path_values.items()}

    def build_options(self, values):
        """Return the keyword arguments of httpx's `request`."""
        templates = {"json": self.json, "params": self.params, "data": self.data}
        return {"files": self.files} | {
            option: {
                name: value.format(**values) if isinstance(value, str) else value
                for name, value in template.items()
            }
            for option, template in templates.items()
            if template is not None
        }

    async def send(self, client, route, values):
        method, path = route.split()
        url = path.format(**self.get_path_parameters(values))
        return await client.request(method, url, **self.build_options(values))


COMPLETED_TRIP = {"trip_id": "completed_trip_id"}
PENDING_COMPANY = {"company_id": "pending_company_id"}
POINT = {"lat": 60.17, "lng": 24.94}

PUBLIC_CALLS = {
    "GET /health": Call(EVERYONE),
    "GET /places/credits": Call(EVERYONE),
    "POST /auth/code": Call(EVERYONE, {"email": EMAIL}),
    "POST /auth/verify": Call(EVERYONE, {"email": "{rider_email}", "code": "{rider_code}"}),
    "POST /operator/auth/code": Call(EVERYONE, {"email": EMAIL}),
    "POST /operator/auth/verify": Call(
        EVERYONE, {"email": "{operator_email}", "code": "{operator_code}"}
    ),
}

ACCOUNT_CALLS = {
    "POST /auth/renew": Call(USERS),
    "POST /auth/logout": Call(USERS),
    "GET /me": Call(USERS),
    "PATCH /me": Call(USERS, {"language": "sv"}),
    "GET /me/export": Call(USERS),
    "POST /me/deletion": Call(USERS),
    "DELETE /me/deletion": Call(USERS),
    "POST /me/device-tokens": Call(USERS, {"token": "device-1", "platform": "ios"}),
    "GET /me/notifications": Call(USERS),
    "POST /me/notifications/acknowledge": Call(USERS, {"ids": []}),
    "GET /me/places": Call(USERS),
    "POST /me/places": Call(USERS, POINT | {"kind": "home", "label": "Kaivokatu 1"}),
    "DELETE /me/places/{place_id}": Call("rider"),
    "GET /me/recent-destinations": Call(USERS),
    "GET /me/blocks": Call(USERS),
    "PUT /me/blocks/{driver_id}": Call(RIDERS),
    "DELETE /me/blocks/{driver_id}": Call(USERS),
    "GET /places": Call(USERS, params={"q": "Pasila"}),
    "GET /places/reverse": Call(USERS, params=POINT),
}

COMPANY_CALLS = {
    # The riders are refused because they have unfinished trips.
    "POST /companies": Call("new_user", COMPANY_FIELDS),
    "POST /me/driver": Call("new_user", {"inviteCode": "{code}"}),
    "GET /companies/{company_id}": Call("admin"),
    "PATCH /companies/{company_id}": Call("admin", {"name": "Uusi Taksi Oy"}),
    "GET /companies/{company_id}/license": Call("admin"),
    "POST /companies/{company_id}/license": Call("admin", files={"file": PDF}),
    "GET /companies/{company_id}/trips": Call("admin"),
    "GET /companies/{company_id}/drivers": Call("admin"),
    "DELETE /companies/{company_id}/drivers/{driver_id}": Call("admin"),
    "GET /companies/{company_id}/invite-codes": Call("admin"),
    "POST /companies/{company_id}/invite-codes": Call("admin"),
    "DELETE /companies/{company_id}/invite-codes/{code}": Call("admin"),
    "GET /companies/{company_id}/vehicles": Call("admin"),
    "POST /companies/{company_id}/vehicles": Call(
        "admin", {"plate": "ABC-123", "model": "Toyota Corolla", "seats": 4}
    ),
    "PATCH /companies/{company_id}/vehicles/{vehicle_id}": Call("admin", {"features": ["pet"]}),
    "DELETE /companies/{company_id}/vehicles/{vehicle_id}": Call("admin"),
    "GET /companies/{company_id}/statements": Call("admin"),
    "GET /companies/{company_id}/statements/{month}": Call("admin"),
    "GET /companies/{company_id}/statements/{month}/pdf": Call("admin"),
    "GET /companies/{company_id}/statements/{month}/csv": Call("admin"),
}

MARKET_CALLS = {
    "GET /me/driver": Call(DRIVERS),
    "PATCH /me/driver": Call(
        DRIVERS, {"lastLat": 60.2, "lastLng": 24.9, "returnToLat": 61.5, "returnToLng": 23.8}
    ),
    "GET /me/driver/requests": Call(DRIVERS),
    # other_driver has no recent position, so the request does not reach them.
    "GET /me/driver/requests/{request_id}": Call("driver colleague"),
    "GET /me/driver/offers": Call(DRIVERS),
    "GET /me/driver/earnings": Call(DRIVERS),
    "GET /me/driver/earnings/summary": Call(DRIVERS, params={"period": "month"}),
    "GET /fee-estimate": Call(USERS, params={"priceCents": 4000}),
    "GET /drivers/{driver_id}": Call(f"{RIDERS} driver"),
    "GET /requests": Call(USERS),
    # other_rider already has an open request.
    "POST /requests": Call("rider", build_request_body()),
    "GET /requests/{request_id}": Call("other_rider"),
    "POST /requests/{request_id}/cancel": Call("other_rider"),
    "GET /requests/{request_id}/price-context": Call("other_rider"),
    "GET /requests/{request_id}/offers": Call("other_rider"),
    # driver already has a sent offer.
    "POST /requests/{request_id}/offers": Call(
        "colleague", {"vehicleId": "{vehicle_id}", "priceCents": 4000, "etaMin": 8}
    ),
    "POST /offers/{offer_id}/withdraw": Call("driver"),
    "POST /offers/{offer_id}/accept": Call("other_rider"),
}

TRIP_CALLS = {
    "GET /trips": Call(USERS),
    "GET /me/current-trips": Call(USERS),
    "GET /trips/{trip_id}": Call("rider driver"),
    "POST /trips/{trip_id}/status": Call(
        "driver", {"status": "arrived", "expectedStatus": "assigned"}
    ),
    "POST /trips/{trip_id}/confirm": Call("driver"),
    "POST /trips/{trip_id}/call": Call("rider driver"),
    "POST /trips/{trip_id}/report": Call("rider driver", {"description": "Late"}),
    "POST /trips/{trip_id}/rating": Call("rider", {"stars": 4}, path_values=COMPLETED_TRIP),
    "POST /trips/{trip_id}/summary-email": Call("rider", path_values=COMPLETED_TRIP),
    "POST /trips/{trip_id}/repeat": Call("rider", path_values={"trip_id": "cancelled_trip_id"}),
    "POST /reviews/{review_id}/report": Call(f"{RIDERS} driver", {"description": "Untrue"}),
    "POST /relay/resolve": Call("exchange", {"accessCode": "{access_code}"}),
}

OPERATOR_CALLS = {
    "POST /operator/auth/logout": Call("operator"),
    "GET /operator/audit-entries": Call("operator"),
    "GET /operator/overview": Call("operator"),
    "GET /operator/workload": Call("operator"),
    "GET /operator/companies": Call("operator"),
    "GET /operator/companies/{company_id}": Call("operator"),
    "GET /operator/companies/{company_id}/license": Call("operator"),
    "POST /operator/companies/{company_id}/approve": Call("operator", path_values=PENDING_COMPANY),
    "POST /operator/companies/{company_id}/request-changes": Call(
        "operator", {"reason": "Licence missing"}, path_values=PENDING_COMPANY
    ),
    "POST /operator/companies/{company_id}/suspend": Call("operator"),
    "GET /operator/deletion-requests": Call("operator"),
    "POST /operator/deletion-requests/{deletion_request_id}/process": Call("operator"),
    "GET /operator/reports": Call("operator"),
    "GET /operator/reports/{report_id}": Call("operator"),
    "POST /operator/reports/{report_id}/hide-review": Call("operator"),
    "POST /operator/reports/{report_id}/close-trip": Call(
        "operator", {"finalPriceCents": 3800}, path_values={"report_id": "stuck_report_id"}
    ),
    "POST /operator/reports/{report_id}/resolve": Call("operator", {"note": "Handled"}),
    "GET /operator/statements": Call("operator"),
    "GET /operator/statements/{statement_id}/files/{file_format}": Call("operator"),
    "POST /operator/statements/{statement_id}/mark-paid": Call("operator"),
    "POST /operator/statements/{statement_id}/mark-unpaid": Call("operator"),
}

CALLS_OUTSIDE_OPENAPI = {
    "GET /metrics": Call("monitor"),
    "GET /deletion": Call(EVERYONE),
    "GET /deletion/style.css": Call(EVERYONE),
    "GET /deletion/fonts/{weight}.ttf": Call(EVERYONE),
    "POST /deletion/code": Call(EVERYONE, data={"email": EMAIL}),
    "POST /deletion/confirm": Call(
        EVERYONE, data={"email": "{deletion_email}", "code": "{deletion_code}"}
    ),
}

CALLS = (
    PUBLIC_CALLS
    | ACCOUNT_CALLS
    | COMPANY_CALLS
    | MARKET_CALLS
    | TRIP_CALLS
    | OPERATOR_CALLS
    | CALLS_OUTSIDE_OPENAPI
)
