import factory

from onefold.contacts.tests.factories import ContactFactory
from onefold.deals.models import Deal, Pipeline, Stage


def get_stage(name):
    return Stage.objects.get(pipeline=Pipeline.objects.earliest("created_at"), name=name)


class PipelineFactory(factory.django.DjangoModelFactory):
    name = factory.Sequence("Pipeline {}".format)

    class Meta:
        model = Pipeline


class DealFactory(factory.django.DjangoModelFactory):
    title = factory.Sequence("Deal {}".format)
    contact = factory.SubFactory(ContactFactory)
    stage = factory.LazyFunction(lambda: get_stage("New"))
    pipeline = factory.SelfAttribute("stage.pipeline")
    status = factory.SelfAttribute("stage.kind")
    currency = "USD"

    class Meta:
        model = Deal
