from onefold.accounts.models import Member
from onefold.commands.models import Command
from onefold.core.actors import STAFF_ROLES, Role
from tests.route_table import Route


def create_command():
    return Command.objects.create(user=Member.objects.get(role=Role.OWNER).user, text="hot leads")


ROUTES = [
    Route("POST", "/ai/command", STAFF_ROLES),
    Route("GET", "/ai/command/hints", STAFF_ROLES),
    Route("POST", "/ai/command/{}/confirm", STAFF_ROLES, create_command),
]
