import pytest

from tests.support.factories import PARS
from tests.support.rounds import Device


@pytest.fixture
def phone(client, golfer):
    return Device(client, golfer)


@pytest.fixture
def play_round(phone, course, clock):
    """Score the first `hole_count` holes `over_par` each, with two putts, and return the id."""

    def play_holes(hole_count=18, over_par=1, is_finished=True, first_hole_strokes=None, **start):
        clock.advance(minutes=1)
        round_id = phone.start_round(course, **start)
        strokes = [par + over_par for par in PARS * 2]
        strokes[0] = first_hole_strokes or strokes[0]
        scores = [
            {
                "playerId": phone.user.id,
                "hole": index + 1,
                "strokes": strokes[index],
                "putts": 2,
                "penalties": 0,
                "fairwayHit": "na",
                "missDirection": None,
            }
            for index in range(hole_count)
        ]
        phone.send("PUT", f"/rounds/{round_id}/scores", scores=scores).raise_for_status()
        if is_finished:
            phone.finish_round(round_id)
        return round_id

    return play_holes
