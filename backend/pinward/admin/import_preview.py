"""The map of a course file before it is saved."""

from dataclasses import dataclass

from pinward.admin.green_views import Point, project_to_svg
from pinward.courses.plans import CoursePlan
from pinward.courses.shapes import to_positions
from pinward.geo.frames import create_projection
from pinward.geo.schemas import Frame, Position
from pinward.importers.course.assignments import HoleAssignment
from pinward.importers.course.survey import Survey
from pinward.rendering.framing import frame_positions

MARGIN_M = 90
DRAWING_ORDER = ["wood", "building", "fairway", "water", "tee", "green", "bunker"]


@dataclass(frozen=True)
class PreviewHole:
    assignment: HoleAssignment
    source_label: str
    # From the tee to the green.
    line: list[Point]
    length_m: int
    warnings: list[str]


@dataclass(frozen=True)
class PreviewMap:
    frame: Frame
    # Each outline with its kind, in drawing order.
    areas: list[tuple[str, list[Point]]]
    holes: list[PreviewHole]


def build_preview_map(
    survey: Survey, plans: list[CoursePlan], assignments: list[HoleAssignment]
) -> PreviewMap:
    boundaries = [
        to_positions(polygon[0])
        for plan in plans
        for polygon in (plan.boundary.coordinates if plan.boundary else [])
    ]
    positions = [position for hole in survey.holes for position in hole.line]
    positions = positions or [position for boundary in boundaries for position in boundary]
    frame = frame_positions(positions or [plan.location for plan in plans], 0, MARGIN_M)
    projection = create_projection(frame)

    def project_line(line: list[Position]) -> list[Point]:
        return [project_to_svg(projection, position) for position in line]

    surfaces = [surface for plan in plans for surface in plan.scenery.surfaces]
    surfaces.sort(key=lambda surface: DRAWING_ORDER.index(surface.kind))
    areas = [("boundary", project_line(boundary)) for boundary in boundaries]
    areas += [(surface.kind, project_line(surface.outline)) for surface in surfaces]
    edited = {assignment.hole_id: assignment for assignment in assignments}
    holes = []
    for hole in survey.holes:
        assignment = edited.get(hole.candidate.id, hole.assignment)
        holes.append(
            PreviewHole(
                assignment=assignment,
                source_label=str(hole.candidate.label),
                line=project_line(hole.line[::-1] if assignment.is_reversed else hole.line),
                length_m=round(hole.candidate.line.length),
                warnings=hole.warnings,
            )
        )
    return PreviewMap(frame, areas, holes)
