import pytest

from onefold.core.templatetags.wrapping import keep_numbers_whole


@pytest.mark.parametrize("text", ["Invoice INV-2027-0042 from Acme", "請求書INV-2027-0042です"])
def test_document_number_is_an_inline_block(text):
    assert '<span style="display:inline-block">INV-2027-0042</span>' in keep_numbers_whole(text)


def test_other_text_is_only_escaped():
    assert keep_numbers_whole("<b>Follow-up</b>") == "&lt;b&gt;Follow-up&lt;/b&gt;"
