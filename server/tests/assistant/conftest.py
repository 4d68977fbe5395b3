import pytest

from lusoma.assistant.builtin.model import BuiltinAssistantModel
from lusoma.assistant.schemas import ChatTurn, Snapshot
from tests.assistant.snapshots import build_snapshot


@pytest.fixture(scope="session")
def builtin_model():
    return BuiltinAssistantModel()


@pytest.fixture
def get_reply(builtin_model):
    """Return a function that asks its questions as one conversation and returns the last reply."""

    async def run_conversation(*questions, **snapshot_overrides):
        snapshot = Snapshot.model_validate(build_snapshot(**snapshot_overrides))
        history = []
        for question in questions:
            reply = await builtin_model.answer_question(
                question=question, snapshot=snapshot, history=history
            )
            history += [
                ChatTurn(role="user", text=question),
                ChatTurn(role="assistant", text=reply),
            ]
        return reply

    return run_conversation
