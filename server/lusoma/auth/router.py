import logging

from fastapi import APIRouter, BackgroundTasks, Request

from lusoma.auth.codes import consume_code, generate_code, store_code
from lusoma.auth.dependencies import CurrentCaller
from lusoma.auth.mailer import MailDeliveryError
from lusoma.auth.schemas import CodeRequest, CodeVerification, SignInResponse
from lusoma.auth.sessions import create_session, revoke_session
from lusoma.body_limits import create_route_class
from lusoma.context import Context
from lusoma.errors import ApiError, describe_errors

logger = logging.getLogger(__name__)

router = APIRouter(
    prefix="/auth", tags=["auth"], route_class=create_route_class(max_body_bytes=4096)
)


@router.post("/otp/request", status_code=204, responses=describe_errors(400, 413, 422, 429, 503))
async def request_code(body: CodeRequest, request: Request, context: Context) -> None:
    ip_address = request.client.host if request.client else "unknown"
    for limit, subject in (
        (context.settings.otp_ip_rate_limit, ip_address),
        (context.settings.otp_email_rate_limit, body.email),
    ):
        key = f"otp:{context.signer.hash_text(subject)}"
        await context.rate_limiter.enforce_limit(limit, key=key)

    # The code is sent first, so that a failed delivery leaves the previous code valid.
    code = generate_code()
    try:
        await context.mailer.send_code(email=body.email, code=code)
    except MailDeliveryError as error:
        logger.error("SMTP delivery failed: %s", error)
        raise ApiError(503, "mail_unavailable", "The sign-in email could not be sent.") from error

    async with context.database.begin() as connection:
        await store_code(
            connection, signer=context.signer, email=body.email, code=code, now=context.clock()
        )


@router.post("/otp/verify", responses=describe_errors(400, 413, 422, 503))
async def verify_code(body: CodeVerification, context: Context) -> SignInResponse:
    now = context.clock()
    async with context.database.begin() as connection:
        failure = await consume_code(
            connection, signer=context.signer, email=body.email, code=body.code, now=now
        )
        if failure is None:
            claims = await create_session(connection, email=body.email, now=now)
            return SignInResponse(token=context.signer.encode_token(claims), user_id=claims.user_id)
    raise failure


@router.post("/logout", status_code=204, responses=describe_errors(401, 503))
async def log_out(caller: CurrentCaller, context: Context, tasks: BackgroundTasks) -> None:
    async with context.database.begin() as connection:
        await revoke_session(connection, session_id=caller.session_id)
    tasks.add_task(context.announcer.announce_change, caller.user_id)
