from rest_framework import serializers

from onefold.core.actors import STAFF_ROLES
from onefold.core.home import home_section
from onefold.inbox.threads import count_unread_threads

home_section("unreadThreadCount", serializers.IntegerField(allow_null=True), STAFF_ROLES)(
    count_unread_threads
)
