import pytest
from fastapi.testclient import TestClient

from panelwise_dev.fake_app import create_fake_app
from tests.support import put_faults


@pytest.fixture(scope="session")
def session_client():
    with TestClient(create_fake_app()) as client:
        yield client


@pytest.fixture
def client(session_client):
    """A client of the fake app, with no delays and no faults."""
    put_faults(session_client).raise_for_status()
    return session_client
