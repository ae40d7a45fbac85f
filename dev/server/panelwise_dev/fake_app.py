"""The API for browser tests, screenshots and benchmarks.

uvicorn --app-dir dev/server --factory panelwise_dev.fake_app:create_fake_app
"""

from fastapi import FastAPI

from panelwise_dev.app import create_app_with_fake_provider
from panelwise_dev.database import prepare_database
from panelwise_dev.settings import DevSettings

TEST_DATABASE_NAME = "panelwise_test"
REQUEST_LIMIT = 1_000_000_000


def prepare_test_database() -> str:
    """Returns its URL, which uses only the server part of DATABASE_URL."""
    database_url = DevSettings().sqlalchemy_url.set(database=TEST_DATABASE_NAME)
    prepare_database(database_url)
    return database_url.render_as_string(hide_password=False)


def create_fake_app() -> FastAPI:
    """Ignores OPENAI_API_KEY and the limits."""
    settings = DevSettings(
        database_url=prepare_test_database(),
        client_text_requests_per_minute=REQUEST_LIMIT,
        client_text_requests_per_day=REQUEST_LIMIT,
        global_text_requests_per_day=REQUEST_LIMIT,
        client_image_requests_per_minute=REQUEST_LIMIT,
        client_image_requests_per_day=REQUEST_LIMIT,
        global_image_requests_per_day=REQUEST_LIMIT,
    )
    return create_app_with_fake_provider(settings)
