import { Profiler, type ComponentType } from 'react';

const renderedIds: string[] = [];

/** Wraps a component, usually in `jest.mock`, so that React's Profiler records its renders. */
export function profileComponent<Props extends object>(
  Component: ComponentType<Props>,
  getId: (props: Props) => string,
) {
  return function ProfiledComponent(props: Props) {
    return (
      <Profiler id={getId(props)} onRender={recordRender}>
        <Component {...props} />
      </Profiler>
    );
  };
}

function recordRender(id: string): void {
  renderedIds.push(id);
}

/** Resolves to one id for each render of a profiled component during `action`. */
export async function recordRenders(action: () => Promise<void>): Promise<string[]> {
  renderedIds.length = 0;
  await action();
  return [...renderedIds];
}
