from django.utils.translation import gettext_lazy as _

from onefold.sites.models import Theme
from onefold.sites.page_templates.base import PageTemplate

TEMPLATE = PageTemplate(
    name=_("Service business"),
    summary=_("Turn local searches into quote requests."),
    theme=Theme.MODERN,
    color="#0B7A85",
    question=_("What needs doing, and where?"),
    blocks=[
        {
            "type": "hero",
            "eyebrow": _("Your local specialists"),
            "heading": _("The job done right, the first time"),
            "text": _("Repairs, installation and maintenance, with a clear price before we begin."),
            "artwork": "van",
            "buttonLabel": _("Get a free quote"),
            "buttonLink": "#form",
        },
        {
            "type": "features",
            "heading": _("Why neighbours call us"),
            "items": [
                {
                    "icon": "clock",
                    "title": _("On time"),
                    "text": _("You get an arrival window, and a message when we are on our way."),
                },
                {
                    "icon": "check",
                    "title": _("No surprises"),
                    "text": _(
                        "You approve the price first. If anything changes, we ask before we go on."
                    ),
                },
                {
                    "icon": "tool",
                    "title": _("Careful work"),
                    "text": _("We use quality parts, test everything and leave your home tidy."),
                },
            ],
        },
        {
            "type": "faq",
            "heading": _("Common questions"),
            "items": [
                {
                    "title": _("How do I get a quote?"),
                    "text": _(
                        "Describe the job in the form below. For larger jobs we visit first."
                    ),
                },
                {
                    "title": _("How soon can you come?"),
                    "text": _(
                        "Tell us how urgent it is and we will offer the earliest time we have."
                    ),
                },
                {
                    "title": _("Do I need to be at home?"),
                    "text": _("Only to let us in and to check the finished work."),
                },
            ],
        },
        {
            "type": "booking",
            "heading": _("Book a visit"),
            "text": _("Pick a time that suits you. There is no obligation."),
        },
        {
            "type": "form",
            "eyebrow": _("Free quote"),
            "heading": _("Tell us about the job"),
            "text": _("We will come back with a price and the next free dates."),
        },
    ],
)
