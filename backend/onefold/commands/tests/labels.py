"""Reads the model-labelled commands in evaluation/, and describes previews in the same form.

A line is `command => action name=value; name=value && action …`. A record is given by its label,
`?` is a name that matches several, and `-` is a command that must not be understood.
"""

from datetime import datetime
from pathlib import Path
from zoneinfo import ZoneInfo

from onefold.commands.parser import parse_in_any_language
from onefold.commands.previews import build_preview

EVALUATION_DIRECTORY = Path(__file__).parent / "evaluation"
MONDAY = datetime(2027, 1, 11, 8, tzinfo=ZoneInfo("America/New_York"))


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


def read_table(split, language_code):
    lines = (EVALUATION_DIRECTORY / f"{split}.{language_code}.txt").read_text().splitlines()
    return dict(line.split(" => ") for line in lines)


def read_labels(split, language_code):
    return {text: parse_label(label) for text, label in read_table(split, language_code).items()}


def describe_preview(text, context):
    preview = build_preview(*parse_in_any_language(text, context))
    return list(map(describe_action, preview["actions"]))
