"""Builders of sync payloads and writes."""

from uuid import uuid4

UPDATED_AT = "2027-03-15T06:00:00.000Z"

_WEEKLY = {
    "recurrence": "weekly",
    "recurrenceStartDate": None,
    "recurrenceEndDate": None,
    "excludedDates": [],
}

_DEFAULT_FIELDS = {
    "profile": {
        "institution": "Makerere University",
        "programme": "BSc Computer Science",
        "currentSemesterId": None,
        "weekStart": "mon",
        "use24h": True,
        "notificationsOn": True,
        "gradeScale": "standard",
        "classReminderOffsetMin": None,
    },
    "semester": {
        "name": "Year 1, Semester 2",
        "startDate": "2027-01-18",
        "endDate": "2027-05-22",
        "order": 0,
        "teachingEndDate": "2027-05-01",
        "breaks": [{"name": "Easter", "startDate": "2027-03-26", "endDate": "2027-03-29"}],
    },
    "classEntry": {
        "courseCode": "CSC1100",
        "courseName": "Computer Literacy",
        "lecturer": None,
        "room": "LLT2",
        "weekday": 1,
        "start": "08:00",
        "end": "10:00",
        "color": "#2F6FED",
        "source": "manual",
        **_WEEKLY,
    },
    "courseResult": {
        "courseCode": "CSC1100",
        "courseName": "Computer Literacy",
        "creditUnits": 3.5,
        "mark": 79.5,
        "isRetake": False,
    },
    "exam": {
        "courseCode": "CSC1100",
        "title": "Computer Literacy",
        "startsAt": "2027-05-10T05:00:00.000Z",
        "endsAt": "2027-05-10T08:00:00.000Z",
        "venue": "Main Hall",
        "notes": 'Chapters 1–4.\nBring a "calculator" \\ ruler 📐',
        "reminderOffsetsMin": [1440, 60],
    },
    "deadline": {
        "courseCode": None,
        "title": "Proposal draft",
        "dueAt": "2027-03-16T20:59:00.000Z",
        "notes": None,
        "reminderOffsetsMin": [],
        "completedAt": None,
    },
    "personalEvent": {
        "kind": "work",
        "title": "Shift",
        "location": "Café",
        "weekday": 5,
        "start": "18:00",
        "end": "01:00",
        **_WEEKLY,
        "excludedDates": ["2027-03-26"],
    },
}


def build_payload(entity, **fields):
    return {"id": str(uuid4()), "updatedAt": UPDATED_AT, **_DEFAULT_FIELDS[entity], **fields}


def build_upsert(entity, **fields):
    return _build_write(entity, "upsert", build_payload(entity, **fields))


def build_edit(write, **fields):
    """Return a new write that changes `fields` of the record in `write`."""
    return _build_write(write["entity"], "upsert", write["payload"] | fields)


def build_delete(write, *, updated_at):
    """Return a new write that deletes the record in `write`."""
    payload = {"id": write["payload"]["id"], "updatedAt": updated_at}
    return _build_write(write["entity"], "delete", payload)


def build_account_writes(user_id):
    """Return writes that create one record of each entity and one tombstone."""
    semester = build_upsert("semester")
    return [
        build_upsert("profile", id=user_id),
        semester,
        *(
            build_upsert(entity, semesterId=semester["payload"]["id"])
            for entity in ["classEntry", "courseResult", "exam", "deadline"]
        ),
        build_upsert("personalEvent"),
        build_delete(build_upsert("personalEvent"), updated_at=UPDATED_AT),
    ]


def _build_write(entity, op, payload):
    return {
        "id": str(uuid4()),
        "entity": entity,
        "op": op,
        "payload": payload,
        "queuedAt": UPDATED_AT,
    }
