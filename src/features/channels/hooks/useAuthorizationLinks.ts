import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@core/services/ServicesContext';

const LINK_PATTERN = /^deskbell:\/\/channel-authorizations\/([\da-f-]{36})/;

/** Opens the account choice when Meta's sign-in returns to the app. */
export function useAuthorizationLinks() {
  const navigation = useNavigation();
  const { links } = useServices();
  useEffect(
    () =>
      links.subscribeToLinks(url => {
        const authorizationId = LINK_PATTERN.exec(url)?.[1];
        if (authorizationId) {
          navigation.navigate('ChannelAuthorization', { authorizationId });
        }
      }),
    [links, navigation],
  );
}
