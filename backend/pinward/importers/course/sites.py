"""Groups holes into sites: the holes inside one course outline, or close to one another."""

from dataclasses import dataclass, field
from functools import cached_property

import shapely
from shapely.geometry.base import BaseGeometry

from pinward.importers.course.candidates import HoleCandidate
from pinward.importers.course.clustering import cluster_items
from pinward.importers.course.course_map import CourseMap
from pinward.importers.maps.course_tags import read_name
from pinward.importers.maps.features import MapFeature, Tags

MAX_SITE_GAP_M = 300
MAX_SAME_NAME_GAP_M = 2_000


@dataclass
class Site:
    outlines: list[MapFeature] = field(default_factory=list)
    holes: list[HoleCandidate] = field(default_factory=list)

    @cached_property
    def shape(self) -> BaseGeometry:
        return shapely.GeometryCollection(
            [outline.shape for outline in self.outlines] + [hole.line for hole in self.holes]
        )

    @property
    def tags(self) -> Tags:
        return {key: value for item in reversed(self.outlines) for key, value in item.tags.items()}

    @property
    def name(self) -> str:
        return read_name(self.tags)


def find_sites(holes: list[HoleCandidate], course_map: CourseMap) -> list[Site]:
    """Return every site, including the outlines that contain no hole."""
    outlined = {outline.id: Site([outline]) for outline in course_map.layers["outline"]}
    unenclosed_holes: list[HoleCandidate] = []
    for hole in holes:
        outline = _find_outline(hole, course_map)
        (outlined[outline.id].holes if outline else unenclosed_holes).append(hole)
    clusters = cluster_items(unenclosed_holes, lambda a, b: a.line.dwithin(b.line, MAX_SITE_GAP_M))

    sites: list[Site] = []
    parts = [*outlined.values(), *(Site(holes=cluster) for cluster in clusters)]
    for part in sorted(parts, key=lambda site: (not site.name, -len(site.holes))):
        matches = [site for site in sites if _are_one_site(site, part)]
        if matches:
            site = min(matches, key=lambda site: site.shape.distance(part.shape))
            sites[sites.index(site)] = Site(site.outlines + part.outlines, site.holes + part.holes)
        else:
            sites.append(part)
    return sites


def _find_outline(hole: HoleCandidate, course_map: CourseMap) -> MapFeature | None:
    """Return the smallest outline that holds most of the hole: a course, not its resort."""
    outlines = [
        outline
        for outline in course_map.layers["outline"].find_within(hole.line)
        if outline.shape.intersection(hole.line).length * 2 > hole.line.length
    ]
    return min(outlines, key=lambda outline: outline.shape.area, default=None)


def _are_one_site(site: Site, part: Site) -> bool:
    if site.name and part.name:
        return site.name == part.name and site.shape.dwithin(part.shape, MAX_SAME_NAME_GAP_M)
    if not part.holes or not site.shape.dwithin(part.shape, MAX_SITE_GAP_M):
        return False
    if not site.holes:
        # A course that is mapped as a node names the holes around it.
        return not part.name and all(outline.shape.area == 0 for outline in site.outlines)
    # Holes that complete the numbering belong to the course, although its outline omits them.
    return {hole.label for hole in site.holes}.isdisjoint(hole.label for hole in part.holes)
