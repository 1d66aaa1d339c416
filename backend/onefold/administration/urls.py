from django.urls import path

from onefold.administration import views
from onefold.administration.sign_up import render_sign_up_page
from onefold.core.viewsets import create_router

router = create_router()
router.register("members", views.MemberViewSet)

urlpatterns = [
    *router.urls,
    path("organization", views.OrganizationView.as_view()),
    path("sign-up", render_sign_up_page),
]
