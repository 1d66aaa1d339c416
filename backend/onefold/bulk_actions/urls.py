from onefold.bulk_actions.views import BulkActionViewSet
from onefold.core.viewsets import create_router

router = create_router()
router.register("bulk-actions", BulkActionViewSet)

urlpatterns = router.urls
