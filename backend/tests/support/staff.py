"""A browser for the staff tool."""

import re
from html import unescape

from pinward.admin.green_views import compute_view_revision
from pinward.admin.security import CSRF_HEADER
from pinward.courses.service import WITH_GEOMETRY, load_course
from tests.support.factories import build_hole_geometry

ADMIN_URL = "https://pinward.example/admin"

FIRST_HOLE = build_hole_geometry()
FIRST_GREEN_REVISION = compute_view_revision(FIRST_HOLE, FIRST_HOLE.greens[0])


def build_pin_fields(x=0, y=0):
    """Return a pin on the first hole of the factory's course, as the pin page posts it."""
    green = {"green_key": "green-0", "green_revision": FIRST_GREEN_REVISION}
    return {"hole_number": 1, "x": x, "y": y} | green


class StaffBrowser:
    """Paths are relative to /admin. Browsers that share a client keep separate cookies."""

    def __init__(self, client):
        self._client = client
        self.cookies = {}
        self.csrf_token = ""
        self.accept_language = "en"

    def send_request(self, method, path, headers=None, **options):
        self._client.cookies = self.cookies
        url = ADMIN_URL + path.removeprefix("/admin")
        headers = {"Accept-Language": self.accept_language} | (headers or {})
        response = self._client.request(
            method, url, headers=headers, follow_redirects=False, **options
        )
        self.cookies |= dict(response.cookies)
        return response

    def get(self, path, **query):
        response = self.send_request("GET", path, params=query or None)
        if response.headers.get("Content-Type", "").startswith("text/html"):
            self.csrf_token = re.search(r'name="csrf-token" content="(.+?)"', response.text)[1]
        return response

    def post(self, path, **values):
        return self.send_request("POST", path, {CSRF_HEADER: self.csrf_token}, json=values)

    def upload(self, path, content, **query):
        headers = {CSRF_HEADER: self.csrf_token}
        return self.send_request("POST", path, headers, content=content, params=query)

    def read_revision(self, path, **query):
        page = self.get(path, **query).text
        return unescape(re.search(r'name="revision" value="(.*?)"', page)[1])

    def sign_in(self, mailer, email, next_path=""):
        self.get("/sign-in")
        self.post("/sign-in", email=email)
        response = self.post("/sign-in/code", code=mailer.get_latest_code(), next=next_path)
        # Any page supplies the new CSRF token, and this one also opens without a session.
        self.get("/not-found")
        return response


def reload_course(storage, course_id):
    with storage.open_transaction() as transaction:
        return load_course(transaction, course_id, *WITH_GEOMETRY)
