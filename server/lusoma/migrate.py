"""The `lusoma-migrate` command, which needs no checkout and no `alembic.ini`."""

from alembic import command
from alembic.config import Config

from lusoma.config import DatabaseSettings


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "lusoma:migrations")
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


def main() -> None:
    migrate_database(DatabaseSettings().database_url)
