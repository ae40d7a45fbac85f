from unittest.mock import Mock

import pytest
import uvicorn
from fastapi.testclient import TestClient

from panelwise_dev.api import create_fake_dev_app, create_openai_dev_app, main
from panelwise_dev.settings import DevSettings


@pytest.fixture
def run_main(monkeypatch):
    """Runs `main` with no `.env`, and returns its call to `uvicorn.run`."""

    def run_with_environment(openai_api_key, dev_api_host=""):
        monkeypatch.setitem(DevSettings.model_config, "env_file", None)
        monkeypatch.setenv("OPENAI_API_KEY", openai_api_key)
        monkeypatch.setenv("DEV_API_HOST", dev_api_host)
        monkeypatch.setattr(uvicorn, "run", Mock())
        main()
        return uvicorn.run.call_args

    return run_with_environment


@pytest.mark.parametrize(
    ("openai_api_key", "dev_api_host", "expected_host"),
    [("", "", "0.0.0.0"), ("test", "", "127.0.0.1"), ("test", "0.0.0.0", "0.0.0.0")],
)
def test_host_is_loopback_with_a_key_unless_overridden(
    run_main, openai_api_key, dev_api_host, expected_host
):
    assert run_main(openai_api_key, dev_api_host).kwargs["host"] == expected_host


@pytest.mark.parametrize(
    ("openai_api_key", "expected_factory"),
    [("", "create_fake_dev_app"), ("test", "create_openai_dev_app")],
)
def test_key_selects_the_app_factory(run_main, openai_api_key, expected_factory):
    assert run_main(openai_api_key).args == (f"panelwise_dev.api:{expected_factory}",)


@pytest.mark.parametrize(
    ("openai_api_key", "expected_name"), [("", "FakeProvider"), ("test", "OpenAIProvider")]
)
def test_prints_the_provider_name(run_main, capsys, openai_api_key, expected_name):
    run_main(openai_api_key)

    assert capsys.readouterr().out.startswith(f"Using {expected_name}.")


@pytest.mark.parametrize(
    ("create_dev_app", "is_fake"), [(create_fake_dev_app, True), (create_openai_dev_app, False)]
)
def test_provider_route_says_whether_the_provider_is_fake(monkeypatch, create_dev_app, is_fake):
    monkeypatch.setenv("OPENAI_API_KEY", "test")

    assert TestClient(create_dev_app()).get("/dev/provider").json() == {"isFake": is_fake}
