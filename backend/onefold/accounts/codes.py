"""Six-digit codes and the limit on guessing them."""

import secrets
import unicodedata
from datetime import timedelta

from django.db import transaction
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import APIException

from onefold.core.rate_limits import RateLimited, enforce_rate_limit

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_WRONG_CODES_PER_DAY = 20
RATE_LIMIT_WINDOW = timedelta(minutes=15)


class InvalidCode(APIException):
    status_code = 400
    default_code = "invalid_code"


def generate_code() -> str:
    return f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"


def normalize_code(text: str) -> str:
    """Drop separators and case, and convert the digits of any script to ASCII."""
    characters = filter(str.isalnum, unicodedata.normalize("NFKC", text).lower())
    return "".join(str(unicodedata.decimal(each, each)) for each in characters)


def get_digest(secret: str) -> str:
    return salted_hmac("magic-link", secret, algorithm="sha256").hexdigest()


@transaction.atomic
def count_attempt(key: str, is_correct: bool, limit_error: APIException) -> None:
    """Count a wrong code for `key`. Past the daily limit, raise even for a correct one."""
    try:
        enforce_rate_limit(key, MAX_WRONG_CODES_PER_DAY, timedelta(days=1))
    except RateLimited as error:
        raise limit_error from error
    transaction.set_rollback(is_correct)
