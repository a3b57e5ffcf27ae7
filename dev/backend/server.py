"""The real server, connected to local stand-ins."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.backend.fonts import FONT_DIRECTORY
from dev.backend.routes import router as simulator_router
from dev.backend.sessions import router as session_router
from dev.backend.support_replies import router as support_router
from dev.fakes.inbox import SmtpInbox, create_inbox_router
from dev.fakes.openid import OpenIdProvider, ReturnToOpenerMiddleware
from dev.fakes.store import FakeAppStore, create_store_router
from dev.fakes.weather import start_weather_feed
from pinward.app import create_app
from pinward.clock import get_utc_now
from pinward.kakao.client import KakaoClient
from pinward.mail import SmtpMailer
from pinward.passes.stores import Stores
from pinward.realtime.bus import InProcessEventBus
from pinward.runtime import Services
from pinward.settings import Settings
from pinward.weather.feed import WeatherFeed


def create_dev_app(database_url: str, media_directory: Path, public_url: str) -> FastAPI:
    inbox = SmtpInbox()
    openid_provider = OpenIdProvider(public_url)
    store = FakeAppStore(get_utc_now)
    settings = Settings.model_validate(
        {
            "database_url": database_url,
            "media_directory": media_directory,
            "public_url": public_url,
            "session_secret": "development-only-" * 2,
            "font_directory": FONT_DIRECTORY,
            "smtp_host": "127.0.0.1",
            "smtp_port": inbox.port,
            "smtp_security": "none",
            "mail_sender": "Pinward <no-reply@pinward.example>",
            "sign_in_codes_per_address_per_hour": 1000,
            "sign_in_codes_per_client_per_hour": 10_000,
            "support_email": "support@pinward.example",
            "support_phone": "+82 2-000-0000",
            **openid_provider.settings,
        }
    )
    services = Services(
        clock=get_utc_now,
        event_bus=InProcessEventBus(),
        kakao_client=KakaoClient(settings),
        mailer=SmtpMailer(settings),
        stores=Stores(app_store=store.create_trusting_client()),
        weather_feed=WeatherFeed(start_weather_feed()),
    )
    app = create_app(settings, services)
    app.include_router(create_inbox_router(inbox))
    app.include_router(create_store_router(store))
    app.include_router(session_router)
    app.include_router(simulator_router)
    app.include_router(support_router)
    app.state.openid_provider = openid_provider
    app.add_middleware(ReturnToOpenerMiddleware)
    # The app's browser preview has another origin; a phone needs no CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "Retry-After"],
    )
    return app
