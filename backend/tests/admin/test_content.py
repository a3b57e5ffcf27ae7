import pytest

from pinward.database import generate_id

RESTAURANT_CSV = "상호;업종;위도;경도\n솔밭식당;한식;37,21;127,21\n".encode("cp949")
ARTICLE = {"language": "en", "title": "Wind", "summary": "", "body_markdown": "Club up."}


def list_items(client, golfer, path):
    return client.get(path, headers=golfer.headers).json()["items"]


@pytest.fixture
def reported_review(client, course, golfer, other_golfer):
    draft = {"rating": 1, "text": "Buy cheap balls"}
    response = client.put(f"/courses/{course.id}/reviews/mine", json=draft, headers=golfer.headers)
    path = f"/reviews/{response.json()['id']}"
    client.post(f"{path}/reports", json={"reason": "spam"}, headers=other_golfer.headers)
    return path


@pytest.fixture
def conversation(client, golfer):
    client.put(f"/support/messages/{generate_id()}", json={"text": "Help"}, headers=golfer.headers)
    return f"/support/{golfer.id}"


def test_restaurant_csv_imported_twice_adds_each_row_once(operator, client, golfer, course):
    path = f"/courses/{course.id}/restaurants"

    for _ in range(2):
        operator.upload(f"{path}/import", RESTAURANT_CSV)

    assert [item["name"] for item in list_items(client, golfer, path)] == ["솔밭식당"]


def test_bad_restaurant_row_is_named_and_nothing_is_saved(operator, client, golfer, course):
    path = f"/courses/{course.id}/restaurants"

    response = operator.upload(f"{path}/import", RESTAURANT_CSV + b"Grill;BBQ;north;127\n")

    assert response.json()["fields"] == {"file": "Row 3, latitude: Enter a number."}
    assert list_items(client, golfer, path) == []


def test_distant_restaurant_is_refused(operator, course):
    values = {"name": "Grill", "category": "BBQ", "lat": 35, "lng": 129}

    response = operator.post(f"/courses/{course.id}/restaurants", **values)

    assert "50 km" in response.json()["fields"]["lat"]


def test_scheduled_article_appears_at_its_time_in_korea(admin, client, golfer, clock):
    admin.post("/articles/new", publication="scheduled", local_time="2027-05-01T10:00", **ARTICLE)
    assert list_items(client, golfer, "/articles?language=en") == []

    clock.advance(hours=1)

    assert len(list_items(client, golfer, "/articles?language=en")) == 1


def test_editing_a_published_article_keeps_its_date(admin, client, golfer, clock):
    path = admin.post("/articles/new", publication="published", **ARTICLE).json()["location"]
    clock.advance(hours=3)
    edited = ARTICLE | {"title": "Gale"}

    admin.post(path, revision=admin.read_revision(path), publication="published", **edited)

    [article] = list_items(client, golfer, "/articles?language=en")
    assert (article["title"], article["publishedAt"]) == ("Gale", "2027-05-01T00:00:00Z")


def test_article_edit_from_an_outdated_page_conflicts(admin):
    path = admin.post("/articles/new", publication="draft", **ARTICLE).json()["location"]

    assert admin.post(path, revision="outdated", publication="draft", **ARTICLE).status_code == 409


@pytest.mark.parametrize("text", ["<img src=x onerror=alert(1)>", "[a](javascript:alert(1))"])
def test_markdown_preview_keeps_markup_and_script_links_as_text(admin, text):
    html = admin.post("/articles/preview", body_markdown=text).json()["html"]

    assert html.count("<") == len(["<p>", "</p>"])


@pytest.mark.parametrize(("decision", "review_count"), [("keep", 1), ("remove", 0)])
def test_decision_takes_a_review_off_the_queue(
    admin, client, golfer, course, reported_review, decision, review_count
):
    admin.post(f"{reported_review}/{decision}")

    assert "Buy cheap balls" not in admin.get("/reviews").text
    assert len(list_items(client, golfer, f"/courses/{course.id}/reviews")) == review_count


@pytest.mark.parametrize(("second_text", "reply_count"), [("Hello", 1), ("Hello again", 2)])
def test_resent_reply_is_stored_again_only_if_it_was_edited(
    admin, client, golfer, conversation, second_text, reply_count
):
    revision = admin.read_revision(conversation)

    for text in ("Hello", second_text):
        admin.post(conversation, revision=revision, text=text)

    assert client.get("/support", headers=golfer.headers).json()["unreadCount"] == reply_count
