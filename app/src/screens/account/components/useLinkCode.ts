import {useRoute, type RouteProp} from '@react-navigation/native';
import {readMailedLink} from 'lib/links';
import type {ScreenParams} from 'navigation/routes';
import {useEffect, useState} from 'react';
import {currentLink, watchLink} from 'services/page';

type LinkRoute = RouteProp<
  ScreenParams,
  'AcceptInvite' | 'ResetPassword' | 'CreateOrganisation'
>;

/** The code of the latest link to this screen: a second can arrive while the first is open. */
export function useLinkCode() {
  const {name, params} = useRoute<LinkRoute>();
  const [address, setAddress] = useState(currentLink);
  useEffect(() => watchLink(setAddress), []);
  const link = readMailedLink(address ?? '');
  return link?.screen === name ? link.code : (params?.code ?? '');
}
