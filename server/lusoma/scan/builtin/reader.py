"""The `TimetableReader` that needs no model server."""

import asyncio
import os
from concurrent.futures import ThreadPoolExecutor

import cv2
import numpy as np
from PIL.Image import Image

from lusoma.scan.builtin.imaging.recognition import TextRecognizer
from lusoma.scan.builtin.interpretation import interpret_sheet
from lusoma.scan.builtin.layout.clock_times import format_time
from lusoma.scan.builtin.transcription import transcribe_image
from lusoma.scan.decoding import decode_image
from lusoma.scan.entries import ProposedEntry, validate_entries
from lusoma.scan.schemas import ScannedEntry

# Further scans wait, still undecoded, so the memory and the cores that scans take are bounded.
MAX_CONCURRENT_SCANS = 2
MAX_RECOGNITION_THREADS = 4
# A 12-megapixel photo is read at its full resolution.
MAX_IMAGE_SIDE = 4096


class BuiltInTimetableReader:
    def __init__(self, *, tessdata_directory: str) -> None:
        # OpenCV's own thread pool adds CPU time to operations this short and saves no wall time.
        cv2.setNumThreads(0)
        self._executor = ThreadPoolExecutor(MAX_CONCURRENT_SCANS, "scan")
        self._recognizer = TextRecognizer(
            tessdata_directory=tessdata_directory,
            thread_count=min(MAX_RECOGNITION_THREADS, max(2, (os.cpu_count() or 1) // 2)),
        )

    async def read_entries(self, image: Image) -> list[ScannedEntry]:
        return await asyncio.wrap_future(self._executor.submit(self._read_image, image))

    def _read_image(self, image: Image) -> list[ScannedEntry]:
        color = np.asarray(decode_image(image, max_side=MAX_IMAGE_SIDE))
        sheet = transcribe_image(color, self._recognizer)
        if sheet is None:
            return []
        return validate_entries(
            ProposedEntry(
                course_code=meeting.course.label,
                course_name=meeting.course.name,
                lecturer=meeting.course.lecturer,
                room=meeting.course.room,
                weekday=meeting.weekday,
                start=format_time(meeting.time.start),
                end=format_time(meeting.time.end),
            )
            for meeting in interpret_sheet(sheet)
        )
