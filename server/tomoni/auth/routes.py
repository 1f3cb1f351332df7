from apiflask import APIBlueprint, EmptySchema
from flask import request

from tomoni.auth import sessions, sign_in
from tomoni.auth.bearer import bearer_auth, get_session_id
from tomoni.auth.schemas import CodeRequest, CodeVerification, SignInResponse
from tomoni.errors import ErrorCode
from tomoni.openapi import describe_errors
from tomoni.services import get_services

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/request")
@blueprint.input(CodeRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(responses=describe_errors(ErrorCode.RATE_LIMITED, ErrorCode.MAIL_UNAVAILABLE))
def request_code(body: CodeRequest) -> None:
    """Email a sign-in code. The response is the same whether or not the account exists."""
    sign_in.send_code(get_services(), body, request.remote_addr)


@blueprint.post("/verify")
@blueprint.input(CodeVerification, arg_name="body")
@blueprint.output(SignInResponse)
@blueprint.doc(responses=describe_errors(ErrorCode.INVALID_CODE, ErrorCode.RATE_LIMITED))
def verify_code(body: CodeVerification) -> SignInResponse:
    """Exchange a sign-in code for a bearer token, creating the account if absent."""
    return sign_in.redeem_code(get_services(), body, request.remote_addr)


@blueprint.post("/sign-out")
@blueprint.auth_required(bearer_auth)
@blueprint.output(EmptySchema, status_code=204)
def sign_out() -> None:
    """Revoke the caller's session."""
    sessions.sign_out(get_services(), get_session_id())


@blueprint.post("/sign-out-others")
@blueprint.auth_required(bearer_auth)
@blueprint.output(EmptySchema, status_code=204)
def sign_out_others() -> None:
    """Revoke every other session of the caller's account."""
    sessions.sign_out_others(get_services(), get_session_id())
