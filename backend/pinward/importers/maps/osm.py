"""OpenStreetMap elements, from OSM XML or Overpass JSON (`out body`, `geom` or `center`)."""

from collections.abc import Iterable
from typing import Any
from xml.etree.ElementTree import Element as XmlElement

import shapely
from shapely.geometry.base import BaseGeometry

from pinward.importers.maps.features import (
    MapFeature,
    MapFile,
    convert_to_area,
    normalise_tags,
)

# An element in the form that Overpass JSON gives it.
Element = dict[str, Any]
Coordinate = tuple[float, float]

EMPTY_SHAPE = shapely.GeometryCollection()


def convert_xml_elements(root: XmlElement) -> list[Element]:
    return [
        _convert_xml_element(child)
        for child in root
        if child.tag in ("node", "way", "relation")
        and child.get("action") != "delete"
        and child.get("visible") != "false"
    ]


def _convert_xml_element(xml: XmlElement) -> Element:
    nodes = xml.findall("nd")
    centre = xml.find("center")
    return {
        "type": xml.tag,
        **xml.attrib,
        "tags": {tag.attrib["k"]: tag.attrib["v"] for tag in xml.findall("tag")},
        "nodes": [node.get("ref") for node in nodes],
        "geometry": [node.attrib for node in nodes if "lat" in node.attrib],
        "members": [_convert_xml_element(member) for member in xml.findall("member")],
        "center": None if centre is None else centre.attrib,
    }


def read_osm_elements(elements: list[Element]) -> MapFile:
    shapes = _ShapeBuilder(elements)
    course_names = _index_route_names(elements)
    features: dict[str, MapFeature] = {}
    for element in elements:
        tags = normalise_tags(element.get("tags") or {})
        if not tags:
            continue
        feature_id = f"{element['type']}/{element['id']}"
        if feature_id in course_names:
            tags.setdefault("golf:course:name", course_names[feature_id])
        features[feature_id] = MapFeature(feature_id, tags, shapes.build_shape(element))
    return MapFile(list(features.values()))


def _index_route_names(elements: list[Element]) -> dict[str, str]:
    """Return the name of the `route=golf` relation of each feature that is in one."""
    return {
        f"{member['type']}/{member['ref']}": str(tags["name"])
        for element in elements
        if (tags := element.get("tags") or {}).get("route") == "golf" and "name" in tags
        for member in element.get("members", [])
    }


def _read_coordinate(point: Element) -> Coordinate:
    return float(point["lon"]), float(point["lat"])


class _ShapeBuilder:
    def __init__(self, elements: list[Element]) -> None:
        self._nodes = {
            str(element["id"]): _read_coordinate(element)
            for element in elements
            if element["type"] == "node" and "lat" in element
        }
        self._ways = {
            str(element["id"]): element
            for element in elements
            if element["type"] == "way" and (element.get("geometry") or element.get("nodes"))
        }

    def build_shape(self, element: Element) -> BaseGeometry:
        if element["type"] == "relation":
            shape = self._build_relation(element)
        else:
            shape = self._build_line(element)
        point = element if "lat" in element else element.get("center")
        return shapely.Point(_read_coordinate(point)) if shape.is_empty and point else shape

    def _build_line(self, way: Element) -> BaseGeometry:
        """Return an empty shape if a node is missing: a partial way gives wrong distances."""
        if way.get("geometry"):
            coordinates = [_read_coordinate(point) if point else None for point in way["geometry"]]
        else:
            coordinates = [self._nodes.get(str(node_id)) for node_id in way.get("nodes", [])]
        if len(coordinates) < 2 or None in coordinates:
            return EMPTY_SHAPE
        return shapely.LineString(coordinates)

    def _join_ways(self, members: Iterable[Element]) -> BaseGeometry:
        ways = [self._ways.get(str(member.get("ref")), member) for member in members]
        lines = [line for line in map(self._build_line, ways) if not line.is_empty]
        # Closed ways stay out of the merge, which would split rings that touch at a node.
        open_lines = shapely.MultiLineString([line for line in lines if not line.is_closed])
        merged_lines = shapely.get_parts(shapely.line_merge(open_lines))
        return shapely.MultiLineString([*(line for line in lines if line.is_closed), *merged_lines])

    def _build_relation(self, relation: Element) -> BaseGeometry:
        ways = [member for member in relation.get("members", []) if member["type"] == "way"]
        outer_rings = self._join_ways(way for way in ways if way.get("role") != "inner")
        inner_rings = self._join_ways(way for way in ways if way.get("role") == "inner")
        inner_areas = [convert_to_area(ring) for ring in inner_rings.geoms]
        # An outer ring can be an island inside an inner ring, which is then the larger one.
        return shapely.union_all(
            [
                area.difference(shapely.union_all([i for i in inner_areas if i.area < area.area]))
                for area in map(convert_to_area, outer_rings.geoms)
            ]
        )
