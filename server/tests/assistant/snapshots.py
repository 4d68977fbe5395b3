"""A business student on Wednesday 6 October 2027 at 10:30."""

from datetime import date, timedelta

TODAY = date(2027, 10, 6)
RANGE_DAY_COUNT = 60
MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY = range(1, 7)

EMPTY_ACCOUNT = {
    "currentSemester": None,
    "classes": [],
    "personalEvents": [],
    "exams": [],
    "deadlines": [],
    "semesters": [],
    "cgpa": None,
    "creditUnits": 0,
    "degreeClass": None,
    "gpaTargets": [],
}


def list_weekly_dates(weekday):
    days = (TODAY + timedelta(days=offset) for offset in range(RANGE_DAY_COUNT + 1))
    return [day.isoformat() for day in days if day.isoweekday() == weekday]


def split_course(course):
    return dict(zip(("courseCode", "courseName"), course.split(" ", 1), strict=True))


def split_times(times):
    return dict(zip(("start", "end"), times.split("-"), strict=True))


def build_class(course, weekday, times, room=None, lecturer=None):
    schedule = {"weekday": weekday, "dates": list_weekly_dates(weekday), **split_times(times)}
    return {**split_course(course), **schedule, "room": room, "lecturer": lecturer}


def build_event(kind, title, weekday, times, location=None):
    schedule = {"dates": list_weekly_dates(weekday), **split_times(times)}
    return {"kind": kind, "title": title, "location": location, **schedule}


def build_exam(code, title, day, times, venue=None):
    return {"courseCode": code, "title": title, "date": day, "venue": venue, **split_times(times)}


def build_deadline(code, title, day, time):
    return {"courseCode": code, "title": title, "date": day, "time": time}


def build_result(course, mark, letter, *, is_counted=True):
    grade = {"mark": mark, "letter": letter, "isPass": mark >= 50, "isCounted": is_counted}
    return {**split_course(course), "creditUnits": 4, **grade}


def build_semester(name, gpa=None, *results):
    return {"name": name, "gpa": gpa, "creditUnits": 4 * len(results), "results": list(results)}


def build_target(degree_class, required_gpa):
    return {"degreeClass": degree_class, "creditUnits": 12, "requiredGpa": required_gpa}


def build_snapshot(**overrides):
    return {
        "now": "2027-10-06T10:30",
        "weekday": WEDNESDAY,
        "weekStart": "mon",
        "use24h": True,
        "rangeEndDate": "2027-12-05",
        "currentSemester": {
            "name": "Year 2 Sem 1",
            "startDate": "2027-08-16",
            "endDate": "2027-12-11",
        },
        "classes": [
            build_class(
                "ACC2101 Financial Accounting II", MONDAY, "08:00-10:00", "LT1", "Dr. Achen"
            ),
            build_class("LAW2103 Business Law", TUESDAY, "14:00-16:00", "Room 12"),
            build_class(
                "MKT2105 Marketing Management", WEDNESDAY, "10:00-12:00", "LT2", "Mr. Lule"
            ),
            build_class(
                "ACC2101 Financial Accounting II", WEDNESDAY, "14:00-16:00", "LT3", "Dr. Achen"
            ),
            build_class(
                "HRM2107 Human Resource Management", THURSDAY, "09:00-11:00", "LT4", "Ms. Akol"
            ),
            build_class("LAW2103 Business Law", THURSDAY, "10:00-12:00", "Room 12"),
        ],
        "personalEvents": [
            build_event("work", "Work", FRIDAY, "20:00-02:00", "Hotel Bwindi"),
            build_event("personal", "Choir", TUESDAY, "18:00-19:30"),
        ],
        "exams": [
            build_exam("LAW2103", "Business Law test", "2027-10-08", "09:00-10:00", "Main Hall"),
            build_exam("ACC2101", "Final exam", "2027-11-30", "09:00-12:00", "LT1"),
        ],
        "deadlines": [
            build_deadline(None, "Bursary form", "2027-10-04", "17:00"),
            build_deadline("MKT2105", "Brand audit", "2027-10-15", "23:59"),
        ],
        "semesters": [
            build_semester(
                "Year 1 Sem 1",
                "3.00",
                build_result("ACC1101 Financial Accounting I", 81, "A"),
                build_result("ECO1103 Microeconomics", 61, "C"),
                build_result("STA1105 Business Statistics", 42, "E-", is_counted=False),
            ),
            build_semester(
                "Year 1 Sem 2",
                "2.67",
                build_result("STA1105 Business Statistics", 58, "D+"),
                build_result("ICT1202 Information Technology", 72, "B"),
                build_result("HIS1204 History of East Africa", 47, "E"),
            ),
            build_semester("Year 2 Sem 1"),
        ],
        "cgpa": "3.20",
        "creditUnits": 20,
        "degreeClass": "Second Lower",
        "gpaTargets": [
            build_target("First", "6.40"),
            build_target("Second Upper", "4.27"),
            build_target("Second Lower", "2.14"),
            build_target("Pass", "0.00"),
        ],
    } | overrides
