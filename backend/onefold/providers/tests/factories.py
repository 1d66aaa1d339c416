import factory

from onefold.providers.models import Provider


class ProviderFactory(factory.django.DjangoModelFactory):
    """An AI provider with no address, so that a call to it connects nowhere."""

    kind = "ai"
    secret = "test-key"
    chat_model = "test-model"

    class Meta:
        model = Provider
