from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from lusoma.schemas import ApiModel


def _reject_encoded_word(email: str) -> str:
    # The `email` package decodes `=?utf-8?q?other?=@example.com` into a different recipient.
    if "=?" in email:
        raise ValueError("must not contain '=?'")
    return email


# `EmailStr` strips surrounding spaces but keeps the case of the local part.
Email = Annotated[
    EmailStr, AfterValidator(str.lower), AfterValidator(_reject_encoded_word), Field(max_length=254)
]


class CodeRequest(ApiModel):
    email: Email


class CodeVerification(ApiModel):
    email: Email
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class SignInResponse(ApiModel):
    token: str
    user_id: UUID
