from apiflask import APIBlueprint, EmptySchema
from flask import request

from tomoni.accounts.schemas import User
from tomoni.auth.bearer import bearer_auth, get_session_id
from tomoni.errors import ErrorCode
from tomoni.invites import joining, service
from tomoni.invites.schemas import Invite, InvitePreview, InviteRequest, JoinRequest
from tomoni.openapi import describe_errors
from tomoni.services import get_services

blueprint = APIBlueprint("invites", __name__, url_prefix="/invites")

LOOKUP_ERRORS = (
    ErrorCode.RATE_LIMITED,
    ErrorCode.INVITE_NOT_FOUND,
    ErrorCode.OWN_INVITE,
    ErrorCode.ALREADY_LINKED,
    ErrorCode.COUPLE_FULL,
    ErrorCode.INVITE_USED,
    ErrorCode.INVITE_EXPIRED,
)
JOIN_ERRORS = (
    *LOOKUP_ERRORS,
    ErrorCode.SOLO_DATA_CHOICE_REQUIRED,
    ErrorCode.RECORD_LIMIT_REACHED,
    ErrorCode.COUPLE_CHANGED,
)


@blueprint.post("")
@blueprint.auth_required(bearer_auth)
@blueprint.input(InviteRequest, arg_name="body")
@blueprint.output(Invite)
@blueprint.doc(responses=describe_errors(ErrorCode.ALREADY_LINKED, ErrorCode.COUPLE_CHANGED))
def create_invite(body: InviteRequest) -> Invite:
    """Create an invite, cancelling the open one."""
    return service.create_invite(get_services(), get_session_id(), body.inviter_role)


@blueprint.delete("")
@blueprint.auth_required(bearer_auth)
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(responses=describe_errors(ErrorCode.COUPLE_CHANGED))
def cancel_invite() -> None:
    """Cancel the open invite, if there is one."""
    service.cancel_invite(get_services(), get_session_id())


@blueprint.get("/<code>")
@blueprint.auth_required(bearer_auth)
@blueprint.output(InvitePreview)
@blueprint.doc(responses=describe_errors(*LOOKUP_ERRORS))
def preview_invite(code: str) -> InvitePreview:
    """Return who invites the caller, and to which role."""
    return joining.preview_invite(get_services(), get_session_id(), code, request.remote_addr)


@blueprint.post("/<code>/join")
@blueprint.auth_required(bearer_auth)
@blueprint.input(JoinRequest, arg_name="body")
@blueprint.output(User)
@blueprint.doc(responses=describe_errors(*JOIN_ERRORS))
def join_couple(code: str, body: JoinRequest) -> User:
    """Join the inviter's couple, bringing or discarding the caller's records."""
    return joining.join_couple(
        get_services(), get_session_id(), code, body.solo_data, request.remote_addr
    )
