from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from lusoma.context import Context
from lusoma.errors import describe_errors
from lusoma.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors(503))
async def check_health(context: Context) -> Health:
    async with context.database.connect() as connection:
        await connection.execute(select(1))
    return Health(status="ok")
