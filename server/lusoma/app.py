from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from lusoma.api import create_api
from lusoma.assistant.model import AssistantModel
from lusoma.auth.mailer import Mailer
from lusoma.auth.signer import Signer
from lusoma.clock import Clock
from lusoma.config import Settings
from lusoma.context import AppContext
from lusoma.database import Database
from lusoma.rate_limits import RateLimiter
from lusoma.scan.reader import TimetableReader
from lusoma.sync.announcer import Announcer
from lusoma.task_queue import create_task_queue


def create_app(
    settings: Settings,
    *,
    mailer: Mailer,
    clock: Clock,
    assistant_model: AssistantModel,
    timetable_reader: TimetableReader,
) -> FastAPI:
    context = AppContext(
        settings=settings,
        clock=clock,
        mailer=mailer,
        assistant_model=assistant_model,
        timetable_reader=timetable_reader,
        database=Database(settings.database_url),
        signer=Signer(settings.jwt_secret.get_secret_value()),
        rate_limiter=RateLimiter(settings.redis_url),
        announcer=Announcer(settings.redis_url),
        task_queue=create_task_queue(settings.redis_url),
    )

    @asynccontextmanager
    async def run_services(_: FastAPI) -> AsyncIterator[None]:
        async with context.announcer.run_listener():
            yield
        await context.database.dispose()

    app = create_api(run_services)
    app.state.context = context
    return app
