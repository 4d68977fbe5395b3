"""A client for the chat completions API of an OpenAI-compatible model server."""

import asyncio
from collections.abc import Mapping, Sequence

import httpx2
from pydantic import BaseModel, Field, SecretStr, ValidationError


class ModelUnavailableError(Exception):
    """The model server timed out, failed or returned no text."""


class _Message(BaseModel, str_strip_whitespace=True):
    content: str = Field(min_length=1)


class _Choice(BaseModel):
    message: _Message


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


class ModelClient:
    def __init__(
        self, *, base_url: str, model_name: str, api_key: SecretStr | None, timeout_seconds: float
    ) -> None:
        """`base_url` includes the version prefix, as in `http://127.0.0.1:11434/v1`."""
        self._base_url = base_url
        self._model_name = model_name
        self._headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
        self._timeout_seconds = timeout_seconds

    async def complete_chat(self, messages: Sequence[Mapping[str, object]]) -> str:
        body = {"model": self._model_name, "messages": messages, "temperature": 0}
        try:
            # HTTPX's own timeout applies to each read, not to the whole request.
            async with (
                asyncio.timeout(self._timeout_seconds),
                httpx2.AsyncClient(base_url=self._base_url, timeout=None) as client,
            ):
                response = await client.post("chat/completions", json=body, headers=self._headers)
            completion = _Completion.model_validate_json(response.raise_for_status().content)
        except (TimeoutError, httpx2.HTTPError, ValidationError) as error:
            # The cause is dropped because it can quote the prompt or the reply.
            raise ModelUnavailableError(type(error).__name__) from None
        return completion.choices[0].message.content
