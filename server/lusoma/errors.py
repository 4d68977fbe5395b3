"""The `{code, message}` error body and the handlers that produce it."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, HTTPException, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import SQLAlchemyError
from starlette.exceptions import HTTPException as StarletteHTTPException

from lusoma.redaction import RedactionMiddleware
from lusoma.schemas import ApiModel

logger = logging.getLogger(__name__)


class ErrorBody(ApiModel):
    code: str
    message: str


class ApiError(HTTPException):
    def __init__(
        self, status_code: int, code: str, message: str, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(status_code, message, headers)
        self.code = code


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Return a route's OpenAPI `responses` entries for `status_codes`."""
    return {status_code: {"model": ErrorBody} for status_code in status_codes}


def describe_database_error(error: SQLAlchemyError) -> str:
    """Name the class of `error` only, because PostgreSQL's message can quote row values."""
    return type(error.__cause__ or error).__name__


def _build_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(ErrorBody(code=code, message=message).model_dump(), status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    app.add_middleware(RedactionMiddleware)

    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return _build_response(error.status_code, error.code, error.detail, error.headers)

    @app.exception_handler(StarletteHTTPException)
    async def handle_http_error(_: Request, error: StarletteHTTPException) -> JSONResponse:
        status = HTTPStatus(error.status_code)
        return _build_response(status, status.name.lower(), status.phrase, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # FastAPI's default body echoes the input, which fails to encode on a lone surrogate.
        first_error = error.errors()[0]
        location = ".".join(str(part) for part in first_error["loc"])
        return _build_response(422, "invalid_request", f"{location}: {first_error['msg']}")

    @app.exception_handler(SQLAlchemyError)
    async def handle_database_error(_: Request, error: SQLAlchemyError) -> JSONResponse:
        logger.error("Database request failed: %s", describe_database_error(error))
        return _build_response(503, "database_unavailable", "The database request failed.")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        return _build_response(500, "internal_error", "The request failed unexpectedly.")
