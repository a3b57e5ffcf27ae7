"""The staff tool: a separate application, so that it stays out of the API's OpenAPI file."""

from datetime import timedelta
from pathlib import Path

from fastapi import Depends, FastAPI
from fastapi.staticfiles import StaticFiles
from starlette.middleware.sessions import SessionMiddleware

from pinward.admin.error_handlers import register_error_handlers
from pinward.admin.i18n import LocaleMiddleware
from pinward.admin.pages import ADMIN_PATH
from pinward.admin.routes import (
    activity,
    articles,
    catalogues,
    course_files,
    course_list,
    course_map,
    courses,
    fonts,
    grants,
    imports,
    layouts,
    pins,
    restaurants,
    reviews,
    sign_in,
    support,
)
from pinward.admin.security import SecurityHeadersMiddleware, verify_csrf_token
from pinward.settings import Settings

STATIC_DIRECTORY = Path(__file__).parents[2] / "static"
COOKIE_NAME = "pinward_staff"
COOKIE_LIFETIME = timedelta(days=14)

ROUTERS = [
    activity.router,
    articles.router,
    catalogues.router,
    course_list.router,
    course_files.router,
    course_map.router,
    courses.router,
    fonts.router,
    grants.router,
    imports.router,
    layouts.router,
    pins.router,
    restaurants.router,
    reviews.router,
    sign_in.router,
    support.router,
]


def mount_admin_app(parent: FastAPI, settings: Settings) -> None:
    app = FastAPI(openapi_url=None, dependencies=[Depends(verify_csrf_token)])
    app.state = parent.state
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    register_error_handlers(app)
    app.add_middleware(
        SessionMiddleware,
        secret_key=settings.session_secret.get_secret_value(),
        session_cookie=COOKIE_NAME,
        max_age=int(COOKIE_LIFETIME.total_seconds()),
        path=ADMIN_PATH,
        https_only=settings.public_url.scheme == "https",
    )
    # Wrapping the application, unlike add_middleware, also covers the page of an unhandled error.
    parent.mount(ADMIN_PATH, SecurityHeadersMiddleware(LocaleMiddleware(app)))
