INSERT INTO users (id, email, display_name, first_sign_in_at)
VALUES ('00000000-0000-4000-8000-000000000001', 'olivia@example.com', 'Olivia', now());

INSERT INTO sessions (id, user_id, token_hash)
SELECT '00000000-0000-4000-8000-000000000002', id, encode(sha256('released-token'), 'hex') FROM users;

INSERT INTO devices (
    serial, secret_hash, claim_code_hash, owner_id, claimed_at, name, mode, cross_map, partner_cross_map,
    link_loss_state, config_version, confirmed_config_version, supports_wireless_setup, supports_wired_pair,
    boot_id, last_seq, inputs, outputs, last_seen_at, state_version
)
SELECT 'PUMPSTATION1', 'secret-hash', 'claim-code-hash', id, now(), 'Pump station', 'multi',
    array_fill(NULL::smallint, '{16}'), array_fill(NULL::smallint, '{16}'), 'off', 2, 2, true, true,
    'boot-1', 7, 1, 2, now(), 7
FROM users;

INSERT INTO memberships (device_id, user_id, role) SELECT 'PUMPSTATION1', id, 'owner' FROM users;

INSERT INTO channels (device_id, kind, index, label, on_text, off_text, critical, color)
SELECT 'PUMPSTATION1', kind, index, 'Door ' || index, 'Open', 'Closed', false, '#0B7285'
FROM unnest(ARRAY['in', 'out']) AS kind, generate_series(1, 16) AS index;

INSERT INTO events (id, at, device_id, type, text, channel_kind, channel_index, value, severity, command_result)
VALUES
    ('00000000-0000-7000-8000-000000000003', now(), 'PUMPSTATION1', 'alarm', 'Door 1 – Open', 'in', 1, true, 'alarm', NULL),
    ('00000000-0000-7000-8000-000000000004', now(), 'PUMPSTATION1', 'command', 'Door 2 – Open', 'out', 2, true, NULL, 'acked');

INSERT INTO alarm_rules (device_id, input_index, trigger, debounce_sec, severity, sound, held_value, uncleared_event_id)
VALUES ('PUMPSTATION1', 1, 'on', 5, 'alarm', true, true, '00000000-0000-7000-8000-000000000003');

INSERT INTO commands (cmd_id, serial, user_id, output_index, value, state, sent_at, expires_at, ack_at, event_id)
SELECT '00000000-0000-4000-8000-000000000005', 'PUMPSTATION1', id, 2, true, 'acked', now(), now(), now(),
    '00000000-0000-7000-8000-000000000004'
FROM users;
