"""A child process that can be stopped, killed and started again."""

import os
import signal
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from pathlib import Path
from typing import Self

TIMEOUT_SECONDS = 120
_POLL_INTERVAL_SECONDS = 0.05


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition} is still false after {TIMEOUT_SECONDS} seconds")
        time.sleep(_POLL_INTERVAL_SECONDS)


class ServiceProcess:
    def __init__(
        self,
        command: Sequence[str | Path],
        *,
        ready_text: str,
        log_path: Path,
        working_directory: Path,
        environment: Mapping[str, str] | None = None,
        user: str | None = None,
    ) -> None:
        """The process counts as started once it has logged `ready_text`."""
        self._command = command
        self._ready_text = ready_text
        self._log_path = log_path
        self._working_directory = working_directory
        self._environment = {**os.environ, **(environment or {})}
        self._user = user

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_: object) -> None:
        self.stop()

    @property
    def pid(self) -> int:
        return self._process.pid

    @property
    def is_running(self) -> bool:
        return self._process.poll() is None

    def read_log(self) -> str:
        """Return the standard output and error of every run so far."""
        return self._log_path.read_text(errors="replace")

    def start(self) -> None:
        with self._log_path.open("ab") as log_file:
            log_offset = len(self.read_log())
            self._process = subprocess.Popen(
                self._command,
                cwd=self._working_directory,
                env=self._environment,
                user=self._user,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
            )
        try:
            wait_until(lambda: self._check_ready(log_offset))
        except BaseException as error:
            self.stop()
            error.add_note(self.read_log()[log_offset:])
            raise

    def stop(self, stop_signal: signal.Signals = signal.SIGINT) -> None:
        self._process.send_signal(stop_signal)
        self.resume()
        try:
            self._process.wait(TIMEOUT_SECONDS)
        finally:
            self._process.kill()

    def kill(self) -> None:
        self.stop(signal.SIGKILL)

    def suspend(self) -> None:
        """Make the process unresponsive while its connections stay open, as on a lost host."""
        self._process.send_signal(signal.SIGSTOP)

    def resume(self) -> None:
        self._process.send_signal(signal.SIGCONT)

    def _check_ready(self, log_offset: int) -> bool:
        if not self.is_running:
            raise subprocess.CalledProcessError(self._process.returncode, self._command)
        return self._ready_text in self.read_log()[log_offset:]
