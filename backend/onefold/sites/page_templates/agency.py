from django.utils.translation import gettext_lazy as _

from onefold.sites.models import Theme
from onefold.sites.page_templates.base import PageTemplate

TEMPLATE = PageTemplate(
    name=_("Agency"),
    summary=_("Show what you do and collect project briefs."),
    theme=Theme.BOLD,
    color="#E8502E",
    question=_("What would you like to achieve?"),
    blocks=[
        {
            "type": "hero",
            "eyebrow": _("Strategy, design, growth"),
            "heading": _("We build brands that people remember"),
            "text": _(
                "A small senior team that turns sharp ideas into campaigns, sites and sales."
            ),
            "artwork": "shapes",
            "buttonLabel": _("Start a project"),
            "buttonLink": "#form",
        },
        {
            "type": "features",
            "eyebrow": _("Services"),
            "heading": _("Everything a launch needs"),
            "items": [
                {
                    "icon": "target",
                    "title": _("Brand strategy"),
                    "text": _(
                        "A position, a voice and a look that set you apart from the rest of your "
                        "field."
                    ),
                },
                {
                    "icon": "star",
                    "title": _("Design and content"),
                    "text": _("Sites, video and social posts made to be noticed and acted on."),
                },
                {
                    "icon": "chart",
                    "title": _("Paid growth"),
                    "text": _(
                        "Search and social campaigns, with a plain report of what each one earned."
                    ),
                },
            ],
        },
        {
            "type": "testimonial",
            "items": [
                {
                    "text": _(
                        "They understood our customers faster than we did, and the launch proved "
                        "it."
                    ),
                    "title": "Jordan L.",
                    "detail": _("Founder"),
                },
                {
                    "text": _(
                        "No jargon and no surprises. It feels like having our own team down the "
                        "hall."
                    ),
                    "title": "Amara K.",
                    "detail": _("Head of marketing"),
                },
            ],
        },
        {
            "type": "cta",
            "heading": _("Have a launch coming up?"),
            "text": _("Let us look at your plan together."),
            "buttonLabel": _("Talk to us"),
            "buttonLink": "#booking",
        },
        {
            "type": "booking",
            "heading": _("Meet the team"),
            "text": _("Pick a time that suits you. There is no obligation."),
        },
        {
            "type": "form",
            "heading": _("Send us your brief"),
            "text": _("A few lines are enough. We reply with first thoughts and a rough budget."),
        },
    ],
)
