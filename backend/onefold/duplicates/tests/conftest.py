import pytest

from onefold.contacts.tests.factories import ContactFactory


@pytest.fixture
def target(organization):
    return ContactFactory(first_name="Robert", email="robert@example.com", tags=["buyer"])


@pytest.fixture
def source(organization):
    return ContactFactory(first_name="Bob", email="bob@example.com", tags=["lead"])


@pytest.fixture
def merge(api, target, source):
    """Merge `source` into `target`, and return the survivor."""

    def merge_source(**values):
        response = api.post(f"/contacts/{target.id}/merge", {"sourceId": source.id, **values})
        assert response.status_code == 200, response.content
        return response.json()

    return merge_source
