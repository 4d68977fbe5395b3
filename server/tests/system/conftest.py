"""Two API processes and a worker, on a PostgreSQL and a Redis server that the tests start."""

import httpx2
import pytest
from sqlalchemy import NullPool, create_engine

from dev.stack.deployment import deploy_checkout
from dev.stack.process import TIMEOUT_SECONDS
from tests.api_client import Device
from tests.rows import delete_all_rows
from tests.system.recovery import wait_for_database


@pytest.fixture(scope="package")
def deployment():
    with deploy_checkout() as deployment:
        yield deployment


@pytest.fixture(scope="package")
def api(deployment):
    return deployment.start_api("--access-log")


@pytest.fixture(scope="package")
def second_api(deployment):
    return deployment.start_api()


@pytest.fixture(scope="package")
def worker(deployment):
    return deployment.start_worker()


@pytest.fixture
def engine(deployment):
    return create_engine(deployment.database_url, poolclass=NullPool)


@pytest.fixture(autouse=True)
def reset_deployment(deployment, api, second_api, worker, engine):
    """Undoes the test's faults and empties the database."""
    yield
    deployment.inbox.is_rejecting = False
    for process in [
        deployment.postgresql,
        deployment.redis,
        api.process,
        second_api.process,
        worker,
    ]:
        process.resume()
        if not process.is_running:
            process.start()
    wait_for_database(api)
    wait_for_database(second_api)
    delete_all_rows(engine)


@pytest.fixture
def mailer(deployment):
    return deployment.inbox


@pytest.fixture
async def client(api):
    async with httpx2.AsyncClient(base_url=api.url, timeout=TIMEOUT_SECONDS) as client:
        yield client


@pytest.fixture
async def second_device(second_api, device):
    """The account of `device`, served by the second API process."""
    async with httpx2.AsyncClient(base_url=second_api.url, timeout=TIMEOUT_SECONDS) as client:
        yield Device(client, device.token, device.user_id)
