from tests.support.factories import create_course


def test_detail_lists_each_tee_length(client, golfer, course):
    detail = client.get(f"/courses/{course.id}", headers=golfer.headers).json()

    assert detail["layouts"][0]["holes"][0]["teeLengths"] == [
        {"tee": "Blue", "lengthM": 300},
        {"tee": "White", "lengthM": 280},
    ]


def test_detail_lists_layouts_in_playing_order(client, golfer, course):
    detail = client.get(f"/courses/{course.id}", headers=golfer.headers).json()

    assert [layout["name"] for layout in detail["layouts"]] == ["Out", "In"]


def test_draft_course_is_not_found(client, golfer, storage):
    draft = create_course(storage, is_published=False)

    response = client.get(f"/courses/{draft.id}", headers=golfer.headers)

    assert (response.status_code, response.json()["code"]) == (404, "course_not_found")
