from onefold.core.actors import Role
from tests.support import create_member, get_results, sign_in


def test_list_marks_the_current_device(api, owner):
    sign_in(owner)
    assert get_results(api, "/me/devices", field="isCurrent") == [False, True]


def test_revoked_device_is_signed_out(api, owner):
    tablet = sign_in(owner)
    api.delete(f"/me/devices/{get_results(api, '/me/devices', field='id')[0]}")
    assert tablet.get("/me").status_code == 401


def test_another_users_device_cannot_be_revoked(api):
    [device_id] = get_results(sign_in(create_member(Role.MEMBER)), "/me/devices", field="id")
    assert api.delete(f"/me/devices/{device_id}").status_code == 404
