from onefold.contacts.tests.factories import ContactFactory
from onefold.core.models import Event
from onefold.core.tenancy import organization_scope
from onefold.imports.tests.support import import_file, list_contacts


def test_known_email_in_another_case_updates_the_contact(api):
    ContactFactory(first_name="Ana", email="ana@example.com")
    result = import_file(api, "Email,Company\nANA@Example.com,Acme")
    assert (result["createdCount"], result["updatedCount"]) == (0, 1)
    assert list_contacts(api, "firstName", "company") == [("Ana", "Acme")]


def test_one_phone_number_in_two_formats_is_one_contact(api):
    import_file(api, "Name,Phone\nAna,(202) 555-0117\nAna Ruiz,+1 202.555.0117")
    assert list_contacts(api, "displayName") == [("Ana Ruiz",)]


def test_email_match_precedes_phone_match(api):
    ContactFactory(first_name="Ana", phone="+12025550117")
    ContactFactory(first_name="Ben", email="ben@example.com")
    import_file(api, "Email,Phone,Company\nben@example.com,202-555-0117,Acme")
    assert list_contacts(api, "firstName", "company") == [("Ana", ""), ("Ben", "Acme")]


def test_people_who_share_a_phone_number_stay_separate(api):
    rows = "Ana,ana@example.com,202-555-0100\nBen,ben@example.com,202-555-0100"
    assert import_file(api, f"Name,Email,Phone\n{rows}")["createdCount"] == 2


def test_shared_phone_number_does_not_replace_another_first_name(api):
    ContactFactory(first_name="Ana", last_name="Ruiz", phone="+12025550100")
    import_file(api, "Name,Phone\nBen Ruiz,202-555-0100")
    assert list_contacts(api, "displayName") == [("Ana Ruiz",), ("Ben Ruiz",)]


def test_repeated_import_of_a_shared_phone_number_adds_nobody(api):
    content = "Name,Phone\nAna Ruiz,202-555-0100\nBen Ruiz,202-555-0100"
    assert [import_file(api, content)["createdCount"] for _ in range(2)] == [2, 0]


def test_initial_matches_a_first_name_with_the_same_phone_number(api):
    ContactFactory(first_name="A.", last_name="Ruiz", phone="+12025550100")
    import_file(api, "Name,Phone\nAna Ruiz,202-555-0100")
    assert list_contacts(api, "displayName") == [("Ana Ruiz",)]


def test_new_email_is_added_after_the_existing_one(api):
    ContactFactory(first_name="Ana", email="ana@example.com", phone="+12025550117")
    import_file(api, "Name,Email,Phone\nAna,ana@example.org,202-555-0117")
    assert list_contacts(api, "email", "additionalEmails") == [
        ("ana@example.com", ["ana@example.org"])
    ]


def test_row_without_email_or_phone_matches_on_name_and_company(api):
    ContactFactory(first_name="Ana", company="Acme")
    result = import_file(api, "Name,Company\nAna,Acme\nAna,Globex")
    assert (result["createdCount"], result["updatedCount"]) == (1, 1)


def test_namesakes_with_different_profile_pages_stay_separate(api):
    rows = "Ana,https://example.com/in/a1\nAna,https://example.com/in/a2"
    assert import_file(api, f"Name,URL\n{rows}")["createdCount"] == 2


def test_import_does_not_resubscribe(api):
    ContactFactory(email="ana@example.com", email_subscribed=False, sms_subscribed=False)
    import_file(api, "Email,Email subscribed,SMS subscribed\nana@example.com,yes,yes")
    assert list_contacts(api, "emailSubscribed", "smsSubscribed") == [(False, False)]


def test_new_contact_inherits_the_opt_out_of_a_deleted_one(api):
    ContactFactory(email="ana@example.com", email_subscribed=False).set_deleted(True)
    import_file(api, "Email\nana@example.com")
    assert list_contacts(api, "emailSubscribed") == [(False,)]


def test_contact_of_another_organization_does_not_match(api, other_organization):
    with organization_scope(other_organization.id):
        ContactFactory(email="ana@example.com")
    assert import_file(api, "Email\nana@example.com")["createdCount"] == 1


def test_events_have_the_import_source(api):
    ContactFactory(email="ana@example.com")
    import_file(api, "Email,Company\nana@example.com,Acme\nben@example.com,Acme")
    assert set(Event.objects.filter(resource="contacts").values_list("type", "source")) == {
        ("contact.created", "import"),
        ("contact.updated", "import"),
    }
