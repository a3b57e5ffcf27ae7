"""Writes the files that the staff tool's tests upload into the directory given as an argument."""

import sys
from pathlib import Path

from PIL import Image

from tests.support import maps, rasters

directory = Path(sys.argv[1])
directory.mkdir(parents=True, exist_ok=True)
rasters.write_geotiff(directory / "terrain.tif", rasters.compute_north_rise)
rasters.write_geotiff(directory / "orthophoto.tif", rasters.compute_red_disc, cell_size=1)
Image.new("RGB", (640, 360), "darkgreen").save(directory / "photo.png")
features = [maps.build_outline(), *maps.build_holes(range(1, 9)), *maps.build_hole(9, par="")]
(directory / "alder.geojson").write_bytes(maps.encode_geojson(features))
