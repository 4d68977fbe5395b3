"""No request gets a 5xx or a response that the OpenAPI document does not describe."""

import subprocess
import sys
from uuid import uuid4

import pytest
import schemathesis

from lusoma.api import create_api
from tests.api_client import EMAIL
from tests.assistant.snapshots import build_snapshot
from tests.factories import build_account_writes

DOCUMENT = create_api().openapi()
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_headers_conformance",
    "response_schema_conformance",
]

each_extreme_value = pytest.mark.parametrize(
    "value",
    [
        "a\x00b",
        "\ud800",
        "0001-01-01",
        "9999-12-31",
        "0001-01-01T00:00:00+23:59",
        "9999-12-31T23:59:59-23:59",
        "1970-01-01",
        "2199-12-31",
        "1970-01-01T00:00:00Z",
        "2199-12-31T23:59:59-23:59",
        10**400,
        5e-324,
        float("nan"),
        None,
        {"\ud800": ["\x00"]},
    ],
    ids=lambda value: ascii(value)[:28],
)


def generate_variants(node, value):
    """Yield one copy of the JSON value `node` per member, with that member replaced by `value`."""
    if isinstance(node, dict):
        for key, child in node.items():
            for variant in [value, *generate_variants(child, value)]:
                yield node | {key: variant}
    elif isinstance(node, list) and node:
        # The items of a list share one schema, so the first stands for all.
        for variant in [value, *generate_variants(node[0], value)]:
            yield [variant, *node[1:]]


def assert_conformance(response):
    request = response.request
    operation = SCHEMA[request.url.path][request.method]
    assert response.status_code < 500, request.content
    assert str(response.status_code) in operation.definition.raw["responses"], request.content
    operation.validate_response(response)


# Each route that revokes the token gets a run of its own.
@pytest.mark.parametrize(
    "route_filters",
    [
        ["--exclude-path=/auth/logout", "--exclude-path=/account/deletion"],
        ["--include-path=/auth/logout"],
        ["--include-path=/account/deletion"],
    ],
    ids=" ".join,
)
def test_schemathesis_finds_no_failure(api, device, tmp_path, route_filters):
    options = [
        f"--header=Authorization: Bearer {device.token}",
        f"--checks={','.join(CHECKS)}",
        "--phases=coverage,fuzzing",
        "--max-examples=30",
        "--generation-deterministic",
        "--generation-allow-x00=true",
        "--suppress-health-check=all",
    ]
    command = [sys.executable, "-m", "schemathesis.cli", "run", f"{api.url}/openapi.json"]

    result = subprocess.run([*command, *options, *route_filters], cwd=tmp_path)

    assert result.returncode == 0


@each_extreme_value
@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/auth/otp/request", {"email": EMAIL}),
        ("/auth/otp/verify", {"email": EMAIL, "code": "000000"}),
        ("/assistant", {"question": "What is on next week?", "snapshot": build_snapshot()}),
    ],
    ids=["request", "verify", "assistant"],
)
async def test_extreme_value_in_any_field_gets_a_documented_response(device, path, body, value):
    for variant in generate_variants(body, value):
        assert_conformance(await device.post_unchecked_json(path, variant))


@each_extreme_value
async def test_extreme_value_in_any_field_of_a_write_breaks_neither_push_nor_pull(device, value):
    for write in build_account_writes(device.user_id):
        fields = {key: field for key, field in write.items() if key != "id"}
        variants = [variant | {"id": str(uuid4())} for variant in generate_variants(fields, value)]

        response = await device.post_unchecked_json("/sync", {"writes": [write, *variants]})

        assert_conformance(response.raise_for_status())
        assert_conformance((await device.get("/sync")).raise_for_status())
