import {Loading} from 'components/States';
import {Screen} from 'layouts/Screen';
import {useContext, useEffect, useState, type ComponentType} from 'react';
import {useAccount} from 'store/session/hooks';
import {MenuContext} from './menu';

type Module = {default: ComponentType<object>};

/**
 * A screen whose code is loaded when it is first needed. `React.lazy` would hold
 * its spinner for 300 ms, even where the code is already there.
 */
export function lazyScreen(importScreen: () => Promise<Module>) {
  let loaded: Module | undefined;
  const load = async () => (loaded = await importScreen());

  function LazyScreen(props: object) {
    const [module, setModule] = useState(loaded);
    const account = useAccount();
    const {starting} = useContext(MenuContext);
    useEffect(() => {
      load().then(setModule, (error: unknown) =>
        // Thrown while rendering, it reaches the screen's boundary.
        setModule(() => {
          throw error;
        }),
      );
    }, []);

    // Right after a sign-in, no screen may work out "today" in the wrong zone.
    const zoneUnknown = starting && !account?.timeZone;
    if (module && !zoneUnknown) return <module.default {...props} />;
    return (
      account && (
        <Screen title="">
          <Loading />
        </Screen>
      )
    );
  }

  return {load, component: LazyScreen};
}
