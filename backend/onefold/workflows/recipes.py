"""Ready-made workflows, in the active language. The editor opens one as an unsaved draft."""

from typing import Any

from django.utils.translation import gettext as _

from onefold.core.serializers import Row


def build_step(step_type: str, branch: str = "", **params: Any) -> Row:
    return {"type": step_type, "params": params, "branch": branch}


def build_recipe(
    key: str, name: str, description: str, trigger_type: str, *steps: Row, **params: Any
) -> Row:
    trigger = {"type": trigger_type, "params": params}
    values = {"key": key, "name": name, "description": description}
    return {**values, "trigger": trigger, "steps": list(steps)}


def list_sales_recipes() -> list[Row]:
    return [
        build_recipe(
            "lead_follow_up",
            _("New lead follow-up"),
            _("Thank a new lead at once, and call them if they stay quiet."),
            "form.submitted",
            build_step("condition", field="contact.score", operator="gte", value="20"),
            build_step(
                "send_email",
                subject=_("Thanks for getting in touch"),
                body=_("Hi {{firstName|there}}, thanks for your message. When can we talk?"),
            ),
            build_step("wait", amount=2, unit="days", stopOnReply=True),
            build_step("create_task", title=_("Call {{fullName}}"), dueAt="+1d"),
        ),
        build_recipe(
            "lead_routing",
            _("Share out new leads"),
            _("Give each lead to the next teammate, with a deal and a task."),
            "form.submitted",
            build_step("assign_round_robin"),
            build_step("create_deal", title="{{fullName}}"),
            build_step("create_task", title=_("Call {{fullName}}"), dueAt="+4h"),
        ),
        build_recipe(
            "hot_lead",
            _("Hot lead alert"),
            _("Tell the owner when a score reaches 70."),
            "contact.score_changed",
            build_step("notify_member", message=_("{{fullName}} is now a hot lead")),
            score=70,
            direction="up",
        ),
        build_recipe(
            "meeting_reminder",
            _("Meeting reminder"),
            _("Remind people an hour before, by SMS if you have their number."),
            "meeting.starting",
            build_step("branch", field="contact.phone", operator="is_set"),
            build_step("send_sms", "yes", body=_("See you soon: {{meetingTime}}")),
            build_step(
                "send_email",
                "no",
                subject="{{meetingTitle}}",
                body=_("See you soon: {{meetingTime}}"),
            ),
            minutesBefore=60,
        ),
        build_recipe(
            "lost_deal",
            _("Revisit a lost deal"),
            _("Check in again three months after a deal is lost."),
            "deal.lost",
            build_step("wait", amount=90, unit="days", stopOnReply=True),
            build_step("create_task", title=_("Check in about {{dealTitle}}"), dueAt="+2d"),
        ),
    ]


def list_delivery_recipes() -> list[Row]:
    return [
        build_recipe(
            "deal_won",
            _("Welcome a new client"),
            _("When a deal is won, draft its invoice and invite the client to the portal."),
            "deal.won",
            build_step("create_invoice", dueDate="+14d"),
            build_step("invite_client"),
            build_step("create_task", title=_("Send the invoice for {{dealTitle}}"), dueAt="+1d"),
        ),
        build_recipe(
            "overdue_invoice",
            _("Overdue invoice chase"),
            _("Send a reminder, then call if the invoice is still unpaid after five days."),
            "invoice.overdue",
            build_step(
                "send_email",
                subject=_("Invoice {{invoiceNumber}} is overdue"),
                body=_("Hi {{firstName|there}}, you can view and pay it here: {{invoiceUrl}}"),
            ),
            build_step("wait", amount=5, unit="days"),
            build_step("condition", field="invoice.status", operator="equals", value="overdue"),
            build_step("create_task", title=_("Call about {{invoiceNumber}}"), dueAt="+1d"),
        ),
        build_recipe(
            "paid_enrollment",
            _("Enrol after payment"),
            _("When an invoice is paid, enrol the contact in the course that you choose."),
            "invoice.paid",
            build_step("enroll_learner"),
        ),
        build_recipe(
            "course_feedback",
            _("Ask for course feedback"),
            _("Tag graduates, and ask them how it went a day later."),
            "enrollment.completed",
            build_step("add_tag", tag=_("graduate")),
            build_step("wait", amount=1, unit="days"),
            build_step(
                "send_email",
                subject=_("How was the course?"),
                body=_("Congratulations, {{firstName|graduate}}! Reply and tell us how it went."),
            ),
        ),
    ]


def list_recipes() -> list[Row]:
    return [*list_sales_recipes(), *list_delivery_recipes()]
