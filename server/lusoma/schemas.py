"""The base model and the bounded field types of the API."""

import re
from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
)

_MAX_YEAR = 2199


def to_camel_case(name: str) -> str:
    # Pydantic's `to_camel` turns `use24h` into `use24H`.
    return re.sub(r"_([a-z])", lambda match: match[1].upper(), name)


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel_case,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


def normalize_instant(value: datetime) -> datetime:
    """Convert `value` to UTC at the millisecond precision of JavaScript's `Date`."""
    return value.astimezone(UTC).replace(microsecond=value.microsecond // 1000 * 1000)


def format_instant(value: datetime) -> str:
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def _check_year(value: datetime) -> datetime:
    if value.year > _MAX_YEAR:
        raise ValueError(f"year must be at most {_MAX_YEAR}")
    return value


def _require_string(value: object) -> object:
    # Pydantic would otherwise read a number as a Unix timestamp.
    if isinstance(value, int | float):
        raise ValueError("must be an ISO 8601 string")
    return value


# PostgreSQL text cannot hold NUL. Matching a pattern also rejects lone surrogates.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
CourseCode = Annotated[Text, Field(min_length=1, max_length=12)]
Title = Annotated[Text, Field(min_length=1, max_length=80)]
Detail = Annotated[Text, Field(max_length=80)]

Weekday = Annotated[int, Field(ge=1, le=7, strict=True)]
TimeOfDay = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
CalendarDate = Annotated[
    date, Field(ge=date(1970, 1, 1), le=date(_MAX_YEAR, 12, 31)), BeforeValidator(_require_string)
]

# The reading of a clock, which can be far off on a phone.
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC)),
    BeforeValidator(_require_string),
    AfterValidator(normalize_instant),
    PlainSerializer(format_instant, when_used="json"),
]
# A point in time that a student chose.
Instant = Annotated[Timestamp, AfterValidator(_check_year)]
