import pytest

from tests.support.factories import sign_in
from tests.support.staff import StaffBrowser


@pytest.fixture
def visitor(client):
    browser = StaffBrowser(client)
    browser.get("/sign-in")
    return browser


@pytest.fixture
def admin(client, mailer, administrator):
    browser = StaffBrowser(client)
    browser.sign_in(mailer, "administrator@example.com")
    return browser


@pytest.fixture
def operator(client, mailer, runtime, course):
    """An operator of `course`."""
    sign_in(runtime, "operator@example.com", staff_course_ids=[course.id])
    browser = StaffBrowser(client)
    browser.sign_in(mailer, "operator@example.com")
    return browser
