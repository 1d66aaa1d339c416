from django.urls import URLPattern, path

from onefold.imports import views


def list_import_paths(
    name: str, list_view: type[views.ImportListViewSet], detail_view: type[views.ImportViewSet]
) -> list[URLPattern]:
    return [
        path(name, list_view.as_view({"get": "list", "post": "create"})),
        path(f"{name}/<uuid:pk>", detail_view.as_view({"get": "retrieve"})),
        *(
            path(f"{name}/<uuid:pk>/{action}", detail_view.as_view({"post": action}))
            for action in ("preview", "start", "stop")
        ),
    ]


urlpatterns = [
    *list_import_paths(
        "contact-imports", views.ContactImportListViewSet, views.ContactImportViewSet
    ),
    *list_import_paths("deal-imports", views.DealImportListViewSet, views.DealImportViewSet),
]
