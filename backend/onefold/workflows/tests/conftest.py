import pytest


@pytest.fixture
def organization(organization):
    organization.address = "12 Quay Street"
    organization.save()
    return organization
