import pytest
from hypothesis import given
from hypothesis import strategies as st
from rest_framework.exceptions import ValidationError

from onefold.core.rich_text import RichTextField, clean_rich_text, convert_html_to_text


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        ("<p><strong>Hi</strong><script>alert(1)</script></p>", "<p><strong>Hi</strong></p>"),
        ('<p onclick="run()" style="color:red">Hi</p>', "<p>Hi</p>"),
        ('<a href="javascript:run()">Hi</a>', '<a rel="noopener noreferrer">Hi</a>'),
        ('<a href="/settings">Hi</a>', '<a rel="noopener noreferrer">Hi</a>'),
        ("<p></p><p><br>&nbsp;</p>", ""),
    ],
)
def test_clean_rich_text_applies_the_allow_list(html, expected):
    assert clean_rich_text(html) == expected


@given(st.lists(st.sampled_from(["<", ">", "![", "!--", "/", "ol", "li", "a", "script", "&", " "])))
def test_clean_rich_text_accepts_malformed_markup(fragments):
    assert "<script" not in clean_rich_text("".join(fragments))


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        ("<h1>Title</h1>\n<p>One<br>two &amp; three</p>", "Title\n\nOne\ntwo & three"),
        ("<ul><li><p>A</p></li><li><p>B</p></li></ul><p>C</p>", "- A\n- B\n\nC"),
        ("<ol><li>A</li><li>B</li></ol>", "1. A\n2. B"),
        (
            '<a href="https://example.com/?a=1&amp;b=2">See</a>',
            "See (https://example.com/?a=1&b=2)",
        ),
        ('<a href="mailto:ana@example.com">ana@example.com</a>', "ana@example.com"),
        ("<style>p{color:red}</style>Hi", "Hi"),
    ],
)
def test_convert_html_to_text_keeps_structure_and_links(html, expected):
    assert convert_html_to_text(html) == expected


@pytest.mark.parametrize(
    ("html", "expected_message"),
    [("<p></p>", "blank"), ("<div>" * 51 + "Hi", "50 levels"), ("a" * 100_001, "100000")],
    ids=["empty", "nested", "long"],
)
def test_rich_text_field_rejects_input_outside_its_limits(html, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        RichTextField().run_validation(html)
