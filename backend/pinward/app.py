"""The application factory."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from anyio import CapacityLimiter
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.staticfiles import StaticFiles
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from pinward.admin.app import mount_admin_app
from pinward.dependencies import PROVIDER_THREAD_COUNT
from pinward.error_handlers import register_error_handlers
from pinward.errors import ErrorResponse
from pinward.logs import RequestLogMiddleware
from pinward.media import PUBLIC_DIRECTORY, PUBLIC_URL_PREFIX
from pinward.realtime.connection import DATABASE_THREAD_COUNT
from pinward.realtime.hub import Hub
from pinward.realtime.router import webhooks
from pinward.routes import ROUTERS
from pinward.runtime import Runtime, Services
from pinward.settings import Settings
from pinward.storage import POOL_SIZE

MAX_BODY_BYTES = 256 * 1024


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = build_api()
    runtime = app.state.runtime = Runtime(settings, services)
    public_directory = runtime.storage.media.get_path(PUBLIC_DIRECTORY)
    public_directory.mkdir(parents=True, exist_ok=True)
    app.mount(PUBLIC_URL_PREFIX, StaticFiles(directory=public_directory))
    mount_admin_app(app, settings)
    return app


def build_api() -> FastAPI:
    """Build the routes and middleware, which need no settings and define the OpenAPI file."""
    app = FastAPI(
        title="Pinward",
        version=version("pinward"),
        lifespan=_run_lifespan,
        webhooks=webhooks,
        responses={"4XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        # The documentation pages load scripts from a third party's host.
        docs_url=None,
        redoc_url=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    register_error_handlers(app)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(GZipMiddleware, minimum_size=2048, compresslevel=4)
    app.add_middleware(RequestLogMiddleware)
    return app


@asynccontextmanager
async def _run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    app.state.transaction_slots = asyncio.Semaphore(POOL_SIZE)
    app.state.socket_thread_limiter = CapacityLimiter(DATABASE_THREAD_COUNT)
    app.state.provider_thread_limiter = CapacityLimiter(PROVIDER_THREAD_COUNT)
    app.state.hub = Hub()
    forwarding = asyncio.create_task(runtime.services.event_bus.forward_envelopes(app.state.hub))
    yield
    forwarding.cancel()
    runtime.storage.engine.dispose()
