from apiflask import APIBlueprint

from tomoni.accounts.schemas import User
from tomoni.auth.bearer import bearer_auth, get_session_id
from tomoni.couples import service
from tomoni.couples.schemas import Couple
from tomoni.errors import ErrorCode
from tomoni.openapi import describe_errors
from tomoni.services import get_services

blueprint = APIBlueprint("couples", __name__, url_prefix="/couple")

LINK_ERRORS = (ErrorCode.NOT_LINKED, ErrorCode.COUPLE_CHANGED)


@blueprint.get("")
@blueprint.auth_required(bearer_auth)
@blueprint.output(Couple)
def get_couple() -> Couple:
    """Return the caller's couple, as a sync page holds it."""
    return service.get_couple(get_services(), get_session_id())


@blueprint.post("/unlink")
@blueprint.auth_required(bearer_auth)
@blueprint.output(User)
@blueprint.doc(responses=describe_errors(*LINK_ERRORS))
def unlink() -> User:
    """End the link. The patient keeps the records, and the other member starts empty."""
    return service.unlink(get_services(), get_session_id())


@blueprint.post("/hand-over")
@blueprint.auth_required(bearer_auth)
@blueprint.output(Couple)
@blueprint.doc(responses=describe_errors(*LINK_ERRORS, ErrorCode.NOT_PATIENT))
def hand_over_patient_role() -> Couple:
    """Make the other member the patient."""
    return service.hand_over_patient_role(get_services(), get_session_id())
