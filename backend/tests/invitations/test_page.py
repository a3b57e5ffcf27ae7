import re

import pytest

from pinward.invitations.service import MAX_ATTEMPTS
from pinward.users.models import User

FINGERPRINT = ":".join(["AB"] * 32)


def find_preview_tag(page, name):
    return re.search(rf'property="og:{name}" content="([^"]*)"', page.text)[1]


def test_preview_names_the_owner_and_the_course(client, code, round_id):
    page = client.get(f"/invite/{code}")

    assert find_preview_tag(page, "title") == "Golfer invited you to a round"
    assert find_preview_tag(page, "description").startswith("Cedar Hill")


def test_preview_image_is_a_jpeg_at_the_public_address(client, code):
    url = find_preview_tag(client.get(f"/invite/{code}"), "image")

    image = client.get(url.removeprefix("https://pinward.example"))

    assert image.headers["content-type"] == "image/jpeg"


def test_page_of_a_round_that_has_not_started_opens_the_app_and_shows_the_code(client, code):
    page = client.get(f"/invite/{code}").raise_for_status()

    assert f'href="pinward://invite/{code}"' in page.text
    assert "ABCDE-12345" in page.text


def test_page_of_a_finished_round_says_so(client, owner, code, round_id):
    owner.finish_round(round_id)

    assert "This round has ended" in client.get(f"/invite/{code}").text


@pytest.mark.parametrize(
    ("query", "accept_language", "expected_language"),
    [
        ("", "ko-KR,en;q=0.8", "ko"),
        ("?lang=en", "ko", "en"),
        ("?lang=xx", "ja,ko", "ko"),
        ("", "", "en"),
    ],
)
def test_language_follows_the_link_then_the_browser(
    client, code, query, accept_language, expected_language
):
    page = client.get(f"/invite/{code}{query}", headers={"Accept-Language": accept_language})

    assert f'<html lang="{expected_language}">' in page.text


def test_markup_in_the_owner_name_stays_text(client, storage, golfer, code, round_id):
    with storage.open_transaction() as transaction:
        transaction.session.get_one(User, golfer.id).display_name = '"><b>{name}'

    page = client.get(f"/invite/{code}")

    assert find_preview_tag(page, "title").startswith("&#34;&gt;&lt;b&gt;{name}")


def test_malformed_code_gets_a_not_found_page_without_the_app_link(client):
    page = client.get("/invite/short")

    assert (page.status_code, "pinward://" in page.text) == (404, False)


def test_page_past_the_attempt_limit_has_no_details(client, code, round_id):
    for _ in range(MAX_ATTEMPTS):
        client.get("/invite/0000000000")

    assert "Cedar Hill" not in client.get(f"/invite/{code}").raise_for_status().text


@pytest.mark.parametrize("name", ["apple-app-site-association", "assetlinks.json"])
def test_association_file_without_its_setting_is_not_found(client, name):
    assert client.get(f"/.well-known/{name}").status_code == 404


def test_apple_association_claims_the_invitation_links(client, runtime):
    runtime.settings.apple_team_id = "TEAM123456"

    association = client.get("/.well-known/apple-app-site-association").json()

    assert association["applinks"]["details"] == [
        {"appIDs": ["TEAM123456.com.pinward.app"], "components": [{"/": "/invite/*"}]}
    ]


def test_android_association_lists_each_fingerprint(client, runtime):
    runtime.settings.android_certificate_fingerprints = f"{FINGERPRINT},{FINGERPRINT}"

    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"]["sha256_cert_fingerprints"] == [FINGERPRINT, FINGERPRINT]
