"""Who may call each route and subscribe to each topic. Staff roles are in tests/admin."""

import json
from typing import NamedTuple

import jwt
import pytest
from fastapi import WebSocketDisconnect
from fastapi.routing import APIRoute, iter_route_contexts

from pinward.realtime.protocol import TOPIC_CHECKS
from tests.support.factories import create_course
from tests.support.sockets import open_socket, receive_pending_events, request_subscription
from tests.support.staff_scenario import STAFF_OPERATIONS


class Statuses(NamedTuple):
    """The owner's status shows that the others were refused for who they are."""

    anonymous: int
    other_user: int
    other_operator: int
    invitee: int
    owner: int


def allow_anyone(status):
    return Statuses(status, status, status, status, status)


def allow_users(status):
    return Statuses(401, status, status, status, status)


def allow_players(status):
    return Statuses(401, 404, 404, status, status)


def allow_round_owner(status):
    return Statuses(401, 404, 404, 403, status)


def allow_only_owner(status, refusal):
    return Statuses(401, refusal, refusal, refusal, status)


STATUSES_BY_ROUTE = {
    "GET /.well-known/apple-app-site-association": allow_anyone(404),
    "GET /.well-known/assetlinks.json": allow_anyone(404),
    "GET /articles": allow_users(200),
    "GET /articles/{article_id}": allow_users(200),
    "GET /assets/{renderer_version}/{map_digest}/{name}": allow_anyone(200),
    "POST /auth/account-status": allow_anyone(200),
    "POST /auth/code": allow_anyone(202),
    "GET /auth/kakao/callback": allow_anyone(307),
    "POST /auth/kakao/exchange": allow_anyone(400),
    "POST /auth/kakao/start": allow_anyone(404),
    "GET /auth/providers": allow_anyone(200),
    "POST /auth/sign-out": allow_users(204),
    "POST /auth/verify": allow_anyone(400),
    "GET /courses": allow_users(200),
    "GET /courses/{course_id}": allow_users(200),
    "GET /courses/{course_id}/package": allow_users(200),
    "GET /courses/{course_id}/pins": allow_users(200),
    "POST /courses/{course_id}/pins": allow_only_owner(201, refusal=403),
    "DELETE /courses/{course_id}/pins/{pin_id}": allow_only_owner(204, refusal=403),
    "GET /courses/{course_id}/restaurants": allow_users(200),
    "GET /courses/{course_id}/reviews": allow_users(200),
    "GET /courses/{course_id}/reviews/mine": allow_users(200),
    "PUT /courses/{course_id}/reviews/mine": allow_users(200),
    "DELETE /courses/{course_id}/reviews/mine": allow_users(204),
    "GET /courses/{course_id}/weather": allow_users(200),
    "GET /health": allow_anyone(200),
    "GET /invitation-preview.jpg": allow_anyone(200),
    "GET /invitations/{code}": allow_users(200),
    "POST /invitations/{code}/accept": allow_users(200),
    "GET /invite/{code}": allow_anyone(200),
    "GET /me": allow_users(200),
    "PATCH /me": allow_users(200),
    "DELETE /me": allow_users(204),
    "GET /me/clubs": allow_users(200),
    "POST /me/clubs": allow_users(200),
    "DELETE /me/clubs/{club_id}": allow_users(200),
    "GET /me/export/rounds.csv": allow_users(200),
    "GET /me/export/shots.csv": allow_users(200),
    "GET /me/favourites": allow_users(200),
    "GET /me/favourites/{course_id}": allow_users(200),
    "PUT /me/favourites/{course_id}": allow_users(204),
    "DELETE /me/favourites/{course_id}": allow_users(204),
    "GET /me/reviews": allow_users(200),
    "GET /me/rounds": allow_users(200),
    "GET /me/statistics": allow_users(200),
    "GET /passes": allow_users(200),
    "POST /passes/app-store/notifications": allow_anyone(422),
    # Only the owner has a pass.
    "PUT /passes/rounds/{round_id}": allow_only_owner(200, refusal=402),
    "POST /passes/verify": allow_only_owner(200, refusal=409),
    # The invitee wrote the review.
    "POST /reviews/{review_id}/reports": Statuses(401, 204, 204, 422, 204),
    "POST /rounds": allow_users(201),
    "GET /rounds/active": allow_users(200),
    "GET /rounds/{round_id}": allow_players(200),
    "DELETE /rounds/{round_id}": allow_round_owner(204),
    "POST /rounds/{round_id}/finish": allow_round_owner(200),
    "PUT /rounds/{round_id}/guests/{guest_id}": allow_round_owner(200),
    "DELETE /rounds/{round_id}/guests/{guest_id}": allow_round_owner(200),
    "POST /rounds/{round_id}/leave": allow_players(200),
    "PUT /rounds/{round_id}/nines/{index}": allow_round_owner(200),
    "PUT /rounds/{round_id}/pars/{hole}": allow_round_owner(200),
    "GET /rounds/{round_id}/pins": allow_players(200),
    # The request writes the owner's score.
    "PUT /rounds/{round_id}/scores": allow_round_owner(200),
    "POST /rounds/{round_id}/shots": allow_players(200),
    # The invitee has no shots, and cannot export the owner's.
    "POST /rounds/{round_id}/videos": Statuses(401, 404, 404, 409, 200),
    "GET /support": allow_users(200),
    "GET /support/messages": allow_users(200),
    "PUT /support/messages/{message_id}": allow_users(200),
    "POST /support/read": allow_users(204),
    "GET /videos/{video_id}": allow_only_owner(200, refusal=404),
    "DELETE /videos/{video_id}": allow_only_owner(204, refusal=404),
    "GET /videos/{video_id}/file": allow_only_owner(200, refusal=404),
}

