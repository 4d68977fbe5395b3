"""The backup and restore commands of docs/deployment.md."""

import pytest

from dev.stack.postgresql import find_postgresql_program
from lusoma import after_restore, migrate
from tests.api_client import sign_in
from tests.factories import build_account_writes, build_upsert


@pytest.fixture
async def restore_backup(deployment, device, tmp_path, monkeypatch):
    """Backs up an account with records, and returns a function that restores it."""
    await device.push_writes(*build_account_writes(device.user_id))
    monkeypatch.setenv("DATABASE_URL", deployment.database_url)
    database_option = f"--dbname={deployment.database_url}"
    backup_path = tmp_path / "lusoma.dump"
    pg_dump = find_postgresql_program("pg_dump")
    deployment.run_command(pg_dump, database_option, "--format=custom", f"--file={backup_path}")

    def restore_backup():
        pg_restore = find_postgresql_program("pg_restore")
        options = ["--clean", "--if-exists", "--no-owner", "--single-transaction"]
        deployment.run_command(pg_restore, database_option, *options, backup_path)
        migrate.main()
        after_restore.main()

    return restore_backup


async def push_semesters(device, *, count):
    """Return the changes that the push made."""
    results = await device.push_writes(*(build_upsert("semester") for _ in range(count)))
    return [result["serverChange"] for result in results]


async def test_restore_returns_the_records_of_the_backup(device, restore_backup):
    expected_changes = (await device.pull_page())["changes"]
    await push_semesters(device, count=3)

    restore_backup()

    assert (await device.pull_page())["changes"] == expected_changes


@pytest.mark.parametrize("later_change_count", [1, 3, 5])
async def test_cursor_ahead_of_the_backup_receives_every_later_change(
    device, second_device, restore_backup, later_change_count
):
    await push_semesters(device, count=3)
    cursor = (await device.pull_page())["cursor"]

    restore_backup()
    expected_changes = await push_semesters(second_device, count=later_change_count)

    assert (await device.pull_page(since=cursor))["changes"] == expected_changes


async def test_cursor_issued_between_two_restores_receives_every_later_change(
    device, second_device, restore_backup
):
    restore_backup()
    await push_semesters(device, count=3)
    cursor = (await device.pull_page())["cursor"]

    restore_backup()
    expected_changes = await push_semesters(second_device, count=5)

    assert (await device.pull_page(since=cursor))["changes"] == expected_changes


async def test_account_created_after_the_backup_is_reported_as_lost(client, mailer, restore_backup):
    new_device = await sign_in(client, mailer, email="new@example.com")

    restore_backup()

    response = await new_device.get("/sync")
    assert (response.status_code, response.json()["code"]) == (401, "account_lost")


async def test_restored_account_is_reported_as_deleted_after_its_deletion(device, restore_backup):
    restore_backup()

    await device.post("/account/deletion")

    assert (await device.get("/sync")).json()["code"] == "account_deleted"


async def test_account_created_after_the_restore_is_reported_as_deleted_after_its_deletion(
    client, mailer, restore_backup
):
    restore_backup()
    new_device = await sign_in(client, mailer, email="new@example.com")

    await new_device.post("/account/deletion")

    assert (await new_device.get("/sync")).json()["code"] == "account_deleted"
