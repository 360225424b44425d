def test_role_change_names_both_roles_and_the_actor(console, leader, volunteer):
    leader.request("PATCH", f"/members/{volunteer.id}", json={"role": "staff"})

    assert "From Volunteer to Staff Leader" in console.open_page("/audit").text


def test_reassignment_names_the_person_and_the_new_assignee(console, leader, volunteer):
    leader.update_row("people", leader.create_person(), assigneeId=volunteer.id)

    assert "Person reassigned Anna Now with Volunteer Leader" in console.open_page("/audit").text


def test_events_of_an_erased_person_show_no_name(console, leader):
    person_id = leader.create_person()
    leader.delete_row("people", person_id)
    leader.request("POST", f"/people/{person_id}/erase")

    text = console.open_page("/audit").text

    assert (text.count("An erased person"), "Anna" in text) == (2, False)


def test_events_of_another_church_are_not_listed(console, other_church_leader):
    other_church_leader.delete_row("people", other_church_leader.create_person())

    assert "Nothing recorded yet" in console.open_page("/audit").text
