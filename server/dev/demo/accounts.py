"""The fictional companies and people of the demo data."""

from dataclasses import dataclass

from kyytitori.models.vehicles import VehicleFeature

LOGINS = {
    "Rider": "rider@example.com",
    "Driver": "driver@example.com",
    "Company admin": "admin@example.com",
    "Operator": "operator@example.com",
}


@dataclass(frozen=True)
class DemoDriver:
    name: str
    email: str
    company_name: str
    business_id: str
    model: str
    plate: str
    trip_count: int
    per_km_cents: int
    seats: int = 4
    features: tuple[VehicleFeature, ...] = ()


LOGIN_DRIVER = DemoDriver(
    name="Mikko Laine",
    email=LOGINS["Driver"],
    company_name="Kallion Taksi Oy",
    business_id="9000001-1",
    model="Škoda Superb",
    plate="KTX-482",
    trip_count=140,
    per_km_cents=110,
    features=(VehicleFeature.LARGE_LUGGAGE,),
)
SIMULATED_DRIVERS = (
    DemoDriver(
        name="Sanna Niemi",
        email="sanna@example.com",
        company_name="Rantatien Autot",
        business_id="9000003-8",
        model="Toyota Corolla",
        plate="RTA-215",
        trip_count=120,
        per_km_cents=125,
        features=(VehicleFeature.CHILD_SEAT, VehicleFeature.PET),
    ),
    DemoDriver(
        name="Jonas Lindqvist",
        email="jonas@example.com",
        company_name="Nylands Taxi Ab",
        business_id="9000004-6",
        model="Mercedes Vito",
        plate="NYL-908",
        trip_count=0,
        per_km_cents=140,
        seats=8,
        features=tuple(VehicleFeature),
    ),
    DemoDriver(
        name="Ahmed Hassan",
        email="ahmed@example.com",
        company_name="Pasilan Kyyti",
        business_id="9000005-4",
        model="Volvo V90",
        plate="PSK-731",
        trip_count=64,
        per_km_cents=115,
        features=(VehicleFeature.LARGE_LUGGAGE,),
    ),
)
