import React from 'react';

import type { Customer } from '@core/api';
import { useMediaSource } from '@core/api/useMediaSource';
import { Avatar } from '@shared/components';

interface CustomerAvatarProps {
  customer: Customer;
  size?: number;
  hidesPlatform?: boolean;
}

export const CustomerAvatar: React.FC<CustomerAvatarProps> = ({
  customer,
  size,
  hidesPlatform,
}) => {
  const imageSource = useMediaSource(customer.avatarUrl);
  return (
    <Avatar
      customerId={customer.id}
      name={customer.name}
      imageSource={imageSource}
      platform={hidesPlatform ? undefined : (customer.platform ?? undefined)}
      size={size}
    />
  );
};
