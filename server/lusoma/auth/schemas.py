from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from lusoma.schemas import ApiModel

# `EmailStr` strips surrounding spaces but keeps the case of the local part.
Email = Annotated[EmailStr, AfterValidator(str.lower), Field(max_length=254)]


class CodeRequest(ApiModel):
    email: Email


class CodeVerification(ApiModel):
    email: Email
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class SignInResponse(ApiModel):
    token: str
    user_id: UUID
