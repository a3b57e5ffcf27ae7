"""Requests that overlap, as retries and second devices make them."""

from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import delete, event

from pinward.auth.models import UserSession
from pinward.auth.sessions import RENEWAL_INTERVAL

COPY_COUNT = 4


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


def test_row_deleted_during_its_update_gives_a_retryable_error(client, storage, clock, golfer):
    def sign_out_elsewhere(*_):
        with storage.engine.begin() as connection:
            connection.execute(delete(UserSession))

    clock.now += RENEWAL_INTERVAL
    event.listen(UserSession, "before_update", sign_out_elsewhere, once=True)

    response = client.get("/me", headers=golfer.headers)

    assert (response.status_code, response.json()["code"]) == (503, "concurrent_change")
