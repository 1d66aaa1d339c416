import factory

from onefold.contacts.models import Contact, Note, SavedFilter
from onefold.contacts.services import prepare_contact, register_tags


class ContactFactory(factory.django.DjangoModelFactory):
    first_name = factory.Sequence("Person {}".format)

    class Meta:
        model = Contact

    @classmethod
    def _create(cls, model_class, **values):
        contact = model_class(**values)
        prepare_contact(contact)
        contact.save()
        register_tags([contact])
        return contact


class NoteFactory(factory.django.DjangoModelFactory):
    contact = factory.SubFactory(ContactFactory)
    body = "Prefers texts."

    class Meta:
        model = Note


class SavedFilterFactory(factory.django.DjangoModelFactory):
    name = "Buyers"
    filters = {"tags": ["buyer"]}

    class Meta:
        model = SavedFilter
