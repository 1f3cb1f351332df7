"""Turns every failure into the API's error shape."""

import logging

from apiflask import APIFlask, HTTPError
from flask import Response, json
from pydantic import ValidationError
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException, MethodNotAllowed

from tomoni.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

CODES_BY_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, build_error_response)
    app.error_processor(_handle_apiflask_error)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(Exception, _handle_unexpected_error)


def build_error_response(error: ApiError) -> Response:
    return Response(
        json.dumps(error.to_body()),
        status=error.code.status.value,
        headers=error.headers,
        content_type="application/json",
    )


def _handle_apiflask_error(error: HTTPError) -> Response:
    """APIFlask refuses a request for invalid input, or for a missing bearer token."""
    if isinstance(error.__cause__, ValidationError):
        return build_error_response(ApiError.from_validation_error(error.__cause__))
    return build_error_response(ApiError(ErrorCode.UNAUTHORIZED))


def _handle_http_exception(error: HTTPException) -> Response:
    code = CODES_BY_STATUS.get(error.code or 400, ErrorCode.MALFORMED_REQUEST)
    response = build_error_response(ApiError(code))
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or ())
    return response


def _handle_unexpected_error(error: Exception) -> Response:
    code = ErrorCode.DATABASE_UNAVAILABLE if _is_outage(error) else ErrorCode.INTERNAL_ERROR
    logger.error("Request failed with %s", code, exc_info=error)
    return build_error_response(ApiError(code))


def _is_outage(error: Exception) -> bool:
    if isinstance(error, exc.DBAPIError) and error.connection_invalidated:
        return True
    return isinstance(error, exc.OperationalError | exc.TimeoutError)
