"""Reads a list of courses from CSV, or from any map file format."""

import re
from collections import defaultdict
from collections.abc import Callable, Sequence
from functools import partial

from pinward.geo.rasters.reference_systems import ReferenceSystem, load_reference_system
from pinward.importers.catalogue.columns import build_column_names
from pinward.importers.catalogue.entries import Catalogue, CatalogueEntry, SkippedRow
from pinward.importers.catalogue.rows import (
    OutsideCountryError,
    RowError,
    convert_feature,
    convert_row,
)
from pinward.importers.csv_tables import read_table
from pinward.importers.encodings import list_legacy_encodings
from pinward.importers.errors import ImportFileError
from pinward.importers.identity import are_near, build_name_key, build_region_key
from pinward.importers.limits import check_row_count
from pinward.importers.locations import parse_country
from pinward.importers.maps.reader import is_map_file, read_map_file

# Rows with one name are compared pairwise; more than this many cannot be one club.
MAX_COMPARED_ENTRY_COUNT = 50

RowConverters = dict[int, Callable[[], CatalogueEntry]]


def read_catalogue(
    content: bytes,
    country: str,
    crs: str | None = None,
    column_mappings: Sequence[str] = (),
    encoding: str | None = None,
) -> Catalogue:
    country = parse_country(country)
    converters: RowConverters
    if is_map_file(content):
        features = read_map_file(content).features
        check_row_count(len(features))
        converters = {
            number: partial(convert_feature, feature, number, country)
            for number, feature in enumerate(features, start=1)
        }
    else:
        system = _load_system(crs) if crs else None
        encodings = [encoding] if encoding else list_legacy_encodings(country)
        rows = read_table(content, *build_column_names(column_mappings), encodings)
        converters = {row.number: partial(convert_row, row, country, system) for row in rows}
    if not converters:
        raise ImportFileError("The file lists no courses.")

    entries, skipped = _convert_rows(converters)
    entries, merged = _merge_duplicates(entries)
    return Catalogue(country, entries, sorted(skipped + merged, key=lambda item: item.row))


def _load_system(crs: str) -> ReferenceSystem:
    match = re.fullmatch(r"(?:EPSG:)?(\d{4,6})", crs.strip(), re.IGNORECASE)
    if match is None:
        raise ImportFileError(f"--crs '{crs}' is not an EPSG code such as EPSG:5174.")
    return load_reference_system(int(match[1]))


def _convert_rows(converters: RowConverters) -> tuple[list[CatalogueEntry], list[SkippedRow]]:
    entries, skipped, outside = [], [], []
    for number, convert in converters.items():
        try:
            entries.append(convert())
        except OutsideCountryError as error:
            outside.append(SkippedRow(number, str(error)))
        except RowError as error:
            skipped.append(SkippedRow(number, str(error)))
    # A few such rows are typing errors. Many mean that the other positions are wrong too.
    if outside and len(outside) >= sum(entry.location is not None for entry in entries):
        raise ImportFileError(
            f"{len(outside)} row(s) have unusable coordinates. "
            f"Row {outside[0].row}: {outside[0].reason}."
        )
    return entries, skipped + outside


def _merge_duplicates(
    entries: list[CatalogueEntry],
) -> tuple[list[CatalogueEntry], list[SkippedRow]]:
    """Merge the rows of one club, such as its members' and public parts."""
    kept, merged = [], []
    by_name: defaultdict[str, list[CatalogueEntry]] = defaultdict(list)
    fingerprints = set()
    for entry in entries:
        same_name_entries = by_name[build_name_key(entry.name)]
        compared = same_name_entries[-MAX_COMPARED_ENTRY_COUNT:]
        first = next((other for other in compared if _are_same_club(other, entry)), None)
        if first is None:
            same_name_entries.append(entry)
            kept.append(entry)
        else:
            is_other_part = bool(entry.fingerprint) and entry.fingerprint not in fingerprints
            _merge_entry(first, entry, is_other_part)
            merged.append(SkippedRow(entry.row, f"merged '{entry.name}' into row {first.row}"))
        fingerprints.add(entry.fingerprint)
    return kept, merged


def _are_same_club(first: CatalogueEntry, second: CatalogueEntry) -> bool:
    if first.location and second.location:
        return are_near(first.location, second.location)
    return build_region_key(first.region) == build_region_key(second.region)


def _merge_entry(first: CatalogueEntry, second: CatalogueEntry, is_other_part: bool) -> None:
    if is_other_part and first.hole_count and second.hole_count:
        first.hole_count += second.hole_count
    first.hole_count = first.hole_count or second.hole_count
    first.location = first.location or second.location
    first.phone = first.phone or second.phone
    first.website = first.website or second.website
    names = dict.fromkeys([*first.alternate_names, second.name, *second.alternate_names])
    first.alternate_names = [name for name in names if name != first.name]
