"""An owner's request to delete the organization, and its execution."""

from uuid import UUID

from django.db import connection, transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from onefold.accounts.models import Member
from onefold.administration import ownership
from onefold.administration.account_deletion import DELETION_DELAY, delete_unused_accounts
from onefold.administration.organizations import record_organization_event
from onefold.core.actors import Actor
from onefold.core.errors import Conflict
from onefold.core.models import Organization
from onefold.core.relations import AnyModel, list_organization_rows, list_tenant_models
from onefold.core.tenancy import organization_scope
from onefold.files.models import StoredFile


@transaction.atomic
def request_organization_deletion(actor: Actor) -> Organization:
    organization = ownership.lock_organization(actor.organization.id)
    if organization.deletion_due_at is None:
        organization.deletion_due_at = timezone.now() + DELETION_DELAY
        organization.save(update_fields=["deletion_due_at"])
        record_organization_event(actor, "deletion_requested")
    return organization


@transaction.atomic
def cancel_organization_deletion(actor: Actor) -> None:
    organization = ownership.lock_organization(actor.organization.id)
    if organization.deletion_due_at is None:
        return
    if not ownership.list_remaining_owners().exists():
        message = _("Cancel the deletion of your account first, or there would be no owner.")
        raise Conflict(message, "sole_owner")
    organization.deletion_due_at = None
    organization.save(update_fields=["deletion_due_at"])
    record_organization_event(actor, "deletion_cancelled")


def delete_rows(model: AnyModel) -> None:
    """Delete in one statement, loading no row. PostgreSQL checks foreign keys at commit."""
    row_ids, parameters = list_organization_rows(model).values("pk").query.sql_with_params()
    table = connection.ops.quote_name(model._meta.db_table)
    column = connection.ops.quote_name(str(model._meta.pk.column))
    with connection.cursor() as cursor:
        cursor.execute(f"DELETE FROM {table} WHERE {column} IN ({row_ids})", parameters)


@transaction.atomic
def delete_organization(organization: Organization) -> None:
    with organization_scope(organization.id):
        user_ids = list(Member.objects.values_list("user_id", flat=True).distinct())
        # An implicit many-to-many table finds its organization through the rows that it links.
        for model in sorted(list_tenant_models(), key=lambda model: not model._meta.auto_created):
            if model is not StoredFile:
                delete_rows(model)
        # Files go through the ORM, whose signals queue the removal of their bytes.
        StoredFile.objects.all().delete()
        organization.delete()
    delete_unused_accounts(user_ids)


@transaction.atomic
def delete_organization_if_due(organization_id: UUID) -> None:
    due = Organization.objects.filter(id=organization_id, deletion_due_at__lte=timezone.now())
    if organization := due.select_for_update(skip_locked=True).first():
        delete_organization(organization)
