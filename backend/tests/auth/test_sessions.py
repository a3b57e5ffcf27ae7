import jwt


def test_request_without_a_token_is_unauthenticated(client):
    response = client.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


def test_token_signed_with_another_secret_is_refused(client, golfer):
    claims = jwt.decode(golfer.token, options={"verify_signature": False})
    token = jwt.encode(claims, "another-secret-" * 3)

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 401


def test_sign_out_revokes_the_token(client, golfer):
    client.post("/auth/sign-out", headers=golfer.headers)

    assert client.get("/me", headers=golfer.headers).status_code == 401


def test_unused_session_expires_after_90_days(client, clock, golfer):
    clock.advance(days=90)

    assert client.get("/me", headers=golfer.headers).status_code == 401


def test_session_in_use_does_not_expire(client, clock, golfer):
    clock.advance(days=89, hours=23)
    client.get("/me", headers=golfer.headers)
    clock.advance(hours=5)

    assert client.get("/me", headers=golfer.headers).status_code == 200


def test_profile_update_is_stored(client, golfer):
    client.patch("/me", json={"displayName": " 김민지 "}, headers=golfer.headers)

    assert client.get("/me", headers=golfer.headers).json()["displayName"] == "김민지"
