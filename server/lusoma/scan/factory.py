from pathlib import Path

from lusoma.config import Settings
from lusoma.model_client import ModelClient
from lusoma.scan.builtin.reader import BuiltInTimetableReader
from lusoma.scan.reader import TimetableReader
from lusoma.scan.vision import VisionTimetableReader

# A model needs tens of seconds to write out a full week. The app waits for 120.
MODEL_TIMEOUT_SECONDS = 90


def create_timetable_reader(settings: Settings) -> TimetableReader:
    if settings.scan_model_url is not None:
        return VisionTimetableReader(
            ModelClient(
                base_url=settings.scan_model_url,
                model_name=settings.scan_model_name,
                api_key=settings.model_api_key,
                timeout_seconds=MODEL_TIMEOUT_SECONDS,
            )
        )
    directory = settings.tessdata_prefix
    if directory is None or not Path(directory, "eng.traineddata").is_file():
        raise ValueError(
            "TESSDATA_PREFIX must name the directory that `tesseract --list-langs` prints"
        )
    return BuiltInTimetableReader(tessdata_directory=directory)
