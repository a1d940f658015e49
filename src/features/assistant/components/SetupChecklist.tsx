import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useGetWorkingHoursQuery, useListCatalogItemsQuery, useListChannelsQuery } from '@core/api';
import { useHasPaymentMethod } from '@features/payments';
import { IconTile, ListGroup, ListItem, SectionHeader, Tag } from '@shared/components';

interface SetupChecklistProps {
  /** Renders only while the channel or the catalog is missing. */
  isReminder?: boolean;
}

/** For an owner: what the assistant needs in order to close a sale. */
export const SetupChecklist: React.FC<SetupChecklistProps> = ({ isReminder }) => {
  const { t } = useTranslation('assistant');
  const { navigate } = useNavigation();
  const { data: channels } = useListChannelsQuery();
  const { data: catalog } = useListCatalogItemsQuery();
  const { data: hours } = useGetWorkingHoursQuery();
  const hasPaymentMethod = useHasPaymentMethod();

  const steps = [
    {
      name: 'channel',
      icon: 'link-variant',
      isDone: channels?.items.some(channel => channel.status !== 'disconnected'),
      onPress: () => navigate('Channels'),
    },
    {
      name: 'catalog',
      icon: 'book-open-outline',
      isDone: catalog?.items.some(item => item.active),
      onPress: () => navigate('Catalog'),
    },
    {
      name: 'hours',
      icon: 'clock-outline',
      isDone: hours?.isConfirmed,
      onPress: () => navigate('WorkingHours', {}),
    },
    {
      name: 'payment',
      icon: 'credit-card-outline',
      isDone: hasPaymentMethod,
      onPress: () => navigate('PaymentMethods'),
    },
  ] as const;
  const progress = t('setup.progress', {
    done: steps.filter(step => step.isDone).length,
    total: steps.length,
  });
  const [channelStep, catalogStep] = steps;
  const isIncomplete = channelStep.isDone === false || catalogStep.isDone === false;

  if (isReminder && !isIncomplete) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('setup.title')} trailing={<Tag tone="primary" label={progress} />} />
      <ListGroup>
        {steps.map(({ name, icon, isDone, onPress }) => (
          <ListItem
            key={name}
            title={t(`setup.${name}`)}
            value={isDone ? t('setup.done') : undefined}
            leading={
              isDone ? (
                <IconTile icon="check" tone="success" />
              ) : (
                <IconTile icon={icon} tone="primary" />
              )
            }
            onPress={onPress}
          />
        ))}
        <ListItem
          title={t('preview.title')}
          leading={<IconTile icon="creation" tone="ai" />}
          onPress={() => navigate('AssistantPreview')}
        />
      </ListGroup>
    </>
  );
};
