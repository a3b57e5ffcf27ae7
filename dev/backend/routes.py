"""Routes that the dev drawer and the end-to-end tests use to position the simulated phone."""

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.orm import selectinload

from dev.backend.demo.catalogue import PINE_LAKE
from pinward.courses.geometry import HoleGeometry
from pinward.courses.models import Course, Hole, Layout
from pinward.dependencies import TransactionDep
from pinward.schemas import Schema

MAX_COURSE_COUNT = 50

router = APIRouter(prefix="/dev", include_in_schema=False)


class DevHole(Schema):
    layout_id: str
    layout_name: str
    number: int
    par: int
    geometry: HoleGeometry


class DevCourse(Schema):
    id: str
    name: str
    holes: list[DevHole]


@router.get("/courses")
def list_mapped_courses(transaction: TransactionDep) -> list[DevCourse]:
    statement = (
        select(Course)
        .where(Course.has_gps_maps)
        .order_by(Course.name != PINE_LAKE.name, Course.name)
        .limit(MAX_COURSE_COUNT)
        .options(selectinload(Course.layouts).selectinload(Layout.holes).undefer(Hole.geometry))
    )
    return [
        DevCourse(id=course.id, name=course.name, holes=_list_mapped_holes(course))
        for course in transaction.session.scalars(statement)
    ]


def _list_mapped_holes(course: Course) -> list[DevHole]:
    return [
        DevHole(
            layout_id=layout.id,
            layout_name=layout.name,
            number=hole.number,
            par=hole.par,
            geometry=hole.geometry,
        )
        for layout in course.layouts
        for hole in layout.holes
        if hole.geometry
    ]
