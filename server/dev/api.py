"""The development API: `python -m dev.api`. It prints sign-in codes instead of mailing them."""

import argparse
import asyncio
import signal
import sys
from contextlib import ExitStack
from pathlib import Path

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.staticfiles import StaticFiles

from dev.demo_account import DEMO_EMAIL, seed_demo_account
from dev.services import ServiceUnavailableError, create_temporary_database, prepare_database
from dev.settings import (
    build_dev_settings,
    get_dev_database_url,
    get_dev_redis_url,
    get_test_redis_url,
)
from lusoma.app import create_app
from lusoma.assistant.factory import create_assistant_model
from lusoma.clock import get_system_time
from lusoma.config import Settings
from lusoma.scan.factory import create_timetable_reader


class ConsoleMailer:
    async def send_code(self, *, email: str, code: str) -> None:
        print(f"Sign-in code for {email}: {code}", flush=True)


def create_dev_app(settings: Settings) -> FastAPI:
    app = create_app(
        settings,
        mailer=ConsoleMailer(),
        clock=get_system_time,
        assistant_model=create_assistant_model(settings),
        timetable_reader=create_timetable_reader(settings),
    )
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000, help="0 selects a free port")
    parser.add_argument(
        "--temporary", action="store_true", help="use an empty database that is dropped on exit"
    )
    parser.add_argument("--static", type=Path, help="also serve this exported browser preview")
    return parser.parse_args()


def serve_api(arguments: argparse.Namespace) -> None:
    with ExitStack() as stack:
        if arguments.temporary:
            database_url = stack.enter_context(create_temporary_database())
            redis_url = get_test_redis_url()
        else:
            database_url, redis_url = get_dev_database_url(), get_dev_redis_url()
            prepare_database(database_url)
            asyncio.run(seed_demo_account(database_url))
            print(f"Sign in as {DEMO_EMAIL}. Codes appear here.", flush=True)

        app = create_dev_app(build_dev_settings(database_url=database_url, redis_url=redis_url))
        if arguments.static:
            app.mount("/", StaticFiles(directory=arguments.static, html=True))
        uvicorn.run(
            app,
            host=arguments.host,
            port=arguments.port,
            access_log=False,
            timeout_keep_alive=75,
            ws_ping_interval=300,
            ws_per_message_deflate=False,
        )


if __name__ == "__main__":
    # The default SIGTERM action would skip dropping the temporary database.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    try:
        serve_api(parse_arguments())
    except ServiceUnavailableError as error:
        sys.exit(str(error))
