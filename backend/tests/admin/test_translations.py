import re
import subprocess
import sys
from pathlib import Path

import pytest
from babel.messages.pofile import read_po

from pinward.admin.i18n import load_catalog
from tests.support.staff import build_pin_fields

BACKEND_DIRECTORY = Path(__file__).parents[2]
KOREAN_MESSAGES = [message for message in load_catalog("ko") if message.id]


def index_source_paths(messages):
    return {item.id: {path for path, _ in item.locations} for item in messages if item.id}


def list_placeholders(text):
    return set(re.findall(r"%\(\w+\)s", str(text)))


def test_korean_catalog_lists_exactly_the_messages_of_the_sources(tmp_path):
    template_path = tmp_path / "messages.pot"
    command = ["-m", "babel.messages.frontend", "extract", "-F", "babel.cfg", "-o", template_path]
    subprocess.run([sys.executable, *command, "."], cwd=BACKEND_DIRECTORY, check=True)

    with template_path.open("rb") as file:
        assert index_source_paths(KOREAN_MESSAGES) == index_source_paths(read_po(file))


def test_every_message_has_korean_text():
    untranslated = [item.id for item in KOREAN_MESSAGES if item.fuzzy or not any(item.string)]

    assert untranslated == []


def test_every_translation_has_the_placeholders_of_its_message():
    for message in KOREAN_MESSAGES:
        assert list_placeholders(message.string) == list_placeholders(message.id)


@pytest.mark.parametrize(
    ("accept_language", "expected"),
    [
        ("ko-KR,ko;q=0.9,en-US;q=0.8", "스태프 로그인"),
        ("ja, KO;q=0.5", "스태프 로그인"),
        ("en-GB,ko;q=0.9", "Staff sign-in"),
        ("th", "Staff sign-in"),
        ("", "Staff sign-in"),
    ],
)
def test_page_is_in_the_first_supported_language_of_the_browser(visitor, accept_language, expected):
    visitor.accept_language = accept_language

    assert expected in visitor.get("/sign-in").text


def test_sign_in_code_is_mailed_in_the_language_of_the_browser(visitor, mailer):
    visitor.accept_language = "ko"

    visitor.post("/sign-in", email="keeper@example.com")

    assert "인증번호" in mailer.messages[0].subject


def test_validation_error_is_translated(visitor):
    visitor.accept_language = "ko"

    assert "이메일 주소" in visitor.post("/sign-in", email="keeper").json()["fields"]["email"]


def test_result_has_a_korean_count_and_date(operator, course):
    operator.accept_language = "ko"
    values = {"pins": [build_pin_fields()], "is_scheduled": True, "local_time": "2027-05-02T06:00"}

    response = operator.post(f"/courses/{course.id}/pins", layout_id=course.layouts[0].id, **values)

    assert response.json()["message"] == "핀 1개를 2027년 5월 2일 06:00에 예약했어요."
