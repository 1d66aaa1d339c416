from onefold.core.relations import import_submodules

# One flat list, because include() raises an exception for each module that a path is not in.
urlpatterns = [pattern for module in import_submodules("urls") for pattern in module.urlpatterns]

handler404 = "onefold.core.pages.render_not_found"
handler500 = "onefold.core.pages.render_server_error"
