from typing import Protocol

from PIL.Image import Image

from lusoma.scan.schemas import ScannedEntry


class TimetableReader(Protocol):
    async def read_entries(self, image: Image) -> list[ScannedEntry]:
        """Return the classes in `image`, or an empty list if it shows no timetable."""
