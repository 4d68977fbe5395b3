"""Everything that is derived from `JWT_SECRET`: session tokens and keyed hashes."""

import hmac
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

import jwt

from lusoma.errors import ApiError

_ALGORITHM = "HS256"


class InvalidTokenError(ApiError):
    def __init__(self, code: str = "invalid_token") -> None:
        super().__init__(401, code, "The token is not valid.", {"WWW-Authenticate": "Bearer"})


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID
    user_created_at: datetime


class Signer:
    def __init__(self, secret: str) -> None:
        self._token_key = jwt.Key.load(secret, _ALGORITHM)
        self._hash_key = hmac.digest(secret.encode(), b"keyed-hash", "sha256")

    def hash_text(self, text: str) -> str:
        return hmac.digest(self._hash_key, text.encode(), "sha256").hex()

    def encode_token(self, claims: TokenClaims) -> str:
        # The token has no `exp`: the session row holds the expiry, so that an old token
        # still identifies a deleted account.
        payload = {
            "sub": str(claims.user_id),
            "jti": str(claims.session_id),
            "created": claims.user_created_at.timestamp(),
        }
        return jwt.encode(payload, self._token_key)

    def decode_token(self, token: str) -> TokenClaims:
        try:
            payload = jwt.decode(
                token, self._token_key, options={"require": ["sub", "jti", "created"]}
            )
        except jwt.InvalidTokenError:
            raise InvalidTokenError from None
        return TokenClaims(
            user_id=UUID(payload["sub"]),
            session_id=UUID(payload["jti"]),
            user_created_at=datetime.fromtimestamp(payload["created"], UTC),
        )
