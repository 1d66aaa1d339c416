"""Runs every stand-in: each module in this package that has start_standin()."""

import signal
from contextlib import suppress
from importlib import import_module
from pkgutil import iter_modules

import dev.standins

for module_info in iter_modules(dev.standins.__path__):
    if not module_info.name.startswith("_"):
        import_module(f"dev.standins.{module_info.name}").start_standin()

with suppress(KeyboardInterrupt):
    signal.pause()
