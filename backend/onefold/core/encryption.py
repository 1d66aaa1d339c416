from typing import Any

from cryptography.fernet import Fernet, InvalidToken, MultiFernet
from django.conf import settings
from django.db import models


def get_cipher() -> MultiFernet:
    """Encrypt with ENCRYPTION_KEY, and decrypt with it or one of ENCRYPTION_KEY_FALLBACKS."""
    return MultiFernet(map(Fernet, [settings.ENCRYPTION_KEY, *settings.ENCRYPTION_KEY_FALLBACKS]))


class EncryptedField(models.TextField):
    """Text that the database holds encrypted with ENCRYPTION_KEY. It supports no lookups.

    A value that no key decrypts reads as blank, so an admin can enter it again.
    """

    def get_prep_value(self, value: Any) -> Any:
        return value and get_cipher().encrypt(value.encode()).decode()

    def from_db_value(self, value: str | None, expression: Any, connection: Any) -> str | None:
        try:
            return value and get_cipher().decrypt(value).decode()
        except InvalidToken:
            return ""
