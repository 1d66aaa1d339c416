from email import message_from_bytes, policy

import pytest
from django.core.mail import EmailMultiAlternatives

from onefold.providers.mime import MAX_LINE_LENGTH, serialize_email


@pytest.mark.parametrize(
    "subject",
    ["Hello", "Señora 山田 " * 20 + "!", "word " * 300 + "!"],
    ids=["ascii", "utf8", "long"],
)
def test_serialized_email_has_valid_lines_and_the_same_content(subject):
    message = EmailMultiAlternatives(subject, "Text", "a@example.com", ["b@example.com"])
    message.attach_alternative("<p>HTML</p>", "text/html")

    content = serialize_email(message)

    parsed = message_from_bytes(content, policy=policy.default)
    assert (parsed["Subject"], parsed.get_body().get_content()) == (subject, "<p>HTML</p>")
    assert max(map(len, content.split(b"\r\n"))) <= MAX_LINE_LENGTH
