import { buildDocumentsQuery } from '@tonnebook/shared/documentSearch';
import { useEffect, useState, type ReactNode } from 'react';
import { useSession } from '../../contexts/SessionContext';
import { useRecords } from '../../hooks/data/useRecords';
import { useToday } from '../../hooks/useClock';
import { buildCustomersQuery } from '../../hooks/useCustomers';
import { useGrades } from '../../hooks/useGrades';
import { buildLeadsQuery } from '../../hooks/useLeads';
import { useLogoDataUri } from '../../hooks/useLogo';
import { buildOffersQuery } from '../../hooks/useOffers';
import { usePriceQuotes } from '../../hooks/usePrices';
import { buildReceivablesQuery } from '../../hooks/useReceivables';
import { buildShipmentsQuery } from '../../hooks/useShipments';
import { useTaskList } from '../../hooks/useTasks';

// The first screen's own queries go first.
const PREFETCH_DELAY_MS = 3_000;

function MainListListeners(): null {
  const today = useToday();
  useRecords(buildLeadsQuery({}));
  useRecords(buildCustomersQuery({}));
  useRecords(buildDocumentsQuery('quotations'));
  useRecords(buildDocumentsQuery('contracts'));
  useRecords(buildShipmentsQuery(undefined, today));
  useRecords(buildReceivablesQuery(undefined, today));
  useRecords(buildOffersQuery(undefined));
  useTaskList('open', useSession().member.id);
  usePriceQuotes();
  useGrades();
  useLogoDataUri();
  return null;
}

/** Caches the first page of each main list and the logo for PDFs, without their being opened. */
export default function ListPrefetcher(): ReactNode {
  const [isStarted, setIsStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsStarted(true), PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isStarted && <MainListListeners />;
}
