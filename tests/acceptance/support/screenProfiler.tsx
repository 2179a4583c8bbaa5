import { Profiler } from 'react';

/** The screens in which any component has rendered since the set was last cleared. */
export const renderedScreens = new Set<string>();

/** Returns a `jest.mock` replacement for a file in src/screens that wraps its screen in a Profiler. */
export function addProfiler(screenName: string) {
  const Screen = jest.requireActual(`../../../src/screens/${screenName}`)[screenName];
  function ProfiledScreen(props: object) {
    return (
      <Profiler id={screenName} onRender={() => renderedScreens.add(screenName)}>
        <Screen {...props} />
      </Profiler>
    );
  }
  return { [screenName]: ProfiledScreen };
}
