import pytest
from pydantic import ValidationError

from lusoma.config import Settings


@pytest.mark.parametrize(
    ("name", "value"), [("jwt_secret", "x" * 31), ("scan_rate_limit", "often")]
)
def test_invalid_setting_is_refused_by_name(settings, name, value):
    with pytest.raises(ValidationError, match=name):
        Settings(_env_file=None, **(settings.model_dump() | {name: value}))
