import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@core/services/ServicesContext';

const LINK_PATTERN = /^deskbell:\/\/([a-z-]+)\/([\da-f-]{36})/;

/** A link only opens a screen; it carries no token and changes nothing. */
export function useDeepLinks() {
  const navigation = useNavigation();
  const { links } = useServices();

  useEffect(() => {
    const openLink = (url: string) => {
      const [, resource, id = ''] = LINK_PATTERN.exec(url) ?? [];
      switch (resource) {
        case 'appointments':
          return navigation.navigate('Appointment', { appointmentId: id });
        case 'channel-authorizations':
          return navigation.navigate('ChannelAuthorization', { authorizationId: id });
        case 'conversations':
          return navigation.navigate('Conversation', { conversationId: id });
        case 'customers':
          return navigation.navigate('Customer', { customerId: id });
      }
    };
    return links.subscribeToLinks(openLink);
  }, [links, navigation]);
}
