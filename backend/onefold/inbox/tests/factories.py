import factory

from onefold.contacts.tests.factories import ContactFactory
from onefold.inbox import models


class ThreadFactory(factory.django.DjangoModelFactory):
    channel = "email"
    contact = factory.SubFactory(ContactFactory)

    class Meta:
        model = models.Thread


class MessageFactory(factory.django.DjangoModelFactory):
    thread = factory.SubFactory(ThreadFactory)
    channel = "email"
    direction = "in"
    status = "delivered"
    body = "Hello"

    class Meta:
        model = models.Message


class SavedReplyFactory(factory.django.DjangoModelFactory):
    title = factory.Sequence("Reply {}".format)
    body = "Thank you."

    class Meta:
        model = models.SavedReply


class SuppressionFactory(factory.django.DjangoModelFactory):
    channel = "email"
    address = factory.Sequence("gone{}@example.com".format)

    class Meta:
        model = models.Suppression


class CallFactory(factory.django.DjangoModelFactory):
    contact = factory.SubFactory(ContactFactory)

    class Meta:
        model = models.Call
