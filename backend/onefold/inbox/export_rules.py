from onefold.inbox import models

EXPORTED_MODELS = [
    models.Thread,
    models.ThreadParticipant,
    models.Message,
    models.MessageAttachment,
    models.Suppression,
    models.SavedReply,
    models.Call,
]
EXCLUDED_MODELS = {
    models.UnreadMark: "A member's reading state.",
    models.MailboxSync: "The polling state of a provider, which is not exported.",
    models.MailboxCursor: "A position in a mailbox, whose provider is not exported.",
}


def finish_restore() -> None:
    """Fail the messages that were queued: the original organization may have sent them since."""
    models.Message.objects.filter(status=models.MessageStatus.QUEUED).update(
        status=models.MessageStatus.FAILED,
        failure_code=models.FailureCode.OUTCOME_UNKNOWN,
        due_at=None,
        is_sending=False,
    )
