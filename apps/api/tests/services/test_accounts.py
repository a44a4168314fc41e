from concurrent.futures import ThreadPoolExecutor

from minuta.services import accounts
from tests.support.accounts import post_login, post_password_change


def test_login_fails_when_the_password_changes_during_it(anonymous_client, client, monkeypatch):
    def check_hash_during_change(password_hash, password):
        monkeypatch.undo()
        with ThreadPoolExecutor() as executor:
            executor.submit(post_password_change, client)
        return accounts.check_password_hash(password_hash, password)

    monkeypatch.setattr(accounts, "check_password_hash", check_hash_during_change)

    assert post_login(anonymous_client, client.email).status_code == 401
