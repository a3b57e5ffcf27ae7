"""Requests that overlap, as retries and second devices make them."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import delete, event

from pinward.auth.models import UserSession
from pinward.auth.sessions import RENEWAL_INTERVAL

COPY_COUNT = 4

pytestmark = pytest.mark.filterwarnings("error::sqlalchemy.exc.SAWarning")


def test_simultaneous_copies_of_a_request_give_no_server_error(
    client, scenario, operations, subtests
):
    def send_copies(operation):
        request, headers = scenario.build_request(operation), scenario.owner.headers
        with ThreadPoolExecutor(COPY_COUNT) as pool:
            return list(
                pool.map(
                    lambda _: operation.send_request(client, request, headers).status_code,
                    range(COPY_COUNT),
                )
            )

    for operation in operations:
        scenario.snapshot.restore_rows()
        with subtests.test(operation.name):
            assert max(send_copies(operation)) < 500


def delete_sessions_before(event_name, storage):
    """Sign out from another connection just before the request writes its session's row."""

    def delete_sessions(*_):
        with storage.engine.begin() as connection:
            connection.execute(delete(UserSession))

    event.listen(UserSession, event_name, delete_sessions, once=True)


def test_row_deleted_during_its_update_gives_a_retryable_error(client, storage, clock, golfer):
    clock.now += RENEWAL_INTERVAL
    delete_sessions_before("before_update", storage)

    response = client.get("/me", headers=golfer.headers)

    assert (response.status_code, response.json()["code"]) == (503, "concurrent_change")


def test_row_deleted_during_its_deletion_gives_success(client, storage, golfer):
    delete_sessions_before("before_delete", storage)

    assert client.post("/auth/sign-out", headers=golfer.headers).status_code == 204
