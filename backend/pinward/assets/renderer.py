"""The files of one course: their URLs, which need no rendering, and their content."""

from collections.abc import Callable
from functools import cached_property, partial
from pathlib import PurePosixPath

from sqlalchemy import select

from pinward.assets import grids
from pinward.assets.images import is_hole_covered, render_image
from pinward.assets.schemas import HoleAssets, HoleImage, SlopeGridLink
from pinward.assets.sources import load_scan_points, open_terrain
from pinward.assets.urls import COVER_NAME, OVERVIEW_NAME, THUMBNAIL_NAME, build_asset_url
from pinward.courses.geometry import Green, HoleGeometry
from pinward.courses.models import Course, GreenScan
from pinward.courses.schemas import HoleMap
from pinward.courses.shapes import to_positions
from pinward.geo.rasters.orthophoto import Orthophoto
from pinward.geo.rasters.terrain import Terrain, supports_slopes
from pinward.geo.schemas import Frame
from pinward.rendering import framing
from pinward.rendering.map_image import CourseMap
from pinward.storage import Transaction

FAIRWAY_PIXEL_COUNT = 3_000_000
GREEN_PIXEL_COUNT = 900_000
OVERVIEW_PIXEL_COUNT = 6_000_000
COVER_PIXEL_COUNT = 1170 * 975
THUMBNAIL_PIXEL_COUNT = 240 * 240
COVER_SIZE_M = (168, 140)
THUMBNAIL_SIZE_M = (84, 84)
OVERVIEW_MARGIN_M = 80
UNBOUNDED_OVERVIEW_MARGIN_M = 900


class CourseRenderer:
    """`course` must be loaded `WITH_GEOMETRY`. Only construction uses the transaction.

    `render_functions` maps the URL of each file to the function that returns its content.
    """

    def __init__(self, transaction: Transaction, course: Course) -> None:
        self._course = course
        self._media = transaction.media
        scans = transaction.session.scalars(select(GreenScan).filter_by(course_id=course.id))
        self._scan_paths = {scan.green_key: scan.path for scan in scans}
        self.render_functions: dict[str, Callable[[], bytes]] = {}
        self._register_pictures()
        self.hole_maps = [
            HoleMap(
                layout_id=layout.id,
                hole_number=hole.number,
                geometry=hole.geometry,
                assets=self._register_hole(f"{index + 1}-{hole.number}", hole.geometry),
            )
            for index, layout in enumerate(course.layouts)
            for hole in layout.holes
            if hole.geometry is not None
        ]

    @cached_property
    def _course_map(self) -> CourseMap:
        course = self._course
        anchor = course.location
        terrain = open_terrain(self._media, course)
        return CourseMap(anchor, course.scenery, _list_geometries(course), terrain)

    def _register_file(self, name: str, render: Callable[[], bytes]) -> str:
        url = build_asset_url(self._course, name)
        self.render_functions[url] = render
        return url

    def _register_pictures(self) -> None:
        holes = _list_geometries(self._course)
        if holes:
            hole = max(holes, key=framing.rate_green_scenery)
            for name, size_m, pixel_count in (
                (THUMBNAIL_NAME, THUMBNAIL_SIZE_M, THUMBNAIL_PIXEL_COUNT),
                (COVER_NAME, COVER_SIZE_M, COVER_PIXEL_COUNT),
            ):
                self._register_image(name, framing.frame_cover(hole, *size_m), pixel_count, hole)
        self._register_file(OVERVIEW_NAME, self._render_overview)

    def _register_hole(self, name: str, hole: HoleGeometry) -> HoleAssets:
        fairway_frame, green_frame = framing.frame_fairway(hole), framing.frame_greens(hole)
        links = [
            self._register_slope_grid(f"{name}-slope-{index + 1}", green)
            for index, green in enumerate(hole.greens)
        ]
        return HoleAssets(
            fairway_image=self._register_image(
                f"{name}-fairway.webp", fairway_frame, FAIRWAY_PIXEL_COUNT, hole
            ),
            green_image=self._register_image(
                f"{name}-green.webp", green_frame, GREEN_PIXEL_COUNT, hole
            ),
            terrain_grid_url=self._course.terrain_path
            and self._register_file(f"{name}-terrain.json", partial(self._render_terrain, hole)),
            slope_grids=[link for link in links if link is not None],
        )

    def _register_image(
        self, name: str, frame: Frame, pixel_count: int, hole: HoleGeometry
    ) -> HoleImage:
        is_photo = is_hole_covered(hole, self._course.orthophoto_coverage)

        def render() -> bytes:
            orthophoto = self._open_orthophoto() if is_photo else None
            return render_image(self._course_map, frame, pixel_count, hole, orthophoto)

        url = self._register_file(name, render)
        return HoleImage(url=url, kind="satellite" if is_photo else "map", frame=frame)

    def _register_slope_grid(self, name: str, green: Green) -> SlopeGridLink | None:
        render = partial(self._render_slopes, green)
        if green.key in self._scan_paths:
            # Scans are not in the map digest, so a new scan leaves the images' URLs unchanged.
            scan_digest = PurePosixPath(self._scan_paths[green.key]).stem
            url = self._register_file(f"{name}-{scan_digest}.json", render)
            return SlopeGridLink(green_key=green.key, url=url, source="scan")
        is_covered = green.centre.elev_m is not None
        if is_covered and supports_slopes(self._course.terrain_resolution_m):
            url = self._register_file(f"{name}.json", render)
            return SlopeGridLink(green_key=green.key, url=url, source="terrain")
        return None

    def _open_orthophoto(self) -> Orthophoto | None:
        path = self._course.orthophoto_path
        return Orthophoto(self._media.get_path(path)) if path else None

    def _get_terrain(self) -> Terrain:
        if self._course_map.terrain is None:
            raise LookupError(f"course {self._course.id} has no terrain")
        return self._course_map.terrain

    def _render_overview(self) -> bytes:
        frame, orthophoto = frame_overview(self._course), self._open_orthophoto()
        return render_image(self._course_map, frame, OVERVIEW_PIXEL_COUNT, None, orthophoto)

    def _render_terrain(self, hole: HoleGeometry) -> bytes:
        return grids.build_terrain_grid(hole, self._get_terrain()).model_dump_json().encode()

    def _render_slopes(self, green: Green) -> bytes:
        if green.key in self._scan_paths:
            points = load_scan_points(self._media, self._scan_paths[green.key])
        else:
            points = grids.sample_green_points(green, self._get_terrain())
        return grids.build_slope_grid(green, points).model_dump_json().encode()


def build_overview_image(course: Course) -> HoleImage:
    """Return the whole course with north at the top. It need not be mapped or published."""
    return HoleImage(
        url=build_asset_url(course, OVERVIEW_NAME),
        kind="satellite" if course.orthophoto_path else "map",
        frame=frame_overview(course),
    )


def frame_overview(course: Course) -> Frame:
    positions = [course.location]
    for hole in _list_geometries(course):
        positions += framing.list_hole_positions(hole)
    if course.boundary is None:
        # Without a boundary the course's extent is unknown, and staff need room to map it.
        return framing.frame_positions(positions, 0, UNBOUNDED_OVERVIEW_MARGIN_M)
    for polygon in course.boundary.coordinates:
        positions += to_positions(polygon[0])
    return framing.frame_positions(positions, 0, OVERVIEW_MARGIN_M)


def _list_geometries(course: Course) -> list[HoleGeometry]:
    return [hole.geometry for layout in course.layouts for hole in layout.holes if hole.geometry]
