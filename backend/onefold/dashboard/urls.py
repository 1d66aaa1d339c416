from django.urls import path

from onefold.dashboard.views import HomeView

urlpatterns = [path("home", HomeView.as_view())]
