"""The one error shape of the API: `{code, message, details}`."""

from enum import StrEnum
from http import HTTPStatus
from typing import Self

from pydantic import JsonValue, ValidationError
from pydantic_core import ErrorDetails


class ErrorCode(StrEnum):
    """A stable identifier of the failure, which the app translates."""

    status: HTTPStatus
    message: str

    def __new__(cls, value: str, status: int = 500, message: str = "") -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.status = HTTPStatus(status)
        member.message = message
        return member

    MALFORMED_REQUEST = "malformed_request", 400, "The request or its JSON body cannot be parsed."
    INVALID_CODE = "invalid_code", 400, "The sign-in code is wrong, expired or already used."
    UNAUTHORIZED = "unauthorized", 401, "The bearer token is missing, invalid or revoked."
    ACCOUNT_DELETED = "account_deleted", 401, "The account of the bearer token has been deleted."
    HTTPS_REQUIRED = "https_required", 403, "The request did not use HTTPS."
    NOT_PATIENT = "not_patient", 403, "The caller is not the couple's patient."
    NOT_FOUND = "not_found", 404, "No route matches the URL."
    INVITE_NOT_FOUND = "invite_not_found", 404, "No invite has this code."
    METHOD_NOT_ALLOWED = "method_not_allowed", 405, "The route does not support the HTTP method."
    COUPLE_CHANGED = "couple_changed", 409, "The caller no longer belongs to this couple."
    STALE_WRITE = "stale_write", 409, "The server holds a later change of the record."
    RECORD_DELETED = "record_deleted", 409, "The record or its parent has been deleted."
    PARENT_NOT_FOUND = "parent_not_found", 409, "The record's parent does not exist."
    RECORD_LIMIT_REACHED = "record_limit_reached", 409, "The couple's record limit is reached."
    OWN_INVITE = "own_invite", 409, "The caller created this invite."
    ALREADY_LINKED = "already_linked", 409, "The caller is already linked to a partner."
    COUPLE_FULL = "couple_full", 409, "This pair is already complete"
    INVITE_USED = "invite_used", 409, "The invite has already been used."
    INVITE_EXPIRED = "invite_expired", 409, "The invite has expired."
    SOLO_DATA_CHOICE_REQUIRED = (
        "solo_data_choice_required",
        409,
        "The caller has records, so soloData must be 'bring' or 'discard'.",
    )
    NOT_LINKED = "not_linked", 409, "The caller is not linked to a partner."
    PAYLOAD_TOO_LARGE = "payload_too_large", 413, "The request exceeds a size limit."
    VALIDATION_FAILED = "validation_failed", 422, "The fields in details.fields are invalid."
    RATE_LIMITED = "rate_limited", 429, "Too many requests. Retry after Retry-After seconds."
    INTERNAL_ERROR = "internal_error", 500, "The server failed to handle the request."
    MAIL_UNAVAILABLE = "mail_unavailable", 503, "The mail server did not accept the message."
    DATABASE_UNAVAILABLE = "database_unavailable", 503, "The database is unavailable."


class ApiError(Exception):
    """A refusal that the client is told about."""

    def __init__(
        self,
        code: ErrorCode,
        message: str | None = None,
        *,
        details: dict[str, JsonValue] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(code.value)
        self.code = code
        self.message = message or code.message
        self.details = details or {}
        self.headers = headers or {}

    @classmethod
    def from_field(cls, field_name: str, message: str) -> Self:
        return cls(ErrorCode.VALIDATION_FAILED, details={"fields": {field_name: message}})

    @classmethod
    def from_validation_error(cls, error: ValidationError) -> Self:
        issues = error.errors(include_url=False, include_input=False)
        fields: dict[str, JsonValue] = {_get_field_path(issue): issue["msg"] for issue in issues}
        return cls(ErrorCode.VALIDATION_FAILED, details={"fields": fields})

    def to_body(self) -> dict[str, JsonValue]:
        return {"code": self.code.value, "message": self.message, "details": self.details}


def _get_field_path(issue: ErrorDetails) -> str:
    if issue["type"] == "field_rule":
        return str(issue["ctx"]["field"])
    return ".".join(str(segment) for segment in issue["loc"]) or "body"
