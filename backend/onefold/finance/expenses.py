from typing import Any

from onefold.core.actors import Actor
from onefold.finance.models import Expense, get_today
from onefold.finance.payments import clean_amount


def complete_expense_values(
    actor: Actor, values: dict[str, Any], expense: Expense | None = None
) -> dict[str, Any]:
    """Add the defaults of a new expense, and check the amount against its currency."""
    if expense:
        values = {"amount": expense.amount, "currency": expense.currency, **values}
    else:
        organization = actor.organization
        values = {"currency": organization.currency, "date": get_today(organization), **values}
    return {**values, "amount": clean_amount(values["amount"], values["currency"])}
