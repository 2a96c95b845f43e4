from datetime import timedelta

from dev.demo.definitions import DemoActivity, DemoChannel, DemoRule, DemoSite
from relaywatch.members.models import Role

DEMO_USER_NAMES: dict[Role, str] = {"owner": "Olivia Hart", "operator": "Minjun Park", "viewer": "Victor Alves"}

TEAL, GREEN, BLUE, VIOLET, MAGENTA, SLATE = "#0B7285", "#17753D", "#1C5FC4", "#6741D9", "#9C2F9E", "#3F5266"
MINUTE, HOUR, DAY = timedelta(minutes=1), timedelta(hours=1), timedelta(days=1)

MAINS_POWER = DemoChannel("Mains power", "Present", "Lost", GREEN, idle_value=True, rule=DemoRule("off", 5))

PUMP_STATION = DemoSite(
    "Pump station 2",
    "wifi",
    inputs=[
        MAINS_POWER,
        DemoChannel("Wet well level", "High", "Normal", BLUE, rule=DemoRule("on", 5)),
        DemoChannel("Pump 1 status", "Running", "Stopped", TEAL),
        DemoChannel("Pump 2 status", "Running", "Stopped", TEAL),
        DemoChannel("Door", "Open", "Closed", VIOLET, rule=DemoRule("on", 0, "info")),
        DemoChannel("Flow switch", "Flowing", "No flow", BLUE),
        DemoChannel("Pump 1 overload", "Tripped", "Normal", MAGENTA, rule=DemoRule("on", 0)),
        DemoChannel("Pump 2 overload", "Tripped", "Normal", MAGENTA, rule=DemoRule("on", 0)),
        DemoChannel("UPS", "Healthy", "Fault", GREEN, idle_value=True, rule=DemoRule("off", 30)),
        DemoChannel("Selector switch", "Auto", "Manual", SLATE, idle_value=True),
    ],
    outputs=[
        DemoChannel("Pump 1", "Running", "Stopped", TEAL, critical=True),
        DemoChannel("Pump 2", "Running", "Stopped", TEAL, critical=True),
        DemoChannel("Inlet valve", "Open", "Closed", BLUE, idle_value=True),
        DemoChannel("Yard light", "On", "Off", VIOLET),
        DemoChannel("Siren", "Sounding", "Silent", MAGENTA),
        DemoChannel("Extract fan", "Running", "Stopped", SLATE),
        DemoChannel("Heater", "On", "Off", SLATE),
    ],
    activities=[
        DemoActivity(["Pump 1", "Pump 1 status", "Flow switch"], 3 * HOUR, 40 * MINUTE, is_ongoing=True),
        DemoActivity(["Pump 2", "Pump 2 status"], 20 * HOUR, 90 * MINUTE, is_commanded=True),
        DemoActivity(["Wet well level"], 3 * DAY, 14 * MINUTE, is_ongoing=True),
        DemoActivity(["Door", "Extract fan"], 2 * DAY, 25 * MINUTE),
        DemoActivity(["Yard light"], DAY, 2 * HOUR, is_commanded=True),
        DemoActivity(["Pump 2 overload"], 9 * DAY, 35 * MINUTE),
    ],
)

NORTH_GATE = DemoSite(
    "North gate",
    "modem",
    inputs=[
        MAINS_POWER,
        DemoChannel("Barrier position", "Raised", "Lowered", TEAL),
        DemoChannel("Vehicle loop", "Occupied", "Clear", BLUE),
        DemoChannel("Pedestrian gate", "Open", "Closed", VIOLET, rule=DemoRule("on", 60, "info")),
        DemoChannel("Fence sensor", "Triggered", "Quiet", MAGENTA, rule=DemoRule("on", 2)),
        DemoChannel("Cabinet door", "Open", "Closed", SLATE, rule=DemoRule("on", 0)),
        DemoChannel("Backup battery", "Charged", "Low", GREEN, idle_value=True),
    ],
    outputs=[
        DemoChannel("Barrier", "Raised", "Lowered", TEAL, critical=True),
        DemoChannel("Gate lock", "Locked", "Released", GREEN, idle_value=True, critical=True),
        DemoChannel("Floodlight", "On", "Off", VIOLET),
        DemoChannel("Warning beacon", "Flashing", "Off", MAGENTA),
    ],
    activities=[
        DemoActivity(["Vehicle loop", "Barrier", "Barrier position"], 7 * HOUR, 3 * MINUTE, is_commanded=True),
        DemoActivity(["Floodlight"], DAY, 6 * HOUR),
        DemoActivity(["Pedestrian gate"], 30 * HOUR, MINUTE),
        DemoActivity(["Fence sensor", "Warning beacon"], 8 * DAY, 2 * MINUTE),
    ],
)

