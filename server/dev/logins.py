"""Test logins, and the sign-in codes that were "mailed"."""

from datetime import datetime

from apiflask import APIBlueprint
from sqlalchemy import Connection, update

from dev.mail import ConsoleMailSender
from tomoni.accounts.models import User
from tomoni.accounts.schemas import DisplayName
from tomoni.accounts.service import find_or_create_user, load_user
from tomoni.auth.schemas import Email, SignInResponse
from tomoni.auth.sessions import create_session
from tomoni.database import UserId
from tomoni.errors import ApiError, ErrorCode
from tomoni.schemas import RequestSchema
from tomoni.services import get_services

MAX_LISTED_CODES = 10


class CodeQuery(RequestSchema):
    email: Email


class LoginRequest(RequestSchema):
    email: Email
    display_name: DisplayName | None = None


def ensure_user(
    connection: Connection, email: str, display_name: str | None, now: datetime
) -> UserId:
    """Create the user if absent, and name them unless they already have a name."""
    user_id = find_or_create_user(connection, email, "en", now)
    connection.execute(
        update(User)
        .where(User.id == user_id, User.display_name.is_(None))
        .values(display_name=display_name)
    )
    return user_id


def create_login_blueprint(mail_sender: ConsoleMailSender) -> APIBlueprint:
    blueprint = APIBlueprint("dev_logins", __name__, url_prefix="/dev", enable_openapi=False)

    @blueprint.get("/sign-in-code")
    @blueprint.input(CodeQuery, location="query", arg_name="query")
    def get_sign_in_code(query: CodeQuery) -> dict[str, str]:
        if query.email not in mail_sender.codes_by_email:
            raise ApiError(ErrorCode.NOT_FOUND, "No code has been sent to this address.")
        return {"code": mail_sender.codes_by_email[query.email]}

    @blueprint.get("/sign-in-codes")
    def list_sign_in_codes() -> list[dict[str, str]]:
        newest_first = list(reversed(mail_sender.codes_by_email.items()))
        return [{"email": email, "code": code} for email, code in newest_first[:MAX_LISTED_CODES]]

    @blueprint.post("/sessions")
    @blueprint.input(LoginRequest, arg_name="body")
    @blueprint.output(SignInResponse)
    def log_in(body: LoginRequest) -> SignInResponse:
        services = get_services()
        with services.engine.begin() as connection:
            user_id = ensure_user(connection, body.email, body.display_name, services.clock())
            token = create_session(connection, services, user_id)
            return SignInResponse(token=token, user=load_user(connection, user_id))

    return blueprint
