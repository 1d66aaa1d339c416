from io import BytesIO

import pytest
from openpyxl import Workbook

from onefold.imports.tables.spreadsheet import read_spreadsheet_table
from onefold.imports.tables.table import UnreadableFile
from onefold.imports.tests.support import import_file, list_contacts, upload_file


def build_workbook(*sheets):
    workbook, output = Workbook(), BytesIO()
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    workbook.save(output)
    return output.getvalue()


def build_card(*lines):
    return b"\r\n".join([b"BEGIN:VCARD", b"VERSION:3.0", *lines, b"END:VCARD\r\n"])


@pytest.mark.parametrize(
    "content",
    [
        "\ufeffName,Email\r\nAna Ruiz,ana@example.com\r\n",
        "Name\tEmail\rAna Ruiz\tana@example.com",
        "sep=;\nName;Email\nRuiz, Ana;ana@example.com",
        "Our customers,\n\nNombre,Apellidos,Correo electrónico\nAna,Ruiz,ana@example.com",
        'name, "e-mail"\nAna  Ruiz , "Ruiz, Ana <ana@example.com>"\n,\n',
        "Person - Name,Person - Email - Work\nAna Ruiz,ana@example.com",
        "firstName,lastName,Who to write to\nAna,Ruiz,ana@example.com",
        "Name,Email,Phone\nAna Ruiz,ana@example.com,N/A",
        "```csv\nName,Email\n----,-----\nAna\0 Ruiz,ana@example.com\n```",
    ],
)
def test_csv_dialect_gives_the_same_contact(api, content):
    import_file(api, content)
    assert list_contacts(api, "displayName", "email") == [("Ana Ruiz", "ana@example.com")]


def test_file_without_a_header_keeps_its_first_row(api):
    assert import_file(api, "ana@example.com\nben@example.com")["createdCount"] == 2


def test_repeated_header_names_are_separate_columns(api):
    mapping = upload_file(api, "Email,Email\na@example.com,b@example.com").json()["mapping"]
    assert mapping == {"Email": "email", "Email (2)": "email"}


def test_utf_16_imports_once_chosen(api):
    import_file(api, "Name\tCompany\nJosé\t山田".encode("utf-16"), encoding="utf-16")
    assert list_contacts(api, "firstName", "company") == [("José", "山田")]


def test_address_parts_of_home_and_business_do_not_mix(api):
    header = "Name,Business Country/Region,Home Street,Home City,Home State,Home Postal Code"
    import_file(api, f"{header}\nAna,Canada,1 Elm St,Austin,TX,73301")
    assert list_contacts(api, "address") == [("1 Elm St\nAustin, TX 73301",)]


def test_starred_google_label_marks_the_primary_email(api):
    header = "E-mail 1 - Type,E-mail 1 - Value,E-mail 2 - Type,E-mail 2 - Value"
    import_file(api, f"{header}\nHome,a@example.com,* Work,b@example.com")
    assert list_contacts(api, "email") == [("b@example.com",)]


def test_mailchimp_file_name_opts_out(api):
    import_file(api, "Email Address\na@example.com", "nonsubscribed_email_audience_export_0a.csv")
    assert list_contacts(api, "emailSubscribed") == [(False,)]


@pytest.mark.parametrize(
    ("row", "expected_text"),
    [
        ("Ana,1.20256E+10,", "spreadsheet shortened"),
        ("Ana,call me,", "not a valid phone"),
        ("Ana,,maybe", "not a subscription status"),
        ("Ruiz, Ana,,yes", "more cells than the header"),
        (",,yes", "Enter a name"),
        ("a" * 101, "longer than 100"),
    ],
)
def test_bad_row_is_reported_and_the_others_import(api, row, expected_text):
    result = import_file(api, f'Name,Phone,Subscribed\n"Ben\nOde",,\n{row}')
    assert (result["createdCount"], result["errors"][0]["line"]) == (1, 4)
    assert expected_text in result["errors"][0]["message"]


@pytest.mark.parametrize(
    ("content", "expected_text"),
    [
        (" \n", "empty"),
        ("Name,Email\n", "no contacts"),
        ('Name,Email\n"Ana,a@example.com\nBen,b@example.com', "Line 2"),
        (b"PK\x03\x04 damaged", "not a readable XLSX"),
        (b"%PDF-1.7", "Save the file as CSV"),
        ("Name\n" + "Ana\n" * 200_001, "200,000 rows"),
    ],
    ids=lambda value: value[:20],
)
def test_unreadable_file_is_refused_with_its_cause(api, content, expected_text):
    response = upload_file(api, content)
    assert response.status_code == 400
    assert expected_text in response.json()["message"]


def test_file_past_the_size_limit_is_refused(api, monkeypatch):
    monkeypatch.setattr("onefold.imports.views.MAX_FILE_BYTES", 5)
    assert upload_file(api, "Name\nAna").status_code == 413


def test_workbook_reads_a_numeric_phone_from_the_sheet_with_contacts(api):
    content = build_workbook([["Summary"]], [["Name", "Phone"], ["Ana", 2025550117]])
    import_file(api, content, "contacts.xlsx")
    assert list_contacts(api, "firstName", "phone") == [("Ana", "+12025550117")]


def test_workbook_error_names_the_sheets_row_number(api):
    content = build_workbook([[], [], [None, "Name", "Email"], [None, "Ana", "ana(at)example"]])
    assert import_file(api, content, "contacts.xlsx")["errors"][0]["line"] == 4


def test_vcard_fold_may_split_a_character(api):
    import_file(api, build_card(b"FN:Jos\xc3\r\n \xa9"))
    assert list_contacts(api, "firstName") == [("José",)]


def test_vcard_property_may_have_its_own_charset(api):
    import_file(api, build_card(b"N;CHARSET=Windows-1252:Wei\xdf;J\xfcrgen"))
    assert list_contacts(api, "displayName") == [("Jürgen Weiß",)]


def test_vcard_lowest_preference_is_the_primary_phone(api):
    lines = (b"TEL;PREF=2:202-555-0100", b"TEL;PREF=1:tel:+1-202-555-0117;ext=12")
    import_file(api, build_card(*lines))
    assert list_contacts(api, "phone") == [("+12025550117 x12",)]


def test_damaged_vcard_fails_alone(api):
    result = import_file(api, build_card(b"FN;no value") + build_card(b"FN:Ana"))
    assert (result["createdCount"], result["errors"][0]["line"]) == (1, 1)


def test_vcard_soft_line_break_may_have_trailing_spaces(api):
    import_file(api, build_card(b"FN;ENCODING=QUOTED-PRINTABLE:Jos=  ", b"=C3=A9"))
    assert list_contacts(api, "firstName") == [("José",)]


def test_small_workbook_with_a_distant_cell_is_refused_before_it_is_loaded():
    workbook, output = Workbook(), BytesIO()
    workbook.active["A1"] = workbook.active["CA1000000"] = "Name"
    workbook.save(output)
    with pytest.raises(UnreadableFile, match="too large"):
        read_spreadsheet_table(output, bool)


def test_workbook_that_unpacks_past_the_limit_is_refused(monkeypatch):
    monkeypatch.setattr("onefold.imports.tables.spreadsheet.MAX_UNPACKED_BYTES", 1000)
    with pytest.raises(UnreadableFile, match="too large"):
        read_spreadsheet_table(BytesIO(build_workbook([["Name"]])), bool)


def test_tag_with_a_no_break_space_equals_the_typed_tag(api):
    import_file(api, "Name,Tags\nAna,past\u00a0client")
    assert list_contacts(api, "tags") == [(["past client"],)]
