import factory

from onefold.attachments.models import Attachment
from onefold.contacts.tests.factories import ContactFactory
from onefold.files.tests.factories import StoredFileFactory


class AttachmentFactory(factory.django.DjangoModelFactory):
    name = factory.SelfAttribute("file.name")
    file = factory.SubFactory(StoredFileFactory)
    contact = factory.SubFactory(ContactFactory)

    class Meta:
        model = Attachment
