"""What an entry point hands to the API and the worker."""

from dataclasses import dataclass, field

from pinward.clock import Clock
from pinward.kakao.client import KakaoClient
from pinward.mail import Mailer
from pinward.passes.stores import Stores
from pinward.realtime.bus import EventBus
from pinward.search.cache import CourseIndexCache
from pinward.settings import Settings
from pinward.storage import Storage
from pinward.weather.feed import WeatherFeed


@dataclass(frozen=True)
class Services:
    """The server's connections to other systems."""

    clock: Clock
    event_bus: EventBus
    mailer: Mailer
    kakao_client: KakaoClient | None = None
    stores: Stores = field(default_factory=Stores)
    weather_feed: WeatherFeed | None = None


class Runtime:
    def __init__(self, settings: Settings, services: Services) -> None:
        self.settings = settings
        self.services = services
        self.storage = Storage(settings, services.clock, services.event_bus)
        self.course_index_cache = CourseIndexCache()
