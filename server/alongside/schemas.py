"""The base model and the field types of all request and response bodies."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

from alongside.clock import format_time, normalize_time


class ApiModel(BaseModel):
    """A body with camelCase keys on the wire and snake_case attributes in Python."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorBody(ApiModel):
    code: str
    message: str


#: A string that PostgreSQL can store, which excludes NUL and unpaired surrogates.
Text = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]

TrimmedText = Annotated[Text, StringConstraints(strip_whitespace=True)]

Name = Annotated[TrimmedText, StringConstraints(min_length=1, max_length=80)]

#: An account's e-mail address, compared without case or outer spaces.
AccountEmail = Annotated[TrimmedText, StringConstraints(to_lower=True, max_length=254)]

Timestamp = Annotated[
    AwareDatetime,
    # The bounds keep the conversion to UTC within a four-digit year.
    Field(ge=datetime(1900, 1, 1, tzinfo=UTC), le=datetime(9999, 1, 1, tzinfo=UTC)),
    AfterValidator(normalize_time),
    PlainSerializer(format_time, return_type=str, when_used="json"),
]
