import pytest


def list_names(member, **params):
    response = member.request("GET", "/people", params=params)
    return [person["firstName"] for person in response.json()["people"]]


def test_list_sorts_without_case_or_accents(leader):
    for name in ["Zoé", "Émile", "adam"]:
        leader.create_person(firstName=name)

    assert list_names(leader) == ["adam", "Émile", "Zoé"]


def test_list_returns_the_requested_page_and_the_total(leader):
    for name in ["Anna", "Ben", "Chloe"]:
        leader.create_person(firstName=name)

    page = leader.request("GET", "/people", params={"limit": 1, "offset": 1}).json()

    assert [person["firstName"] for person in page["people"]] == ["Ben"]
    assert page["totalCount"] == 3


@pytest.mark.parametrize("search", ["eloise nguyen", "nguyen elo", "0491 570", "+61 491"])
def test_search_finds_a_name_or_number_however_it_is_typed(leader, search):
    leader.create_person(firstName="Éloïse", lastName="Nguyễn", phone="+61491570156")
    leader.create_person(firstName="Ben")

    assert list_names(leader, search=search) == ["Éloïse"]


def test_search_treats_like_wildcards_as_text(leader):
    leader.create_person()

    assert list_names(leader, search="%") == []


def test_volunteer_lists_only_their_own_people(leader, volunteer):
    leader.create_person(firstName="Assigned", assigneeId=volunteer.id)
    leader.create_person(firstName="Hidden")

    assert list_names(volunteer) == ["Assigned"]


def test_person_includes_the_timeline(leader):
    person_id = leader.create_person()
    note_id = leader.create_note(person_id)

    person = leader.request("GET", f"/people/{person_id}").json()

    assert person["timeline"]["notes"] == [leader.find_row("notes", note_id)]


def test_person_of_another_church_is_not_found(leader, other_church_leader):
    person_id = leader.create_person()

    response = other_church_leader.request("GET", f"/people/{person_id}")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_deleted_person_is_not_found(leader):
    person_id = leader.create_person()
    leader.delete_row("people", person_id)

    assert leader.request("GET", f"/people/{person_id}").status_code == 404
