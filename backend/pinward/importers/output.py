"""What the import commands print: JSON for programs, and a summary for people."""

from dataclasses import asdict
from typing import Any

from pinward.courses.plans import CoursePlan, HolePlan
from pinward.importers.catalogue.entries import Catalogue


def describe_courses(plans: list[CoursePlan], warnings: list[str]) -> dict[str, Any]:
    courses = [
        {
            "name": plan.name,
            "country": plan.country,
            "timeZone": plan.time_zone,
            "layouts": [
                {"name": layout.name, "holes": [_describe_hole(hole) for hole in layout.holes]}
                for layout in plan.layouts
            ],
        }
        for plan in plans
    ]
    return {"courses": courses, "warnings": warnings}


def _describe_hole(hole: HolePlan) -> dict[str, Any]:
    tees, greens = (hole.geometry.tees, hole.geometry.greens) if hole.geometry else ([], [])
    return {
        "number": hole.number,
        "par": hole.par,
        "strokeIndex": hole.stroke_index,
        "tees": [tee.model_dump() for tee in tees],
        "greens": [green.model_dump(exclude={"outline"}) for green in greens],
    }


def summarise_course(plan: CoursePlan) -> str:
    lines = [f"{plan.name} ({plan.country}, {plan.time_zone})"]
    for layout in plan.layouts:
        pars = [hole.par for hole in layout.holes]
        lines.append(f"  {layout.name}: par {sum(pars)} ({' '.join(map(str, pars))})")
    return "\n".join(lines)


def describe_catalogue(catalogue: Catalogue) -> dict[str, Any]:
    courses = [
        {
            "name": entry.name,
            "region": entry.region,
            "holeCount": entry.hole_count,
            "lat": entry.location.lat if entry.location else None,
            "lng": entry.location.lng if entry.location else None,
        }
        for entry in catalogue.entries
    ]
    return {"courses": courses, "skipped": [asdict(row) for row in catalogue.skipped]}
