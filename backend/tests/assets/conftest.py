import pytest

from pinward.courses.schemas import CoursePackage
from pinward.courses.service import WITH_GEOMETRY, load_course


@pytest.fixture
def attach(storage, course):
    """Call an `attach_…` function on the course in its own transaction."""

    def run_attach(attach_function, *arguments):
        with storage.open_transaction() as transaction:
            loaded_course = load_course(transaction, course.id, *WITH_GEOMETRY)
            attach_function(transaction, loaded_course, *arguments)

    return run_attach


@pytest.fixture
def fetch_package(client, golfer, course):
    def run_fetch():
        response = client.get(f"/courses/{course.id}/package", headers=golfer.headers)
        return CoursePackage.model_validate_json(response.content)

    return run_fetch
