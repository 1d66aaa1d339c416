"""Checks each language's rules against its table, evaluation/coverage.<code>.txt."""

import json
import re

import pytest
from django.conf import settings

from onefold.commands.clause import Context
from onefold.commands.language import LANGUAGE_CODES, get_language, load_language
from onefold.commands.parser import SEND_AND_DELETE_PREFIXES
from onefold.commands.tests.labels import MONDAY, describe_preview, read_labels
from onefold.contacts.services import create_contact
from onefold.courses.tests.factories import CourseFactory
from onefold.deals.tests.factories import DealFactory
from onefold.tasks.tests.factories import TaskFactory
from onefold.webhooks.tests.factories import WebhookFactory

# English and Spanish have their tables in test_evaluation.py.
COVERED_CODES = [code for code in LANGUAGE_CODES if code not in {"en", "es"}]
APP_LOCALE_DIRECTORY = settings.BASE_DIR.parent / "frontend/src/i18n/locales"
CONTACT_NAMES = [
    *(("Léa", "Martin"), ("Anna", "Rossi"), ("Jan", "de Vries"), ("Jörg", "Weiß")),
    *(("太郎", "田中"), ("佐藤花子", ""), ("芳", "王"), ("李明", "")),
    *(("دانة", "الخطيب"), ("أحمد", "سالم"), ("ليلى", "حسن")),
]


@pytest.fixture
def international_records(actor, records):
    for first_name, last_name in CONTACT_NAMES:
        create_contact(actor, {"first_name": first_name, "last_name": last_name})
    for title in ("屋根の修理", "办公室装修", "فيلا النخيل"):
        DealFactory(title=title, contact=None)
    for title in ("看板の注文", "订购招牌", "طلب اللافتات"):
        TaskFactory(title=title)
    for title in ("住宅購入入門", "购房入门", "أساسيات الشراء"):
        CourseFactory(title=title)
    WebhookFactory(name="Zapier")


def list_rule_kinds(code):
    return {(rule.type, rule.extract, rule.requires) for rule in load_language(code).rules}


def list_choice_keys(code):
    return {name: set(keys) for name, keys in load_language(code).data["choices"].items()}


def read_app_hint(code):
    messages = json.loads((APP_LOCALE_DIRECTORY / f"{code}.json").read_text())["commands"]
    return re.search("[“„«「\u2018](.+)[”“»」\u2019]", messages["invitation"])[1].strip()


def list_unexpected_sends_and_deletions(actions, label):
    return [
        each
        for each in actions
        if each[0].startswith(SEND_AND_DELETE_PREFIXES) and each not in label
    ]


def test_every_app_language_has_rules():
    assert sorted(dict(settings.LANGUAGES)) == LANGUAGE_CODES


@pytest.mark.parametrize(
    ("code", "expected"), [("zh-hans", "zh-hans"), ("pt-br", "pt"), ("sv", "en"), (None, "en")]
)
def test_language_code_selects_the_rules(code, expected):
    assert get_language(code).code == expected


@pytest.mark.parametrize("code", LANGUAGE_CODES)
def test_language_has_the_same_rule_types_as_english(code):
    assert list_rule_kinds(code) == list_rule_kinds("en")


@pytest.mark.parametrize("code", LANGUAGE_CODES)
def test_language_has_the_same_choices_as_english(code):
    assert list_choice_keys(code) == list_choice_keys("en")


@pytest.mark.parametrize("code", COVERED_CODES)
def test_table_has_every_example_that_the_app_shows(code):
    examples = {*load_language(code).examples, read_app_hint(code)}
    assert examples <= {text for text, label in read_labels("coverage", code).items() if label}


@pytest.mark.parametrize("code", COVERED_CODES)
def test_table_has_every_rule_type(code):
    labels = read_labels("coverage", code).values()
    action_types = {action_type for label in labels for action_type, _values in label}
    assert action_types == {rule.type for rule in load_language(code).rules}


@pytest.mark.parametrize("code", COVERED_CODES)
def test_rules_read_the_table(actor, international_records, code):
    context = Context(actor, load_language(code), MONDAY)
    labels = read_labels("coverage", code)
    previews = {text: describe_preview(text, context) for text in labels}
    failures = [f"{text}: {each}" for text, each in previews.items() if each != labels[text]]
    assert not failures, "\n".join(failures)


@pytest.mark.parametrize("code", LANGUAGE_CODES)
def test_no_other_language_misreads_a_send_or_a_deletion(actor, international_records, code):
    # The user's language has another script, so that the table meets each language's rules in turn.
    context = Context(actor, load_language("ja" if code == "ar" else "ar"), MONDAY)
    labels = read_labels("coverage" if code in COVERED_CODES else "tuning", code)
    misread_texts = [
        text
        for text, label in labels.items()
        if list_unexpected_sends_and_deletions(describe_preview(text, context), label)
    ]
    assert misread_texts == []


@pytest.mark.parametrize(
    ("code", "text"),
    [("en", "mail Dana later"), ("de", "Text Dana korrigieren"), ("es", "excluir a Dana")],
)
def test_shared_word_does_not_send_or_delete(actor, records, code, text):
    assert describe_preview(text, Context(actor, load_language(code), MONDAY)) == []


def test_explicit_verb_sends_in_another_language(actor, records):
    context = Context(actor, load_language("ja"), MONDAY)
    expected = [("send_sms", {"contactId": "Dana Whitfield", "body": "late"})]
    assert describe_preview("send a text to Dana: late", context) == expected


@pytest.mark.parametrize(
    ("code", "text"),
    [
        ("en", "mark Cedar Court as not won"),
        ("en", "Kenji hasn't paid"),
        ("en", "Kenji paid?"),
        ("en", "move my meeting with Dana to Friday"),
        ("en", "meeting with Dana tomorrow is cancelled"),
        ("es", "¿ganamos Cedar Court?"),
        ("es", "mueve la reunión con Dana a mañana"),
        ("es", "reunión con Dana mañana cancelada"),
        ("de", "Cedar Court ist noch nicht gewonnen"),
        ("de", "verschiebe den Termin mit Dana auf Freitag"),
        ("de", "Termin mit Dana morgen abgesagt"),
        ("fr", "l'affaire Cedar Court est gagnée ?"),
        ("fr", "affaire Cedar Court pas gagnée"),
        ("fr", "rdv avec Dana demain annulé"),
    ],
)
def test_negation_question_or_change_to_a_meeting_is_refused(actor, records, code, text):
    assert describe_preview(text, Context(actor, load_language(code), MONDAY)) == []


def test_record_name_may_contain_a_refusal_word(actor):
    TaskFactory(title="Prepare the meeting")
    context = Context(actor, load_language("en"), MONDAY)
    expected = [("complete_task", {"taskId": "Prepare the meeting"})]
    assert describe_preview("complete task prepare the meeting", context) == expected


def test_request_may_end_in_a_question_mark(actor, records):
    context = Context(actor, load_language("en"), MONDAY)
    expected = [("win_deal", {"dealId": "Cedar Court"})]
    assert describe_preview("can you mark Cedar Court as won?", context) == expected
