from dataclasses import replace

import pytest

from dev.fakes.store import FakeAppStore
from pinward.passes.stores import Stores
from tests.support.google_play import FakeGooglePlay
from tests.support.passes import Buyer


@pytest.fixture
def app_store(clock):
    return FakeAppStore(clock)


@pytest.fixture
def google_play(clock):
    return FakeGooglePlay(clock)


@pytest.fixture
def stores(app_store, google_play):
    return Stores(app_store.create_trusting_client(), google_play.create_client())


@pytest.fixture
def services(services, stores):
    return replace(services, stores=stores)


@pytest.fixture
def buyer(client, golfer, app_store):
    return Buyer(client, golfer, app_store)


@pytest.fixture
def other_buyer(client, other_golfer, app_store):
    return Buyer(client, other_golfer, app_store)
