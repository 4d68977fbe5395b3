import runpy
from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from dev.stack.process import ServiceProcess, wait_until
from lusoma.auth.models import SignInCode
from tests.api_client import EMAIL, request_code, sign_in
from tests.factories import build_account_writes
from tests.rows import count_all_rows, read_all_rows


@pytest.fixture
def send_scheduled_tasks(deployment, monkeypatch):
    """Returns a function that sends each task in the scheduler's table once."""
    monkeypatch.setenv("DATABASE_URL", deployment.database_url)
    monkeypatch.setenv("REDIS_URL", deployment.redis_url)
    with runpy.run_module("lusoma.worker")["app"] as task_queue:

        def send_scheduled_tasks():
            for entry in task_queue.conf.beat_schedule.values():
                task_queue.send_task(entry["task"])

        yield send_scheduled_tasks


async def create_full_account(client, mailer, *, email=EMAIL):
    device = await sign_in(client, mailer, email=email)
    await device.push_writes(*build_account_writes(device.user_id))
    await request_code(client, email=email)
    return device


@pytest.fixture
async def device(client, mailer):
    return await create_full_account(client, mailer)


def wait_for_erasure(engine, device):
    wait_until(lambda: device.user_id not in repr(read_all_rows(engine)["users"]))


async def test_erasure_leaves_no_row_in_any_table(device, engine):
    # Every table that can hold a user's data starts with a row.
    assert [name for name, count in count_all_rows(engine).items() if count == 0] == ["restores"]

    await device.post("/account/deletion")

    wait_for_erasure(engine, device)
    assert set(count_all_rows(engine).values()) == {0}


async def test_erasure_leaves_another_users_rows(client, mailer, engine):
    await create_full_account(client, mailer, email="other@example.com")
    expected_rows = read_all_rows(engine)
    device = await create_full_account(client, mailer)

    await device.post("/account/deletion")

    wait_for_erasure(engine, device)
    assert read_all_rows(engine) == expected_rows


async def test_pending_task_leaves_a_new_account_of_the_same_address(
    worker, client, mailer, device, engine
):
    expected_row_counts = count_all_rows(engine)
    worker.kill()
    await device.post("/account/deletion")
    new_account = await create_full_account(client, mailer)

    worker.start()

    wait_for_erasure(engine, device)
    assert count_all_rows(engine) == expected_row_counts
    assert len((await new_account.pull_page())["changes"]) == 8


@pytest.mark.parametrize("apply_fault", [ServiceProcess.kill, ServiceProcess.suspend])
async def test_sweep_erases_an_account_whose_deletion_was_requested_without_redis(
    deployment, api, device, engine, send_scheduled_tasks, apply_fault
):
    log_offset = len(api.process.read_log())
    apply_fault(deployment.redis)

    response = await device.post("/account/deletion")

    assert response.status_code == 202
    wait_until(lambda: "the periodic sweep will erase" in api.process.read_log()[log_offset:])
    deployment.redis.kill()
    deployment.redis.start()
    send_scheduled_tasks()
    wait_for_erasure(engine, device)
    assert set(count_all_rows(engine).values()) == {0}


async def test_scheduled_pruning_removes_only_the_expired_row(device, engine, send_scheduled_tasks):
    expected_rows = read_all_rows(engine) | {"sign_in_codes": []}
    with engine.begin() as connection:
        connection.execute(update(SignInCode).values(expires_at=datetime(2020, 1, 1, tzinfo=UTC)))

    send_scheduled_tasks()

    wait_until(lambda: count_all_rows(engine)["sign_in_codes"] == 0)
    assert read_all_rows(engine) == expected_rows
