import re

from apiflask import APIBlueprint, EmptySchema

from tomoni.auth.bearer import bearer_auth, get_session_id
from tomoni.errors import ApiError, ErrorCode
from tomoni.openapi import describe_errors
from tomoni.reminders import tokens
from tomoni.services import get_services

INSTALLATION_ID = re.compile("[A-Za-z0-9_-]{16,100}")

blueprint = APIBlueprint("push_tokens", __name__, url_prefix="/push-tokens")


@blueprint.put("/<installation_id>")
@blueprint.auth_required(bearer_auth)
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(responses=describe_errors(ErrorCode.VALIDATION_FAILED, ErrorCode.COUPLE_CHANGED))
def register_push_token(installation_id: str) -> None:
    """Send the caller's pushes to this installation, until the session ends."""
    if not INSTALLATION_ID.fullmatch(installation_id):
        raise ApiError.from_field(
            "installationId", f"installationId must match {INSTALLATION_ID.pattern}"
        )
    tokens.register_push_token(get_services(), get_session_id(), installation_id)
