import pytest

from pinward.errors import NotFoundError
from pinward.restaurants.schemas import RestaurantDraft
from pinward.restaurants.service import RestaurantTooFarError, delete_restaurant, save_restaurant
from tests.support.factories import create_course, get_course_position
from tests.support.pages import collect_pages


def store_restaurant(storage, course, name, north_m, restaurant_id=None):
    draft = RestaurantDraft(name=name, category="Noodles", **dict(get_course_position(0, north_m)))
    with storage.open_transaction() as transaction:
        return save_restaurant(transaction, course, draft, restaurant_id).id


@pytest.fixture
def list_distances(client, golfer, course):
    def list_items():
        items = collect_pages(client, golfer, f"/courses/{course.id}/restaurants", limit=1)
        return [(item["name"], item["distanceM"]) for item in items]

    return list_items


def test_restaurants_are_listed_nearest_first(storage, course, list_distances):
    store_restaurant(storage, course, "Far", 3000)
    store_restaurant(storage, course, "Near", 800)

    assert list_distances() == [("Near", 800), ("Far", 3000)]


def test_saving_with_an_id_replaces_the_restaurant(storage, course, list_distances):
    restaurant_id = store_restaurant(storage, course, "Old", 3000)

    store_restaurant(storage, course, "New", 500, restaurant_id)

    assert list_distances() == [("New", 500)]


def test_deleted_restaurant_is_not_listed(storage, course, list_distances):
    restaurant_id = store_restaurant(storage, course, "Closed", 500)

    with storage.open_transaction() as transaction:
        delete_restaurant(transaction, course, restaurant_id)

    assert list_distances() == []


def test_restaurant_of_another_course_cannot_be_replaced(storage, course):
    restaurant_id = store_restaurant(storage, create_course(storage, "Other"), "Theirs", 500)

    with pytest.raises(NotFoundError):
        store_restaurant(storage, course, "Ours", 500, restaurant_id)


def test_restaurant_beyond_50_km_is_refused(storage, course):
    with pytest.raises(RestaurantTooFarError):
        store_restaurant(storage, course, "Elsewhere", 50_001)
