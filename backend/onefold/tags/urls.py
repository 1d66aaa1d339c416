from django.urls import path

from onefold.tags import views

urlpatterns = [
    path("tags/usage", views.TagUsageView.as_view()),
    path("tags/rename", views.TagRenameView.as_view()),
    path("tags/delete", views.TagDeletionView.as_view()),
]
