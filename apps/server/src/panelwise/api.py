"""The routes, without the resources that serve them, so that OpenAPI can be exported offline."""

from importlib.metadata import version

from fastapi import FastAPI
from starlette.types import Lifespan

from panelwise.corrections.router import router as corrections_router
from panelwise.error_handlers import register_error_handlers
from panelwise.explanations.router import router as explanations_router
from panelwise.flashcards.router import router as flashcards_router
from panelwise.health.router import router as health_router
from panelwise.images.router import router as images_router
from panelwise.lessons.router import router as lessons_router
from panelwise.progress.router import router as progress_router
from panelwise.request_log import RequestLogMiddleware
from panelwise.sources.router import router as sources_router

ROUTERS = (
    lessons_router,
    sources_router,
    images_router,
    flashcards_router,
    explanations_router,
    corrections_router,
    progress_router,
    health_router,
)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = FastAPI(
        title="Panelwise API",
        version=version("panelwise"),
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        lifespan=lifespan,
        # OpenTelemetry would export client addresses and exception messages.
        telemetry={"auto_configure": False, "tracing": False, "metrics": False, "logs": False},
    )
    for router in ROUTERS:
        api.include_router(router)
    register_error_handlers(api)
    api.add_middleware(RequestLogMiddleware)
    return api
