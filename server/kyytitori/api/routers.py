from importlib import import_module
from pkgutil import walk_packages

from fastapi import APIRouter

from kyytitori import api


def collect_routers() -> list[APIRouter]:
    """Return the `router` of every module under kyytitori.api, in module name order."""
    modules = [
        import_module(module.name) for module in walk_packages(api.__path__, f"{api.__name__}.")
    ]
    return [module.router for module in modules if hasattr(module, "router")]
