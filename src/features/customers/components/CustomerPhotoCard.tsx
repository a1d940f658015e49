import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDeleteCustomerAvatarMutation } from '@core/api';
import type { Customer } from '@core/api';
import { useImageUpload } from '@core/api/useImageUpload';
import { Button, Card, Row } from '@shared/components';
import { useToast } from '@shared/hooks';

import { CustomerAvatar } from './CustomerAvatar';

interface CustomerPhotoCardProps {
  customer: Customer;
}

export const CustomerPhotoCard: React.FC<CustomerPhotoCardProps> = ({ customer }) => {
  const { t } = useTranslation('customers');
  const { showApiError } = useToast();
  const { uploadImage, isUploading } = useImageUpload(
    `/customers/${customer.id}/avatar`,
    'customers',
  );
  const [deleteAvatar] = useDeleteCustomerAvatarMutation();
  return (
    <Card isPadded style={styles.card}>
      <CustomerAvatar hidesPlatform customer={customer} size={88} />
      <Row>
        <Button
          isCompact
          variant="tonal"
          icon="camera-outline"
          label={customer.avatarUrl ? t('editor.changePhoto') : t('editor.addPhoto')}
          isLoading={isUploading}
          onPress={uploadImage}
        />
        {customer.avatarUrl && (
          <Button
            isCompact
            variant="destructiveText"
            label={t('editor.removePhoto')}
            onPress={() => deleteAvatar({ id: customer.id }).unwrap().catch(showApiError)}
          />
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ card: { alignItems: 'center' } });
