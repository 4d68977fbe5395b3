"""Assembles the `/sync` responses around changes that are already serialised.

Parsing and validating those changes again would take most of a large pull's time.
"""

import json
from collections.abc import Sequence
from datetime import datetime

from fastapi import Response

from lusoma.schemas import format_instant
from lusoma.sync.pull import ChangePage
from lusoma.sync.push import BatchResult
from lusoma.sync.resolver import get_record_key
from lusoma.sync.schemas import InvalidWrite, ValidWrite


def build_pull_response(page: ChangePage, *, now: datetime) -> Response:
    return _build_json_response(
        f'{{"changes":[{page.changes_json}],"cursor":{page.cursor},'
        f'"hasMore":{json.dumps(page.has_more)},"serverTime":"{format_instant(now)}"}}'
    )


def build_push_response(
    writes: Sequence[ValidWrite | InvalidWrite], batch_result: BatchResult
) -> Response:
    results = ",".join(_serialize_result(write, batch_result) for write in writes)
    return _build_json_response(f'{{"results":[{results}]}}')


def _serialize_result(write: ValidWrite | InvalidWrite, batch_result: BatchResult) -> str:
    status, error_code = batch_result.outcomes[write.id]
    key = get_record_key(write)
    state = batch_result.states.get(key) if key else None
    return (
        f'{{"id":"{write.id}","status":"{status}","errorCode":{json.dumps(error_code)},'
        f'"serverChange":{state.change_json if state else "null"}}}'
    )


def _build_json_response(body: str) -> Response:
    # `no-store` keeps records out of the phone's HTTP cache, which sign-out does not clear.
    return Response(body, media_type="application/json", headers={"Cache-Control": "no-store"})