USER_ROLES = Statuses._fields[1:]
SUBSCRIBER_ROLES_BY_TOPIC = {
    "course:{course_id}": USER_ROLES,
    "course:{draft_course_id}": (),
    "round:{round_id}": (),
    "session:{session_id}": (),
    "user:{user_id}": ("owner",),
}


def send_as(role, client, scenario, operation):
    scenario.snapshot.restore_rows()
    headers = {} if role == "anonymous" else getattr(scenario, role).headers
    return operation.send_request(client, scenario.build_request(operation), headers)


def test_every_route_is_in_the_table(operations):
    assert {operation.name for operation in operations} == set(STATUSES_BY_ROUTE)


def test_no_socket_or_mount_is_added_without_an_access_test(client):
    routes = [context.original_route for context in iter_route_contexts(client.app.routes)]

    paths = {route.path for route in routes if not isinstance(route, APIRoute)}

    assert paths == {"/admin", "/media", "/openapi.json", "/socket"}


def test_private_file_is_not_served_as_public_media(client, storage):
    storage.media.write_file("private.txt", b"private")

    paths = ["/media/private.txt", "/media/%2E%2E/private.txt"]

    assert [client.get(path).status_code for path in paths] == [404, 404]


def test_app_token_gives_no_role_access_to_the_staff_tool(client, scenario, staff_scenario):
    client.cookies.clear()

    def list_statuses(headers):
        return [
            item.send_request(client, staff_scenario.build_request(item), headers).status_code
            for item in STAFF_OPERATIONS
        ]

    expected = list_statuses({})

    for role in USER_ROLES:
        assert list_statuses(getattr(scenario, role).headers) == expected, role


def test_each_role_gets_the_status_in_the_table(client, scenario, operations):
    statuses_by_route = {
        operation.name: Statuses(
            *(send_as(role, client, scenario, operation).status_code for role in Statuses._fields)
        )
        for operation in operations
    }

    assert statuses_by_route == STATUSES_BY_ROUTE


@pytest.mark.parametrize("role", [role for role in Statuses._fields if role != "owner"])
def test_no_response_holds_the_private_data_of_the_owner(client, scenario, operations, role):
    texts_by_route = {
        operation.name: send_as(role, client, scenario, operation).text for operation in operations
    }

    assert [
        (route, private_text)
        for route, text in texts_by_route.items()
        for private_text in scenario.private_texts
        if private_text in text
    ] == []


def test_every_kind_of_topic_is_in_the_table():
    assert set(TOPIC_CHECKS) <= {topic.partition(":")[0] for topic in SUBSCRIBER_ROLES_BY_TOPIC}


@pytest.mark.parametrize("role", USER_ROLES)
def test_each_role_can_subscribe_to_the_topics_in_the_table(client, storage, scenario, role):
    ids = scenario.values_by_name | {
        "draft_course_id": create_course(storage, "Draft", is_published=False).id,
        "session_id": jwt.decode(scenario.owner.token, options={"verify_signature": False})["sid"],
    }

    with open_socket(client, getattr(scenario, role)) as socket:
        topics = [
            topic
            for topic in SUBSCRIBER_ROLES_BY_TOPIC
            if request_subscription(socket, topic.format(**ids)) == "subscribed"
        ]

    assert topics == [topic for topic, roles in SUBSCRIBER_ROLES_BY_TOPIC.items() if role in roles]


def test_anonymous_subscription_closes_the_socket(client, course):
    with client.websocket_connect("/socket") as socket, pytest.raises(WebSocketDisconnect):
        request_subscription(socket, f"course:{course.id}")


@pytest.mark.parametrize("role", [role for role in USER_ROLES if role != "owner"])
def test_no_event_holds_the_private_data_of_the_owner(client, scenario, operations, role):
    user = getattr(scenario, role)
    topics = [f"user:{user.id}", f"course:{scenario.values_by_name['course_id']}"]

    with open_socket(client, user, *topics) as socket:
        for operation in operations:
            send_as("owner", client, scenario, operation)
        events = json.dumps(receive_pending_events(socket), separators=(",", ":"))

    assert "pin.updated" in events
    assert [text for text in scenario.private_texts if text in events] == []
