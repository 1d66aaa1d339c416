from django.db.models import QuerySet
from django_filters import rest_framework as filters

from onefold.attachments.models import Attachment
from onefold.attachments.serializers import AttachmentSerializer
from onefold.core.actors import TEAM_ROLES
from onefold.core.viewsets import RecordViewSet


class AttachmentFilters(filters.FilterSet):
    search = filters.CharFilter("name", "unaccent__icontains", max_length=200)
    contactId = filters.UUIDFilter("contact_id")
    dealId = filters.UUIDFilter("deal_id")


class AttachmentViewSet(RecordViewSet[Attachment]):
    roles = TEAM_ROLES
    queryset = Attachment.objects.none()
    serializer_class = AttachmentSerializer
    filterset_class = AttachmentFilters

    def get_queryset(self) -> QuerySet[Attachment]:
        return Attachment.objects.filter(contact__deleted_at=None, deal__deleted_at=None)
