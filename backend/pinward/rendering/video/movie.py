"""Joins the scenes of a storyboard and encodes them as an MP4 that phones and messengers play."""

from collections import deque
from collections.abc import Callable, Iterable, Iterator
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import contextmanager
from functools import partial
from pathlib import Path

import av
import numpy as np
from av.video.reformatter import ColorRange, Colorspace
from PIL import Image

from pinward.rendering.video import cards
from pinward.rendering.video.camera import Camera, FindImage
from pinward.rendering.video.fonts import Fonts
from pinward.rendering.video.graphic import FRAME_HEIGHT, FRAME_RATE, FRAME_WIDTH, DrawFrame, ease
from pinward.rendering.video.hole_scene import HoleScene, count_hole_frames
from pinward.rendering.video.overlays import Overlays
from pinward.rendering.video.storyboard import Storyboard

DISSOLVE_FRAME_COUNT = 8
DRAWING_THREAD_COUNT = 2
# Keeps the encoder busy while the next hole's images load. A frame takes 1.4 MB.
MAX_PENDING_FRAME_COUNT = 20
# The bit rate limit keeps 18 holes under the 100 MB that messengers accept.
ENCODER_OPTIONS = {
    "preset": "veryfast",
    "crf": "23",
    "maxrate": "3M",
    "bufsize": "6M",
    # Each thread and each frame of look-ahead holds several frames in memory.
    "threads": "2",
    "rc-lookahead": "3",
    "bf": "2",
    "x264-params": "sync-lookahead=0:colorprim=bt709:transfer=bt709:colormatrix=bt709",
}


@contextmanager
def open_video_encoder(path: Path) -> Iterator[Callable[[av.VideoFrame], None]]:
    """Yield a function that appends a frame. Leaving the block flushes the encoder."""
    with av.open(str(path), "w", "mp4", options={"movflags": "+faststart"}) as container:
        stream = container.add_stream("libx264", FRAME_RATE, ENCODER_OPTIONS)
        stream.width, stream.height, stream.pix_fmt = FRAME_WIDTH, FRAME_HEIGHT, "yuv420p"
        # Frame threads encode while the next frame is drawn; the default slice threads block.
        stream.thread_type = "FRAME"
        yield lambda frame: container.mux(stream.encode(frame))
        container.mux(stream.encode(None))


def render_video(
    storyboard: Storyboard,
    fonts: Fonts,
    find_image: FindImage,
    path: Path,
    report_progress: Callable[[float], None],
) -> None:
    """Write the video to `path`. An exception from `report_progress` stops the rendering."""
    hole_frame_count = sum(count_hole_frames(hole) for hole in storyboard.holes)
    frame_count = cards.TITLE_FRAME_COUNT + hole_frame_count + cards.SCORECARD_FRAME_COUNT
    encodings: deque[Future[None]] = deque()
    with (
        open_video_encoder(path) as encode_frame,
        ThreadPoolExecutor(DRAWING_THREAD_COUNT) as drawing_pool,
        ThreadPoolExecutor(1) as encoding_pool,
    ):
        previous_draw_frame = None
        for index, draw_frame in enumerate(plan_frames(storyboard, fonts, find_image)):
            if index % FRAME_RATE == 0:
                report_progress(index / frame_count)
            if draw_frame is not previous_draw_frame:
                drawing = drawing_pool.submit(_build_video_frame, draw_frame)
                previous_draw_frame = draw_frame
            encodings.append(encoding_pool.submit(_encode_drawing, encode_frame, drawing, index))
            if len(encodings) > MAX_PENDING_FRAME_COUNT:
                encodings.popleft().result()
        for encoding in encodings:
            encoding.result()


def plan_frames(storyboard: Storyboard, fonts: Fonts, find_image: FindImage) -> Iterator[DrawFrame]:
    """A scene dissolves in from the last frame of the one before."""
    previous = None
    for scene in _iterate_scenes(storyboard, fonts, find_image):
        for index, draw_frame in enumerate(scene, start=1):
            if previous is not None and index < DISSOLVE_FRAME_COUNT:
                yield partial(_blend_frames, previous, draw_frame, index / DISSOLVE_FRAME_COUNT)
            else:
                yield draw_frame
        previous = draw_frame()


def _blend_frames(previous: Image.Image, draw_frame: DrawFrame, progress: float) -> Image.Image:
    return Image.blend(previous, draw_frame(), ease(progress))


def _build_video_frame(draw_frame: DrawFrame) -> av.VideoFrame:
    return av.VideoFrame.from_numpy_buffer(np.asarray(draw_frame()), "rgb24").reformat(
        format="yuv420p",
        dst_colorspace=Colorspace.ITU709,
        dst_color_range=ColorRange.MPEG,
        threads=1,
    )


def _encode_drawing(
    encode_frame: Callable[[av.VideoFrame], None], drawing: Future[av.VideoFrame], index: int
) -> None:
    frame = drawing.result()
    frame.pts = index
    encode_frame(frame)


def _iterate_scenes(
    storyboard: Storyboard, fonts: Fonts, find_image: FindImage
) -> Iterator[Iterable[DrawFrame]]:
    overlays = Overlays(storyboard, fonts)
    for hole in storyboard.holes:
        camera = Camera(hole, find_image)
        if hole is storyboard.holes[0]:
            yield cards.plan_title_frames(storyboard, fonts, camera)
        yield HoleScene(hole, overlays, camera).plan_frames()
        if hole is storyboard.holes[-1]:
            yield cards.plan_scorecard_frames(storyboard, fonts, camera)
        # Frees this hole's images before the next hole's are loaded.
        del camera
