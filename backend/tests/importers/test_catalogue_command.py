import json

from sqlalchemy import Engine, event

PUBLISH = ["--publish"]
ALDER = "Alder CC,경기도,18,37.2,127.3"


def test_json_lists_courses_and_skipped_rows(import_list):
    result = import_list(ALDER, ",경기도,9,,", options=["--dry-run", "--json"])

    assert json.loads(result.stdout) == {
        "courses": [
            {"name": "Alder CC", "region": "경기도", "holeCount": 18, "lat": 37.2, "lng": 127.3}
        ],
        "skipped": [{"row": 3, "reason": "no name"}],
    }


def test_published_entry_is_found_by_a_running_server(import_list, client, golfer):
    client.get("/courses", headers=golfer.headers)

    import_list(ALDER, options=PUBLISH)

    page = client.get("/courses?text=alder", headers=golfer.headers).json()
    assert [course["name"] for course in page["items"]] == ["Alder CC"]


def test_importing_twice_changes_nothing(import_list, list_courses):
    import_list(ALDER, "Birch,강원,9,,", options=PUBLISH)

    import_list(ALDER, "Birch,강원,9,,", options=PUBLISH)

    assert [course.version for course in list_courses()] == [1, 1]


def test_entry_without_coordinates_stays_a_draft(import_list, list_courses):
    import_list("Birch,강원,9,,", options=PUBLISH)

    assert [course.is_published for course in list_courses()] == [False]


def test_list_without_coordinates_adds_its_hole_count_to_the_located_course(
    import_list, list_courses
):
    import_list("솔밭컨트리클럽,경상북도,,36.2,128.6")

    import_list("솔밭 CC,경북,27,,")

    assert [(course.lat, course.hole_count) for course in list_courses()] == [(36.2, 27)]


def test_list_with_coordinates_places_the_draft_of_the_same_name(import_list, list_courses):
    import_list("솔밭 CC,경북,27,,")

    import_list("솔밭컨트리클럽,경상북도,,36.2,128.6", options=PUBLISH)

    assert [(course.lat, course.is_published) for course in list_courses()] == [(36.2, True)]


def test_stored_value_is_not_replaced(import_list, list_courses):
    import_list(ALDER)

    import_list("Alder CC,강원,9,37.2,127.3")

    assert [(course.region, course.hole_count) for course in list_courses()] == [("경기도", 18)]


def test_new_courses_are_inserted_in_one_statement(import_list):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    rows = [f"Course {index},,{9 if index % 2 else ''},37.2,127.3" for index in range(50)]
    event.listen(Engine, "before_cursor_execute", record_statement)
    import_list(*rows)
    event.remove(Engine, "before_cursor_execute", record_statement)

    assert sum(statement.startswith("INSERT INTO courses") for statement in statements) == 1
