from django.urls import path

from onefold.core.viewsets import create_router
from onefold.inbox import calls, mailbox_views, texts, views

router = create_router()
router.register("threads", views.ThreadViewSet)
router.register("threads/<uuid:id>/messages", views.ThreadMessageViewSet)
router.register("saved-replies", views.SavedReplyViewSet)
router.register("suppressions", views.SuppressionViewSet)
router.register("calls", calls.CallViewSet)

urlpatterns = [
    *router.urls,
    path("messages/<uuid:pk>", views.MessageViewSet.as_view({"get": "retrieve"})),
    path("messages/<uuid:pk>/retry", views.MessageViewSet.as_view({"post": "retry"})),
    path("messages/<uuid:pk>/html", views.MessageViewSet.as_view({"get": "read_html"})),
    path("calls/dial", calls.DialView.as_view()),
    path("mailbox", mailbox_views.MailboxView.as_view()),
    path("mailbox/backfill", mailbox_views.MailboxBackfillView.as_view()),
    path("mailbox/authorization", mailbox_views.MailboxAuthorizationView.as_view()),
    path("mailbox/connection", mailbox_views.MailboxConnectionView.as_view()),
    path("public/mailbox-authorization", mailbox_views.redirect_to_app),
    path("public/sms-webhooks/<uuid:provider_id>", texts.handle_sms_webhook),
]
