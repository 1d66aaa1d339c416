import factory

from onefold.forms.models import Form, Submission
from onefold.forms.services import build_contact_fields


class FormFactory(factory.django.DjangoModelFactory):
    name = "Buyer enquiry"
    fields = factory.LazyFunction(build_contact_fields)

    class Meta:
        model = Form


class SubmissionFactory(factory.django.DjangoModelFactory):
    form = factory.SubFactory(FormFactory)
    values = {"name": "Ana"}
    fields = [{"key": "name", "label": "Name", "type": "text"}]

    class Meta:
        model = Submission
