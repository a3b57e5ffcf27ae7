"""Runs the login against a real OpenID provider on loopback."""

from dataclasses import replace

import httpx
import pytest
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from pydantic import ValidationError
from sqlalchemy import select, update

from dev.fakes.openid import OpenIdProvider
from pinward.kakao.client import KakaoClient
from pinward.kakao.identities import send_pending_unlinks
from pinward.kakao.models import KakaoLogin, PendingUnlink
from pinward.settings import Settings
from tests.support.factories import sign_in

PUBLIC_URL = "http://127.0.0.1"
CODE_VERIFIER = "v" * 43


@pytest.fixture(scope="module")
def provider():
    provider = OpenIdProvider(PUBLIC_URL)
    yield provider
    provider.stop()


def configure_kakao(runtime, kakao_settings):
    values = dict(runtime.settings) | kakao_settings | {"public_url": PUBLIC_URL}
    settings = Settings(_env_file=None, **values)
    runtime.services = replace(runtime.services, kakao_client=KakaoClient(settings))


@pytest.fixture
def kakao(runtime, provider):
    configure_kakao(runtime, provider.settings)


def start_login(client):
    body = {"codeChallenge": create_s256_code_challenge(CODE_VERIFIER), "locale": "ko"}
    return client.post("/auth/kakao/start", json=body)


def authorize_login(client, account="golfer", action="agree"):
    """Act as the browser up to the provider's redirect, and return that callback URL."""
    with httpx.Client() as browser:
        login_page = browser.get(start_login(client).json()["url"], follow_redirects=True)
        submission = browser.post(login_page.url, data={"account": account, "action": action})
        return browser.get(submission.headers["location"]).headers["location"]


def return_to_app(client, callback_url):
    response = client.get(callback_url.removeprefix(PUBLIC_URL), follow_redirects=False)
    return httpx.URL(response.headers["location"])


def obtain_code(client, account="golfer"):
    return return_to_app(client, authorize_login(client, account)).params["code"]


def exchange_code(client, code, code_verifier=CODE_VERIFIER):
    body = {"code": code, "codeVerifier": code_verifier}
    return client.post("/auth/kakao/exchange", json=body).json()


def log_in(client, account="golfer"):
    return exchange_code(client, obtain_code(client, account))


def delete_account(client, grant):
    client.delete("/me", headers={"Authorization": f"Bearer {grant['token']}"}).raise_for_status()


def is_linked(provider, account):
    return account in httpx.get(provider.settings["kakao_api_url"] + "/linked-accounts").json()


def list_pending_subjects(storage):
    with storage.open_transaction() as transaction:
        return transaction.session.scalars(select(PendingUnlink.subject)).all()


def test_kakao_is_not_offered_without_settings(client):
    assert client.get("/auth/providers").json() == {"kakao": False}
    assert start_login(client).status_code == 404


def test_a_login_gives_a_session_for_an_account_without_email(client, kakao):
    token = log_in(client)["token"]

    profile = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()

    assert (profile["email"], profile["locale"]) == (None, "ko")


def test_accounts_are_keyed_on_the_subject(client, kakao):
    user_ids = [log_in(client, account)["user"]["id"] for account in ("mina", "mina", "jun")]

    assert user_ids[0] == user_ids[1] != user_ids[2]


def test_an_email_claim_does_not_lead_into_that_account(client, runtime, kakao):
    owner = sign_in(runtime, "regular@example.com")

    assert log_in(client)["user"]["id"] != owner.id


def test_a_code_works_once(client, kakao):
    code = obtain_code(client)
    exchange_code(client, code)

    assert exchange_code(client, code)["code"] == "kakao_login_failed"


def test_a_code_is_refused_with_another_verifier(client, kakao):
    assert exchange_code(client, obtain_code(client), "x" * 43)["code"] == "kakao_login_failed"


def test_a_code_expires_after_two_minutes(client, clock, kakao):
    code = obtain_code(client)
    clock.advance(minutes=2)

    assert exchange_code(client, code)["code"] == "kakao_login_failed"


def test_cancelling_returns_to_the_app_as_cancelled(client, kakao):
    url = return_to_app(client, authorize_login(client, action="cancel"))

    assert url == "pinward://sign-in?error=cancelled"


def test_a_repeated_callback_fails(client, kakao):
    callback_url = authorize_login(client)
    return_to_app(client, callback_url)

    assert return_to_app(client, callback_url).params["error"] == "failed"


@pytest.mark.parametrize("column", ["state", "nonce", "provider_code_verifier"])
def test_a_callback_that_does_not_match_its_login_fails(client, storage, kakao, column):
    callback_url = authorize_login(client)
    with storage.open_transaction() as transaction:
        transaction.session.execute(update(KakaoLogin).values({column: "x" * 43}))

    assert return_to_app(client, callback_url).params["error"] == "failed"


def test_a_provider_outage_is_reported_before_the_browser_opens(client, runtime, provider):
    issuer = provider.settings["kakao_issuer"] + "/missing"
    configure_kakao(runtime, provider.settings | {"kakao_issuer": issuer})

    assert start_login(client).json()["code"] == "kakao_unavailable"


def test_a_login_after_account_deletion_creates_a_new_account(client, kakao):
    grant = log_in(client)
    delete_account(client, grant)

    assert log_in(client)["user"]["id"] != grant["user"]["id"]


def test_a_deleted_account_is_unlinked_at_kakao(client, runtime, provider, kakao):
    delete_account(client, log_in(client))
    assert is_linked(provider, "golfer")

    send_pending_unlinks(runtime)

    assert not is_linked(provider, "golfer")
    assert list_pending_subjects(runtime.storage) == []


def test_an_account_that_is_already_unlinked_is_not_retried(client, runtime, kakao):
    delete_account(client, log_in(client))
    runtime.services.kakao_client.unlink_subject("golfer")

    send_pending_unlinks(runtime)

    assert list_pending_subjects(runtime.storage) == []


@pytest.mark.parametrize(("day_count", "expected_subjects"), [(13, ["golfer"]), (14, [])])
def test_a_refused_unlink_stays_pending_for_14_days(
    client, runtime, clock, provider, kakao, day_count, expected_subjects
):
    delete_account(client, log_in(client))
    configure_kakao(runtime, provider.settings | {"kakao_admin_key": "wrong"})
    clock.advance(days=day_count)

    send_pending_unlinks(runtime)

    assert list_pending_subjects(runtime.storage) == expected_subjects


def test_a_login_before_the_unlink_keeps_the_link(client, runtime, provider, kakao):
    delete_account(client, log_in(client))
    log_in(client)

    send_pending_unlinks(runtime)

    assert is_linked(provider, "golfer")


def test_a_client_id_requires_an_admin_key(settings):
    values = settings.model_dump(exclude={"kakao_admin_key"}) | {"kakao_client_id": "id"}

    with pytest.raises(ValidationError, match="required with KAKAO_CLIENT_ID"):
        Settings(_env_file=None, **values)
