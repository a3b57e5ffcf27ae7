from pinward.courses.models import Layout
from tests.support.factories import build_layout_plan, create_course


def test_saving_the_same_plan_again_keeps_the_version(storage, course):
    assert create_course(storage).version == course.version


def test_changed_par_raises_the_version(storage, course):
    layouts = [build_layout_plan("Out", 0), build_layout_plan("In", 1)]
    layouts[0].holes[0].par = 5

    assert create_course(storage, layouts=layouts).version == course.version + 1


def test_renamed_layouts_keep_their_ids(storage, course):
    layouts = [build_layout_plan("East", 0), build_layout_plan("West", 1)]

    saved = create_course(storage, layouts=layouts)

    assert [layout.id for layout in saved.layouts] == [layout.id for layout in course.layouts]


def test_layouts_that_swap_names_keep_their_ids(storage, course):
    layouts = [build_layout_plan("Out", 1), build_layout_plan("In", 0)]

    saved = create_course(storage, layouts=layouts)

    assert [layout.id for layout in saved.layouts] == [layout.id for layout in course.layouts[::-1]]


def test_plan_of_another_nine_is_added_to_the_stored_layouts(storage, course):
    saved = create_course(storage, layouts=[build_layout_plan("East", 2)])

    assert [layout.name for layout in saved.layouts] == ["Out", "In", "East"]


def test_layout_that_staff_created_is_reused_with_its_name(storage, course):
    with storage.open_transaction() as transaction:
        layout = transaction.session.get_one(Layout, course.layouts[0].id)
        layout.name, layout.source_name = "Lake", None

    assert [layout.name for layout in create_course(storage).layouts] == ["Lake", "In"]


def test_plan_without_layouts_keeps_the_stored_holes(storage, course):
    assert create_course(storage, layouts=[]).hole_count == 18
