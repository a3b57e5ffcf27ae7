"""Requests built from the OpenAPI description of each route."""

import copy
import json
import re
from dataclasses import dataclass
from urllib.parse import quote

from fastapi.openapi.utils import get_openapi
from fastapi.routing import APIRoute, iter_route_contexts


@dataclass
class Operation:
    """`schema` describes an object with the keys `path`, `query` and, for some routes, `body`."""

    method: str
    template: str
    schema: dict

    @property
    def name(self):
        return f"{self.method} {self.template}"

    def send_request(self, client, values, headers, content=None):
        def format_segment(match):
            return _quote_value(values["path"].get(match[1])).replace(".", "%2E")

        path = re.sub(r"\{(\w+)\}", format_segment, self.template)
        query = "&".join(
            f"{name}={_quote_value(value)}"
            for name, value in values["query"].items()
            if value is not None
        )
        # Unlike httpx, json.dumps writes NaN, Infinity and unpaired surrogates.
        content = json.dumps(values["body"]) if "body" in values else content
        return client.request(
            self.method,
            f"{path}?{query}",
            content=content,
            headers=headers | {"Content-Type": "application/json"},
            follow_redirects=False,
        )


def _quote_value(value):
    # httpx refuses a URL of more than 65,536 characters.
    return quote(str(value)[:3000], safe="", errors="surrogatepass")


def list_operations(routes, prefix=""):
    """Describe every HTTP route in `routes`, including those that the OpenAPI file omits."""
    api_routes = [
        copy.copy(context.original_route)
        for context in iter_route_contexts(routes)
        if isinstance(context.original_route, APIRoute)
    ]
    for route in api_routes:
        route.include_in_schema = True
    description = get_openapi(title="Routes", version="1", routes=api_routes)
    components = description["components"]["schemas"]
    return [
        Operation(method.upper(), prefix + path, _resolve_schema(_build_schema(item), components))
        for path, items_by_method in description["paths"].items()
        for method, item in items_by_method.items()
    ]


def _build_schema(operation):
    parts = {location: {"type": "object", "properties": {}} for location in ("path", "query")}
    for parameter in operation.get("parameters", []):
        if parameter["in"] in parts:
            parts[parameter["in"]]["properties"][parameter["name"]] = parameter["schema"]
    if body := operation.get("requestBody", {}).get("content", {}).get("application/json"):
        parts["body"] = body["schema"]
    return {"type": "object", "properties": parts}


def _resolve_schema(node, components):
    """Inline each `$ref`, and replace each union with its first member."""
    if isinstance(node, list):
        return [_resolve_schema(item, components) for item in node]
    if not isinstance(node, dict):
        return node
    if "$ref" in node:
        return _resolve_schema(components[node["$ref"].rpartition("/")[2]], components)
    if "anyOf" in node:
        return _resolve_schema(node["anyOf"][0], components)
    return {key: _resolve_schema(value, components) for key, value in node.items()}


def build_example(schema, values_by_name):
    """Build a valid value. A property that is named in `values_by_name` takes that value."""
    if "properties" in schema:
        return {
            name: copy.deepcopy(values_by_name[name])
            if name in values_by_name
            else build_example(item, values_by_name)
            for name, item in schema["properties"].items()
        }
    if "default" in schema:
        return schema["default"]
    if "enum" in schema:
        return schema["enum"][0]
    if schema.get("type") == "array":
        count = schema.get("minItems", 1)
        return [build_example(schema.get("items", {}), values_by_name) for _ in range(count)]
    if schema.get("type") in ("integer", "number"):
        return int(schema.get("minimum", 1))
    return False if schema.get("type") == "boolean" else "text"
