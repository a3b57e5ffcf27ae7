import pytest


@pytest.fixture
def put_review(client, course):
    def put(user, rating=5, text="Good greens", course_id=course.id):
        return client.put(
            f"/courses/{course_id}/reviews/mine",
            json={"rating": rating, "text": text},
            headers=user.headers,
        )

    return put


@pytest.fixture
def get_rating(client, golfer, course):
    """Return the course's average and count."""

    def get():
        detail = client.get(f"/courses/{course.id}", headers=golfer.headers).json()
        return detail["ratingAvg"], detail["reviewCount"]

    return get
