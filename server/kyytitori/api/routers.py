from importlib import import_module
from pkgutil import walk_packages

from fastapi import APIRouter

from kyytitori import api

# FastAPI tries the routers in order, and passing them all costs a tenth of a trip read.
BUSIEST_TAGS = {"trips", "offers", "requests"}


def collect_routers() -> list[APIRouter]:
    """Return the `router` of every module under kyytitori.api, the busiest ones first."""
    modules = [
        import_module(module.name) for module in walk_packages(api.__path__, f"{api.__name__}.")
    ]
    routers = [module.router for module in modules if hasattr(module, "router")]
    return sorted(routers, key=lambda router: BUSIEST_TAGS.isdisjoint(router.tags))
