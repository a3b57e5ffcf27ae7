"""Converts one CSV row or map feature to a catalogue entry."""

import re
import unicodedata

import numpy as np

from pinward.courses.countries import is_outside_country
from pinward.courses.plans import MAX_NAME_LENGTH
from pinward.courses.shapes import to_positions
from pinward.geo.rasters.reference_systems import ReferenceSystem
from pinward.geo.schemas import Position
from pinward.importers.catalogue.entries import CatalogueEntry
from pinward.importers.catalogue.exclusions import find_exclusion_reason
from pinward.importers.csv_tables import TableRow, parse_number
from pinward.importers.maps.course_tags import read_alternate_names, read_name, read_region
from pinward.importers.maps.features import MapFeature, Tags

MAX_HOLES_PER_COURSE = 250

_OSM_ID = re.compile(r"(?:osm\W)?(node|way|relation)\W(\d{1,18})")
_HOLE_COUNT = re.compile(r"(\d{1,3})(?:[.,]0+)?[\s_-]*(?:holes?|h|홀|ホール)?", re.IGNORECASE)
# Korean and Japanese addresses start with the province or prefecture.
_ADDRESS_REGION = re.compile(r"[가-힣]+[도시](?= )|東京都|北海道|京都府|大阪府|\w{2,3}県")
_TOTAL_ROW_NAME = re.compile(r"(grand |sub)?total:?|sum|(합|총|소) ?계|계|合計", re.IGNORECASE)


class RowError(Exception):
    """The row is skipped. The message is the reason."""


class OutsideCountryError(RowError):
    pass


def convert_row(row: TableRow, country: str, system: ReferenceSystem | None) -> CatalogueEntry:
    values = row.values
    _check_name(values["name"], {}, values["status"], values["licence"])
    osm_id = _OSM_ID.fullmatch(values["id"])
    address_region = _ADDRESS_REGION.match(values["address"])
    alternate_names = [name.strip() for name in values["alternate_name"].split(";")]
    return CatalogueEntry(
        row=row.number,
        name=values["name"],
        alternate_names=[name[:MAX_NAME_LENGTH] for name in alternate_names if name],
        region=values["region"][:MAX_NAME_LENGTH] or (address_region[0] if address_region else ""),
        hole_count=_read_hole_count(values["hole_count"]),
        location=_read_location(values, country, system),
        phone=values["phone"],
        website=values["website"],
        osm_id=f"{osm_id[1]}/{osm_id[2]}" if osm_id else None,
        fingerprint=row.cells,
    )


def convert_feature(feature: MapFeature, number: int, country: str) -> CatalogueEntry:
    tags, name = feature.tags, read_name(feature.tags)
    if tags.get("leisure", "golf_course") != "golf_course" or tags.get("golf") == "hole":
        raise RowError(f"{feature.id} is not tagged leisure=golf_course")
    _check_name(name, tags)
    centre = None if feature.shape.is_empty else feature.shape.centroid
    hole_counts = [tags.get(key, "") for key in ("golf:course", "golf:holes", "holes")]
    return CatalogueEntry(
        row=number,
        name=name,
        alternate_names=read_alternate_names(tags, name),
        region=read_region(tags)[:MAX_NAME_LENGTH],
        hole_count=next(filter(None, map(_parse_hole_count, hole_counts)), None),
        location=None if centre is None else _build_location(centre.x, centre.y, country),
        phone=tags.get("phone", tags.get("contact:phone", "")),
        website=tags.get("website", tags.get("contact:website", "")),
        osm_id=feature.id if _OSM_ID.fullmatch(feature.id) else None,
    )


def _check_name(name: str, tags: Tags, status: str = "", licence: str = "") -> None:
    if not any(character.isalnum() for character in name):
        raise RowError("no name")
    if len(name) > MAX_NAME_LENGTH:
        raise RowError(f"the name has more than {MAX_NAME_LENGTH} characters")
    if _TOTAL_ROW_NAME.fullmatch(name):
        raise RowError(f"'{name}' is a row of totals")
    if reason := find_exclusion_reason(name, tags, status, licence):
        raise RowError(reason)


def _parse_hole_count(text: str) -> int | None:
    match = _HOLE_COUNT.fullmatch(unicodedata.normalize("NFKC", text).lstrip("'+"))
    return int(match[1]) if match and int(match[1]) <= MAX_HOLES_PER_COURSE else None


def _read_hole_count(text: str) -> int | None:
    hole_count = _parse_hole_count(text)
    if text and hole_count is None:
        raise RowError(
            f"the hole count '{text}' is not a whole number up to {MAX_HOLES_PER_COURSE}"
        )
    return hole_count or None


def _read_location(
    values: dict[str, str], country: str, system: ReferenceSystem | None
) -> Position | None:
    pairs = [(values["lng"], values["lat"]), (values["x"], values["y"])]
    texts = next(filter(any, reversed(pairs) if system else pairs), None)
    if texts is None:
        return None
    x, y = map(parse_number, texts)
    if x is None or y is None:
        raise RowError(f"the coordinates '{texts[0]}', '{texts[1]}' are not two numbers")
    # Registers write zeros for an unknown position.
    if x == y == 0:
        return None
    if system:
        x, y = system.unproject_coordinates(np.array([x, y])).tolist()
    return _build_location(x, y, country)


def _build_location(lng: float, lat: float, country: str) -> Position:
    location = to_positions([(lng, lat)])[0] if abs(lng) <= 180 and abs(lat) <= 90 else None
    if location is None or is_outside_country(location, country):
        raise OutsideCountryError(
            f"latitude {lat:.4f}, longitude {lng:.4f} is outside {country}; check --country and "
            "the order of the columns, or name the file's coordinate system with --crs"
        )
    return location
