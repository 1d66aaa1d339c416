from io import BytesIO

from PIL import Image, ImageDraw

from dev.demo._organizations import Demo
from dev.demo.files import draw_floor_plan
from onefold.accounts.sessions import accept_invitations
from onefold.core.actors import Role
from onefold.courses.authoring import create_course, create_lesson
from onefold.courses.models import Certificate, Course, Enrollment, Lesson, LessonCompletion
from onefold.files.services import store_file
from onefold.guests.services import invite_guest

LOAD_ORDER = 60

QUESTIONS = [
    {
        "prompt": "What should you have before you make an offer?",
        "options": ["A moving date", "A mortgage pre-approval", "New furniture"],
        "correctIndex": 1,
    },
    {
        "prompt": "What does an inspection contingency let you do?",
        "options": ["Withdraw if serious faults turn up", "Skip the deposit"],
        "correctIndex": 0,
    },
]
BUYING_LESSONS = {
    "Work out your budget": "<p>Start from the monthly payment that you can live with, then add "
    "tax, insurance and upkeep.</p>",
    "Get pre-approved": "<p>A lender's letter shows a seller that your offer is serious. Ask "
    "three lenders in the same week.</p>",
    "Make the most of a viewing": "<p>Twenty minutes is enough if you know where to look.</p>"
    "<h3>Check in every home</h3><ul><li>Water pressure and drains</li><li>Damp behind furniture"
    "</li><li>Street noise with the windows open</li></ul>",
    "From offer to keys": "<p>Get a pre-approval before you offer, and keep an inspection "
    "contingency, so that you can withdraw if serious faults turn up.</p>",
}
STAGING_LESSONS = {
    "Clear and clean": "<p>Take away a third of what is in each room.</p>",
    "Light every room": "<p>Open the curtains, and use warm bulbs of one colour.</p>",
}


def draw_cover(sky_color: str, house_color: str) -> bytes:
    image = Image.new("RGB", (1600, 900), sky_color)
    canvas = ImageDraw.Draw(image)
    canvas.ellipse((1180, 200, 1360, 380), "#ffd98a")
    for left, top in ((140, 520), (480, 430), (820, 540), (1160, 560)):
        roof = [(left - 20, top), (left + 150, top - 140), (left + 320, top)]
        canvas.polygon(roof, house_color)
        canvas.rectangle((left, top, left + 300, 900), "white")
        for offset in (50, 180):
            canvas.rectangle((left + offset, top + 50, left + offset + 70, top + 130), house_color)
    output = BytesIO()
    image.save(output, "png")
    return output.getvalue()


def add_course(
    demo: Demo, title: str, description: str, lessons: dict[str, str], cover: bytes
) -> Course:
    actor = demo.actors[Role.EDUCATOR]
    values = {
        "title": title,
        "description": description,
        "published": True,
        "cover": store_file(actor, "Cover.png", cover),
        "lessons": [{"title": name, "content": content} for name, content in lessons.items()],
    }
    return create_course(actor, values)


def add_learner(demo: Demo, course: Course, first_name: str, completed_count: int) -> None:
    """Write the rows directly, since the services would queue email."""
    contact = demo.get_contact(first_name)
    accept_invitations(invite_guest(demo.owner, contact, Role.LEARNER).user_id)
    lessons = list(Lesson.objects.filter(course=course))
    is_complete = completed_count == len(lessons)
    enrollment = Enrollment.objects.create(
        course=course,
        contact=contact,
        created_at=demo.get_time(-7 - completed_count),
        completed_at=demo.get_time(-2) if is_complete else None,
    )
    for lesson in lessons[:completed_count]:
        LessonCompletion.objects.create(enrollment=enrollment, lesson=lesson)
    if is_complete:
        Certificate.objects.create(
            contact=contact,
            enrollment=enrollment,
            learner_name=contact.display_name,
            course_title=course.title,
            created_at=demo.get_time(-2),
        )


def load_data(demo: Demo) -> None:
    actor = demo.actors[Role.EDUCATOR]
    draft = create_course(actor, {"title": "Investing in rentals"})
    create_lesson(actor, {"course": draft, "title": "Yield and cash flow"})
    staging = add_course(
        demo,
        "Staging your home to sell",
        "Small changes that make a strong first impression.",
        STAGING_LESSONS,
        draw_cover("#8fd8cf", "#00594f"),
    )
    buying = add_course(
        demo,
        "Buying your first home",
        "From the first budget to the day that you get the keys.",
        BUYING_LESSONS,
        draw_cover("#90caf9", "#0d47a1"),
    )
    *_, viewing, closing = Lesson.objects.filter(course=buying)
    viewing.files.add(store_file(actor, "Floor plan.png", draw_floor_plan("png")))
    viewing.files.add(store_file(actor, "Floor plan.pdf", draw_floor_plan("pdf")))
    Lesson.objects.filter(id=closing.id).update(questions=QUESTIONS, pass_mark=100)
    for first_name, completed_count in (("Grace", 2), ("Dana", 4), ("Priya", 1), ("Tom", 0)):
        add_learner(demo, buying, first_name, completed_count)
    for first_name, completed_count in (("Grace", 2), ("Noor", 1)):
        add_learner(demo, staging, first_name, completed_count)
