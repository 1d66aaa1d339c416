from importlib.util import find_spec

from django.conf import settings
from django.urls import include, path

urlpatterns = [
    path("", include(f"{module}.urls"))
    for module in settings.ONEFOLD_MODULES
    if find_spec(f"{module}.urls")
]

handler404 = "onefold.core.pages.render_not_found"
handler500 = "onefold.core.pages.render_server_error"
