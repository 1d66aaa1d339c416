import json
from pathlib import Path

import pytest

from tests.support import get_results

# The app's offline search passes the same vectors.
VECTORS = json.loads(Path(__file__).with_name("search_vectors.json").read_text())


@pytest.mark.parametrize(("query", "expected_names"), VECTORS["cases"])
def test_search_finds_the_contacts_of_each_shared_vector(api, query, expected_names):
    for contact in VECTORS["contacts"]:
        api.post("/contacts", contact)
    assert get_results(api, "/contacts", {"search": query}, "firstName") == expected_names
