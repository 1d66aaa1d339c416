from django.db.models import QuerySet
from django.db.models.expressions import RawSQL
from django.db.models.functions import Left

from onefold.core.actors import Actor
from onefold.core.tenancy import reuse_queryset
from onefold.inbox import threads
from onefold.inbox.models import Thread


@reuse_queryset
def list_thread_rows(actor: Actor) -> QuerySet[Thread]:
    """List the actor's threads with the annotations that ThreadSerializer reads."""
    participants = "FROM inbox_threadparticipant p WHERE p.thread_id = inbox_thread.id"
    marks = "FROM inbox_unreadmark m WHERE m.thread_id = inbox_thread.id"
    name = "SELECT display_name FROM accounts_user u WHERE u.id = p.user_id"
    user_ids = [actor.user_id]
    # Compiling these subqueries with the ORM takes longer than running the whole query.
    return threads.list_visible_threads(actor).annotate(
        participant_ids=RawSQL(f"ARRAY(SELECT p.user_id {participants} ORDER BY p.id)", []),
        participant_names=RawSQL(
            f"ARRAY(SELECT ({name}) {participants} AND p.user_id <> %s ORDER BY p.id)", user_ids
        ),
        unread_by=RawSQL(f"ARRAY(SELECT m.user_id {marks})", []),
        is_unread=RawSQL(f"EXISTS(SELECT {marks} AND m.user_id = %s)", user_ids),
        preview=Left("last_message__body", threads.EXCERPT_LENGTH),
    )
