"""Demo users, sites and history."""
