from onefold.core.viewsets import create_router
from onefold.exports.views import ExportViewSet

router = create_router()
router.register("exports", ExportViewSet)

urlpatterns = router.urls
