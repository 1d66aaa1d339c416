from onefold.core.viewsets import create_router
from onefold.deals import views

router = create_router()
router.register("pipelines", views.PipelineViewSet)
router.register("deals", views.DealViewSet)

urlpatterns = router.urls
