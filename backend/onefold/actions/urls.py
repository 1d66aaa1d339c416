from django.urls import path

from onefold.actions import views

urlpatterns = [
    path("actions", views.ActionCatalogView.as_view()),
    path("actions/options", views.ActionOptionView.as_view()),
]
