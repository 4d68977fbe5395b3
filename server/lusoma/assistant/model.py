from collections.abc import Sequence
from typing import Protocol

from lusoma.assistant.schemas import ChatTurn, Snapshot


class AssistantModel(Protocol):
    async def answer_question(
        self, *, question: str, snapshot: Snapshot, history: Sequence[ChatTurn]
    ) -> str:
        """Answer `question` from `snapshot` alone, or raise `ModelUnavailableError`."""
