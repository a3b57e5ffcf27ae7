import pytest

from pinward.courses.models import Course
from tests.support.factories import create_course
from tests.support.pages import collect_pages


@pytest.fixture
def favourite_path(client, golfer, course):
    path = f"/me/favourites/{course.id}"
    client.put(path, headers=golfer.headers)
    return path


def list_names(client, user):
    return [item["name"] for item in collect_pages(client, user, "/me/favourites", limit=1)]


def test_favourites_are_listed_newest_first(client, clock, storage, golfer, favourite_path):
    clock.advance(minutes=1)
    client.put(f"/me/favourites/{create_course(storage, 'Oak').id}", headers=golfer.headers)

    assert list_names(client, golfer) == ["Oak", "Cedar Hill"]


def test_adding_twice_keeps_one(client, golfer, favourite_path):
    response = client.put(favourite_path, headers=golfer.headers)

    assert (response.status_code, list_names(client, golfer)) == (204, ["Cedar Hill"])


def test_removed_course_is_no_longer_a_favourite(client, golfer, favourite_path):
    client.delete(favourite_path, headers=golfer.headers)

    assert client.get(favourite_path, headers=golfer.headers).json() == {"isFavourite": False}


def test_another_user_neither_sees_nor_removes_it(client, golfer, other_golfer, favourite_path):
    assert list_names(client, other_golfer) == []

    client.delete(favourite_path, headers=other_golfer.headers)

    assert client.get(favourite_path, headers=golfer.headers).json() == {"isFavourite": True}


def test_unpublished_course_is_not_listed(client, storage, golfer, course, favourite_path):
    with storage.open_transaction() as transaction:
        transaction.session.get(Course, course.id).is_published = False

    assert list_names(client, golfer) == []


def test_unknown_course_is_not_found(client, golfer):
    assert client.put("/me/favourites/unknown", headers=golfer.headers).status_code == 404
