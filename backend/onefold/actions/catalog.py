"""Every action, by name. One that is added here appears in the command bar and in workflows."""

from onefold.actions.base import Action
from onefold.actions.definitions import contacts, deals, delivery, finance, messages, work
from onefold.core.actors import Actor

ACTIONS: dict[str, Action] = {
    action.name: action
    for module in (work, messages, contacts, deals, finance, delivery)
    for action in module.ACTIONS
}


def list_allowed_actions(actor: Actor) -> list[Action]:
    return [action for action in ACTIONS.values() if action.is_allowed(actor)]
