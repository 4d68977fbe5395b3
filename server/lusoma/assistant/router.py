from fastapi import APIRouter

from lusoma.assistant.schemas import MAX_TURN_LENGTH, AssistantRequest, AssistantResponse
from lusoma.auth.dependencies import CurrentCaller
from lusoma.body_limits import create_route_class
from lusoma.context import Context
from lusoma.errors import ApiError, describe_errors
from lusoma.model_client import ModelUnavailableError

MAX_BODY_BYTES = 256 * 1024

router = APIRouter(
    tags=["assistant"], route_class=create_route_class(max_body_bytes=MAX_BODY_BYTES)
)


@router.post("/assistant", responses=describe_errors(400, 401, 413, 422, 429, 503))
async def ask_assistant(
    body: AssistantRequest, caller: CurrentCaller, context: Context
) -> AssistantResponse:
    await context.rate_limiter.enforce_limit(
        context.settings.assistant_rate_limit, key=f"assistant:{caller.user_id}"
    )
    try:
        reply = await context.assistant_model.answer_question(
            question=body.question, snapshot=body.snapshot, history=body.history
        )
    except ModelUnavailableError as error:
        raise ApiError(503, "model_unavailable", f"The model server failed: {error}.") from error
    # The app sends the reply back as history, where a longer one would be refused.
    return AssistantResponse(reply=reply[:MAX_TURN_LENGTH])
