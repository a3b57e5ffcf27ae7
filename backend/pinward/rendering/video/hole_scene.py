"""One hole: the camera follows each shot, then pulls back to show all of them with the score."""

from collections.abc import Iterator
from dataclasses import dataclass
from functools import partial
from itertools import repeat

import numpy as np
from PIL import Image

from pinward.geo.projection import FloatArray, measure_distance_m
from pinward.rendering.video import emblems
from pinward.rendering.video.camera import Camera, View
from pinward.rendering.video.graphic import (
    BLACK,
    BRIGHT_GOLD,
    FRAME_HEIGHT,
    FRAME_RATE,
    FRAME_WIDTH,
    GUTTER,
    WHITE,
    DrawFrame,
    ease,
    paste_overlay,
)
from pinward.rendering.video.overlays import CAPTION_SIZE, FOOTER_HEIGHT, Overlays
from pinward.rendering.video.storyboard import TrackedHole, TrackedShot
from pinward.rendering.video.tracer import Flight, draw_shadow, draw_tracer

INTRO_FRAME_COUNT = 22
REST_FRAME_COUNT = 14
PULL_BACK_FRAME_COUNT = 22
SCORE_FRAME_COUNT = 26
FADE_FRAME_COUNT = 6
MIN_FLIGHT_SECONDS = 0.6
MAX_FLIGHT_SECONDS = 1.4
FLIGHT_SPEED_M_PER_S = 320
# The camera starts toward the next shot when this much of a shot's time has passed.
CAMERA_DELAY = 0.35
HEADER_CORNER = (GUTTER, 52)
CAPTION_CORNER = ((FRAME_WIDTH - CAPTION_SIZE[0]) / 2, 1100)
MIN_LABELLED_DISTANCE_M = 2
LABEL_GAP = 22
LABEL_FADE_DISTANCE = 30
LABEL_RANGE_Y = (164, 1050)


@dataclass(frozen=True)
class ShotGraphics:
    flight: Flight
    distance_m: float
    flight_frame_count: int
    caption: Image.Image
    label: Image.Image


def count_hole_frames(hole: TrackedHole) -> int:
    shot_frame_count = sum(_count_flight_frames(shot) + REST_FRAME_COUNT for shot in hole.shots)
    return INTRO_FRAME_COUNT + shot_frame_count + PULL_BACK_FRAME_COUNT + SCORE_FRAME_COUNT


def _count_flight_frames(shot: TrackedShot) -> int:
    seconds = MIN_FLIGHT_SECONDS + measure_distance_m(shot.start, shot.end) / FLIGHT_SPEED_M_PER_S
    return round(min(seconds, MAX_FLIGHT_SECONDS) * FRAME_RATE)


