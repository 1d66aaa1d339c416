from django.utils.translation import gettext_lazy as _

from onefold.sites.models import Theme
from onefold.sites.page_templates.base import PageTemplate, join_lines

TEMPLATE = PageTemplate(
    name=_("Consultant"),
    summary=_("Explain your offer, your prices and the first step."),
    theme=Theme.MODERN,
    color="#2952CC",
    question=_("What is your biggest challenge right now?"),
    blocks=[
        {
            "type": "hero",
            "eyebrow": _("For growing businesses"),
            "heading": _("Clear decisions, measurable results"),
            "text": _(
                "Independent advice that finds what holds your business back, and a plan "
                "that your team can start on Monday."
            ),
            "artwork": "chart",
            "buttonLabel": _("Arrange a first call"),
            "buttonLink": "#booking",
        },
        {
            "type": "features",
            "eyebrow": _("The approach"),
            "heading": _("Three steps to a plan that works"),
            "items": [
                {
                    "icon": "chat",
                    "title": _("Diagnose"),
                    "text": _(
                        "Interviews and a close look at your numbers show where the real problem "
                        "is."
                    ),
                },
                {
                    "icon": "target",
                    "title": _("Prioritise"),
                    "text": _(
                        "We agree on the few changes that matter, each with an owner and a date."
                    ),
                },
                {
                    "icon": "chart",
                    "title": _("Deliver"),
                    "text": _(
                        "Regular check-ins keep the work moving until it shows in your results."
                    ),
                },
            ],
        },
        {
            "type": "pricing",
            "heading": _("Ways to work together"),
            "text": _("Fixed fees, agreed before we start."),
            "buttonLabel": _("Get started"),
            "buttonLink": "#form",
            "items": [
                {
                    "title": _("Review"),
                    "detail": _("$900"),
                    "text": join_lines(
                        _("Half-day workshop"), _("Written findings"), _("Three priorities")
                    ),
                },
                {
                    "title": _("Project"),
                    "detail": _("$4,500"),
                    "highlighted": True,
                    "text": join_lines(
                        _("Six weeks together"), _("A full action plan"), _("Weekly check-ins")
                    ),
                },
                {
                    "title": _("Adviser"),
                    "detail": _("$1,200 a month"),
                    "text": join_lines(
                        _("Two sessions a month"), _("Advice by email"), _("Cancel at any time")
                    ),
                },
            ],
        },
        {
            "type": "booking",
            "heading": _("Start with a conversation"),
            "text": _("Pick a time that suits you. There is no obligation."),
        },
        {
            "type": "form",
            "heading": _("Tell us about your business"),
            "text": _("We will tell you plainly whether we can help, and how."),
        },
    ],
)
