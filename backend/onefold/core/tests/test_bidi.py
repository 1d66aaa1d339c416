import pytest

from onefold.core.mail import EmailContent, build_email
from onefold.core.templatetags.bidi import get_direction, isolate_lines


@pytest.mark.parametrize(
    ("text", "expected"), [("14 Alder Lane", "ltr"), ("12 شارع King", "rtl"), ("310-12", "ltr")]
)
def test_direction_follows_the_first_letter(text, expected):
    assert get_direction(text) == expected


def test_each_line_has_its_own_direction():
    expected = '<bdi dir="rtl">الرياض</bdi><br><bdi dir="ltr">1234 5678</bdi>'
    assert isolate_lines("الرياض\r\n1234 5678") == expected


def test_isolated_lines_are_escaped():
    assert isolate_lines("<b>") == '<bdi dir="ltr">&lt;b&gt;</bdi>'


def test_email_has_the_direction_of_its_subject():
    email = build_email("ana@example.com", EmailContent("فاتورة INV-1", []))
    assert 'dir="rtl"' in email.alternatives[0][0]
