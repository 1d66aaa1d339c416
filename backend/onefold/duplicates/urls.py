from django.urls import path

from onefold.duplicates import views

urlpatterns = [
    path("duplicates", views.PairListView.as_view()),
    path("duplicates/matches", views.MatchView.as_view()),
    path("duplicates/distinct/<uuid:id>/<uuid:other_id>", views.DistinctPairView.as_view()),
    path("contacts/<uuid:id>/merge", views.MergeView.as_view()),
    path("contacts/<uuid:id>/merge-preview", views.MergePreviewView.as_view()),
]
