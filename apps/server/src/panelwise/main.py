"""The production entry: `uvicorn panelwise.main:app`. It fails on a missing setting."""

from panelwise.app import create_app
from panelwise.provider.openai_provider import create_openai_provider
from panelwise.settings import OpenAISettings, Settings

settings = Settings()
app = create_app(settings, create_openai_provider(OpenAISettings(), settings.rate_limit_secret))
