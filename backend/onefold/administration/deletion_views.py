from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.accounts.serializers import OrganizationSerializer, UserSerializer
from onefold.accounts.views import AccountView
from onefold.administration import account_deletion, organization_deletion
from onefold.administration.erasure import erase_contact
from onefold.contacts.models import Contact
from onefold.core.actors import ADMIN_ROLES, Role
from onefold.core.views import TenantView


class AccountDeletionView(AccountView):
    @extend_schema(request=None, responses={202: UserSerializer})
    def post(self, request: Request) -> Response:
        """Schedule the caller's account for deletion at deletionDueAt."""
        user = self.get_reauthenticated_user()
        account_deletion.request_account_deletion(user)
        return Response(UserSerializer(user).data, status.HTTP_202_ACCEPTED)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        """Cancel the deletion."""
        account_deletion.cancel_account_deletion(self.get_session_user())
        return Response(status=status.HTTP_204_NO_CONTENT)


class OrganizationDeletionView(TenantView, AccountView):
    roles = frozenset({Role.OWNER})
    requires_active_subscription = False

    @extend_schema(request=None, responses={202: OrganizationSerializer})
    def post(self, request: Request) -> Response:
        """Schedule the organization, with all its records and files, for deletion."""
        self.get_reauthenticated_user()
        organization = organization_deletion.request_organization_deletion(self.actor)
        return Response(OrganizationSerializer(organization).data, status.HTTP_202_ACCEPTED)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        """Cancel the deletion."""
        self.get_session_id()
        organization_deletion.cancel_organization_deletion(self.actor)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ContactErasureView(TenantView):
    roles = ADMIN_ROLES
    requires_active_subscription = False

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, id: UUID) -> Response:
        """Erase a contact with their notes, messages and files. This cannot be undone."""
        contacts = Contact.including_deleted.select_for_update()
        erase_contact(self.actor, get_object_or_404(contacts, id=id))
        return Response(status=status.HTTP_204_NO_CONTENT)
