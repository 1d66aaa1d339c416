from typing import Any

from cryptography.fernet import InvalidToken
from django.apps import apps
from django.core.management.base import BaseCommand, CommandError
from django.db import models, transaction
from django.db.models.functions import Cast

from onefold.core.encryption import EncryptedField, get_cipher


@transaction.atomic
def reencrypt_column(model: type[models.Model], name: str) -> tuple[int, list[str]]:
    """Return the number of rewritten values, and the labels of those that no key decrypts."""
    rows = model._base_manager.select_for_update(no_key=True)
    # The cast bypasses EncryptedField, which reads an undecryptable value as blank.
    ciphertexts = rows.values_list("pk", Cast(name, models.TextField()))
    value_count, unreadable_labels = 0, []
    for row_id, ciphertext in ciphertexts:
        if not ciphertext:
            continue
        try:
            plaintext = get_cipher().decrypt(ciphertext).decode()
        except InvalidToken:
            unreadable_labels.append(f"{model._meta.label}.{name} of {row_id}")
        else:
            value_count += rows.filter(pk=row_id).update(**{name: plaintext})
    return value_count, unreadable_labels


class Command(BaseCommand):
    help = "Encrypt every stored secret with ENCRYPTION_KEY, so that no fallback key is needed."

    def handle(self, *args: Any, **options: Any) -> None:
        results = [
            reencrypt_column(model, field.name)
            for model in apps.get_models()
            for field in model._meta.concrete_fields
            if isinstance(field, EncryptedField)
        ]
        self.stdout.write(f"Re-encrypted {sum(count for count, _labels in results)} values.")
        if unreadable_labels := [label for _count, labels in results for label in labels]:
            raise CommandError(
                "Neither ENCRYPTION_KEY nor ENCRYPTION_KEY_FALLBACKS decrypts these values, "
                "which are unchanged:\n" + "\n".join(unreadable_labels)
            )
