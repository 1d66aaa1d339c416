from onefold.imports.models import ContactImport, DealImport, ImportedDeal

EXPORTED_MODELS = [ImportedDeal]
EXCLUDED_MODELS = {
    ContactImport: "the state of a job, whose result is the contacts",
    DealImport: "the state of a job, whose result is the deals",
}
