"""A copy of backend/ as the image holds it, with a Python that has only the main packages."""

import os
import shutil
import sysconfig
import tomllib
import venv
from dataclasses import dataclass
from fnmatch import fnmatch
from importlib.metadata import distributions
from pathlib import Path

from packaging.utils import canonicalize_name

BACKEND_DIRECTORY = Path(__file__).resolve().parents[2]


@dataclass(frozen=True)
class Release:
    directory: Path
    python_path: Path


def list_ignored_names(directory, names):
    """Apply .dockerignore, except to bytecode, which saves each process from compiling."""
    patterns = (BACKEND_DIRECTORY / ".dockerignore").read_text().split()
    is_root = Path(directory) == BACKEND_DIRECTORY
    patterns = [each.removeprefix("**/") for each in patterns if is_root or each.startswith("**/")]
    ignored_names = {name for name in names if any(fnmatch(name, each) for each in patterns)}
    return ignored_names - {"__pycache__"}


def link_main_packages(site_directory):
    """Link the installed packages that `poetry install --only main` would install."""
    packages = tomllib.loads((BACKEND_DIRECTORY / "poetry.lock").read_text())["package"]
    main_names = {package["name"] for package in packages if "main" in package["groups"]}
    for distribution in distributions():
        if canonicalize_name(distribution.name) in main_names:
            lines = distribution.read_text("RECORD").splitlines()
            for name in {line.split(",")[0].split("/")[0] for line in lines} - {".."}:
                if not os.path.lexists(site_directory / name):
                    (site_directory / name).symlink_to(distribution.locate_file(name))


def build_release(output_directory):
    directory = output_directory / "backend"
    shutil.copytree(BACKEND_DIRECTORY, directory, ignore=list_ignored_names)
    venv.create(directory / ".venv", symlinks=True)
    site_directory = sysconfig.get_path("purelib", "venv", {"base": directory / ".venv"})
    link_main_packages(Path(site_directory))
    return Release(directory, directory / ".venv/bin/python")
