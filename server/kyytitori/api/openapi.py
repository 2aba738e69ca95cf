from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from kyytitori.schemas.events import ClientEvents, ServerEvents


def build_openapi_document(app: FastAPI) -> dict[str, Any]:
    """Return the OpenAPI document with the Socket.IO payloads added to its schemas."""
    document = app.openapi()
    _, event_schemas = models_json_schema(
        [(ServerEvents, "serialization"), (ClientEvents, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    components = document["components"]
    components["schemas"] = dict(sorted((event_schemas["$defs"] | components["schemas"]).items()))
    return document
