"""No request gives a server error. FUZZ_EXAMPLE_COUNT sets the number of requests per route."""

import os
import re

import hypothesis
from hypothesis import strategies as st

from pinward.schemas import ID_PATTERN
from tests.support.mutations import generate_requests
from tests.support.staff_scenario import FILES_BY_ROUTE, STAFF_OPERATIONS

FUZZ_SETTINGS = hypothesis.settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", 15)),
    derandomize=True,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
    phases=[hypothesis.Phase.generate],
)


def fuzz_operation(scenario, operation):
    values = scenario.values_by_name.values()
    existing_ids = [value for value in values if re.match(ID_PATTERN, str(value))]

    @FUZZ_SETTINGS
    @hypothesis.given(
        generate_requests(scenario.build_request(operation), operation.schema, existing_ids)
    )
    def check_request(request):
        scenario.snapshot.restore_rows()
        # A 503 fails too, because PyMySQL reports many SQL errors as OperationalError.
        assert scenario.send_request(operation, request).status_code < 500

    check_request()


def fuzz_upload(scenario, operation):
    content = FILES_BY_ROUTE[operation.name]

    @FUZZ_SETTINGS
    @hypothesis.given(st.integers(0, len(content)), st.binary(max_size=8), st.booleans())
    def check_upload(index, replacement, is_truncated):
        scenario.snapshot.restore_rows()
        rest = b"" if is_truncated else content[index + len(replacement) :]
        damaged_content = content[:index] + replacement + rest
        request = scenario.build_request(operation)
        assert scenario.send_request(operation, request, damaged_content).status_code < 500

    check_upload()


def test_no_request_gives_a_server_error(application, subtests):
    scenario, operations = application

    for operation in operations:
        with subtests.test(operation.name):
            fuzz_operation(scenario, operation)


def test_no_damaged_upload_gives_a_server_error(staff_scenario, subtests):
    for operation in STAFF_OPERATIONS:
        if operation.name in FILES_BY_ROUTE:
            with subtests.test(operation.name):
                fuzz_upload(staff_scenario, operation)


def test_unchanged_staff_forms_pass_validation(staff_scenario):
    """Otherwise the fuzzed requests would never reach a form's handler."""
    forms = [item for item in STAFF_OPERATIONS if "body" in item.schema["properties"]]
    errors_by_route = {}

    for operation in forms:
        staff_scenario.snapshot.restore_rows()
        response = staff_scenario.send_request(operation, staff_scenario.build_request(operation))
        if response.is_error:
            errors_by_route[operation.name] = response.text

    assert list(errors_by_route) == ["POST /admin/sign-in/code"], errors_by_route
