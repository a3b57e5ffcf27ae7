import re

import pytest

from pinward.admin.security import CONTENT_SECURITY_POLICY
from pinward.database import generate_id
from tests.support.factories import build_layout_plan, create_course

MARKUP = "'\"><script>alert(1)</script>"
PAGE_PATHS = [
    "/courses",
    "/new-course",
    "/imports",
    "/articles",
    "/articles/new",
    "/reviews",
    "/support",
    "/support/{user_id}",
    "/staff",
    "/activity",
    *(
        f"/courses/{{course_id}}/{tab}"
        for tab in ("pins", "details", "layouts", "map", "files", "restaurants", "activity")
    ),
]


@pytest.fixture(params=["en", "ko"])
def pages(request, admin, client, storage, golfer, other_golfer):
    """Every page, with `MARKUP` in each text that staff or golfers can enter."""
    admin.accept_language = request.param
    course = create_course(storage, MARKUP, region=MARKUP, layouts=[build_layout_plan(MARKUP)])
    path = f"/courses/{course.id}"
    draft = {"rating": 1, "text": MARKUP}
    review = client.put(f"{path}/reviews/mine", json=draft, headers=golfer.headers).json()
    report = {"reason": "spam"}
    client.post(f"/reviews/{review['id']}/reports", json=report, headers=other_golfer.headers)
    client.put(f"/support/messages/{generate_id()}", json={"text": MARKUP}, headers=golfer.headers)
    admin.post(f"{path}/restaurants", name=MARKUP, category=MARKUP, lat=37.2, lng=127.2)
    admin.post("/staff", email="keeper@example.com", course_id=course.id)
    texts = dict.fromkeys(["title", "summary", "body_markdown"], MARKUP)
    admin.post("/articles/new", language="en", publication="draft", **texts)
    return {
        path: admin.get(path.format(course_id=course.id, user_id=golfer.id)) for path in PAGE_PATHS
    }


def test_every_page_opens(pages):
    assert [path for path, page in pages.items() if page.status_code != 200] == []


def test_entered_markup_is_escaped_on_every_page(pages):
    assert [path for path, page in pages.items() if "<script>alert" in page.text] == []
    assert "&lt;script&gt;alert" in pages["/reviews"].text


def test_no_page_needs_what_the_policy_forbids(pages):
    forbidden = re.compile(r'<style|<script>| style="| on\w+="|(src|href)="(https?:)?//')

    assert [path for path, page in pages.items() if forbidden.search(page.text)] == []


@pytest.mark.parametrize("path", ["/sign-in", "/courses", "/missing", "/static/forms.js"])
def test_every_response_has_the_content_security_policy(visitor, path):
    assert visitor.get(path).headers["Content-Security-Policy"] == CONTENT_SECURITY_POLICY


def test_pages_are_not_cached(admin):
    assert admin.get("/courses").headers["Cache-Control"] == "no-store"


def test_unknown_course_shows_the_error_page(admin):
    response = admin.get(f"/courses/{generate_id()}/pins")

    assert response.status_code == 404
    assert "Page not found" in response.text


def test_openapi_file_has_no_route_of_the_tool(client):
    assert [path for path in client.app.openapi()["paths"] if "admin" in path] == []


def test_scripts_are_served(visitor):
    assert visitor.get("/static/forms.js").status_code == 200
