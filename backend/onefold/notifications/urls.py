from onefold.core.viewsets import create_router
from onefold.notifications import views

router = create_router()
router.register("notifications", views.NotificationViewSet)

urlpatterns = router.urls
