"""Sending, signing and withdrawing. Callers load a contract with select_for_update()."""

from datetime import timedelta
from hashlib import sha256
from typing import Any

from django.db import transaction
from django.utils import timezone
from django.utils.text import format_lazy
from django.utils.translation import gettext_lazy as _
from rest_framework.exceptions import ValidationError

from onefold.accounts.models import User
from onefold.contacts.models import Contact
from onefold.contacts.services import record_activity
from onefold.core.actors import Actor
from onefold.core.errors import Conflict
from onefold.core.events import record_event
from onefold.core.jobs import enqueue_on_commit
from onefold.files.models import StoredFile
from onefold.files.services import read_content
from onefold.notifications.services import notify_member
from onefold.portal.client_records import get_user_id
from onefold.portal.models import Contract, ContractStatus
from onefold.portal.notices import email_client, publish_portal_change
from onefold.portal.tasks import build_signed_files

MAX_CONTRACT_BYTES = 25 * 1024 * 1024
MIN_REMINDER_INTERVAL = timedelta(hours=1)


def record_contract_event(actor: Actor, verb: str, contract: Contract) -> None:
    record_event(actor, verb, contract, contract.contact_id, title=contract.title)
    publish_portal_change(contract.contact_id)


def check_unsigned(contract: Contract) -> None:
    if contract.status == ContractStatus.SIGNED:
        raise Conflict(str(_("This contract is already signed.")), "already_signed")
    if contract.status == ContractStatus.WITHDRAWN:
        raise Conflict(str(_("This contract was withdrawn.")), "withdrawn")


def compute_sha256(file: StoredFile) -> str:
    try:
        return sha256(read_content(file)).hexdigest()
    except FileNotFoundError:
        raise Conflict(str(_("This file is missing from storage.")), "file_missing") from None


@transaction.atomic
def send_contract(actor: Actor, contact: Contact, file: StoredFile, **values: Any) -> Contract:
    """Send `file` for signature. `values` may set id and title."""
    if file.size_bytes > MAX_CONTRACT_BYTES:
        raise ValidationError({"fileId": _("Choose a file smaller than 25 MB.")})
    contract = Contract.objects.create(
        contact=contact,
        file=file,
        file_sha256=compute_sha256(file),
        sender_id=actor.user_id,
        **{"title": file.name, **values},
    )
    record_contract_event(actor, "sent", contract)
    subject = _("Please sign: {title}")
    paragraph = _("{organization} has sent you “{title}” to read and sign.")
    email_client(actor, contact.id, subject, paragraph, f"contracts/{contract.id}", contract.title)
    return contract


@transaction.atomic
def remind_signer(actor: Actor, contract: Contract) -> None:
    check_unsigned(contract)
    now = timezone.now()
    if contract.reminded_at and contract.reminded_at > now - MIN_REMINDER_INTERVAL:
        raise Conflict(str(_("A reminder went out less than an hour ago.")), "already_reminded")
    subject = _("Reminder to sign: {title}")
    paragraph = _("“{title}” from {organization} is still waiting for your signature.")
    page = f"contracts/{contract.id}"
    if not email_client(actor, contract.contact_id, subject, paragraph, page, contract.title):
        message = _("Invite this contact to the portal at a working email address first.")
        raise Conflict(str(message), "not_invited")
    contract.assign_values({"reminded_at": now})
    contract.save()
    record_contract_event(actor, "reminded", contract)


@transaction.atomic
def withdraw_contract(actor: Actor, contract: Contract) -> None:
    check_unsigned(contract)
    contract.assign_values({"status": ContractStatus.WITHDRAWN})
    contract.save()
    record_contract_event(actor, "withdrawn", contract)


@transaction.atomic
def sign_contract(actor: Actor, contract: Contract, signed_name: str, ip_address: str) -> None:
    """Sign as the client `actor`. A worker then builds and emails the signed PDF."""
    check_unsigned(contract)
    if compute_sha256(contract.file) != contract.file_sha256:
        message = _("This file has changed since it was sent. Ask for a new contract.")
        raise Conflict(str(message), "file_changed")
    signer, now = User.objects.get(id=get_user_id(actor)), timezone.now()
    contract.assign_values(
        {
            "status": ContractStatus.SIGNED,
            "signed_name": " ".join(signed_name.split()),
            "signed_at": now,
            "signer": signer,
            "signer_email": signer.email,
            "signer_ip_address": ip_address,
            "signed_file_due_at": now,
        }
    )
    contract.save()
    record_activity(contract.contact_id)
    record_contract_event(actor, "signed", contract)
    contact = contract.contact
    title = format_lazy(_("{name} signed a contract"), name=contact.display_name)
    for user_id in {contract.sender_id, contact.owner_id}:
        notify_member(actor, user_id, "signature", title, contract.title, contract, contact.id)
    enqueue_on_commit(build_signed_files, str(contract.organization_id))
