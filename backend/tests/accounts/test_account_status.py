import jwt

from pinward.accounts.deletion import purge_deleted_accounts


def fetch_is_deleted(client, token):
    return client.post("/auth/account-status", json={"token": token}).json()["isDeleted"]


def test_an_account_is_deleted_from_the_request_on(client, golfer):
    client.delete("/me", headers=golfer.headers)

    assert fetch_is_deleted(client, golfer.token) is True


def test_an_account_is_still_deleted_after_the_purge(client, runtime, golfer):
    client.delete("/me", headers=golfer.headers)
    purge_deleted_accounts(runtime)

    assert fetch_is_deleted(client, golfer.token) is True


def test_an_ended_session_is_not_a_deleted_account(client, golfer):
    client.post("/auth/sign-out", headers=golfer.headers)

    assert fetch_is_deleted(client, golfer.token) is False


def test_a_token_with_another_signature_is_not_a_deleted_account(client):
    token = jwt.encode({"sub": "unknown", "aud": "pinward-app"}, "another-secret-" * 4)

    assert fetch_is_deleted(client, token) is False
