"""Builds a value that satisfies a JSON schema, and checks the rules of strict mode."""

from typing import Any

Schema = dict[str, Any]

EXAMPLES_BY_FORMAT = {
    "date": "2030-01-15",
    "date-time": "2030-01-15T09:00:00Z",
    "email": "sample@example.com",
    "time": "09:00:00Z",
    "uuid": "00000000-0000-4000-8000-000000000000",
}
MAX_OPTIONAL_DEPTH = 6


def build_example(schema: Schema, root: Schema, name: str = "text", depth: int = 0) -> Any:
    if "$ref" in schema:
        target = root
        for key in schema["$ref"].split("/")[1:]:
            target = target[key]
        return build_example(target, root, name, depth + 1)
    if "const" in schema or "enum" in schema:
        return schema["const"] if "const" in schema else schema["enum"][0]
    if "anyOf" in schema:
        return build_example(schema["anyOf"][0], root, name, depth + 1)
    type_name = schema["type"] if isinstance(schema["type"], str) else schema["type"][0]
    match type_name:
        case "object":
            properties = schema.get("properties", {}).items()
            return {key: build_example(child, root, key, depth + 1) for key, child in properties}
        case "array":
            item_count = max(schema.get("minItems", 0), int(depth < MAX_OPTIONAL_DEPTH))
            return [
                build_example(schema["items"], root, name, depth + 1) for _ in range(item_count)
            ]
        case "string":
            text = f"Sample {name}".ljust(schema.get("minLength", 0), ".")
            return EXAMPLES_BY_FORMAT.get(schema.get("format", ""), text[: schema.get("maxLength")])
        case "integer" | "number":
            return schema.get("minimum", min(1, schema.get("maximum", 1)))
    return False if type_name == "boolean" else None


def is_strict(schema: Any) -> bool:
    """Strict mode needs each object to require all of its properties and allow no others."""
    if isinstance(schema, list):
        return all(map(is_strict, schema))
    if not isinstance(schema, dict):
        return True
    if schema.get("type") == "object" and (
        schema.get("additionalProperties") is not False
        or set(schema.get("required", ())) != set(schema.get("properties", ()))
    ):
        return False
    return all(map(is_strict, schema.values()))
