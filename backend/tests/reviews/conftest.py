import pytest


@pytest.fixture
def put_review(client, course):
    def send_review(user, rating=5, text="Good greens", course_id=course.id):
        return client.put(
            f"/courses/{course_id}/reviews/mine",
            json={"rating": rating, "text": text},
            headers=user.headers,
        )

    return send_review


@pytest.fixture
def get_rating(client, golfer, course):
    """Return the course's average and count."""

    def fetch_rating():
        detail = client.get(f"/courses/{course.id}", headers=golfer.headers).json()
        return detail["ratingAvg"], detail["reviewCount"]

    return fetch_rating
