"""`python -m panelwise_dev.api` serves the API, and reloads it when its source changes."""

from pathlib import Path

import uvicorn
from fastapi import FastAPI

import panelwise
from panelwise.provider.openai_provider import create_openai_provider
from panelwise.settings import OpenAISettings
from panelwise_dev.app import create_app_with_cors, create_app_with_fake_provider
from panelwise_dev.settings import DevSettings

API_PORT = 8000
SOURCE_DIRECTORIES = [Path(panelwise.__file__).parent, Path(__file__).parent]


def create_openai_dev_app() -> FastAPI:
    settings = DevSettings()
    provider = create_openai_provider(OpenAISettings(), settings.rate_limit_secret)
    return create_app_with_cors(settings, provider)


def create_fake_dev_app() -> FastAPI:
    return create_app_with_fake_provider(DevSettings())


def main() -> None:
    # The provider is chosen once, with the host: a reload must not expose a newly added key.
    settings = DevSettings()
    if settings.openai_api_key:
        app_factory = create_openai_dev_app
        message = "Using OpenAIProvider. A phone reaches it only with DEV_API_HOST=0.0.0.0."
    else:
        app_factory = create_fake_dev_app
        message = "Using FakeProvider. Set OPENAI_API_KEY in .env and restart for real lessons."
    print(message, flush=True)

    uvicorn.run(
        f"panelwise_dev.api:{app_factory.__name__}",
        factory=True,
        host=settings.api_host,
        port=API_PORT,
        reload=True,
        reload_dirs=[str(directory) for directory in SOURCE_DIRECTORIES],
        reload_includes=["*.jinja", "*.json"],
    )


if __name__ == "__main__":
    main()
