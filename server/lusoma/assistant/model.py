from collections.abc import Sequence
from typing import Protocol

from lusoma.assistant.schemas import ChatTurn, Snapshot

# Every reply that declines a question contains this sentence.
SCOPE_STATEMENT = "I can help with your timetable, exams and grades"


class AssistantModel(Protocol):
    async def answer_question(
        self, *, question: str, snapshot: Snapshot, history: Sequence[ChatTurn]
    ) -> str:
        """Answer `question` from `snapshot` alone, or raise `ModelUnavailableError`."""
