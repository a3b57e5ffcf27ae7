import pytest

from tests.support.factories import PARS, create_course
from tests.support.rounds import Device
from tests.support.staff import reload_course

DETAILS = {"name": "Cedar Hill", "country": "KR", "lat": "37.2", "lng": "127.2"}


def save_details(browser, course, revision=None, **changes):
    path = f"/courses/{course.id}/details"
    return browser.post(path, revision=revision or browser.read_revision(path), **DETAILS | changes)


def save_scorecard(browser, course, **changes):
    path = f"/courses/{course.id}/layouts"
    values = {"name": "Out", "holes": [{"par": par, "stroke_index": None} for par in PARS]}
    revision = browser.read_revision(path)
    return browser.post(f"{path}/{course.layouts[0].id}", revision=revision, **values | changes)


def create_draft(admin, **changes):
    return admin.post("/new-course", **DETAILS | changes).json()["location"].split("/")[3]


def test_new_course_is_hidden_until_it_is_published(admin, client, golfer):
    path = f"/courses/{create_draft(admin)}"
    assert client.get(path, headers=golfer.headers).status_code == 404

    admin.post(f"{path}/publication", is_published=True)

    assert client.get(path, headers=golfer.headers).json()["timeZone"] == "Asia/Seoul"


def test_course_without_a_position_cannot_be_published(admin):
    course_id = create_draft(admin, lat=None, lng=None)

    assert admin.post(f"/courses/{course_id}/publication", is_published=True).status_code == 409


@pytest.mark.parametrize("tab", ["pins", "details", "layouts", "map", "files", "restaurants"])
def test_tab_opens_for_a_course_without_a_position(admin, tab):
    course_id = create_draft(admin, lat=None, lng=None)

    assert admin.get(f"/courses/{course_id}/{tab}").status_code == 200


def test_draft_can_be_deleted(admin, storage):
    draft = create_course(storage, is_published=False)

    admin.post(f"/courses/{draft.id}/delete")

    assert admin.get(f"/courses/{draft.id}/details").status_code == 404


def test_published_course_cannot_be_deleted(admin, course):
    assert admin.post(f"/courses/{course.id}/delete").status_code == 409


def test_unpublished_course_cannot_be_deleted(admin, course):
    admin.post(f"/courses/{course.id}/publication", is_published=False)

    assert admin.post(f"/courses/{course.id}/delete").status_code == 409


def test_round_started_offline_is_accepted_after_unpublishing(admin, client, golfer, course):
    admin.post(f"/courses/{course.id}/publication", is_published=False)

    assert Device(client, golfer).request_start(course).status_code == 201


def test_saved_details_raise_the_version(operator, storage, course):
    save_details(operator, course, trip_notes="Caddies are required.")

    stored = reload_course(storage, course.id)
    assert (stored.trip_notes, stored.version) == ("Caddies are required.", course.version + 1)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("country", "XX"),
        ("time_zone", "Asia/Nowhere"),
        ("lat", "north"),
        ("lat", "10"),
        ("lat", "36.2"),
        ("lng", None),
        ("booking_url", "javascript:alert(1)"),
        ("booking_phone", "call us"),
    ],
)
def test_bad_detail_is_reported_beside_its_field(operator, course, field, value):
    assert list(save_details(operator, course, **{field: value}).json()["fields"]) == [field]


def test_save_with_an_outdated_revision_conflicts_and_overwrites_nothing(
    admin, operator, storage, course
):
    revision = operator.read_revision(f"/courses/{course.id}/details")
    save_details(admin, course, region="First")

    response = save_details(operator, course, revision, region="Second")

    assert response.json()["code"] == "edit_conflict"
    assert reload_course(storage, course.id).region == "First"


def test_save_with_the_revision_from_a_conflict_overwrites(operator, storage, course):
    revision = save_details(operator, course, "outdated").json()["revision"]

    save_details(operator, course, revision, region="Second")

    assert reload_course(storage, course.id).region == "Second"


def test_scorecard_stores_ratings(operator, storage, course):
    rating = {"tee": "Blue", "course_rating": "37.1", "slope_rating": "131"}

    save_scorecard(operator, course, ratings=[rating])

    [stored] = reload_course(storage, course.id).layouts[0].tee_ratings
    assert (stored.tee, stored.course_rating, stored.slope_rating) == ("Blue", 37.1, 131)


def test_eighteen_hole_rating_is_refused(operator, course):
    rating = {"tee": "Blue", "course_rating": "72.4", "slope_rating": "131"}

    response = save_scorecard(operator, course, ratings=[rating])

    assert response.json()["fields"] == {"ratings.0.course_rating": "Enter 45 or less."}


def test_repeated_stroke_index_is_refused(operator, course):
    response = save_scorecard(operator, course, holes=[{"par": 4, "stroke_index": 1}] * 9)

    assert response.json()["fields"] == {"holes.1.stroke_index": "Hole 1 has this index."}


@pytest.mark.parametrize("text", ["cedar", "HILL gyeonggi", "시더"])
def test_search_matches_names_and_region_in_any_case(admin, storage, text):
    create_course(storage, alternate_names=["시더힐"])
    create_course(storage, "Birch Vale")

    page = admin.get("/courses", text=text).text

    assert "Cedar Hill" in page
    assert "Birch Vale" not in page


def test_course_list_continues_on_a_second_page(admin, storage):
    for index in range(21):
        create_course(storage, f"Course {index:02}", layouts=[])

    assert "Course 20" not in admin.get("/courses").text
    assert "Course 20" in admin.get("/courses", page=2).text
