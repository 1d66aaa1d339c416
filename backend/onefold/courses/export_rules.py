from onefold.courses import models

EXPORTED_MODELS = [
    models.Certificate,
    models.Course,
    models.Enrollment,
    models.Lesson,
    models.LessonCompletion,
]
EXCLUDED_FIELDS = {models.Certificate: ["code"], models.Enrollment: ["is_invitation_due"]}
HTML_FIELDS = {models.Lesson: ["content"]}
CSV_FILES = {
    models.Enrollment: {
        "Course": "course__title",
        "Learner": "contact__display_name",
        "Email": "contact__email",
        "Enrolled": "created_at",
        "Completed": "completed_at",
    },
}
