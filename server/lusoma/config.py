"""Settings, read from the environment or a `.env` file."""

from typing import Annotated, Literal

import limits
from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


def _validate_rate_limit(value: str) -> str:
    limits.parse(value)
    return value


RateLimit = Annotated[str, AfterValidator(_validate_rate_limit)]


class DatabaseSettings(BaseSettings):
    """The settings that migrations need."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str


class WorkerSettings(DatabaseSettings):
    """The settings that the Celery worker needs."""

    redis_url: str = "redis://127.0.0.1:6379/0"


class Settings(WorkerSettings):
    """The settings that the API needs."""

    jwt_secret: SecretStr = Field(min_length=32)

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str

    tessdata_prefix: str | None = None
    assistant_model_url: str | None = None
    assistant_model_name: str = "default"
    scan_model_url: str | None = None
    scan_model_name: str = "default"
    model_api_key: SecretStr | None = None

    otp_email_rate_limit: RateLimit = "5/hour"
    # A whole campus can share one public IP address.
    otp_ip_rate_limit: RateLimit = "2000/hour"
    sync_rate_limit: RateLimit = "6000/minute"
    assistant_rate_limit: RateLimit = "30/minute"
    scan_rate_limit: RateLimit = "10/minute"
