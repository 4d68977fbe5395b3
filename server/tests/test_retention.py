from datetime import timedelta

import pytest

from lusoma.after_restore import record_restore
from lusoma.retention import prune_expired_rows
from tests.api_client import request_code
from tests.factories import build_account_writes, build_edit, build_upsert
from tests.rows import count_all_rows


def prune_database(engine, *, now):
    with engine.begin() as connection:
        prune_expired_rows(connection, now=now)


@pytest.mark.parametrize(
    ("age", "expected_empty_tables"),
    [
        (timedelta(minutes=9), set()),
        (timedelta(minutes=11), {"sign_in_codes"}),
        (timedelta(days=89), {"sign_in_codes"}),
        (timedelta(days=91), {"sign_in_codes", "write_receipts"}),
        (timedelta(days=364), {"sign_in_codes", "write_receipts"}),
        (timedelta(days=366), {"sign_in_codes", "write_receipts", "user_sessions"}),
    ],
)
async def test_pruning_removes_only_expired_rows(device, engine, clock, age, expected_empty_tables):
    await device.push_writes(*build_account_writes(device.user_id))
    await request_code(device.client)
    with engine.begin() as connection:
        record_restore(connection, now=clock.now)

    prune_database(engine, now=clock.now + age)

    empty_tables = {name for name, row_count in count_all_rows(engine).items() if row_count == 0}
    assert empty_tables == expected_empty_tables


async def test_write_repeated_after_pruning_does_not_undo_a_later_edit(device, engine, clock):
    write = build_upsert("semester")
    await device.push_writes(write, build_edit(write, name="Edited", updatedAt="2027-03-15T07:00Z"))
    clock.advance(days=91)
    prune_database(engine, now=clock.now)

    [result] = await device.push_writes(write)

    assert (result["status"], result["serverChange"]["payload"]["name"]) == ("superseded", "Edited")
