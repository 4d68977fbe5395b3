"""Applies a batch of writes inside the caller's transaction."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection

from lusoma.auth.models import User
from lusoma.auth.sessions import AccountDeletedError
from lusoma.clock import Clock
from lusoma.schemas import normalize_instant
from lusoma.sync import storage
from lusoma.sync.resolver import (
    BatchResolver,
    Outcome,
    RecordKey,
    RecordState,
    get_record_key,
    get_semester_id,
)
from lusoma.sync.schemas import InvalidWrite, ValidWrite

# The lock serialises a user's pushes, so revisions are assigned in commit order.
_LOCK_USER = (
    select(User.revision, User.record_count)
    .where(User.id == bindparam("user_id"), User.deletion_requested_at.is_(None))
    .with_for_update(key_share=True)
)


@dataclass(frozen=True)
class BatchResult:
    outcomes: dict[UUID, Outcome]
    # The state of the batch's records after its last write.
    states: dict[RecordKey, RecordState]
    has_changes: bool


async def apply_batch(
    connection: AsyncConnection,
    *,
    user_id: UUID,
    writes: Sequence[ValidWrite | InvalidWrite],
    clock: Clock,
) -> BatchResult:
    user = (await connection.execute(_LOCK_USER, {"user_id": user_id})).first()
    if user is None:
        raise AccountDeletedError
    # Read under the lock, so that a later batch is never clamped to an earlier time.
    now = normalize_instant(clock())

    receipts = await storage.load_receipts(
        connection, user_id=user_id, write_ids=[write.id for write in writes]
    )
    states = await _load_affected_states(connection, user_id, writes)
    resolver = BatchResolver(
        user_id=user_id, states=states, record_count=user.record_count, now=now
    )
    new_outcomes: dict[UUID, Outcome] = {}
    for write in writes:
        if write.id not in receipts and write.id not in new_outcomes:
            new_outcomes[write.id] = resolver.resolve_write(write)

    await storage.store_batch(
        connection,
        user_id=user_id,
        outcomes=new_outcomes,
        changes=resolver.changes,
        previous_states=states,
        previous_revision=user.revision,
        record_count=resolver.record_count,
        now=now,
    )
    return BatchResult(
        outcomes=receipts | new_outcomes, states=resolver.states, has_changes=bool(resolver.changes)
    )


async def _load_affected_states(
    connection: AsyncConnection, user_id: UUID, writes: Sequence[ValidWrite | InvalidWrite]
) -> dict[RecordKey, RecordState]:
    record_ids = {key.id for write in writes if (key := get_record_key(write))}
    deleted_semester_ids = set()
    for write in writes:
        if isinstance(write, InvalidWrite):
            continue
        if semester_id := get_semester_id(write.payload):
            record_ids.add(semester_id)
        if write.entity == "semester" and write.op == "delete":
            deleted_semester_ids.add(write.payload.id)
    return await storage.load_states(
        connection, user_id=user_id, record_ids=record_ids, semester_ids=deleted_semester_ids
    )
