from dataclasses import replace

import httpx
import pytest

from dev.fakes.weather import build_forecast
from pinward.weather.feed import WeatherFeed


class FeedServer:
    """Answers with the development feed's forecast, or with the result of `respond` once set."""

    def __init__(self, clock):
        self.requests = []
        self.respond = lambda forecast: httpx.Response(200, json=forecast)
        self._clock = clock

    def handle_request(self, request):
        self.requests.append(request)
        return self.respond(build_forecast(dict(request.url.params), self._clock.now))


@pytest.fixture
def feed_server(clock):
    return FeedServer(clock)


@pytest.fixture
def services(services, feed_server):
    transport = httpx.MockTransport(feed_server.handle_request)
    return replace(services, weather_feed=WeatherFeed("https://feed.example", transport))


@pytest.fixture
def get_weather(client, golfer, course):
    path = f"/courses/{course.id}/weather"
    return lambda: client.get(path, headers=golfer.headers).raise_for_status().json()
