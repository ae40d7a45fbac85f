import pytest
from fastapi.testclient import TestClient

from panelwise_dev.fake_app import create_fake_app
from panelwise_dev.fake_provider import FakeProvider
from tests.support import post_lesson, put_faults


def test_ignores_the_openai_key(monkeypatch):
    monkeypatch.setenv("OPENAI_API_KEY", "test")

    assert isinstance(create_fake_app().state.provider, FakeProvider)


def test_ignores_configured_limits(monkeypatch):
    monkeypatch.setenv("CLIENT_TEXT_REQUESTS_PER_DAY", "1")

    with TestClient(create_fake_app()) as client:
        put_faults(client)
        statuses = [post_lesson(client).status_code for _ in range(2)]

    assert statuses == [200, 200]


@pytest.mark.parametrize("origin", ["http://localhost:8081", "http://127.0.0.1:54321"])
def test_allows_the_preview_origin(client, origin):
    response = client.get("/health", headers={"Origin": origin})

    assert response.headers["Access-Control-Allow-Origin"] == origin


def test_does_not_allow_other_origins(client):
    response = client.get("/health", headers={"Origin": "http://localhost.example"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_exposes_retry_after_to_the_preview(client):
    response = client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert response.headers["Access-Control-Expose-Headers"] == "Retry-After"
