from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect

from dev.services import create_temporary_database
from lusoma.database import Base
from lusoma.migrate import build_alembic_config


def test_migrations_produce_the_models_schema(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_downgrade_removes_every_table():
    with create_temporary_database() as database_url:
        command.downgrade(build_alembic_config(database_url), "base")

        engine = create_engine(database_url, poolclass=NullPool)
        assert inspect(engine).get_table_names() == ["alembic_version"]
