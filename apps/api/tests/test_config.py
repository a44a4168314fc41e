import os
import re
from dataclasses import fields
from unittest.mock import patch

import pytest
from dotenv import dotenv_values
from environs import EnvValidationError

from dev.environment import DEFAULT_VARIABLES, ENV_FILE
from minuta.config import Settings, load_settings

EXAMPLE_FILE = ENV_FILE.with_name(".env.example")
MANUAL_FILE = ENV_FILE.with_name("docs") / "configuration.md"


def load_settings_with(**overrides):
    variables = {**DEFAULT_VARIABLES, "PUBLIC_URL": "https://minuta.example", **overrides}
    with patch.dict(os.environ, variables):
        return load_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "short"),
        ("PUBLIC_URL", "minuta.example"),
        ("SMTP_URL", "mail.minuta.example:587"),
        ("LOGIN_RATE_LIMIT", "10 an hour"),
    ],
)
def test_error_names_the_invalid_variable(name, value):
    with pytest.raises(EnvValidationError, match=name):
        load_settings_with(**{name: value})


def test_smtp_url_accepts_percent_encoded_credentials():
    smtp_url = "smtps://mailer%40minuta.example:p%2Fw@mail.minuta.example:465"

    assert load_settings_with(SMTP_URL=smtp_url).smtp_url == smtp_url


@pytest.mark.parametrize("file", [EXAMPLE_FILE, MANUAL_FILE], ids=lambda file: file.name)
def test_file_names_every_variable(file):
    expected_names = {field.name.upper() for field in fields(Settings)} | set(DEFAULT_VARIABLES)

    assert expected_names - set(re.findall(r"[A-Z_]+", file.read_text())) == set()


def test_copy_of_the_example_file_sets_no_variable():
    assert dotenv_values(EXAMPLE_FILE) == {}
