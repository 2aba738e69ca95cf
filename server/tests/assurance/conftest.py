"""Module-scoped fixtures, because these tests share records that are slow to create."""

from dataclasses import replace

import pytest

from dev.databases import delete_user_data
from kyytitori.main import build_gateways, create_api
from kyytitori.services.unit_of_work import Runtime
from tests.assurance.sample_data import create_sample_data
from tests.support.factory import Factory
from tests.support.settings import build_settings
from tests.support.stand_ins import ManualClock, RecordingMailGateway


@pytest.fixture(scope="module")
def module_settings(database_url, tmp_path_factory):
    return build_settings(
        database_url,
        tmp_path_factory.mktemp("storage"),
        relay_phone_number="+35891234567",
        relay_api_key="relay-api-key-of-at-least-32-characters",
        metrics_token="metrics-token-of-at-least-32-characters",
    )


@pytest.fixture(scope="module")
async def sample_data(module_settings, migrated_database):
    await delete_user_data(migrated_database)
    stand_ins = {"clock": ManualClock(), "mail": RecordingMailGateway()}
    gateways = replace(build_gateways(module_settings), **stand_ins)
    app = create_api()
    app.state.runtime = Runtime(module_settings, gateways, migrated_database)
    return await create_sample_data(Factory(app))
