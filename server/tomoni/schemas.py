"""Base classes and field types that the schemas of every feature share."""

import re
from datetime import date, datetime, time
from typing import Annotated, Literal

from pydantic import (
    BaseModel,
    BeforeValidator,
    ConfigDict,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from tomoni.clock import format_instant

DATE_PATTERN = r"^(199[0-9]|20[0-9]{2}|2100)-[0-9]{2}-[0-9]{2}$"
TIME_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"
INSTANT_PATTERN = (
    r"^(19[7-9][0-9]|2[01][0-9]{2})-[0-9]{2}-[0-9]{2}"
    r"T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]\.[0-9]{3}Z$"
)


class RequestSchema(BaseModel):
    """Client input: camelCase names, no type coercion, unknown fields ignored."""

    model_config = ConfigDict(alias_generator=to_camel, strict=True, allow_inf_nan=False)


class ResponseSchema(BaseModel):
    """Server output: built with snake_case names, serialised with camelCase names."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


def _parse_iso_string(
    value_type: type[date | time], pattern: str, description: str
) -> BeforeValidator:
    compiled_pattern = re.compile(pattern)

    def parse(value: object) -> object:
        if isinstance(value, value_type):
            return value
        if isinstance(value, str) and compiled_pattern.fullmatch(value):
            return value_type.fromisoformat(value)
        raise PydanticCustomError("iso_format", "Input should be {format}", {"format": description})

    return BeforeValidator(parse)


def build_field_error(field_name: str, message: str) -> PydanticCustomError:
    """Return the error of a rule that spans several fields, attributed to `field_name`."""
    return PydanticCustomError("field_rule", "{message}", {"field": field_name, "message": message})


Role = Literal["patient", "partner"]
Language = Literal["en", "ja"]

# PostgreSQL's text type cannot store U+0000.
Text = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]

Date = Annotated[
    date,
    _parse_iso_string(date, DATE_PATTERN, "a date from 1990 to 2100, as YYYY-MM-DD"),
    WithJsonSchema({"type": "string", "format": "date", "pattern": DATE_PATTERN}),
]
Time = Annotated[
    time,
    _parse_iso_string(time, TIME_PATTERN, "a time, as HH:mm"),
    PlainSerializer(lambda value: value.isoformat("minutes"), when_used="json"),
    WithJsonSchema({"type": "string", "pattern": TIME_PATTERN}),
]
Instant = Annotated[
    datetime,
    _parse_iso_string(datetime, INSTANT_PATTERN, "a UTC instant, as YYYY-MM-DDTHH:mm:ss.sssZ"),
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time", "pattern": INSTANT_PATTERN}),
]
