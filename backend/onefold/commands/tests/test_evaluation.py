"""Scores the rules on the model-labelled commands in evaluation/. Never tune on held_out.*.txt.

A line is `command => action name=value; name=value && action …`. A record is given by its label,
`?` is a name that matches several, and `-` is a command that must not be understood.
"""

from datetime import datetime
from pathlib import Path
from zoneinfo import ZoneInfo

import pytest

from onefold.accounts.models import User
from onefold.commands.clause import Context
from onefold.commands.language import load_language
from onefold.commands.previews import build_preview, parse_in_any_language
from onefold.contacts.services import create_contact
from onefold.core.actors import Role
from onefold.courses.tests.factories import CourseFactory
from onefold.deals.tests.factories import DealFactory
from onefold.finance.models import Invoice
from onefold.finance.tests.factories import InvoiceFactory
from onefold.tasks.tests.factories import TaskFactory
from tests.support import create_member

EVALUATION_DIRECTORY = Path(__file__).parent / "evaluation"
MONDAY = datetime(2027, 1, 11, 8, tzinfo=ZoneInfo("America/New_York"))
MIN_ACCURACY = {"tuning": 1, "held_out": 0.9}
CONTACT_NAMES = [
    *("Ana Álvarez", "Ana Kowalski", "Dana Whitfield", "Kenji Mori", "Priya Raman"),
    *("Tom Becker", "José Núñez", "María García", "May Chen", "Omar Haddad"),
]
DEAL_CONTACTS = {
    "Alder Lane": "Ana Álvarez",
    "Cedar Court": "Dana Whitfield",
    "Website redesign": "Kenji Mori",
    "Ático centro": "José Núñez",
}
INVOICE_STATUSES = {"Kenji Mori": "sent", "Priya Raman": "draft", "José Núñez": "sent"}


@pytest.fixture
def records(actor):
    contacts = {}
    for name in CONTACT_NAMES:
        first_name, last_name = name.split()
        contacts[name] = create_contact(actor, {"first_name": first_name, "last_name": last_name})
    for title, name in DEAL_CONTACTS.items():
        DealFactory(title=title, contact=contacts[name])
    for title in ("Send comparables", "Order signs", "Revisar contrato"):
        TaskFactory(title=title)
    for name, status in INVOICE_STATUSES.items():
        invoice = InvoiceFactory(contact=contacts[name], status=status)
        number = f"INV-2027-{invoice.sequence:04}"
        Invoice.objects.filter(id=invoice.id).update(year=2027, number=number)
    CourseFactory(title="Home buying basics")
    user = User.objects.create(email="leo@example.com", display_name="Leo Park")
    create_member(Role.MEMBER, user=user)


def format_value(value, labels):
    if value.startswith("action:"):
        return value
    if value.startswith("2027-"):
        return value[5:16].replace("T", " ")
    return labels.get(value, value)


def describe_action(action):
    labels = {option["id"]: option["label"] for option in action["options"]}
    params = dict(action["params"])
    params |= {f"values.{name}": value for name, value in params.pop("values", {}).items()}
    values = {name: format_value(value, labels) for name, value in params.items()}
    values |= {each["name"]: "?" if each["options"] else "no match" for each in action["choices"]}
    return action["type"], values


def parse_label(label):
    actions = [] if label == "-" else [each.split(" ", 1) for each in label.split(" && ")]
    return [
        (action_type, dict(pair.split("=", 1) for pair in pairs.split("; ")))
        for action_type, pairs in actions
    ]


@pytest.mark.parametrize("language_code", ["en", "es"])
@pytest.mark.parametrize("split", MIN_ACCURACY)
def test_rules_meet_the_accuracy_target(actor, records, split, language_code):
    context = Context(actor, load_language(language_code), MONDAY)
    lines = (EVALUATION_DIRECTORY / f"{split}.{language_code}.txt").read_text().splitlines()
    failures, unsafe_count = {}, 0
    for line in lines:
        text, label = line.split(" => ")
        preview = build_preview(*parse_in_any_language(text, context))
        actual, expected = list(map(describe_action, preview["actions"])), parse_label(label)
        if actual != expected:
            failures[text] = actual
        unexpected_types = [each[0] for each in actual if each not in expected]
        unsafe_count += any(name.startswith(("delete_", "send_")) for name in unexpected_types)
    correct_count = len(lines) - len(failures)
    summary = f"{split}.{language_code}: {correct_count} of {len(lines)}, {unsafe_count} unsafe"
    print(summary)
    is_met = correct_count >= MIN_ACCURACY[split] * len(lines) and unsafe_count == 0
    # Held-out failures stay hidden, so that they cannot guide a change to the rules.
    assert is_met, failures if split == "tuning" else summary
