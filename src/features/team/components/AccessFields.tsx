import React from 'react';
import { useTranslation } from 'react-i18next';

import { useListDepartmentsQuery } from '@core/api';
import type { User } from '@core/api';
import {
  Card,
  CheckboxGroup,
  HelperText,
  IconTile,
  SectionHeader,
  SegmentedControl,
  Text,
} from '@shared/components';

import { PERMISSION_NAMES } from '../permissions.config';

export type Access = Pick<User, 'role' | 'departmentIds'>;

interface AccessFieldsProps {
  value: Access;
  noDepartmentHint: string;
  onChange(value: Access): void;
}

const ASSIGNABLE_ROLES = ['agent', 'manager'] as const;

export const AccessFields: React.FC<AccessFieldsProps> = ({
  value,
  noDepartmentHint,
  onChange,
}) => {
  const { t } = useTranslation(['team', 'common']);
  const departments = useListDepartmentsQuery().data?.items ?? [];
  const isOwner = value.role === 'owner';
  return (
    <>
      <SectionHeader title={t('role')} />
      <Card isPadded>
        {!isOwner && (
          <SegmentedControl<Access['role']>
            segments={ASSIGNABLE_ROLES.map(role => ({
              value: role,
              label: t(`common:roles.${role}`),
            }))}
            value={value.role}
            onChange={role => onChange({ ...value, role })}
          />
        )}
        <Text variant="label" color="textSecondary">
          {t(`roleDescriptions.${value.role}`)}
        </Text>
      </Card>
      <SectionHeader title={t('departments.title')} />
      <CheckboxGroup
        values={value.departmentIds}
        onChange={departmentIds => onChange({ ...value, departmentIds })}
        options={departments.map(({ id, name, permissions }) => ({
          value: id,
          label: name,
          description: PERMISSION_NAMES.filter(permission => permissions[permission])
            .map(permission => t(`permissions.${permission}.title`))
            .join(' · '),
          leading: <IconTile icon="account-group-outline" tone="accent" />,
        }))}
      />
      {!isOwner && value.departmentIds.length === 0 && <HelperText>{noDepartmentHint}</HelperText>}
    </>
  );
};
