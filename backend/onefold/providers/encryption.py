from typing import Any

from cryptography.fernet import Fernet, InvalidToken
from django.conf import settings
from django.db import models


class EncryptedField(models.TextField):
    """Text that the database holds encrypted with ENCRYPTION_KEY. It supports no lookups.

    A value that the current key cannot decrypt reads as blank, so an admin can enter it again.
    """

    def get_prep_value(self, value: Any) -> Any:
        return value and Fernet(settings.ENCRYPTION_KEY).encrypt(value.encode()).decode()

    def from_db_value(self, value: str | None, expression: Any, connection: Any) -> str | None:
        try:
            return value and Fernet(settings.ENCRYPTION_KEY).decrypt(value).decode()
        except InvalidToken:
            return ""
