"""Account deletion: the request, and the erasure that the worker performs."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Connection, delete, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from lusoma.auth.models import SignInCode, User, UserSession
from lusoma.auth.signer import Signer


async def mark_for_deletion(
    connection: AsyncConnection, *, signer: Signer, user_id: UUID, now: datetime
) -> None:
    """Record the request, revoke every session, and forget the email address and its code."""
    email = await connection.scalar(select(User.email).where(User.id == user_id))
    if email is None:
        return  # A parallel request has already marked the account.
    await connection.execute(
        delete(SignInCode).where(SignInCode.email_hash == signer.hash_text(email))
    )
    await connection.execute(
        update(User).where(User.id == user_id).values(email=None, deletion_requested_at=now)
    )
    await connection.execute(delete(UserSession).where(UserSession.user_id == user_id))


def list_marked_user_ids(connection: Connection) -> list[UUID]:
    return list(connection.scalars(select(User.id).where(User.deletion_requested_at.is_not(None))))


def erase_account(connection: Connection, *, user_id: UUID) -> None:
    """Delete a marked user. Foreign keys cascade to all of the user's rows."""
    connection.execute(
        delete(User).where(User.id == user_id, User.deletion_requested_at.is_not(None))
    )
