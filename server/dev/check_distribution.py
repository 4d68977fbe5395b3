"""Installs the server outside the checkout, from its wheel and from a git URL, and uses it.

The wheel is built from the working tree. The git URL installs the current commit.
"""

import subprocess
import sys
import venv
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

import httpx2

from dev.stack.deployment import SERVER_DIRECTORY, Deployment, Installation
from dev.stack.process import TIMEOUT_SECONDS
from dev.stack.smtp import Inbox

_EMAIL = "student@example.com"


def run_in_checkout(*command: str | Path) -> str:
    return subprocess.check_output(command, cwd=SERVER_DIRECTORY, text=True).strip()


def build_wheel(output_directory: Path) -> str:
    run_in_checkout("poetry", "build", "--format=wheel", f"--output={output_directory}")
    [wheel_path] = output_directory.glob("*.whl")
    return str(wheel_path)


def build_git_url() -> str:
    commit = run_in_checkout("git", "rev-parse", "HEAD")
    return f"git+{SERVER_DIRECTORY.parent.as_uri()}@{commit}#subdirectory={SERVER_DIRECTORY.name}"


def install_server(requirement: str, directory: Path) -> Installation:
    venv.create(directory, with_pip=True, symlinks=True)
    python_path = directory / "bin" / "python"
    command = [str(python_path), "-m", "pip", "install", "--quiet", "--no-compile", requirement]
    subprocess.run(command, cwd=directory, check=True)
    return Installation(python_path, working_directory=directory)


def sign_in(client: httpx2.Client, inbox: Inbox) -> None:
    client.post("/auth/otp/request", json={"email": _EMAIL}).raise_for_status()
    response = client.post("/auth/otp/verify", json={"email": _EMAIL, "code": inbox.last_code})
    client.headers["Authorization"] = f"Bearer {response.raise_for_status().json()['token']}"


def check_sync(client: httpx2.Client) -> None:
    now = client.get("/sync").raise_for_status().json()["serverTime"]
    dates = {"startDate": "2027-01-18", "endDate": "2027-05-22", "updatedAt": now}
    semester = {"id": str(uuid4()), "name": "Semester 1", "order": 0, **dates}
    change = {"entity": "semester", "op": "upsert", "payload": semester}
    write = {"id": str(uuid4()), "queuedAt": now, **change}
    client.post("/sync", json={"writes": [write]}).raise_for_status()

    changes = client.get("/sync").raise_for_status().json()["changes"]
    if [change["payload"]["id"] for change in changes] != [semester["id"]]:
        sys.exit(f"The pull returned {changes} instead of the pushed semester")


def check_scan(client: httpx2.Client, photo_path: Path) -> None:
    # The status is 422 when the scan finds no entry.
    client.post("/scan", files={"image": photo_path.read_bytes()}).raise_for_status()


def check_requirement(requirement: str, photo_path: Path) -> None:
    with TemporaryDirectory() as directory, ExitStack() as stack:
        installation = install_server(requirement, Path(directory))
        deployment = Deployment(stack, installation)
        deployment.run_command(installation.python_path.with_name("lusoma-migrate"))
        deployment.run_command(installation.python_path.with_name("lusoma-after-restore"))
        deployment.start_worker()
        api = deployment.start_api()
        with httpx2.Client(base_url=api.url, timeout=TIMEOUT_SECONDS) as client:
            sign_in(client, deployment.inbox)
            check_sync(client)
            check_scan(client, photo_path)


def main() -> None:
    with TemporaryDirectory() as directory:
        photo_path = Path(directory, "timetable.jpg")
        run_in_checkout(sys.executable, "-m", "tests.scan.generate_photo", photo_path)
        for requirement in (build_wheel(Path(directory)), build_git_url()):
            check_requirement(requirement, photo_path)
            print(f"Migration, sign-in, sync and scan work from {requirement}", flush=True)


if __name__ == "__main__":
    main()
