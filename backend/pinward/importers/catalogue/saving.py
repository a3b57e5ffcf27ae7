"""Stores a catalogue: adds the new courses, and fills in what stored courses lack."""

import hashlib
import re
from collections import defaultdict
from dataclasses import dataclass, field
from typing import Any

from sqlalchemy import insert, select

from pinward.courses.models import Course
from pinward.courses.saving import derive_id
from pinward.geo.schemas import Position
from pinward.importers.catalogue.entries import Catalogue, CatalogueEntry, SkippedRow
from pinward.importers.identity import are_near, build_name_key, build_region_key
from pinward.importers.locations import derive_time_zone, parse_time_zone
from pinward.importers.maps.course_tags import OSM_ATTRIBUTION, OSM_SOURCE, build_source_key
from pinward.search.revisions import invalidate_search_index
from pinward.storage import Transaction

CATALOGUE_SOURCE = "Catalogue"

# The lengths are those of the columns.
_WEBSITE = re.compile(r"https?://\S{1,490}")
_PHONE = re.compile(r"\+?[\d(][\d ().-]{4,37}")


@dataclass(frozen=True)
class CatalogueOptions:
    attribution: str | None = None
    time_zone: str | None = None
    should_publish: bool = False


@dataclass
class CatalogueResult:
    added_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    # Rows without coordinates that match no stored course.
    unplaced: list[SkippedRow] = field(default_factory=list)


class _StoredCourses:
    def __init__(self, transaction: Transaction, country: str) -> None:
        self._by_id: dict[str, Course] = {}
        self._by_name: defaultdict[str, list[Course]] = defaultdict(list)
        for course in transaction.session.scalars(select(Course).where(Course.country == country)):
            self._by_id[course.id] = self._by_id[derive_id(course.source_key)] = course
            for key in {build_name_key(name) for name in [course.name, *course.alternate_names]}:
                self._by_name[key].append(course)

    def find_course(self, entry: CatalogueEntry, source_key: str | None) -> Course | None:
        if source_key and (course := self._by_id.get(derive_id(source_key))):
            return course
        keys = dict.fromkeys(map(build_name_key, [entry.name, *entry.alternate_names]))
        namesakes = list(dict.fromkeys(c for key in keys for c in self._by_name.get(key, [])))
        if location := entry.location:
            nearby = (c for c in namesakes if are_near(Position(lat=c.lat, lng=c.lng), location))
            return next(nearby, None)
        region_key = build_region_key(entry.region)
        matches = [
            course
            for course in namesakes
            if not region_key or build_region_key(course.region) in ("", region_key)
        ]
        return matches[0] if len(matches) == 1 else None


def save_catalogue(
    transaction: Transaction, catalogue: Catalogue, options: CatalogueOptions
) -> CatalogueResult:
    """A stored value is never replaced, because staff may have corrected it."""
    time_zone = options.time_zone and parse_time_zone(options.time_zone)
    stored = _StoredCourses(transaction, catalogue.country)
    result = CatalogueResult()
    new_rows: dict[str, dict[str, Any]] = {}
    for entry in catalogue.entries:
        source_key = entry.location and _build_source_key(entry, entry.location)
        if course := stored.find_course(entry, source_key):
            if _complete_course(course, entry, options):
                course.version += 1
                course.updated_at = transaction.now
                result.updated_count += 1
            else:
                result.unchanged_count += 1
        elif entry.location and source_key:
            new_rows[source_key] = _list_details(entry) | {
                "id": derive_id(source_key),
                "name": entry.name,
                "alternate_names": entry.alternate_names,
                "country": catalogue.country,
                "time_zone": time_zone or derive_time_zone(entry.location, catalogue.country),
                "lat": entry.location.lat,
                "lng": entry.location.lng,
                "is_published": options.should_publish,
                "updated_at": transaction.now,
                "source": OSM_SOURCE if entry.osm_id else CATALOGUE_SOURCE,
                "source_key": source_key,
                "attribution": OSM_ATTRIBUTION if entry.osm_id else options.attribution or "",
            }
        else:
            reason = f"'{entry.name}' has no coordinates and matches no stored course"
            result.unplaced.append(SkippedRow(entry.row, reason))

    result.added_count = len(new_rows)
    if new_rows:
        # Rendered nulls keep every row in one batch.
        statement = insert(Course).execution_options(render_nulls=True)
        transaction.session.execute(statement, list(new_rows.values()))
    if new_rows or result.updated_count:
        invalidate_search_index(transaction)
    return result


def _build_source_key(entry: CatalogueEntry, location: Position) -> str:
    if entry.osm_id:
        return build_source_key(entry.osm_id, location)
    digest = hashlib.sha256(build_name_key(entry.name).encode()).hexdigest()[:16]
    return f"catalogue:{location.lat:.3f},{location.lng:.3f}:{digest}"


def _list_details(entry: CatalogueEntry) -> dict[str, Any]:
    website = f"https://{entry.website}" if entry.website.startswith("www.") else entry.website
    phone = entry.phone.split(";")[0].strip()
    return {
        "region": entry.region,
        "hole_count": entry.hole_count,
        "booking_url": website if _WEBSITE.fullmatch(website) else None,
        "booking_phone": phone if _PHONE.fullmatch(phone) else None,
    }


def _complete_course(course: Course, entry: CatalogueEntry, options: CatalogueOptions) -> bool:
    """Fill in the empty values of `course`, and return whether there were any."""
    changes = {
        name: value
        for name, value in _list_details(entry).items()
        if value and not getattr(course, name)
    }
    known_names = [course.name, *course.alternate_names]
    names = dict.fromkeys([entry.name, *entry.alternate_names])
    if new_names := [name for name in names if name not in known_names]:
        changes["alternate_names"] = course.alternate_names + new_names
    # A draft with holes is staff's work in progress.
    if options.should_publish and not course.is_published and not course.has_gps_maps:
        changes["is_published"] = True
    for name, value in changes.items():
        setattr(course, name, value)
    return bool(changes)
