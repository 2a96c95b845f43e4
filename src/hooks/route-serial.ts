/** The device that a route shows, or undefined for a route without one. */
export function getRouteSerial(route: { params?: object } | undefined): unknown {
  return route?.params && 'serial' in route.params ? route.params.serial : undefined;
}
