"""Restaurants near a course. Callers of the write functions check staff access to the course."""

from pydantic import TypeAdapter
from sqlalchemy import select

from pinward.courses.models import Course
from pinward.courses.service import load_published_course
from pinward.errors import InvalidRequestError, NotFoundError
from pinward.geo.projection import measure_distance_m
from pinward.geo.schemas import Position
from pinward.pagination import build_page, decode_cursor
from pinward.restaurants.models import Restaurant
from pinward.restaurants.schemas import NearbyRestaurant, RestaurantDraft
from pinward.schemas import Page
from pinward.storage import Transaction

MAX_DISTANCE_M = 50_000
SORT_KEY = TypeAdapter(tuple[int, str])


class RestaurantTooFarError(InvalidRequestError):
    code = "restaurant_too_far"


def get_restaurant_page(
    transaction: Transaction, course_id: str, cursor: str | None, limit: int
) -> Page[NearbyRestaurant]:
    restaurants = list_restaurants(transaction, load_published_course(transaction, course_id))
    if cursor:
        after_key = decode_cursor(cursor, SORT_KEY)
        restaurants = [item for item in restaurants if _get_sort_key(item) > after_key]
    return build_page(restaurants, limit, lambda item: item, _get_sort_key)


def list_restaurants(transaction: Transaction, course: Course) -> list[NearbyRestaurant]:
    """List nearest first. Distances are measured on reading, since a course can be moved."""
    rows = transaction.session.scalars(select(Restaurant).where(Restaurant.course_id == course.id))
    restaurants = [
        NearbyRestaurant(
            id=row.id,
            name=row.name,
            category=row.category,
            phone=row.phone,
            lat=row.lat,
            lng=row.lng,
            distance_m=_measure_from_course(course, Position.model_validate(row)),
        )
        for row in rows
    ]
    return sorted(restaurants, key=_get_sort_key)


def save_restaurant(
    transaction: Transaction,
    course: Course,
    draft: RestaurantDraft,
    restaurant_id: str | None = None,
) -> Restaurant:
    """Add a restaurant, or replace the one with `restaurant_id`."""
    distance_m = _measure_from_course(course, draft)
    if distance_m > MAX_DISTANCE_M:
        raise RestaurantTooFarError(
            f"lat and lng are {distance_m} m from the course; the limit is {MAX_DISTANCE_M} m"
        )
    if restaurant_id is None:
        restaurant = Restaurant(course_id=course.id)
    else:
        restaurant = _load_restaurant(transaction, course, restaurant_id)
    for name, value in draft:
        setattr(restaurant, name, value)
    transaction.session.add(restaurant)
    transaction.session.flush()
    return restaurant


def delete_restaurant(transaction: Transaction, course: Course, restaurant_id: str) -> None:
    transaction.session.delete(_load_restaurant(transaction, course, restaurant_id))


def _load_restaurant(transaction: Transaction, course: Course, restaurant_id: str) -> Restaurant:
    restaurant = transaction.session.scalar(
        select(Restaurant).where(Restaurant.id == restaurant_id, Restaurant.course_id == course.id)
    )
    if restaurant is None:
        raise NotFoundError(f"course {course.id!r} has no restaurant {restaurant_id!r}")
    return restaurant


def _measure_from_course(course: Course, position: Position) -> int:
    return round(measure_distance_m(Position.model_validate(course), position))


def _get_sort_key(restaurant: NearbyRestaurant) -> tuple[int, str]:
    return restaurant.distance_m, restaurant.id
