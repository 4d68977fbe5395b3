"""The default assistant: a trained intent classifier and templates, with no model server."""

import asyncio
from collections.abc import Sequence

from lusoma.assistant.builtin.answers.dispatch import answer_query
from lusoma.assistant.builtin.follow_ups import NO_EXCHANGE, Exchange, resolve_follow_up
from lusoma.assistant.builtin.intents import Intent
from lusoma.assistant.builtin.parser import QuestionParser
from lusoma.assistant.builtin.query import Query
from lusoma.assistant.schemas import MAX_QUESTION_LENGTH, ChatTurn, Snapshot

_MAX_HISTORY_TURNS = 8


class BuiltinAssistantModel:
    def __init__(self) -> None:
        self._parser = QuestionParser()

    async def answer_question(
        self, *, question: str, snapshot: Snapshot, history: Sequence[ChatTurn]
    ) -> str:
        # A snapshot at the size limit takes long enough to delay other requests.
        return await asyncio.to_thread(self._compose_reply, question, snapshot, history)

    def _compose_reply(self, question: str, snapshot: Snapshot, history: Sequence[ChatTurn]) -> str:
        previous = self._replay_history(history, snapshot)
        return answer_query(self._build_query(question, previous, snapshot), snapshot)

    def _replay_history(self, history: Sequence[ChatTurn], snapshot: Snapshot) -> Exchange:
        """Rebuild the last exchange from `history`, since the server keeps no conversation."""
        exchange = NO_EXCHANGE
        for turn in history[-_MAX_HISTORY_TURNS:]:
            if turn.role == "assistant":
                exchange = Exchange(exchange.query, exchange.reply or turn.text)
                continue
            query = self._build_query(turn.text[:MAX_QUESTION_LENGTH], exchange, snapshot)
            if query.intent is not Intent.THANKS:
                exchange = Exchange(query)
        return exchange

    def _build_query(self, question: str, previous: Exchange, snapshot: Snapshot) -> Query:
        query = self._parser.parse_question(question, snapshot)
        return resolve_follow_up(query, previous, snapshot)
