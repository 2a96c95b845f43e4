import { RootNavigator } from '@/app/root-navigator';
import type { RootStackParamList } from '@/app/routes';

import { renderInProviders } from './render-in-providers';
import type { TestOptions } from './store';

type Route = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

/** Renders every screen of the app, with `route` open above the tabs. */
export function renderApp({ route, ...options }: TestOptions & { route?: Route } = {}) {
  const initialState = route && {
    routes: route.name === 'Tabs' ? [route] : [{ name: 'Tabs' }, route],
  };
  return renderInProviders(<RootNavigator />, options, initialState);
}
