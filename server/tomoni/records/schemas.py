"""The envelopes around records. Each type's own fields are in `tomoni.records.types`."""

import operator
from functools import reduce
from typing import Annotated, Any, Literal, TypeAlias

from pydantic import BaseModel, Field, GetPydanticSchema, SkipValidation, create_model
from pydantic.json_schema import SkipJsonSchema
from pydantic_core import core_schema

from tomoni.errors import ErrorCode
from tomoni.records.base import RecordId
from tomoni.records.registry import RECORD_TYPES, RECORD_TYPES_BY_NAME, RecordType
from tomoni.schemas import Instant, RequestSchema, ResponseSchema

MAX_BATCH_SIZE = 500

RecordTypeName = Annotated[
    str, GetPydanticSchema(lambda *_: core_schema.literal_schema(list(RECORD_TYPES_BY_NAME)))
]


def _create_read_schema(record_type: RecordType) -> type[BaseModel]:
    server_fields: dict[str, Any] = {
        "record_type": Literal[record_type.name],
        "id": RecordId,
        "updated_by": str | None,
        "revision": int,
    }
    return create_model(
        record_type.model.__name__, __base__=record_type.write_schema, **server_fields
    )


READ_SCHEMAS = {record_type: _create_read_schema(record_type) for record_type in RECORD_TYPES}
"""These only document responses: PostgreSQL renders a record's JSON (see `json_column`)."""

_RECORD_UNION = reduce(operator.or_, READ_SCHEMAS.values())

AnyRecord: TypeAlias = Annotated[
    BaseModel, GetPydanticSchema(lambda _, handler: handler(_RECORD_UNION))
]


class ErrorDetails(ResponseSchema):
    fields: dict[str, str] = Field(
        default_factory=dict, description="A message for each invalid field, by its dotted path."
    )
    current_record: AnyRecord | SkipJsonSchema[None] = Field(
        default_factory=lambda: None, description="For stale_write: the server's record."
    )


class ApiError(ResponseSchema):
    code: ErrorCode
    message: str
    details: ErrorDetails


class RecordPath(RequestSchema):
    id: RecordId


class CoupleScope(RequestSchema):
    couple_id: Annotated[str, Field(min_length=1, max_length=100)]


class DeleteQuery(CoupleScope):
    updated_at: Instant


class BatchMutation(RequestSchema):
    record_type: RecordTypeName
    id: RecordId
    mutation_id: RecordId | None = Field(
        default_factory=lambda: None,
        description="If a mutation with this id has succeeded, this one succeeds and does nothing.",
    )


class UpsertMutation(BatchMutation):
    operation: Literal["upsert"]
    base_revision: Annotated[int, Field(ge=0)] | None = Field(
        default_factory=lambda: None,
        description="The write is stale unless the record has this revision; 0 means no record.",
    )
    record: dict[str, Any] = Field(description="The body of the record type's PUT route.")


class DeleteMutation(BatchMutation):
    operation: Literal["delete"]
    updated_at: Instant


class BatchRequest(CoupleScope):
    # Each mutation is validated separately, so that an invalid one fails alone.
    mutations: list[SkipValidation[UpsertMutation | DeleteMutation]] = Field(
        json_schema_extra={"maxItems": MAX_BATCH_SIZE}
    )


class MutationResult(ResponseSchema):
    """Both fields are null after a successful deletion, and for a repeated mutationId."""

    record: AnyRecord | None
    error: ApiError | None


class BatchResponse(ResponseSchema):
    results: list[MutationResult]
