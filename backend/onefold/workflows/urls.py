from django.urls import path

from onefold.core.viewsets import create_router
from onefold.workflows import incoming, views

router = create_router()
router.register("workflows", views.WorkflowViewSet)

urlpatterns = [
    *router.urls,
    path("workflows/<uuid:id>/runs", views.RunViewSet.as_view({"get": "list"})),
    path("workflow-runs/<uuid:pk>", views.RunViewSet.as_view({"get": "retrieve"})),
    path("workflow-runs/<uuid:pk>/retry", views.RunViewSet.as_view({"post": "retry"})),
    path("workflow-runs/<uuid:pk>/resume", views.RunViewSet.as_view({"post": "resume"})),
    path("workflow-runs/<uuid:pk>/stop", views.RunViewSet.as_view({"post": "stop"})),
    path("workflow-catalog", views.CatalogView.as_view()),
    path("workflow-checks", views.CheckView.as_view()),
    path("workflow-dry-runs", views.DryRunView.as_view()),
    path("workflow-drafts", views.DraftView.as_view()),
    path("public/workflow-hooks/<str:token>", incoming.WorkflowHookView.as_view()),
]
