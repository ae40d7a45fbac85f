from fastapi import FastAPI

from panelwise.api import create_api
from panelwise.database import create_engine
from panelwise.progress.broker import ProgressBroker
from panelwise.provider.protocol import Provider
from panelwise.settings import Settings


def create_app(settings: Settings, provider: Provider) -> FastAPI:
    app = create_api()
    app.state.provider = provider
    app.state.engine = create_engine(settings.sqlalchemy_url)
    app.state.progress_broker = ProgressBroker(app.state.engine)
    return app
