import type {ScreenProps} from 'navigation/routes';
import {useEffect} from 'react';
import {useHome} from 'store/session/hooks';
import {tabNamed, tabs} from './tabs';

/** The tab that the address names, or else the first in which something waits. */
export function useOpenTab({route, navigation}: ScreenProps<'Approvals'>) {
  const {data: home, fetching} = useHome();
  const named = route.params?.tab;
  const waiting = tabs.find(({value}) => home?.approvals[value])?.value;
  const tab = tabNamed(named ?? waiting);
  // Once chosen it stays, or deciding its last item would put another under the finger.
  useEffect(() => {
    if (!named && !fetching) navigation.setParams({tab: tab.value});
  }, [navigation, named, fetching, tab]);
  return tab;
}
