from django.urls import path

from onefold.commands import views

urlpatterns = [
    path("ai/command", views.CommandView.as_view()),
    path("ai/command/hints", views.CommandHintsView.as_view()),
    path("ai/command/<uuid:id>/confirm", views.CommandConfirmationView.as_view()),
]
