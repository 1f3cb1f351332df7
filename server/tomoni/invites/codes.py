import re
import secrets
import unicodedata

ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789"
CODE_LENGTH = 8

_VALID_CODE = re.compile(f"[{ALPHABET}]{{{CODE_LENGTH}}}")
# Spaces, dashes, the minus sign, and the long-vowel mark on the hyphen key of a Japanese keyboard.
_SEPARATORS = re.compile(r"[\s\-\u2010-\u2015\u2212\u30fc]")
_LOOKALIKE_DIGITS = str.maketrans("01", "OI")


def generate_invite_code() -> str:
    return "".join(secrets.choice(ALPHABET) for _ in range(CODE_LENGTH))


def normalize_invite_code(text: str) -> str | None:
    """Return the code as it is stored, or `None` if `text` cannot be a code."""
    code = _SEPARATORS.sub("", unicodedata.normalize("NFKC", text))
    code = code.upper().translate(_LOOKALIKE_DIGITS)
    return code if _VALID_CODE.fullmatch(code) else None
