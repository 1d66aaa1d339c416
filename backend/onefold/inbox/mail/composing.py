import re
from collections.abc import Sequence
from email import encoders
from email.mime.base import MIMEBase

from django.core.mail import EmailMultiAlternatives

from onefold.files.models import StoredFile
from onefold.files.services import read_content
from onefold.inbox.models import Message

CALENDAR_METHOD = re.compile(r"^METHOD:([A-Z]+)", re.MULTILINE)


def build_attachment(name: str, content: bytes, content_type: str) -> MIMEBase:
    # MIME forbids base64 in these types, and any other encoding would change the file's bytes.
    if content_type.startswith(("message/", "multipart/")):
        content_type = "application/octet-stream"
    part = MIMEBase(*content_type.split("/", 1))
    part.set_payload(content)
    encoders.encode_base64(part)
    part.add_header("Content-Disposition", "attachment", filename=name)
    return part


def compose_email(
    message: Message, sender: str | None, files: Sequence[StoredFile] = ()
) -> EmailMultiAlternatives:
    headers = {**message.headers, "Message-ID": message.provider_id}
    if message.references:
        headers["In-Reply-To"] = message.references[-1]
        headers["References"] = " ".join(message.references)
    if message.is_automated:
        headers["Auto-Submitted"] = "auto-generated"
    email = EmailMultiAlternatives(
        message.subject, message.body, sender, [message.address], headers=headers
    )
    if message.html:
        email.attach_alternative(message.html, "text/html")
    if method := CALENDAR_METHOD.search(message.calendar):
        email.attach_alternative(message.calendar, f"text/calendar; method={method[1]}")
        email.attach(build_attachment("invite.ics", message.calendar.encode(), "application/ics"))
    for file in files:
        email.attach(build_attachment(file.name, read_content(file), file.content_type))
    return email
