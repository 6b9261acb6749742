import type { Lead } from '@tonnebook/shared/records/crm';
import { formatCountry } from '@tonnebook/shared/reference/countries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useRecords } from '../../hooks/data/useRecords';
import { useAction } from '../../hooks/useAction';
import { buildLeadsQuery } from '../../hooks/useLeads';
import { openWhatsApp } from '../../services/contactLinks';
import { openRecord } from '../../utils/navigation';
import RecordGroup from '../data/RecordGroup';
import Column from '../ui/Column';
import EmptyState from '../ui/EmptyState';
import IconButton from '../ui/IconButton';
import ListRow from '../ui/ListRow';
import Row from '../ui/Row';
import SectionTitle from '../ui/SectionTitle';

const PAGE_SIZE = 10;

type Props = { grade: string; message: string; onQuote(leadId: string): void };

/** The user's own leads that list `grade`, each one tap from a WhatsApp message or a quotation. */
export default function InterestedLeads({ grade, message, onQuote }: Props): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const leads = useRecords(buildLeadsQuery({ grade, ownerId: member.id }), { pageSize: PAGE_SIZE });
  const whatsAppAction = useAction((phone: string) => openWhatsApp({ phone, text: message }));

  function renderLead({ id, company, country, phone, status }: Lead): ReactElement {
    return (
      <Row gap="xs">
        <Column isFlexible>
          <ListRow
            title={company}
            subtitle={[t(`common.status.${status}`), formatCountry(country)].join(' · ')}
            hasChevron={false}
            onPress={() => openRecord({ collection: 'leads', id })}
          />
        </Column>
        <IconButton
          icon="document-text-outline"
          variant="plain"
          label={t('portal.leads.quote', { company })}
          onPress={() => onQuote(id)}
        />
        <IconButton
          icon="logo-whatsapp"
          variant="tinted"
          label={t('portal.leads.whatsApp', { company })}
          onPress={() => whatsAppAction.run(phone)}
        />
      </Row>
    );
  }

  return (
    <>
      <SectionTitle title={t('portal.leads.title', { grade })} />
      <RecordGroup
        list={leads}
        renderRow={renderLead}
        emptyState={
          <EmptyState
            icon="people-outline"
            title={t('portal.leads.empty.title')}
            message={t('portal.leads.empty.message', { grade })}
            isCompact
          />
        }
      />
    </>
  );
}
