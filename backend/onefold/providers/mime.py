"""Serializes an email for SMTP."""

from email.policy import Compat32
from uuid import uuid4

from django.core.mail import EmailMessage

# RFC 5322, section 2.1.1.
MAX_LINE_LENGTH = 998


class MinimalFoldingPolicy(Compat32):
    """Writes a header with valid lines as it is. Folding is most of an email's CPU time."""

    def fold_binary(self, name: str, value: str) -> bytes:
        # Django has already folded a value that it encoded.
        lines = f"{name}: {value}".split("\n ")
        if all(
            len(each) < MAX_LINE_LENGTH and each.isascii() and each.isprintable() for each in lines
        ):
            return (f"{self.linesep} ".join(lines) + self.linesep).encode()
        return super().fold_binary(name, value)


def serialize_email(message: EmailMessage) -> bytes:
    mime_message = message.message()
    mime_message.policy = MinimalFoldingPolicy()
    if mime_message.is_multipart():
        # The generator would compile a regular expression for each boundary that it chooses.
        mime_message.set_boundary(uuid4().hex)
    return mime_message.as_bytes(linesep="\r\n")  # type: ignore[call-arg]
