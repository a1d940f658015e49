import { useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CustomerCounts } from '@core/api';
import { useCustomerPagesInfiniteQuery } from '@core/api/pagedEndpoints';
import { ContentPlaceholder, PagedList } from '@shared/components';
import { useDebouncedValue } from '@shared/hooks';

import { CustomerFilters } from './CustomerFilters';
import type { CustomerFilter } from './CustomerFilters';
import { CustomerRow } from './CustomerRow';

interface CustomerListProps {
  searchText: string;
  counts: CustomerCounts | undefined;
  onSearchClear(): void;
}

export const CustomerList: React.FC<CustomerListProps> = ({
  searchText,
  counts,
  onSearchClear,
}) => {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const [filter, setFilter] = useState<CustomerFilter>({});
  const search = useDebouncedValue(searchText.trim());
  const customersQuery = useCustomerPagesInfiniteQuery({ ...filter, search });
  const handleClear = () => {
    setFilter({});
    onSearchClear();
  };
  const placeholder =
    search || filter.leadScore || filter.tag ? (
      <ContentPlaceholder
        illustration="account-search-outline"
        tone="neutral"
        title={t('noMatches.title')}
        message={search ? t('noMatches.search', { search }) : t('noMatches.filters')}
        action={{ label: t('noMatches.clear'), onPress: handleClear }}
      />
    ) : (
      <ContentPlaceholder
        illustration="account-multiple-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t('empty.add'),
          icon: 'plus',
          onPress: () => navigation.navigate('CustomerEditor', {}),
        }}
      />
    );
  return (
    <>
      {counts && counts.total > 0 && (
        <CustomerFilters counts={counts} filter={filter} onChange={setFilter} />
      )}
      <PagedList
        query={customersQuery}
        placeholder={placeholder}
        dividerInset={70}
        renderRow={customer => (
          <CustomerRow
            customer={customer}
            onPress={() => navigation.navigate('Customer', { customerId: customer.id })}
          />
        )}
      />
    </>
  );
};
