"""Revocable sessions."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import and_, bindparam, delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from lusoma.auth.models import Restore, User, UserSession
from lusoma.auth.signer import InvalidTokenError, TokenClaims

SESSION_LIFETIME = timedelta(days=365)

_SELECT_CALLER = (
    select(User.revision, UserSession.expires_at)
    .outerjoin(
        UserSession,
        and_(UserSession.user_id == User.id, UserSession.id == bindparam("session_id")),
    )
    .where(User.id == bindparam("user_id"), User.deletion_requested_at.is_(None))
)


class AccountDeletedError(InvalidTokenError):
    def __init__(self) -> None:
        super().__init__("account_deleted")


class AccountLostError(InvalidTokenError):
    """The account is newer than a restored backup, so its phones hold the only copy of its data."""

    def __init__(self) -> None:
        super().__init__("account_lost")


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    session_id: UUID
    # The user's latest committed revision at the time of authentication.
    revision: int


async def create_session(connection: AsyncConnection, *, email: str, now: datetime) -> TokenClaims:
    """Create a session for the account of `email`, and the account if there is none."""
    result = await connection.execute(
        insert(User)
        .values(id=uuid4(), email=email, created_at=now)
        # DO NOTHING would return no row for an existing account.
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User.id, User.created_at)
    )
    user = result.one()
    claims = TokenClaims(user_id=user.id, session_id=uuid4(), user_created_at=user.created_at)
    await connection.execute(
        insert(UserSession).values(
            id=claims.session_id, user_id=claims.user_id, expires_at=now + SESSION_LIFETIME
        )
    )
    return claims


async def load_caller(connection: AsyncConnection, *, claims: TokenClaims, now: datetime) -> Caller:
    result = await connection.execute(
        _SELECT_CALLER, {"user_id": claims.user_id, "session_id": claims.session_id}
    )
    row = result.first()
    if row is None:
        if await _is_lost_by_restore(connection, user_created_at=claims.user_created_at):
            raise AccountLostError
        raise AccountDeletedError
    if row.expires_at is None or row.expires_at <= now:
        raise InvalidTokenError
    return Caller(user_id=claims.user_id, session_id=claims.session_id, revision=row.revision)


async def _is_lost_by_restore(connection: AsyncConnection, *, user_created_at: datetime) -> bool:
    condition = exists().where(
        Restore.last_user_created_at < user_created_at, Restore.restored_at >= user_created_at
    )
    return bool(await connection.scalar(select(condition)))


async def revoke_session(connection: AsyncConnection, *, session_id: UUID) -> None:
    await connection.execute(delete(UserSession).where(UserSession.id == session_id))
