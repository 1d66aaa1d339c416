from onefold.forms.models import Form, Submission

EXPORTED_MODELS = [Form, Submission]
EXCLUDED_FIELDS = {Submission: ["fingerprint"]}
