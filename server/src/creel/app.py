"""Assembles the HTTP API."""

from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from creel.body_limit import BodyLimitMiddleware
from creel.error_handlers import add_error_handlers
from creel.errors import document_errors
from creel.services import Services
from creel.settings import Settings
from creel.species.router import router as species_router
from creel.tides.router import router as tides_router
from creel.videos.router import router as videos_router
from creel.weather.router import router as weather_router

ROUTERS = (species_router, weather_router, tides_router, videos_router)


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = FastAPI(
        title="Creel",
        version=version("creel"),
        responses=document_errors(),
        generate_unique_id_function=lambda route: route.name,
        docs=None,
    )
    app.state.settings = settings
    app.state.services = services
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_path_prefix={})
    app.add_middleware(GZipMiddleware, minimum_size=1024, compresslevel=5)
    for router in ROUTERS:
        app.include_router(router)
    return app
