"""Which field of a person each column holds."""

import re
from collections.abc import Sequence
from typing import Literal

from alongside.people.search_text import normalize_search_text

ImportField = Literal[
    "first_name",
    "last_name",
    "full_name",
    "phone",
    "email",
    "social_handle",
    "assignee",
    "categories",
    "home_group",
    "department",
    "steps",
    "note",
    "id",
]

#: The field of each column, by index; None for a column that is not imported.
ColumnMapping = Sequence[ImportField | None]

NAME_FIELDS: frozenset[ImportField] = frozenset({"first_name", "last_name", "full_name"})

#: The headers of each field, most preferred first.
HEADERS_BY_FIELD: dict[ImportField, str] = {
    "first_name": """first name, first names, first, forename, forenames, christian name,
        given name, given names, prénom, prénoms, nombres, nombre de pila, vorname""",
    "last_name": """last name, last, surname, family name, nom de famille, apellido, apellidos,
        nachname""",
    "full_name": """full name, name, contact name, display name, nom complet, nom et prénom,
        prénom et nom, nom, nombre completo, nombre y apellidos, nombre y apellido, nombre""",
    "phone": """mobile phone number, mobile phone, mobile number, mobile no, mobile,
        cell phone number, cell phone, cell, téléphone portable, téléphone mobile, tél portable,
        portable, teléfono móvil, móvil, celular, primary phone, phone, phone number, phone no,
        phone value, telephone, telephone number, tel, tel no, contact number,
        numéro de téléphone, teléfono, número de teléfono, telefon, whatsapp, home phone number,
        home phone, home, landline, téléphone fixe, teléfono fijo, work phone number, work phone,
        business phone, work""",
    "email": """email, email address, email value, home email, mail, courriel, adresse email,
        adresse mail, correo, correo electrónico, work email""",
    "social_handle": "social handle, handle, social media, réseau social, red social",
    "assignee": "assignee, assigned to, responsable, suivi par, asignado a",
    "categories": "categories, category, catégorie, categoría, categorías",
    "home_group": """home group, small group, life group, house group, groupe de maison,
        grupo de hogar, grupo en casa, grupo pequeño""",
    "department": "department, ministry, département, ministère, departamento, ministerio",
    "steps": "pipeline:step",
    "note": """notes, note, comments, comment, remarques, commentaires, commentaire, notas,
        comentarios, observaciones""",
    "id": "id",
}

#: Headers that mean the rest of the name when another column holds the first or the last name.
_AMBIGUOUS_NAME_KEYS = frozenset({"name", "nom", "nombre"})
#: Headers of an address book such as Outlook's, whose Department is the employer's.
_EMPLOYER_KEYS = frozenset({"company", "jobtitle", "assistantsphone", "businessphone"})


def build_header_key(header: str) -> str:
    """Return the letters of `header`, so that `Phone 1 - Value` equals `phone value`."""
    return re.sub(r"[\W\d_]", "", normalize_search_text(header))


_FIELDS_BY_KEY = {
    build_header_key(header): field
    for field, headers in HEADERS_BY_FIELD.items()
    for header in headers.split(",")
}
_RANKS_BY_KEY = {key: rank for rank, key in enumerate(_FIELDS_BY_KEY)}


def guess_mapping(headers: Sequence[str]) -> list[ImportField | None]:
    keys = [build_header_key(header) for header in headers]
    mapping = [_FIELDS_BY_KEY.get(key) for key in keys]
    has_first_name, has_last_name = "first_name" in mapping, "last_name" in mapping
    for index, key in enumerate(keys):
        if key in _AMBIGUOUS_NAME_KEYS and has_first_name != has_last_name:
            mapping[index] = "last_name" if has_first_name else "first_name"
        if key == "department" and _EMPLOYER_KEYS.intersection(keys):
            mapping[index] = None
    return mapping


def has_name_field(mapping: ColumnMapping) -> bool:
    return not NAME_FIELDS.isdisjoint(mapping)


def sort_mapped_columns(
    headers: Sequence[str], mapping: ColumnMapping
) -> list[tuple[int, ImportField]]:
    """Return the index and field of each imported column, most preferred header first."""
    ranks = [_RANKS_BY_KEY.get(build_header_key(header), len(_RANKS_BY_KEY)) for header in headers]
    columns = [(index, field) for index, field in enumerate(mapping) if field]
    return sorted(columns, key=lambda column: ranks[column[0]])
