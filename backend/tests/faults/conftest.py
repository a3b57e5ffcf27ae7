from dataclasses import replace

import httpx
import pytest

from dev.fakes.store import FakeAppStore
from dev.fakes.weather import build_forecast
from pinward.passes.stores import Stores
from pinward.weather.feed import WeatherFeed
from tests.support.google_play import FakeGooglePlay
from tests.support.operations import list_operations
from tests.support.scenario import create_scenario
from tests.support.staff_scenario import STAFF_OPERATIONS, StaffScenario


@pytest.fixture
def app_store(clock):
    return FakeAppStore(clock)


@pytest.fixture
def services(services, clock, app_store):
    feed_transport = httpx.MockTransport(
        lambda request: httpx.Response(200, json=build_forecast(dict(request.url.params), clock()))
    )
    return replace(
        services,
        stores=Stores(app_store.create_trusting_client(), FakeGooglePlay(clock).create_client()),
        weather_feed=WeatherFeed("https://feed.example", feed_transport),
    )


@pytest.fixture
def scenario(client, course, app_store):
    return create_scenario(client, course, app_store)


@pytest.fixture
def operations(client):
    """Every route of the API. The staff tool is a separate application."""
    return list_operations(client.app.routes)


@pytest.fixture
def staff_scenario(client, mailer, scenario):
    return StaffScenario(client, mailer, scenario)


@pytest.fixture(params=["api", "staff tool"])
def application(request, scenario, operations):
    """A scenario and the routes that it can call."""
    if request.param == "api":
        return scenario, operations
    return request.getfixturevalue("staff_scenario"), STAFF_OPERATIONS
