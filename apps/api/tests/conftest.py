import hypothesis
import pytest
from sqlalchemy import delete

from dev.sandbox import create_sandbox
from minuta.extensions import db
from minuta.models.processing import ProcessingJob
from tests.support.api_client import create_signed_in_client

pytest_plugins = ["tests.support.mail"]

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=50,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def sandbox():
    """One database per test process. Tests are isolated by having their own accounts."""
    with create_sandbox() as created_sandbox:
        yield created_sandbox


@pytest.fixture(scope="session")
def app(sandbox):
    return sandbox.app


@pytest.fixture(scope="session")
def api_url(sandbox):
    """The URL of a gunicorn process on the same database and Redis keys as app."""
    with sandbox.run_api() as api:
        yield api.url


@pytest.fixture
def empty_job_queue(app):
    """Delete the jobs of earlier tests, which a worker would claim before those of this test."""
    with app.app_context():
        db.session.execute(delete(ProcessingJob))
        db.session.commit()


@pytest.fixture
def client(app):
    return create_signed_in_client(app)


@pytest.fixture
def other_client(app):
    return create_signed_in_client(app)


@pytest.fixture
def anonymous_client(app):
    return app.test_client()
