from django.urls import path

from onefold.files import downloads, views

urlpatterns = [
    path("files", views.UploadView.as_view()),
    path("files/usage", views.StorageUsageView.as_view()),
    path("files/<uuid:pk>", views.FileView.as_view()),
    path("downloads/<str:token>", downloads.download_file),
]
