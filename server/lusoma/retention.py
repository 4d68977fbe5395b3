"""Removes the rows that have outlived their use."""

from datetime import datetime, timedelta

from sqlalchemy import Connection, delete

from lusoma.auth.models import SignInCode, UserSession
from lusoma.sync.models import WriteReceiptRow

RECEIPT_LIFETIME = timedelta(days=90)


def prune_expired_rows(connection: Connection, *, now: datetime) -> None:
    connection.execute(
        delete(WriteReceiptRow).where(WriteReceiptRow.created_at < now - RECEIPT_LIFETIME)
    )
    connection.execute(delete(SignInCode).where(SignInCode.expires_at < now))
    connection.execute(delete(UserSession).where(UserSession.expires_at < now))
