"""Decodes an exported video. As a script, it prints what the acceptance test checks."""

import json
import sys
from pathlib import Path

import av
from scipy import ndimage

from pinward.rendering.video.cards import SCORECARD_FRAME_COUNT


def describe_format(path):
    content = path.read_bytes()
    with av.open(path) as container:
        stream = container.streams.video[0]
        return {
            "codec": stream.name,
            "pixelFormat": stream.pix_fmt,
            "size": [stream.width, stream.height],
            "frameRate": float(stream.average_rate),
            "isFastStart": content.index(b"moov") < content.index(b"mdat"),
        }


def decode_overview(path):
    """Return the RGB pixels of the last hole's final frame, which shows all of its shots."""
    with av.open(path) as container:
        overview_index = container.streams.video[0].frames - SCORECARD_FRAME_COUNT - 1
        frames = [
            frame for index, frame in enumerate(container.decode()) if index == overview_index
        ]
    return frames[0].to_ndarray(format="rgb24").astype(int)


def locate_regions(mask):
    """Return [x, y] of each region that is more than 6 pixels across, from the bottom up."""
    labels, _ = ndimage.label(ndimage.binary_opening(mask, iterations=3))
    return [
        [(columns.start + columns.stop) / 2, (rows.start + rows.stop) / 2]
        for rows, columns in reversed(ndimage.find_objects(labels))
    ]


def locate_markers(pixels):
    return locate_regions(pixels.mean(axis=-1) > 238)


if __name__ == "__main__":
    video_path = Path(sys.argv[1])
    markers = locate_markers(decode_overview(video_path))
    print(json.dumps({"format": describe_format(video_path), "markers": markers}))
