import subprocess
import sys

import pytest

from dev.environment import API_DIRECTORY, DEFAULT_VARIABLES
from minuta.bot.browser import find_chromium, launch_browser
from minuta.bot.errors import BrowserError


def test_chromium_gets_none_of_the_server_variables(chromium_path, monkeypatch, tmp_path):
    monkeypatch.setenv("SECRET_KEY", "server-secret")
    environment_file, wrapper_file = tmp_path / "environment", tmp_path / "chromium"
    wrapper_file.write_text(
        f'#!/bin/sh\nenv > "{environment_file}"\nexec "{find_chromium(chromium_path)}" "$@"\n'
    )
    wrapper_file.chmod(0o700)

    with launch_browser(str(wrapper_file)):
        assert "server-secret" not in environment_file.read_text()


def test_missing_executable_error_names_the_setting(tmp_path):
    with pytest.raises(BrowserError, match="CHROMIUM_PATH"):
        find_chromium(str(tmp_path / "chromium"))


def test_api_and_job_modules_do_not_import_playwright():
    script = "import sys, minuta.wsgi, minuta.jobs.bots; print('playwright' in sys.modules)"
    variables = {**DEFAULT_VARIABLES, "PUBLIC_URL": "http://127.0.0.1"}

    output = subprocess.check_output(
        [sys.executable, "-c", script], cwd=API_DIRECTORY, env=variables, text=True
    )

    assert output.strip() == "False"
