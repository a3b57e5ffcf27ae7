import json

import pytest

from pinward.importers.errors import ImportFileError
from pinward.importers.limits import MAX_FILE_BYTES, read_limited_file
from pinward.importers.maps.reader import read_map_file

LINE = [(127.0, 37.0), (127.0, 37.003)]
POINTS = [{"lon": lng, "lat": lat} for lng, lat in LINE]
TAGS = {"golf": "hole", "ref": "1"}
GEOMETRY = {"type": "LineString", "coordinates": LINE}
XML_TAGS = '<tag k="golf" v="hole"/><tag k="ref" v="1"/>'
XML_NODES = '<node id="1" lon="127" lat="37"/><node id="2" lon="127" lat="37.003"/>'


def encode_elements(*elements, **fields):
    return json.dumps({"elements": elements, **fields}).encode()


def encode_feature(properties, geometry=GEOMETRY):
    feature = {"type": "Feature", "id": "way/7", "properties": properties, "geometry": geometry}
    return json.dumps(feature).encode()


def build_member(role, *points):
    return {"type": "way", "role": role, "geometry": [{"lon": x, "lat": y} for x, y in points]}


FORMATS = {
    "xml": f'<osm>{XML_NODES}<way id="7"><nd ref="1"/><nd ref="2"/>{XML_TAGS}</way></osm>'.encode(),
    "overpass-geom": encode_elements({"type": "way", "id": 7, "tags": TAGS, "geometry": POINTS}),
    "overpass-body": encode_elements(
        {"type": "way", "id": 7, "tags": TAGS, "nodes": [1, 2]},
        {"type": "node", "id": 1, **POINTS[0]},
        {"type": "node", "id": 2, **POINTS[1]},
    ),
    "geojson": encode_feature({"golf": "hole", "ref": 1}),
    "geojson-nested-tags": encode_feature({"osm_tags": TAGS}),
    "geojson-gdal": encode_feature({"other_tags": '"golf"=>"hole","ref"=>"1"'}),
    "geojson-utf-16": encode_feature(TAGS).decode().encode("utf-16"),
}


@pytest.mark.parametrize("content", FORMATS.values(), ids=FORMATS)
def test_every_format_gives_the_same_feature(content):
    [feature] = read_map_file(content).features

    assert (feature.id, list(feature.shape.coords)) == ("way/7", LINE)
    assert feature.tags.items() >= TAGS.items()


def test_multipolygon_is_assembled_from_split_and_reversed_ways():
    members = [
        build_member("outer", (0, 0), (4, 0), (4, 4)),
        build_member("inner", (1, 1), (2, 1), (2, 2), (1, 2), (1, 1)),
        build_member("outer", (0, 0), (0, 4), (4, 4)),
    ]
    relation = {"type": "relation", "id": 1, "tags": {"golf": "fairway"}, "members": members}

    [feature] = read_map_file(encode_elements(relation)).features

    assert feature.shape.area == 15


def test_way_with_a_missing_node_has_no_shape():
    way = {"type": "way", "id": 7, "tags": TAGS, "geometry": [*POINTS, None]}

    assert read_map_file(encode_elements(way)).features[0].shape.is_empty


def test_golf_route_names_the_course_of_its_holes():
    way = {"type": "way", "id": 7, "tags": TAGS, "geometry": POINTS}
    tags = {"route": "golf", "name": "Lake"}
    route = {"type": "relation", "id": 1, "tags": tags, "members": [{"type": "way", "ref": 7}]}

    assert read_map_file(encode_elements(way, route)).features[0].tags["golf:course:name"] == "Lake"


@pytest.mark.parametrize(
    ("content", "message"),
    [
        (b"", "empty"),
        (b"name,lat", "not OSM XML"),
        (b"<html></html>", "not OSM XML"),
        (b'{"elements": [', "malformed"),
        ('{"name": "川奈"}'.encode("cp932"), "Export it as UTF-8"),
        (b'{"elements": [{"id": 1}]}', "no 'type' field"),
        (b'<!DOCTYPE osm [<!ENTITY a "b">]><osm>&a;</osm>', "malformed"),
        (encode_elements(remark="runtime error: Query timed out"), "incomplete"),
        (encode_feature(TAGS, {"type": "Point", "coordinates": [37, 127]}), "EPSG:4326"),
    ],
)
def test_unusable_file_is_refused_with_the_cause(content, message):
    with pytest.raises(ImportFileError, match=message):
        read_map_file(content)


def test_file_over_the_size_limit_is_refused(tmp_path):
    path = tmp_path / "large.osm"
    with path.open("wb") as file:
        file.truncate(MAX_FILE_BYTES + 1)

    with pytest.raises(ImportFileError, match="limit is 50 MB"):
        read_limited_file(path)
