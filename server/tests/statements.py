from sqlalchemy import event

from relaywatch.database import db


def count_statements(function):
    statements = []

    def record_statement(_connection, _cursor, statement, *_details):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    function()
    event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)
