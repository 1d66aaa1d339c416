from django.utils.translation import gettext
from django.utils.translation import gettext_lazy as _
from rest_framework.exceptions import ValidationError

from onefold.actions.base import Action, nest_parameters
from onefold.actions.parameters import CONTACT, Kind, Parameter
from onefold.actions.records import delete_record, lock_record
from onefold.contacts import notes, services
from onefold.contacts.models import MAX_TAG_COUNT, MAX_TAG_LENGTH, Contact
from onefold.contacts.serializers import ContactSerializer
from onefold.core.actors import Actor
from onefold.core.serializers import Row
from onefold.core.text import fold_text

FIELDS = (
    Parameter("firstName", Kind.TEXT, _("First name")),
    Parameter("lastName", Kind.TEXT, _("Last name")),
    Parameter("email", Kind.EMAIL, _("Email")),
    Parameter("phone", Kind.PHONE, _("Phone")),
    Parameter("company", Kind.TEXT, _("Company")),
    Parameter("jobTitle", Kind.TEXT, _("Job title")),
    Parameter("address", Kind.TEXT, _("Address")),
    Parameter("website", Kind.TEXT, _("Website")),
)
TAG = Parameter("tag", Kind.TEXT, _("Tag"), required=True, max_length=MAX_TAG_LENGTH)


def change_contact(actor: Actor, contact: Contact, changes: Row) -> Contact:
    contact = lock_record(contact)
    services.update_contact(actor, contact, changes)
    return contact


def add_tag(actor: Actor, values: Row) -> Contact:
    contact: Contact = lock_record(values["contact"])
    if fold_text(values["tag"]) in map(fold_text, contact.tags):
        return contact
    if len(contact.tags) >= MAX_TAG_COUNT:
        message = gettext("A contact can have at most %d tags.") % MAX_TAG_COUNT
        raise ValidationError({"tag": message})
    services.update_contact(actor, contact, {"tags": [*contact.tags, values["tag"]]})
    return contact


def remove_tag(actor: Actor, values: Row) -> Contact:
    contact: Contact = lock_record(values["contact"])
    tags = [tag for tag in contact.tags if fold_text(tag) != fold_text(values["tag"])]
    services.update_contact(actor, contact, {"tags": tags})
    return contact


def assign_owner(actor: Actor, values: Row) -> Contact:
    return change_contact(actor, values["contact"], {"owner": values["owner"]})


ACTIONS = [
    Action(
        "create_contact",
        _("Create a contact"),
        "account-plus-outline",
        FIELDS,
        services.create_contact,
        serializer_class=ContactSerializer,
    ),
    Action(
        "update_contact",
        _("Update a contact"),
        "account-edit-outline",
        (CONTACT, *nest_parameters(FIELDS)),
        lambda actor, values: change_contact(actor, values["contact"], values["values"]),
        serializer_class=ContactSerializer,
    ),
    Action(
        "delete_contact",
        _("Delete a contact"),
        "account-remove-outline",
        (CONTACT,),
        lambda actor, values: delete_record(actor, values["contact"]),
        is_destructive=True,
    ),
    Action("add_tag", _("Add a tag"), "tag-plus-outline", (CONTACT, TAG), add_tag),
    Action("remove_tag", _("Remove a tag"), "tag-minus-outline", (CONTACT, TAG), remove_tag),
    Action(
        "assign_owner",
        _("Assign an owner"),
        "account-arrow-right-outline",
        (CONTACT, Parameter("ownerId", Kind.MEMBER, _("Owner"), required=True)),
        assign_owner,
    ),
    Action(
        "create_note",
        _("Add a note"),
        "note-plus-outline",
        (CONTACT, Parameter("body", Kind.LONG_TEXT, _("Note"), required=True, max_length=20_000)),
        notes.create_note,
    ),
]
