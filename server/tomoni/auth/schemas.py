import unicodedata
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from tomoni.accounts.schemas import User
from tomoni.schemas import Language, RequestSchema, ResponseSchema


def normalize_email(text: str) -> str:
    """Ignore width, case and surrounding spaces; return the address in ASCII."""
    candidate = unicodedata.normalize("NFKC", text).strip().lower()
    try:
        address = validate_email(candidate, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError:
        raise ValueError("email must be a valid email address") from None
    return f"{address.local_part}@{address.ascii_domain}"


def normalize_sign_in_code(text: str) -> str:
    code = "".join(unicodedata.normalize("NFKC", text).split())
    if not (len(code) == 6 and code.isascii() and code.isdigit()):
        raise ValueError("code must be 6 digits")
    return code


Email = Annotated[
    str,
    Field(max_length=320, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]


class CodeRequest(RequestSchema):
    email: Email
    language: Language


class CodeVerification(RequestSchema):
    email: Email
    code: Annotated[
        str, Field(max_length=20, examples=["012345"]), AfterValidator(normalize_sign_in_code)
    ]


class SignInResponse(ResponseSchema):
    token: str
    user: User
