import pytest

from pinward.accounts.deletion import purge_deleted_accounts
from pinward.videos import jobs, service
from tests.support.rounds import join_round

pytestmark = pytest.mark.usefixtures("fake_renderer")


@pytest.fixture
def video_url(request_video):
    return f"/videos/{request_video().json()['id']}"


def list_video_files(runtime):
    return list(runtime.storage.media.get_path("videos").glob("*"))


def test_a_queued_video_has_no_file(phone, video_url):
    assert phone.get(video_url).json()["state"] == "queued"
    assert phone.get(f"{video_url}/file").status_code == 404


def test_the_worker_makes_the_file_available(phone, runtime, video_url):
    jobs.render_queued_videos(runtime)

    response = phone.get(f"{video_url}/file")
    assert (response.headers["Content-Type"], response.content) == ("video/mp4", b"video")


def test_progress_is_visible_during_rendering(phone, runtime, video_url, fake_renderer):
    statuses = []
    fake_renderer.during_render = lambda: statuses.append(phone.get(video_url).json())

    jobs.render_queued_videos(runtime)

    assert [(item["state"], item["progress"]) for item in statuses] == [("rendering", 0.5)]


def test_a_hole_without_shots_is_refused(request_video):
    assert request_video(hole=2).json()["code"] == "no_tracked_shots"


def test_an_unchanged_round_reuses_its_video(request_video, runtime):
    video_id = request_video().json()["id"]
    jobs.render_queued_videos(runtime)

    assert request_video().json() == {"id": video_id, "state": "ready", "progress": 1}


def test_a_lost_file_is_not_found(phone, runtime, video_url):
    jobs.render_queued_videos(runtime)
    list_video_files(runtime)[0].unlink()

    assert phone.get(f"{video_url}/file").json()["code"] == "video_not_found"


def test_a_video_whose_file_is_lost_is_rendered_again(request_video, runtime):
    request_video()
    jobs.render_queued_videos(runtime)
    list_video_files(runtime)[0].unlink()

    assert request_video().json()["state"] == "queued"


def test_an_edited_score_needs_a_new_video(request_video, phone, round_id):
    video_id = request_video().json()["id"]

    phone.save_score(round_id, 1, 5)

    assert request_video().json()["id"] != video_id


def test_a_partner_cannot_read_or_cancel_the_video(
    client, runtime, round_id, other_golfer, video_url
):
    join_round(runtime.storage, round_id, other_golfer)
    jobs.render_queued_videos(runtime)
    requests = [("GET", video_url), ("GET", f"{video_url}/file"), ("DELETE", video_url)]

    responses = [client.request(*item, headers=other_golfer.headers) for item in requests]

    assert {response.json()["code"] for response in responses} == {"video_not_found"}


def test_a_stranger_cannot_export_the_round(request_video, other_golfer):
    assert request_video(other_golfer).json()["code"] == "round_not_found"


def test_only_new_exports_count_toward_the_rate_limit(request_video, monkeypatch):
    monkeypatch.setattr(service, "MAX_EXPORTS_PER_HOUR", 1)

    responses = [request_video(), request_video(), request_video(unit="yards")]

    assert [response.status_code for response in responses] == [200, 200, 429]


def test_cancelling_stops_the_worker_and_leaves_no_file(
    client, golfer, runtime, video_url, fake_renderer
):
    fake_renderer.during_render = lambda: client.delete(video_url, headers=golfer.headers)

    jobs.render_queued_videos(runtime)

    assert list_video_files(runtime) == []


@pytest.mark.parametrize(("delay_seconds", "expected_state"), [(59, "rendering"), (60, "ready")])
def test_a_killed_workers_job_is_retried_when_its_lease_ends(
    phone, runtime, clock, video_url, delay_seconds, expected_state
):
    jobs.claim_export(runtime.storage)
    clock.advance(seconds=delay_seconds)

    jobs.render_queued_videos(runtime)

    assert phone.get(video_url).json()["state"] == expected_state


def test_a_job_that_kills_three_workers_fails(phone, runtime, clock, video_url):
    for _ in range(3):
        jobs.claim_export(runtime.storage)
        clock.advance(seconds=jobs.LEASE_DURATION.total_seconds())

    jobs.render_queued_videos(runtime)

    assert phone.get(video_url).json()["state"] == "failed"


def test_a_stalled_worker_does_not_complete_a_job_that_another_took(
    phone, runtime, clock, video_url, fake_renderer
):
    def take_over():
        clock.advance(seconds=jobs.LEASE_DURATION.total_seconds())
        jobs.claim_export(runtime.storage)

    fake_renderer.during_render = take_over

    jobs.render_queued_videos(runtime)

    assert phone.get(video_url).json()["state"] == "rendering"


def test_a_failed_export_can_be_requested_again(
    phone, runtime, request_video, video_url, fake_renderer
):
    fake_renderer.during_render = lambda: 1 / 0

    jobs.render_queued_videos(runtime)

    assert phone.get(video_url).json()["state"] == "failed"
    assert request_video().json()["state"] == "queued"


@pytest.mark.parametrize(("age_days", "expected_count"), [(6, 1), (7, 0)])
def test_a_file_expires_after_a_week(runtime, clock, video_url, age_days, expected_count):
    jobs.render_queued_videos(runtime)
    clock.advance(days=age_days)

    jobs.delete_obsolete_videos(runtime)

    assert len(list_video_files(runtime)) == expected_count


def test_deleting_the_round_deletes_the_file(phone, runtime, round_id, video_url):
    jobs.render_queued_videos(runtime)

    phone.delete_round(round_id)
    jobs.delete_obsolete_videos(runtime)

    assert list_video_files(runtime) == []


def test_deleting_the_account_deletes_the_file(client, golfer, runtime, video_url):
    jobs.render_queued_videos(runtime)

    client.delete("/me", headers=golfer.headers)
    purge_deleted_accounts(runtime)
    jobs.delete_obsolete_videos(runtime)

    assert list_video_files(runtime) == []
