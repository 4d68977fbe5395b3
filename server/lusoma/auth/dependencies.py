from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from lusoma.auth.sessions import Caller, load_caller
from lusoma.auth.signer import InvalidTokenError
from lusoma.context import AppContext, Context

_Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def authenticate_token(context: AppContext, token: str) -> Caller:
    claims = context.signer.decode_token(token)
    async with context.database.connect() as connection:
        return await load_caller(connection, claims=claims, now=context.clock())


async def _authenticate_request(context: Context, credentials: _Credentials) -> Caller:
    if credentials is None:
        raise InvalidTokenError
    return await authenticate_token(context, credentials.credentials)


CurrentCaller = Annotated[Caller, Depends(_authenticate_request)]
