from django.utils import timezone

from onefold.core.actors import TEAM_ROLES
from onefold.deals.tests.factories import DealFactory, get_stage
from tests.route_table import Route

REPORT_NAMES = ("funnel", "forecast", "outcomes", "leads", "activity")


def create_forecast_deal():
    return DealFactory(close_date=timezone.localdate())


def create_won_deal():
    return DealFactory(stage=get_stage("Won"))


ROUTES = [
    *(Route("GET", f"/reports/{name}", TEAM_ROLES) for name in REPORT_NAMES),
    Route("GET", "/reports/funnel/deals", TEAM_ROLES, create_row=DealFactory),
    Route("GET", "/reports/forecast/deals", TEAM_ROLES, create_row=create_forecast_deal),
    Route("GET", "/reports/outcomes/deals", TEAM_ROLES, create_row=create_won_deal),
    Route("GET", "/reports/activity/records", TEAM_ROLES),
]
