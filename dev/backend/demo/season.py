"""A season of rounds by an improving golfer. The latest have marked shots."""

from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from numpy.random import Generator

from dev.backend.demo.catalogue import GRANITE_RIDGE, OVERSEAS_COURSES, PINE_LAKE, WILLOW_BEND
from dev.backend.demo.hole_simulation import HoleSimulator, PlayedHole
from dev.backend.demo.pins import build_past_pins
from dev.backend.demo.specs import CourseSpec
from pinward.courses.models import Course, Hole
from pinward.courses.saving import derive_id
from pinward.database import generate_id
from pinward.geo.schemas import Position
from pinward.pins.models import PinPosition
from pinward.rounds.edits import Edit
from pinward.rounds.models import HoleScore, Round, RoundPlayer, Shot
from pinward.rounds.planning import build_nine
from pinward.rounds.players import add_player, add_user
from pinward.rounds.requests import NineChoice
from pinward.rounds.schemas import RoundState
from pinward.rounds.scores import update_card_summaries
from pinward.storage import Transaction
from pinward.users.models import User

TEE = "White"
TRACKED_ROUND_COUNT = 6
GUEST_SKILL = 0.3
PIN_HOUR = 5
ROUND_INTERVAL = timedelta(days=8)
HOLE_DURATION = timedelta(minutes=15)
SHOT_INTERVAL = timedelta(seconds=100)


@dataclass(frozen=True)
class RoundSpec:
    course: CourseSpec
    layout_indexes: tuple[int, ...] = (0, 1)
    guest_names: tuple[str, ...] = ()
    played_hole_count: int | None = None
    state: RoundState = "finished"


HOME = RoundSpec(PINE_LAKE)
PINE_AND_VALLEY = RoundSpec(PINE_LAKE, (1, 2))
VALLEY_AND_LAKE = RoundSpec(PINE_LAKE, (2, 0))
AWAY = RoundSpec(GRANITE_RIDGE)
NINE = RoundSpec(WILLOW_BEND, (0,))

# Oldest first.
SEASON = (
    *(HOME, PINE_AND_VALLEY, NINE, AWAY, replace(HOME, guest_names=("Mina", "Joon"))),
    *(VALLEY_AND_LAKE, NINE, HOME, replace(AWAY, played_hole_count=13), PINE_AND_VALLEY),
    *(RoundSpec(OVERSEAS_COURSES[0], guest_names=("Mina",)), HOME, AWAY, NINE, VALLEY_AND_LAKE),
    *(HOME, PINE_AND_VALLEY, replace(AWAY, guest_names=("Joon", "Mina", "Alex")), HOME),
    *(replace(HOME, played_hole_count=5, state="abandoned"), VALLEY_AND_LAKE, NINE),
    *(replace(PINE_AND_VALLEY, guest_names=("Mina", "Joon")), AWAY, HOME),
)


def create_season(transaction: Transaction, user: User, courses: dict[str, Course]) -> None:
    rng = PINE_LAKE.create_rng("season")
    for index, spec in enumerate(SEASON):
        later_count = len(SEASON) - 1 - index
        course = courses[spec.course.source_key]
        day = transaction.now - timedelta(days=2) - later_count * ROUND_INTERVAL
        started_at = day.astimezone(ZoneInfo(course.time_zone)).replace(hour=7 + index % 6)
        golf_round = _build_round(user, course, spec, index, started_at)
        transaction.session.add(golf_round)
        transaction.session.flush()

        is_tracked = later_count < TRACKED_ROUND_COUNT
        has_pins = is_tracked and spec.course is PINE_LAKE
        pins = build_past_pins(course, started_at.replace(hour=PIN_HOUR), rng) if has_pins else []
        transaction.session.add_all(pins)

        holes = [hole for nine in spec.layout_indexes for hole in course.layouts[nine].holes]
        skill = index / (len(SEASON) - 1)
        cards = _play_cards(golf_round, holes[: spec.played_hole_count], pins, skill, rng)
        scores = _build_scores(golf_round, cards)
        update_card_summaries(golf_round, scores)
        transaction.session.add_all(scores)
        if is_tracked:
            transaction.session.add_all(_build_shots(golf_round, user, cards[user.id]))


def _build_round(
    user: User, course: Course, spec: RoundSpec, index: int, started_at: datetime
) -> Round:
    layouts = [course.layouts[layout_index] for layout_index in spec.layout_indexes]
    choices = [
        NineChoice(layout_id=layout.id, pars=[hole.par for hole in layout.holes])
        for layout in layouts
    ]
    ended_at = started_at + HOLE_DURATION * sum(len(layout.holes) for layout in layouts)
    golf_round = Round(
        id=derive_id(f"demo:round:{index}"),
        owner_id=user.id,
        course_id=course.id,
        course_name=course.name,
        time_zone=course.time_zone,
        nines=[build_nine(course, choice, TEE) for choice in choices],
        tee=TEE,
        start_hole=1,
        is_competition=False,
        invite_code=f"DEM0{index:06}",
        state=spec.state,
        started_at=started_at,
        finished_at=ended_at if spec.state == "finished" else None,
        last_activity_at=ended_at,
        players=[],
    )
    add_user(golf_round, user)
    for name in spec.guest_names:
        add_player(golf_round, RoundPlayer(id=generate_id(), guest_name=name))
    return golf_round


def _play_cards(
    golf_round: Round,
    holes: list[Hole],
    pins: list[PinPosition],
    owner_skill: float,
    rng: Generator,
) -> dict[str, list[PlayedHole]]:
    flags = {(pin.layout_id, pin.hole_number): Position(lat=pin.lat, lng=pin.lng) for pin in pins}
    simulators = [
        HoleSimulator(hole.par, hole.geometry, TEE, flags.get((hole.layout_id, hole.number)))
        for hole in holes
        if hole.geometry
    ]
    return {
        player.id: [
            simulator.play_hole(owner_skill if player.user_id else GUEST_SKILL, rng)
            for simulator in simulators
        ]
        for player in golf_round.players
    }


def _build_edit(golf_round: Round) -> Edit:
    return Edit(device_id=golf_round.id, sequence=0, edited_at=golf_round.last_activity_at)


def _build_scores(golf_round: Round, cards: dict[str, list[PlayedHole]]) -> list[HoleScore]:
    return [
        HoleScore(
            round_id=golf_round.id,
            player_id=player_id,
            hole=hole_index + 1,
            strokes=played.strokes,
            putts=played.putts,
            penalties=played.penalties,
            fairway_hit=played.fairway_hit,
            miss_direction=played.miss_direction,
            revision=0,
            edit=_build_edit(golf_round),
        )
        for player_id, card in cards.items()
        for hole_index, played in enumerate(card)
    ]


def _build_shots(golf_round: Round, user: User, card: list[PlayedHole]) -> list[Shot]:
    return [
        Shot(
            id=generate_id(),
            round_id=golf_round.id,
            player_id=user.id,
            hole=hole_index + 1,
            lat=position.lat,
            lng=position.lng,
            recorded_at=golf_round.started_at + hole_index * HOLE_DURATION + index * SHOT_INTERVAL,
            source="watch",
            club=club,
            is_deleted=False,
            revision=0,
            edit=_build_edit(golf_round),
        )
        for hole_index, played in enumerate(card)
        for index, (position, club) in enumerate(played.marks)
    ]
