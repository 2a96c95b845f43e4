import pytest

from relaywatch.alarms.rules import get_rule_configs
from tests.alarms.helpers import DEFAULT_RULE, list_events


@pytest.fixture
def rules_url(device):
    return f"/devices/{device.serial}/alarm-rules"


def test_new_device_has_16_rules_without_a_trigger(owner_client, rules_url):
    rules = owner_client.get(rules_url).json

    assert [(rule["inputIndex"], rule["trigger"]) for rule in rules] == [(index, "none") for index in range(1, 17)]


def test_update_changes_only_the_listed_rules(owner_client, rules_url):
    owner_client.put(rules_url, json=[DEFAULT_RULE])

    rules = owner_client.put(rules_url, json=[DEFAULT_RULE | {"inputIndex": 3, "trigger": "off"}]).json

    assert [rule["trigger"] for rule in rules[:4]] == ["on", "none", "off", "none"]


def test_update_logs_the_old_and_the_new_rule(owner_client, rules_url):
    owner_client.put(rules_url, json=[DEFAULT_RULE | {"debounceSec": 5}])

    [event] = list_events("config")
    assert event.text == "Input 1 alarm rule: None → Alarm when ON for 5 s, with sound"
    assert event.user_name == "Olivia"


def test_saving_an_unchanged_rule_does_nothing(owner_client, rules_url, device):
    owner_client.put(rules_url, json=[DEFAULT_RULE])
    config_version = device.config_version

    owner_client.put(rules_url, json=[DEFAULT_RULE])

    assert device.config_version == config_version
    assert len(list_events("config")) == 1


def test_config_frame_omits_a_disabled_rule(source, device):
    source.save_rule(inputIndex=1)
    source.save_rule(inputIndex=2)
    source.save_rule(inputIndex=1, trigger="none")

    assert [rule.input_index for rule in get_rule_configs([device.serial])[device.serial]] == [2]


@pytest.mark.parametrize(
    "fields", [{"debounceSec": 61}, {"debounceSec": -1}, {"inputIndex": 17}, {"trigger": "high"}, {"inputIndex": 1}]
)
def test_one_invalid_or_repeated_rule_rejects_the_whole_update(owner_client, rules_url, fields):
    response = owner_client.put(rules_url, json=[DEFAULT_RULE, DEFAULT_RULE | {"inputIndex": 2} | fields])

    assert response.status_code == 422
    assert owner_client.get(rules_url).json[0]["trigger"] == "none"


def test_change_to_a_rule_without_a_trigger_logs_nothing(owner_client, rules_url):
    rule = {"inputIndex": 1, "trigger": "none", "debounceSec": 5, "severity": "info", "sound": False}

    assert owner_client.put(rules_url, json=[rule]).json[0]["debounceSec"] == 5
    assert list_events("config") == []
