"""Accesses the database through the metadata, so that a new table is covered without an edit."""

from sqlalchemy import delete, select

from lusoma.database import Base


def read_all_rows(engine):
    """Return the rows of each table by table name, in primary key order."""
    with engine.connect() as connection:
        return {
            name: connection.execute(select(table).order_by(*table.primary_key)).all()
            for name, table in Base.metadata.tables.items()
        }


def count_all_rows(engine):
    return {name: len(rows) for name, rows in read_all_rows(engine).items()}


def delete_all_rows(engine):
    with engine.begin() as connection:
        for table in Base.metadata.sorted_tables:
            connection.execute(delete(table))
