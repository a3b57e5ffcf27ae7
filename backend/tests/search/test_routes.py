import pytest
from sqlalchemy import update

from dev.backend.processes import wait_until
from pinward.courses.models import Course
from pinward.geo.schemas import Position
from pinward.search.revisions import invalidate_search_index
from tests.support.factories import create_course
from tests.support.pages import collect_pages


@pytest.fixture
def find_names(client, golfer):
    def fetch_names(**parameters):
        return [item["name"] for item in collect_pages(client, golfer, "/courses", **parameters)]

    return fetch_names


def test_domestic_and_mapped_courses_come_first(storage, find_names):
    create_course(storage, "Abroad", country="JP")
    create_course(storage, "Bare", layouts=[])
    create_course(storage, "Charted")

    assert find_names() == ["Charted", "Bare", "Abroad"]


def test_pages_list_each_course_once_by_distance(storage, find_names):
    for name, lat in [("A", 37.4), ("B", 37.1), ("C", 37.3), ("D", 37.1), ("E", 37.2)]:
        create_course(storage, name, layouts=[], location=Position(lat=lat, lng=127))

    assert find_names(lat=37, lng=127, limit=2) == ["B", "D", "E", "C", "A"]


def test_result_has_the_distance_from_the_given_position(client, golfer, course):
    position = {"lat": course.lat + 0.01, "lng": course.lng}

    page = client.get("/courses", params=position, headers=golfer.headers).json()

    assert page["items"][0]["distanceM"] == 1112


def test_text_and_country_both_apply(storage, find_names):
    create_course(storage, "Pine Seoul", layouts=[])
    create_course(storage, "Pine Tokyo", layouts=[], country="JP")
    create_course(storage, "Oak Tokyo", layouts=[], country="JP")

    assert find_names(text="pine", country="JP") == ["Pine Tokyo"]


def test_draft_is_not_found(storage, find_names):
    create_course(storage, is_published=False)

    assert find_names() == []


def test_course_published_after_a_search_is_found(storage, find_names):
    draft = create_course(storage, "Pine", is_published=False)
    find_names()

    with storage.open_transaction() as transaction:
        transaction.session.get(Course, draft.id).is_published = True

    assert find_names() == ["Pine"]


def test_course_renamed_after_a_search_is_found_by_its_new_name(storage, course, find_names):
    find_names()

    with storage.open_transaction() as transaction:
        transaction.session.get(Course, course.id).name = "Oak"

    assert find_names(text="oak") == ["Oak"]


def test_large_index_answers_as_before_until_rebuilt(storage, course, find_names, monkeypatch):
    monkeypatch.setattr("pinward.search.cache.MAX_AWAITED_COURSE_COUNT", 0)
    find_names()

    with storage.open_transaction() as transaction:
        transaction.session.get(Course, course.id).name = "Oak"

    assert find_names(text="oak") == []
    wait_until(lambda: find_names(text="oak") == ["Oak"], "the new name was found")


def test_unpublished_course_in_an_outdated_index_does_not_end_the_list(storage, find_names):
    for name in "ABCD":
        create_course(storage, name, layouts=[])
    find_names()
    with storage.open_transaction() as transaction:
        transaction.session.execute(update(Course).filter_by(name="A").values(is_published=False))

    assert find_names(limit=2) == ["B", "C", "D"]


def test_bulk_change_is_found_after_invalidation(storage, course, find_names):
    find_names()

    with storage.open_transaction() as transaction:
        transaction.session.execute(update(Course).values(name="Oak"))
        invalidate_search_index(transaction.session)

    assert find_names(text="oak") == ["Oak"]


@pytest.mark.parametrize(
    "parameters",
    [
        {"lat": 37},
        {"lat": 91, "lng": 127},
        {"lat": "nan", "lng": 127},
        {"country": "Korea"},
        {"text": "x" * 101},
        {"cursor": "not a cursor"},
    ],
)
def test_invalid_parameters_are_refused(client, golfer, parameters):
    assert client.get("/courses", params=parameters, headers=golfer.headers).status_code == 422
