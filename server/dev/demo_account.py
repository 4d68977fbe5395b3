"""Fills `demo@example.com` with the sample student."""

import json
from datetime import date, datetime, timedelta
from pathlib import Path
from typing import Any
from uuid import uuid4

from lusoma.auth.sessions import create_session, revoke_session
from lusoma.clock import get_system_time
from lusoma.database import Database
from lusoma.sync.push import apply_batch
from lusoma.sync.schemas import PushRequest

DEMO_EMAIL = "demo@example.com"

_SAMPLE_PATH = Path(__file__).with_name("student.json")
# The Monday around which the sample is dated.
_SAMPLE_DATE = date(2027, 3, 15)


async def seed_demo_account(database_url: str) -> None:
    """Write the sample, dated around today. A record edited since is newer and is kept."""
    now = get_system_time()
    offset = now.astimezone().date() - _SAMPLE_DATE
    database = Database(database_url)
    async with database.begin() as connection:
        claims = await create_session(connection, email=DEMO_EMAIL, now=now)
        writes = [
            {
                "id": uuid4(),
                "entity": entity,
                "op": "upsert",
                "payload": {"id": claims.user_id} | _adapt_payload(payload, offset),
                "queuedAt": now,
            }
            for entity, payloads in _load_sample().items()
            for payload in payloads
        ]
        request = PushRequest.model_validate({"writes": writes})
        await apply_batch(
            connection, user_id=claims.user_id, writes=request.writes, clock=get_system_time
        )
        await revoke_session(connection, session_id=claims.session_id)
    await database.dispose()


def _load_sample() -> dict[str, list[dict[str, Any]]]:
    return dict(json.loads(_SAMPLE_PATH.read_bytes()))


def _adapt_payload(payload: dict[str, Any], offset: timedelta) -> dict[str, Any]:
    adapted = payload | {"isRetake": False}
    # Semesters move by whole weeks, so that they still start on a Monday.
    for key in payload.keys() & {"startDate", "endDate"}:
        adapted[key] = date.fromisoformat(payload[key]) + timedelta(weeks=offset.days // 7)
    for key in payload.keys() & {"startsAt", "endsAt", "dueAt"}:
        adapted[key] = datetime.fromisoformat(payload[key]) + offset
    return adapted
