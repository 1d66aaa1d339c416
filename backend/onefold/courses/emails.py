from django.utils import translation
from django.utils.translation import gettext as _

from onefold.accounts.models import Member
from onefold.core.actors import Actor
from onefold.core.mail import EmailContent
from onefold.courses.models import Certificate, Course
from onefold.guests.services import email_guest, get_app_invitation_url


def email_invitation(actor: Actor, member: Member, course: Course) -> bool:
    names = {"course": course.title, "organization": actor.organization.name}
    with translation.override(member.user.language):
        content = EmailContent(
            subject=_("You are enrolled in %(course)s") % names,
            paragraphs=[
                _("%(organization)s has enrolled you in “%(course)s”.") % names,
                _("Sign in to the Onefold app with this email address to start."),
            ],
            action_label=_("Start the course"),
            action_url=get_app_invitation_url(member),
        )
        return email_guest(actor, member, content)


def email_certificate(actor: Actor, member: Member, certificate: Certificate) -> None:
    names = {"course": certificate.course_title}
    with translation.override(member.user.language):
        content = EmailContent(
            subject=_("Your certificate for %(course)s") % names,
            paragraphs=[_("Congratulations on completing “%(course)s”.") % names],
            action_label=_("View certificate"),
            action_url=certificate.public_url,
        )
        email_guest(actor, member, content)
