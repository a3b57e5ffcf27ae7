import pytest

from pinward.videos import jobs
from tests.support.rounds import Device


@pytest.fixture
def phone(client, golfer):
    return Device(client, golfer)


@pytest.fixture
def mark_shots(phone, clock):
    """Mark shots a minute apart, at distances north of the first hole's back tee."""

    def run_mark(round_id, north_offsets_m, **overrides):
        for north_m in north_offsets_m:
            clock.advance(minutes=1)
            phone.save_shot(round_id, phone.build_shot(north_m, **overrides))

    return run_mark


@pytest.fixture
def round_id(phone, course, mark_shots):
    round_id = phone.start_round(course)
    mark_shots(round_id, [0, 200])
    return round_id


@pytest.fixture
def request_video(client, golfer, round_id):
    def run_request(user=golfer, **overrides):
        body = {"hole": None, "unit": "metres", "locale": "en"} | overrides
        return client.post(f"/rounds/{round_id}/videos", json=body, headers=user.headers)

    return run_request


@pytest.fixture
def fake_renderer(monkeypatch):
    """Replace drawing and encoding. A test sets `during_render` to act in the middle of a job."""

    class FakeRenderer:
        def during_render(self):
            pass

        def render_video(self, storyboard, fonts, find_image, path, report_progress):
            path.write_bytes(b"video")
            report_progress(0.5)
            self.during_render()
            report_progress(0.9)

    renderer = FakeRenderer()
    monkeypatch.setattr(jobs, "render_video", renderer.render_video)
    monkeypatch.setattr(jobs, "ensure_asset", lambda media, url, render: None)
    return renderer
