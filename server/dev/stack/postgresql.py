"""A private PostgreSQL server, run from the installed binaries."""

import os
import shutil
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.ports import find_free_port
from dev.stack.process import ServiceProcess

# PostgreSQL refuses to run as root.
_SYSTEM_USER = "postgres" if os.geteuid() == 0 else None
# The log must be in English, and on macOS the server does not start without a locale.
_ENVIRONMENT = {"LC_ALL": "C"}


def find_postgresql_program(name: str) -> Path:
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip(), name)


class PostgresqlProcess(ServiceProcess):
    def __init__(self, *, data_directory: Path, log_path: Path) -> None:
        self._port = find_free_port()
        super().__init__(
            [
                find_postgresql_program("postgres"),
                f"-D{data_directory}",
                f"--port={self._port}",
                "--listen_addresses=127.0.0.1",
                "--unix_socket_directories=",
                # As docs/deployment.md prescribes: an error's DETAIL line quotes the row.
                "--log_error_verbosity=terse",
            ],
            ready_text="ready to accept connections",
            log_path=log_path,
            working_directory=data_directory,
            environment=_ENVIRONMENT,
            user=_SYSTEM_USER,
        )

    def build_url(self, database_name: str) -> str:
        return f"postgresql://lusoma@127.0.0.1:{self._port}/{database_name}"


@contextmanager
def run_postgresql(log_path: Path) -> Iterator[PostgresqlProcess]:
    # `_SYSTEM_USER` may have no access to root's `TMPDIR`.
    with TemporaryDirectory(prefix="lusoma-postgresql-", dir="/tmp") as directory:
        if _SYSTEM_USER:
            shutil.chown(directory, _SYSTEM_USER)
        options = ["--username=lusoma", "--auth=trust", "--encoding=UTF8", "--no-sync"]
        subprocess.run(
            [find_postgresql_program("initdb"), *options, directory],
            cwd=directory,
            env=os.environ | _ENVIRONMENT,
            user=_SYSTEM_USER,
            stdout=subprocess.DEVNULL,
            check=True,
        )
        with PostgresqlProcess(data_directory=Path(directory), log_path=log_path) as process:
            yield process
