from django.utils.translation import gettext_lazy as _

from onefold.sites.models import Theme
from onefold.sites.page_templates.base import PageTemplate

TEMPLATE = PageTemplate(
    name=_("Real estate"),
    summary=_("Win sellers and buyers with a free valuation."),
    theme=Theme.EDITORIAL,
    color="#1F5C4D",
    question=_("Tell us about the property or your search"),
    blocks=[
        {
            "type": "hero",
            "eyebrow": _("Buy and sell locally"),
            "heading": _("Find the home that fits your life"),
            "text": _(
                "Honest advice from people who know every street, from the first viewing "
                "to the day you get the keys."
            ),
            "artwork": "houses",
            "buttonLabel": _("Get a free valuation"),
            "buttonLink": "#form",
        },
        {
            "type": "features",
            "eyebrow": _("How we help"),
            "heading": _("One team, from listing to closing"),
            "items": [
                {
                    "icon": "chart",
                    "title": _("Priced on evidence"),
                    "text": _(
                        "We show you the recent sales behind our figure, so you can decide with "
                        "confidence."
                    ),
                },
                {
                    "icon": "home",
                    "title": _("Presented at its best"),
                    "text": _("Careful staging, photography and viewings that suit your schedule."),
                },
                {
                    "icon": "shield",
                    "title": _("Negotiated for you"),
                    "text": _(
                        "We handle offers, inspections and paperwork, and keep you informed at "
                        "every step."
                    ),
                },
            ],
        },
        {
            "type": "testimonial",
            "heading": _("What our clients say"),
            "items": [
                {
                    "text": _(
                        "They told us what to fix and what to leave. We accepted an offer in the "
                        "second week."
                    ),
                    "title": "Helen R.",
                    "detail": _("Seller"),
                },
                {
                    "text": _(
                        "As first-time buyers we had endless questions. Every one got a patient "
                        "answer."
                    ),
                    "title": "Marco D.",
                    "detail": _("Buyer"),
                },
            ],
        },
        {
            "type": "booking",
            "heading": _("Talk it through with an agent"),
            "text": _("Pick a time that suits you. There is no obligation."),
        },
        {
            "type": "form",
            "eyebrow": _("Free valuation"),
            "heading": _("What is your home worth?"),
            "text": _("Send us a few details and we will come back with a realistic price range."),
        },
    ],
)
