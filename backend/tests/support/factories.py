"""Users and a plain course: parallel holes, 60 m apart, that each run 300 m north."""

from dataclasses import dataclass

from pinward.auth.sessions import start_session
from pinward.courses.geometry import Green, HoleGeometry, TeeBox
from pinward.courses.plans import CoursePlan, HolePlan, LayoutPlan, TeeRating
from pinward.courses.saving import save_course_plan
from pinward.courses.service import WITH_GEOMETRY, load_course
from pinward.geo.projection import LocalProjection
from pinward.geo.schemas import ElevatedPosition, MultiPolygon, Position
from pinward.staff.service import grant_staff_access
from pinward.users.service import get_or_create_user

COURSE_ORIGIN = Position(lat=37.2, lng=127.2)
PARS = [4, 3, 5, 4, 4, 3, 4, 5, 4]
HOLE_SPACING_M = 60


@dataclass
class SignedInUser:
    id: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


def sign_in(runtime, email, staff_course_ids=()):
    """A None in `staff_course_ids` makes the user an administrator."""
    with runtime.storage.open_transaction() as transaction:
        user = get_or_create_user(transaction, email)
        user.display_name = email.partition("@")[0].title()
        for course_id in staff_course_ids:
            grant_staff_access(transaction, user, course_id)
        return SignedInUser(user.id, start_session(transaction, runtime.settings, user).token)


def get_course_position(east_m, north_m):
    """The first hole's back tee is at (0, 0) and its green's centre at (0, 300)."""
    return LocalProjection(COURSE_ORIGIN).unproject_position(east_m, north_m)


def build_rectangle(west_m, south_m, east_m, north_m):
    corners = [(west_m, south_m), (east_m, south_m), (east_m, north_m), (west_m, north_m)]
    return [get_course_position(*corner) for corner in corners]


def build_hole_geometry(hole_index=0):
    east_m = hole_index * HOLE_SPACING_M

    def build_position(north_m, elev_m):
        return ElevatedPosition(**dict(get_course_position(east_m, north_m)), elev_m=elev_m)

    return HoleGeometry(
        line_of_play=[get_course_position(east_m, 0), get_course_position(east_m, 300)],
        tees=[
            TeeBox(name="Blue", **dict(build_position(0, 100))),
            TeeBox(name="White", **dict(build_position(20, 100))),
        ],
        greens=[
            Green(
                key=f"green-{hole_index}",
                front=build_position(285, 110),
                centre=build_position(300, 110),
                back=build_position(315, 110),
                outline=build_rectangle(east_m - 12, 285, east_m + 12, 315),
            )
        ],
    )


def build_layout_plan(name, layout_index=0):
    return LayoutPlan(
        name=name,
        tee_ratings=[TeeRating(tee="White", course_rating=36.5, slope_rating=125)],
        holes=[
            HolePlan(
                number=index + 1,
                par=par,
                stroke_index=2 * index + 1 + layout_index % 2,
                geometry=build_hole_geometry(9 * layout_index + index),
            )
            for index, par in enumerate(PARS)
        ],
    )


def build_course_plan(name="Cedar Hill", **overrides):
    ring = [[corner.lng, corner.lat] for corner in build_rectangle(-50, -50, 1100, 350)]
    values = {
        "source_key": f"test:{name}",
        "name": name,
        "country": "KR",
        "region": "Gyeonggi",
        "time_zone": "Asia/Seoul",
        "location": COURSE_ORIGIN,
        "boundary": MultiPolygon(coordinates=[[[*ring, ring[0]]]]),
        "source": "test",
        "attribution": "Test data",
        "layouts": [build_layout_plan("Out", 0), build_layout_plan("In", 1)],
    }
    return CoursePlan(**(values | overrides))


def create_course(storage, name="Cedar Hill", is_published=True, **overrides):
    with storage.open_transaction() as transaction:
        course = save_course_plan(transaction, build_course_plan(name, **overrides))
        course.is_published = is_published
    with storage.open_transaction() as transaction:
        return load_course(transaction, course.id, *WITH_GEOMETRY)
