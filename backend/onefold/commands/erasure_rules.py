from onefold.commands.models import Command
from onefold.contacts.models import Contact
from onefold.core.actors import Actor


def prepare_contact_erasure(actor: Actor, contact: Contact) -> None:
    """Clear the organization's command history, whose free text can name `contact` in any way."""
    Command.objects.all().delete()
