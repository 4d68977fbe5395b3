"""One-time sign-in codes."""

import hmac
import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from lusoma.auth.models import SignInCode
from lusoma.auth.signer import Signer
from lusoma.errors import ApiError

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


async def store_code(
    connection: AsyncConnection, *, signer: Signer, email: str, code: str, now: datetime
) -> None:
    """Store `code` for `email`, replacing any earlier code."""
    values = {
        "code_hash": _hash_code(signer, email, code),
        "attempt_count": 0,
        "expires_at": now + CODE_LIFETIME,
    }
    await connection.execute(
        insert(SignInCode)
        .values(email_hash=signer.hash_text(email), **values)
        .on_conflict_do_update(index_elements=[SignInCode.email_hash], set_=values)
    )


async def consume_code(
    connection: AsyncConnection, *, signer: Signer, email: str, code: str, now: datetime
) -> ApiError | None:
    """Delete the stored code if `code` matches it, and count a failed attempt otherwise.

    A failure is returned, not raised, because raising would roll back the attempt count.
    """
    is_for_email = SignInCode.email_hash == signer.hash_text(email)
    # The row lock serialises parallel attempts.
    result = await connection.execute(select(SignInCode).where(is_for_email).with_for_update())
    stored = result.first()

    if stored is None or stored.expires_at <= now:
        return ApiError(400, "otp_expired", "The code has expired or was already used.")
    if stored.attempt_count >= MAX_ATTEMPT_COUNT:
        return ApiError(400, "otp_exhausted", f"The code allows {MAX_ATTEMPT_COUNT} attempts.")
    if not hmac.compare_digest(stored.code_hash, _hash_code(signer, email, code)):
        await connection.execute(
            update(SignInCode).where(is_for_email).values(attempt_count=stored.attempt_count + 1)
        )
        return ApiError(400, "otp_invalid", "The code is incorrect.")

    await connection.execute(delete(SignInCode).where(is_for_email))
    return None


def _hash_code(signer: Signer, email: str, code: str) -> str:
    return signer.hash_text(f"{code}:{email}")
