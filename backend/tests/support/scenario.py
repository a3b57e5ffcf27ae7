"""One of everything that a route can name, so that a request reaches its handler's logic."""

from dataclasses import dataclass
from datetime import timedelta

from fastapi.testclient import TestClient

from pinward.articles.editing import save_article
from pinward.articles.schemas import ArticleDraft
from pinward.database import generate_id
from pinward.restaurants.schemas import RestaurantDraft
from pinward.restaurants.service import save_restaurant
from pinward.videos.models import VideoExport
from tests.support.factories import PARS, SignedInUser, create_course, get_course_position, sign_in
from tests.support.operations import build_example
from tests.support.passes import DAY, Buyer
from tests.support.rounds import Device, join_round
from tests.support.snapshots import DatabaseSnapshot

OWNER_EMAIL = "owner@example.com"
SUPPORT_TEXT = "A message that only the owner and the staff may read"
INVITE_CODE = "0123456789"
UNUSED_INVITE_CODE = "ABCDEFGHJK"
GREEN_CENTRE = get_course_position(0, 300).model_dump()


@dataclass
class Scenario:
    """The owner started the round and has every other private record. They are also staff."""

    client: TestClient
    owner: SignedInUser
    invitee: SignedInUser
    other_user: SignedInUser
    other_operator: SignedInUser
    values_by_name: dict
    overrides_by_route: dict
    private_texts: list[str]
    snapshot: DatabaseSnapshot

    def build_request(self, operation):
        overrides = self.overrides_by_route.get(operation.name, {})
        return build_example(operation.schema, self.values_by_name | overrides)

    def send_request(self, operation, request):
        return operation.send_request(self.client, request, self.owner.headers)


def store_article(storage, title="Wind"):
    with storage.open_transaction() as transaction:
        draft = ArticleDraft(
            title=title, language="en", summary="", body_markdown="A", published_at=transaction.now
        )
        return save_article(transaction, draft).id


def store_restaurant(storage, course, name="Noodle House"):
    with storage.open_transaction() as transaction:
        draft = RestaurantDraft(name=name, category="Noodles", **GREEN_CENTRE)
        return save_restaurant(transaction, course, draft, None).id


def send_json(client, user, method, path, **body):
    return client.request(method, path, json=body, headers=user.headers).raise_for_status().json()


def schedule_pin(client, user, course, delay=timedelta(hours=1)):
    placement = {"layoutId": course.layouts[0].id, "holeNumber": 1, **GREEN_CENTRE}
    time = client.app.state.runtime.storage.clock() + delay
    body = {"placements": [placement], "effectiveFrom": time.isoformat()}
    return send_json(client, user, "POST", f"/courses/{course.id}/pins", **body)[0]["id"]


def _play_round(phone, course, invitee):
    round_id = phone.start_round(course, inviteCode=INVITE_CODE)
    guest_id = generate_id()
    shots = [phone.build_shot(0), phone.build_shot(200)]
    join_round(phone.client.app.state.runtime.storage, round_id, invitee)
    phone.save_guest(round_id, "Guest", guest_id).raise_for_status()
    phone.save_score(round_id, 1, 4).raise_for_status()
    phone.send("POST", f"/rounds/{round_id}/shots", shots=shots).raise_for_status()
    return {"round_id": round_id, "guest_id": guest_id, "shot_id": shots[0]["id"]}


def _store_video(client, user, round_id):
    options = {"hole": None, "unit": "metres", "locale": "en"}
    video_id = send_json(client, user, "POST", f"/rounds/{round_id}/videos", **options)["id"]
    with client.app.state.runtime.storage.open_transaction() as transaction:
        export = transaction.session.get_one(VideoExport, video_id)
        export.state = "ready"
        transaction.media.write_file(export.path, b"video")
    return video_id


def _store_records(client, course, owner, invitee):
    """Return the ids, by the names of their path parameters."""
    storage = client.app.state.runtime.storage
    ids = _play_round(Device(client, owner), course, invitee)
    message_id = generate_id()
    send_json(client, owner, "PUT", f"/support/messages/{message_id}", text=SUPPORT_TEXT)
    review_path = f"/courses/{course.id}/reviews/mine"
    return ids | {
        "article_id": store_article(storage),
        "course_id": course.id,
        "layout_id": course.layouts[0].id,
        "message_id": message_id,
        "pin_id": schedule_pin(client, owner, course),
        "restaurant_id": store_restaurant(storage, course),
        "review_id": send_json(client, invitee, "PUT", review_path, rating=4, text="Good")["id"],
        "user_id": owner.id,
        "invitee_id": invitee.id,
        "video_id": _store_video(client, owner, ids["round_id"]),
    }


def _build_field_values(client, course, owner):
    now = client.app.state.runtime.storage.clock().isoformat()
    return GREEN_CENTRE | {
        "code": INVITE_CODE,
        "codeChallenge": "c" * 43,
        "codeVerifier": "v" * 43,
        "country": "KR",
        "courseId": course.id,
        "cursor": None,
        "effectiveFrom": None,
        "email": "new@example.com",
        "fairwayHit": "no",
        "id": generate_id(),
        "inviteCode": UNUSED_INVITE_CODE,
        "layoutId": course.layouts[0].id,
        "pars": PARS,
        "playerId": owner.id,
        "readUntil": now,
        "recordedAt": now,
        "stamp": {"deviceId": generate_id(), "sequence": 0, "editedAt": now, "sentAt": now},
        "startedAt": now,
        "strokes": 5,
    }


def _build_route_overrides(client, course, owner, app_store):
    buyer = Buyer(client, owner, app_store)
    buyer.buy_pass()
    detail = client.get(f"/courses/{course.id}", headers=owner.headers).json()
    _, _, version, digest, name = detail["thumbnailUrl"].split("/")
    return {
        "GET /assets/{renderer_version}/{map_digest}/{name}": {
            "renderer_version": version,
            "map_digest": digest,
            "name": name,
        },
        "POST /me/clubs": {"id": "7i"},
        "POST /auth/verify": {"code": "000000"},
        "POST /passes/verify": {"productId": DAY, "receipt": buyer.sign_receipt()},
    }


def create_scenario(client, course, app_store):
    runtime = client.app.state.runtime
    other_course = create_course(runtime.storage, "Other Course")
    owner = sign_in(runtime, OWNER_EMAIL, staff_course_ids=[None])
    invitee = sign_in(runtime, "invitee@example.com")
    ids = _store_records(client, course, owner, invitee)
    return Scenario(
        client=client,
        owner=owner,
        invitee=invitee,
        other_user=sign_in(runtime, "other@example.com"),
        other_operator=sign_in(runtime, "operator@example.com", [other_course.id]),
        values_by_name=ids | _build_field_values(client, course, owner),
        overrides_by_route=_build_route_overrides(client, course, owner, app_store),
        private_texts=[OWNER_EMAIL, SUPPORT_TEXT, ids["shot_id"], f'"playerId":"{owner.id}"'],
        snapshot=DatabaseSnapshot(runtime.storage.engine),
    )
