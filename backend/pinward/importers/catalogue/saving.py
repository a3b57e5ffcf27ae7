"""Stores a catalogue: adds the new courses, and fills in what stored courses lack."""

import hashlib
import re
from collections import defaultdict
from dataclasses import dataclass
from typing import Any

from sqlalchemy import insert, select

from pinward.courses.models import Course
from pinward.courses.saving import derive_id
from pinward.importers.attribution import merge_attributions
from pinward.importers.catalogue.entries import Catalogue, CatalogueEntry
from pinward.importers.identity import (
    are_near,
    build_name_key,
    build_region_key,
    can_be_same_region,
)
from pinward.importers.locations import derive_time_zone
from pinward.importers.maps.course_tags import OSM_ATTRIBUTION, OSM_SOURCE, build_osm_key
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
    # The added courses that are not published.
    draft_count: int = 0


class _StoredCourses:
    def __init__(self, transaction: Transaction, country: str) -> None:
        self._by_id: dict[str, Course] = {}
        self._by_name: defaultdict[str, list[Course]] = defaultdict(list)
        for course in transaction.session.scalars(select(Course).where(Course.country == country)):
            self._by_id[course.id] = self._by_id[derive_id(course.source_key)] = course
            for key in {build_name_key(name) for name in [course.name, *course.alternate_names]}:
                self._by_name[key].append(course)

    def find_course(self, entry: CatalogueEntry, source_key: str) -> Course | None:
        if course := self._by_id.get(derive_id(source_key)):
            return course
        keys = dict.fromkeys(map(build_name_key, [entry.name, *entry.alternate_names]))
        candidates = list(dict.fromkeys(c for key in keys for c in self._by_name.get(key, [])))
        if entry.location:
            for course in candidates:
                if course.has_location and are_near(course.location, entry.location):
                    return course
            candidates = [course for course in candidates if not course.has_location]
        matches = [c for c in candidates if can_be_same_region(c.region, entry.region)]
        return matches[0] if len(matches) == 1 else None


def save_catalogue(
    transaction: Transaction, catalogue: Catalogue, options: CatalogueOptions
) -> CatalogueResult:
    """A stored value is never replaced, because staff may have corrected it."""
    stored = _StoredCourses(transaction, catalogue.country)
    result = CatalogueResult()
    new_rows: dict[str, dict[str, Any]] = {}
    for entry in catalogue.entries:
        source_key = _build_source_key(entry, catalogue.country)
        course = stored.find_course(entry, source_key)
        if course is None:
            row = _build_row(entry, source_key, catalogue.country, options)
            new_rows[source_key] = row | {"updated_at": transaction.now}
        elif _complete_course(course, entry, options):
            course.version += 1
            course.updated_at = transaction.now
            result.updated_count += 1
        else:
            result.unchanged_count += 1

    result.added_count = len(new_rows)
    result.draft_count = sum(not row["is_published"] for row in new_rows.values())
    if new_rows:
        # Rendered nulls keep every row in one batch.
        statement = insert(Course).execution_options(render_nulls=True)
        transaction.session.execute(statement, list(new_rows.values()))
        invalidate_search_index(transaction.session)
    return result


def _build_source_key(entry: CatalogueEntry, country: str) -> str:
    if entry.osm_id:
        return build_osm_key(entry.osm_id)
    location = entry.location
    area = f"{location.lat:.3f},{location.lng:.3f}" if location else build_region_key(entry.region)
    digest = hashlib.sha256(f"{build_name_key(entry.name)}/{area}".encode()).hexdigest()
    return f"catalogue:{country}:{digest}"


def _build_row(
    entry: CatalogueEntry, source_key: str, country: str, options: CatalogueOptions
) -> dict[str, Any]:
    return _list_details(entry) | {
        "id": derive_id(source_key),
        "name": entry.name,
        "alternate_names": entry.alternate_names,
        "country": country,
        "time_zone": options.time_zone or derive_time_zone(entry.location, country),
        "is_published": options.should_publish and entry.location is not None,
        "source": OSM_SOURCE if entry.osm_id else CATALOGUE_SOURCE,
        "source_key": source_key,
        "attribution": _get_attribution(entry, options),
    }


def _get_attribution(entry: CatalogueEntry, options: CatalogueOptions) -> str:
    return OSM_ATTRIBUTION if entry.osm_id else options.attribution or ""


def _list_details(entry: CatalogueEntry) -> dict[str, Any]:
    website = f"https://{entry.website}" if entry.website.startswith("www.") else entry.website
    phone = entry.phone.split(";")[0].strip()
    return {
        "region": entry.region,
        "lat": entry.location and entry.location.lat,
        "lng": entry.location and entry.location.lng,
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
    if changes:
        attribution = _get_attribution(entry, options)
        changes["attribution"] = merge_attributions(course.attribution, attribution)
    # A draft with holes is staff's work in progress.
    can_publish = (course.has_location or entry.location) and not course.has_gps_maps
    if options.should_publish and can_publish and not course.is_published:
        changes["is_published"] = True
    for name, value in changes.items():
        setattr(course, name, value)
    return bool(changes)
