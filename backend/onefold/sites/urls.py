from django.urls import path

from onefold.core.viewsets import create_router
from onefold.sites import public, views

router = create_router()
router.register("sites", views.SiteViewSet)
router.register("pages", views.PageViewSet)

urlpatterns = [
    *router.urls,
    path("page-templates", views.PageTemplateView.as_view()),
    path("page-drafts", views.PageDraftView.as_view()),
    path("public/custom-domain", views.check_domain),
    path("previews/<str:token>", public.serve_preview),
    path("robots.txt", public.serve_server_robots),
    path("s/<slug:slug>", public.serve_site),
    path("s/<slug:slug>/", public.serve_site),
    path("s/<slug:slug>/<path:path>", public.serve_site),
]
