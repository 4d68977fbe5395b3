import pytest

from tests.factories import build_upsert


@pytest.fixture
async def semester_write(device):
    """The applied write of a semester."""
    write = build_upsert("semester")
    await device.push_writes(write)
    return write


@pytest.fixture
def semester_id(semester_write):
    return semester_write["payload"]["id"]


@pytest.fixture
async def class_write(device, semester_id):
    """The applied write of a class in that semester."""
    write = build_upsert("classEntry", semesterId=semester_id)
    await device.push_writes(write)
    return write
