"""HTTP clients of a server process."""

import asyncio
from uuid import uuid4

import httpx

from tests.support.accounts import post_code, post_verify
from tests.support.factory import Actor, Factory
from tests.support.responses import get_json

REQUEST_TIMEOUT_SECONDS = 60
RETRY_DELAY_SECONDS = 0.1


class DirectTransport(httpx.AsyncHTTPTransport):
    """Opens a connection for each request, so that any worker can accept it."""

    def __init__(self):
        super().__init__(limits=httpx.Limits(max_keepalive_connections=0))


class RetryingTransport(DirectTransport):
    """Repeats a write with its Idempotency-Key after a 503 or a lost connection."""

    def __init__(self):
        super().__init__()
        self.acknowledged_count = 0
        self.failures = []

    async def handle_async_request(self, request):
        request.headers["Idempotency-Key"] = str(uuid4())
        async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
            while (response := await self._try_request(request)) is None:  # noqa: ASYNC110
                await asyncio.sleep(RETRY_DELAY_SECONDS)
        self.acknowledged_count += 1
        return response

    async def _try_request(self, request):
        try:
            response = await super().handle_async_request(request)
            await response.aread()
        except httpx.TransportError:
            self.failures.append("connection_lost")
            return None
        if response.status_code == 503:
            self.failures.append(response.json()["code"])
            return None
        return response


class ResponseDroppingTransport(RetryingTransport):
    """Closes each first attempt's connection when the response starts, after the commit."""

    async def _try_request(self, request):
        response = await DirectTransport.handle_async_request(self, request)
        await response.aclose()
        self.failures.append("response_dropped")
        return await super()._try_request(request)


class RemoteFactory(Factory):
    """Creates accounts in the database of `app`, with clients that call the server at `url`."""

    def __init__(self, app, url, transport=None):
        super().__init__(app)
        self.url = url
        self.transport = transport or DirectTransport()

    def create_client(self, token=None):
        client = Actor(transport=self.transport, base_url=self.url, timeout=REQUEST_TIMEOUT_SECONDS)
        client.token = token
        if token:
            client.headers["Authorization"] = f"Bearer {token}"
        return client


async def sign_in_by_mail(client, smtp):
    assert (await post_code(client)).status_code == 204
    return get_json(await post_verify(client, smtp.mails[0].code))
