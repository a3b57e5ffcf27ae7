"""No request gives a server error. FUZZ_EXAMPLE_COUNT sets the number of requests per route."""

import os
import re

import hypothesis

from pinward.schemas import ID_PATTERN
from tests.support.mutations import generate_requests

FUZZ_SETTINGS = hypothesis.settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", 25)),
    derandomize=True,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
    phases=[hypothesis.Phase.generate],
)


def fuzz_operation(scenario, operation, send_request):
    existing_ids = [scenario.invitee.id, scenario.other_user.id] + [
        value for value in scenario.values_by_name.values() if re.match(ID_PATTERN, str(value))
    ]

    @FUZZ_SETTINGS
    @hypothesis.given(
        generate_requests(scenario.build_request(operation), operation.schema, existing_ids)
    )
    def check_request(request):
        scenario.snapshot.restore_rows()
        # A 503 fails too, because PyMySQL reports many SQL errors as OperationalError.
        assert send_request(operation, request).status_code < 500

    check_request()


def test_no_api_request_gives_a_server_error(client, scenario, operations, subtests):
    def send_request(operation, request):
        return operation.send_request(client, request, scenario.owner.headers)

    for operation in operations:
        with subtests.test(operation.name):
            fuzz_operation(scenario, operation, send_request)
