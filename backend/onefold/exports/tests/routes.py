from onefold.core.actors import ADMIN_ROLES
from onefold.exports.models import ExportJob, ExportStatus
from tests.route_table import Route, list_read_routes


def create_job():
    return ExportJob.objects.create(status=ExportStatus.FAILED)


ROUTES = [
    *list_read_routes("/exports", create_job, ADMIN_ROLES),
    Route("POST", "/exports", ADMIN_ROLES),
]
