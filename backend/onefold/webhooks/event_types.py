"""The event types that a webhook can name. A subscription to "*" also gets any that is unlisted."""

EDITS = "created updated deleted"
VERBS_BY_SUBJECT = {
    "contact": f"{EDITS} restored merged score_changed erased",
    "tag": "renamed merged deleted",
    "deal": f"{EDITS} restored moved won lost",
    "task": f"{EDITS} restored completed reopened",
    "note": EDITS,
    "saved_filter": EDITS,
    "bulk_action": "requested downloaded",
    "call": "logged deleted",
    "attachment": EDITS,
    "pipeline": EDITS,
    "custom_field": EDITS,
    "message": "received sent delivered failed",
    "thread": "updated deleted",
    "saved_reply": EDITS,
    "meeting": f"{EDITS} booked rescheduled cancelled attendee_added transcribed",
    "recording": "created deleted",
    "booking_page": EDITS,
    "linked_calendar": EDITS,
    "invoice": f"{EDITS} sent paid overdue reminded voided",
    "payment": "received refunded deleted",
    "proposal": f"{EDITS} sent accepted declined",
    "expense": f"{EDITS} restored",
    "catalog_item": EDITS,
    "finance_settings": "updated",
    "accounting_csv": "downloaded",
    "form": f"{EDITS} restored submitted downloaded",
    "submission": "deleted",
    "site": EDITS,
    "page": f"{EDITS} published unpublished",
    "campaign": (
        f"{EDITS} restored scheduled unscheduled started paused resumed canceled finished"
        " message_sent"
    ),
    "contract": "sent reminded withdrawn signed",
    "portal_file": "shared uploaded deleted",
    "course": f"{EDITS} published unpublished",
    "lesson": EDITS,
    "enrollment": "created completed deleted",
    "certificate": "issued revoked",
    "workflow": f"{EDITS} restored",
    "member": "invited role_changed left removed guest_invited guest_revoked",
    "organization": "updated subscription_changed deletion_requested deletion_cancelled",
    "provider": EDITS,
    "api_key": "created revoked",
    "webhook": EDITS,
    "export_job": "requested downloaded",
}
EVENT_TYPES = [
    f"{subject}.{verb}" for subject, verbs in VERBS_BY_SUBJECT.items() for verb in verbs.split()
]
