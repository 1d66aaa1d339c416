from django.urls import path

from onefold.campaigns import public_views, views
from onefold.core.viewsets import create_router

router = create_router()
router.register("campaigns", views.CampaignViewSet)

urlpatterns = [
    *router.urls,
    path("campaigns/<uuid:id>/test", views.CampaignTestView.as_view()),
    path("campaigns/<uuid:id>/recipients", views.RecipientViewSet.as_view({"get": "list"})),
    path("campaigns/audience", views.AudienceView.as_view()),
    path("campaigns/templates", views.TemplateView.as_view()),
    path("public/campaigns/open/<str:token>", public_views.track_open),
    path("public/campaigns/click/<str:token>", public_views.track_click),
    path("public/campaigns/unsubscribe/<str:token>", public_views.handle_unsubscribe),
]
