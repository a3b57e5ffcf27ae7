from sqlalchemy import select

from pinward.accounts.deletion import purge_deleted_accounts
from pinward.database import Base, generate_id
from tests.support.factories import sign_in
from tests.support.rounds import Device, join_round
from tests.support.sockets import open_socket, receive_close_code

EMAIL = "golfer@example.com"


def delete_account(client, user):
    assert client.delete("/me", headers=user.headers).status_code == 204


def save_review(client, user, course, rating, text=""):
    body = {"rating": rating, "text": text}
    client.put(f"/courses/{course.id}/reviews/mine", json=body, headers=user.headers)


def list_tables_containing(storage, *texts):
    with storage.engine.connect() as connection:
        return [
            table.name
            for table in Base.metadata.sorted_tables
            for content in [repr(connection.execute(select(table)).all())]
            if any(text in content for text in texts)
        ]


def test_every_session_ends_at_once(client, runtime, golfer):
    second_phone = sign_in(runtime, EMAIL)

    delete_account(client, golfer)

    assert client.get("/me", headers=second_phone.headers).status_code == 401


def test_an_open_socket_is_closed_at_once(client, golfer):
    with open_socket(client, golfer) as socket:
        delete_account(client, golfer)

        assert receive_close_code(socket) == 4401


def test_reviews_and_their_ratings_go_at_once(client, golfer, other_golfer, course):
    save_review(client, golfer, course, 1)
    save_review(client, other_golfer, course, 5)

    delete_account(client, golfer)

    detail = client.get(f"/courses/{course.id}", headers=other_golfer.headers).json()
    assert (detail["ratingAvg"], detail["reviewCount"]) == (5, 1)


def test_signing_in_again_creates_an_account_that_the_purge_keeps(client, runtime, golfer):
    delete_account(client, golfer)
    returning_golfer = sign_in(runtime, EMAIL)

    purge_deleted_accounts(runtime)

    assert returning_golfer.id != golfer.id
    assert client.get("/me", headers=returning_golfer.headers).status_code == 200


def test_no_table_mentions_the_user_after_the_purge(client, runtime, golfer, other_golfer, course):
    device = Device(client, golfer)
    for is_shared in (False, True):
        round_id = device.start_round(course)
        device.save_score(round_id, 1, 4)
        device.save_shot(round_id, device.build_shot(0))
        device.save_guest(round_id, "Secret guest")
        if is_shared:
            join_round(runtime.storage, round_id, other_golfer)
    save_review(client, golfer, course, 4, "Secret review")
    client.put(f"/me/favourites/{course.id}", headers=golfer.headers)
    client.put(
        f"/support/messages/{generate_id()}", json={"text": "Secret"}, headers=golfer.headers
    )
    client.post("/auth/code", json={"email": EMAIL})
    personal_texts = (golfer.id, EMAIL, "Secret")
    assert {"favourites", "hole_scores", "reviews", "shots", "support_messages"} <= set(
        list_tables_containing(runtime.storage, *personal_texts)
    )

    delete_account(client, golfer)
    purge_deleted_accounts(runtime)

    assert list_tables_containing(runtime.storage, *personal_texts) == []
