"""Adjusts the generated OpenAPI document so that generated clients get plain names."""

import json
import re
from typing import Any

from pydantic.alias_generators import to_camel

from relaywatch.schemas import ErrorSchema

PUBLIC_TAGS = {"Health", "Auth"}
ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorBody"}}},
}
SCHEMA_REFERENCE = re.compile(r"(?<=#/components/schemas/)[\w.]+")


def shorten_schema_name(name: str) -> str:
    """APIFlask names a nested model `EventPageSchema.EventSchema`; clients should see `Event`."""
    return name.rpartition(".")[2].removesuffix("Schema")


def process_spec(spec: Any) -> Any:
    spec = json.loads(SCHEMA_REFERENCE.sub(lambda match: shorten_schema_name(match[0]), json.dumps(spec)))
    schemas = {shorten_schema_name(name): schema for name, schema in spec["components"]["schemas"].items()}
    schemas["ErrorBody"] = ErrorSchema.model_json_schema()
    # Client generators name a type after its title.
    spec["components"]["schemas"] = {name: schemas[name] | {"title": name} for name in sorted(schemas)}
    spec["components"]["securitySchemes"] = {"session": {"type": "http", "scheme": "bearer"}}
    for operations in spec["paths"].values():
        for operation in operations.values():
            complete_operation(operation)
    return spec


def complete_operation(operation: dict[str, Any]) -> None:
    # The summary is the view function's name in title case.
    operation["operationId"] = to_camel(operation["summary"].lower().replace(" ", "_"))
    operation["responses"]["default"] = ERROR_RESPONSE
    if "requestBody" in operation:
        operation["requestBody"]["required"] = True
    if operation["tags"][0] not in PUBLIC_TAGS:
        operation["security"] = [{"session": []}]
