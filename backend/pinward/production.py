"""The production entry point."""

import gc

from fastapi import FastAPI

from pinward.app import create_app
from pinward.clock import get_utc_now
from pinward.kakao.client import KakaoClient
from pinward.logs import configure_logging
from pinward.mail import SmtpMailer
from pinward.passes.stores import create_stores
from pinward.realtime.redis_bus import RedisEventBus
from pinward.runtime import Runtime, Services
from pinward.settings import ProductionSettings, load_settings
from pinward.weather.feed import WeatherFeed

# At the default of 700, a busy process runs a full collection every few seconds, and each takes
# 0.2 s with 1,000 sockets.
GC_ALLOCATION_THRESHOLD = 10_000


def create_production_services(settings: ProductionSettings) -> Services:
    return Services(
        clock=get_utc_now,
        event_bus=RedisEventBus(str(settings.redis_url)),
        kakao_client=KakaoClient(settings) if settings.kakao_client_id else None,
        mailer=SmtpMailer(settings),
        stores=create_stores(settings, get_utc_now),
        weather_feed=WeatherFeed(str(settings.weather_feed_url))
        if settings.weather_feed_url
        else None,
    )


def create_production_app() -> FastAPI:
    configure_logging()
    settings = load_settings(ProductionSettings)
    app = create_app(settings, create_production_services(settings))
    runtime: Runtime = app.state.runtime
    runtime.course_index_cache.preload_index(runtime.storage)
    # Exempts the imported modules from full collections, which pause every request and socket.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app
