import os

from pydantic import SecretStr

from dev.services import build_database_url, find_redis_url, find_tessdata_directory
from lusoma.config import Settings

_DEV_JWT_SECRET = "development-only-secret-of-32-characters"
_RELAXED_RATE_LIMIT = "100000/hour"


def get_dev_database_url() -> str:
    return os.environ.get("DATABASE_URL") or build_database_url("lusoma_dev")


def get_dev_redis_url() -> str:
    return find_redis_url(database_index=13)


def get_test_redis_url() -> str:
    return find_redis_url(database_index=14)


def build_dev_settings(*, database_url: str, redis_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        redis_url=redis_url,
        jwt_secret=SecretStr(_DEV_JWT_SECRET),
        smtp_host="127.0.0.1",
        mail_from="codes@example.com",
        tessdata_prefix=find_tessdata_directory(),
        otp_email_rate_limit=_RELAXED_RATE_LIMIT,
        otp_ip_rate_limit=_RELAXED_RATE_LIMIT,
    )
