from django.utils.translation import gettext as _

from onefold.campaigns.models import CampaignChannel


def build_email_template(key: str, name: str, subject: str, *paragraphs: str) -> dict[str, str]:
    closing = _("Best wishes,") + "<br>{{organizationName}}"
    body = "".join(
        f"<p>{text}</p>" for text in (_("Hi {{firstName|there}},"), *paragraphs, closing)
    )
    channel = CampaignChannel.EMAIL
    return {"id": key, "name": name, "channel": channel, "subject": subject, "body": body}


def build_sms_template(key: str, name: str, text: str) -> dict[str, str]:
    body = text + " " + _("Reply STOP to opt out.")
    return {"id": key, "name": name, "channel": CampaignChannel.SMS, "subject": "", "body": body}


def list_starter_templates() -> list[dict[str, str]]:
    """Return the templates in the active language."""
    return [
        build_email_template(
            "newsletter",
            _("Newsletter"),
            _("News from {{organizationName}}"),
            _("Here is what we have been working on this month, and what is coming next."),
            _("If anything catches your eye, just reply to this email."),
        ),
        build_email_template(
            "offer",
            _("Special offer"),
            _("An offer for you, {{firstName|from us}}"),
            _("To thank you for being with us, we have set aside a special offer for you."),
            _("Reply to this email and we will hold it in your name."),
        ),
        build_email_template(
            "invitation",
            _("Event invitation"),
            _("You are invited"),
            _("We are hosting an event, and we would love to see you there."),
            _("Places are limited, so reply to save yours."),
        ),
        build_email_template(
            "review",
            _("Ask for a review"),
            _("How did we do?"),
            _("Thank you for choosing us. Could you spare a minute to tell us how it went?"),
            _("A sentence or two in reply helps us a lot."),
        ),
        build_sms_template(
            "sms-offer",
            _("Special offer"),
            _("Hi {{firstName|there}}, {{organizationName}} has an offer for you. Interested?"),
        ),
        build_sms_template(
            "sms-invitation",
            _("Event invitation"),
            _("Hi {{firstName|there}}, {{organizationName}} is hosting an event. Will you join?"),
        ),
        build_sms_template(
            "sms-check-in",
            _("Check in"),
            _("Hi {{firstName|there}}, this is {{organizationName}}. Can we help with anything?"),
        ),
    ]
