"""Replaces a contact's rule-based score with the AI's, once `ai_score_due_at` has passed."""

from datetime import timedelta

from django.db import transaction
from django.db.models import Q
from django.utils import timezone
from django.utils.text import capfirst

from onefold.assistant.answers import build_prompt, get_language_name, request_answer
from onefold.assistant.prompt_data import describe_contact
from onefold.assistant.serializers import ScoreAnswerSerializer
from onefold.contacts.models import Contact, ScoreSource
from onefold.contacts.score_events import record_score_change
from onefold.contacts.scoring import HOT_SCORE
from onefold.core.models import Organization
from onefold.core.realtime import publish_change
from onefold.core.serializers import Row
from onefold.providers.ai_usage import get_ai_settings
from onefold.providers.errors import AiLimitReached, ProviderError, ProviderRefused
from onefold.providers.models import ProviderKind, ProviderStatus
from onefold.providers.services import find_provider

TIMEOUT_SECONDS = 20
LEASE_DURATION = timedelta(minutes=5)
MAX_REASON_COUNT = 4
INSTRUCTIONS = """You score a sales lead from 0 to 100 by how likely it is to buy soon.
{hot_score} or more is hot. `ruleScore` comes from fixed rules: start there, and adjust it for the
intent, urgency and fit that the messages, notes and deals show.
Give one to {reason_count} reasons, strongest first, of at most 8 words each, in {language}.
"""


def build_due_condition() -> Q:
    return Q(ai_score_due_at__lte=timezone.now(), deleted_at=None)


def cancel_due_requests() -> None:
    due = Contact.objects.filter(build_due_condition())
    # Skipping locked rows avoids a deadlock with a transaction that edits several contacts.
    unlocked = due.select_for_update(skip_locked=True, no_key=True).values("id")
    with transaction.atomic():
        Contact.objects.filter(id__in=unlocked).update(ai_score_due_at=None)


def is_scoring_enabled(organization: Organization) -> bool:
    provider = find_provider(ProviderKind.AI)
    has_usable_key = provider is not None and provider.status != ProviderStatus.REFUSED
    return has_usable_key and organization.is_active and get_ai_settings().scores_leads


@transaction.atomic
def claim_contact() -> Contact | None:
    """Lease a due contact. Any later change overwrites the lease, which voids the answer."""
    due = Contact.objects.filter(build_due_condition()).order_by("ai_score_due_at")
    contact = due.select_for_update(skip_locked=True, no_key=True).first()
    if contact:
        contact.ai_score_due_at = timezone.now() + LEASE_DURATION
        contact.save(update_fields=["ai_score_due_at"])
    return contact


def request_score(organization: Organization, contact: Contact) -> Row:
    instructions = INSTRUCTIONS.format(
        hot_score=HOT_SCORE,
        reason_count=MAX_REASON_COUNT,
        language=get_language_name(organization.locale),
    )
    prompt = build_prompt(
        organization, instructions, ruleScore=contact.score, contact=describe_contact(contact)
    )
    options = {"timeout_seconds": TIMEOUT_SECONDS, "is_background": True}
    answer = request_answer(prompt, "lead_score", ScoreAnswerSerializer, **options)
    # A capital letter keeps a reason such as "email" from being read as a rule's code.
    reasons = list(dict.fromkeys(map(capfirst, answer["reasons"])))[:MAX_REASON_COUNT]
    return {"score": answer["score"], "score_reasons": reasons, "score_source": ScoreSource.AI}


def release_contact(contact: Contact, **score_values: object) -> None:
    """End the lease and store `score_values`, unless the contact changed after the claim."""
    leased = Contact.objects.filter(id=contact.id, ai_score_due_at=contact.ai_score_due_at)
    if leased.update(ai_score_due_at=None, **score_values) and score_values:
        previous_score = contact.score
        contact.assign_values(score_values)
        record_score_change(contact, previous_score)
        publish_change(Contact.resource_name, contact.id)


def score_next_contact(organization: Organization) -> bool:
    """Score one due contact, and return whether to continue. A failure keeps the rules' score."""
    if not is_scoring_enabled(organization):
        cancel_due_requests()
        return False
    contact = claim_contact()
    if contact is None:
        return False
    try:
        release_contact(contact, **request_score(organization, contact))
    except (AiLimitReached, ProviderRefused):
        release_contact(contact)
        cancel_due_requests()
        return False
    except ProviderError:
        release_contact(contact)
    return True
