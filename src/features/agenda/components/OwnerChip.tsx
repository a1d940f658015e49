import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMember } from '@core/session/sessionHooks';
import { Chip, MemberAvatar, OptionSheet } from '@shared/components';
import { getFirstName } from '@shared/utils';

import { useOwnerOptions } from '../hooks/useOwnerOptions';

interface OwnerChipProps {
  ownerId: string;
  onChange(ownerId: string): void;
}

export const OwnerChip: React.FC<OwnerChipProps> = ({ ownerId, onChange }) => {
  const { t } = useTranslation('agenda');
  const owner = useMember(ownerId);
  const options = useOwnerOptions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Chip
        hasMenu
        label={getFirstName(owner?.name ?? '')}
        leading={<MemberAvatar member={owner} />}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('editor.owner')}
        options={options}
        value={ownerId}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};
