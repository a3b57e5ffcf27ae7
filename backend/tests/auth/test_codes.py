import asyncio

import pytest
from sqlalchemy import select

from pinward.auth.models import SignInCode

EMAIL = "minji@example.com"


def request_code(client, email=EMAIL, **fields):
    return client.post("/auth/code", json={"email": email, **fields})


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def get_other_code(code):
    return "000000" if code != "000000" else "111111"


@pytest.fixture
def code(client, mailer):
    request_code(client)
    return mailer.get_latest_code()


def test_mailed_code_gives_a_token_for_a_new_account(client, code):
    token = verify_code(client, code).json()["token"]

    profile = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()

    assert profile["email"] == EMAIL


def test_case_and_surrounding_spaces_do_not_change_the_account(client, mailer, golfer):
    request_code(client, "  Golfer@Example.COM ")

    response = verify_code(client, mailer.get_latest_code(), "GOLFER@example.com")

    assert response.json()["user"]["id"] == golfer.id


def test_accented_address_is_another_account(client, mailer, golfer):
    request_code(client, "gólfer@example.com")

    response = verify_code(client, mailer.get_latest_code(), "gólfer@example.com")

    assert response.json()["user"]["id"] != golfer.id


def test_response_is_the_same_for_known_and_unknown_addresses(client, golfer):
    known = request_code(client, "golfer@example.com")
    unknown = request_code(client, "nobody@example.com")

    assert (known.status_code, known.json()) == (unknown.status_code, unknown.json())


def test_code_is_stored_hashed(storage, code):
    with storage.open_transaction() as transaction:
        assert transaction.session.scalar(select(SignInCode.code_hash)) not in (None, code)


def test_code_works_once(client, code):
    verify_code(client, code)

    assert verify_code(client, code).json()["code"] == "expired_code"


def test_wrong_code_is_refused(client, code):
    assert verify_code(client, get_other_code(code)).json()["code"] == "wrong_code"


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_lasts_ten_minutes(client, clock, code, age_seconds, expected_status):
    clock.advance(seconds=age_seconds)

    assert verify_code(client, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(client, code, failure_count, expected_status):
    for _ in range(failure_count):
        verify_code(client, get_other_code(code))

    assert verify_code(client, code).status_code == expected_status


def test_resent_code_works_after_the_first_has_expired(client, clock, mailer, code):
    clock.advance(minutes=11)
    request_code(client)

    assert verify_code(client, mailer.get_latest_code()).status_code == 200


def test_requests_are_limited_per_address(client, settings):
    for _ in range(settings.sign_in_codes_per_address_per_hour):
        request_code(client)

    response = request_code(client)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "3600")


def test_address_limit_ends_after_an_hour(client, clock, settings):
    for _ in range(settings.sign_in_codes_per_address_per_hour + 1):
        request_code(client)
    clock.advance(hours=1)

    assert request_code(client).status_code == 202


def test_requests_are_limited_per_client(client, settings):
    settings.sign_in_codes_per_client_per_hour = 2

    statuses = [request_code(client, f"{index}@example.com").status_code for index in range(3)]

    assert statuses == [202, 202, 429]


def test_mail_is_in_the_requested_language(client, mailer):
    request_code(client, locale="ko")

    assert "인증번호" in mailer.messages[0].subject


def test_malformed_address_is_refused_with_its_field_name(client):
    response = request_code(client, "minji@example.com\r\nBcc: other@example.com")

    assert response.status_code == 422
    assert "email" in response.json()["message"]


def test_slow_mail_server_holds_no_transaction_slot(client, mailer, monkeypatch):
    client.app.state.transaction_slots = asyncio.Semaphore(1)
    statuses = []
    monkeypatch.setattr(
        mailer, "send_mail", lambda *_: statuses.append(client.get("/health").status_code)
    )

    request_code(client)

    assert statuses == [200]
