from dev.demo._organizations import Demo
from onefold.forms.models import Form
from onefold.sites.drafts import build_template_draft, parse_blocks
from onefold.sites.models import Page, Theme
from onefold.sites.pages import create_page
from onefold.sites.services import create_site

LOAD_ORDER = 60

LISTINGS = [
    ("Harbor View condo", "$295,000", "1 bedroom, 1 bath\nBalcony over the marina\nParking space"),
    ("Mill Road townhouse", "$470,000", "3 bedrooms, 2 baths\nWalled garden\nNew roof in 2025"),
    ("88 Cedar Court", "$640,000", "4 bedrooms, 3 baths\nQuiet cul-de-sac\nDouble garage"),
]


def load_data(demo: Demo) -> None:
    values = {"name": "Harbor Realty", "theme": Theme.EDITORIAL, "color": "#1F5C4D"}
    site = create_site(demo.owner, values)
    home = build_template_draft(demo.owner, "real_estate", Form.objects.get(name="Free valuation"))
    home["blocks"] = [block | {"is_sample": False} for block in home["blocks"]]
    listing_blocks = [
        {
            "type": "pricing",
            "heading": "Open this weekend",
            "buttonLabel": "Ask for a viewing",
            "buttonLink": "#form",
            "items": [
                {"title": title, "detail": price, "text": text} for title, price, text in LISTINGS
            ],
        },
        {
            "type": "form",
            "heading": "Tell us what you are looking for",
            "text": "We often hear of homes before they are listed.",
            "formId": str(Form.objects.get(name="Buyer enquiry").id),
        },
    ]
    listings = {
        "title": "Spring listings",
        "description": "Three homes near the water, new to the market.",
        "blocks": parse_blocks(listing_blocks),
    }
    for content, view_count, submission_count in [
        (home | {"title": site.name}, 1284, 0),
        (listings, 412, 4),
    ]:
        page = create_page(demo.owner, {"site": site, "published": True, **content})
        Page.objects.filter(id=page.id).update(
            view_count=view_count, submission_count=submission_count
        )
    create_site(demo.owner, {"name": "First Home Coaching", "template": "coach"})
