import ast

import pytest

from dev.local_stack import SERVER_DIRECTORY
from fault_run.mutations import MUTATIONS, build_mutated_source


@pytest.mark.parametrize("mutation", MUTATIONS.values(), ids=MUTATIONS.keys())
def test_mutation_changes_the_current_source(mutation):
    original_tree = ast.parse((SERVER_DIRECTORY / mutation.path).read_text())

    assert ast.dump(ast.parse(build_mutated_source(mutation))) != ast.dump(original_tree)
