import secrets
import threading

import httpx2
import pytest
from sqlalchemy import create_engine

from dev.services import (
    ServiceUnavailableError,
    create_temporary_database,
    find_tessdata_directory,
)
from dev.settings import get_test_redis_url
from lusoma.app import create_app
from lusoma.config import Settings
from tests.api_client import sign_in
from tests.completion_server import CompletionHandler, CompletionServer
from tests.fakes import FakeAssistantModel, FakeClock, FakeMailer, FakeTimetableReader
from tests.rows import delete_all_rows


@pytest.fixture(scope="session")
def service_settings():
    try:
        with create_temporary_database() as database_url:
            yield {
                "database_url": database_url,
                "redis_url": get_test_redis_url(),
                "tessdata_prefix": find_tessdata_directory(),
            }
    except ServiceUnavailableError as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture
def engine(service_settings):
    """A synchronous engine on the test database, which is emptied after the test."""
    engine = create_engine(service_settings["database_url"])
    yield engine
    delete_all_rows(engine)
    engine.dispose()


@pytest.fixture
def setting_overrides():
    """Parametrise or override this fixture to change the app's settings."""
    return {}


@pytest.fixture
def settings(service_settings, setting_overrides):
    # Sign-in rate limit keys derive from the secret, so each test has its own counters.
    defaults = {
        "jwt_secret": secrets.token_hex(32),
        "smtp_host": "127.0.0.1",
        "mail_from": "Lusoma <codes@example.com>",
    }
    return Settings(_env_file=None, **(service_settings | defaults | setting_overrides))


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def assistant_model():
    return FakeAssistantModel()


@pytest.fixture
def timetable_reader():
    return FakeTimetableReader()


@pytest.fixture
async def app(engine, settings, mailer, clock, assistant_model, timetable_reader):
    app = create_app(
        settings,
        mailer=mailer,
        clock=clock,
        assistant_model=assistant_model,
        timetable_reader=timetable_reader,
    )
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def client(app):
    transport = httpx2.ASGITransport(app)
    async with httpx2.AsyncClient(transport=transport, base_url="http://api.test") as client:
        yield client


@pytest.fixture
async def device(client, mailer):
    """A signed-in device of `student@example.com`."""
    return await sign_in(client, mailer)


@pytest.fixture
def model_server():
    with CompletionServer(("127.0.0.1", 0), CompletionHandler) as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()
