from concurrent.futures import ThreadPoolExecutor

import pytest

from pinward.reviews.service import delete_user_reviews
from tests.support.factories import create_course, sign_in
from tests.support.pages import collect_pages


def test_reviews_set_the_average_and_count(golfer, other_golfer, put_review, get_rating):
    put_review(golfer, rating=5)
    put_review(other_golfer, rating=2)

    assert get_rating() == (3.5, 2)


def test_second_review_replaces_the_first(golfer, put_review, get_rating):
    first = put_review(golfer, rating=5).json()

    second = put_review(golfer, rating=3).json()

    assert (second["id"], get_rating()) == (first["id"], (3, 1))


def test_deleting_leaves_other_reviews(
    client, course, golfer, other_golfer, put_review, get_rating
):
    put_review(golfer, rating=5)
    put_review(other_golfer, rating=2)

    client.delete(f"/courses/{course.id}/reviews/mine", headers=golfer.headers)

    assert get_rating() == (2, 1)


def test_concurrent_writes_keep_the_rating_right(runtime, put_review, get_rating):
    users = [sign_in(runtime, f"golfer{index}@example.com") for index in range(10)]
    writes = [(user, index % 5 + 1) for index, user in enumerate(users) for _ in range(2)]

    with ThreadPoolExecutor(10) as executor:
        statuses = set(executor.map(lambda write: put_review(*write).status_code, writes))

    assert (statuses, get_rating()) == ({200}, (3, 10))


def test_deleting_a_users_reviews_updates_the_rating(storage, golfer, put_review, get_rating):
    put_review(golfer)

    with storage.open_transaction() as transaction:
        delete_user_reviews(transaction, golfer.id)

    assert get_rating() == (None, 0)


def test_own_review_is_null_when_only_others_wrote(
    client, course, golfer, other_golfer, put_review
):
    put_review(other_golfer)

    assert client.get(f"/courses/{course.id}/reviews/mine", headers=golfer.headers).json() is None


def test_longest_text_is_stored_unchanged(client, course, golfer, put_review):
    text = "⛳🏌" * 500
    put_review(golfer, text=text)

    review = client.get(f"/courses/{course.id}/reviews/mine", headers=golfer.headers).json()

    assert review["text"] == text


@pytest.mark.parametrize(("rating", "text"), [(0, ""), (6, ""), (4.5, ""), (5, "x" * 1001)])
def test_review_past_a_limit_is_refused(golfer, put_review, rating, text):
    assert put_review(golfer, rating, text).status_code == 422


def test_draft_course_cannot_be_reviewed(storage, golfer, put_review):
    draft = create_course(storage, "Draft", is_published=False)

    assert put_review(golfer, course_id=draft.id).status_code == 404


def test_list_is_newest_first_and_marks_own(
    client, clock, course, golfer, other_golfer, put_review
):
    put_review(golfer)
    clock.advance(minutes=1)
    put_review(other_golfer)

    reviews = collect_pages(client, golfer, f"/courses/{course.id}/reviews", limit=1)

    assert [(item["authorName"], item["isMine"]) for item in reviews] == [
        ("Other", False),
        ("Golfer", True),
    ]


def test_pages_keep_reviews_with_the_same_time(client, runtime, course, golfer, put_review):
    ids = [put_review(sign_in(runtime, f"{name}@example.com")).json()["id"] for name in "abcde"]

    reviews = collect_pages(client, golfer, f"/courses/{course.id}/reviews", limit=2)

    assert sorted(item["id"] for item in reviews) == sorted(ids)


def test_my_reviews_are_only_mine_and_name_the_course(client, golfer, other_golfer, put_review):
    put_review(golfer, rating=4)
    put_review(other_golfer)

    reviews = collect_pages(client, golfer, "/me/reviews")

    assert [(item["courseName"], item["rating"]) for item in reviews] == [("Cedar Hill", 4)]
