from kyytitori.services.place_import.datasets import (
    import_places,
    load_bundled_places,
    remove_dataset,
)

__all__ = ["import_places", "load_bundled_places", "remove_dataset"]
