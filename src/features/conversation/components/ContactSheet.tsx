import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useActiveMembers } from '@core/session/sessionHooks';
import { CustomerPickerSheet } from '@features/customers';
import {
  Button,
  Chip,
  FormSheet,
  FormTextField,
  Icon,
  MemberAvatar,
  OptionSheet,
  Row,
} from '@shared/components';
import { PLATFORMS } from '@shared/constants';
import { useSheetState } from '@shared/hooks';

import type { SendSheetProps } from '../hooks/useSendMessage';

const EMPTY_CONTACT = { name: '', phone: '', email: '' };

export const ContactSheet: React.FC<SendSheetProps> = ({ platform, onSend, ...sheetProps }) => {
  const { t } = useTranslation('conversation');
  const members = useActiveMembers();
  const customerSheet = useSheetState();
  const memberSheet = useSheetState();
  const form = useForm({ defaultValues: EMPTY_CONTACT });

  const fillForm = ({
    name,
    phone,
    email,
  }: {
    name: string;
    phone?: string | null;
    email?: string | null;
  }) => form.reset({ name, phone: phone ?? '', email: email ?? '' });

  const handleSend = form.handleSubmit(contact => {
    const { name: title, phone: subtitle, email } = contact;
    return (
      onSend({ contact, attachment: { type: 'contact', url: '', title, subtitle, email } }) &&
      sheetProps.onClose()
    );
  });

  return (
    <>
      <FormSheet
        {...sheetProps}
        title={t('contact.title')}
        subtitle={
          platform === 'whatsapp'
            ? undefined
            : t('contact.sentAsText', { platform: PLATFORMS[platform].name })
        }
        isDirty={form.formState.isDirty}
        footer={<Button label={t('contact.send')} onPress={() => handleSend()} />}>
        <Row style={styles.sources}>
          <Chip
            hasMenu
            label={t('contact.customer')}
            leading={<Icon name="account-outline" size={16} />}
            onPress={customerSheet.openSheet}
          />
          <Chip
            hasMenu
            label={t('contact.teammate')}
            leading={<Icon name="account-group-outline" size={16} />}
            onPress={memberSheet.openSheet}
          />
        </Row>
        <FormTextField
          isRequired
          control={form.control}
          name="name"
          label={t('contact.name')}
          autoCapitalize="words"
          autoComplete="off"
          maxLength={200}
        />
        <FormTextField
          isRequired={form.watch('email').trim() === ''}
          control={form.control}
          name="phone"
          label={t('contact.phone')}
          inputMode="tel"
          autoComplete="off"
          maxLength={40}
        />
        <FormTextField
          control={form.control}
          name="email"
          label={t('contact.email')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          maxLength={254}
        />
      </FormSheet>
      <CustomerPickerSheet
        {...customerSheet.sheetProps}
        title={t('contact.customer')}
        onSelect={customer => fillForm({ ...customer, phone: customer.formattedPhone })}
      />
      <OptionSheet
        {...memberSheet.sheetProps}
        title={t('contact.teammate')}
        options={members.map((member, index) => ({
          value: index,
          label: member.name,
          description: member.email,
          leading: <MemberAvatar member={member} size={32} />,
        }))}
        onSelect={index => fillForm(members[index] ?? EMPTY_CONTACT)}
      />
    </>
  );
};

const styles = StyleSheet.create({ sources: { flexWrap: 'wrap' } });
