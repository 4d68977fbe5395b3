"""The production processes on private PostgreSQL, Redis and SMTP servers, all on loopback."""

import os
import secrets
import subprocess
import sys
from collections.abc import Iterator, Sequence
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.ports import find_free_port
from dev.services import create_database, find_tessdata_directory
from dev.stack.postgresql import run_postgresql
from dev.stack.process import ServiceProcess
from dev.stack.smtp import run_smtp_server
from lusoma.migrate import migrate_database

SERVER_DIRECTORY = Path(__file__).parents[2]
PING_INTERVAL_SECONDS = 300

# The flags that docs/deployment.md prescribes.
_UVICORN_FLAGS = (
    "--no-access-log",
    "--timeout-keep-alive=75",
    "--ws-max-size=4096",
    "--ws-per-message-deflate=false",
    f"--ws-ping-interval={PING_INTERVAL_SECONDS}",
)
_RELAXED_RATE_LIMITS = {
    f"{name}_RATE_LIMIT": "1000000/minute"
    for name in ("OTP_EMAIL", "OTP_IP", "SYNC", "ASSISTANT", "SCAN")
}


@dataclass(frozen=True)
class Installation:
    python_path: Path
    working_directory: Path


_CHECKOUT = Installation(Path(sys.executable), SERVER_DIRECTORY)


@dataclass(frozen=True)
class Api:
    process: ServiceProcess
    port: int

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    @property
    def socket_url(self) -> str:
        return f"ws://127.0.0.1:{self.port}/sync/events"


class Deployment:
    def __init__(self, stack: ExitStack, installation: Installation) -> None:
        """Start the servers, with an empty database. Closing `stack` stops every process."""
        self._stack = stack
        self._installation = installation
        self.directory = Path(stack.enter_context(TemporaryDirectory(prefix="lusoma-")))
        self.inbox = stack.enter_context(run_smtp_server())
        self.postgresql = stack.enter_context(run_postgresql(self.directory / "postgresql.log"))
        self.database_url = self.postgresql.build_url("lusoma")
        create_database(self.database_url)
        redis_port = find_free_port()
        self.redis = self._start_redis(redis_port)
        self.redis_url = f"redis://127.0.0.1:{redis_port}/0"
        self.jwt_secret = secrets.token_hex(32)
        self._environment = _RELAXED_RATE_LIMITS | {
            "DATABASE_URL": self.database_url,
            "REDIS_URL": self.redis_url,
            "JWT_SECRET": self.jwt_secret,
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(self.inbox.port),
            "SMTP_SECURITY": "none",
            "MAIL_FROM": "Lusoma <codes@example.com>",
            "TESSDATA_PREFIX": find_tessdata_directory(),
        }

    def start_api(self, *extra_flags: str) -> Api:
        port = find_free_port()
        arguments = ["uvicorn", "lusoma.main:app", f"--port={port}", *_UVICORN_FLAGS, *extra_flags]
        process = self._start_module(arguments, name=f"api-{port}", ready_text="Uvicorn running")
        return Api(process, port)

    def start_worker(self) -> ServiceProcess:
        """Start a worker without the scheduler, so that a periodic task runs only when sent."""
        arguments = ["celery", "--app=lusoma.worker", "worker", "--pool=solo", "--loglevel=INFO"]
        return self._start_module(arguments, name="worker", ready_text=" ready.")

    def run_command(self, *command: str | Path) -> None:
        """Run `command` to completion with the deployment's settings."""
        subprocess.run(
            command,
            cwd=self._installation.working_directory,
            env=os.environ | self._environment,
            check=True,
        )

    def _start_redis(self, port: int) -> ServiceProcess:
        process = ServiceProcess(
            ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""],
            ready_text="Ready to accept connections",
            log_path=self.directory / "redis.log",
            working_directory=self.directory,
        )
        return self._stack.enter_context(process)

    def _start_module(
        self, arguments: Sequence[str], *, name: str, ready_text: str
    ) -> ServiceProcess:
        process = ServiceProcess(
            [self._installation.python_path, "-m", *arguments],
            ready_text=ready_text,
            log_path=self.directory / f"{name}.log",
            working_directory=self._installation.working_directory,
            environment=self._environment,
        )
        return self._stack.enter_context(process)


@contextmanager
def deploy_checkout() -> Iterator[Deployment]:
    """Yield a deployment of this checkout, with a migrated database."""
    with ExitStack() as stack:
        deployment = Deployment(stack, _CHECKOUT)
        migrate_database(deployment.database_url)
        yield deployment
