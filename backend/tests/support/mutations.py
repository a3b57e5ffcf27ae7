"""Hypothesis strategies that change parts of a valid request."""

import copy
import math

from hypothesis import strategies as st

from pinward.schemas import ID_PATTERN

MAX_MUTATION_COUNT = 3
REMOVAL = object()

WRONG_TYPES = [None, True, 0, "", [], {}, [[]], [None], {"": {}}, REMOVAL]
EXTREME_NUMBERS = [
    *[-1, 0, 0.5, 2**31, 2**63, -(2**63), 10**400],
    *[1e308, -1e308, 5e-324, math.nan, math.inf, -math.inf, "NaN", "1e999", "٣"],
]
UNUSUAL_TEXTS = [
    *["", " ", "\0", "\r\n", "\ud800", "\udfff\ud800", "\uffff", "\u202e", "\u0301", "\u3164"],
    *["İ", "ß", "ﷺ", "ㄱ", "🏌️", "%", "\\", "'", '"', "..", "{0}", "<b>", "["],
]
EXTREME_TIMES = [
    *["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "1970-01-01T00:00:00Z"],
    *["2000-01-01T00:00:00+23:59", "2999-12-31T23:59:59-23:59", "2027-02-30T00:00:00Z"],
    *["0001-01-01T00:00:00", "9999-12-31T23:59:59", "2027-05-01T00:00:00", "0001-01-01", 1e18],
]


def _list_locations(value, schema, keys=()):
    """Yield the keys, value and schema of `value` and of everything nested in it."""
    yield keys, value, schema
    if isinstance(value, dict):
        for name, item in value.items():
            item_schema = schema.get("properties", {}).get(name, {})
            yield from _list_locations(item, item_schema, (*keys, name))
    elif isinstance(value, list) and value:
        yield from _list_locations(value[0], schema.get("items", {}), (*keys, 0))


def _generate_numbers(schema):
    low = schema.get("minimum", schema.get("exclusiveMinimum"))
    high = schema.get("maximum", schema.get("exclusiveMaximum"))
    bounds = [bound + step for bound in (low, high) if bound is not None for step in (-1, 0, 1)]
    if schema["type"] == "integer":
        return st.sampled_from([*map(int, bounds), *EXTREME_NUMBERS]) | st.integers(low, high)
    return st.sampled_from(bounds + EXTREME_NUMBERS) | st.floats(low, high)


def _generate_texts(value, schema):
    length = schema.get("maxLength", 300)
    unusual = st.sampled_from(UNUSUAL_TEXTS)
    return st.one_of(
        unusual,
        unusual.map(lambda text: f"{text}{value}"),
        unusual.map(lambda text: f"{value}{text}"),
        unusual.map(lambda text: (text[:length] * length)[:length]),
        st.sampled_from([length + 1, 70_000]).map(lambda count: "a" * count),
        st.text(),
        st.from_regex(schema.get("pattern", ID_PATTERN), fullmatch=True),
    )


def _generate_typed_values(value, schema, existing_ids):
    if "enum" in schema:
        return st.sampled_from(schema["enum"])
    if schema.get("format") in ("date", "date-time"):
        return st.sampled_from(EXTREME_TIMES)
    if value in existing_ids:
        return st.sampled_from(existing_ids) | _generate_texts(value, schema)
    if schema.get("type") in ("integer", "number"):
        return _generate_numbers(schema)
    if isinstance(value, list):
        counts = [0, 1, 2, schema.get("maxItems", 1000), schema.get("maxItems", 1000) + 1]
        return st.sampled_from(counts).map(lambda count: value[:1] * count)
    return st.booleans() if schema.get("type") == "boolean" else _generate_texts(value, schema)


def _apply_mutations(request, mutations):
    request = copy.deepcopy(request)
    # The deepest come first, while their parents still exist.
    for keys, value in sorted(mutations, key=lambda mutation: -len(mutation[0])):
        parent = request
        for key in keys[:-1]:
            parent = parent[key]
        if value is REMOVAL:
            del parent[keys[-1]]
        else:
            parent[keys[-1]] = copy.deepcopy(value)
    return request


def generate_requests(request, schema, existing_ids):
    """Generate copies of the valid `request` in which up to `MAX_MUTATION_COUNT` values differ."""
    wrong_values = st.sampled_from(WRONG_TYPES + EXTREME_NUMBERS)
    mutations = [
        st.tuples(st.just(keys), _generate_typed_values(value, item, existing_ids) | wrong_values)
        for keys, value, item in _list_locations(request, schema)
        if keys not in [(), ("path",), ("query",)]
    ]
    if not mutations:
        return st.just(request)
    return st.lists(
        st.one_of(mutations), max_size=MAX_MUTATION_COUNT, unique_by=lambda mutation: mutation[0]
    ).map(lambda chosen: _apply_mutations(request, chosen))
