from onefold.commands.models import Command

EXPORTED_MODELS: list[type] = []
EXCLUDED_MODELS = {Command: "One member's recent commands, which are kept for 30 days."}
