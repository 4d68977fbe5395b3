from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Query, Response

from lusoma.auth.dependencies import CurrentCaller
from lusoma.auth.sessions import Caller
from lusoma.body_limits import create_route_class
from lusoma.context import AppContext, Context
from lusoma.errors import describe_errors
from lusoma.sync.events import stream_events
from lusoma.sync.pull import read_page
from lusoma.sync.push import apply_batch
from lusoma.sync.responses import build_pull_response, build_push_response
from lusoma.sync.schemas import PullResponse, PushRequest, PushResponse

MAX_BODY_BYTES = 2 * 1024 * 1024
# JavaScript's `Number.MAX_SAFE_INTEGER`.
_MAX_CURSOR = 2**53 - 1

router = APIRouter(tags=["sync"], route_class=create_route_class(max_body_bytes=MAX_BODY_BYTES))
router.add_api_websocket_route("/sync/events", stream_events)


@router.get("/sync", response_model=PullResponse, responses=describe_errors(401, 422, 429, 503))
async def pull_changes(
    caller: CurrentCaller, context: Context, since: Annotated[int, Query(ge=0, le=_MAX_CURSOR)] = 0
) -> Response:
    _enforce_rate_limit(context, caller)
    page = await read_page(context.database, caller=caller, since=since)
    return build_pull_response(page, now=context.clock())


@router.post(
    "/sync", response_model=PushResponse, responses=describe_errors(400, 401, 413, 422, 429, 503)
)
async def push_writes(
    body: PushRequest, caller: CurrentCaller, context: Context, tasks: BackgroundTasks
) -> Response:
    _enforce_rate_limit(context, caller)
    async with context.database.begin() as connection:
        batch_result = await apply_batch(
            connection, user_id=caller.user_id, writes=body.writes, clock=context.clock
        )
    if batch_result.has_changes:
        tasks.add_task(context.announcer.announce_change, caller.user_id)
    return build_push_response(body.writes, batch_result)


def _enforce_rate_limit(context: AppContext, caller: Caller) -> None:
    context.rate_limiter.enforce_process_limit(
        context.settings.sync_rate_limit, key=f"sync:{caller.user_id}"
    )
