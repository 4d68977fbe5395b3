"""No log of the API, the worker or PostgreSQL holds a code, token, address, question or mark."""

import re

import pytest
from sqlalchemy import text

from dev.stack.process import wait_until
from tests.api_client import EMAIL, request_code, sign_in, verify_code
from tests.assistant.snapshots import build_result, build_semester, build_snapshot
from tests.factories import build_upsert
from tests.system.recovery import open_ready_socket

QUESTION = "What was my mark in Computer Literacy?"
MARK = 73.625
RESULT = build_result("CSC1100 Computer Literacy", MARK, "B")
SNAPSHOT = build_snapshot(semesters=[build_semester("Year 1", "4.00", RESULT)])
# Every JSON Web Token starts with the Base64 of `{"`.
TOKEN_PREFIX = "eyJ"


class LogReader:
    """Reads what the processes have logged since the reader was created."""

    def __init__(self, processes, inbox):
        self._offsets = {process: len(process.read_log()) for process in processes}
        self._inbox = inbox

    def find_private_lines(self, *, after):
        """Wait until the text `after` is logged, then return the lines with private values."""
        wait_until(lambda: after in self._read_text())
        patterns = [re.escape(value) for value in (EMAIL, QUESTION, str(MARK), TOKEN_PREFIX)]
        pattern = "|".join([*patterns, rf"\b{self._inbox.last_code}\b"])
        return [line for line in self._read_text().splitlines() if re.search(pattern, line)]

    def _read_text(self):
        return "".join(process.read_log()[offset:] for process, offset in self._offsets.items())


@pytest.fixture(autouse=True)
def logs(deployment, api, worker):
    return LogReader([api.process, worker, deployment.postgresql], deployment.inbox)


@pytest.fixture
def fail_statements(engine):
    """Returns a function that makes statements fail with the row in the error's DETAIL."""

    def execute(statement):
        with engine.begin() as connection:
            connection.execute(text(statement))

    execute("""
        CREATE FUNCTION fail() RETURNS trigger LANGUAGE plpgsql
        AS $$ BEGIN RAISE check_violation USING DETAIL = coalesce(NEW, OLD)::text; END $$
    """)
    yield lambda event: execute(
        f"CREATE TRIGGER fault BEFORE {event} FOR EACH ROW EXECUTE FUNCTION fail()"
    )
    execute("DROP FUNCTION fail CASCADE")


async def push_mark(device, **fields):
    semester = build_upsert("semester")
    result = build_upsert("courseResult", semesterId=semester["payload"]["id"], mark=MARK, **fields)
    await device.post("/sync", json={"writes": [semester, result]})


async def test_life_of_an_account_logs_nothing_private(logs, api, client, mailer):
    device = await sign_in(client, mailer)
    async with open_ready_socket(api, device.token):
        await push_mark(device)
        await device.post("/assistant", json={"question": QUESTION, "snapshot": SNAPSHOT})
        await device.post("/account/deletion")

    assert logs.find_private_lines(after="succeeded in") == []


async def test_invalid_requests_log_nothing_private(logs, client, mailer, device):
    await verify_code(client, code=mailer.last_code)
    await push_mark(device, creditUnits=0)
    await device.post("/assistant", json={"question": QUESTION, "snapshot": MARK})

    assert logs.find_private_lines(after='/assistant HTTP/1.1" 422') == []


async def test_smtp_failure_logs_nothing_private(logs, client, mailer):
    mailer.is_rejecting = True

    await request_code(client)

    assert logs.find_private_lines(after="SMTP delivery failed") == []


async def test_database_failure_at_sign_in_logs_nothing_private(
    logs, client, mailer, fail_statements
):
    fail_statements("INSERT ON users")
    await request_code(client)

    await verify_code(client, code=mailer.last_code)

    assert logs.find_private_lines(after="Database request failed") == []


async def test_database_failure_in_a_push_logs_nothing_private(logs, device, fail_statements):
    fail_statements("INSERT ON course_results")

    await push_mark(device)

    assert logs.find_private_lines(after="Database request failed") == []


async def test_database_failure_in_the_worker_logs_nothing_private(logs, device, fail_statements):
    fail_statements("DELETE ON course_results")
    await push_mark(device)

    await device.post("/account/deletion")

    assert logs.find_private_lines(after="raised unexpected") == []
