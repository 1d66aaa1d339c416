"""Demo data. Each module here has load_data(demo), and LOAD_ORDER to run after what it uses."""

from importlib import import_module
from pkgutil import iter_modules

from django.db import transaction
from django.utils import timezone

from dev.demo._organizations import OWNER_EMAIL, create_demo_organizations
from onefold.accounts.models import User
from onefold.core.tenancy import organization_scope


@transaction.atomic
def load_demo_data() -> None:
    if User.objects.filter(email=OWNER_EMAIL).exists():
        return
    modules = [
        import_module(f"{__name__}.{module.name}")
        for module in iter_modules(__path__)
        if not module.name.startswith("_")
    ]
    demo = create_demo_organizations()
    with organization_scope(demo.organization.id), timezone.override(demo.organization.tzinfo):
        for module in sorted(modules, key=lambda module: module.LOAD_ORDER):
            module.load_data(demo)
