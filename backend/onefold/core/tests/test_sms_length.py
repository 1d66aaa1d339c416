import json
from dataclasses import asdict
from pathlib import Path

import pytest

from onefold.core.sms_length import measure_sms
from onefold.core.text import to_camel_case

# The app's tests read the same file.
VECTORS = json.loads(Path(__file__).with_name("sms_vectors.json").read_text("utf-8"))


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_measure_sms_matches_the_shared_vectors(vector):
    length = measure_sms("".join(run["text"] * run["count"] for run in vector["runs"]))

    actual = {to_camel_case(name): value for name, value in asdict(length).items()}
    assert actual == vector["expected"]
