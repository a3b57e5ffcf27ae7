import pytest

from pinward.database import generate_id
from pinward.errors import NotFoundError
from pinward.support import inbox
from pinward.support.schemas import MAX_MESSAGE_LENGTH, SupportDraft
from pinward.support.service import MAX_MESSAGES_PER_HOUR
from tests.support.sockets import open_socket, receive_pending_events


def send_message(client, user, text="The pin on 7 is wrong.", message_id=None):
    path = f"/support/messages/{message_id or generate_id()}"
    return client.put(path, json={"text": text}, headers=user.headers)


def send_reply(storage, user, text="Fixed, thank you."):
    with storage.open_transaction() as transaction:
        return inbox.send_reply(transaction, user.id, generate_id(), SupportDraft(text=text))


def list_texts(client, user):
    page = client.get("/support/messages", headers=user.headers).json()
    return [message["text"] for message in page["items"]]


def list_inbox_user_ids(storage, last_sender):
    with storage.open_transaction() as transaction:
        page = inbox.list_conversations(transaction, last_sender, None, 10)
    return [conversation.user.id for conversation in page.items]


def get_unread_count(client, user):
    return client.get("/support", headers=user.headers).json()["unreadCount"]


def test_messages_and_replies_are_listed_newest_first(client, storage, clock, golfer):
    send_message(client, golfer, "질문이 있어요 ⛳")
    clock.advance(minutes=1)
    send_reply(storage, golfer, "Go ahead.")

    assert list_texts(client, golfer) == ["Go ahead.", "질문이 있어요 ⛳"]


def test_a_retried_message_is_stored_once(client, golfer):
    message_id = generate_id()

    send_message(client, golfer, "Hello", message_id)
    send_message(client, golfer, "Hello", message_id)

    assert list_texts(client, golfer) == ["Hello"]


def test_another_users_message_id_reveals_nothing(client, golfer, other_golfer):
    message_id = generate_id()
    send_message(client, golfer, "Private", message_id)

    response = send_message(client, other_golfer, "Mine", message_id)

    assert response.json()["text"] == "Mine"
    assert list_texts(client, other_golfer) == ["Mine"]


@pytest.mark.parametrize("text", ["", " \n ", "a" * (MAX_MESSAGE_LENGTH + 1)])
def test_an_empty_or_overlong_message_is_refused(client, golfer, text):
    assert send_message(client, golfer, text).status_code == 422


def test_messages_past_the_hourly_limit_are_refused(client, golfer):
    for _ in range(MAX_MESSAGES_PER_HOUR):
        send_message(client, golfer)

    assert send_message(client, golfer).json()["code"] == "rate_limited"


def test_a_reply_is_announced_on_the_users_topic(client, storage, golfer):
    send_message(client, golfer)

    with open_socket(client, golfer, f"user:{golfer.id}") as socket:
        send_reply(storage, golfer)

        assert [event["type"] for event in receive_pending_events(socket)] == ["support.updated"]


def test_a_reply_newer_than_the_read_receipt_stays_unread(client, storage, clock, golfer):
    send_message(client, golfer)
    first_reply = send_reply(storage, golfer)
    clock.advance(seconds=1)
    send_reply(storage, golfer)
    assert get_unread_count(client, golfer) == 2

    receipt = {"readUntil": first_reply.created_at.isoformat()}
    client.post("/support/read", json=receipt, headers=golfer.headers)

    assert get_unread_count(client, golfer) == 1


def test_the_overview_gives_the_configured_contacts(client, settings, golfer):
    settings.support_email = "help@pinward.example"

    overview = client.get("/support", headers=golfer.headers).json()

    assert overview == {"email": "help@pinward.example", "phone": None, "unreadCount": 0}


def test_the_inbox_separates_waiting_from_answered(client, storage, golfer, other_golfer):
    send_message(client, golfer)
    send_message(client, other_golfer)

    send_reply(storage, other_golfer)

    assert list_inbox_user_ids(storage, "user") == [golfer.id]
    assert list_inbox_user_ids(storage, "staff") == [other_golfer.id]


def test_a_closed_account_leaves_the_inbox_at_once(client, storage, golfer):
    send_message(client, golfer)

    client.delete("/me", headers=golfer.headers)

    assert list_inbox_user_ids(storage, "user") == []
    with pytest.raises(NotFoundError):
        send_reply(storage, golfer)
