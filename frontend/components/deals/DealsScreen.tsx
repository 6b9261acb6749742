import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import TabScreen from '../layout/TabScreen';
import SegmentTabs from '../ui/SegmentTabs';

const DEALS_SEGMENTS = ['contracts', 'quotations', 'shipments', 'receivables'] as const;
export type DealsSegment = (typeof DEALS_SEGMENTS)[number];

type Props = {
  segment: DealsSegment;
  subtitle: string;
  headerActions?: ReactNode;
  toolbar?: ReactNode;
  children: ReactNode;
};

/** The frame that the four lists of the Deals tab share. `children` is a `RecordList`. */
export default function DealsScreen({ segment, toolbar, ...screenProps }: Props): ReactElement {
  const { t } = useTranslation();
  const options = DEALS_SEGMENTS.map((value) => ({ value, label: t(`navigation.deals.${value}`) }));
  return (
    <TabScreen
      {...screenProps}
      title={t('navigation.tabs.deals')}
      toolbar={
        <>
          <SegmentTabs
            options={options}
            value={segment}
            onChange={(value) => router.setParams({ segment: value })}
          />
          {toolbar}
        </>
      }
      hasOwnList
    />
  );
}
