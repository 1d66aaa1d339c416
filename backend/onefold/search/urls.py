from django.urls import path

from onefold.search import views

urlpatterns = [
    path("search", views.SearchView.as_view()),
    path("companies/summary", views.CompanySummaryView.as_view()),
]
