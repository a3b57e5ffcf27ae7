"""Round requests, sent as the app sends them."""

import itertools
import secrets
from datetime import timedelta

from pinward.database import generate_id
from pinward.rounds import players
from pinward.rounds.access import select_rounds
from pinward.rounds.models import Round
from pinward.users.models import User
from pinward.users.service import lock_user
from tests.support.factories import COURSE_ORIGIN, get_course_position


class Device:
    """One user's phone, whose clock is `clock_offset` ahead of the server's."""

    def __init__(self, client, user, clock_offset=timedelta(0)):
        self.client = client
        self.user = user
        self.id = generate_id()
        self.clock_offset = clock_offset
        self.sequences = itertools.count()

    def get_time(self):
        return (self.client.app.state.runtime.storage.clock() + self.clock_offset).isoformat()

    def create_stamp(self):
        """Stamp an edit now. Pass the result as `stamp` to send the edit later, or again."""
        return {"deviceId": self.id, "sequence": next(self.sequences), "editedAt": self.get_time()}

    def send(self, method, path, stamp=None, **body):
        stamp = (stamp or self.create_stamp()) | {"sentAt": self.get_time()}
        return self.client.request(
            method, path, json=body | {"stamp": stamp}, headers=self.user.headers
        )

    def get(self, path):
        return self.client.get(path, headers=self.user.headers)

    def get_round(self, round_id):
        return self.get(f"/rounds/{round_id}").json()

    def get_active_round_id(self):
        active_round = self.get("/rounds/active").json()["round"]
        return active_round and active_round["id"]

    def request_start(self, course, **overrides):
        body = {
            "id": generate_id(),
            "courseId": course.id,
            "nines": [build_nine_choice(layout) for layout in course.layouts[:2]],
            "tee": "White",
            "startHole": 1,
            "isCompetition": False,
            "inviteCode": secrets.token_hex(5).upper(),
            "position": COURSE_ORIGIN.model_dump(),
        }
        return self.send("POST", "/rounds", **(body | overrides))

    def start_round(self, course, **overrides):
        response = self.request_start(course, **overrides)
        assert response.status_code == 201, response.text
        return response.json()["id"]

    def save_score(self, round_id, hole, strokes, stamp=None, **overrides):
        score = {
            "playerId": self.user.id,
            "hole": hole,
            "strokes": strokes,
            "putts": None,
            "penalties": 0,
            "fairwayHit": "na",
            "missDirection": None,
        }
        return self.send("PUT", f"/rounds/{round_id}/scores", stamp, scores=[score | overrides])

    def build_shot(self, north_m, **overrides):
        """A shot on hole 1, `north_m` from its back tee."""
        return {
            **get_course_position(0, north_m).model_dump(),
            "id": generate_id(),
            "hole": 1,
            "recordedAt": self.get_time(),
            "source": "phone",
            "club": None,
            "isDeleted": False,
        } | overrides

    def save_shot(self, round_id, shot, stamp=None):
        return self.send("POST", f"/rounds/{round_id}/shots", stamp, shots=[shot])

    def save_guest(self, round_id, name, guest_id=None, stamp=None):
        path = f"/rounds/{round_id}/guests/{guest_id or generate_id()}"
        return self.send("PUT", path, stamp, name=name)

    def finish_round(self, round_id, stamp=None):
        return self.send("POST", f"/rounds/{round_id}/finish", stamp)

    def delete_round(self, round_id):
        return self.client.delete(f"/rounds/{round_id}", headers=self.user.headers)


def build_nine_choice(layout):
    return {"layoutId": layout.id, "pars": [hole.par for hole in layout.holes]}


def join_round(storage, round_id, signed_in_user):
    with storage.open_transaction() as transaction:
        user = transaction.session.get_one(User, signed_in_user.id)
        lock_user(transaction, user)
        statement = select_rounds().where(Round.id == round_id).with_for_update()
        players.join_round(transaction, transaction.session.scalars(statement).one(), user)
