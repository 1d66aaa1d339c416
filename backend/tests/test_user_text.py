"""A user's text stays text in every output that user_text_outputs.py lists."""

import csv
import html
import re
from io import BytesIO, StringIO

import pytest
from icalendar import Calendar
from pypdf import PdfReader

from dev.standins._smtp import parse_message
from onefold.providers.mime import serialize_email
from tests import user_text_outputs as outputs
from tests.user_text_outputs import TEXT

FIRST_LINE = TEXT.splitlines()[0]


def parametrize_outputs(table):
    return pytest.mark.parametrize("build_output", table.values(), ids=table)


@pytest.fixture(autouse=True)
def name_business(organization, owner, time_machine):
    time_machine.move_to("2031-08-01T08:00Z")
    organization.name = organization.address = owner.user.display_name = TEXT
    organization.save()
    owner.user.save()


def remove_whitespace(text):
    return "".join(text.split())


def assert_is_escaped(markup):
    assert "<u id" not in markup
    assert FIRST_LINE in html.unescape(markup)


@parametrize_outputs(outputs.PAGES)
def test_page_escapes_text(api, build_output):
    assert_is_escaped(build_output(api).decode())


@parametrize_outputs(outputs.EMAILS)
def test_email_escapes_text_and_gains_no_header(api, build_output, email_standin, mailoutbox):
    build_output(api)
    emails = [*email_standin.received, *map(parse_message, map(serialize_email, mailoutbox))]
    assert emails
    for email in emails:
        assert "X-Evil" not in email["headers"]
        assert FIRST_LINE in email["text"]
        if email["html"]:
            assert_is_escaped(email["html"])


@parametrize_outputs(outputs.PDFS)
def test_pdf_prints_text_literally(api, build_output):
    text = "".join(page.extract_text() for page in PdfReader(BytesIO(build_output(api))).pages)
    literal_count = remove_whitespace(text).count(remove_whitespace(FIRST_LINE))
    assert literal_count == text.count("X-Evil:1") > 0


@parametrize_outputs(outputs.CALENDARS)
def test_calendar_gains_no_property(api, build_output):
    content = build_output(api)
    assert not re.search(rb"[\r\n]X-Evil", content)
    assert FIRST_LINE in Calendar.from_ical(content).events[0]["summary"]


@parametrize_outputs(outputs.CSV_FILES)
def test_csv_has_no_formula_and_gains_no_row(api, build_output):
    header, row = csv.reader(StringIO(build_output(api).decode("utf-8-sig"), newline=""))
    assert {cell[:2] for cell in [*header, *row] if FIRST_LINE in cell} == {"'="}


@parametrize_outputs(outputs.FILE_RESPONSES)
def test_file_name_adds_no_header(api, build_output):
    response = build_output(api)
    assert response.status_code == 200
    assert all(value.isprintable() for value in response.headers.values())
