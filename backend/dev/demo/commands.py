from dev.demo._organizations import Demo
from onefold.commands.models import Command
from onefold.contacts.services import create_contact

LOAD_ORDER = 95


def load_data(demo: Demo) -> None:
    # A second Ana makes the command bar ask which one a command means.
    values = {"first_name": "Ana", "last_name": "Kowalski", "email": "ana.k@example.com"}
    create_contact(demo.owner, values)
    assert demo.owner.user_id is not None
    Command.objects.create(
        user_id=demo.owner.user_id,
        text="deals closing this month",
        actions=[{"type": "answer_question", "params": {"question": "closing_deals"}}],
    )
