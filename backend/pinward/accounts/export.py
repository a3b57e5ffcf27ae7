"""A user's own rounds and shots as CSV."""

import csv
import io
import unicodedata
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select

from pinward.courses.plans import HOLES_PER_LAYOUT
from pinward.rounds.detail import get_viewer_state
from pinward.rounds.models import HoleScore, Round, RoundPlayer, Shot
from pinward.rounds.shots import measure_shots
from pinward.storage import Transaction
from pinward.users.models import User

Cell = str | int | float | None

FORMULA_PREFIXES = ("=", "+", "-", "@")
# Without it, Excel reads UTF-8 as the system's legacy encoding and garbles Korean.
BYTE_ORDER_MARK = "\ufeff"

ROUND_COLUMNS = ["round_id", "started_at", "course"]
SCORE_FIELDS = ["strokes", "putts", "penalties", "fairway_hit", "miss_direction"]
HOLE_COLUMNS = ["state", "tee", "layout", "hole", "par", *SCORE_FIELDS]
SHOT_COLUMNS = ["hole", "shot", "club", "distance_m", "lat", "lng", "recorded_at", "source"]


def export_rounds(transaction: Transaction, user: User) -> str:
    """Return one row per hole of each round. An unscored hole has empty score cells."""
    statement = select(HoleScore).where(
        HoleScore.round_id.in_(select(RoundPlayer.round_id).where(RoundPlayer.user_id == user.id)),
        HoleScore.player_id == user.id,
    )
    scores = {(row.round_id, row.hole): row for row in transaction.session.scalars(statement)}
    rows = (
        row
        for golf_round, player in _list_rounds(transaction, user)
        for row in _build_hole_rows(golf_round, player, scores)
    )
    return _write_csv([*ROUND_COLUMNS, *HOLE_COLUMNS], rows)


def export_shots(transaction: Transaction, user: User) -> str:
    statement = select(Shot).where(
        Shot.round_id.in_(select(RoundPlayer.round_id).where(RoundPlayer.user_id == user.id)),
        Shot.player_id == user.id,
    )
    shots_by_round_id = defaultdict(list)
    for shot in transaction.session.scalars(statement):
        shots_by_round_id[shot.round_id].append(shot)
    rows = (
        row
        for golf_round, _ in _list_rounds(transaction, user)
        for row in _build_shot_rows(golf_round, shots_by_round_id[golf_round.id])
    )
    return _write_csv([*ROUND_COLUMNS, *SHOT_COLUMNS], rows)


def _list_rounds(transaction: Transaction, user: User) -> Sequence[tuple[Round, RoundPlayer]]:
    statement = (
        select(Round, RoundPlayer)
        .join(Round.players)
        .where(RoundPlayer.user_id == user.id)
        .order_by(RoundPlayer.started_at, RoundPlayer.round_id)
    )
    return transaction.session.execute(statement).tuples().all()


def _format_time(time: datetime, golf_round: Round) -> str:
    return time.astimezone(ZoneInfo(golf_round.time_zone)).isoformat(timespec="seconds")


def _build_round_cells(golf_round: Round) -> list[Cell]:
    return [golf_round.id, _format_time(golf_round.started_at, golf_round), golf_round.course_name]


def _build_hole_rows(
    golf_round: Round, player: RoundPlayer, scores: dict[tuple[str, int], HoleScore]
) -> Iterator[list[Cell]]:
    round_cells = [
        *_build_round_cells(golf_round),
        get_viewer_state(golf_round, player),
        golf_round.tee,
    ]
    for hole, par in enumerate(golf_round.pars, start=1):
        nine = golf_round.nines[(hole - 1) // HOLES_PER_LAYOUT]
        score = scores.get((golf_round.id, hole))
        score_cells = [getattr(score, field) if score else None for field in SCORE_FIELDS]
        yield [*round_cells, nine.name, hole, par, *score_cells]


def _build_shot_rows(golf_round: Round, shots: list[Shot]) -> Iterator[list[Cell]]:
    round_cells = _build_round_cells(golf_round)
    for shot in measure_shots(shots):
        distance_m = None if shot.distance_m is None else round(shot.distance_m, 1)
        recorded_at = _format_time(shot.recorded_at, golf_round)
        shot_cells = [shot.club, distance_m, shot.lat, shot.lng, recorded_at, shot.source]
        yield [*round_cells, shot.hole, shot.seq, *shot_cells]


def escape_cell(cell: Cell) -> Cell:
    """Prefix text that a spreadsheet would run as a formula, in full-width characters too."""
    if not isinstance(cell, str):
        return cell
    is_formula = unicodedata.normalize("NFKC", cell).lstrip().startswith(FORMULA_PREFIXES)
    return f"'{cell}" if is_formula else cell


def _write_csv(columns: list[str], rows: Iterable[list[Cell]]) -> str:
    output = io.StringIO()
    # Quoting all text keeps a semicolon from starting a new cell where it is the list separator.
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(columns)
    writer.writerows([escape_cell(cell) for cell in row] for row in rows)
    return BYTE_ORDER_MARK + output.getvalue()
