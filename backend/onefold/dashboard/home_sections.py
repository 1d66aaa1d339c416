from rest_framework import serializers

from onefold.core.actors import ADMIN_ROLES, Actor
from onefold.core.home import home_section
from onefold.core.serializers import Row, Serializer
from onefold.dashboard.setup_checklist import close_checklist, read_step_states


class SetupChecklistSerializer(Serializer):
    has_contacts = serializers.BooleanField()
    has_email = serializers.BooleanField()
    has_booking_page = serializers.BooleanField()
    has_team = serializers.BooleanField()


@home_section("setupChecklist", SetupChecklistSerializer(allow_null=True), ADMIN_ROLES)
def read_setup_checklist(actor: Actor) -> Row | None:
    # Authentication has loaded the organization, so a closed checklist costs no query.
    if not actor.organization.shows_setup_checklist:
        return None
    states = read_step_states(actor)
    if all(states.values()):
        close_checklist(actor.organization)
        return None
    return SetupChecklistSerializer(states).data
