"""The `lusoma-after-restore` command, which runs between a restore and the start of the API."""

from datetime import datetime

from sqlalchemy import Connection, NullPool, create_engine, func, update

from lusoma.auth.models import User
from lusoma.clock import get_system_time
from lusoma.config import DatabaseSettings


def advance_revisions(connection: Connection, *, now: datetime) -> int:
    """Move each user's revision beyond every cursor issued so far, and return the user count.

    A fixed increment would issue the same revisions again after a second restore of one backup.
    The Unix time in microseconds grows faster than any user's revision, and is a safe integer in
    JavaScript until the year 2255.
    """
    min_revision = int(now.timestamp() * 1_000_000)
    statement = update(User).values(revision=func.greatest(User.revision, min_revision))
    return connection.execute(statement).rowcount


def main() -> None:
    engine = create_engine(DatabaseSettings().database_url, poolclass=NullPool)
    with engine.begin() as connection:
        user_count = advance_revisions(connection, now=get_system_time())
    print(f"Advanced the revisions of {user_count} users.")
