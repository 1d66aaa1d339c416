from django.db.models import QuerySet

from onefold.core.actors import STAFF_ROLES, Role
from onefold.core.serializers import Row
from onefold.core.viewsets import RestorableViewSet
from onefold.tasks import services
from onefold.tasks.filters import TaskFilters
from onefold.tasks.models import Task
from onefold.tasks.serializers import TaskSerializer


class TaskViewSet(RestorableViewSet[Task]):
    roles = STAFF_ROLES
    queryset = Task.objects.none()
    serializer_class = TaskSerializer
    filterset_class = TaskFilters
    orderings = {"dueAt": "due_sort_key", "updatedAt": "updated_at"}
    default_ordering = "dueAt"

    def get_queryset(self) -> QuerySet[Task]:
        if self.actor.role == Role.EDUCATOR:
            return Task.objects.filter(assignee_id=self.actor.user_id)
        return Task.objects.all()

    def create_record(self, values: Row) -> Task:
        return services.create_task(self.actor, values)

    def update_record(self, record: Task, values: Row) -> None:
        services.update_task(self.actor, record, values)

    def delete_record(self, record: Task) -> None:
        services.set_task_deleted(self.actor, record, True)

    def restore_record(self, record: Task) -> None:
        services.set_task_deleted(self.actor, record, False)
