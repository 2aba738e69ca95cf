import httpx
import pytest

from kyytitori.services import sign_in_codes
from tests.support.servers import run_server


@pytest.fixture
def request_two_codes(settings, database, mail, monkeypatch):
    """Return the statuses of two requests, which share a limit if they count as one address."""
    monkeypatch.setattr(sign_in_codes, "MAX_HOURLY_CODES_PER_IP_ADDRESS", 1)

    async def request_two_codes(*forwarded_for_headers, trusted_proxies):
        proxy_settings = settings.model_copy(update={"trusted_proxies": trusted_proxies})
        async with (
            run_server(proxy_settings, mail=mail) as server,
            httpx.AsyncClient(base_url=server.url, trust_env=False) as client,
        ):
            responses = [
                await client.post(
                    "/auth/code",
                    json={"email": f"user{index}@example.com"},
                    headers={"X-Forwarded-For": header},
                )
                for index, header in enumerate(forwarded_for_headers)
            ]
        return [response.status_code for response in responses]

    return request_two_codes


async def test_address_from_the_trusted_proxy_is_used(request_two_codes):
    statuses = await request_two_codes("192.0.2.1", "192.0.2.2", trusted_proxies="127.0.0.1")

    assert statuses == [204, 204]


async def test_address_from_another_peer_is_ignored(request_two_codes):
    statuses = await request_two_codes("192.0.2.1", "192.0.2.2", trusted_proxies="127.0.0.2")

    assert statuses == [204, 429]


async def test_address_that_the_client_prepends_is_ignored(request_two_codes):
    statuses = await request_two_codes(
        "192.0.2.1, 192.0.2.9", "192.0.2.2, 192.0.2.9", trusted_proxies="127.0.0.1"
    )

    assert statuses == [204, 429]
