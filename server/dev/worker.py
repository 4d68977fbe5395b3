"""The development worker with its scheduler: `python -m dev.worker`."""

import os
import sys

from dev.services import ServiceUnavailableError
from dev.settings import get_dev_database_url, get_dev_redis_url


def start_worker() -> None:
    environment = os.environ | {
        "DATABASE_URL": get_dev_database_url(),
        "REDIS_URL": get_dev_redis_url(),
    }
    celery = [sys.executable, "-m", "celery", "--quiet", "--app", "lusoma.worker"]
    os.execve(sys.executable, [*celery, "worker", "--beat", "--pool", "solo"], environment)


if __name__ == "__main__":
    try:
        start_worker()
    except ServiceUnavailableError as error:
        sys.exit(str(error))
