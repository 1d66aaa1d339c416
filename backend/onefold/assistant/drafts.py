"""Drafts for a user to review. None of these functions writes a business record."""

from django.utils.html import format_html, linebreaks
from django.utils.translation import gettext as _

from onefold.assistant import serializers
from onefold.assistant.answers import build_prompt, get_language_name, request_answer
from onefold.assistant.prompt_data import describe_contact, describe_messages
from onefold.contacts.models import Contact
from onefold.core.errors import Conflict
from onefold.core.models import Organization
from onefold.core.serializers import Row
from onefold.inbox.models import MAX_SMS_LENGTH, Channel, Message, Thread
from onefold.scheduling.models import Meeting

SMS_INSTRUCTIONS = f"It is an SMS: aim for 160 characters, and never exceed {MAX_SMS_LENGTH}.\n"
REPLY_INSTRUCTIONS = """You draft the business's next message in a conversation with a customer.
Answer the latest message briefly and warmly, in the customer's language. Add no signature.
"""
CONTACT_INSTRUCTIONS = """You brief a salesperson on a contact, in {language}.
`summary` has two to four sentences on who they are and where things stand. `nextStep` is the one
most useful action that is not an open task already, as a task title of at most 100 characters.
"""
MEETING_INSTRUCTIONS = """You summarize a meeting for the team, in {language}.
`summary` has three to six sentences on what was discussed and decided. `actionItems` has what was
agreed to be done, if anything: at most 10 task titles of at most 100 characters each.
"""
CAMPAIGN_INSTRUCTIONS = """You write a marketing message, in the language of the request.
`subject` has at most 60 characters, and is empty for an SMS. Separate the paragraphs of `body` with
a blank line. The only placeholder is {{firstName|there}}, where "there" is the word to use for an
unknown name: translate that word. Add no unsubscribe text.
"""
PROPOSAL_INSTRUCTIONS = """You write a proposal to a client, in the language of the request.
Use three to five short sections, such as the need, the approach and the next steps. Separate
paragraphs with a blank line. The price table follows your text, so state no totals.
"""
OUTLINE_INSTRUCTIONS = """You outline an online course, in the language of the request.
Give a title of at most 80 characters, a description of two sentences, and 4 to 10 lessons unless
the request names a number, at most 30. Each lesson has a title and a summary of one or two
sentences. You may use general knowledge of the subject.
"""


def convert_text_to_html(text: str) -> str:
    return linebreaks(text, autoescape=True).replace("\n", "")


def add_channel_instructions(instructions: str, channel: str) -> str:
    return instructions + SMS_INSTRUCTIONS if channel == Channel.SMS else instructions


def draft_reply(
    organization: Organization, thread: Thread, request: str, channel: str | None
) -> Row:
    """The customer will read this, so the prompt has only what they have already seen."""
    prompt = build_prompt(
        organization,
        add_channel_instructions(REPLY_INSTRUCTIONS, channel or thread.channel),
        request=request,
        customerName=thread.contact.first_name if thread.contact else thread.address_name,
        messages=describe_messages(Message.objects.filter(thread=thread)),
    )
    return request_answer(prompt, "reply", serializers.ReplyDraftSerializer)


def summarize_contact(organization: Organization, contact: Contact) -> Row:
    instructions = CONTACT_INSTRUCTIONS.format(language=get_language_name())
    prompt = build_prompt(organization, instructions, contact=describe_contact(contact))
    return request_answer(prompt, "contact_summary", serializers.ContactSummaryDraftSerializer)


def summarize_meeting(organization: Organization, meeting: Meeting) -> Row:
    if not (meeting.transcript or meeting.description):
        raise Conflict(_("Record the meeting or add notes first."), "nothing_to_summarize")
    prompt = build_prompt(
        organization,
        MEETING_INSTRUCTIONS.format(language=get_language_name()),
        title=meeting.title,
        startAt=meeting.start_at,
        notes=meeting.description,
        transcript=meeting.transcript,
    )
    return request_answer(prompt, "meeting_summary", serializers.MeetingSummaryDraftSerializer)


def draft_campaign(organization: Organization, request: str, channel: str) -> Row:
    instructions = add_channel_instructions(CAMPAIGN_INSTRUCTIONS, channel)
    prompt = build_prompt(organization, instructions, request=request, channel=channel)
    draft = request_answer(prompt, "campaign_text", serializers.CampaignDraftSerializer)
    if channel == Channel.SMS:
        return {**draft, "subject": ""}
    subject = " ".join(draft["subject"].split())
    return {"subject": subject, "body": convert_text_to_html(draft["body"])}


def draft_proposal(
    organization: Organization, request: str, title: str, items: list[str], contact: Contact | None
) -> Row:
    """The client will read this, so the prompt has no notes, messages or deals."""
    prompt = build_prompt(
        organization,
        PROPOSAL_INSTRUCTIONS,
        request=request,
        title=title,
        items=items,
        client=contact and {"firstName": contact.first_name, "company": contact.company},
    )
    answer = request_answer(prompt, "proposal_text", serializers.ProposalAnswerSerializer)
    parts = (
        format_html("<h2>{}</h2>", section["heading"]) + convert_text_to_html(section["text"])
        for section in answer["sections"]
    )
    return {"body": "".join(parts)}


def draft_course_outline(organization: Organization, request: str) -> Row:
    prompt = build_prompt(organization, OUTLINE_INSTRUCTIONS, request=request)
    outline = request_answer(prompt, "course_outline", serializers.CourseOutlineDraftSerializer)
    for lesson in outline["lessons"]:
        lesson["summary"] = convert_text_to_html(lesson["summary"])
    return outline
