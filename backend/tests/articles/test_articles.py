import io
from datetime import timedelta

import pytest
from PIL import Image

from pinward.articles.editing import delete_article, load_article, save_article, set_article_image
from pinward.articles.schemas import ArticleDraft
from pinward.photos import InvalidPhotoError
from tests.support.pages import collect_pages


@pytest.fixture
def create_article(storage, clock):
    def store_article(title="Wind", **overrides):
        values = {
            "language": "en",
            "summary": "",
            "body_markdown": "Text",
            "published_at": clock.now,
        }
        with storage.open_transaction() as transaction:
            return save_article(transaction, ArticleDraft(title=title, **values | overrides)).id

    return store_article


@pytest.fixture
def store_image(client, storage, golfer):
    """Set an article's image and return its URL."""

    def replace_image(article_id, content):
        with storage.open_transaction() as transaction:
            set_article_image(transaction, load_article(transaction, article_id), content)
        return client.get(f"/articles/{article_id}", headers=golfer.headers).json()["imageUrl"]

    return replace_image


def encode_png(size=(40, 20)):
    output = io.BytesIO()
    Image.new("RGB", size, "green").save(output, "PNG")
    return output.getvalue()


def list_titles(client, user, **parameters):
    return [item["title"] for item in collect_pages(client, user, "/articles", **parameters)]


def test_articles_are_listed_newest_first(client, clock, golfer, create_article):
    create_article("Old", published_at=clock.now - timedelta(days=1))
    create_article("New")

    assert list_titles(client, golfer, limit=1) == ["New", "Old"]


def test_language_excludes_other_languages(client, golfer, create_article):
    create_article("Wind")
    create_article("바람", language="ko")

    assert list_titles(client, golfer, language="ko") == ["바람"]


def test_scheduled_article_appears_at_its_time(client, clock, golfer, create_article):
    create_article(published_at=clock.now + timedelta(hours=1))
    assert list_titles(client, golfer) == []

    clock.advance(hours=1)

    assert list_titles(client, golfer) == ["Wind"]


def test_unpublished_article_is_not_found(client, golfer, create_article):
    article_id = create_article(published_at=None)

    assert client.get(f"/articles/{article_id}", headers=golfer.headers).status_code == 404


def test_article_has_its_body_and_reading_time(client, golfer, create_article):
    article_id = create_article(body_markdown="x" * 2500)

    article = client.get(f"/articles/{article_id}", headers=golfer.headers).json()

    assert (article["bodyMarkdown"], article["readingMinutes"]) == ("x" * 2500, 3)


def test_large_image_is_served_as_a_smaller_jpeg(client, create_article, store_image):
    url = store_image(create_article(), encode_png((3200, 1600)))

    image = Image.open(io.BytesIO(client.get(url).content))

    assert (image.format, image.size) == ("JPEG", (1600, 800))


def test_invalid_image_is_refused_and_the_old_one_kept(client, create_article, store_image):
    article_id = create_article()
    url = store_image(article_id, encode_png())

    with pytest.raises(InvalidPhotoError):
        store_image(article_id, b"<svg/>")

    assert client.get(url).status_code == 200


def test_deleting_an_article_deletes_its_image(
    client, storage, golfer, create_article, store_image
):
    article_id = create_article()
    url = store_image(article_id, encode_png())

    with storage.open_transaction() as transaction:
        delete_article(transaction, load_article(transaction, article_id))

    assert (list_titles(client, golfer), client.get(url).status_code) == ([], 404)
