from onefold.tasks.models import Task
from onefold.workflows.recipes import build_step
from onefold.workflows.tasks import sweep_due_runs
from tests.support import get_results, run_as_new_process

CREATE_TASK = build_step("create_task", title="Call {{firstName|them}}")
WAIT_ONE_WEEK = build_step("wait", amount=7, unit="days")


def post_record(api, path, **values):
    response = api.post(path, values)
    assert response.status_code == 201, response.content
    return response.json()


def enable_workflow(api, trigger_type, *steps, **params):
    trigger = {"type": trigger_type, "params": params}
    return post_record(api, "/workflows", name="Test", enabled=True, trigger=trigger, steps=steps)


def post_contact(api, **values):
    return post_record(api, "/contacts", **{"firstName": "Ana", **values})


def list_runs(api, workflow, field=None):
    return get_results(api, f"/workflows/{workflow['id']}/runs", field=field)


def list_task_titles():
    return list(Task.objects.order_by("created_at").values_list("title", flat=True))


def run_sweep(task=sweep_due_runs):
    with run_as_new_process():
        task()