COLD_STORE = DemoSite(
    "Cold store",
    "wifi",
    inputs=[
        MAINS_POWER,
        DemoChannel("Compressor status", "Running", "Stopped", TEAL),
        DemoChannel("Room temperature", "Too warm", "In range", BLUE, rule=DemoRule("on", 30)),
        DemoChannel("Loading door", "Open", "Closed", VIOLET, rule=DemoRule("on", 60)),
        DemoChannel("Refrigerant pressure", "Normal", "Low", GREEN, idle_value=True, rule=DemoRule("off", 10)),
        DemoChannel("Airflow", "Normal", "Blocked", GREEN, idle_value=True),
        DemoChannel("Defrost cycle", "Running", "Idle", SLATE),
        DemoChannel("Trapped person button", "Pressed", "Released", MAGENTA, rule=DemoRule("on", 0)),
    ],
    outputs=[
        DemoChannel("Compressor", "Enabled", "Disabled", TEAL, idle_value=True, critical=True),
        DemoChannel("Evaporator fans", "Running", "Stopped", BLUE, idle_value=True),
        DemoChannel("Door heater", "On", "Off", SLATE, idle_value=True),
        DemoChannel("Defrost heater", "On", "Off", SLATE),
        DemoChannel("Room lights", "On", "Off", VIOLET),
    ],
    activities=[
        DemoActivity(["Compressor status"], 2 * HOUR, 45 * MINUTE, is_ongoing=True),
        DemoActivity(["Defrost heater", "Defrost cycle"], 12 * HOUR, 25 * MINUTE),
        DemoActivity(["Loading door"], 9 * HOUR, 0.85 * MINUTE),
        DemoActivity(["Room lights"], DAY, 3 * HOUR, is_commanded=True),
        DemoActivity(["Room temperature"], 6 * DAY, 20 * MINUTE),
    ],
)

RESERVOIR = DemoSite(
    "Reservoir",
    "modem",
    inputs=[
        MAINS_POWER,
        DemoChannel("Fill request", "Calling", "Satisfied", TEAL),
        DemoChannel("Low level float", "Covered", "Dry", BLUE, idle_value=True, rule=DemoRule("off", 10)),
        DemoChannel("Overflow float", "Overflowing", "Dry", BLUE, rule=DemoRule("on", 5)),
        DemoChannel("Roof hatch", "Open", "Closed", VIOLET, rule=DemoRule("on", 0)),
        DemoChannel("Chlorine level", "Normal", "Low", GREEN, idle_value=True, rule=DemoRule("off", 60, "info")),
    ],
    outputs=[
        DemoChannel("Fill valve", "Open", "Closed", TEAL),
        DemoChannel("Outlet valve", "Open", "Closed", BLUE, idle_value=True, critical=True),
        DemoChannel("Dosing pump", "Running", "Stopped", GREEN),
        DemoChannel("Mixer", "Running", "Stopped", SLATE),
    ],
    activities=[
        DemoActivity(["Fill request", "Fill valve", "Dosing pump"], 8 * HOUR, 2 * HOUR),
        DemoActivity(["Mixer"], 2 * DAY, HOUR, is_commanded=True),
        DemoActivity(["Mains power"], 4 * DAY, 18 * MINUTE),
    ],
)

DEMO_SITES = [PUMP_STATION, NORTH_GATE, COLD_STORE, RESERVOIR]
