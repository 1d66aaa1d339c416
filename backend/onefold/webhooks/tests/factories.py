import factory

from onefold.webhooks.models import DeliveryStatus, Webhook, WebhookDelivery, generate_secret


class WebhookFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Webhook

    name = "Accounting"
    # No request can be sent to this scheme. A test that delivers passes its receiver's URL.
    url = "unset:"
    secret = factory.LazyFunction(generate_secret)


class WebhookDeliveryFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = WebhookDelivery

    webhook = factory.SubFactory(WebhookFactory)
    event_type = "deal.won"
    body = '{"type":"deal.won"}'
    status = DeliveryStatus.FAILED
