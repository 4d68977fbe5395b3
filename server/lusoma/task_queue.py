"""The Celery configuration that the API and the worker share."""

from celery import Celery

ERASE_ACCOUNT_TASK = "lusoma.erase_account"

_REDIS_TIMEOUT_SECONDS = 2


def create_task_queue(redis_url: str) -> Celery:
    task_queue = Celery("lusoma", broker=redis_url)
    # With the defaults, publishing to an unresponsive Redis blocks for over a minute.
    task_queue.conf.task_publish_retry = False
    task_queue.conf.broker_transport_options = {
        "socket_timeout": _REDIS_TIMEOUT_SECONDS,
        "socket_connect_timeout": _REDIS_TIMEOUT_SECONDS,
    }
    task_queue.conf.task_default_queue = "lusoma"
    return task_queue
