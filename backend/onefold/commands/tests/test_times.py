"""Checks the time of day that each language reads, against evaluation/times.<code>.txt.

A line is `command => MM-DD HH:MM`, then `+minutes` for a duration. `?` is an ambiguous time.
"""

import pytest

from onefold.commands.clause import Context
from onefold.commands.language import LANGUAGE_CODES, load_language
from onefold.commands.parser import parse_command
from onefold.commands.tests.labels import MONDAY, format_value, read_table


def describe_time(text, context):
    [intent] = parse_command(text, context)
    if intent.ambiguous_names:
        return "?"
    values = intent.values
    instant = format_value(values.get("dueAt") or values["startAt"], {})
    return f"{instant} +{values['durationMin']}" if "durationMin" in values else instant


@pytest.mark.parametrize("code", LANGUAGE_CODES)
def test_time_is_read_or_marked_ambiguous(actor, code):
    context = Context(actor, load_language(code), MONDAY)
    expected = read_table("times", code)
    assert {text: describe_time(text, context) for text in expected} == expected


@pytest.mark.parametrize(
    ("code", "text"),
    [
        ("en", "task X tomorrow at nine forty-five am"),
        ("pt", "tarefa X amanhã ao meio-dia e meia"),
        ("it", "attività X domani all'una e mezza"),
        ("de", "Aufgabe X morgen um fünf vor halb vier"),
        ("ja", "タスク 明日の朝七時にX"),
    ],
)
def test_time_is_removed_from_the_title(actor, code, text):
    [intent] = parse_command(text, Context(actor, load_language(code), MONDAY))
    assert intent.values["title"] == "X"
