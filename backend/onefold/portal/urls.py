from django.urls import include, path

from onefold.core.viewsets import create_router
from onefold.portal import client_views, views, web_sessions, web_views

router = create_router()
router.register("portal-clients", views.PortalClientViewSet, "portal-clients")
router.register("portal-files", views.PortalFileViewSet)
router.register("contracts", views.ContractViewSet)
router.register("portal/files", client_views.ClientFileViewSet, "client-files")
router.register("portal/contracts", client_views.ClientContractViewSet, "client-contracts")
router.register("portal/messages", client_views.ClientMessageViewSet, "client-messages")

web_patterns = [
    path("sign-in", web_sessions.request_link),
    path("verify", web_sessions.verify_link),
    path("sign-out", web_sessions.sign_out),
    path("files", web_views.show_files),
    path("contracts", web_views.show_contracts),
    path("contracts/<uuid:pk>", web_views.show_contract),
    path("messages", web_views.show_messages),
]

urlpatterns = [
    *router.urls,
    path("contacts/<uuid:id>/portal-invitation", views.PortalInvitationView.as_view()),
    path("contacts/<uuid:id>/portal-thread", views.PortalThreadView.as_view()),
    path("portal/home", client_views.PortalHomeView.as_view()),
    path("portal/read-mark", client_views.ClientReadMarkView.as_view()),
    path("client/<uuid:organization_id>", web_views.open_portal),
    path("client/<uuid:organization_id>/", include(web_patterns)),
]
