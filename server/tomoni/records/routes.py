import json

from apiflask import APIBlueprint, EmptySchema
from flask import Response

from tomoni.auth.bearer import bearer_auth, get_session_id
from tomoni.errors import ApiError, ErrorCode
from tomoni.openapi import describe_errors
from tomoni.records.base import RecordWrite
from tomoni.records.mutations import Deletion, Mutation, Upsert, parse_mutation
from tomoni.records.registry import RECORD_TYPES, RecordKey, RecordType
from tomoni.records.schemas import (
    MAX_BATCH_SIZE,
    READ_SCHEMAS,
    BatchRequest,
    BatchResponse,
    CoupleScope,
    DeleteQuery,
    RecordPath,
)
from tomoni.records.service import apply_mutations
from tomoni.records.writer import MutationResult
from tomoni.responses import build_json_response
from tomoni.services import get_services

blueprint = APIBlueprint("records", __name__, url_prefix="/records")

DELETE_ERRORS = (ErrorCode.COUPLE_CHANGED, ErrorCode.STALE_WRITE)
PUT_ERRORS = (
    *DELETE_ERRORS,
    ErrorCode.RECORD_DELETED,
    ErrorCode.PARENT_NOT_FOUND,
    ErrorCode.RECORD_LIMIT_REACHED,
)


@blueprint.post("/batch")
@blueprint.auth_required(bearer_auth)
@blueprint.input(BatchRequest, arg_name="body")
@blueprint.output(BatchResponse)
@blueprint.doc(responses=describe_errors(ErrorCode.COUPLE_CHANGED))
def apply_batch(body: BatchRequest) -> Response:
    """Apply mutations in order, in one transaction. Each succeeds or fails alone."""
    if len(body.mutations) > MAX_BATCH_SIZE:
        raise ApiError(
            ErrorCode.PAYLOAD_TOO_LARGE,
            details={"fields": {"mutations": f"A batch holds at most {MAX_BATCH_SIZE} mutations"}},
        )
    mutations = [parse_mutation(mutation) for mutation in body.mutations]
    results = apply_mutations(get_services(), get_session_id(), body.couple_id, mutations)
    return build_json_response(f'{{"results":[{",".join(map(_render_result, results))}]}}')


def _render_result(result: MutationResult) -> str:
    error_json = json.dumps(result.error.to_body()) if result.error else "null"
    return f'{{"record":{result.record_json},"error":{error_json}}}'


def _apply_single_mutation(couple_id: str, mutation: Mutation) -> MutationResult:
    [result] = apply_mutations(get_services(), get_session_id(), couple_id, [mutation])
    if result.error:
        raise result.error
    return result


def _add_record_routes(record_type: RecordType) -> None:
    """Each record type has routes of its own, so that OpenAPI gives each its own body."""
    rule = f"/{record_type.name}/<id>"

    @blueprint.put(rule, endpoint=f"put_{record_type.name}")
    @blueprint.auth_required(bearer_auth)
    @blueprint.input(RecordPath, location="path", arg_name="path")
    @blueprint.input(CoupleScope, location="query", arg_name="query")
    @blueprint.input(record_type.write_schema, arg_name="body")
    @blueprint.output(READ_SCHEMAS[record_type])
    @blueprint.doc(responses=describe_errors(*PUT_ERRORS))
    def put_record(path: RecordPath, query: CoupleScope, body: RecordWrite, **_: str) -> Response:
        """Create or replace a record."""
        upsert = Upsert(RecordKey(record_type, path.id), body)
        return build_json_response(_apply_single_mutation(query.couple_id, upsert).record_json)

    @blueprint.delete(rule, endpoint=f"delete_{record_type.name}")
    @blueprint.auth_required(bearer_auth)
    @blueprint.input(RecordPath, location="path", arg_name="path")
    @blueprint.input(DeleteQuery, location="query", arg_name="query")
    @blueprint.output(EmptySchema, status_code=204)
    @blueprint.doc(responses=describe_errors(*DELETE_ERRORS))
    def delete_record(path: RecordPath, query: DeleteQuery, **_: str) -> None:
        """Delete a record and its descendants."""
        deletion = Deletion(RecordKey(record_type, path.id), query.updated_at)
        _apply_single_mutation(query.couple_id, deletion)


for registered_type in RECORD_TYPES:
    _add_record_routes(registered_type)
