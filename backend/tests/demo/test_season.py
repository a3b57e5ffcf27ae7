from dev.backend.logins import REGULAR_GOLFER_EMAIL
from dev.backend.seeding import seed_database
from tests.support.factories import sign_in
from tests.support.rounds import Device


def test_regular_golfer_has_an_improving_handicap_and_shots_on_every_latest_hole(client, runtime):
    seed_database(runtime)
    phone = Device(client, sign_in(runtime, REGULAR_GOLFER_EMAIL))

    rounds = phone.get("/me/statistics").json()["handicap"]["rounds"]
    shots = phone.get_round(rounds[-1]["roundId"])["shots"]

    assert rounds[-1]["index"] < rounds[5]["index"]
    assert {shot["hole"] for shot in shots} == set(range(1, 19))
