"""Collects what a video shows from a player's round."""

from collections import defaultdict
from itertools import pairwise
from zoneinfo import ZoneInfo

from pinward.assets.renderer import CourseRenderer
from pinward.assets.urls import compute_digest
from pinward.courses.lengths import measure_tee_lengths
from pinward.courses.plans import HOLES_PER_LAYOUT
from pinward.courses.schemas import HoleMap
from pinward.courses.service import WITH_GEOMETRY, format_attribution, load_course
from pinward.errors import ConflictError
from pinward.geo.projection import measure_distance_m
from pinward.geo.schemas import Position
from pinward.pins.models import PinPosition
from pinward.pins.service import is_on_green, list_pins_during
from pinward.rendering.video.storyboard import CardHole, Rate, Storyboard, TrackedHole, TrackedShot
from pinward.rounds.access import load_round
from pinward.rounds.models import Round
from pinward.rounds.schemas import ShotDetail
from pinward.rounds.scores import load_scores
from pinward.rounds.shots import list_shots
from pinward.storage import Transaction
from pinward.users.models import User
from pinward.videos.schemas import VideoOptions

# Increment this whenever the same storyboard would render differently.
VIDEO_RENDERER_VERSION = 2
# The most strokes that a score can have, which bounds a video's length.
MAX_SHOTS_PER_HOLE = 15


class NoTrackedShotsError(ConflictError):
    code = "no_tracked_shots"


def compute_storyboard_digest(storyboard: Storyboard) -> str:
    return compute_digest([VIDEO_RENDERER_VERSION, storyboard])


def build_storyboard(
    transaction: Transaction, user: User, round_id: str, options: VideoOptions
) -> tuple[Storyboard, CourseRenderer]:
    """Return the storyboard, and the renderer of the images that it names."""
    golf_round = load_round(transaction, user, round_id)
    course = load_course(transaction, golf_round.course_id, *WITH_GEOMETRY)
    renderer = CourseRenderer(transaction, course)
    card = _build_card(transaction, golf_round, user)
    shots = [
        shot
        for shot in list_shots(transaction, round_id, user.id)
        if options.hole in (None, shot.hole)
    ]
    holes = _track_holes(transaction, golf_round, card, shots, renderer.hole_maps)
    if not holes:
        raise NoTrackedShotsError("the selected holes have no shots on a mapped hole")
    player = next(player for player in golf_round.players if player.id == user.id)
    is_scored = player.scored_hole_count > 0
    storyboard = Storyboard(
        locale=options.locale,
        unit=options.unit,
        course_name=golf_round.course_name,
        layout_names=[nine.name for nine in golf_round.nines if nine.name],
        player_name=user.display_name,
        played_on=golf_round.started_at.astimezone(ZoneInfo(golf_round.time_zone)).date(),
        attribution=format_attribution(course),
        holes=holes,
        card=card,
        strokes=player.strokes if is_scored else None,
        to_par=player.to_par if is_scored else None,
        putts=player.putts if player.putted_hole_count else None,
        fairways=Rate(
            hit_count=player.fairway_hit_count, attempt_count=player.fairway_attempt_count
        ),
        greens=Rate(hit_count=player.green_hit_count, attempt_count=player.putted_hole_count),
    )
    return storyboard, renderer


def _build_card(transaction: Transaction, golf_round: Round, user: User) -> list[CardHole]:
    strokes = {
        score.hole: score.strokes for score in load_scores(transaction, golf_round, [user.id])
    }
    return [
        CardHole(number=number, par=par, strokes=strokes.get(number))
        for number, par in enumerate(golf_round.pars, start=1)
    ]


def _sort_by_play_order(golf_round: Round, card: list[CardHole]) -> list[CardHole]:
    start_index = golf_round.start_hole - 1
    planned_count = sum(len(nine.pars) for nine in golf_round.nines if not nine.is_added)
    return card[start_index:planned_count] + card[:start_index] + card[planned_count:]


def _track_holes(
    transaction: Transaction,
    golf_round: Round,
    card: list[CardHole],
    shots: list[ShotDetail],
    hole_maps: list[HoleMap],
) -> list[TrackedHole]:
    """Return the mapped holes that have shots, in the order of play."""
    marks_by_hole = defaultdict(list)
    for shot in shots:
        marks_by_hole[shot.hole].append(shot)
    maps = {(item.layout_id, item.hole_number): item for item in hole_maps}
    pins = list_pins_during(transaction, golf_round.course_id, [shot.recorded_at for shot in shots])
    holes = []
    to_par: int | None = None
    for hole in _sort_by_play_order(golf_round, card):
        nine_index, hole_index = divmod(hole.number - 1, HOLES_PER_LAYOUT)
        hole_map = maps.get((golf_round.nines[nine_index].layout_id or "", hole_index + 1))
        if hole_map and marks_by_hole[hole.number]:
            lengths = {item.tee: item.length_m for item in measure_tee_lengths(hole_map.geometry)}
            holes.append(
                TrackedHole(
                    **dict(hole),
                    length_m=lengths.get(golf_round.tee or hole_map.geometry.tees[0].name),
                    previous_to_par=to_par,
                    shots=_join_marks(marks_by_hole[hole.number], hole_map, pins),
                    fairway_image=hole_map.assets.fairway_image,
                    green_image=hole_map.assets.green_image,
                )
            )
        if hole.strokes is not None:
            to_par = (to_par or 0) + hole.strokes - hole.par
    return holes


def _join_marks(
    marks: list[ShotDetail], hole_map: HoleMap, pins: list[PinPosition]
) -> list[TrackedShot]:
    positions = [Position(lat=mark.lat, lng=mark.lng) for mark in marks[:MAX_SHOTS_PER_HOLE]]
    positions.append(_find_target(marks[-1], hole_map, pins))
    greens = hole_map.geometry.greens
    return [
        TrackedShot(
            start=start,
            end=end,
            is_putt=any(is_on_green(green, start) and is_on_green(green, end) for green in greens),
        )
        for start, end in pairwise(positions)
    ]


def _find_target(last_mark: ShotDetail, hole_map: HoleMap, pins: list[PinPosition]) -> Position:
    """Return the pin in effect at `last_mark`, else the centre of the green nearest to it."""
    for pin in reversed(pins):
        is_on_hole = (pin.layout_id, pin.hole_number) == (hole_map.layout_id, hole_map.hole_number)
        if is_on_hole and pin.effective_from <= last_mark.recorded_at:
            return Position(lat=pin.lat, lng=pin.lng)
    centres = [green.centre for green in hole_map.geometry.greens]
    centre = min(centres, key=lambda centre: measure_distance_m(centre, last_mark))
    return Position(lat=centre.lat, lng=centre.lng)
