"""The routes, without the resources that serve them, so that OpenAPI can be exported offline."""

from importlib.metadata import version

from fastapi import FastAPI

from panelwise.flashcards.router import router as flashcards_router
from panelwise.health.router import router as health_router
from panelwise.images.router import router as images_router
from panelwise.lessons.router import router as lessons_router


def create_api() -> FastAPI:
    api = FastAPI(
        title="Panelwise API",
        version=version("panelwise"),
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
    )
    for router in (lessons_router, images_router, flashcards_router, health_router):
        api.include_router(router)
    return api
