import pytest

from onefold.campaigns.tests.factories import CampaignFactory, SmsCampaignFactory


@pytest.fixture(autouse=True)
def extend_time_slice(monkeypatch):
    """A slow machine must not end a slice early."""
    monkeypatch.setattr("onefold.campaigns.delivery.SLICE_SECONDS", 600)


@pytest.fixture
def campaign(organization, owner, email_standin):
    """An email draft for the tag "buyer", in an organization that can send it."""
    organization.address = "12 Quay Street\nPortland"
    organization.save()
    return CampaignFactory(owner=owner.user)


@pytest.fixture
def sms_campaign(sms_standin):
    return SmsCampaignFactory()
