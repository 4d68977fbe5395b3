"""Builds an `/assistant` request whose snapshot has one item in each list."""

_COURSE = {"courseCode": "CSC1100", "courseName": "Computer Literacy"}
_TIMES = {"start": "08:00", "end": "10:00"}
_ASSESSMENT = {"courseCode": "CSC1100", "title": "Computer Literacy", "date": "2027-03-18"}


def build_question_body(question, *, mark=82):
    grade = {"creditUnits": 4, "mark": mark, "letter": "A", "isPass": True, "isCounted": True}
    schedule = _TIMES | {"dates": ["2027-03-15"]}
    snapshot = {
        "now": "2027-03-15T07:30",
        "weekday": 1,
        "weekStart": "mon",
        "use24h": True,
        "rangeEndDate": "2027-05-14",
        "currentSemester": {"name": "Year 1", "startDate": "2027-01-18", "endDate": "2027-05-22"},
        "classes": [_COURSE | schedule | {"lecturer": "Dr. Auma", "room": "LLT2", "weekday": 1}],
        "personalEvents": [schedule | {"kind": "work", "title": "Shift", "location": "Café"}],
        "exams": [_ASSESSMENT | _TIMES | {"venue": "Main Hall"}],
        "deadlines": [_ASSESSMENT | {"time": "23:59"}],
        "semesters": [
            {"name": "Year 1", "gpa": "5.00", "creditUnits": 4, "results": [_COURSE | grade]}
        ],
        "cgpa": "5.00",
        "creditUnits": 4,
        "degreeClass": "First",
        "gpaTargets": [{"degreeClass": "First", "creditUnits": 20, "requiredGpa": "4.28"}],
    }
    history = [{"role": "user", "text": "Next class?"}]
    return {"question": question, "snapshot": snapshot, "history": history}
