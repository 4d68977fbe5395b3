"""The declarative base and the connection pools."""

from contextlib import AbstractAsyncContextManager
from datetime import datetime
from typing import Any, ClassVar

from sqlalchemy import DateTime, MetaData
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine
from sqlalchemy.orm import DeclarativeBase

_ENGINE_OPTIONS: dict[str, Any] = {
    "hide_parameters": True,
    "pool_size": 10,
    "max_overflow": 0,
    "pool_timeout": 10,
    "connect_args": {
        "connect_timeout": 5,
        # Releases the row locks of a process that froze or lost its network in a transaction.
        "options": "-c idle_in_transaction_session_timeout=10s",
    },
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(referred_table_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {datetime: DateTime(timezone=True)}


class Database:
    def __init__(self, url: str) -> None:
        self._transaction_engine = create_async_engine(
            url, isolation_level="READ COMMITTED", **_ENGINE_OPTIONS
        )
        self._autocommit_engine = create_async_engine(
            url, isolation_level="AUTOCOMMIT", **_ENGINE_OPTIONS
        )

    def begin(self) -> AbstractAsyncContextManager[AsyncConnection]:
        """Open a transaction that commits when the block exits."""
        return self._transaction_engine.begin()

    def connect(self) -> AbstractAsyncContextManager[AsyncConnection]:
        """Open a connection for single-statement reads, with no BEGIN or ROLLBACK round trip."""
        return self._autocommit_engine.connect()

    async def dispose(self) -> None:
        await self._transaction_engine.dispose()
        await self._autocommit_engine.dispose()
