"""The development entry, which `npm run dev` and the end-to-end tests start: `python -m dev`."""

try:
    from dev.cli import main
except ModuleNotFoundError as error:
    raise SystemExit(f"The server package {error.name} is missing. Run: poetry -C server install") from None

main()
