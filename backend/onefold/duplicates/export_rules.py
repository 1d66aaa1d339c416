from onefold.duplicates.models import DistinctPair

EXPORTED_MODELS = [DistinctPair]
