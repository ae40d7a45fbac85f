import asyncio

import pytest
from pydantic import ValidationError

from panelwise.settings import DatabaseSettings, Settings
from tests.support.servers import WAIT_TIMEOUT_SECONDS, run_module


@pytest.mark.parametrize("scheme", ["postgresql", "postgres", "postgresql+psycopg"])
def test_a_postgresql_url_uses_psycopg(scheme):
    settings = DatabaseSettings(database_url=f"{scheme}://localhost/panelwise")

    assert str(settings.sqlalchemy_url) == "postgresql+psycopg://localhost/panelwise"


@pytest.mark.parametrize("url", ["sqlite:///panelwise.db", "localhost"])
def test_refuses_a_url_that_is_not_postgresql(url):
    with pytest.raises(ValidationError, match="expected postgresql"):
        DatabaseSettings(database_url=url)


def test_refuses_a_short_secret_without_quoting_any_setting():
    with pytest.raises(ValidationError, match="rate_limit_secret") as error:
        Settings(database_url="postgresql://user:MARKER@localhost", rate_limit_secret="MARKER")

    assert "MARKER" not in str(error.value)


@pytest.mark.parametrize("variable", ["OPENAI_API_KEY", "RATE_LIMIT_SECRET", "DATABASE_URL"])
async def test_production_does_not_start_without_a_required_setting(
    production_environment, tmp_path, variable
):
    log_path = tmp_path / "server.log"
    arguments = ["uvicorn", "panelwise.main:app", "--port=0"]

    async with run_module(arguments, production_environment | {variable: ""}, log_path) as process:
        exit_code = await asyncio.wait_for(process.wait(), WAIT_TIMEOUT_SECONDS)

    assert exit_code != 0
    assert f"{variable.lower()}\n  Field required" in log_path.read_text()
