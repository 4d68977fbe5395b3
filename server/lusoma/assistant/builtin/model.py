"""The default assistant: a trained intent classifier and templates, with no model server."""

import asyncio
from collections.abc import Sequence

from lusoma.assistant.builtin.answers.dispatch import answer_query
from lusoma.assistant.builtin.extraction.names import list_names
from lusoma.assistant.builtin.follow_ups import NO_EXCHANGE, Exchange, resolve_follow_up
from lusoma.assistant.builtin.intents import Intent
from lusoma.assistant.builtin.parser import QuestionParser
from lusoma.assistant.builtin.query import Query
from lusoma.assistant.schemas import MAX_QUESTION_LENGTH, ChatTurn, Snapshot

_MAX_HISTORY_TURNS = 8
_INTENTS_WITHOUT_TOPIC = (Intent.OUT_OF_SCOPE, Intent.GREETING, Intent.HELP)


class BuiltinAssistantModel:
    def __init__(self) -> None:
        self._parser = QuestionParser()

    async def answer_question(
        self, *, question: str, snapshot: Snapshot, history: Sequence[ChatTurn]
    ) -> str:
        # A snapshot at the size limit takes long enough to delay other requests.
        return await asyncio.to_thread(self._compose_reply, question, snapshot, history)

    def _compose_reply(self, question: str, snapshot: Snapshot, history: Sequence[ChatTurn]) -> str:
        names = list_names(snapshot)

        def build_query(text: str, previous: Exchange) -> Query:
            has_context = previous.query.intent not in _INTENTS_WITHOUT_TOPIC
            query = self._parser.parse_question(text, snapshot, names, has_context=has_context)
            return resolve_follow_up(query, previous, snapshot)

        # The server keeps no conversation, so it replays `history` to find the last exchange.
        exchange = NO_EXCHANGE
        for turn in history[-_MAX_HISTORY_TURNS:]:
            if turn.role == "assistant":
                exchange = Exchange(exchange.query, exchange.reply or turn.text)
                continue
            query = build_query(turn.text[:MAX_QUESTION_LENGTH], exchange)
            if query.intent is not Intent.THANKS:
                exchange = Exchange(query)
        return answer_query(build_query(question, exchange), snapshot)
