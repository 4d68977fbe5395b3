"""The `lusoma-after-restore` command, which runs between a restore and the start of the API."""

from datetime import UTC, datetime

from sqlalchemy import Connection, NullPool, create_engine, func, insert, select, update

from lusoma.auth.models import Restore, User
from lusoma.clock import get_system_time
from lusoma.config import DatabaseSettings

_UNIX_EPOCH = datetime.fromtimestamp(0, UTC)


def advance_revisions(connection: Connection, *, now: datetime) -> int:
    """Move each user's revision beyond every cursor issued so far, and return the user count.

    A fixed increment would issue the same revisions again after a second restore of one backup.
    The Unix time in microseconds grows faster than any user's revision, and is a safe integer in
    JavaScript until the year 2255.
    """
    min_revision = int(now.timestamp() * 1_000_000)
    statement = update(User).values(revision=func.greatest(User.revision, min_revision))
    return connection.execute(statement).rowcount


def record_restore(connection: Connection, *, now: datetime) -> None:
    """Record which accounts the backup lacks, so that they are not reported as deleted."""
    last_created_at = connection.scalar(select(func.max(User.created_at))) or _UNIX_EPOCH
    connection.execute(
        insert(Restore).values(restored_at=now, last_user_created_at=last_created_at)
    )


def main() -> None:
    engine = create_engine(DatabaseSettings().database_url, poolclass=NullPool)
    now = get_system_time()
    with engine.begin() as connection:
        record_restore(connection, now=now)
        user_count = advance_revisions(connection, now=now)
    print(f"Advanced the revisions of {user_count} users.")
