"""Completes the OpenAPI document that APIFlask generates."""

import json
import re
from collections import defaultdict
from typing import Any

from apiflask import APIFlask

from tomoni.errors import ErrorCode

JsonObject = dict[str, Any]

ERROR_CONTENT = {"application/json": {"schema": {"$ref": "#/components/schemas/ApiError"}}}
NESTED_REFERENCE_PREFIX = re.compile(r"(?<=#/components/schemas/)\w+\.")


def describe_errors(*codes: ErrorCode) -> dict[int, Any]:
    """Return the `responses` argument of `@doc` for a route that can raise `codes`."""
    codes_by_status: dict[int, list[ErrorCode]] = defaultdict(list)
    for code in codes:
        codes_by_status[code.status.value].append(code)
    return {
        status: {"description": ", ".join(status_codes), "content": ERROR_CONTENT}
        for status, status_codes in codes_by_status.items()
    }


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    app.spec_processor(_complete_document)


def _complete_document(document: JsonObject | str) -> JsonObject:
    if isinstance(document, str):
        raise TypeError("The OpenAPI document must be generated as JSON, not YAML")
    for path_item in document["paths"].values():
        for operation in path_item.values():
            _add_common_errors(operation)
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
    return _flatten_component_names(document)


def _add_common_errors(operation: JsonObject) -> None:
    codes = [ErrorCode.PAYLOAD_TOO_LARGE, ErrorCode.DATABASE_UNAVAILABLE]
    if "security" in operation:
        codes.append(ErrorCode.UNAUTHORIZED)
    if "requestBody" in operation:
        codes.append(ErrorCode.MALFORMED_REQUEST)
    if "requestBody" in operation or operation["parameters"]:
        codes.append(ErrorCode.VALIDATION_FAILED)
    if any(parameter["in"] == "path" for parameter in operation["parameters"]):
        codes.append(ErrorCode.NOT_FOUND)

    for status, common in describe_errors(*codes).items():
        response = operation["responses"].setdefault(str(status), common)
        if response is not common:
            response["description"] += f", {common['description']}"
            response["content"] = {**response["content"], **ERROR_CONTENT}


def _flatten_component_names(document: JsonObject) -> JsonObject:
    """APIFlask names a nested model `Outer.Inner`, once for each outer model; keep one `Inner`."""
    components = document["components"]
    components["schemas"] = {
        name.rpartition(".")[2]: schema for name, schema in components["schemas"].items()
    }
    flattened: JsonObject = json.loads(NESTED_REFERENCE_PREFIX.sub("", json.dumps(document)))
    return flattened
