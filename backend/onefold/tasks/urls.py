from onefold.core.viewsets import create_router
from onefold.tasks import views

router = create_router()
router.register("tasks", views.TaskViewSet)

urlpatterns = router.urls