class HoleScene:
    def __init__(self, hole: TrackedHole, overlays: Overlays, camera: Camera) -> None:
        self._hole = hole
        self._overlays = overlays
        self._camera = camera
        self._shots = [self._prepare_shot(index, shot) for index, shot in enumerate(hole.shots)]
        self._header = overlays.draw_header(hole, hole.previous_to_par)
        self._flag = emblems.draw_flag(overlays.fonts)
        self._marker = emblems.draw_ball(overlays.fonts, 7.5, BLACK)
        self._ball = emblems.draw_ball(overlays.fonts, 10, BRIGHT_GOLD)

    def plan_frames(self) -> Iterator[DrawFrame]:
        paths = [shot.flight.list_points() for shot in self._shots]
        overview = self._camera.frame_points(np.vstack(paths))
        views = [self._camera.frame_points(path) for path in paths]
        views.append(self._camera.frame_points(paths[-1][-1:]))
        for index in range(INTRO_FRAME_COUNT):
            view = overview.move_toward(views[0], ease(index / INTRO_FRAME_COUNT))
            yield partial(self._draw_frame, view, landed_count=0, header=self._header)
        for index in range(len(self._shots)):
            yield from self._plan_shot_frames(index, views[index], views[index + 1])
        yield from self._plan_score_frames(views[-1], overview)

    def _prepare_shot(self, index: int, shot: TrackedShot) -> ShotGraphics:
        start, end = self._camera.projection.project_positions([shot.start, shot.end])
        distance_m = measure_distance_m(shot.start, shot.end)
        return ShotGraphics(
            flight=Flight(start, end, shot.is_putt),
            distance_m=distance_m,
            flight_frame_count=_count_flight_frames(shot),
            caption=self._overlays.draw_shot_caption(index + 1, shot.is_putt),
            label=self._overlays.draw_distance_label(distance_m),
        )

    def _plan_shot_frames(self, shot_index: int, start: View, end: View) -> Iterator[DrawFrame]:
        shot = self._shots[shot_index]
        frame_count = shot.flight_frame_count + REST_FRAME_COUNT

        def draw_shot_frame(index: int, progress: float, counter: Image.Image) -> Image.Image:
            view = start.move_toward(
                end, ease((index / frame_count - CAMERA_DELAY) / (1 - CAMERA_DELAY))
            )
            if progress < 1:
                frame = self._draw_frame(view, shot_index, self._header, progress)
            else:
                frame = self._draw_frame(view, shot_index + 1, self._header)
            opacity = 1 if shot_index else index / FADE_FRAME_COUNT
            paste_overlay(frame, shot.caption, CAPTION_CORNER, opacity)
            paste_overlay(frame, counter, CAPTION_CORNER, opacity)
            return frame

        for index in range(frame_count):
            progress = 1 - max(0, 1 - index / shot.flight_frame_count) ** 1.7
            # Text is drawn while planning, because a font must stay on one thread.
            if index <= shot.flight_frame_count:
                counter = self._overlays.draw_distance_counter(shot.distance_m * progress)
            yield partial(draw_shot_frame, index, progress, counter)

    def _plan_score_frames(self, start: View, end: View) -> Iterator[DrawFrame]:
        hole, header, caption = self._hole, self._header, None
        if hole.strokes is not None:
            to_par = (hole.previous_to_par or 0) + hole.strokes - hole.par
            header = self._overlays.draw_header(hole, to_par)
            caption = self._overlays.draw_score_caption(hole, hole.strokes)

        def draw_score_frame(index: int) -> Image.Image:
            view = start.move_toward(end, ease(index / PULL_BACK_FRAME_COUNT))
            frame = self._draw_frame(view, len(self._shots), header)
            if caption is not None:
                entry = ease(index / FADE_FRAME_COUNT)
                x, y = CAPTION_CORNER
                paste_overlay(frame, caption, (x, y + 24 * (1 - entry)), entry)
            return frame

        for index in range(PULL_BACK_FRAME_COUNT):
            yield partial(draw_score_frame, index)
        last_frame = draw_score_frame(PULL_BACK_FRAME_COUNT)
        yield from repeat(lambda: last_frame, SCORE_FRAME_COUNT)

    def _draw_frame(
        self, view: View, landed_count: int, header: Image.Image, progress: float = 0
    ) -> Image.Image:
        """Draw the first `landed_count` shots, and `progress` of the next one's flight."""
        frame = self._camera.capture_view(view)
        landed = self._shots[:landed_count]
        for shot in landed:
            draw_tracer(frame, view.locate_pixels(shot.flight.list_points()), BRIGHT_GOLD)
        pin = view.locate_pixels(self._shots[-1].flight.end)
        paste_overlay(frame, self._flag, tuple(pin - emblems.FLAG_BASE))
        if progress > 0:
            flight = self._shots[landed_count].flight
            pixels = view.locate_pixels(flight.list_points(progress))
            draw_shadow(frame, view.locate_pixels(flight.list_ground_points(progress)))
            draw_tracer(frame, pixels, WHITE)
            _paste_centred(frame, self._ball, pixels[-1])
        for shot in self._shots[: landed_count + 1]:
            _paste_centred(frame, self._marker, view.locate_pixels(shot.flight.start))
        labelled = [shot for shot in landed if shot.distance_m >= MIN_LABELLED_DISTANCE_M]
        _draw_labels(frame, view, labelled)
        paste_overlay(frame, header, HEADER_CORNER)
        paste_overlay(frame, self._overlays.footer, (0, FRAME_HEIGHT - FOOTER_HEIGHT))
        return frame


def _paste_centred(frame: Image.Image, sprite: Image.Image, centre: FloatArray) -> None:
    paste_overlay(frame, sprite, (centre[0] - sprite.width / 2, centre[1] - sprite.height / 2))


def _draw_labels(frame: Image.Image, view: View, shots: list[ShotGraphics]) -> None:
    """Label each shot left of its arc. A label under a panel or a longer shot's is left out."""
    occupied_tops: list[float] = []
    for shot in sorted(shots, key=lambda shot: -shot.distance_m):
        pixels = view.locate_pixels(shot.flight.list_points())
        x, y = pixels[len(pixels) * 11 // 20]
        left = max(
            GUTTER, min(x, *pixels[np.abs(pixels[:, 1] - y) < 30, 0]) - LABEL_GAP - shot.label.width
        )
        top = y - shot.label.height / 2
        if all(abs(top - occupied_top) > shot.label.height + 4 for occupied_top in occupied_tops):
            clearance = min(top - LABEL_RANGE_Y[0], LABEL_RANGE_Y[1] - top)
            paste_overlay(frame, shot.label, (left, top), opacity=clearance / LABEL_FADE_DISTANCE)
            occupied_tops.append(top)
