import ast

PRINT_MISSING_MODULES = """
import sys
from importlib.util import find_spec
print(*(name for name in sys.argv[1:] if not find_spec(name)))
"""


def list_imported_packages(node):
    """List the imports at any depth of `node`, except those for the type checker."""
    if isinstance(node, ast.Import):
        yield from (alias.name.partition(".")[0] for alias in node.names)
    elif isinstance(node, ast.ImportFrom):
        yield node.module.partition(".")[0]
    elif not (isinstance(node, ast.If) and getattr(node.test, "id", "") == "TYPE_CHECKING"):
        for child in ast.iter_child_nodes(node):
            yield from list_imported_packages(child)


def list_missing_modules(deployment, names):
    return deployment.run_python("-c", PRINT_MISSING_MODULES, *names).split()


def test_release_has_no_development_code(deployment):
    names = ["benchmarks", "dev", "flask", "pytest", "tests"]
    assert list_missing_modules(deployment, names) == names


def test_release_has_every_package_that_it_imports(deployment, release):
    paths = [*release.directory.glob("config/*.py"), *release.directory.glob("onefold/**/*.py")]
    modules = [ast.parse(path.read_text()) for path in paths]
    names = {name for module in modules for name in list_imported_packages(module)}
    assert list_missing_modules(deployment, names) == []


def test_deployment_check_is_clean(deployment):
    assert "no issues" in deployment.run_command("check", "--deploy", "--fail-level", "DEBUG")
