"""Statements that PostgreSQL plans once for each connection. psycopg2 has no such feature."""

from collections.abc import Mapping
from hashlib import sha256
from typing import Any

from sqlalchemy import CompoundSelect, Connection, CursorResult, Select, column, create_engine, text
from sqlalchemy.sql.dml import UpdateBase

# Writes parameters as PREPARE needs them: $1, $2. This engine never connects.
_DIALECT = create_engine("postgresql+psycopg2://", paramstyle="numeric_dollar").dialect


class PreparedStatement:
    """For the statements of every sync and write, which take longer to plan than to run."""

    def __init__(
        self, statement: Select[*tuple[Any, ...]] | CompoundSelect[*tuple[Any, ...]] | UpdateBase
    ) -> None:
        compiled = statement.compile(dialect=_DIALECT)
        self._name = f"statement_{sha256(compiled.string.encode()).hexdigest()[:16]}"
        self._preparation = f"PREPARE {self._name} AS {compiled.string}"
        self._constants = {
            name: parameter.value
            for parameter, name in compiled.bind_names.items()
            if not parameter.required
        }
        placeholders = ", ".join(f":{name}" for name in compiled.positiontup or ())
        self._execution = text(f"EXECUTE {self._name}({placeholders})").columns(
            *(column(result.name, result.type) for result in statement.exported_columns)
        )

    def execute(
        self, connection: Connection, parameters: Mapping[str, object]
    ) -> CursorResult[*tuple[Any, ...]]:
        """`parameters` go to psycopg2 as they are, without SQLAlchemy's type conversions."""
        if self._name not in connection.info:
            connection.exec_driver_sql(self._preparation)
            connection.info[self._name] = True
        return connection.execute(self._execution, {**self._constants, **parameters})
