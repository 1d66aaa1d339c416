from onefold.exports.models import ExportJob

EXCLUDED_MODELS = {ExportJob: "an archive holds no earlier archive"}
