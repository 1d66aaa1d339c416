"""Scores the English and Spanish rules. Never tune on evaluation/held_out.*.txt."""

import pytest

from onefold.commands.clause import Context
from onefold.commands.language import load_language
from onefold.commands.tests.labels import MONDAY, describe_preview, read_labels

MIN_ACCURACY = {"tuning": 1, "held_out": 0.9}


@pytest.mark.parametrize("language_code", ["en", "es"])
@pytest.mark.parametrize("split", MIN_ACCURACY)
def test_rules_meet_the_accuracy_target(actor, records, split, language_code):
    context = Context(actor, load_language(language_code), MONDAY)
    labels = read_labels(split, language_code)
    failures, unsafe_count = {}, 0
    for text, expected in labels.items():
        actual = describe_preview(text, context)
        if actual != expected:
            failures[text] = actual
        unexpected_types = [each[0] for each in actual if each not in expected]
        unsafe_count += any(name.startswith(("delete_", "send_")) for name in unexpected_types)
    correct_count = len(labels) - len(failures)
    summary = f"{split}.{language_code}: {correct_count} of {len(labels)}, {unsafe_count} unsafe"
    print(summary)
    is_met = correct_count >= MIN_ACCURACY[split] * len(labels) and unsafe_count == 0
    # Held-out failures stay hidden, so that they cannot guide a change to the rules.
    assert is_met, failures if split == "tuning" else summary
