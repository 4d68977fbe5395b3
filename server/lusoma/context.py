"""The services that request handlers share."""

from dataclasses import dataclass
from typing import Annotated

from celery import Celery
from fastapi import Depends
from fastapi.requests import HTTPConnection

from lusoma.assistant.model import AssistantModel
from lusoma.auth.mailer import Mailer
from lusoma.auth.signer import Signer
from lusoma.clock import Clock
from lusoma.config import Settings
from lusoma.database import Database
from lusoma.rate_limits import RateLimiter
from lusoma.scan.reader import TimetableReader
from lusoma.sync.announcer import Announcer


@dataclass(frozen=True, kw_only=True)
class AppContext:
    settings: Settings
    clock: Clock
    mailer: Mailer
    assistant_model: AssistantModel
    timetable_reader: TimetableReader
    database: Database
    signer: Signer
    rate_limiter: RateLimiter
    announcer: Announcer
    task_queue: Celery


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
