from alembic import context
from sqlalchemy import NullPool, create_engine

import lusoma.sync.models  # noqa: F401 (registers every table on `Base.metadata`)
from lusoma.config import DatabaseSettings
from lusoma.database import Base

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
