from apiflask import APIBlueprint
from flask import Response

from tomoni.accounts.service import is_account_deleted
from tomoni.auth.bearer import bearer_auth, get_token_claims
from tomoni.errors import ApiError, ErrorCode
from tomoni.openapi import describe_errors
from tomoni.responses import build_json_response
from tomoni.services import get_services
from tomoni.sync import service
from tomoni.sync.cursor import Cursor
from tomoni.sync.schemas import SyncPage, SyncQuery

blueprint = APIBlueprint("sync", __name__)


@blueprint.get("/sync")
@blueprint.auth_required(bearer_auth)
@blueprint.input(SyncQuery, location="query", arg_name="query")
@blueprint.output(SyncPage)
@blueprint.doc(responses=describe_errors(ErrorCode.ACCOUNT_DELETED))
def get_sync_page(query: SyncQuery) -> Response:
    """Return the records and tombstones that changed after the cursor."""
    cursor = Cursor.parse(query.since) if query.since else None
    user_id, session_id = get_token_claims()
    try:
        return build_json_response(service.render_sync_page(get_services(), session_id, cursor))
    except ApiError as error:
        if error.code is ErrorCode.UNAUTHORIZED and is_account_deleted(get_services(), user_id):
            raise ApiError(ErrorCode.ACCOUNT_DELETED) from None
        raise
