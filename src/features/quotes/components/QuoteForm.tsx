import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useListCatalogItemsQuery } from '@core/api';
import type { Customer, Deal } from '@core/api';
import { useMediaSource } from '@core/api/useMediaSource';
import { useFormatters } from '@core/i18n/useFormatters';
import { useWorkspace } from '@core/session/sessionHooks';
import { SendDestinationField, useHasPaymentMethod } from '@features/payments';
import { DealField } from '@features/pipeline';
import {
  AppBar,
  Avatar,
  Button,
  Card,
  Chip,
  FormSwitchItem,
  FormTextField,
  Icon,
  IconTile,
  ListGroup,
  ListItem,
  OfflineBanner,
  OptionSheet,
  Row,
  ScreenContainer,
  ScreenFooter,
  ScreenScrollView,
  SectionHeader,
  SelectField,
} from '@shared/components';
import { CUSTOMER_LANGUAGE_OPTIONS, CUSTOMER_LANGUAGES, SPACING } from '@shared/constants';
import { useConnection, useSheetState } from '@shared/hooks';
import { getLocalizedText, parseAmount } from '@shared/utils';

import { useQuoteForm } from '../hooks/useQuoteForm';
import type { QuoteFormOptions } from '../hooks/useQuoteForm';
import { parsePercentage } from '../services/quoteTotals';
import { QuoteLinesCard } from './QuoteLinesCard';
import { QuoteTotals } from './QuoteTotals';

interface QuoteFormProps extends QuoteFormOptions {
  customer: Customer;
  deals: Deal[];
  offersEarlierQuotes: boolean;
}

const VALIDITY_OPTIONS_DAYS = [3, 7, 14, 30, 60, 90];
const PERCENTAGE_FIELDS = ['discountPct', 'taxPct'] as const;

export const QuoteForm: React.FC<QuoteFormProps> = ({
  customer,
  deals,
  offersEarlierQuotes,
  ...options
}) => {
  const { t } = useTranslation(['quotes', 'common']);
  const navigation = useNavigation();
  const { isOffline } = useConnection();
  const { defaultLang } = useWorkspace();
  const { formatDate, toWorkspaceTime } = useFormatters();
  const avatarSource = useMediaSource(customer.avatarUrl);
  const catalogItems = useListCatalogItemsQuery().data?.items ?? [];
  const hasPaymentMethod = useHasPaymentMethod();
  const languageSheet = useSheetState();
  const { form, destination, isSaved, handleSaveDraft, handlePreview, handleSend, handleDelete } =
    useQuoteForm(options);
  const {
    control,
    formState: { errors, isSubmitting },
  } = form;
  const values = form.watch();

  const handleLanguageSelect = (language: string) => {
    form.setValue('language', language, { shouldDirty: true });
    values.lines.forEach(({ itemId }, index) => {
      const item = catalogItems.find(({ id }) => id === itemId);
      if (item) {
        form.setValue(`lines.${index}.label`, getLocalizedText(item.name, language, defaultLang));
      }
    });
  };

  return (
    <ScreenContainer
      header={
        <AppBar
          title={isSaved ? t('editor.draftTitle') : t('newQuote')}
          trailing={<Button variant="text" label={t('editor.preview')} onPress={handlePreview} />}
        />
      }>
      <ScreenScrollView>
        {isOffline && <OfflineBanner />}
        <ListGroup>
          <View style={styles.customer}>
            <ListItem
              title={customer.name}
              subtitle={t('validUntil', {
                date: formatDate(toWorkspaceTime(Date.now()).add(values.validityDays, 'days')),
              })}
              leading={
                <Avatar
                  customerId={customer.id}
                  name={customer.name}
                  imageSource={avatarSource}
                  platform={destination.conversation?.platform}
                  size={40}
                />
              }
              trailing={
                <Chip
                  hasMenu
                  label={CUSTOMER_LANGUAGES[values.language] ?? values.language}
                  onPress={languageSheet.openSheet}
                />
              }
            />
          </View>
          {offersEarlierQuotes && !isSaved && (
            <ListItem
              title={t('editor.earlierQuotes')}
              leading={<IconTile icon="history" tone="neutral" />}
              onPress={() =>
                navigation.navigate('Quotes', {
                  customerId: customer.id,
                  conversationId: options.conversationId,
                })
              }
            />
          )}
        </ListGroup>
        <SectionHeader title={t('items')} />
        <QuoteLinesCard
          control={control}
          catalogItems={catalogItems}
          errorMessage={errors.lines?.root?.message ?? errors.lines?.message}
        />
        <Card>
          <Row style={styles.percentages}>
            {PERCENTAGE_FIELDS.map(name => (
              <View key={name} style={styles.fill}>
                <FormTextField
                  selectTextOnFocus
                  control={control}
                  name={name}
                  label={t(`editor.${name}`)}
                  inputMode="decimal"
                  maxLength={7}
                  trailing={<Icon name="percent" size={18} />}
                  validateText={text => parsePercentage(text) !== null || t('rules.percentage')}
                />
              </View>
            ))}
          </Row>
          <QuoteTotals
            lines={values.lines.map(line => ({
              ...line,
              unitPrice: parseAmount(line.unitPrice) ?? '0',
            }))}
            discountPct={parsePercentage(values.discountPct) ?? '0'}
            taxPct={parsePercentage(values.taxPct) ?? '0'}
          />
        </Card>
        {hasPaymentMethod && destination.canSend && (
          <Card>
            <FormSwitchItem
              control={control}
              name="includePaymentLink"
              title={t('editor.addPaymentLink')}
              subtitle={t('editor.addPaymentLinkHint')}
              leading={<IconTile icon="credit-card-outline" tone="success" />}
            />
          </Card>
        )}
        <SectionHeader title={t('editor.details')} />
        <Card isPadded>
          <SelectField
            label={t('editor.validity')}
            options={[...new Set([...VALIDITY_OPTIONS_DAYS, values.validityDays])].map(count => ({
              value: count,
              label: t('editor.dayCount', { count }),
            }))}
            value={values.validityDays}
            onChange={days => form.setValue('validityDays', days, { shouldDirty: true })}
          />
          <SendDestinationField destination={destination} />
          <DealField
            control={control}
            name="dealId"
            deals={deals}
            emptyLabel={t('editor.newDeal')}
            hint={t('editor.dealHint')}
          />
          <FormTextField
            multiline
            control={control}
            name="note"
            label={t('editor.note')}
            maxLength={2000}
          />
        </Card>
        {isSaved && (
          <Button variant="destructiveText" label={t('editor.delete')} onPress={handleDelete} />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <Row style={styles.actions}>
          <Button variant="tonal" label={t('editor.saveDraft')} onPress={handleSaveDraft} />
          <Button
            icon={destination.canSend ? 'send' : 'link-variant'}
            label={destination.canSend ? t('editor.send') : t('editor.createLink')}
            isLoading={isSubmitting}
            onPress={handleSend}
            style={styles.sendButton}
          />
        </Row>
      </ScreenFooter>
      <OptionSheet
        {...languageSheet.sheetProps}
        title={t('editor.language')}
        options={CUSTOMER_LANGUAGE_OPTIONS}
        value={values.language}
        onSelect={handleLanguageSelect}
      />
    </ScreenContainer>
  );
};

const styles = StyleSheet.create({
  customer: { paddingVertical: SPACING.xs },
  percentages: { alignItems: 'flex-start', paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  fill: { flex: 1 },
  actions: { flexWrap: 'wrap' },
  sendButton: { flexGrow: 1 },
});
