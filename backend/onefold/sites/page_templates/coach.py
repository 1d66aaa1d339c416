from django.utils.translation import gettext_lazy as _

from onefold.sites.models import Theme
from onefold.sites.page_templates.base import PageTemplate, join_lines

TEMPLATE = PageTemplate(
    name=_("Coach"),
    summary=_("Introduce your programmes and fill your calendar."),
    theme=Theme.FRIENDLY,
    color="#8A4FBF",
    question=_("What would you like to change?"),
    blocks=[
        {
            "type": "hero",
            "eyebrow": _("One-to-one coaching"),
            "heading": _("Take the next step with confidence"),
            "text": _(
                "Time to think, honest questions and a plan that fits the life you actually have."
            ),
            "artwork": "mountains",
            "buttonLabel": _("Arrange a first call"),
            "buttonLink": "#booking",
        },
        {
            "type": "features",
            "heading": _("What you will take away"),
            "items": [
                {
                    "icon": "target",
                    "title": _("A clear goal"),
                    "text": _("Work out what you want, and what has been getting in the way."),
                },
                {
                    "icon": "heart",
                    "title": _("Habits that last"),
                    "text": _("Small weekly steps that still work when life gets busy."),
                },
                {
                    "icon": "people",
                    "title": _("Someone on your side"),
                    "text": _("Encouragement and a gentle push, during sessions and between them."),
                },
            ],
        },
        {
            "type": "testimonial",
            "items": [
                {
                    "text": _(
                        "I arrived stuck and a little sceptical. Three months later I had made "
                        "the change I had put off for years."
                    ),
                    "title": "Sofia M.",
                    "detail": _("Client"),
                },
            ],
        },
        {
            "type": "pricing",
            "heading": _("Choose your pace"),
            "buttonLabel": _("Get started"),
            "buttonLink": "#form",
            "items": [
                {
                    "title": _("Single session"),
                    "detail": _("$120"),
                    "text": join_lines(
                        _("One hour by video"), _("One question in depth"), _("Notes to keep")
                    ),
                },
                {
                    "title": _("Three months"),
                    "detail": _("$650"),
                    "highlighted": True,
                    "text": join_lines(
                        _("Six sessions"), _("A personal plan"), _("Messages in between")
                    ),
                },
            ],
        },
        {
            "type": "booking",
            "heading": _("See if we are a good fit"),
            "text": _("Pick a time that suits you. There is no obligation."),
        },
        {
            "type": "form",
            "heading": _("Say hello"),
            "text": _("Tell me a little about where you are and where you would like to be."),
        },
    ],
)
