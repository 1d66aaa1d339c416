from django.urls import path

from onefold.contacts import views
from onefold.core.viewsets import create_router

router = create_router()
router.register("contacts", views.ContactViewSet)
router.register("notes", views.NoteViewSet)
router.register("saved-filters", views.SavedFilterViewSet)
router.register("tags", views.TagViewSet)

urlpatterns = [
    *router.urls,
    path("contacts/<uuid:id>/timeline", views.TimelineViewSet.as_view({"get": "list"})),
]
