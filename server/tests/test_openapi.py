from dev.write_openapi import OPENAPI_PATH, render_openapi


def test_openapi_file_matches_the_routes():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi(), "run: npm run generate:api"
