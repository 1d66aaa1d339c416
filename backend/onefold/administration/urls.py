from django.urls import path

from onefold.administration import api_docs, deletion_views, member_views, views
from onefold.administration.account_page import render_account_page
from onefold.administration.api_key_views import ApiKeyViewSet
from onefold.administration.audit_log import AuditLogViewSet
from onefold.administration.invitations import render_invitation_page
from onefold.administration.logos import send_logo
from onefold.administration.sign_up import render_sign_up_page
from onefold.core.viewsets import create_router

router = create_router()
router.register("members", member_views.MemberViewSet)
router.register("api-keys", ApiKeyViewSet)
router.register("audit-log", AuditLogViewSet)

urlpatterns = [
    *router.urls,
    path("members/<uuid:id>/ownership", member_views.OwnershipView.as_view()),
    path("organization", views.OrganizationView.as_view()),
    path("organization/account-link", views.AccountLinkView.as_view()),
    path("organization/leave", member_views.DepartureView.as_view()),
    path("organization/deletion-request", deletion_views.OrganizationDeletionView.as_view()),
    path("me/deletion-request", deletion_views.AccountDeletionView.as_view()),
    path("contacts/<uuid:id>/erase", deletion_views.ContactErasureView.as_view()),
    path("account", render_account_page),
    path("docs", api_docs.render_api_docs),
    path("join", render_invitation_page),
    path("logos/<uuid:organization_id>", send_logo),
    path("openapi.yaml", api_docs.send_openapi_file),
    path("sign-up", render_sign_up_page),
]
