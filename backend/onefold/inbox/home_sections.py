from django.db.models import QuerySet
from rest_framework import serializers

from onefold.core.actors import STAFF_ROLES, Actor
from onefold.core.home import home_section
from onefold.core.serializers import Row
from onefold.inbox.models import Thread
from onefold.inbox.serializers import ThreadSerializer
from onefold.inbox.thread_rows import list_thread_rows
from onefold.inbox.threads import count_unread_threads, list_unread_thread_ids

THREAD_LIMIT = 3

home_section("unreadThreadCount", serializers.IntegerField(allow_null=True), STAFF_ROLES)(
    count_unread_threads
)


def list_latest_unread_threads(actor: Actor) -> QuerySet[Thread]:
    unread_threads = list_thread_rows(actor).filter(id__in=list_unread_thread_ids(actor))
    return unread_threads.order_by("-last_message_at", "-id")[:THREAD_LIMIT]


@home_section(
    "unreadThreads",
    ThreadSerializer(many=True, allow_null=True),
    STAFF_ROLES,
    count_name="unreadThreadCount",
)
def read_unread_threads(actor: Actor) -> list[Row]:
    return ThreadSerializer.fetch_rows(list_latest_unread_threads, actor)
