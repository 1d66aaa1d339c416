from onefold.contacts.models import Contact
from onefold.contacts.opt_outs import store_opt_outs
from onefold.core.actors import Actor
from onefold.inbox.models import Channel, Suppression


def prepare_contact_erasure(actor: Actor, contact: Contact) -> None:
    """Replace each number of `contact` that replied STOP with its digest."""
    stops = Suppression.objects.filter(channel=Channel.SMS, address__in=contact.match_keys)
    store_opt_outs(list(stops.values_list("address", flat=True)), is_stop_reply=True)
    stops.delete()
