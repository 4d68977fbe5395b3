from typing import Self

from pydantic import model_validator

from lusoma.schemas import ApiModel, CourseCode, Detail, TimeOfDay, Title, Weekday


class ScannedEntry(ApiModel):
    course_code: CourseCode
    course_name: Title
    lecturer: Detail | None
    room: Detail | None
    weekday: Weekday
    start: TimeOfDay
    end: TimeOfDay

    @model_validator(mode="after")
    def check_time_order(self) -> Self:
        if self.end <= self.start:
            raise ValueError("end must be after start")
        return self


class ScanResponse(ApiModel):
    entries: list[ScannedEntry]
