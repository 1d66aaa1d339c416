import factory

from onefold.campaigns.models import Campaign, CampaignRecipient
from onefold.contacts.tests.factories import ContactFactory


class CampaignFactory(factory.django.DjangoModelFactory):
    name = "Spring listings"
    audience_tag = "buyer"
    subject = "New homes, {{firstName|friend}}"
    body = '<p>Hi {{firstName|there}}, <a href="https://example.com/homes?a=1&amp;b=2">look</a></p>'

    class Meta:
        model = Campaign


class SmsCampaignFactory(CampaignFactory):
    channel = "sms"
    subject = ""
    body = "Hi {{firstName|there}} & family"


class BuyerFactory(ContactFactory):
    email = factory.Sequence("buyer{}@example.com".format)
    phone = factory.Sequence(lambda number: f"+1202666{number % 10_000:04}")
    tags = ["buyer"]


class RecipientFactory(factory.django.DjangoModelFactory):
    campaign = factory.SubFactory(CampaignFactory)
    contact = factory.SubFactory(BuyerFactory)

    class Meta:
        model = CampaignRecipient
