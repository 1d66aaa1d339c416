from onefold.core.viewsets import create_router
from onefold.trash import views

router = create_router()
router.register("trash/contacts", views.ContactTrashViewSet, "trash-contact")
router.register("trash/deals", views.DealTrashViewSet, "trash-deal")
router.register("trash/tasks", views.TaskTrashViewSet, "trash-task")

urlpatterns = router.urls
