import pytest

from dev.services import find_tessdata_directory
from lusoma.scan.builtin.reader import BuiltInTimetableReader


@pytest.fixture(scope="session")
def builtin_reader():
    return BuiltInTimetableReader(tessdata_directory=find_tessdata_directory())
