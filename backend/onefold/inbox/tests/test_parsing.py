from base64 import b64encode

import pytest
from hypothesis import given
from hypothesis import strategies as st

from onefold.inbox.mail.parsing import parse_email
from onefold.inbox.mail.quoting import split_text
from onefold.inbox.tests.support import build_raw_email


@pytest.mark.parametrize(
    ("label", "codec", "text"),
    [
        ("iso-8859-1", "cp1252", "“Café” for 5 €"),
        ("koi8-r", "koi8-r", "Привет"),
        ("gb2312", "gbk", "朱镕基"),
        ("ks_c_5601-1987", "cp949", "한글"),
        ("Shift_JIS", "cp932", "山田①"),
        ("iso-2022-jp", "iso-2022-jp", "こんにちは"),
        ("windows-1256", "cp1256", "مرحبا"),
        ("utf-16", "utf-16", "Grüße"),
        ("us-ascii", "utf-8", "Grüße"),
        ("x-unknown", "utf-8", "Grüße"),
        ("x-unknown", "cp1252", "Grüße"),
    ],
)
def test_subject_and_body_are_decoded(label, codec, text):
    encoded = b64encode(text.encode(codec)).decode()
    email = parse_email(
        f"Subject: =?{label}?B?{encoded}?=\nContent-Type: text/plain; charset={label}\n"
        f"Content-Transfer-Encoding: base64\n\n{encoded}".encode()
    )
    assert (email.subject, email.body) == (text, text)


def test_unencoded_header_is_read_beside_an_encoded_word():
    email = parse_email("Subject: 山田 é =?utf-8?Q?caf=C3=A9?=\n\nHi".encode())
    assert email.subject == "山田 é café"


def test_encoded_name_may_contain_a_comma():
    email = parse_email(b"From: =?utf-8?Q?=C3=81lvarez=2C_Ana?= <ANA@example.com>\n\nHi")
    assert (email.sender_name, email.sender_address) == ("Álvarez, Ana", "ana@example.com")


@given(st.binary(max_size=200), st.sampled_from(["text/plain", "text/html", "multipart/mixed"]))
def test_any_bytes_give_storable_text(content, content_type):
    email = parse_email(
        b"Content-Type: %s\nSubject: %s\n\n%s" % (content_type.encode(), content, content)
    )
    assert b"\0" not in (email.subject + email.body + email.html).encode()


@pytest.mark.parametrize(
    "quotation",
    [
        "On Mon, Jan 4, 2027 at 9:00 AM Maya wrote:\n> Friday?\n>\n> Maya",
        "On Mon, Jan 4, 2027 at 9:00 AM Maya Chen <\nmaya@harbor.example> wrote:\n\n> Friday?",
        "El lun, 4 ene 2027 a las 9:00, Maya escribió:\n> ¿El viernes?",
        "-----Original Message-----\nFrom: Maya\n\nFriday?",
        "________________________________\nFrom: Maya\nSent: Monday\n\nFriday?",
    ],
)
def test_quotation_is_split_from_the_reply(quotation):
    assert split_text(f"Yes, at 10:30.\n\n{quotation}\n") == ("Yes, at 10:30.", quotation)


def test_answers_between_quotations_stay_in_the_body():
    text = "Hi\n> Friday?\nYes.\n> At ten?\nAt eleven."
    assert split_text(text) == (text, "")


def test_html_only_email_gets_text_with_its_quotation_split():
    email = build_raw_email()
    html = '<p>Yes &amp; thanks</p><script>x()</script><div class="gmail_quote">Friday?</div>'
    email.set_content(html, subtype="html")
    parsed = parse_email(bytes(email))
    assert (parsed.body, parsed.quoted_body) == ("Yes & thanks", "Friday?")
    assert "script" not in parsed.html


@pytest.mark.parametrize(
    ("headers", "expected"),
    [
        ({}, False),
        ({"Auto_Submitted": "no"}, False),
        ({"From": "noreen@example.com"}, False),
        ({"Auto_Submitted": "auto-replied"}, True),
        ({"List_Id": "<news.example.com>"}, True),
        ({"Precedence": "bulk"}, True),
        ({"Return_Path": "<>"}, True),
        ({"From": "no-reply@example.com"}, True),
    ],
)
def test_automated_mail_is_recognized(headers, expected):
    assert parse_email(bytes(build_raw_email(**headers))).is_automated is expected
