from django.urls import path

from onefold.core.viewsets import create_router
from onefold.forms import csv_export, public, views

router = create_router()
router.register("forms", views.FormViewSet)

urlpatterns = [
    *router.urls,
    path("forms/<uuid:id>/submissions", views.FormSubmissionViewSet.as_view({"get": "list"})),
    path(
        "submissions/<uuid:pk>",
        views.SubmissionViewSet.as_view({"get": "retrieve", "delete": "destroy"}),
    ),
    path("public/forms/<uuid:id>/submissions", public.PublicSubmissionView.as_view()),
    path("form-exports/<str:token>", csv_export.download_csv),
    path("f/<uuid:id>", public.render_form_page),
    path("f/<uuid:id>/embed", public.render_form_page, {"is_embedded": True}),
]
