import time

import pytest
from sqlalchemy import update

from lusoma.auth.models import User
from tests.api_client import sign_in
from tests.factories import UPDATED_AT, build_delete, build_edit, build_upsert

KIB = 1024
JSON_HEADERS = {"Content-Type": "application/json"}
JSON_BODY_LIMITS = [
    ("/auth/otp/request", 4 * KIB),
    ("/auth/otp/verify", 4 * KIB),
    ("/assistant", 256 * KIB),
    ("/sync", 2048 * KIB),
]


class EndlessBody:
    def __init__(self, prefix=b""):
        self.prefix = prefix
        self.sent_byte_count = 0

    async def __aiter__(self):
        yield self.prefix
        while True:
            self.sent_byte_count += KIB
            yield b" " * KIB


class TestBodySize:
    @pytest.mark.parametrize(("path", "max_bytes"), JSON_BODY_LIMITS)
    async def test_body_at_the_limit_is_validated(self, device, path, max_bytes):
        response = await device.post(path, content=b"{}".ljust(max_bytes), headers=JSON_HEADERS)

        assert response.json()["code"] == "invalid_request"

    @pytest.mark.parametrize(("path", "max_bytes"), JSON_BODY_LIMITS)
    async def test_declared_excess_is_refused_unread(self, device, path, max_bytes):
        body = EndlessBody()
        headers = JSON_HEADERS | {"Content-Length": str(max_bytes + 1)}

        response = await device.post(path, content=body, headers=headers)

        assert (response.status_code, response.json()["code"]) == (413, "body_too_large")
        assert body.sent_byte_count == 0

    @pytest.mark.parametrize(("path", "max_bytes"), JSON_BODY_LIMITS)
    async def test_chunked_body_is_refused_at_the_limit(self, device, path, max_bytes):
        body = EndlessBody()

        response = await device.post(path, content=body, headers=JSON_HEADERS)

        assert (response.status_code, body.sent_byte_count) == (413, max_bytes + KIB)

    async def test_chunked_upload_is_refused_at_the_limit(self, device):
        body = EndlessBody(b"--x\r\nContent-Disposition: form-data; name=image; filename=a\r\n\r\n")
        headers = {"Content-Type": "multipart/form-data; boundary=x"}

        response = await device.post("/scan", content=body, headers=headers)

        assert (response.status_code, body.sent_byte_count) == (413, (4096 + 16) * KIB)


class TestBatchSize:
    async def test_200_writes_of_the_largest_record_are_applied(self, device):
        longest_break = {"name": "📐" * 40, "startDate": "2027-03-26", "endDate": "2027-03-29"}
        writes = [build_upsert("semester", breaks=[longest_break] * 30) for _ in range(200)]

        results = await device.push_writes(*writes)

        assert [result["status"] for result in results] == ["applied"] * 200

    async def test_201_writes_are_refused_together(self, device):
        writes = [build_upsert("semester") for _ in range(201)]

        response = await device.post("/sync", json={"writes": writes})

        assert response.status_code == 422
        assert await device.pull_records("semester") == []


class TestRecordCount:
    @pytest.fixture
    async def last_write(self, device, engine):
        """The write of the account's 10,000th record."""
        with engine.begin() as connection:
            connection.execute(update(User).values(record_count=9_999))
        write = build_upsert("semester")
        await device.push_writes(write)
        return write

    async def test_full_account_rejects_a_new_record(self, device, last_write):
        [result] = await device.push_writes(build_upsert("semester"))

        assert result["errorCode"] == "record_limit_reached"
        assert await device.pull_records("semester") == [last_write["payload"]]

    async def test_full_account_accepts_an_edit(self, device, last_write):
        [result] = await device.push_writes(build_edit(last_write, name="Edited"))

        assert result["status"] == "applied"

    async def test_delete_frees_capacity_for_one_record(self, device, last_write):
        await device.push_writes(build_delete(last_write, updated_at=UPDATED_AT))

        results = await device.push_writes(build_upsert("semester"), build_upsert("semester"))

        assert [result["status"] for result in results] == ["applied", "rejected"]


class TestSyncRate:
    @pytest.fixture
    def setting_overrides(self):
        return {"sync_rate_limit": "2/hour"}

    @pytest.fixture(autouse=True)
    async def exhausted_limit(self, device):
        await device.pull_page()
        await device.push_writes()

    async def test_pull_is_refused_with_a_retry_time(self, device):
        response = await device.get("/sync")

        assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
        assert 0 < int(response.headers["Retry-After"]) <= 3600

    async def test_push_is_refused(self, device):
        response = await device.post("/sync", json={"writes": []})

        assert response.status_code == 429

    async def test_another_user_is_not_limited(self, client, mailer):
        other_user = await sign_in(client, mailer, email="other@example.com")

        assert (await other_user.get("/sync")).status_code == 200

    async def test_limit_resets_after_its_window(self, device, monkeypatch):
        next_hour = time.time() + 3600
        monkeypatch.setattr(time, "time", lambda: next_hour)

        assert (await device.get("/sync")).status_code == 200
