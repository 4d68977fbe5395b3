from lusoma.assistant.builtin.model import BuiltinAssistantModel
from lusoma.assistant.chat_model import ChatAssistantModel
from lusoma.assistant.model import AssistantModel
from lusoma.config import Settings
from lusoma.model_client import ModelClient

# The app's timeout is 20 s, and the 503 must reach it first.
MODEL_TIMEOUT_SECONDS = 15


def create_assistant_model(settings: Settings) -> AssistantModel:
    if settings.assistant_model_url is None:
        return BuiltinAssistantModel()
    client = ModelClient(
        base_url=settings.assistant_model_url,
        model_name=settings.assistant_model_name,
        api_key=settings.model_api_key,
        timeout_seconds=MODEL_TIMEOUT_SECONDS,
    )
    return ChatAssistantModel(client)
