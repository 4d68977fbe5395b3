from datetime import UTC, datetime, timedelta

from lusoma.auth.mailer import MailDeliveryError


class FakeClock:
    def __init__(self):
        self.now = datetime(2027, 3, 15, 12, 0, tzinfo=UTC)

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


class FakeMailer:
    def __init__(self):
        self.last_email = None
        self.last_code = None
        self.is_failing = False

    async def send_code(self, *, email, code):
        if self.is_failing:
            raise MailDeliveryError("SMTPConnectError")
        self.last_email = email
        self.last_code = code


class FakeAssistantModel:
    async def answer_question(self, *, question, snapshot, history):
        return f"You asked: {question}"


class FakeTimetableReader:
    def __init__(self):
        self.entries = []

    async def read_entries(self, image):
        return self.entries
