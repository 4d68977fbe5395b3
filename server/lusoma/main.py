"""The production entry point: `uvicorn lusoma.main:app`."""

from lusoma.app import create_app
from lusoma.assistant.factory import create_assistant_model
from lusoma.auth.mailer import SmtpMailer
from lusoma.clock import get_system_time
from lusoma.config import Settings
from lusoma.scan.factory import create_timetable_reader

settings = Settings()
app = create_app(
    settings,
    mailer=SmtpMailer(settings),
    clock=get_system_time,
    assistant_model=create_assistant_model(settings),
    timetable_reader=create_timetable_reader(settings),
)
