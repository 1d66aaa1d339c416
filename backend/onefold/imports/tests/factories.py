import factory

from onefold.accounts.models import Member
from onefold.core.actors import Role
from onefold.imports.models import ContactImport, DealImport, ImportStatus


class ContactImportFactory(factory.django.DjangoModelFactory):
    status = ImportStatus.READY
    file_name = "contacts.csv"
    language = "en"
    user = factory.LazyFunction(lambda: Member.objects.get(role=Role.OWNER).user)

    class Meta:
        model = ContactImport


class DealImportFactory(ContactImportFactory):
    file_name = "deals.csv"

    class Meta:
        model = DealImport
