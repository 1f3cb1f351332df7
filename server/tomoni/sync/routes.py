from apiflask import APIBlueprint
from flask import Response

from tomoni.auth.bearer import bearer_auth, get_session_id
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
def get_sync_page(query: SyncQuery) -> Response:
    """Return the records and tombstones that changed after the cursor."""
    cursor = Cursor.parse(query.since) if query.since else None
    return build_json_response(service.render_sync_page(get_services(), get_session_id(), cursor))
