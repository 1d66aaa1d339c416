import json
from pathlib import Path

import pytest

from tests.support import get_results

# The app's offline search passes the same vectors.
VECTORS = json.loads(Path(__file__).with_name("search_vectors.json").read_text())


@pytest.mark.parametrize(("query", "expected_names"), VECTORS["cases"])
@pytest.mark.parametrize("other_filters", [{}, {"hot": False}])
def test_search_finds_the_contacts_of_each_shared_vector(api, query, expected_names, other_filters):
    for contact in VECTORS["contacts"]:
        api.post("/contacts", contact)
    names = get_results(api, "/contacts", {"search": query, **other_filters}, "firstName")
    assert names == expected_names


def test_search_past_the_length_limit_is_refused(api):
    assert api.get("/contacts", {"search": "a" * 201}).status_code == 400
