"""OpenAPI generation: scope handling, shared headers, the error body and `baseValues`."""

from typing import Any

from django_scopes import scopes_disabled
from drf_spectacular import generators, openapi
from drf_spectacular.plumbing import ResolvedComponent

from onefold.core.serializers import Row

ERROR_SCHEMA = {
    "type": "object",
    "required": ["code", "message", "fields"],
    "properties": {
        "code": {"type": "string"},
        "message": {"type": "string"},
        "fields": {
            "type": "object",
            "additionalProperties": {"type": "array", "items": {"type": "string"}},
        },
        "currentValues": {"type": "object", "additionalProperties": True},
    },
}
ERROR_DESCRIPTIONS = {
    "4XX": "The request was refused.",
    "5XX": "A provider or the server failed.",
}
BASE_VALUES_SCHEMA = {
    "type": "object",
    "additionalProperties": True,
    "description": "The values that the edit started from. A mismatch answers 409 edit_conflict.",
}


class SchemaGenerator(generators.SchemaGenerator):
    def get_schema(self, request: Any = None, public: bool = False) -> Any:
        with scopes_disabled():
            return super().get_schema(request, public)


class AutoSchema(openapi.AutoSchema):
    def get_description(self) -> str:  # type: ignore[override]
        """Describe an operation by its own docstring, never by a base class's."""
        handler = getattr(self.view, getattr(self.view, "action", self.method.lower()), None)
        return " ".join((handler.__doc__ or "").split()) if handler else ""

    def get_auth(self) -> list[Any]:
        if not self.view.authentication_classes:
            return []
        organization: Row = {"organization": []} if hasattr(self.view, "roles") else {}
        return [{"bearer": [], **organization}]

    def get_operation(self, *args: Any, **kwargs: Any) -> Any:
        operation = super().get_operation(*args, **kwargs)
        if operation is None:
            return None
        error = ResolvedComponent("ErrorBody", ResolvedComponent.SCHEMA, ERROR_SCHEMA, "ErrorBody")
        self.registry.register_on_missing(error)
        for status, description in ERROR_DESCRIPTIONS.items():
            content = {"application/json": {"schema": error.ref}}
            operation["responses"][status] = {"description": description, "content": content}
        if getattr(self.view, "action", None) == "partial_update":
            name = self._get_serializer_name(self.get_request_serializer(), "request")
            component = self.registry[f"Patched{name}", ResolvedComponent.SCHEMA]
            component.schema["properties"]["baseValues"] = BASE_VALUES_SCHEMA
        return operation


# Response objects that leave out the keys that have no value.
SPARSE_SCHEMAS = {"ErrorBody", "ContactFilterValues"}


def require_response_fields(result: Row, **_context: Any) -> Row:
    """Mark every response field as required, and declare the security schemes."""
    for name, schema in result["components"]["schemas"].items():
        if name not in SPARSE_SCHEMAS and not name.endswith("Request") and "properties" in schema:
            schema["required"] = sorted(schema["properties"])
            for field_schema in schema["properties"].values():
                # The code generator would otherwise split each type into Read and Write variants.
                field_schema.pop("readOnly", None)
    result["components"]["securitySchemes"] = {
        "bearer": {"type": "http", "scheme": "bearer"},
        "organization": {"type": "apiKey", "in": "header", "name": "X-Organization-Id"},
    }
    return result
