import pytest

from dev.stack.process import ServiceProcess
from tests.api_client import receive_message, sign_in
from tests.factories import build_upsert
from tests.system.recovery import open_ready_socket

each_fault = pytest.mark.parametrize("apply_fault", [ServiceProcess.kill, ServiceProcess.suspend])


@each_fault
async def test_sign_in_and_sync_work_without_redis(deployment, client, mailer, apply_fault):
    apply_fault(deployment.redis)

    device = await sign_in(client, mailer)
    await device.push_writes(build_upsert("semester", name="Recess"))

    assert [record["name"] for record in await device.pull_records("semester")] == ["Recess"]


@each_fault
async def test_socket_closes_when_redis_is_lost(deployment, api, device, apply_fault):
    async with open_ready_socket(api, device.token) as websocket:
        apply_fault(deployment.redis)
        await websocket.wait_closed()

    assert websocket.close_code == 1013


async def test_announcements_resume_when_redis_returns(deployment, second_api, device):
    await device.push_writes(build_upsert("semester"))
    async with open_ready_socket(second_api, device.token) as websocket:
        deployment.redis.kill()
        await websocket.wait_closed()

    deployment.redis.start()

    async with open_ready_socket(second_api, device.token) as websocket:
        await device.push_writes(build_upsert("semester"))
        assert await receive_message(websocket) == {"cursor": 2}
