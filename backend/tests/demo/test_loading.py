from dev.backend.demo.catalogue import PINE_LAKE
from dev.backend.seeding import seed_database
from pinward.courses.saving import derive_id
from tests.support.factories import sign_in


def test_first_demo_course_has_every_kind_of_data(client, runtime):
    seed_database(runtime)
    headers = sign_in(runtime, "golfer@example.com").headers

    first_id = client.get("/courses", headers=headers).json()["items"][0]["id"]
    detail = client.get(f"/courses/{first_id}", headers=headers).json()

    assert (first_id, detail["holeCount"]) == (derive_id(PINE_LAKE.source_key), 27)
    assert all(detail[name] for name in ("hasElevation", "hasGreenSlopes", "latestPinAt"))
