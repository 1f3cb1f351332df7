from apiflask import APIBlueprint, EmptySchema

from tomoni.accounts import service
from tomoni.accounts.schemas import AccountUpdate, User
from tomoni.auth.bearer import bearer_auth, get_session_id
from tomoni.errors import ErrorCode
from tomoni.openapi import describe_errors
from tomoni.services import get_services

blueprint = APIBlueprint("accounts", __name__, url_prefix="/account")


@blueprint.get("")
@blueprint.auth_required(bearer_auth)
@blueprint.output(User)
def get_account() -> User:
    """Return the caller's account."""
    return service.get_account(get_services(), get_session_id())


@blueprint.patch("")
@blueprint.auth_required(bearer_auth)
@blueprint.input(AccountUpdate, arg_name="body")
@blueprint.output(User)
@blueprint.doc(responses=describe_errors(ErrorCode.COUPLE_CHANGED))
def update_account(body: AccountUpdate) -> User:
    """Change the caller's display name or preferences."""
    return service.update_account(get_services(), get_session_id(), body)


@blueprint.delete("")
@blueprint.auth_required(bearer_auth)
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(responses=describe_errors(ErrorCode.COUPLE_CHANGED))
def delete_account() -> None:
    """Delete the caller's account, and the couple's records if no member remains."""
    service.delete_account(get_services(), get_session_id())
