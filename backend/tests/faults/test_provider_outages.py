"""Requests that wait for Kakao or Google Play leave the shared resources to other requests."""

import asyncio
import threading
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import timedelta
from types import SimpleNamespace

import pytest
from anyio.to_thread import current_default_thread_limiter

from pinward.kakao.client import KakaoUnavailableError
from pinward.kakao.models import KakaoLogin
from pinward.passes.errors import StoreUnavailableError
from pinward.passes.stores import Stores
from tests.support.passes import DAY
from tests.support.rounds import Device

TIMEOUT_SECONDS = 30
STATE = "login-state"


class StalledProviders:
    """Each call blocks until `is_released` is set, and then fails."""

    def __init__(self):
        self.is_called = threading.Event()
        self.is_released = threading.Event()
        self.kakao = SimpleNamespace(
            create_authorization_request=lambda: self.block_call(KakaoUnavailableError),
            fetch_subject=lambda *_: self.block_call(KakaoUnavailableError),
        )
        self.google_play = SimpleNamespace(
            fetch_purchase=lambda *_: self.block_call(StoreUnavailableError)
        )

    def block_call(self, error_type):
        self.is_called.set()
        self.is_released.wait(TIMEOUT_SECONDS)
        raise error_type("the provider did not answer")


@pytest.fixture
def providers():
    return StalledProviders()


@pytest.fixture
def services(services, providers):
    stores = Stores(google_play=providers.google_play)
    return replace(services, kakao_client=providers.kakao, stores=stores)


def start_kakao_login(client, user):
    client.post("/auth/kakao/start", json={"codeChallenge": "c" * 43, "locale": "ko"})


def return_from_kakao(client, user):
    with client.app.state.runtime.storage.open_transaction() as transaction:
        login = KakaoLogin(
            state=STATE,
            nonce="nonce",
            provider_code_verifier="verifier",
            app_code_challenge="challenge",
            locale="ko",
            expires_at=transaction.now + timedelta(minutes=1),
        )
        transaction.session.add(login)
    parameters = {"state": STATE, "code": "code"}
    client.get("/auth/kakao/callback", params=parameters, follow_redirects=False)


def submit_play_receipt(client, user):
    submission = {"store": "googlePlay", "productId": DAY, "receipt": "token"}
    client.post("/passes/verify", json=submission, headers=user.headers)


@pytest.fixture(params=[start_kakao_login, return_from_kakao, submit_play_receipt])
def stalled_request(request, client, golfer, providers):
    """A request that waits for its provider, in a process with only one transaction slot."""
    client.app.state.transaction_slots = asyncio.Semaphore(1)
    with ThreadPoolExecutor() as pool:
        response = pool.submit(request.param, client, golfer)
        assert providers.is_called.wait(TIMEOUT_SECONDS)
        yield response
        providers.is_released.set()


@pytest.mark.usefixtures("stalled_request")
def test_stalled_request_holds_no_shared_thread(client):
    assert client.portal.call(current_default_thread_limiter).borrowed_tokens == 0


@pytest.mark.usefixtures("stalled_request")
def test_stalled_request_holds_no_database_connection(storage):
    assert storage.engine.pool.checkedout() == 0


def test_score_is_saved_while_a_request_is_stalled(client, golfer, course, stalled_request):
    phone = Device(client, golfer)

    response = phone.save_score(phone.start_round(course), 1, 5)

    assert (response.status_code, stalled_request.done()) == (200, False)
