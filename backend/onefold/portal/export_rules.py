from onefold.portal.models import Contract, PortalFile, PortalReadMark

EXPORTED_MODELS = [PortalFile, Contract]
EXCLUDED_MODELS = {PortalReadMark: "read state"}
