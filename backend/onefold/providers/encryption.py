"""The path at which released migrations import the field."""

from onefold.core.encryption import EncryptedField

__all__ = ["EncryptedField"]
