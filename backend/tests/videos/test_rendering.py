import numpy as np
import pytest
from scipy import ndimage

from pinward.assets.service import attach_orthophoto
from pinward.courses.service import WITH_GEOMETRY, load_course
from pinward.rendering.video.fonts import Fonts
from pinward.rendering.video.storyboard import CardHole
from pinward.rendering.video.texts import TEXTS, format_length
from pinward.videos.jobs import render_queued_videos
from tests.support.rasters import write_geotiff
from tests.support.videos import decode_overview, describe_format, locate_markers, locate_regions

MARK_OFFSETS_M = (0, 200)


def compute_discs_at_marks(east_m, north_m):
    """A dark photo with a blue disc around each mark."""
    is_disc = np.any([np.hypot(east_m, north_m - offset_m) < 11 for offset_m in MARK_OFFSETS_M], 0)
    return np.where(is_disc[..., None], [0, 0, 255], [20, 60, 20]).astype(np.uint8)


@pytest.fixture
def export_video(runtime, phone, request_video, tmp_path):
    def run_export():
        video_id = request_video().json()["id"]
        render_queued_videos(runtime)
        path = tmp_path / "video.mp4"
        path.write_bytes(phone.get(f"/videos/{video_id}/file").content)
        return path

    return run_export


def test_the_file_is_a_portrait_h264_mp4_that_plays_while_downloading(export_video):
    assert describe_format(export_video()) == {
        "codec": "h264",
        "pixelFormat": "yuv420p",
        "size": [720, 1280],
        "frameRate": 30,
        "isFastStart": True,
    }


def test_markers_are_drawn_on_the_ground_where_shots_were_marked(
    export_video, storage, course, tmp_path
):
    path = tmp_path / "photo.tif"
    write_geotiff(path, compute_discs_at_marks, bounds_m=(-250, -100, 250, 420), cell_size=0.5)
    with storage.open_transaction() as transaction:
        attach_orthophoto(transaction, load_course(transaction, course.id, *WITH_GEOMETRY), path)

    pixels = decode_overview(export_video())

    discs = locate_regions(
        ndimage.binary_closing(pixels[..., 2] - pixels[..., 0] > 100, iterations=12)
    )
    assert len(discs) == len(MARK_OFFSETS_M)
    assert locate_markers(pixels) == [pytest.approx(disc, abs=3) for disc in discs]


@pytest.mark.parametrize(
    "name", ["파인레이크 CC", "東京ゴルフ倶楽部", "สนามกอล์ฟน้ำพุร้อน", "Sân gôn Đà Nẵng"]
)
def test_every_character_of_a_course_name_has_a_font(settings, name):
    runs = Fonts(settings.font_directory).split_runs(name, "numeral", 40)

    assert "".join(text for text, _ in runs) == name


def test_a_character_without_a_font_is_left_out(settings):
    runs = Fonts(settings.font_directory).split_runs("Mina🦩", "text", 40)

    assert [text for text, _ in runs] == ["Mina"]


def test_a_missing_font_is_named(tmp_path):
    with pytest.raises(FileNotFoundError, match=r"FONT_DIRECTORY .* lacks fraunces"):
        Fonts(tmp_path)


@pytest.mark.parametrize(("unit", "expected"), [("metres", "213 m"), ("yards", "232 yd")])
def test_a_distance_is_converted_and_then_rounded(unit, expected):
    assert format_length(212.5, unit) == expected


@pytest.mark.parametrize(("strokes", "expected"), [(1, "HOLE IN ONE"), (3, "BIRDIE"), (9, "+5")])
def test_a_score_on_a_par_four_has_its_name(strokes, expected):
    hole = CardHole(number=1, par=4, strokes=strokes)

    assert TEXTS["en"].format_score_name(hole, strokes) == expected
