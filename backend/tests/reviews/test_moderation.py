import pytest

from pinward.reviews.moderation import dismiss_reports, list_reported_reviews, remove_review
from tests.support.pages import collect_pages


@pytest.fixture
def review_id(other_golfer, put_review):
    return put_review(other_golfer).json()["id"]


@pytest.fixture
def post_report(client, review_id):
    def send_report(user, reason="spam"):
        path = f"/reviews/{review_id}/reports"
        return client.post(path, json={"reason": reason}, headers=user.headers)

    return send_report


def list_open_reasons(storage):
    with storage.open_transaction() as transaction:
        reviews = list_reported_reviews(transaction, limit=10)
        return [[report.reason for report in review.reports] for review in reviews]


def test_report_hides_the_review_from_the_reporter_only(
    client, course, golfer, administrator, post_report
):
    post_report(golfer)

    path = f"/courses/{course.id}/reviews"
    assert collect_pages(client, golfer, path) == []
    assert len(collect_pages(client, administrator, path)) == 1


def test_repeated_report_counts_once(storage, golfer, post_report):
    post_report(golfer, "spam")
    post_report(golfer, "offensive")

    assert list_open_reasons(storage) == [["offensive"]]


def test_own_review_cannot_be_reported(other_golfer, post_report):
    assert post_report(other_golfer).status_code == 422


def test_dismissal_closes_the_reports_and_keeps_the_review(
    storage, golfer, review_id, post_report, get_rating
):
    post_report(golfer)

    with storage.open_transaction() as transaction:
        dismiss_reports(transaction, review_id)

    assert (list_open_reasons(storage), get_rating()) == ([], (5, 1))


def test_removal_closes_the_reports_and_updates_the_rating(
    storage, golfer, review_id, post_report, get_rating
):
    post_report(golfer)

    with storage.open_transaction() as transaction:
        remove_review(transaction, review_id)

    assert (list_open_reasons(storage), get_rating()) == ([], (None, 0))
