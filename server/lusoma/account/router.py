import logging
from uuid import UUID

from celery import Celery
from fastapi import APIRouter, BackgroundTasks, Response
from kombu.exceptions import OperationalError

from lusoma.account.service import mark_for_deletion
from lusoma.auth.dependencies import CurrentCaller
from lusoma.context import Context
from lusoma.errors import describe_errors
from lusoma.task_queue import ERASE_ACCOUNT_TASK

logger = logging.getLogger(__name__)

router = APIRouter(prefix="/account", tags=["account"])


@router.post(
    "/deletion", status_code=202, response_class=Response, responses=describe_errors(401, 503)
)
async def request_deletion(caller: CurrentCaller, context: Context, tasks: BackgroundTasks) -> None:
    async with context.database.begin() as connection:
        await mark_for_deletion(
            connection, signer=context.signer, user_id=caller.user_id, now=context.clock()
        )
    tasks.add_task(context.announcer.announce_change, caller.user_id)
    tasks.add_task(_enqueue_erasure, context.task_queue, caller.user_id)


def _enqueue_erasure(task_queue: Celery, user_id: UUID) -> None:
    try:
        task_queue.send_task(ERASE_ACCOUNT_TASK, args=[str(user_id)])
    except OperationalError:
        logger.warning("Redis is unreachable; the periodic sweep will erase the account")
