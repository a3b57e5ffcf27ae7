"""Valid requests to the staff tool, sent as the scenario's owner, who is an administrator."""

import io

from PIL import Image
from sqlalchemy import select

from pinward.admin.app import ROUTERS
from pinward.admin.pages import ADMIN_PATH
from pinward.admin.security import CSRF_HEADER
from pinward.database import generate_id
from pinward.importers.course.survey import survey_course_file
from pinward.staff.models import StaffGrant
from tests.support import maps
from tests.support.factories import build_rectangle, get_course_position
from tests.support.operations import build_example, list_operations
from tests.support.scenario import OWNER_EMAIL
from tests.support.snapshots import DatabaseSnapshot
from tests.support.staff import FIRST_GREEN_REVISION, StaffBrowser

STAFF_OPERATIONS = list_operations(
    [route for router in ROUTERS for route in router.routes], ADMIN_PATH
)
# Saving an import deletes its upload, so each request that has this id gets a new one.
NEW_UPLOAD_ID = generate_id()
TABLE = b"name,category,lat,lng\nAlder Golf Club,Noodles,37.2,127.2\n"
COURSE_FILE = maps.encode_geojson([maps.build_outline(), *maps.build_holes()])
SURVEY = survey_course_file(COURSE_FILE, "alder.geojson")
CORRECTIONS = {"holes": [hole.assignment.model_dump() for hole in SURVEY.holes], "country": None}
GREEN_OUTLINE = [corner.model_dump() for corner in build_rectangle(-12, 285, 12, 315)]
TEE = get_course_position(0, 0).model_dump()
FORM_VALUES = {
    "bookingPhone": "02-000-0000",
    "bookingUrl": "https://booking.example",
    "course": None,
    "crs": None,
    "edit": None,
    "encoding": None,
    "epsg_code": None,
    "file_name": "alder.geojson",
    "fileName": "courses.csv",
    "green_key": "green-0",
    "greenKey": "green-0",
    "greenRevision": FIRST_GREEN_REVISION,
    "isScheduled": True,
    "localTime": "2027-06-01T09:00",
    "phone": "02-000-0000",
    "publishedAt": None,
    "ratings": [{"tee": "White", "courseRating": 36.5, "slopeRating": 125}],
    "shapes": [
        {"kind": "green", "points": GREEN_OUTLINE, "name": "", "key": "green-0"},
        {"kind": "tee", "points": [TEE], "name": "Blue", "key": ""},
    ],
    "strokeIndex": None,
    "timeZone": "Asia/Seoul",
    "x": 0,
    "y": 0,
}
OVERRIDES_BY_ROUTE = {
    "POST /admin/courses/{course_id}/map/boundary": {
        "shapes": [{"kind": "boundary", "points": GREEN_OUTLINE, "name": "", "key": ""}]
    },
    "POST /admin/imports": {"course_id": None},
    "POST /admin/imports/{upload_id}": CORRECTIONS,
    "POST /admin/imports/{upload_id}/preview": CORRECTIONS,
    "POST /admin/support/{user_id}": {"revision": generate_id()},
    "POST /admin/sign-in/code": {"code": "000000"},
}


def _encode_photo():
    output = io.BytesIO()
    Image.new("RGB", (8, 8), "green").save(output, "PNG")
    return output.getvalue()


FILES_BY_ROUTE = {
    "POST /admin/articles/{article_id}/image": _encode_photo(),
    "POST /admin/catalogues": TABLE,
    "POST /admin/courses/{course_id}/files/green-scan": b"127.2 37.2027 110\n" * 3,
    "POST /admin/courses/{course_id}/files/orthophoto": b"II*\0\x08\0\0\0\0\0",
    "POST /admin/courses/{course_id}/files/terrain": b"II*\0\x08\0\0\0\0\0",
    "POST /admin/courses/{course_id}/photo": _encode_photo(),
    "POST /admin/courses/{course_id}/restaurants/import": TABLE,
    "POST /admin/imports": COURSE_FILE,
}


class StaffScenario:
    def __init__(self, client, mailer, scenario):
        storage = client.app.state.runtime.storage
        self._client = client
        self._browser = StaffBrowser(client)
        self._browser.sign_in(mailer, OWNER_EMAIL)
        with storage.open_transaction() as transaction:
            statement = select(StaffGrant.id).filter_by(user_id=scenario.other_operator.id)
            ids = {"grant_id": transaction.session.scalar(statement), "upload_id": NEW_UPLOAD_ID}
        self.values_by_name = scenario.values_by_name | FORM_VALUES | ids
        self.snapshot = DatabaseSnapshot(storage.engine)

    def build_request(self, operation):
        values = self.values_by_name | OVERRIDES_BY_ROUTE.get(operation.name, {})
        return build_example(operation.schema, values)

    def send_request(self, operation, request, content=None):
        """After an edit conflict, save again with the stored revision, as the page offers."""
        if request["path"].get("upload_id") == NEW_UPLOAD_ID:
            request = request | {"path": {"upload_id": self._stage_upload(operation)}}
        content = FILES_BY_ROUTE.get(operation.name) if content is None else content
        response = operation.send_request(self._client, request, self._get_headers(), content)
        if response.status_code == 409 and (revision := response.json()["revision"]):
            request = request | {"body": request["body"] | {"revision": revision}}
            return operation.send_request(self._client, request, self._get_headers())
        return response

    def _get_headers(self):
        cookie = "; ".join(f"{name}={value}" for name, value in self._browser.cookies.items())
        return {"Cookie": cookie, CSRF_HEADER: self._browser.csrf_token}

    def _stage_upload(self, operation):
        route = f"POST {operation.template.partition('/{upload_id}')[0]}"
        staging = next(item for item in STAFF_OPERATIONS if item.name == route)
        location = self.send_request(staging, self.build_request(staging)).json()["location"]
        return location.rpartition("/")[2]
