import pytest

from onefold.custom_fields.tests.factories import create_field_of_each_type


@pytest.fixture
def fields(organization):
    return create_field_of_each_type()
