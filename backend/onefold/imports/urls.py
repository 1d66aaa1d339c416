from django.urls import path

from onefold.imports.views import ContactImportListViewSet, ContactImportViewSet

urlpatterns = [
    path("contact-imports", ContactImportListViewSet.as_view({"get": "list", "post": "create"})),
    path("contact-imports/<uuid:pk>", ContactImportViewSet.as_view({"get": "retrieve"})),
    *(
        path(f"contact-imports/<uuid:pk>/{action}", ContactImportViewSet.as_view({"post": action}))
        for action in ("preview", "start", "stop")
    ),
]
