import pytest

EMAIL = "administrator@example.com"


def test_code_request_has_the_same_response_for_staff_and_other_addresses(
    visitor, administrator, mailer
):
    responses = [visitor.post("/sign-in", email=email) for email in (EMAIL, "x@example.com")]

    assert responses[0].json() == responses[1].json()
    assert len(mailer.messages) == 2


def test_golfer_with_the_right_code_gets_no_session(visitor, golfer, mailer):
    response = visitor.sign_in(mailer, "golfer@example.com")

    assert "no staff access" in response.json()["fields"]["code"]
    assert visitor.get("/courses").status_code == 303


def test_wrong_code_is_reported_beside_the_field(visitor, administrator, mailer):
    visitor.post("/sign-in", email=EMAIL)
    wrong_code = f"{(int(mailer.get_latest_code()) + 1) % 1_000_000:06}"

    assert "not right" in visitor.post("/sign-in/code", code=wrong_code).json()["fields"]["code"]


def test_cookie_is_secure_http_only_and_limited_to_the_tool(visitor, administrator, mailer):
    attributes = visitor.sign_in(mailer, EMAIL).headers["Set-Cookie"].lower().split("; ")

    assert {"secure", "httponly", "samesite=lax", "path=/admin"} <= set(attributes)


def test_signing_in_replaces_the_csrf_token(visitor, administrator, mailer):
    previous_token = visitor.csrf_token

    visitor.sign_in(mailer, EMAIL)

    assert visitor.csrf_token != previous_token


@pytest.mark.parametrize(
    ("next_path", "expected"),
    [
        ("/admin/articles?cursor=a", "/admin/articles?cursor=a"),
        ("https://elsewhere.example/admin/", "/admin/"),
        ("//elsewhere.example", "/admin/"),
        ("/admin/../media", "/admin/"),
    ],
)
def test_sign_in_returns_only_to_a_page_of_the_tool(
    visitor, administrator, mailer, next_path, expected
):
    assert visitor.sign_in(mailer, EMAIL, next_path).json()["location"] == expected


def test_sign_in_page_redirects_a_signed_in_user(admin):
    assert admin.get("/sign-in", next="/admin/articles").headers["Location"] == "/admin/articles"


def test_address_is_filled_in_when_asking_for_a_new_code(visitor):
    visitor.post("/sign-in", email=EMAIL)

    assert f'value="{EMAIL}"' in visitor.get("/sign-in").text


def test_copied_cookie_stops_working_after_signing_out(admin):
    copied_cookies = dict(admin.cookies)

    admin.post("/sign-out")

    admin.cookies = copied_cookies
    assert admin.get("/courses").status_code == 303
