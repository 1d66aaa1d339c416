from django.urls import path

from onefold.dashboard.views import DismissChecklistView, HomeView

urlpatterns = [
    path("home", HomeView.as_view()),
    path("home/dismiss-checklist", DismissChecklistView.as_view()),
]
