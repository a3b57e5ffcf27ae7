import io

import av
import numpy as np
import pytest
from scipy import ndimage

from pinward.assets.service import attach_orthophoto
from pinward.courses.service import WITH_GEOMETRY, load_course
from pinward.rendering.video.cards import SCORECARD_FRAME_COUNT
from pinward.rendering.video.fonts import Fonts
from pinward.rendering.video.storyboard import CardHole
from pinward.rendering.video.texts import TEXTS, format_length
from pinward.videos.jobs import render_queued_videos
from tests.support.rasters import write_geotiff

MARK_OFFSETS_M = (0, 200)
BETWEEN_OVERLAYS = slice(200, 1070)


def compute_discs_at_marks(east_m, north_m):
    """A dark photo with a blue disc around each mark."""
    is_disc = np.any([np.hypot(east_m, north_m - offset_m) < 11 for offset_m in MARK_OFFSETS_M], 0)
    return np.where(is_disc[..., None], [0, 0, 255], [20, 60, 20]).astype(np.uint8)


def locate_blobs(mask, min_area):
    labels, count = ndimage.label(mask)
    indexes = [index for index in range(1, count + 1) if (labels == index).sum() >= min_area]
    slices = ndimage.find_objects(labels)
    return np.array(
        [[(axis.start + axis.stop) / 2 for axis in slices[index - 1]] for index in indexes]
    )


@pytest.fixture
def export_video(runtime, phone, request_video):
    def run_export():
        video_id = request_video().json()["id"]
        render_queued_videos(runtime)
        return phone.get(f"/videos/{video_id}/file").content

    return run_export


def test_the_file_is_a_portrait_h264_mp4_that_starts_before_it_is_downloaded(export_video):
    content = export_video()

    stream = av.open(io.BytesIO(content)).streams.video[0]
    video_format = (stream.name, stream.pix_fmt, stream.width, stream.height, stream.average_rate)
    assert video_format == ("h264", "yuv420p", 720, 1280, 30)
    assert content.index(b"moov") < content.index(b"mdat")


def test_markers_are_drawn_on_the_ground_where_shots_were_marked(
    export_video, storage, course, tmp_path
):
    path = tmp_path / "photo.tif"
    write_geotiff(path, compute_discs_at_marks, bounds_m=(-250, -100, 250, 420), cell_size=0.5)
    with storage.open_transaction() as transaction:
        attach_orthophoto(transaction, load_course(transaction, course.id, *WITH_GEOMETRY), path)

    container = av.open(io.BytesIO(export_video()))

    overview_index = container.streams.video[0].frames - SCORECARD_FRAME_COUNT - 1
    frame = next(frame for index, frame in enumerate(container.decode()) if index == overview_index)
    pixels = frame.to_ndarray(format="rgb24")[BETWEEN_OVERLAYS].astype(int)
    discs = ndimage.binary_closing(pixels[..., 2] - pixels[..., 0] > 100, iterations=10)
    markers = ndimage.binary_opening(pixels.min(axis=-1) > 200, iterations=4)
    assert len(locate_blobs(markers, 50)) == len(MARK_OFFSETS_M)
    assert locate_blobs(markers, 50) == pytest.approx(locate_blobs(discs, 1000), abs=3)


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
