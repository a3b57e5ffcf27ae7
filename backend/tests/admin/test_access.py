"""The route table is read from the routers, so a new route is tested without being listed."""

import re

from pinward.admin.app import ROUTERS
from pinward.database import generate_id
from tests.support import maps
from tests.support.factories import create_course
from tests.support.staff import reload_course

ROUTES = [(min(route.methods), route.path) for router in ROUTERS for route in router.routes]
PUBLIC_PATHS = {"/sign-in", "/sign-in/code", "/sign-out", "/fonts/{face}.ttf"}
# These show an operator only their own courses and uploads; their tests are below.
FILTERED_PATHS = {"/", "/courses", "/imports/{upload_id}", "/imports/{upload_id}/preview"}
PRIVATE_ROUTES = [route for route in ROUTES if route[1] not in PUBLIC_PATHS]
GUARDED_ROUTES = [route for route in PRIVATE_ROUTES if route[1] not in FILTERED_PATHS]
POST_ROUTES = [route for route in ROUTES if route[0] == "POST"]


def collect_statuses(browser, routes, course):
    values = {"course_id": course.id, "layout_id": course.layouts[0].id, "hole_number": "1"}
    statuses = {}
    for method, template in routes:
        path = re.sub(r"{(\w+)}", lambda match: values.get(match[1], generate_id()), template)
        response = browser.get(path) if method == "GET" else browser.post(path)
        statuses[method, template] = response.status_code
    return statuses


def test_request_without_a_session_is_refused_on_every_private_route(visitor, course):
    statuses = collect_statuses(visitor, PRIVATE_ROUTES, course)

    assert statuses == {route: 303 if route[0] == "GET" else 401 for route in PRIVATE_ROUTES}


def test_operator_is_refused_on_every_route_of_another_course_or_of_no_course(operator, storage):
    other_course = create_course(storage, "Other Hill")

    statuses = collect_statuses(operator, GUARDED_ROUTES, other_course)

    assert statuses == dict.fromkeys(GUARDED_ROUTES, 403)


def test_operator_is_refused_only_deletion_on_their_own_course(operator, course):
    routes = [route for route in ROUTES if "{course_id}" in route[1]]

    statuses = collect_statuses(operator, routes, course)

    refused = [route for route, status in statuses.items() if status == 403]
    assert refused == [("POST", "/courses/{course_id}/delete")]


def test_every_post_with_a_wrong_csrf_token_is_refused(admin, course):
    admin.csrf_token = "not-the-token"

    assert collect_statuses(admin, POST_ROUTES, course) == dict.fromkeys(POST_ROUTES, 403)


def test_post_without_a_session_or_a_csrf_token_is_refused(visitor):
    visitor.cookies, visitor.csrf_token = {}, ""

    assert visitor.post("/sign-in", email="someone@example.com").status_code == 403


def test_operator_lists_only_their_own_courses(operator, storage):
    create_course(storage, "Other Hill")

    page = operator.get("/courses").text

    assert "Cedar Hill" in page
    assert "Other Hill" not in page


def test_operator_cannot_reach_another_layout_through_their_own_course(operator, storage, course):
    other_course = create_course(storage, "Other Hill")

    response = operator.post(f"/courses/{course.id}/layouts/{other_course.layouts[0].id}/delete")

    assert response.status_code == 404
    assert len(reload_course(storage, other_course.id).layouts) == 2


def test_operator_cannot_import_into_another_course(operator, storage):
    other_course = create_course(storage, "Other Hill")

    response = operator.upload("/imports", b"{}", file_name="a.json", course_id=other_course.id)

    assert response.status_code == 403


def test_operator_cannot_save_another_persons_upload(operator, admin):
    content = maps.encode_geojson(maps.build_holes())
    location = admin.upload("/imports", content, file_name="alder.geojson").json()["location"]

    assert operator.post(location).status_code == 404


def test_revoked_operator_is_signed_out_at_once(operator, admin, course):
    revoke_path = re.search(r'action="(/admin/staff/.+?/revoke)"', admin.get("/staff").text)[1]

    admin.post(revoke_path)

    assert operator.get(f"/courses/{course.id}/pins").status_code == 303


def test_added_operator_starts_on_the_pins_of_their_course(admin, visitor, mailer, course):
    admin.post("/staff", email="keeper@example.com", course_id=course.id)

    visitor.sign_in(mailer, "keeper@example.com")

    assert visitor.get("/").headers["Location"] == f"/admin/courses/{course.id}/pins"
