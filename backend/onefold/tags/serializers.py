from rest_framework import serializers

from onefold.contacts.models import MAX_TAG_LENGTH
from onefold.core.pagination import DEFAULT_LIMIT, MAX_LIMIT
from onefold.core.serializers import Serializer
from onefold.tags.usage import ReferenceKind

# A workflow's parameter can be longer than a contact's tag.
MAX_NAME_LENGTH = 2000


class UsageQuerySerializer(Serializer):
    search = serializers.CharField(max_length=200, allow_blank=True, default="")
    cursor = serializers.CharField(max_length=MAX_NAME_LENGTH, allow_blank=True, default="")
    limit = serializers.IntegerField(min_value=1, max_value=MAX_LIMIT, default=DEFAULT_LIMIT)


class TagReferenceSerializer(Serializer):
    kind = serializers.ChoiceField(ReferenceKind.choices)
    name = serializers.CharField()
    blocks_deletion = serializers.BooleanField()


class TagUsageSerializer(Serializer):
    id = serializers.CharField(source="name")
    name = serializers.CharField()
    contact_count = serializers.IntegerField()
    is_changing = serializers.BooleanField(help_text="A worker is renaming or deleting the tag.")
    references = TagReferenceSerializer(many=True)


class TagUsagePageSerializer(Serializer):
    results = TagUsageSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)


class TagNameSerializer(Serializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)


class TagRenameSerializer(TagNameSerializer):
    new_name = serializers.CharField(max_length=MAX_TAG_LENGTH)
