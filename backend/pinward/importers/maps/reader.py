"""Recognises a map file's format from its content and reads it."""

import codecs
import json
from typing import Any

import numpy as np
import shapely
from defusedxml import ElementTree
from shapely.errors import ShapelyError

from pinward.importers.errors import ImportFileError
from pinward.importers.limits import check_file_size
from pinward.importers.maps.features import MapFile
from pinward.importers.maps.geojson import read_geojson
from pinward.importers.maps.osm import convert_xml_elements, read_osm_elements

_UNKNOWN_FORMAT = "The file is not OSM XML, Overpass JSON or GeoJSON."
_LEADING_BYTES = codecs.BOM_UTF8 + codecs.BOM_UTF16 + b"\0 \t\r\n"
_MALFORMED_CONTENT_ERRORS = (AttributeError, LookupError, TypeError, ValueError, ShapelyError)


def is_map_file(content: bytes) -> bool:
    return content.lstrip(_LEADING_BYTES).startswith((b"<", b"{"))


def read_map_file(content: bytes) -> MapFile:
    check_file_size(len(content))
    if not is_map_file(content):
        raise ImportFileError(_UNKNOWN_FORMAT)
    try:
        is_xml = content.lstrip(_LEADING_BYTES).startswith(b"<")
        map_file = _read_xml(content) if is_xml else _read_json(json.loads(content))
    except UnicodeDecodeError as error:
        raise ImportFileError("The file is not UTF-8 text. Export it as UTF-8.") from error
    except KeyError as error:
        raise ImportFileError(f"An element of the file has no {error} field.") from error
    except (ElementTree.ParseError, RecursionError, *_MALFORMED_CONTENT_ERRORS) as error:
        raise ImportFileError(f"The file is malformed: {error}") from error
    _check_coordinates(map_file)
    return map_file


def _read_xml(content: bytes) -> MapFile:
    root = ElementTree.fromstring(content)
    if root.tag != "osm":
        raise ImportFileError(_UNKNOWN_FORMAT)
    _check_overpass_remark(root.findtext("remark", ""))
    return read_osm_elements(convert_xml_elements(root))


def _read_json(root: dict[str, Any]) -> MapFile:
    if "elements" in root:
        _check_overpass_remark(root.get("remark", ""))
        return read_osm_elements(root["elements"])
    if root.get("type") in ("FeatureCollection", "Feature"):
        return read_geojson(root)
    raise ImportFileError(_UNKNOWN_FORMAT)


def _check_overpass_remark(remark: str) -> None:
    """Overpass answers a query that timed out with partial data and a remark."""
    if "runtime error" in remark:
        raise ImportFileError(f"The Overpass response is incomplete: {remark.strip()}")


def _check_coordinates(map_file: MapFile) -> None:
    shapes = [feature.shape for feature in map_file.features]
    coordinates, indexes = shapely.get_coordinates(shapes, return_index=True)
    invalid = np.flatnonzero(~(np.abs(coordinates) <= (180, 90)).all(axis=1))
    if invalid.size:
        lng, lat = coordinates[invalid[0]]
        raise ImportFileError(
            f"{map_file.features[indexes[invalid[0]]].id} has the coordinates [{lng}, {lat}]. "
            "Export the file in WGS 84 (EPSG:4326), with longitude before latitude."
        )
