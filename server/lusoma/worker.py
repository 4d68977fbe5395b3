"""The background jobs: `celery -A lusoma.worker worker --beat`."""

from uuid import UUID

from celery.schedules import crontab
from sqlalchemy import NullPool, create_engine

from lusoma.account.service import erase_account, list_marked_user_ids
from lusoma.clock import get_system_time
from lusoma.config import WorkerSettings
from lusoma.redaction import redact_errors
from lusoma.retention import prune_expired_rows
from lusoma.task_queue import ERASE_ACCOUNT_TASK, create_task_queue

settings = WorkerSettings()
app = create_task_queue(settings.redis_url)
# By default the worker exits after 100 failed attempts to reach Redis.
app.conf.broker_connection_max_retries = None
# Pooled connections must not be shared by the worker's forked processes.
engine = create_engine(settings.database_url, poolclass=NullPool, hide_parameters=True)


@app.task(name=ERASE_ACCOUNT_TASK)
def erase_requested_account(user_id: str) -> None:
    with redact_errors(), engine.begin() as connection:
        erase_account(connection, user_id=UUID(user_id))


@app.task(name="lusoma.sweep_deletion_requests")
def sweep_deletion_requests() -> None:
    """Queue the erasures again, one task each, in case a task was lost or failed."""
    with redact_errors(), engine.connect() as connection:
        user_ids = list_marked_user_ids(connection)
    for user_id in user_ids:
        erase_requested_account.delay(str(user_id))


@app.task(name="lusoma.prune_database")
def prune_database() -> None:
    with redact_errors(), engine.begin() as connection:
        prune_expired_rows(connection, now=get_system_time())


app.add_periodic_task(crontab(minute="*/5"), sweep_deletion_requests.s())
app.add_periodic_task(crontab(hour=0, minute=30), prune_database.s())
