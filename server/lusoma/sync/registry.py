"""The synced entities. A new one needs a table, a schema and a line here."""

from dataclasses import dataclass

from lusoma.sync import models, records


@dataclass(frozen=True)
class Entity:
    name: str
    model: type[models.RecordRow]
    schema: type[records.RecordVersion]


ENTITIES = (
    Entity("profile", models.ProfileRow, records.Profile),
    Entity("semester", models.SemesterRow, records.Semester),
    Entity("classEntry", models.ClassEntryRow, records.ClassEntry),
    Entity("courseResult", models.CourseResultRow, records.CourseResult),
    Entity("exam", models.ExamRow, records.Exam),
    Entity("deadline", models.DeadlineRow, records.Deadline),
    Entity("personalEvent", models.PersonalEventRow, records.PersonalEvent),
)
