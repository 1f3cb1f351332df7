from typing import Annotated

from pydantic import Field, StringConstraints

from tomoni.schemas import Language, RequestSchema, ResponseSchema, Text

DEFAULT_LANGUAGE: Language = "en"

DisplayName = Annotated[Text, StringConstraints(strip_whitespace=True, min_length=1, max_length=40)]


class User(ResponseSchema):
    id: str
    email: str
    display_name: str | None
    couple_id: str
    language: Language
    notify_enabled: bool
    shows_medicine_names: bool


class AccountUpdate(RequestSchema):
    """An absent field keeps its value."""

    # The defaults are never stored. Factories keep them out of OpenAPI, where they would mislead.
    display_name: DisplayName | None = Field(default_factory=lambda: None)
    language: Language = Field(default_factory=lambda: DEFAULT_LANGUAGE)
    notify_enabled: bool = Field(default_factory=bool)
    shows_medicine_names: bool = Field(default_factory=bool)
