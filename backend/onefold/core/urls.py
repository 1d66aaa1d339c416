from django.urls import path, re_path

from onefold.core.health import HealthView, ReadyView
from onefold.core.pages import render_brand_stylesheet
from onefold.core.region_views import RegionsView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("ready", ReadyView.as_view()),
    path("regions", RegionsView.as_view()),
    re_path(r"^brand/(?P<color>[0-9A-Fa-f]{6})\.css$", render_brand_stylesheet),
]
