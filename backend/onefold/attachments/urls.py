from onefold.attachments import views
from onefold.core.viewsets import create_router

router = create_router()
router.register("attachments", views.AttachmentViewSet)

urlpatterns = router.urls
