"""Who a campaign would reach now. Sending checks each recipient again."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from uuid import UUID

from django.db.models import QuerySet

from onefold.campaigns.models import REASON_LABELS, CampaignChannel, CampaignReason
from onefold.contacts.models import Contact
from onefold.inbox.consent import get_address_refusal, list_opted_out_addresses
from onefold.inbox.models import Purpose, Suppression

MAX_LISTED_CONTACT_COUNT = 50
CHUNK_SIZE = 5000


@dataclass
class Exclusion:
    reason: str
    count: int = 0
    # The first MAX_LISTED_CONTACT_COUNT of them.
    contact_ids: list[UUID] = field(default_factory=list)

    @property
    def message(self) -> str:
        return str(REASON_LABELS[self.reason])

    @property
    def contacts(self) -> QuerySet[Contact]:
        contacts = Contact.objects.filter(id__in=self.contact_ids)
        return contacts.only("display_name").order_by("sort_name")


@dataclass(frozen=True)
class Audience:
    recipient_count: int
    exclusions: list[Exclusion]


def list_tagged_contacts(tag: str) -> QuerySet[Contact]:
    return Contact.objects.filter(tags__contains=[tag])


def get_address_column(channel: str) -> str:
    return "email" if channel == CampaignChannel.EMAIL else "phone"


def iterate_exclusion_reasons(channel: str, tag: str) -> Iterator[tuple[UUID, str | None]]:
    """Yield the id of each contact with `tag`, and why it is excluded or None."""
    suppressed = set(Suppression.objects.filter(channel=channel).values_list("address", flat=True))
    opted_out = list_opted_out_addresses()
    included_addresses = set()
    rows = list_tagged_contacts(tag).values_list("id", get_address_column(channel))
    for contact_id, address in rows.iterator(CHUNK_SIZE):
        refusal = get_address_refusal(channel, address, Purpose.MARKETING, suppressed, opted_out)
        if refusal or address in included_addresses:
            yield contact_id, refusal or CampaignReason.DUPLICATE
        else:
            included_addresses.add(address)
            yield contact_id, None


def describe_audience(channel: str, tag: str) -> Audience:
    recipient_count = 0
    exclusions: dict[str, Exclusion] = {}
    for contact_id, reason in iterate_exclusion_reasons(channel, tag):
        if reason is None:
            recipient_count += 1
            continue
        exclusion = exclusions.setdefault(reason, Exclusion(reason))
        exclusion.count += 1
        if exclusion.count <= MAX_LISTED_CONTACT_COUNT:
            exclusion.contact_ids.append(contact_id)
    return Audience(recipient_count, sorted(exclusions.values(), key=lambda each: -each.count))


def has_recipients(channel: str, tag: str) -> bool:
    return any(reason is None for _id, reason in iterate_exclusion_reasons(channel, tag))


def find_sample_contact(channel: str, tag: str) -> Contact | None:
    """Return the contact whose values fill a preview and a test."""
    reachable = list_tagged_contacts(tag).exclude(**{get_address_column(channel): ""})
    return next(iter(reachable[:1]), None)
