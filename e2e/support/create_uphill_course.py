"""Publishes a southern-hemisphere course whose holes are 140 m long and rise from 100 to 110 m."""

from pinward.courses.geometry import Green, HoleGeometry, TeeBox
from pinward.courses.plans import HOLES_PER_LAYOUT, CoursePlan, HolePlan, LayoutPlan
from pinward.courses.saving import save_course_plan
from pinward.geo.projection import LocalProjection
from pinward.geo.schemas import ElevatedPosition, Position
from pinward.settings import StorageSettings, load_settings
from pinward.storage import Storage

LOCATION = Position(lat=-37.9, lng=145.1)
PROJECTION = LocalProjection(LOCATION, bearing_deg=235)
HOLE_SPACING_M = 70


def build_hole(number: int) -> HolePlan:
    def locate(y: float, elev_m: float) -> ElevatedPosition:
        position = PROJECTION.unproject_position((number - 1) * HOLE_SPACING_M, y)
        return ElevatedPosition(**dict(position), elev_m=elev_m)

    tee = TeeBox(**dict(locate(0, 100)), name="White")
    green = Green(
        key=str(number), front=locate(128, 110), centre=locate(140, 110), back=locate(152, 110)
    )
    geometry = HoleGeometry(line_of_play=[tee, green.centre], tees=[tee], greens=[green])
    return HolePlan(number=number, par=3, geometry=geometry)


holes = [build_hole(number) for number in range(1, HOLES_PER_LAYOUT + 1)]
plan = CoursePlan(
    source_key="e2e:uphill",
    name="Uphill Short Course",
    country="AU",
    time_zone="Australia/Melbourne",
    location=LOCATION,
    source="e2e",
    attribution="Invented course",
    layouts=[LayoutPlan(name="Short", holes=holes)],
)
with Storage(load_settings(StorageSettings)).open_transaction() as transaction:
    save_course_plan(transaction, plan).is_published = True
