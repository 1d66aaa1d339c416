from hashlib import sha256

import factory

from onefold.contacts.tests.factories import ContactFactory
from onefold.files.services import read_content
from onefold.files.tests.factories import StoredFileFactory
from onefold.portal.models import Contract, PortalFile


class PortalFileFactory(factory.django.DjangoModelFactory):
    name = factory.SelfAttribute("file.name")
    file = factory.SubFactory(StoredFileFactory)
    contact = factory.SubFactory(ContactFactory)

    class Meta:
        model = PortalFile


class ContractFactory(factory.django.DjangoModelFactory):
    title = "Listing agreement"
    file = factory.SubFactory(StoredFileFactory, content=b"The terms")
    file_sha256 = factory.LazyAttribute(lambda row: sha256(read_content(row.file)).hexdigest())
    contact = factory.SubFactory(ContactFactory)

    class Meta:
        model = Contract
