from typing import Any
from uuid import UUID

from django.db.models import Model, QuerySet

from onefold.core.actors import Actor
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


def skip_overdue_work(actor: Actor) -> None:
    finish_restore()


def list_private_rows(reader_id: UUID | None) -> dict[type[Model], QuerySet[Any]]:
    """List the rows of the direct threads in which the user `reader_id` takes no part."""
    joined_ids = models.ThreadParticipant.objects.filter(user=reader_id).values("thread_id")
    threads = models.Thread.objects.filter(kind=models.ThreadKind.DIRECT).exclude(id__in=joined_ids)
    return {
        models.Thread: threads,
        models.ThreadParticipant: models.ThreadParticipant.objects.filter(thread__in=threads),
        models.Message: models.Message.objects.filter(thread__in=threads),
        models.MessageAttachment: models.MessageAttachment.objects.filter(
            message__thread__in=threads
        ),
    }
